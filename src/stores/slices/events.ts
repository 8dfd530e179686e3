/** Every soldier's leave, visits, passes and other events. */
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { eventSchema, type ScheduleEvent, type SharedEvent } from '@/lib/schedule/event';
import { byStart } from '@/lib/schedule/span';

import { dropRow, dropSoldierRows, putRow } from '../rows';
import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

/** Whether a family link brought the event. A restore can put the user's own beside those. */
export function cameByLink({ id, soldierId }: ScheduleEvent): boolean {
  return id.startsWith(`${soldierId}/`);
}

const slice = createSlice({
  name: 'events',
  initialState: [] as ScheduleEvent[],
  reducers: {
    eventSaved: putRow<ScheduleEvent>,
    eventRemoved: dropRow<ScheduleEvent>,
    /** A followed soldier's events. Their ids come from another phone, so his own id is put first. */
    soldierEventsReplaced: (
      rows,
      {
        payload: { soldierId, events },
      }: PayloadAction<{ soldierId: string; events: readonly SharedEvent[] }>
    ) => [
      ...rows.filter((row) => row.soldierId !== soldierId || !cameByLink(row)),
      ...events.map((event) => ({ ...event, soldierId, id: `${soldierId}/${event.id}` })),
    ],
  },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropSoldierRows),
});

export const { eventSaved, eventRemoved, soldierEventsReplaced } = slice.actions;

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
  schema: eventSchema.array(),
  // 2 added training and optional fields: the audience, author, times, repeat and whether he went.
  migrations: [(events) => events],
  keeping: 'record',
};
