/** The mailbox behind an address. One person can make any number of addresses for one mailbox. */
import type { Db } from '../db/database';
import type { KeyedHash } from '../secrets';

/** Domains under which a provider delivers to the same mailboxes. */
const MAIN_DOMAINS = new Map([
  ['googlemail.com', 'gmail.com'],
  ['hanmail.net', 'daum.net'],
  ['me.com', 'icloud.com'],
  ['mac.com', 'icloud.com'],
]);
const BATCH = 5000;

/** `k.im+2@googlemail.com` is `kim@gmail.com`. */
export function mailboxOf(email: string): string {
  const [name = '', given = ''] = email.split('@');
  const domain = MAIN_DOMAINS.get(given) ?? given;
  const untagged = name.replace(/\+.*/, '');
  return `${domain === 'gmail.com' ? untagged.replaceAll('.', '') : untagged}@${domain}`;
}

export function mailboxHash(hash: KeyedHash, email: string): Buffer {
  return hash(`mailbox ${mailboxOf(email)}`);
}

/** Gives a hash to each account that an earlier release made. */
export async function fillMailboxHashes(db: Db, hash: KeyedHash): Promise<void> {
  for (;;) {
    const users = await db.rows<{ id: string; email: string }>(
      `SELECT id, email FROM users WHERE mailbox_hash IS NULL LIMIT ${BATCH}`
    );
    // A row that is locked is being filled by another process, or waits for the next round.
    const filled = await db.run(
      `UPDATE users SET mailbox_hash = free.hash FROM (
         SELECT id, hash FROM unnest($1::uuid[], $2::bytea[]) AS given (id, hash)
         JOIN users u USING (id) FOR NO KEY UPDATE OF u SKIP LOCKED
       ) free WHERE users.id = free.id`,
      [users.map(({ id }) => id), users.map(({ email }) => mailboxHash(hash, email))]
    );
    if (filled === 0) return;
  }
}

/** SQL for the ids of every account of one user's mailbox. `uid` is a placeholder, such as `$1`. */
export function accountsOfMailbox(uid: string): string {
  return `SELECT ${uid}::uuid UNION
    SELECT id FROM users WHERE mailbox_hash = (SELECT mailbox_hash FROM users WHERE id = ${uid})`;
}
