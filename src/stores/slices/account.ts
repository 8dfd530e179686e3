/** Who is signed in, kept so that the app knows it offline too, and a sign-in that is under way. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { accountSchema, type AccountState, type Errand } from '@/lib/account/state';
import type { Me } from '@/lib/api/account';

import type { SavedSlice } from '../saved-slice';

const initialState: AccountState = { me: null };

const SIGN_IN_MS = 3_600_000;
/** Long enough for the screen to load again. Later, the action would come as a surprise. */
const RETURN_MS = 30_000;

type Opening = Pick<Errand, 'from' | 'asked'> & { now: number };

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountRead(state, { payload: me }: PayloadAction<Me>) {
      state.me = me;
      delete state.awaitedCode;
      delete state.deletion;
    },
    signedOut(state) {
      if (state.me) delete state.errand;
      state.me = null;
    },
    deletionAwaited(state, { payload }: PayloadAction<AccountState['deletion']>) {
      if (state.me || !payload) state.deletion = payload;
    },
    codeAwaited(state, { payload }: PayloadAction<AccountState['awaitedCode']>) {
      state.awaitedCode = payload;
    },
    signInOpened(state, { payload: { now, ...errand } }: PayloadAction<Opening>) {
      state.errand = { ...errand, due: false, until: now + SIGN_IN_MS };
    },
    signInClosed(state, { payload: now }: PayloadAction<number>) {
      const { me, errand } = state;
      if (me && errand?.asked && now < errand.until)
        state.errand = { ...errand, due: true, until: now + RETURN_MS };
      else delete state.errand;
    },
    errandEnded(state) {
      delete state.errand;
    },
  },
  selectors: {
    selectMe: (state): Me | null => state.me,
    selectUid: (state): string | undefined => state.me?.uid,
    selectDueErrand: ({ errand }, name: string): Errand | undefined =>
      errand?.due && errand.asked?.name === name ? errand : undefined,
  },
});

export const {
  accountRead,
  signedOut,
  deletionAwaited,
  codeAwaited,
  signInOpened,
  signInClosed,
  errandEnded,
} = slice.actions;
export const { selectMe, selectUid, selectDueErrand } = slice.selectors;

export const savedAccount: SavedSlice<AccountState> = {
  reducer: slice.reducer,
  schema: v.lazy(() => accountSchema),
  keeping: 'local',
};
