/** SQL for accounts. */
import { givenName, NAME_DIGITS } from '../../src/lib/account/names';
import type { ChangeMe, Me } from '../../src/lib/api/account';
import type { Language } from '../../src/lib/words/define';
import type { Db } from '../db/database';
import { currentLinkCode } from '../partner/codes';
import { type KeyedHash, randomCode } from '../secrets';
import { mailboxHash } from './mailbox';

/** Gives the uid for an address, making the account at its first sign-in. */
export async function ensureAccount(
  db: Db,
  email: string,
  language: Language,
  hash: KeyedHash
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO users (email, display_name, language, mailbox_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET language = $3, mailbox_hash = $4 RETURNING id`,
    [email, givenName(language, randomCode(NAME_DIGITS)), language, mailboxHash(hash, email)]
  );
  return id;
}

export async function readMe(db: Db, uid: string, now: Date): Promise<Me> {
  const me = await db.one<Omit<Me, 'linkCode'>>(
    `SELECT id AS uid, email, display_name AS "displayName", points, operator,
            terms_accepted_at IS NOT NULL AS "termsAccepted",
            EXISTS (SELECT FROM suspensions WHERE user_id = $1) AS suspended,
            (SELECT partner_id FROM partners WHERE user_id = $1) AS "partnerUid"
     FROM users WHERE id = $1`,
    [uid]
  );
  return { ...me, linkCode: (await currentLinkCode(db, uid, now)).code };
}

export async function changeMe(db: Db, uid: string, change: ChangeMe, now: Date): Promise<void> {
  await db.run(
    `UPDATE users SET display_name = coalesce($2, display_name), language = coalesce($3, language),
                      terms_accepted_at = coalesce(terms_accepted_at, $4)
     WHERE id = $1`,
    [uid, change.displayName, change.language, change.termsAccepted && now]
  );
}

/** Foreign keys delete what is the user's alone, and take the name off posts and comments. */
export async function deleteUser(db: Db, uid: string): Promise<void> {
  await db.run('DELETE FROM users WHERE id = $1', [uid]);
}

/** False when no account has the address. */
export async function setOperator(db: Db, email: string, operator: boolean): Promise<boolean> {
  return (await db.run('UPDATE users SET operator = $2 WHERE email = $1', [email, operator])) === 1;
}
