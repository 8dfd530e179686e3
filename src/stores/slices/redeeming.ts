/** The key of each redemption still in doubt, so that a retry is charged once even after a restart. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type Attempt, attemptsSchema, keyPrefix, MOST_ATTEMPTS } from '@/lib/shop/attempts';

import type { SavedSlice } from '../saved-slice';

const slice = createSlice({
  name: 'redeeming',
  initialState: [] as Attempt[],
  reducers: {
    attemptMade: (attempts, { payload }: PayloadAction<Attempt>) =>
      [...attempts, payload].slice(-MOST_ATTEMPTS),
    attemptSettled: (attempts, { payload }: PayloadAction<Attempt>) =>
      attempts.filter(({ key }) => key !== payload.key),
  },
  selectors: {
    selectAttempt: (attempts, uid: string, id: string): Attempt | undefined =>
      attempts.find(({ itemId, key }) => itemId === id && key.startsWith(keyPrefix(uid))),
  },
});

export const { attemptMade, attemptSettled } = slice.actions;
export const { selectAttempt } = slice.selectors;

export const savedRedeeming: SavedSlice<Attempt[]> = {
  reducer: slice.reducer,
  schema: v.lazy(() => attemptsSchema),
  keeping: 'local',
};
