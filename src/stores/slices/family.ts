/** The followed family links that have ended, and a link from release 1.0 until it is a space. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { familySchema, type FamilyState } from '@/lib/family/state';
import { MAX_SOLDIERS, type Soldier } from '@/lib/service/soldier';

import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const initialState: FamilyState = { publication: null, endedTokens: [] };

const slice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    publicationUpgraded(state) {
      state.publication = null;
    },
    followEnded(state, { payload: token }: PayloadAction<string>) {
      if (state.endedTokens.includes(token)) return;
      state.endedTokens = [...state.endedTokens, token].slice(-MAX_SOLDIERS);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(soldierRemoved, ({ publication }, { payload: soldierId }) => {
      if (publication?.soldierId === soldierId) publication.soldierId = null;
    }),
  selectors: {
    selectFollowEnded: (state, { followedToken }: Soldier): boolean =>
      followedToken !== undefined && state.endedTokens.includes(followedToken),
  },
});

export const { publicationUpgraded, followEnded } = slice.actions;
export const { selectFollowEnded } = slice.selectors;

export const savedFamily: SavedSlice<FamilyState> = {
  reducer: slice.reducer,
  schema: v.lazy(() => familySchema),
  keeping: 'local',
};
