/**
 * The posts and comments being written. They outlive a failed send, a restart and an expired
 * session, and go when another account signs in.
 */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import {
  type Draft,
  type Drafts,
  draftsSchema,
  fromFirstFormat,
  MAX_DRAFTS,
  saysTheSame,
  withDraft,
} from '@/lib/community/draft';

import type { SavedSlice } from '../saved-slice';
import { accountRead } from './account';

const initialState: Drafts = { uid: null, unsent: [], sent: [] };

interface Keeping {
  uid: string;
  draft: Draft;
  takenFrom?: string;
}

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftKept(state, { payload: { uid, draft, takenFrom } }: PayloadAction<Keeping>) {
      state.uid ??= uid;
      if (state.uid === uid) state.unsent = withDraft(original(state)!.unsent, draft, takenFrom);
    },
    /** Copies in other forms go with it. One that was typed on meanwhile stays. */
    draftSent(state, { payload: draft }: PayloadAction<Draft>) {
      const ids = state.unsent.filter((each) => saysTheSame(each, draft)).map(({ id }) => id);
      state.unsent = state.unsent.filter(({ id }) => !ids.includes(id));
      state.sent = [...new Set([draft.id, ...ids, ...state.sent])].slice(0, MAX_DRAFTS);
    },
    draftsDiscarded: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(accountRead, (state, { payload: { uid } }) => {
      if (state.uid === uid) return state;
      return { ...(state.uid ? initialState : state), uid };
    }),
});

export const { draftKept, draftSent, draftsDiscarded } = slice.actions;

export const savedDraft: SavedSlice<Drafts> = {
  reducer: slice.reducer,
  schema: v.lazy(() => draftsSchema),
  migrations: [(drafts) => fromFirstFormat(drafts)],
  keeping: 'local',
  mediaNames: ({ unsent }) => unsent.flatMap(({ photo }) => photo?.name ?? []),
};
