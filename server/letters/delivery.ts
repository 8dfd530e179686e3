/** What happens to waiting and sealed letters when people join, link, part or block. */
import type { Person } from '../../src/lib/api/common';
import { koreanDay } from '../../src/lib/dates/day';
import { holderOf, type Roster } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import type { RosterChange } from '../spaces/space';
import { announceLetter, changeLetters } from './changes';
import { followDates } from './seals';

interface Space {
  id: string;
  roster: Roster;
}

/** For a writer who has confirmed that the account in `toUid` is the soldier's. */
export async function deliverWaiting(
  context: Context,
  spaceId: string,
  writer: Person,
  toUid: string
): Promise<void> {
  const delivered = await changeLetters(
    context.db,
    `UPDATE letters l SET reader_id = $3, delivered_at = $4, number = w.place + (
       SELECT coalesce(max(number), 0) FROM letters
       WHERE writer_id = $2 AND reader_id = $3 AND NOT returned)
     FROM (SELECT id, row_number() OVER (ORDER BY number) AS place FROM letters
           WHERE space_id = $1 AND writer_id = $2 AND reader_id IS NULL AND NOT returned) w
     WHERE l.id = w.id`,
    [spaceId, writer.uid, toUid, context.now]
  );
  if (delivered) await announceLetter(context, writer, toUid);
}

async function deliverFrom(
  context: Context,
  { id, roster }: Space,
  writer?: Person
): Promise<void> {
  const soldier = holderOf(roster, 'soldier');
  if (soldier && writer) await deliverWaiting(context, id, writer, soldier.uid);
}

/** Sends back the sealed and waiting letters that `where` picks by `$2` and `$3`. */
async function sendBack({ db, now }: Context, where: string, ids: [string, string]): Promise<void> {
  await changeLetters(
    db,
    `UPDATE letters SET returned = true, earlier_on = NULL
     WHERE NOT returned AND NOT opened AND (reader_id IS NULL OR opens_on > $1) AND (${where})`,
    [koreanDay(now), ...ids]
  );
}

export function returnLettersOf(context: Context, spaceId: string, uid: string): Promise<void> {
  return sendBack(context, 'space_id = $2 AND $3 IN (writer_id, reader_id)', [spaceId, uid]);
}

/** After a block, which can leave both of them in the space. */
export async function returnLettersBetween(
  context: Context,
  one: string,
  other: string
): Promise<void> {
  const where = `writer_id = $2 AND (reader_id = $3 OR reader_id IS NULL AND space_id IN (
    SELECT space_id FROM space_members WHERE user_id = $3 AND role = 'soldier'))`;
  await sendBack(context, where, [one, other]);
  await sendBack(context, where, [other, one]);
}

/** Whoever admitted him, or has linked with him, has confirmed his account. The others are asked. */
export async function followRosterChange(
  context: Context,
  space: Space,
  change: RosterChange
): Promise<void> {
  const { id, roster } = space;
  if (change.type === 'linked') await deliverFrom(context, space, holderOf(roster, 'partner'));
  else if (change.type === 'departed') await returnLettersOf(context, id, change.member.uid);
  else if (change.member.role === 'soldier') {
    const formerOwner = roster.members.find(({ since }) => since < change.member.since);
    await deliverFrom(context, space, formerOwner);
  }
}

/** Letters outlast a merge of their space into another. */
export async function carryLetters(context: Context, fromId: string, into: Space): Promise<void> {
  const sql = 'UPDATE letters SET space_id = $2 WHERE space_id = $1';
  await changeLetters(context.db, sql, [fromId, into.id]);
  await followDates(context, into.id);
  if (into.roster.coupleId) await followRosterChange(context, into, { type: 'linked' });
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
