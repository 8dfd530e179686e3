/** Rate limits, counted in PostgreSQL so that they hold across server processes. */
import { addSeconds } from 'date-fns/addSeconds';
import ipaddr from 'ipaddr.js';

import type { Parts } from '../parts';
import { ApiError } from './errors';

/** At most `max` uses in a window that opens with the first. */
export interface Limit {
  max: number;
  seconds: number;
}

export const perMinute = (max: number): Limit => ({ max, seconds: 60 });
export const perHour = (max: number): Limit => ({ max, seconds: 3_600 });
export const perDay = (max: number): Limit => ({ max, seconds: 86_400 });

export interface NamedLimit extends Limit {
  name: string;
}

/** One use of a limit, by the user, address or network that is its `subject`. */
export interface Use extends NamedLimit {
  subject: string;
  /** How many it counts as, if more than one. */
  weight?: number;
}

/** Counts a use if the limit has room for it. Never call it from inside a transaction. */
export async function takeUse({ db, hash, clock }: Parts, use: Use): Promise<boolean> {
  const now = clock();
  const taken = await db.run(
    `INSERT INTO rate_limits AS r (name, subject_hash, used, expires_at) VALUES ($1, $2, $5, $4)
     ON CONFLICT (subject_hash, name) DO UPDATE SET
       used = CASE WHEN r.expires_at > $3 THEN r.used + $5 ELSE $5 END,
       expires_at = CASE WHEN r.expires_at > $3 THEN r.expires_at ELSE $4 END
     WHERE r.expires_at <= $3 OR r.used + $5 <= $6`,
    [use.name, hash(use.subject), now, addSeconds(now, use.seconds), use.weight ?? 1, use.max]
  );
  return taken === 1;
}

/** Takes back uses that proved harmless, or came to nothing through no fault of the caller. */
export async function returnUses({ db, hash }: Parts, uses: Use[]): Promise<void> {
  for (const { name, subject, weight = 1 } of uses) {
    await db.run(
      'UPDATE rate_limits SET used = greatest(used - $3, 0) WHERE name = $1 AND subject_hash = $2',
      [name, hash(subject), weight]
    );
  }
}

/** Counts one use or throws `rateLimited`. */
export async function countUse(parts: Parts, limit: NamedLimit, subject: string): Promise<void> {
  if (await takeUse(parts, { ...limit, subject })) return;
  const wait = await parts.db.first<{ retryAfter: number }>(
    `SELECT ceil(extract(epoch FROM expires_at - $3::timestamptz))::int AS "retryAfter"
     FROM rate_limits WHERE name = $1 AND subject_hash = $2`,
    [limit.name, parts.hash(subject), parts.clock()]
  );
  throw new ApiError('rateLimited', wait);
}

/** Counts all of the uses or none. */
export async function countUses(parts: Parts, uses: Use[]): Promise<void> {
  for (const [index, use] of uses.entries()) {
    try {
      await countUse(parts, use, use.subject);
    } catch (refusal) {
      await returnUses(parts, uses.slice(0, index));
      throw refusal;
    }
  }
}

/** Stands for a signed-out caller. One IPv6 subscriber holds a whole /64. */
export function networkOf(ip: string | undefined): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
