import { useToday } from '@/hooks/use-today';
import type { Balance, Shortfall } from '@/lib/leave/balance';
import type { Draws, Leave } from '@/lib/leave/charges';
import type { Serving } from '@/lib/schedule/entry';
import { byStart } from '@/lib/schedule/span';

import { balanceOf, useLeave } from './use-leave';

export interface Charge {
  /** As it would be once the leave is saved. Undefined where no grants are entered. */
  balance?: Balance;
  /** What the leave costs. Undefined until it has dates. */
  draws?: Draws;
  /** In the kinds that it draws on: its own, and those of the leave after it. */
  shortfalls: Shortfall[];
}

/** What saving `typed` in place of the leave with this `id` would do to the balance. */
export function useCharge(serving: Serving, id?: string, typed?: Leave): Charge {
  const today = useToday();
  const { grants, leaves } = useLeave(serving);
  const others: readonly Leave[] = id ? leaves.filter((leave) => leave.id !== id) : leaves;
  const all = typed ? [...others, typed].sort(byStart) : others;
  const balance = balanceOf(grants, all, today, serving.plan);
  const draws = typed && (balance.charges.get(typed) ?? {});
  if (!grants.length) return { draws, shortfalls: [] };
  const shortfalls = balance.shortfalls.filter(
    ({ kind, leave }) => typed && draws?.[kind] && leave.start >= typed.start
  );
  return { balance, draws, shortfalls };
}
