/** Who is signed in, kept so that the app knows it offline too. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountSchema, type AccountState } from '@/lib/account/state';
import type { Me } from '@/lib/api/account';

import type { SavedSlice } from '../saved-slice';

const initialState: AccountState = { me: null };

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountRead: (_, { payload: me }: PayloadAction<Me>) => ({ me }),
    signedOut: () => initialState,
  },
  selectors: {
    selectMe: (state): Me | null => state.me,
    selectUid: (state): string | undefined => state.me?.uid,
  },
});

export const { accountRead, signedOut } = slice.actions;
export const { selectMe, selectUid } = slice.selectors;

export const savedAccount: SavedSlice<AccountState> = {
  reducer: slice.reducer,
  schema: accountSchema,
  keeping: 'local',
};
