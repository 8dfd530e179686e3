/**
 * A whole service as five SVG paths, in units of one day across and one row down. A row is a month;
 * in a long service it is several, so that the drawing keeps its height.
 */
import {
  type Day,
  dayParts,
  monthEnd,
  monthsBetween,
  monthStart,
  plusDays,
  plusMonths,
} from '../dates/day';
import type { ServicePlan } from '../service';
import { covered, type Span } from './span';

/** In the order of painting. */
export const LAYERS = ['ahead', 'served', 'leave', 'landmark', 'today'] as const;
export type Layer = (typeof LAYERS)[number];

export interface DayGrid {
  columns: number;
  /** One for each row: `26.03` where a year begins, otherwise `04`. */
  labels: string[];
  paths: Record<Layer, string>;
}

const MAX_ROWS = 25;
const MONTHS_IN_A_ROW = [1, 2, 3, 4, 6];
const MONTH_COLUMNS = 31;
/** The share of a cell that is filled, each way. */
const FILL = 0.76;

export function dayGrid(plan: ServicePlan, leaves: readonly Span[], today: Day): DayGrid {
  const { enlistmentDate: first, dischargeDate: last } = plan;
  const originFor = (months: number): Day =>
    plusMonths(monthStart(first), -((dayParts(first).month - 1) % months));
  const rowsFor = (months: number): number =>
    Math.floor(monthsBetween(originFor(months), last) / months) + 1;
  const across = MONTHS_IN_A_ROW.find((months) => rowsFor(months) <= MAX_ROWS) ?? 12;
  const origin = originFor(across);
  // Where days are too thin to tell apart, they join into bars, and a lone day is drawn wider.
  const joined = across > 2;
  const monthWidth = MONTH_COLUMNS + (across > 1 ? 1 : 0);
  const leastWidth = joined ? across / 2 : 1;

  function withinMonth(start: Day, end: Day): string {
    const month = monthsBetween(origin, start);
    const left = (month % across) * monthWidth + dayParts(start).date - 1;
    const days = dayParts(end).date - dayParts(start).date + 1;
    const box = (x: number, width: number): string =>
      `M${x} ${Math.floor(month / across)}h${width}v${FILL}h-${width}z`;
    return joined
      ? box(left, Math.max(days, leastWidth))
      : Array.from({ length: days }, (_, index) => box(left + index, FILL)).join('');
  }

  function draw(spans: readonly Span[]): string {
    let path = '';
    for (const { start, end } of covered(spans, first, last)) {
      for (let day = start; day <= end;) {
        const stop = monthEnd(day);
        path += withinMonth(day, end < stop ? end : stop);
        day = plusDays(stop, 1);
      }
    }
    return path;
  }

  return {
    columns: (across - 1) * monthWidth + MONTH_COLUMNS - 1 + leastWidth,
    labels: Array.from({ length: rowsFor(across) }, (_, row) => {
      const [year, month] = plusMonths(origin, row * across).split('-') as [string, string];
      return row === 0 || month === '01' ? `${year.slice(2)}.${month}` : month;
    }),
    paths: {
      ahead: draw([{ start: plusDays(today, 1), end: last }]),
      served: draw([{ start: first, end: today }]),
      leave: draw(leaves),
      landmark: draw([...plan.promotions.map(({ date }) => ({ start: date })), { start: last }]),
      today: draw([{ start: today }]),
    },
  };
}
