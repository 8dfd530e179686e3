/** The community post being written. It outlives a failed send, a restart and an expired session. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Draft, draftSchema } from '@/lib/online/draft';

import type { SavedSlice } from './saved-slice';

const initialState: Draft = { text: '', photo: null, tried: null };

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftChanged: (draft, { payload }: PayloadAction<Partial<Draft>>) =>
      void Object.assign(draft, payload),
    draftCleared: () => initialState,
  },
});

export const { draftChanged, draftCleared } = slice.actions;

export const savedDraft: SavedSlice<Draft> = {
  reducer: slice.reducer,
  schema: draftSchema,
  keeping: 'local',
  mediaNames: ({ photo }) => (photo ? [photo.name] : []),
};
