/** The family link that this device writes, and the followed ones that have ended. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { familySchema, type FamilyState, type Publication } from '@/lib/family/state';
import { MAX_SOLDIERS, type Soldier } from '@/lib/service/soldier';

import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const initialState: FamilyState = { publication: null, endedTokens: [] };

const slice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    publicationSaved(state, { payload }: PayloadAction<Publication>) {
      state.publication = payload;
    },
    /** Names the writer, so that a late answer about an old link leaves a new one alone. */
    publicationDropped(state, { payload: writerId }: PayloadAction<string>) {
      if (state.publication?.writerId === writerId) state.publication = null;
    },
    publicationUpgraded(state) {
      state.publication = null;
    },
    followEnded(state, { payload: token }: PayloadAction<string>) {
      state.endedTokens = [...state.endedTokens, token].slice(-MAX_SOLDIERS);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(soldierRemoved, ({ publication }, { payload: soldierId }) => {
      if (publication?.soldierId === soldierId) publication.soldierId = null;
    }),
  selectors: {
    selectPublication: (state): Publication | null => state.publication,
    selectFollowEnded: (state, { followedToken }: Soldier): boolean =>
      followedToken !== undefined && state.endedTokens.includes(followedToken),
  },
});

export const { publicationSaved, publicationDropped, publicationUpgraded, followEnded } =
  slice.actions;
export const { selectPublication, selectFollowEnded } = slice.selectors;

// Out of backups, or a restored desktop would become a second writer beside the phone.
export const savedFamily: SavedSlice<FamilyState> = {
  reducer: slice.reducer,
  schema: familySchema,
  keeping: 'local',
};
