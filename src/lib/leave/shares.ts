/** How a leave's days are divided among the kinds in its form. */
import { sum } from '../numbers';
import { type Span, spanDays } from '../schedule/span';
import type { Draws, Leave } from './charges';
import { FIRST_LEAVE_DAYS } from './grant';

/** The parts of a leave that the user sets. The rest of its days are regular leave. */
export const SHARES = ['reward', 'comfort', 'compensation', 'other', 'free'] as const;
export type Shares = Partial<Record<(typeof SHARES)[number], number>>;

/** Negative when the shares add up to more than the leave. */
export function regularDays(span: Span, shares: Shares): number {
  return spanDays(span) - sum(Object.values(shares));
}

/** The first leave's own days take the place of regular ones. */
export function drawsFor(span: Span, shares: Shares, isFirst = false): Draws {
  const rest = regularDays(span, shares);
  const first = isFirst ? Math.min(rest, FIRST_LEAVE_DAYS) : 0;
  const { free: _, ...kinds } = { regular: rest - first, first, ...shares };
  return Object.fromEntries(Object.entries(kinds).filter(([, days]) => days > 0));
}

export function sharesOf(leave?: Leave): Shares {
  const { reward = 0, comfort = 0, compensation = 0, other = 0 } = leave?.draws ?? {};
  const free = leave?.draws ? Math.max(0, spanDays(leave) - sum(Object.values(leave.draws))) : 0;
  return { reward, comfort, compensation, other, free };
}

/** `신병 위로 휴가`, `신병휴가` or `First leave`. */
export function namesFirstLeave(title: string): boolean {
  return /신병\s*(위로|격려|휴가)|first\s+leave/i.test(title);
}
