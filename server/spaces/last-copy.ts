/** A member who is put out of a space keeps a private copy, also when no device of hers had one. */
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';

import type { SpaceSync, SpaceUpdate } from '../../src/lib/api/spaces';
import { MAX_SPACES } from '../../src/lib/spaces/limits';
import { type Content, memoKeyOf } from '../../src/lib/spaces/records';
import type { Member } from '../../src/lib/spaces/roster';
import type { Db } from '../db/database';
import { type OpenSpace, storedKey } from './space';
import { viewOf } from './view';

const MOST_COPIES = 2 * MAX_SPACES;

interface LastCopy {
  member: Member;
  seq: number;
  /** A record goes to the devices that have not seen its `seq`. */
  records: Record<string, { content: Content; seq: number }>;
}

/** It names nobody else and has none of their titles, which must go when their accounts do. */
function lastCopyOf(space: OpenSpace, member: Member): LastCopy {
  const { uid } = member;
  const records = mapValues(viewOf(space, uid).records, (shown, key) => {
    const { seq, titledBy } = space.records.get(storedKey(key, uid))!;
    const content: Content = { ...shown, ...(shown.authorUid && { authorUid: uid }) };
    if (!content.title || (titledBy ?? uid) === uid) return { content, seq };
    // A device that has the record with its title does not need it without, unless for a new memo.
    const memo = space.records.get(storedKey(memoKeyOf(key), uid));
    return { content: { ...content, title: '' }, seq: Math.min(seq, memo?.seq ?? 1) };
  });
  return { member, seq: space.seqs[uid] ?? 0, records };
}

/** A copy that still waits from an earlier membership stays: she can have written nothing since. */
export async function keepLastCopy(db: Db, before: OpenSpace, member: Member): Promise<void> {
  await db.run(
    `UPDATE space_departures SET last_copy = coalesce(last_copy, $3)
     WHERE user_id = $1 AND space_id = $2`,
    [member.uid, before.id, JSON.stringify(lastCopyOf(before, member))]
  );
  await db.run(
    `UPDATE space_departures SET last_copy = NULL WHERE user_id = $1 AND space_id IN (
       SELECT space_id FROM space_departures WHERE user_id = $1 AND last_copy IS NOT NULL
       ORDER BY since DESC OFFSET $2)`,
    [member.uid, MOST_COPIES]
  );
}

/** That of the membership that began at `since` or earlier; with null, whichever there is. */
export async function dropLastCopy(
  db: Db,
  id: string,
  uid: string,
  since: number | null
): Promise<void> {
  await db.run(
    `UPDATE space_departures SET last_copy = NULL
     WHERE user_id = $1 AND space_id = $2 AND (last_copy #> '{member,since}')::bigint <= $3`,
    [uid, id, since ?? Number.MAX_SAFE_INTEGER]
  );
}

/** What the device lacks of the copy. A device that lacks nothing has it safe, so it goes from here. */
export async function handOverLastCopy(
  db: Db,
  uid: string,
  sent: SpaceSync
): Promise<SpaceUpdate | undefined> {
  const sql = 'SELECT last_copy AS copy FROM space_departures WHERE user_id = $1 AND space_id = $2';
  const copy = (await db.first<{ copy: LastCopy | null }>(sql, [uid, sent.id]))?.copy;
  if (!copy) return undefined;
  if (sent.seq >= copy.seq) {
    await dropLastCopy(db, sent.id, uid, copy.member.since);
    return undefined;
  }

  const lacking = pickBy(copy.records, ({ seq }) => seq > sent.seq) as LastCopy['records'];
  return {
    id: sent.id,
    seq: copy.seq,
    last: true,
    roster: { members: [copy.member], coupleId: null, linkOnly: false },
    keys: Object.keys(copy.records),
    records: mapValues(lacking, ({ content }) => content),
    // A refused edit stays on the device, and so goes into the private copy.
    setbacks: sent.changes.map(({ id }) => ({ id, reason: 'forbidden' })),
    link: { open: false, token: null, seq: 0 },
    linkUrl: null,
    seal: '',
    deleted: [],
    requests: [],
    invitations: [],
    news: [],
  };
}
