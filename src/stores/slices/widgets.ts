/** What each soldier's home-screen widgets count to, and their colours and photos. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { photoNames, type WidgetSetup, widgetsSchema, withSetups } from '@/lib/widgets/setup';

import { dropSoldierRows } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const slice = createSlice({
  name: 'widgets',
  initialState: [] as WidgetSetup[],
  reducers: {
    widgetSaved: (setups, { payload }: PayloadAction<WidgetSetup>) => withSetups(setups, [payload]),
  },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
});

export const { widgetSaved } = slice.actions;

export const savedWidgets: SavedSlice<WidgetSetup[]> = {
  reducer: slice.reducer,
  schema: v.lazy(() => widgetsSchema),
  keeping: 'record',
  // Version 1 had one setup of each style, which every placed widget showed.
  migrations: [(setups) => (setups as object[]).map((setup) => ({ ...setup, slot: 1 }))],
  mediaNames: (setups) => photoNames(setups),
};
