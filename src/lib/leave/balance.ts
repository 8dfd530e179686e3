/** Sets the leave that is taken against the leave that was granted. */
import { type Day, plusDays } from '../dates/day';
import { sum } from '../numbers';
import { isTentative, leaveStatus } from '../schedule/event';
import { covered, type Span, spanDays } from '../schedule/span';
import { progressOn, type ServicePlan } from '../service';
import { chargesOf, type Draws, type Leave, type Service } from './charges';
import { FIRST_LEAVE_DAYS, type Grant, LEAVE_KINDS, type LeaveKind } from './grant';
import { NEVER, type Purse, pursesOf, takings } from './purses';

export interface Tally {
  granted: number;
  /** In leave that he went on. */
  used: number;
  /** In leave still to come, and in planned leave that nobody has said he went on. */
  planned: number;
  /** Expired before any leave drew on them. */
  lapsed: number;
  /** Granted less the three above, so negative when overdrawn. */
  left: number;
  /** Drawn with no grant to cover them on the day. */
  short: number;
}

export interface Shortfall {
  leave: Leave;
  kind: LeaveKind;
  days: number;
  /** Where a grant with days to spare is no good on the leave's first day: why, and its date. */
  mistimed?: { why: 'expires' | 'received'; day: Day };
}

export interface Balance {
  kinds: Record<LeaveKind, Tally>;
  total: Tally;
  /** By grant id, the days that no leave draws on. */
  unspent: Map<string, number>;
  charges: Map<Leave, Draws>;
  shortfalls: Shortfall[];
}

const NOTHING: Tally = { granted: 0, used: 0, planned: 0, lapsed: 0, left: 0, short: 0 };

function mistimedFor(start: Day, purses: readonly Purse[], today: Day): Shortfall['mistimed'] {
  const spare = purses.filter(({ rest, expires }) => rest > 0 && expires >= today);
  const expired = spare.findLast(({ expires }) => expires < start);
  if (expired) return { why: 'expires', day: expired.expires };
  const later = spare.find(({ received }) => received > start);
  return later && { why: 'received', day: later.received };
}

/** Takes the leave in order. Each draws on the grant that expires first among those he then has. */
export function leaveBalance(
  grants: readonly Grant[],
  leaves: readonly Leave[],
  today: Day,
  service?: Service
): Balance {
  const charges = chargesOf(leaves, service);
  const granted = pursesOf(grants);
  const firstDays = sum([...charges.values()].map(({ first = 0 }) => first));
  const own = pursesOf([{ id: '', kind: 'first', days: Math.min(firstDays, FIRST_LEAVE_DAYS) }]);
  const shortfalls: Shortfall[] = [];

  function tallyOf(kind: LeaveKind): Tally {
    const purses = [...granted, ...own].filter((purse) => purse.kind === kind);
    const tally = { ...NOTHING, granted: sum(purses.map(({ rest }) => rest)) };
    for (const [leave, { [kind]: owed }] of charges) {
      if (!owed) continue;
      tally[leaveStatus(leave, today) === 'taken' ? 'used' : 'planned'] += owed;
      let days = owed;
      for (const [purse, taken] of takings(purses, leave.start, owed)) {
        purse.rest -= taken;
        days -= taken;
      }
      if (!days) continue;
      tally.short += days;
      shortfalls.push({ leave, kind, days, mistimed: mistimedFor(leave.start, purses, today) });
    }
    tally.lapsed = sum(purses.map(({ expires, rest }) => (expires < today ? rest : 0)));
    return { ...tally, left: tally.granted - tally.used - tally.planned - tally.lapsed };
  }

  const tallies = LEAVE_KINDS.map((kind) => [kind, tallyOf(kind)] as const);
  const total = { ...NOTHING };
  for (const [, tally] of tallies) {
    for (const figure of Object.keys(total) as (keyof Tally)[]) total[figure] += tally[figure];
  }
  const kinds = Object.fromEntries(tallies) as Balance['kinds'];
  const unspent = new Map(granted.map(({ id, rest }) => [id, rest]));
  return { kinds, total, unspent, charges, shortfalls };
}

const WARNING_DAYS = 30;

/**
 * The days that no leave draws on and that expire within a month, with the first such expiry. A
 * grant that a shortfall already names is not pointed out twice.
 */
export function expiringSoon(
  grants: readonly Grant[],
  { unspent, shortfalls }: Balance,
  today: Day
): { days: number; first: Day } | undefined {
  const horizon = plusDays(today, WARNING_DAYS);
  let days = 0;
  let first = horizon;
  for (const { id, kind, expires = NEVER } of grants) {
    const rest = unspent.get(id);
    if (!rest || expires < today || expires > horizon) continue;
    const named = ({ mistimed, ...short }: Shortfall): boolean =>
      short.kind === kind && mistimed?.why === 'expires' && mistimed.day === expires;
    if (shortfalls.some(named)) continue;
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
  const standing = leaves.filter(({ went }) => went !== false);
  const away = daysIn(standing);
  const certain = daysIn(standing.filter((leave) => !isTentative(leave, today)));
  return { remaining, away, unconfirmed: away - certain, onBase: remaining - away };
}
