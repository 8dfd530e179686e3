/** Recent changes: who changed which date, and from what. */
import { addDays } from 'date-fns/addDays';

import type { Instant } from '../../src/lib/api/common';
import type { RecentChange } from '../../src/lib/api/spaces';
import { editedFields } from '../../src/lib/spaces/merge';
import { memberOf } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { type LoggedChange, type OpenSpace, readKey } from './space';
import { shownTo } from './view';

const KEPT_DAYS = 30;
const MOST_KEPT = 1000;

export async function saveLog({ db, now }: Context, { id, seq, log }: OpenSpace): Promise<void> {
  if (!log.length) return;
  await db.run(
    `WITH trimmed AS (
       DELETE FROM space_changes WHERE space_id = $1 AND id <= (
         SELECT id FROM space_changes WHERE space_id = $1 ORDER BY id DESC OFFSET ${MOST_KEPT} LIMIT 1))
     INSERT INTO space_changes (space_id, seq, created_at, expires_at, key, actor_id, before, after)
     SELECT $1, $2, $3, $4, * FROM jsonb_to_recordset($5)
       AS c (key text, "actorUid" uuid, before jsonb, after jsonb)`,
    [id, seq, now, addDays(now, KEPT_DAYS), JSON.stringify(log)]
  );
}

const untitled = (column: string): string =>
  `${column} || CASE WHEN ${column} ? 'title' THEN '{"title": ""}' ELSE '{}' END::jsonb
     || CASE WHEN ${column} ->> 'authorUid' = $2 THEN '{"authorUid": null}' ELSE '{}' END::jsonb`;

/** Takes a leaver's name off her changes, and the titles off every record that she had a hand in. */
export async function forgetInLog(
  db: Db,
  spaceId: string,
  uid: string,
  titled: string[]
): Promise<void> {
  const sql = `DELETE FROM space_changes WHERE space_id = $1 AND key LIKE '%@' || $2`;
  await db.run(sql, [spaceId, uid]);
  await db.run(
    `UPDATE space_changes SET before = ${untitled('before')}, after = ${untitled('after')},
                              actor_id = nullif(actor_id, $2::uuid)
     WHERE space_id = $1 AND key IN (
       SELECT key FROM space_changes WHERE space_id = $1
         AND $2 IN (actor_id::text, before ->> 'authorUid', after ->> 'authorUid')
       UNION SELECT unnest($3::text[]))`,
    [spaceId, uid, titled]
  );
}

export async function dropDrawsFromLog(db: Db, spaceId: string): Promise<void> {
  await db.run(
    `UPDATE space_changes SET before = before - 'draws', after = after - 'draws' WHERE space_id = $1`,
    [spaceId]
  );
}

type Row = LoggedChange & { id: string; at: Instant };

/** The newest first: those after `seq` that the member could see then, and still can. */
export async function listChanges(
  { db, now }: Context,
  { id, roster, records }: OpenSpace,
  uid: string,
  seq = 0
): Promise<RecentChange[]> {
  const viewer = { uid, roster };
  const rows = await db.rows<Row>(
    `SELECT seq || '-' || c.id AS id, key, actor_id AS "actorUid", before, after, created_at AS at
     FROM space_changes c WHERE space_id = $1 AND seq > $2 AND expires_at > $3 ORDER BY c.id DESC`,
    [id, Math.max(seq, memberOf(viewer)!.since), now]
  );
  return rows.flatMap(({ key: stored, actorUid, ...row }) => {
    const [current, before = null, after = null] = [
      records.get(stored)?.content,
      row.before,
      row.after,
    ].map((content) => content && shownTo(viewer, stored, content));
    if (!current || (row.after ? !after : !before)) return [];
    if (after && !editedFields(before ?? {}, after).some((field) => field !== 'audience'))
      return [];
    const actor = roster.members.find((member) => member.uid === actorUid);
    const by = actor ? { uid: actor.uid, displayName: actor.displayName } : null;
    return { ...row, key: readKey(stored).key, by, before, after };
  });
}
