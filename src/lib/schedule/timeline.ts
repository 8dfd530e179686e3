/** Picks from entries in order: by filter, by past and coming, and the next meetings for Home. */
import type { Day } from '../dates/day';
import type { Entry } from './entry';
import { MEETING_TYPES, type ScheduleEvent } from './event';
import { byStart, lastDay } from './span';

export const FILTERS = ['all', 'meetings', 'service', 'special'] as const;
export type Filter = (typeof FILTERS)[number];

/** Birthdays and couple days. */
export const SPECIAL_TYPES: readonly Entry['type'][] = [
  'birthday',
  'partnerBirthday',
  'together',
  'anniversary',
];

const SHOWN: Record<Exclude<Filter, 'all'>, readonly Entry['type'][]> = {
  meetings: [...MEETING_TYPES, 'graduation'],
  service: [
    'enlistment',
    'graduation',
    'training',
    'served',
    'promotion',
    'halfway',
    'left',
    'discharge',
  ],
  special: SPECIAL_TYPES,
};

/** An entry stays among the coming ones to the end of its last day. */
export function splitAtToday(
  entries: readonly Entry[],
  today: Day,
  filter: Filter = 'all'
): { past: Entry[]; coming: Entry[] } {
  const past: Entry[] = [];
  const coming: Entry[] = [];
  for (const entry of entries) {
    if (filter !== 'all' && !SHOWN[filter].includes(entry.type)) continue;
    (lastDay(entry) < today ? past : coming).push(entry);
  }
  return { past, coming };
}

/** The leave, the visit and each kind of pass that is under way or comes next, soonest first. */
export function nextMeetings(events: readonly ScheduleEvent[], today: Day): ScheduleEvent[] {
  return MEETING_TYPES.flatMap(
    (type) => events.find((event) => event.type === type && lastDay(event) >= today) ?? []
  ).sort(byStart);
}
