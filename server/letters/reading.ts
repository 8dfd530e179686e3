/** What a reader does: opening, marking as read and deleting. */
import type { Letter } from '../../src/lib/api/letters';
import { koreanDay } from '../../src/lib/dates/day';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { changeCheers, changeLetters } from './changes';
import { readLetter } from './messages';

/** Gives its reader the text, after which it can't be changed. A sealed one stays an envelope. */
export async function openLetter(context: Context, uid: string, id: string): Promise<Letter> {
  await changeLetters(
    context.db,
    `UPDATE letters SET opened = true
     WHERE id = $1 AND reader_id = $2 AND NOT opened AND NOT returned AND deleted_by IS NULL
       AND coalesce(opens_on <= $3, true)`,
    [id, uid, koreanDay(context.now)]
  );
  return readLetter(context, uid, id);
}

export async function markMessagesRead(db: Db, uid: string, ids: string[]): Promise<void> {
  const unread = 'SET read = true WHERE id = ANY ($2) AND NOT read';
  await changeLetters(db, `UPDATE letters ${unread} AND reader_id = $1 AND opened`, [uid, ids]);
  await changeCheers(db, `UPDATE cheers ${unread} AND to_id = $1`, [uid, ids]);
}

const DELETABLE = [
  {
    table: 'letters',
    change: changeLetters,
    // Until it is opened, its writer withdraws it instead.
    own: '(reader_id = $1 AND NOT returned OR writer_id = $1 AND opened)',
  },
  { table: 'cheers', change: changeCheers, own: '(to_id = $1 OR from_id = $1)' },
];

/** Deletes the user's side of a message. The other keeps theirs. */
export async function deleteMessage(db: Db, uid: string, id: string): Promise<void> {
  for (const { table, change, own } of DELETABLE) {
    const where = `WHERE id = $2 AND ${own}`;
    const hide = `UPDATE ${table} SET deleted_by = coalesce(deleted_by, $1) ${where}`;
    await change(db, hide, [uid, id]);
    await db.run(`DELETE FROM ${table} ${where} AND deleted_by <> $1`, [uid, id]);
  }
}
