/** Redemptions that were sent, and of which it is not yet known whether they went through. */
import * as v from 'valibot';

import { finiteSchema } from '../schemas';

export const MOST_ATTEMPTS = 50;

const attemptSchema = v.object({ itemId: v.string(), cost: finiteSchema, key: v.string() });
export type Attempt = v.InferOutput<typeof attemptSchema>;

export const attemptsSchema = v.array(attemptSchema);

/** Keys begin with their account, so that no one else on this device repeats or settles a try. */
export const keyPrefix = (uid: string): string => `${uid}:`;

/** The server gives these only after it has looked for the key, so no earlier try went through. */
const FINAL_REFUSALS: unknown[] = [
  'notEnoughPoints',
  'soldOut',
  'priceChanged',
  'notFound',
  'keyReused',
];

/** Whether a call's outcome ends the doubt. NetworkProblem, a busy server or a lapsed session does not. */
export function settlesAttempt(error: { code?: string } | undefined): boolean {
  return !error || FINAL_REFUSALS.includes(error.code);
}
