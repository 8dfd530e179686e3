/** SQL that reads spaces. */
import type { Ending } from '../../src/lib/api/spaces';
import type { RecordKinds } from '../../src/lib/spaces/records';
import type { Roster } from '../../src/lib/spaces/roster';
import type { Db } from '../db/database';
import type { OpenSpace, SpaceRecord } from './space';

// Numbers are read through JSON, since pg gives a bigint as text.
const ROSTER = `json_build_object(
  'coupleId', s.couple_id, 'linkOnly', s.link_only,
  'members', (SELECT coalesce(json_agg(json_build_object(
      'uid', m.user_id, 'displayName', u.display_name, 'role', m.role, 'since', m.since
    ) ORDER BY m.since), '[]')
    FROM space_members m JOIN users u ON u.id = m.user_id WHERE m.space_id = s.id))`;

/** A space that has ended has no members. */
export async function findRoster(db: Db, id: string): Promise<Roster | undefined> {
  const sql = `SELECT ${ROSTER} AS roster FROM spaces s WHERE s.id = $1`;
  return (await db.first<{ roster: Roster }>(sql, [id]))?.roster;
}

export async function findSoldier(db: Db, id: string): Promise<RecordKinds['soldier'] | undefined> {
  const sql = `SELECT content FROM space_records WHERE space_id = $1 AND key = 'soldier'`;
  return (await db.first<{ content: RecordKinds['soldier'] }>(sql, [id]))?.content;
}

/** In the order in which to lock them. */
export async function listSpaceIds(db: Db, uid: string): Promise<string[]> {
  const sql = 'SELECT space_id AS id FROM space_members WHERE user_id = $1 ORDER BY 1';
  return (await db.rows<{ id: string }>(sql, [uid])).map(({ id }) => id);
}

/** Takes the space's lock, and reads all of it. */
export async function openSpace(db: Db, id: string): Promise<OpenSpace | undefined> {
  // The lock has a statement of its own, so that the reads see the write that held it last.
  if (!(await db.run('SELECT FROM spaces WHERE id = $1 FOR UPDATE', [id]))) return undefined;
  const { head } = await db.one<{ head: OpenSpace }>(
    `SELECT json_build_object(
       'id', s.id, 'isNew', s.seq = 0, 'roster', ${ROSTER},
       'seq', greatest(s.seq + 1, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint),
       'rosterSeq', s.roster_seq, 'partedSeq', s.parted_seq, 'recoveredSeq', s.recovered_seq,
       'link', json_build_object('token', s.link_token, 'seq', s.link_seq),
       'seqs', (SELECT coalesce(json_object_agg(user_id, seq), '{}')
                FROM space_members WHERE space_id = s.id)) AS head
     FROM spaces s WHERE s.id = $1`,
    [id]
  );
  const rows = await db.rows<SpaceRecord & { key: string }>(
    `SELECT key, content, deleted, titled_by AS "titledBy", to_json(seq) AS seq, stamps
     FROM space_records WHERE space_id = $1`,
    [id]
  );
  const records = new Map(rows.map(({ key, ...record }) => [key, record]));
  return { ...head, records, log: [], rosterChanges: [], toTell: new Set() };
}

export async function openOrMakeSpace(db: Db, id: string): Promise<OpenSpace> {
  await db.run('INSERT INTO spaces (id) VALUES ($1) ON CONFLICT DO NOTHING', [id]);
  return (await openSpace(db, id))!;
}

export async function isKnownSeq(db: Db, id: string, seq: number): Promise<boolean> {
  const sql = 'SELECT FROM space_steps WHERE space_id = $1 AND seq = $2';
  return seq === 0 || (await db.run(sql, [id, seq])) === 1;
}

export interface Departure {
  since: number;
  reason: Ending;
}

/** How the user's last membership ended. */
export function findDeparture(db: Db, id: string, uid: string): Promise<Departure | undefined> {
  return db.first(
    `SELECT to_json(since) AS since, reason FROM space_departures
     WHERE space_id = $1 AND user_id = $2`,
    [id, uid]
  );
}
