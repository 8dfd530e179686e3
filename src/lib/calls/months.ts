/** Calls gathered by month. */
import { type Day, monthStart, plusMonths } from '../dates/day';
import { type Call, callDay } from './call';

export interface CallMonth {
  /** The month's first day. */
  month: Day;
  calls: Call[];
  seconds: number;
}

/** The months that have calls, and the calls in each, newest first. */
export function callMonths(calls: readonly Call[]): CallMonth[] {
  const months: CallMonth[] = [];
  const newestFirst = [...calls].sort((a, b) => (a.at < b.at ? -1 : Number(a.at > b.at))).reverse();
  let month: Day | undefined;
  for (const call of newestFirst) {
    if (!month || call.at < month) {
      month = monthStart(callDay(call));
      months.push({ month, calls: [], seconds: 0 });
    }
    const last = months.at(-1)!;
    last.calls.push(call);
    last.seconds += call.durationSec;
  }
  return months;
}

/** `count` months in a row that end with this one, quiet months included. */
export function recentMonths(months: readonly CallMonth[], today: Day, count: number): CallMonth[] {
  return Array.from({ length: count }, (_, index) => {
    const month = plusMonths(monthStart(today), index + 1 - count);
    return months.find((each) => each.month === month) ?? { month, calls: [], seconds: 0 };
  });
}
