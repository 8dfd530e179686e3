/** The spaces that this device syncs, each with its outbox. */
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { sendable } from '@/lib/spaces/outbox';
import { type Parting, type Space, spacesSchema, type SpacesState } from '@/lib/spaces/state';

import type { SavedSlice } from '../saved-slice';
import { selectUid, signedOut } from './account';

const initialState: SpacesState = {
  list: [],
  partings: [],
  unlinked: [],
  offer: null,
  waiting: [],
  stalled: false,
};

const slice = createSlice({
  name: 'spaces',
  initialState,
  reducers: {
    editsQueued: (_, { payload }: PayloadAction<SpacesState>) => payload,
    syncStalled(state) {
      state.stalled = true;
    },
    newsRead({ list }, { payload: spaceId }: PayloadAction<string>) {
      for (const space of list) if (space.id === spaceId && space.news.length) space.news = [];
    },
    partingRead({ partings }, { payload: soldierId }: PayloadAction<string>) {
      for (const parting of partings) if (parting.soldierId === soldierId) parting.soldierId = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.offer = null;
      if (state.waiting.length) state.waiting = [];
    }),
  selectors: {
    /** Also while signed out, and when its `uid` is not the account that is signed in. */
    selectSpaceOf: ({ list }, soldierId: string): Space | undefined =>
      list.find((space) => space.soldierId === soldierId),
    /** Whether any account's edit or leaving is known to this device alone. */
    selectHasUnsent: ({ list, partings }): boolean =>
      list.some((space) => sendable(space).length > 0) || partings.some(({ told }) => !told),
    /** Why a soldier became a private copy, until the user has read that. */
    selectPartingOf: ({ partings }, soldierId: string): Parting | undefined =>
      partings.find((parting) => parting.soldierId === soldierId),
  },
});

export const { editsQueued, syncStalled, newsRead, partingRead } = slice.actions;
export const { selectSpaceOf, selectHasUnsent, selectPartingOf } = slice.selectors;

/** The spaces of the account that is signed in. */
export const selectOwnSpaces = createSelector(
  [slice.selectSlice, selectUid],
  ({ list }, uid): Space[] => list.filter((space) => space.uid === uid)
);

/** Whether the account that is signed in has something to tell the server. */
export const selectHasToSend = createSelector(
  [slice.selectSlice, selectOwnSpaces, selectUid],
  ({ partings }, spaces, uid): boolean =>
    spaces.some((space) => space.startAs || sendable(space).length > 0) ||
    partings.some((parting) => parting.uid === uid && !parting.told)
);

// Out of backups: a file must carry neither a membership nor edits that have since been sent.
export const savedSpaces: SavedSlice<SpacesState> = {
  reducer: slice.reducer,
  schema: v.lazy(() => spacesSchema),
  keeping: 'local',
};
