/** From a soldier and a choice of events to what a family link holds, and back. */
import { type Countdown, MAX_SHARED_EVENTS, sharedSoldierSchema } from '../api/family';
import type { Day } from '../dates/day';
import type { Serving } from '../schedule/entry';
import { type ScheduleEvent, sharedEventSchema } from '../schedule/event';
import { byStart, lastDay } from '../schedule/span';
import { planService } from '../service';
import type { Soldier } from '../service/soldier';
import type { Choice } from './state';

export function isPicked(
  { picks, newMeetings }: Omit<Choice, 'name'>,
  { id, type }: ScheduleEvent
): boolean {
  return picks[id] ?? (newMeetings && type !== 'custom');
}

/** An answer for each event, so that `newMeetings` decides only for those added afterwards. */
export function pickEach(
  events: readonly ScheduleEvent[],
  picked: (event: ScheduleEvent) => boolean
): Choice['picks'] {
  return Object.fromEntries(events.map((event) => [event.id, picked(event)]));
}

/** Where a choice starts: with no event, or with what another device has shared of the same man. */
export function choiceFrom(soldier: Soldier, shared: Countdown | undefined): Choice {
  const his = shared?.soldier.enlistmentDate === soldier.enlistmentDate ? shared : undefined;
  return {
    name: !his || his.soldier.nickname === soldier.nickname ? '' : his.soldier.nickname,
    picks: Object.fromEntries(his?.events.map(({ id }) => [id, true]) ?? []),
    newMeetings: false,
  };
}

/** Takes events in order, and gives those to come, soonest first, then the past ones, latest first. */
export function nearestFirst(events: readonly ScheduleEvent[], today: Day): ScheduleEvent[] {
  const past = events.filter((event) => lastDay(event) < today);
  return [...events.filter((event) => lastDay(event) >= today), ...past.reverse()];
}

/** An event that once came through a link goes out under the id that it came with. */
function shareEvent(event: ScheduleEvent): Countdown['events'][number] {
  return sharedEventSchema.parse({ ...event, id: event.id.split('/').pop() });
}

/** When more events are picked than a link holds, the nearest are kept. */
export function shareCountdown(
  soldier: Soldier,
  events: readonly ScheduleEvent[],
  choice: Choice,
  today: Day
): Countdown {
  const picked = events.filter((event) => isPicked(choice, event));
  const kept = new Set(nearestFirst(picked, today).slice(0, MAX_SHARED_EVENTS));
  return {
    soldier: sharedSoldierSchema.parse({ ...soldier, nickname: choice.name || soldier.nickname }),
    events: picked.filter((event) => kept.has(event)).map(shareEvent),
  };
}

/** A shared countdown in the shapes that the timeline's rules take. */
export function openCountdown(countdown: Countdown): { serving: Serving; events: ScheduleEvent[] } {
  const soldier: Soldier = { ...countdown.soldier, id: 'shared', version: 'parent' };
  return {
    serving: { soldier, plan: planService(soldier) },
    events: countdown.events.map((event) => ({ ...event, soldierId: soldier.id })).sort(byStart),
  };
}
