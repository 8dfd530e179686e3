/** Points: what earns them, and the ledger that explains a balance. */
import type { Instant, Page } from './common';

export const POINTS_FOR = { post: 5, comment: 1 } as const;
/** The most that can be earned in one day in Korea. */
export const DAILY_POINTS_CAP = 50;

export type PointsReason = keyof typeof POINTS_FOR | 'redeem' | 'refund';

export interface PointsEntry {
  id: string;
  /** Negative when spent. */
  amount: number;
  reason: PointsReason;
  createdAt: Instant;
}

export interface PointsHistory extends Page<PointsEntry> {
  balance: number;
  earnedToday: number;
}

export interface PointsReplies {
  'GET /points': PointsHistory;
}
