/** Suggests when to take the leave that is left, and when he comes home if he saves it all. */
import { type Day, daysBetween, plusDays } from '../dates/day';
import { sum } from '../numbers';
import type { Milestone, Serving } from '../schedule/entry';
import type { SharedEvent } from '../schedule/event';
import { isDayOff, isHoliday } from '../schedule/holidays';
import { milestonesBetween } from '../schedule/milestones';
import { byStart, covered, type Span, touches } from '../schedule/span';
import { SPECIAL_TYPES } from '../schedule/timeline';
import type { Balance } from './balance';
import type { Draws } from './charges';
import type { Grant } from './grant';
import { type Purse, pursesOf, takings } from './purses';

const SUGGESTIONS = 3;
const DAYS_AHEAD = 180;
const DAYS_APART = 7;
/** A unit wants about this long to approve a leave. */
const DAYS_OF_NOTICE = 14;
const POINTS = { dayOff: 2, holiday: 1, occasion: 5, shortNotice: -3 };

export interface Outlook {
  serving: Serving;
  /** His events' occurrences, in order. */
  events: readonly SharedEvent[];
  grants: readonly Grant[];
  balance: Balance;
  today: Day;
}

export type Trip = Required<Span> & { draws: Draws };

export interface Suggestion extends Trip {
  /** Weekend days and holidays. */
  daysOff: number;
  /** Birthdays and couple days. */
  occasions: Milestone[];
  /** The days that it spends of the first grant that would expire while he serves. */
  saves?: Pick<Purse, 'kind' | 'expires'> & { days: number };
}

type Candidate = Suggestion & { points: number };

/** Tomorrow, unless he has yet to enlist or to finish basic training. */
function firstFreeDay({ serving: { plan }, today }: Outlook): Day {
  const begun = plan.training?.end ?? plan.enlistmentDate;
  return plusDays(begun > today ? begun : today, 1);
}

function pursesLeft({ grants, balance }: Outlook, from: Day): Purse[] {
  return pursesOf(grants, balance.unspent).filter(({ rest, expires }) => rest && expires >= from);
}

/** Undefined where what was taken does not come to `days`. */
function drawsOf(taken: Map<Purse, number>, days: number): Draws | undefined {
  const draws: Draws = {};
  for (const [{ kind }, part] of taken) draws[kind] = (draws[kind] ?? 0) + part;
  return sum([...taken.values()]) === days ? draws : undefined;
}

function candidatesOf(outlook: Outlook, length: number, avoid: readonly Span[]): Candidate[] {
  const { serving, events, today } = outlook;
  const { dischargeDate } = serving.plan;
  const from = firstFreeDay(outlook);
  const count = Math.max(0, Math.min(DAYS_AHEAD, daysBetween(from, dischargeDate)));
  const to = plusDays(from, count - 1);
  const purses = pursesLeft(outlook, from);
  const engagements = events.filter(({ type }) => type !== 'custom');
  const taken = [...covered(engagements, from, to), ...avoid];
  const special = milestonesBetween(serving, from, to)
    .filter(({ type }) => SPECIAL_TYPES.includes(type))
    .sort(byStart);
  const days = Array.from({ length: count }, (_, index) => {
    const day = plusDays(from, index);
    return { day, off: isDayOff(day), free: !taken.some((span) => touches(span, day)) };
  });
  const soon = plusDays(today, DAYS_OF_NOTICE);

  return days.flatMap(({ day: start }, index) => {
    const run = days.slice(index, index + length);
    if (run.length < length || !run.every(({ free }) => free)) return [];
    const spent = takings(purses, start, length);
    const draws = drawsOf(spent, length);
    if (!draws) return [];
    const end = run.at(-1)!.day;
    const [{ kind, expires }, saved] = [...spent][0]!;
    const daysOff = run.filter(({ off }) => off).length;
    const holidays = run.filter(({ day }) => isHoliday(day)).length;
    const occasions = special.filter((occasion) => touches(occasion, start, end));
    const points =
      daysOff * POINTS.dayOff +
      holidays * POINTS.holiday +
      occasions.length * POINTS.occasion +
      Number(start < soon) * POINTS.shortNotice;
    const saves = expires < dischargeDate ? { kind, expires, days: saved } : undefined;
    return { start, end, draws, daysOff, occasions, saves, points };
  });
}

/** Whatever saves the days that expire first wins. Then points, and then the earlier date. */
function bestOf(candidates: readonly Candidate[], savedUntil: Day): Candidate | undefined {
  const [deadline] = candidates
    .flatMap(({ saves }) => (saves && saves.expires > savedUntil ? saves.expires : []))
    .sort();
  const urgent = candidates.filter(({ saves }) => !deadline || saves?.expires === deadline);
  const most = Math.max(...urgent.map(({ points }) => points));
  const best = urgent.filter(({ points }) => points === most);
  // Against a deadline that is close, the later date leaves more time to ask.
  const pressed = deadline && daysBetween(urgent[0]!.start, deadline) < DAYS_OF_NOTICE;
  return best.at(pressed ? -1 : 0);
}

/**
 * Up to three leaves of `length` days to choose from, best first. Each is one that the balance can
 * pay for, and is clear of training, of every other meeting and of the spans to `avoid`.
 */
export function bestDays(outlook: Outlook, length: number, avoid: readonly Span[]): Suggestion[] {
  if (length < 1 || length > outlook.balance.total.left) return [];
  const chosen: Suggestion[] = [];
  let candidates = candidatesOf(outlook, length, avoid);
  let savedUntil: Day = '';
  while (chosen.length < SUGGESTIONS) {
    const best = bestOf(candidates, savedUntil);
    if (!best) break;
    chosen.push(best);
    if (best.saves && best.saves.expires > savedUntil) savedUntil = best.saves.expires;
    const [before, after] = [plusDays(best.start, -DAYS_APART), plusDays(best.end, DAYS_APART)];
    candidates = candidates.filter((candidate) => !touches(candidate, before, after));
  }
  return chosen;
}

export interface FinalLeave extends Trip {
  /** The days that it spends. Fewer than it lasts, where it takes in leave that is already planned. */
  days: number;
  /** The days that expire before it starts. */
  lost: number;
}

/** 말년 휴가: all that is left and still good by then, ending the day before discharge. */
export function finalLeave(outlook: Outlook): FinalLeave | undefined {
  const from = firstFreeDay(outlook);
  const end = plusDays(outlook.serving.plan.dischargeDate, -1);
  const purses = pursesLeft(outlook, from);
  const leaves = outlook.events.filter(({ type }) => type === 'leave');
  const planned = covered(leaves, from, end);
  let longest: Omit<FinalLeave, 'lost'> | undefined;
  let days = 0;
  for (let start = end; start >= from; start = plusDays(start, -1)) {
    const run = planned.at(-1);
    if (run && touches(run, start)) start = planned.pop()!.start;
    else if (++days > outlook.balance.total.left) break;
    // An earlier start can bring a grant back within its date, so one failure does not end the search.
    const draws = days > 0 && drawsOf(takings(purses, start, days), days);
    if (draws) longest = { start, end, draws, days };
  }
  if (!longest) return undefined;
  const { start } = longest;
  return { ...longest, lost: sum(purses.map(({ expires, rest }) => (expires < start ? rest : 0))) };
}
