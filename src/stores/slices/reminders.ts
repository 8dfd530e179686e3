/** The user's choice of reminders, which holds for every soldier. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type ReminderChoices,
  reminderChoicesSchema,
  USUAL_REMINDERS,
} from '@/lib/reminders/choices';

import type { SavedSlice } from '../saved-slice';

const slice = createSlice({
  name: 'reminders',
  initialState: USUAL_REMINDERS,
  reducers: {
    remindersChanged: (state, { payload }: PayloadAction<Partial<ReminderChoices>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { remindersChanged } = slice.actions;

export const savedReminders: SavedSlice<ReminderChoices> = {
  reducer: slice.reducer,
  schema: reminderChoicesSchema,
  keeping: 'record',
};
