/** Changing letters, and telling the two whom that concerns. Nothing that is told holds any text. */
import type { Person } from '../../src/lib/api/common';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { announce } from '../push/notices';

/** Runs SQL that returns each row's two people as `pair`, tells them, and counts the rows. */
async function changeMessages(db: Db, sql: string, values: unknown[]): Promise<number> {
  const rows = await db.rows<{ pair: (string | null)[] }>(sql, values);
  for (const uid of new Set(rows.flatMap(({ pair }) => pair))) {
    if (uid) await announce(db, uid, { type: 'conversation' });
  }
  return rows.length;
}

export const changeLetters = (db: Db, sql: string, values: unknown[]): Promise<number> =>
  changeMessages(db, `${sql} RETURNING ARRAY[writer_id, reader_id] AS pair`, values);

export const changeCheers = (db: Db, sql: string, values: unknown[]): Promise<number> =>
  changeMessages(db, `${sql} RETURNING ARRAY[from_id, to_id] AS pair`, values);

export function announceLetter({ db, now }: Context, writer: Person, toUid: string): Promise<void> {
  const { uid: conversationId, displayName: name } = writer;
  const letter = { conversationId, name, arrivedAt: now.toISOString() };
  return announce(db, toUid, { type: 'letter', letter });
}
