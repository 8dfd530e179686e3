/** The call note: every soldier's calls. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Call, callsSchema } from '@/lib/calls/call';

import type { SavedSlice } from './saved-slice';
import { soldierRemoved } from './soldiers';

const slice = createSlice({
  name: 'calls',
  initialState: [] as Call[],
  reducers: {
    callSaved(calls, { payload: call }: PayloadAction<Call>) {
      const index = calls.findIndex(({ id }) => id === call.id);
      calls[index < 0 ? calls.length : index] = call;
    },
    callRemoved: (calls, { payload }: PayloadAction<string>) =>
      calls.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder.addCase(soldierRemoved, (calls, { payload }) =>
      calls.filter(({ soldierId }) => soldierId !== payload)
    ),
  selectors: { selectCalls: (calls): Call[] => calls },
});

export const { callSaved, callRemoved } = slice.actions;
export const { selectCalls } = slice.selectors;

export const savedCalls: SavedSlice<Call[]> = {
  reducer: slice.reducer,
  schema: callsSchema,
  keeping: 'record',
  mediaNames: (calls) => calls.flatMap(({ audioName }) => audioName ?? []),
};
