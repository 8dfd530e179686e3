/** When he next has his phone. */
import { type Day, koreanDay, koreanMidnight, plusDays } from '../dates/day';
import type { Serving } from '../schedule/entry';
import { isDayOff } from '../schedule/holidays';
import type { Occurrence } from '../schedule/occurrences';
import { lastDay } from '../schedule/span';
import type { PhoneHours } from '../service/soldier';
import { exerciseOn, isRecruit, livesInBarracks, meetingOn } from './whereabouts';

/** The ministry's hours for conscripts. A unit may keep others. */
export const USUAL_PHONE_HOURS = {
  workday: { from: '18:00', to: '21:00' },
  dayOff: { from: '08:30', to: '21:00' },
} satisfies PhoneHours;

export type PhoneTime = { day: Day } & (
  | { kind: 'hours'; from: string; to: string; opens: Date; closes: Date }
  /** A recruit's one hour on a day off, at a time that his camp chooses. */
  | { kind: 'recruit' }
  /** No hours bind him: he is out, or does not live in barracks. */
  | { kind: 'free' }
);

const inKorea = (day: Day, time: string): Date => new Date(`${day}T${time}:00+09:00`);

/** Undefined on a day when he has none. `events` are his occurrences, in order. */
export function phoneTimeOn(
  { soldier, plan }: Serving,
  events: readonly Occurrence[],
  day: Day
): PhoneTime | undefined {
  const free = { kind: 'free', day } as const;
  const out = (meetingOn(events, day)?.type ?? 'visit') !== 'visit';
  if (out || day < plan.enlistmentDate || day >= plan.dischargeDate) return free;
  if (exerciseOn(events, day)) return undefined;
  if (isRecruit(plan, day)) return isDayOff(day) ? { kind: 'recruit', day } : undefined;

  const week = soldier.phoneHours ?? (livesInBarracks(plan, day) && USUAL_PHONE_HOURS);
  if (!week || day === plan.training?.end) return free;
  const hours = isDayOff(day) ? week.dayOff : week.workday;
  if (!hours) return undefined;
  const { from, to } = hours;
  return { kind: 'hours', day, from, to, opens: inKorea(day, from), closes: inKorea(day, to) };
}

/** The time that is going on or comes next. At the latest it is discharge day. */
export function nextPhoneTime(
  serving: Serving,
  events: readonly Occurrence[],
  now: Date
): PhoneTime {
  const today = koreanDay(now);
  const coming = events.filter((event) => lastDay(event) >= today);
  for (let day = today; ; day = plusDays(day, 1)) {
    const time = phoneTimeOn(serving, coming, day);
    if (time && (time.kind !== 'hours' || time.closes > now)) return time;
  }
}

/** The first day from `day` on which he has his phone. */
export function contactDay(serving: Serving, events: readonly Occurrence[], day: Day): Day {
  return nextPhoneTime(serving, events, koreanMidnight(day)).day;
}
