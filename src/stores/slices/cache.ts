/**
 * Copies of the server's answers, shown until a fresh one arrives. They end with the session.
 * A release that changes the shape of an answer adds a migration that empties them.
 */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { copiesSchema, type Copy, withCopy } from '@/lib/saved/copies';

import type { SavedSlice } from '../saved-slice';
import { signedOut } from './account';

const slice = createSlice({
  name: 'cache',
  initialState: [] as Copy[],
  reducers: {
    copyKept: (copies, { payload }: PayloadAction<Copy>) => withCopy(original(copies)!, payload),
    copyDropped: (copies, { payload }: PayloadAction<string>) =>
      copies.filter(({ name }) => name !== payload),
  },
  selectors: {
    selectCopy: (copies, name?: string): Copy | undefined =>
      copies.find((each) => each.name === name),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => []),
});

export const { copyKept, copyDropped } = slice.actions;
export const { selectCopy } = slice.selectors;

export const savedCache: SavedSlice<Copy[]> = {
  reducer: slice.reducer,
  schema: v.lazy(() => copiesSchema),
  keeping: 'local',
};
