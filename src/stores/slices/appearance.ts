/** The theme, the font, the user's own pictures and the messenger. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Appearance, appearanceSchema, type Portrait } from '@/lib/appearance/schema';

import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const initialState: Appearance = { themeId: 'notebook', fontId: 'notebook' };

function dropPortrait(state: Appearance, { payload: id }: { payload: string }): void {
  if (state.portraits)
    state.portraits = state.portraits.filter(({ soldierId }) => soldierId !== id);
}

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
    portraitChosen(state, { payload }: PayloadAction<Portrait>) {
      dropPortrait(state, { payload: payload.soldierId });
      (state.portraits ??= []).push(payload);
    },
    /** Takes the soldier's id. */
    portraitRemoved: (state, action: PayloadAction<string>) => dropPortrait(state, action),
  },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropPortrait),
  selectors: {
    selectPortrait: ({ portraits }, id: string): Portrait | undefined =>
      portraits?.find(({ soldierId }) => soldierId === id),
  },
});

export const { appearanceChanged, backgroundRemoved, portraitChosen, portraitRemoved } =
  slice.actions;
export const { selectPortrait } = slice.selectors;

export const savedAppearance: SavedSlice<Appearance> = {
  reducer: slice.reducer,
  schema: appearanceSchema,
  keeping: 'record',
  migrations: [(withoutPortraits) => withoutPortraits],
  mediaNames: ({ backgroundName, logoName, portraits = [] }) =>
    [backgroundName, logoName, ...portraits.map(({ photo }) => photo)].filter(
      (name) => name !== undefined
    ),
};
