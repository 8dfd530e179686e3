/** The days that remain of each grant, and the order in which a leave spends them. */
import type { Day } from '../dates/day';
import type { Grant, LeaveKind } from './grant';

/** Sorts after every day. */
export const NEVER = '9999';

export interface Purse {
  id: string;
  kind: LeaveKind;
  received: Day;
  expires: Day;
  rest: number;
}

type Source = Pick<Grant, 'id' | 'days' | 'received' | 'expires'> & { kind: LeaveKind };

/** What expires first comes first. After that regular leave, which nobody can take back, goes last. */
function bySpending(a: Purse, b: Purse): number {
  if (a.expires !== b.expires) return a.expires < b.expires ? -1 : 1;
  return Number(a.kind === 'regular') - Number(b.kind === 'regular');
}

/** In the order of spending: full, or holding what a balance left `unspent`. */
export function pursesOf(grants: readonly Source[], unspent?: Map<string, number>): Purse[] {
  return grants
    .map(({ id, kind, days, received = '', expires = NEVER }) => {
      return { id, kind, received, expires, rest: unspent?.get(id) ?? days };
    })
    .sort(bySpending);
}

/** What a leave that begins on `start` would take from each purse, up to `days` in all. */
export function takings(purses: readonly Purse[], start: Day, days: number): Map<Purse, number> {
  const taken = new Map<Purse, number>();
  let owed = days;
  for (const purse of purses) {
    if (!owed) break;
    if (!purse.rest || purse.received > start || purse.expires < start) continue;
    const part = Math.min(owed, purse.rest);
    taken.set(purse, part);
    owed -= part;
  }
  return taken;
}
