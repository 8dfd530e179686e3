/** What happens to waiting and sealed letters when people join, link, part or block. */
import type { Person } from '../../src/lib/api/common';
import { koreanDay } from '../../src/lib/dates/day';
import { holderOf, type Roster } from '../../src/lib/space/roster';
import type { Db } from '../db/database';
import type { Move, Turn } from '../spaces/space';
import { announceLetter, changeLetters } from './changes';
import { followDates } from './seals';

interface Space {
  id: string;
  roster: Roster;
}

/** For a writer who has confirmed that the account in `toUid` is the soldier's. */
export async function deliverWaiting(
  turn: Turn,
  spaceId: string,
  writer: Person,
  toUid: string
): Promise<void> {
  const delivered = await changeLetters(
    turn.db,
    `UPDATE letters l SET reader_id = $3, delivered_at = $4, number = w.place + (
       SELECT coalesce(max(number), 0) FROM letters
       WHERE writer_id = $2 AND reader_id = $3 AND NOT returned)
     FROM (SELECT id, row_number() OVER (ORDER BY number) AS place FROM letters
           WHERE space_id = $1 AND writer_id = $2 AND reader_id IS NULL AND NOT returned) w
     WHERE l.id = w.id`,
    [spaceId, writer.uid, toUid, turn.now]
  );
  if (delivered) await announceLetter(turn, writer, toUid);
}

async function deliverFrom(turn: Turn, { id, roster }: Space, writer?: Person): Promise<void> {
  const soldier = holderOf(roster, 'soldier');
  if (soldier && writer) await deliverWaiting(turn, id, writer, soldier.uid);
}

/** Sends back the sealed and waiting letters that `where` picks by `$2` and `$3`. */
async function sendBack({ db, now }: Turn, where: string, ids: [string, string]): Promise<void> {
  await changeLetters(
    db,
    `UPDATE letters SET returned = true, earlier_on = NULL
     WHERE NOT returned AND NOT opened AND (reader_id IS NULL OR opens_on > $1) AND (${where})`,
    [koreanDay(now), ...ids]
  );
}

export function returnLettersOf(turn: Turn, spaceId: string, uid: string): Promise<void> {
  return sendBack(turn, 'space_id = $2 AND $3 IN (writer_id, reader_id)', [spaceId, uid]);
}

/** After a block, which can leave both of them in the space. */
export async function returnLettersBetween(turn: Turn, one: string, other: string): Promise<void> {
  const where = `writer_id = $2 AND (reader_id = $3 OR reader_id IS NULL AND space_id IN (
    SELECT space_id FROM space_members WHERE user_id = $3 AND role = 'soldier'))`;
  await sendBack(turn, where, [one, other]);
  await sendBack(turn, where, [other, one]);
}

/** Whoever admitted him, or has linked with him, has confirmed his account. The others are asked. */
export async function followMove(turn: Turn, space: Space, move: Move): Promise<void> {
  const { id, roster } = space;
  if (move.type === 'linked') await deliverFrom(turn, space, holderOf(roster, 'partner'));
  else if (move.type === 'departed') await returnLettersOf(turn, id, move.member.uid);
  else if (move.member.role === 'soldier') {
    const formerOwner = roster.members.find(({ since }) => since < move.member.since);
    await deliverFrom(turn, space, formerOwner);
  }
}

/** Letters outlast a merge of their space into another. */
export async function carryLetters(turn: Turn, fromId: string, into: Space): Promise<void> {
  const sql = 'UPDATE letters SET space_id = $2 WHERE space_id = $1';
  await changeLetters(turn.db, sql, [fromId, into.id]);
  await followDates(turn, into.id);
  if (into.roster.coupleId) await followMove(turn, into, { type: 'linked' });
}

/** Before an account is deleted: what it never opened stays with whoever wrote it. */
export async function eraseLettersOf(db: Db, uid: string): Promise<void> {
  await changeLetters(
    db,
    `UPDATE letters SET returned = true, reader_id = NULL, earlier_on = NULL, deleted_by = NULL
     WHERE reader_id = $1 AND NOT opened`,
    [uid]
  );
  await changeLetters(db, 'DELETE FROM letters WHERE writer_id = $1 OR reader_id = $1', [uid]);
}
