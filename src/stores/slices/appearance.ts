/** The calculator's theme, the font, the user's own pictures and the messenger. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Appearance, appearanceSchema } from '@/lib/appearance/schema';

import type { SavedSlice } from '../saved-slice';

const initialState: Appearance = { themeId: 'notebook', fontId: 'notebook' };

const slice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    appearanceChanged: (state, { payload }: PayloadAction<Partial<Appearance>>) => ({
      ...state,
      ...payload,
    }),
    backgroundRemoved(state) {
      delete state.backgroundName;
      if (state.themeId === 'photo') state.themeId = initialState.themeId;
    },
  },
});

export const { appearanceChanged, backgroundRemoved } = slice.actions;

export const savedAppearance: SavedSlice<Appearance> = {
  reducer: slice.reducer,
  schema: appearanceSchema,
  keeping: 'record',
  mediaNames: ({ backgroundName, logoName }) =>
    [backgroundName, logoName].filter((name) => name !== undefined),
};
