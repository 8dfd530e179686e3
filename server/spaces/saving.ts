/** Stores what a write did to a space, and tells the members who can see it. */
import { countdownOf } from '../../src/lib/family/countdown';
import { sameData } from '../../src/lib/saved/same-data';
import { holderOf } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { followDates } from '../letters/seals';
import { findCoupleId } from '../partner/queries';
import { announce } from '../push/notices';
import { saveLog } from './history';
import { linkCouple, removeMember } from './members';
import { openSpace } from './queries';
import { afterRosterChange } from './roster-changes';
import type { OpenSpace } from './space';
import { viewOf } from './view';

const MOST_MARKERS = 2000;
const ENDS_WITH_SPACE = ['records', 'steps', 'receipts', 'changes', 'invitations', 'requests'];

/** Follows the partner link: when a couple unlinks, she leaves. */
export async function settleCouple(db: Db, space: OpenSpace): Promise<void> {
  const [soldier, partner] = [holderOf(space.roster, 'soldier'), holderOf(space.roster, 'partner')];
  if (!soldier || !partner) return;
  const coupleId = await findCoupleId(db, soldier.uid, partner.uid);
  if (coupleId === space.roster.coupleId) return;
  if (coupleId) linkCouple(space, coupleId);
  else removeMember(space, partner.uid, 'unlinked');
}

async function saveRecords(db: Db, before: OpenSpace, { id, records }: OpenSpace): Promise<void> {
  const markers = [...records].filter(([, { deleted }]) => deleted);
  markers.sort(([, a], [, b]) => b.seq - a.seq);
  for (const [key] of markers.slice(MOST_MARKERS)) records.delete(key);

  const dropped = [...before.records.keys()].filter((key) => !records.has(key));
  const changed = [...records].filter(([key, record]) => before.records.get(key) !== record);
  if (!dropped.length && !changed.length) return;
  await db.run(
    `WITH dropped AS (DELETE FROM space_records WHERE space_id = $1 AND key = ANY ($2))
     INSERT INTO space_records (space_id, key, content, deleted, titled_by, seq, stamps)
     SELECT $1, * FROM jsonb_to_recordset($3)
       AS r (key text, content jsonb, deleted boolean, "titledBy" uuid, seq bigint, stamps jsonb)
     ON CONFLICT (space_id, key) DO UPDATE SET
       content = excluded.content, deleted = excluded.deleted, titled_by = excluded.titled_by,
       seq = excluded.seq, stamps = excluded.stamps`,
    [id, dropped, JSON.stringify(changed.map(([key, record]) => ({ key, ...record })))]
  );
}

async function saveRoster(db: Db, { id, seq, roster }: OpenSpace): Promise<void> {
  await db.run('DELETE FROM space_members WHERE space_id = $1 AND user_id <> ALL ($2)', [
    id,
    roster.members.map(({ uid }) => uid),
  ]);
  await db.run(
    `INSERT INTO space_members (space_id, seq, user_id, role, since)
     SELECT $1, $2, * FROM jsonb_to_recordset($3) AS m (uid uuid, role text, since bigint)
     ON CONFLICT (space_id, user_id) DO UPDATE SET role = excluded.role, since = excluded.since`,
    [id, seq, JSON.stringify(roster.members)]
  );
}

function publishedBy({ link, records }: OpenSpace): unknown {
  const live = [...records].filter(([, { deleted }]) => !deleted);
  const contents = Object.fromEntries(live.map(([key, { content }]) => [key, content]));
  return [link, link.token && countdownOf(contents)];
}

/** The revision keeps up with the clock's minutes: calendars ignore one that a restore took back. */
async function saveLink({ db, now }: Context, { id, link }: OpenSpace): Promise<void> {
  const sql = 'UPDATE spaces SET link_token = NULL WHERE link_token = $2 AND id <> $1';
  await db.run(sql, [id, link.token]);
  await db.run(
    `UPDATE spaces SET link_token = $2, link_seq = $3, link_updated_at = $4,
       link_revision = greatest(link_revision + 1, (extract(epoch FROM now()) / 60)::integer)
     WHERE id = $1`,
    [id, link.token, link.seq, now]
  );
}

async function saveStep(db: Db, space: OpenSpace, told: string[]): Promise<void> {
  const { id, seq, rosterSeq, partedSeq, recoveredSeq, roster } = space;
  await db.run(
    `WITH step AS (INSERT INTO space_steps (space_id, seq) VALUES ($1, $2)),
          seen AS (UPDATE space_members SET seq = $2 WHERE space_id = $1 AND user_id = ANY ($3))
     UPDATE spaces SET seq = $2, roster_seq = $4, parted_seq = $5, recovered_seq = $6,
                       couple_id = $7, link_only = $8
     WHERE id = $1`,
    [id, seq, told, rosterSeq, partedSeq, recoveredSeq, roster.coupleId, roster.linkOnly]
  );
  for (const uid of told) {
    space.seqs[uid] = seq;
    await announce(db, uid, { type: 'space' });
  }
}

async function save(context: Context, before: OpenSpace, space: OpenSpace): Promise<void> {
  const { db } = context;
  const members = space.roster.members.map(({ uid }) => uid);
  if (!members.length) space.link = { token: null, seq: space.seq };
  if (space.roster !== before.roster) {
    space.rosterSeq = space.seq;
    await saveRoster(db, space);
  }
  await saveRecords(db, before, space);
  await saveLog(context, space);
  if (!sameData(publishedBy(before), publishedBy(space))) await saveLink(context, space);
  const sees = (uid: string): boolean => !sameData(viewOf(before, uid), viewOf(space, uid));
  await saveStep(
    db,
    space,
    members.filter((uid) => space.toTell.has(uid) || sees(uid))
  );
  for (const change of space.rosterChanges) await afterRosterChange(context, before, space, change);
  if (space.records.get('soldier') !== before.records.get('soldier')) {
    await followDates(context, space.id);
  }

  for (const table of members.length ? [] : ENDS_WITH_SPACE) {
    await db.run(`DELETE FROM space_${table} WHERE space_id = $1`, [space.id]);
  }
}

function isUntouched(before: OpenSpace, { roster, link, records, toTell }: OpenSpace): boolean {
  if (roster !== before.roster || link !== before.link || toTell.size) return false;
  const kept = [...records].every(([key, record]) => before.records.get(key) === record);
  return kept && records.size === before.records.size;
}

export type Work<Result> = (space: OpenSpace) => Result | Promise<Result>;

/** Runs `work` on an open space, and stores whatever it changed. */
export async function workOn<Result>(
  context: Context,
  space: OpenSpace,
  work: Work<Result>
): Promise<Result> {
  const before = { ...space, records: new Map(space.records) };
  const result = await work(space);
  if (space.roster !== before.roster) await settleCouple(context.db, space);
  if (!isUntouched(before, space)) await save(context, before, space);
  return result;
}

export async function changeSpace<Result>(
  context: Context,
  id: string,
  work: Work<Result>
): Promise<Result> {
  const space = await openSpace(context.db, id);
  if (!space) throw new ApiError('notFound');
  return workOn(context, space, work);
}
