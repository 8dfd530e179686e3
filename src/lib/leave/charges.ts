/** What each leave costs: a day away is deducted once, and none outside the service. */
import { type Day, daysBetween } from '../dates/day';
import type { ScheduleEvent } from '../schedule/event';
import { lastDay, spanDays } from '../schedule/span';
import type { ServicePlan } from '../service';
import { LEAVE_KINDS, type LeaveKind } from './grant';

export type Leave = Pick<ScheduleEvent, 'start' | 'end' | 'draws' | 'confirmed' | 'went'>;
export type Draws = NonNullable<Leave['draws']>;
export type Service = Pick<ServicePlan, 'enlistmentDate' | 'dischargeDate'>;

/** Where only some of a leave's days count, its regular leave is the first to be spared. */
const CHARGING_ORDER = [...LEAVE_KINDS].reverse();

function daysDrawn(leave: Leave, kind: LeaveKind): number {
  if (leave.draws) return leave.draws[kind] ?? 0;
  return kind === 'regular' ? spanDays(leave) : 0;
}

function drawsUpTo(leave: Leave, most: number): Draws {
  const draws: Draws = {};
  let rest = most;
  for (const kind of CHARGING_ORDER) {
    const days = Math.min(rest, daysDrawn(leave, kind));
    if (days > 0) draws[kind] = days;
    rest -= days;
  }
  return draws;
}

/** Takes the leave in order, and keeps that order. A leave that costs nothing may be left out. */
export function chargesOf(leaves: readonly Leave[], service?: Service): Map<Leave, Draws> {
  const charges = new Map<Leave, Draws>();
  let paidUntil: Day = '';
  for (const leave of leaves) {
    const { enlistmentDate: first = leave.start, dischargeDate: last = lastDay(leave) } =
      service ?? {};
    const start = leave.start < first ? first : leave.start;
    const end = lastDay(leave) > last ? last : lastDay(leave);
    if (leave.went === false || start > end || end <= paidUntil) continue;
    const days = start > paidUntil ? spanDays({ start, end }) : daysBetween(paidUntil, end);
    charges.set(leave, drawsUpTo(leave, days));
    paidUntil = end;
  }
  return charges;
}
