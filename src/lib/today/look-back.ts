/** A whole service in a few numbers, for the day that it ends. */
import { type Call, callDay } from '../calls/call';
import { sum } from '../numbers';
import { isTentative, type ScheduleEvent } from '../schedule/event';
import { occurrences } from '../schedule/occurrences';
import { covered, spanDays, touches } from '../schedule/span';
import type { ServicePlan } from '../service';
import { isMeeting } from './whereabouts';

export interface LookBack {
  days: number;
  /** Leave, passes and visits. A leave that stayed a plan is not one. */
  meetings: number;
  daysTogether: number;
  calls: number;
  callSeconds: number;
}

/** Takes one soldier's events and calls, and counts those within his service. */
export function lookBack(
  plan: ServicePlan,
  events: readonly ScheduleEvent[],
  calls: readonly Call[]
): LookBack {
  const { enlistmentDate: first, dischargeDate: last } = plan;
  const meetings = occurrences(events, plan).filter(
    (event) =>
      isMeeting(event) &&
      touches(event, first, last) &&
      !(event.type === 'leave' && isTentative(event, last))
  );
  const made = calls.filter((call) => touches({ start: callDay(call) }, first, last));
  return {
    days: plan.totalDays,
    meetings: meetings.length,
    daysTogether: sum(covered(meetings, first, last).map(spanDays)),
    calls: made.length,
    callSeconds: sum(made.map(({ durationSec }) => durationSec)),
  };
}
