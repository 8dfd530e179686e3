/** SQL for the operator's view of accounts. */
import type { Page } from '../../src/lib/api/common';
import type { ListedPerson } from '../../src/lib/api/moderation';
import { accountsOfMailbox } from '../account/mailbox';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { announce } from '../push/notices';

export async function isOperator(db: Db, uid: string): Promise<boolean> {
  const sql = 'SELECT operator FROM users WHERE id = $1';
  return (await db.one<{ operator: boolean }>(sql, [uid])).operator;
}

/** Has every open app of the mailbox read its account again. */
export async function announceSuspension(db: Db, uid: string): Promise<void> {
  const sql = `SELECT id FROM users WHERE id IN (${accountsOfMailbox('$1')})`;
  for (const { id } of await db.rows<{ id: string }>(sql, [uid])) {
    await announce(db, id, { type: 'account' });
  }
}

export async function listSuspended(
  db: Db,
  cursor: string | undefined
): Promise<Page<ListedPerson>> {
  const people = await db.rows<ListedPerson>(
    `SELECT s.id, u.id AS uid, u.display_name AS "displayName", s.created_at AS "createdAt"
     FROM suspensions s JOIN users u ON u.id = s.user_id
     WHERE s.id < $1 ORDER BY s.id DESC LIMIT ${PAGE_LIMIT}`,
    [below(cursor)]
  );
  return toPage(people);
}
