/** The soldier, colour and photo chosen for each home-screen widget. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type WidgetSetup, widgetsSchema } from '@/lib/widgets/setup';

import { dropSoldierRows } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const slice = createSlice({
  name: 'widgets',
  initialState: [] as WidgetSetup[],
  reducers: {
    widgetSaved: (setups, { payload }: PayloadAction<WidgetSetup>) => [
      ...setups.filter(({ style }) => style !== payload.style),
      payload,
    ],
  },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
  selectors: {
    selectWidgetPhoto: (setups): string | undefined =>
      setups.find(({ style }) => style === 'photo')?.photo,
  },
});

export const { widgetSaved } = slice.actions;
export const { selectWidgetPhoto } = slice.selectors;

export const savedWidgets: SavedSlice<WidgetSetup[]> = {
  reducer: slice.reducer,
  schema: widgetsSchema,
  keeping: 'record',
  mediaNames: (setups) => setups.flatMap(({ photo }) => photo ?? []),
};
