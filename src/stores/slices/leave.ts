/** The leave that each soldier has been granted. What he takes is among his events. */
import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type Grant, grantSchema } from '@/lib/leave/grant';

import { dropRow, dropSoldierRows, putRow } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const slice = createSlice({
  name: 'leave',
  initialState: [] as Grant[],
  reducers: { grantSaved: putRow<Grant>, grantRemoved: dropRow<Grant> },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
});

export const { grantSaved, grantRemoved } = slice.actions;

export const selectGrantsOf = createSelector(
  [slice.selectSlice, (_: unknown, soldierId: string) => soldierId],
  (grants, soldierId): readonly Grant[] => grants.filter((grant) => grant.soldierId === soldierId)
);

export const savedLeave: SavedSlice<Grant[]> = {
  reducer: slice.reducer,
  schema: v.array(grantSchema),
  // Version 2 adds the day received and the kind `compensation`.
  migrations: [(grants) => grants],
  keeping: 'record',
};
