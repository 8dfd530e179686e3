/** Sending a letter, and editing or withdrawing it until it is opened. */
import type { Person } from '../../src/lib/api/common';
import { type Letter, MAX_LETTERS, type NewLetter } from '../../src/lib/api/letters';
import { milestonesOf } from '../../src/lib/letters/seal';
import { sameData } from '../../src/lib/saved/same-data';
import { planService, type ServicePlan } from '../../src/lib/service';
import { memberOf } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { findRoster, findSoldier } from '../spaces/queries';
import { announceLetter, changeLetters } from './changes';
import { listCutOff } from './conversations';
import { readLetter } from './messages';
import { setPhotos } from './photos';

/** Gives his service if the two may write, and holds the space's members and dates as they are. */
export async function checkOpen(
  db: Db,
  uid: string,
  { spaceId, toUid }: Pick<NewLetter, 'spaceId' | 'toUid'>
): Promise<ServicePlan> {
  await db.run('SELECT FROM spaces WHERE id = $1 FOR SHARE', [spaceId]);
  const [roster, soldier] = [await findRoster(db, spaceId), await findSoldier(db, spaceId)];
  if (!roster || roster.linkOnly || !soldier) throw new ApiError('conversationClosed');
  const from = memberOf({ uid, roster })?.role;
  const to = toUid ? memberOf({ uid: toUid, roster })?.role : 'soldier';
  const isPair = from && to && (from === 'soldier') !== (to === 'soldier');
  if (!isPair || (toUid && (await listCutOff(db, uid, [toUid])).length)) {
    throw new ApiError('conversationClosed');
  }
  return planService(soldier);
}

async function insertLetter({ db, now }: Context, uid: string, letter: NewLetter): Promise<string> {
  const made = await db.first<{ id: string }>(
    `INSERT INTO letters (id, writer_id, draft_id, space_id, number, paper, text, discharge_on,
                          created_at)
     SELECT nextval('cheers_id_seq'), $1, $2, $3, 0, '', '', 'epoch', $4
     WHERE (SELECT count(*) FROM letters WHERE writer_id = $1 AND deleted_by IS DISTINCT FROM $1)
       < ${MAX_LETTERS}
     RETURNING id`,
    [uid, letter.draftId, letter.spaceId, now]
  );
  if (!made) throw new ApiError('tooManyLetters');
  return made.id;
}

/** Numbers a new or returned letter. It waits if earlier ones of the writer's still do. */
async function post(
  context: Context,
  writer: Person,
  id: string,
  letter: NewLetter
): Promise<void> {
  const { reader } = await context.db.one<{ reader: string | null }>(
    `UPDATE letters SET space_id = $3, returned = false, number = earlier.last + 1,
                        reader_id = CASE WHEN NOT earlier.wait THEN $4::uuid END, delivered_at = $5,
                        deleted_by = NULL
     FROM (SELECT coalesce(max(number), 0) AS last, count(*) > count(reader_id) AS wait
           FROM letters WHERE writer_id = $1 AND id <> $2 AND NOT returned
             AND coalesce(reader_id, space_id) IN ($3, $4)) earlier
     WHERE id = $2 RETURNING reader_id AS reader`,
    [writer.uid, id, letter.spaceId, letter.toUid, context.now]
  );
  if (reader) await announceLetter(context, writer, reader);
}

/** The writer's copy of his dates may be behind, so a seal takes the later of the two days. */
async function setContent(db: Db, id: string, letter: NewLetter, plan: ServicePlan): Promise<void> {
  const { text, paper, seal } = letter;
  const milestone = milestonesOf(plan).find(({ until }) => until === seal?.until);
  await changeLetters(
    db,
    `UPDATE letters SET text = $2, paper = $3, discharge_on = $4, revision = revision + 1,
                        sealed_until = $5, opens_on = greatest($6::date, $7::date),
                        earlier_on = CASE WHEN $7 < $6 THEN $7 END
     WHERE id = $1`,
    [id, text, paper, plan.dischargeDate, seal?.until, seal?.day, milestone?.day]
  );
}

interface Earlier extends Pick<NewLetter, 'spaceId' | 'toUid'> {
  id: string;
  opened: boolean;
  returned: boolean;
}

export async function sendLetter(
  context: Context,
  writer: Person,
  letter: NewLetter
): Promise<Letter> {
  const { db } = context;
  const { uid } = writer;
  const earlier = await db.first<Earlier>(
    `SELECT id, opened, returned, space_id AS "spaceId", reader_id AS "toUid"
     FROM letters WHERE writer_id = $1 AND draft_id = $2 FOR UPDATE`,
    [uid, letter.draftId]
  );
  if (earlier?.opened) {
    const stored = await readLetter(context, uid, earlier.id);
    const photoIds = stored.photos.map(({ id }) => id);
    if (stored.text === letter.text && sameData(photoIds, letter.photoIds)) return stored;
    throw new ApiError('letterOpened');
  }

  const isEdit = earlier && !earlier.returned;
  const plan = await checkOpen(db, uid, isEdit ? earlier : letter);
  const id = earlier?.id ?? (await insertLetter(context, uid, letter));
  if (!isEdit) await post(context, writer, id, letter);
  await setContent(db, id, letter, plan);
  await setPhotos(db, uid, id, letter.photoIds);
  return readLetter(context, uid, id);
}

export async function withdrawLetter(db: Db, uid: string, id: string): Promise<void> {
  const own = 'FROM letters WHERE id = $1 AND writer_id = $2';
  await changeLetters(db, `DELETE ${own} AND NOT opened`, [id, uid]);
  if (await db.run(`SELECT ${own}`, [id, uid])) throw new ApiError('letterOpened');
}
