/** Every soldier's leave, visits, passes and other events. */
import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { eventSchema, type ScheduleEvent } from '@/lib/schedule/event';
import { byStart } from '@/lib/schedule/span';

import { dropRow, dropSoldierRows, putRow } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const slice = createSlice({
  name: 'events',
  initialState: [] as ScheduleEvent[],
  reducers: {
    eventSaved: putRow<ScheduleEvent>,
    eventRemoved: dropRow<ScheduleEvent>,
  },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
});

export const { eventSaved, eventRemoved } = slice.actions;

/** One soldier's events, in the order in which they start. */
export const selectEventsOf = createSelector(
  [slice.selectSlice, (_: unknown, soldierId: string) => soldierId],
  (events, soldierId): readonly ScheduleEvent[] =>
    events.filter((event) => event.soldierId === soldierId).sort(byStart)
);

/** His leave, planned and confirmed, in order. */
export const selectLeavesOf = createSelector([selectEventsOf], (events): readonly ScheduleEvent[] =>
  events.filter(({ type }) => type === 'leave')
);

export const savedEvents: SavedSlice<ScheduleEvent[]> = {
  reducer: slice.reducer,
  schema: v.array(eventSchema),
  // 2 added training and optional fields: the audience, author, times, repeat and whether he went.
  migrations: [(events) => events],
  keeping: 'record',
};
