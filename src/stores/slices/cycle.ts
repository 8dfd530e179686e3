/** The period note, which belongs to the user and not to a soldier. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type CycleEntry, cycleSchema, type CycleState } from '@/lib/cycle/entry';

import { dropRow, putRow } from '../rows';
import type { SavedSlice } from '../saved-slice';

const initialState: CycleState = { entries: [], locked: false };

const slice = createSlice({
  name: 'cycle',
  initialState,
  reducers: {
    periodSaved: ({ entries }, action: PayloadAction<CycleEntry>) => putRow(entries, action),
    periodRemoved(state, action: PayloadAction<string>) {
      state.entries = dropRow(state.entries, action);
    },
    cycleLockSet(state, { payload }: PayloadAction<boolean>) {
      state.locked = payload;
    },
  },
  selectors: {
    selectPeriods: (state): CycleEntry[] => state.entries,
    selectCycleLocked: (state): boolean => state.locked,
  },
});

export const { periodSaved, periodRemoved, cycleLockSet } = slice.actions;
export const { selectPeriods, selectCycleLocked } = slice.selectors;

export const savedCycle: SavedSlice<CycleState> = {
  reducer: slice.reducer,
  schema: v.lazy(() => cycleSchema),
  keeping: 'sealed',
};
