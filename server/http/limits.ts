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

/** Counts one use or throws `rateLimited`. Never call it from inside a transaction. */
export async function countUse(parts: Parts, limit: NamedLimit, subject: string): Promise<void> {
  const now = parts.clock();
  const { used, expiresAt } = await parts.db.one<{ used: number; expiresAt: string }>(
    `INSERT INTO rate_limits AS r (name, subject_hash, used, expires_at) VALUES ($1, $2, 1, $4)
     ON CONFLICT (subject_hash, name) DO UPDATE SET
       used = CASE WHEN r.expires_at > $3 THEN r.used + 1 ELSE 1 END,
       expires_at = CASE WHEN r.expires_at > $3 THEN r.expires_at ELSE $4 END
     RETURNING used, expires_at AS "expiresAt"`,
    [limit.name, parts.hash(subject), now, addSeconds(now, limit.seconds)]
  );
  if (used <= limit.max) return;
  const retryAfter = Math.ceil((Date.parse(expiresAt) - now.getTime()) / 1000);
  throw new ApiError('rateLimited', { retryAfter });
}

/** Takes back a use that came to nothing through no fault of the caller. */
export async function returnUse(parts: Parts, limit: NamedLimit, subject: string): Promise<void> {
  await parts.db.run(
    'UPDATE rate_limits SET used = used - 1 WHERE name = $1 AND subject_hash = $2 AND used > 0',
    [limit.name, parts.hash(subject)]
  );
}

/** Stands for a signed-out caller. One IPv6 subscriber holds a whole /64. */
export function networkOf(ip: string | undefined): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
