/** Where the device is, roughly. */
import type { Point } from '@/lib/map/point';

/** `unavailable` is location switched off, or no fix in time. */
export type LocationProblem = 'denied' | 'unavailable';

export const FIX_TIMEOUT_MS = 15_000;
/** A fix this recent is as good as a new one. */
export const FIX_AGE_MS = 5 * 60_000;

export interface Locator {
  /** Asks for permission where it is still undecided. It never rejects. */
  locate(): Promise<{ point: Point } | { problem: LocationProblem }>;
}
