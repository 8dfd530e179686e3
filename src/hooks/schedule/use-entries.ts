import { lruMemoize } from '@reduxjs/toolkit';

import type { Day } from '@/lib/dates/day';
import type { Entry, Serving } from '@/lib/schedule/entry';
import { allEntries } from '@/lib/schedule/milestones';

import { useEvents } from './use-events';

const entriesOf = lruMemoize(allEntries);

/** A soldier's events and milestones in order, worked out once for all the screens that list them. */
export function useEntries(serving: Serving, today: Day): readonly Entry[] {
  return entriesOf(serving, useEvents(serving), today);
}
