/** The call note: every soldier's calls. */
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type Call, callsSchema } from '@/lib/calls/call';

import { dropRow, dropSoldierRows, putRow } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const slice = createSlice({
  name: 'calls',
  initialState: [] as Call[],
  reducers: { callSaved: putRow<Call>, callRemoved: dropRow<Call> },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
  selectors: { selectCalls: (calls): Call[] => calls },
});

export const { callSaved, callRemoved } = slice.actions;
export const { selectCalls } = slice.selectors;

export const savedCalls: SavedSlice<Call[]> = {
  reducer: slice.reducer,
  schema: v.lazy(() => callsSchema),
  keeping: 'record',
  mediaNames: (calls) => calls.flatMap(({ audioName }) => audioName ?? []),
};
