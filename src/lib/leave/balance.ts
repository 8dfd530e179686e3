/** Sets the leave that is taken against the leave that was granted. */
import { type Day, plusDays } from '../dates/day';
import { sum } from '../numbers';
import { isTentative, type ScheduleEvent } from '../schedule/event';
import { covered, type Span, spanDays } from '../schedule/span';
import { progressOn, type ServicePlan } from '../service';
import { type Grant, LEAVE_KINDS, type LeaveKind } from './grant';

export type Leave = Pick<ScheduleEvent, 'start' | 'end' | 'draws' | 'confirmed'>;

export interface Tally {
  granted: number;
  /** In leave that has begun. */
  used: number;
  /** In leave still to come, confirmed or not. */
  planned: number;
  /** Expired before any leave drew on them. */
  lapsed: number;
  /** Granted less the three above, so negative when overdrawn. */
  left: number;
  /** Drawn with no grant to cover them on the day. */
  short: number;
}

export interface Balance {
  kinds: Record<LeaveKind, Tally>;
  total: Tally;
  /** By grant id, the days that no leave draws on. */
  unspent: Map<string, number>;
}

const NEVER = '9999';
const NOTHING: Tally = { granted: 0, used: 0, planned: 0, lapsed: 0, left: 0, short: 0 };

export function daysDrawn(leave: Leave, kind: LeaveKind): number {
  if (leave.draws) return leave.draws[kind] ?? 0;
  return kind === 'regular' ? spanDays(leave) : 0;
}

/** Takes the leave in order. Each draws on the grant that expires first among those still good. */
export function leaveBalance(
  grants: readonly Grant[],
  leaves: readonly Leave[],
  today: Day
): Balance {
  const unspent = new Map<string, number>();

  function tallyOf(kind: LeaveKind): Tally {
    const tally = { ...NOTHING };
    const purses = grants
      .filter((grant) => grant.kind === kind)
      .map(({ id, days, expires = NEVER }) => ({ id, days, expires, rest: days }))
      .sort((a, b) => (a.expires < b.expires ? -1 : Number(a.expires > b.expires)));

    let next = 0;
    for (const leave of leaves) {
      let owed = daysDrawn(leave, kind);
      tally[leave.start <= today ? 'used' : 'planned'] += owed;
      for (let purse = purses[next]; purse && owed > 0; purse = purses[next]) {
        const taken = purse.expires < leave.start ? 0 : Math.min(owed, purse.rest);
        purse.rest -= taken;
        owed -= taken;
        if (owed > 0) next++;
      }
      tally.short += owed;
    }

    for (const { id, days, expires, rest } of purses) {
      unspent.set(id, rest);
      tally.granted += days;
      if (expires < today) tally.lapsed += rest;
    }
    return { ...tally, left: tally.granted - tally.used - tally.planned - tally.lapsed };
  }

  const tallies = LEAVE_KINDS.map((kind) => [kind, tallyOf(kind)] as const);
  const total = { ...NOTHING };
  for (const [, tally] of tallies) {
    for (const figure of Object.keys(total) as (keyof Tally)[]) total[figure] += tally[figure];
  }
  return { kinds: Object.fromEntries(tallies) as Balance['kinds'], total, unspent };
}

const WARNING_DAYS = 30;

/** The days that no leave draws on and that expire within a month, with the first such expiry. */
export function expiringSoon(
  grants: readonly Grant[],
  { unspent }: Balance,
  today: Day
): { days: number; first: Day } | undefined {
  const horizon = plusDays(today, WARNING_DAYS);
  let days = 0;
  let first = horizon;
  for (const { id, expires = NEVER } of grants) {
    const rest = unspent.get(id);
    if (!rest || expires < today || expires > horizon) continue;
    days += rest;
    if (expires < first) first = expires;
  }
  return days ? { days, first } : undefined;
}

export interface TimeOnBase {
  /** Days of service after today. */
  remaining: number;
  /** Those that leave covers. Overlapping leave counts once. */
  away: number;
  /** The part of `away` that no confirmed leave covers. */
  unconfirmed: number;
  onBase: number;
}

export function timeOnBase(plan: ServicePlan, leaves: readonly Leave[], today: Day): TimeOnBase {
  const remaining = progressOn(plan, today).remainingDays;
  const from = plusDays(plan.dischargeDate, 1 - remaining);
  const daysIn = (spans: readonly Span[]): number =>
    sum(covered(spans, from, plan.dischargeDate).map(spanDays));
  const away = daysIn(leaves);
  const certain = daysIn(leaves.filter((leave) => !isTentative(leave, today)));
  return { remaining, away, unconfirmed: away - certain, onBase: remaining - away };
}
