/** Each soldier's choices in the savings calculator. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type SavingsChoice, USUAL_SAVINGS } from '@/lib/pay/savings';
import { savingsSchema } from '@/lib/pay/schema';

import { dropSoldierRows } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

type Row = SavingsChoice & { soldierId: string };

const slice = createSlice({
  name: 'savings',
  initialState: [] as Row[],
  reducers: {
    savingsChosen(rows, { payload }: PayloadAction<Partial<Row> & Pick<Row, 'soldierId'>>) {
      const row = rows.find(({ soldierId }) => soldierId === payload.soldierId);
      if (row) Object.assign(row, payload);
      else rows.push({ ...USUAL_SAVINGS, ...payload });
    },
  },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
  selectors: {
    selectSavings: (rows, id: string): SavingsChoice =>
      rows.find(({ soldierId }) => soldierId === id) ?? USUAL_SAVINGS,
  },
});

export const { savingsChosen } = slice.actions;
export const { selectSavings } = slice.selectors;

export const savedSavings: SavedSlice<Row[]> = {
  reducer: slice.reducer,
  schema: v.lazy(() => savingsSchema),
  keeping: 'record',
};
