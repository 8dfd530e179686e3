/** The one thing that matters on a day, which Home says above all its figures. */
import { type Day, plusDays, plusMonths } from '../dates/day';
import type { Entry, Milestone, Serving } from '../schedule/entry';
import { isUnderWay } from '../schedule/event';
import { milestonesBetween } from '../schedule/milestones';
import type { Occurrence } from '../schedule/occurrences';
import { byStart, lastDay } from '../schedule/span';
import { nextMeetings } from '../schedule/timeline';
import { trainingWeek } from '../service/training';
import { occasionsOn } from './occasion';
import { contactDay } from './phone';
import { exerciseOn, isMeeting, isRecruit, type Meeting, meetingOn } from './whereabouts';

export type Situation =
  | { kind: 'before' | 'after' }
  /** `last` is the leave or pass that he returns from, where one runs into the next. */
  | { kind: 'meeting'; meeting: Meeting; last: Meeting }
  | { kind: 'exercise'; exercise: Occurrence; contact: Day }
  | { kind: 'recruit'; week: number; graduation: Day }
  /** For the next meeting, or else for the discharge. */
  | { kind: 'waiting'; next?: Meeting };

export type Lead = Situation | { kind: 'occasion'; occasions: [Milestone, ...Milestone[]] };

function lastInRun(events: readonly Occurrence[], meeting: Meeting): Meeting {
  const next = meetingOn(events, plusDays(lastDay(meeting), 1));
  const staysOut = [meeting, next].every(
    (each) => each?.type === 'leave' || each?.type === 'overnight'
  );
  return next && staysOut ? lastInRun(events, next) : meeting;
}

/** The first leave, visit or pass that begins after `day` and before the discharge. */
export function nextMeeting(
  { plan }: Serving,
  events: readonly Occurrence[],
  day: Day
): Meeting | undefined {
  return events.filter(isMeeting).find(({ start }) => start > day && start < plan.dischargeDate);
}

/** `events` are his occurrences, in order. */
export function situationOn(serving: Serving, events: readonly Occurrence[], day: Day): Situation {
  const { plan } = serving;
  if (day < plan.enlistmentDate) return { kind: 'before' };
  if (day >= plan.dischargeDate) return { kind: 'after' };

  const meeting = meetingOn(events, day);
  if (meeting) return { kind: 'meeting', meeting, last: lastInRun(events, meeting) };
  const exercise = exerciseOn(events, day);
  if (exercise) return { kind: 'exercise', exercise, contact: contactDay(serving, events, day) };
  if (plan.training && isRecruit(plan, day)) {
    const week = trainingWeek(plan, plan.training, day);
    return { kind: 'recruit', week, graduation: plan.training.end };
  }
  return { kind: 'waiting', next: nextMeeting(serving, events, day) };
}

export function leadOn(serving: Serving, events: readonly Occurrence[], day: Day): Lead {
  const [first, ...others] = occasionsOn(serving, day);
  return first
    ? { kind: 'occasion', occasions: [first, ...others] }
    : situationOn(serving, events, day);
}

/** Home's other figures already count to these. */
const COUNTED_ELSEWHERE: readonly Entry['type'][] = ['enlistment', 'promotion', 'discharge'];
/** Birthdays, couple days and landmarks fill up to this many places. */
const FILLED_PLACES = 2;

/** The graduation and the next meeting of each kind, then the nearest days to celebrate. */
export function comingDates(serving: Serving, events: readonly Occurrence[], day: Day): Entry[] {
  const ahead = milestonesBetween(serving, plusDays(day, 1), plusMonths(day, 12))
    .filter(({ type }) => !COUNTED_ELSEWHERE.includes(type))
    .sort(byStart);
  // A planned leave whose day has come is a question, until someone says that he went.
  const known = events.filter((event) => event.start > day || isUnderWay(event, day));
  const meetings = [
    ...ahead.filter(({ type }) => type === 'graduation'),
    ...nextMeetings(known, day),
  ];
  const others = ahead.filter(({ type }) => type !== 'graduation');
  return [...meetings, ...others.slice(0, Math.max(0, FILLED_PLACES - meetings.length))].sort(
    byStart
  );
}
