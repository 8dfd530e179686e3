/** The soldier chosen for each widget on this Android home screen. */
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type PlacedWidget, placedWidgetSchema } from '@/lib/widgets/setup';

import { dropSoldierRows, putRow } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const slice = createSlice({
  name: 'placedWidgets',
  initialState: [] as PlacedWidget[],
  reducers: { placedWidgetGiven: putRow<PlacedWidget> },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
});

export const { placedWidgetGiven } = slice.actions;

export const savedPlacedWidgets: SavedSlice<PlacedWidget[]> = {
  reducer: slice.reducer,
  schema: v.lazy(() => v.array(placedWidgetSchema)),
  keeping: 'local',
};
