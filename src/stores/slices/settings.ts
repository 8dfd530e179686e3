/** The choices made in Settings. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Settings, settingsSchema } from '@/lib/saved/settings';

import type { SavedSlice } from '../saved-slice';

const initialState: Settings = { language: 'device', scheme: 'device' };

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = slice.actions;

export const savedSettings: SavedSlice<Settings> = {
  reducer: slice.reducer,
  schema: settingsSchema,
  migrations: [(settings) => settings],
  keeping: 'record',
};
