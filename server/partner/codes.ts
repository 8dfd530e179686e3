/** The code that a user gives to a partner. It is made when first shown, and anew once expired. */
import { addDays } from 'date-fns/addDays';

import { LINK_CODE_LENGTH, LINK_DAYS, type PartnerStatus } from '../../src/lib/api/partner';
import type { Db } from '../db/database';
import { randomCode } from '../secrets';

// Without 0, O, 1, I and L, which are mistaken for each other in a handwritten letter.
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

type LinkCode = Pick<PartnerStatus, 'code' | 'codeExpiresAt'>;

export async function currentLinkCode(db: Db, uid: string, now: Date): Promise<LinkCode> {
  const current = await db.one<LinkCode | { code: null }>(
    `SELECT c.code, c.expires_at AS "codeExpiresAt"
     FROM users u LEFT JOIN link_codes c ON c.user_id = u.id AND c.expires_at > $2 WHERE u.id = $1`,
    [uid, now]
  );
  if (current.code !== null) return current;

  await db.run('DELETE FROM link_codes WHERE user_id = $1 AND expires_at <= $2', [uid, now]);
  // Does nothing if another user has the code, or another request has just made this user's.
  await db.run(
    `INSERT INTO link_codes (user_id, code, expires_at)
     SELECT id, $2, $3 FROM users WHERE id = $1 FOR KEY SHARE ON CONFLICT DO NOTHING`,
    [uid, randomCode(LINK_CODE_LENGTH, CODE_ALPHABET), addDays(now, LINK_DAYS)]
  );
  return currentLinkCode(db, uid, now);
}

export async function ownerOfCode(db: Db, code: string, now: Date): Promise<string | undefined> {
  const owner = await db.first<{ uid: string }>(
    'SELECT user_id AS uid FROM link_codes WHERE code = $1 AND expires_at > $2',
    [code, now]
  );
  return owner?.uid;
}

export async function retireLinkCodes(db: Db, uids: string[]): Promise<void> {
  await db.run('DELETE FROM link_codes WHERE user_id = ANY ($1)', [uids]);
}
