/** SQL that reads letters and cheers. Every read starts from the caller's own, and no other's. */
import type { Page } from '../../src/lib/api/common';
import { EXCERPT_LENGTH, type Letter, type Message } from '../../src/lib/api/letters';
import { koreanDay } from '../../src/lib/dates/day';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { ApiError } from '../http/errors';

/** The messages of the user in `$1`, as they stand on the Korean day in `$2`. */
export const MESSAGES = `
  SELECT id, 'letter' AS kind, writer_id = $1 AS mine, read, created_at, state, number, earlier_on,
         CASE WHEN writer_id = $1 THEN coalesce(reader_id, space_id) ELSE writer_id END AS with_id,
         deleted_by IS DISTINCT FROM $1 AS shown,
         greatest(delivered_at, CASE WHEN opens_on <= $2
           THEN opens_on::timestamp AT TIME ZONE 'Asia/Seoul' END) AS arrived_at,
         hashtext(concat_ws(' ', draft_id, number, revision, state, read, opens_on, discharge_on))
           AS mark
  FROM letters, LATERAL (SELECT CASE
    WHEN returned THEN 'returned' WHEN reader_id IS NULL THEN 'waiting' WHEN opened THEN 'opened'
    WHEN opens_on > $2 THEN 'sealed' ELSE 'delivered' END AS state) s
  WHERE writer_id = $1 OR reader_id = $1 AND NOT returned
  UNION ALL
  SELECT id, 'cheer', from_id = $1, read, created_at, NULL, NULL, NULL,
         CASE WHEN from_id = $1 THEN to_id ELSE from_id END, deleted_by IS DISTINCT FROM $1, NULL,
         hashtext(concat_ws(' ', id, read))
  FROM cheers WHERE from_id = $1 OR to_id = $1`;

const PHOTOS = `SELECT coalesce(json_agg(
    json_build_object('id', p.id, 'ratio', p.width::real / p.height) ORDER BY p.position), '[]')
  FROM letter_photos p WHERE p.letter_id = l.id AND (m.mine OR l.opened)`;

/** Fills in the messages that `where` picks. A letter's text is cut to `$3` characters, if set. */
const described = (where: string): string => `
  SELECT m.id, m.kind, m.mine, m.read, m.mark, m.created_at AS "createdAt", CASE m.kind
    WHEN 'cheer' THEN (
      SELECT json_build_object('stickerId', sticker_id, 'text', text) FROM cheers
      WHERE to_id = CASE WHEN m.mine THEN m.with_id ELSE $1 END AND id = m.id)
    ELSE (
      SELECT json_build_object(
        'number', l.number, 'state', m.state, 'paper', paper, 'dischargeDate', discharge_on,
        'seal', CASE WHEN opens_on IS NOT NULL
          THEN json_build_object('until', sealed_until, 'day', opens_on) END,
        'text', CASE WHEN m.mine OR opened THEN coalesce(left(text, $3), text) END,
        'photos', (${PHOTOS}), 'draftId', CASE WHEN m.mine THEN draft_id END)
      FROM letters l WHERE l.id = m.id) END AS content
  FROM (SELECT * FROM (${MESSAGES}) own WHERE shown AND ${where}
        ORDER BY id DESC LIMIT ${PAGE_LIMIT}) m
  ORDER BY m.id DESC`;

type Row = Pick<Message, 'id'> & { content: object };
const toMessage = ({ content, ...sent }: Row): Message => ({ ...sent, ...content }) as Message;

/** `withIds` are the other's uid and the space in which letters wait for him. */
export async function listMessages(
  { db, now }: Context,
  uid: string,
  withIds: string[],
  { cursor, whole }: { cursor?: string; whole?: 'true' }
): Promise<Page<Message>> {
  const rows = await db.rows<Row>(described('with_id = ANY ($4) AND id < $5'), [
    uid,
    koreanDay(now),
    whole ? null : EXCERPT_LENGTH,
    withIds,
    below(cursor),
  ]);
  // An empty page would have a device drop its copy of a deleted account's letters.
  await db.one('SELECT FROM users WHERE id = $1 UNION ALL SELECT FROM spaces WHERE id = $1', [
    withIds[0],
  ]);
  return toPage(rows.map(toMessage));
}

/** The ids of those that this database has never had, as after a restore from a dump. */
export async function listLost(
  db: Db,
  held: Pick<Letter, 'id' | 'createdAt'>[]
): Promise<string[]> {
  const rows = await db.rows<Letter>(
    `SELECT id, created_at AS "createdAt" FROM letters WHERE id = ANY ($1)
     UNION ALL SELECT id, created_at FROM erased_letters WHERE id = ANY ($1)`,
    [held.map(({ id }) => id)]
  );
  const known = new Map(rows.map(({ id, createdAt }) => [id, createdAt]));
  return held.filter(({ id, createdAt }) => known.get(id) !== createdAt).map(({ id }) => id);
}

export async function readLetter({ db, now }: Context, uid: string, id: string): Promise<Letter> {
  const message = toMessage(await db.one(described('id = $4'), [uid, koreanDay(now), null, id]));
  if (message.kind !== 'letter') throw new ApiError('notFound');
  return message;
}
