/** One sync: a device's partings and edits go in, and what is newer than its copies comes out. */
import type { SpaceSync, SyncReply, SyncRequest } from '../../src/lib/api/spaces';
import { MAX_SPACES } from '../../src/lib/spaces/limits';
import { isOwner, memberOf } from '../../src/lib/spaces/roster';
import { lockUser } from '../account/lock';
import { ApiError } from '../http/errors';
import { unlink } from '../partner/linking';
import { applyChanges } from './batch';
import { readContent } from './content';
import { USABLE_INVITATIONS } from './invitations';
import { dropLastCopy, handOverLastCopy } from './last-copy';
import { addMember, removeEveryone, removeMember } from './members';
import { isKnownSeq, listSpaceIds, openOrMakeSpace, openSpace } from './queries';
import { changeSpace, workOn } from './saving';
import { allOf, type Answer, endedBy, endedFor, type SyncCall, updateFor } from './sync-answers';

type Standing = Pick<SyncReply, 'offer' | 'waiting' | 'unlinked'> & {
  seqs: Partial<Record<string, number>>;
  coupleId: string | null;
  /** The spaces of which a last copy waits for the user. */
  lastCopies: string[];
};

/** All that a sync with nothing new reads. */
function readStanding({ db, user, now }: SyncCall): Promise<Standing> {
  return db.one(
    `SELECT
       (SELECT coalesce(json_object_agg(space_id, seq), '{}') FROM space_members WHERE user_id = $1) AS seqs,
       ARRAY(SELECT space_id FROM space_departures
             WHERE user_id = $1 AND last_copy IS NOT NULL) AS "lastCopies",
       (SELECT couple_id FROM partners WHERE user_id = $1) AS "coupleId",
       (SELECT couple_id FROM unlinks WHERE user_id = $1) AS unlinked,
       (SELECT coalesce(json_agg(json_build_object('id', space_id, 'role', role)), '[]')
        FROM space_requests WHERE user_id = $1 AND expires_at > $2) AS waiting,
       (SELECT to_json(offer) FROM (${USABLE_INVITATIONS} AND i.to_id = $1) offer) AS offer`,
    [user.uid, now]
  );
}

/** Each space has a transaction of its own. The user's lock keeps the account there until it ends. */
export function inTransaction<Result>(
  call: SyncCall,
  work: (context: SyncCall) => Promise<Result>
): Promise<Result> {
  return call.parts.db.transaction(async (db) => {
    if (!(await lockUser(db, call.user.uid))) throw new ApiError('signedOut');
    return work({ ...call, db });
  });
}

function bringsSoldier({ changes: [first] }: SpaceSync): boolean {
  return first?.key === 'soldier' && Boolean(first.to && readContent(first.key, first.to)?.name);
}

/** `arrives` is for a space that the device did not name. */
async function syncSpace(call: SyncCall, sent: SpaceSync, arrives: boolean): Promise<Answer> {
  const { db, user } = call;
  const { uid, displayName } = user;
  const { id, seq, startAs, changes } = sent;
  let space = await openSpace(db, id);
  if (space && !space.isNew && !space.roster.members.length) return endedFor(call, id);
  if (!(await isKnownSeq(db, id, seq))) return { lost: [id] };
  if (!space || space.isNew) {
    if (!startAs || !bringsSoldier(sent)) return endedBy(id, null);
    if ((await listSpaceIds(db, uid)).length >= MAX_SPACES) return endedBy(id, 'tooMany');
    space = await openOrMakeSpace(db, id);
  }

  const member = memberOf({ uid, roster: space.roster });
  // A copy from an earlier membership ends before the present one arrives. A migrated link's began at 1.
  const isOutlived = member && !arrives && !startAs && member.since > Math.max(seq, 1);
  if ((!member && !space.isNew) || isOutlived) return endedFor(call, id);

  const setbacks = await workOn(call, space, (open) => {
    if (startAs && (open.isNew || open.roster.linkOnly)) {
      open.roster = { members: [], coupleId: null, linkOnly: false };
      addMember(open, { uid, displayName, role: startAs, since: open.seq });
    }
    return applyChanges(call, open, changes);
  });
  return updateFor(call, space, seq, setbacks);
}

async function part(
  call: SyncCall,
  { id, since, reason }: SyncRequest['partings'][number]
): Promise<void> {
  const { uid } = call.user;
  await changeSpace(call, id, (space) => {
    const viewer = { uid, roster: space.roster };
    const member = memberOf(viewer);
    if (!member || member.since > (since ?? Infinity)) return;
    if (reason === 'merged' && isOwner(viewer)) removeEveryone(space, reason);
    else removeMember(space, uid, reason);
  });
  await dropLastCopy(call.db, id, uid, since);
}

export async function sync(call: SyncCall, request: SyncRequest): Promise<SyncReply> {
  const { uid } = call.user;
  if (request.uid !== uid) throw new ApiError('forbidden');
  let standing = await readStanding(call);

  const hasEnded = ({ coupleId }: Standing): boolean => request.unlinked.includes(coupleId ?? '');
  const partings = request.partings.filter(
    ({ id }) => standing.seqs[id] || standing.lastCopies.includes(id)
  );
  if (hasEnded(standing) || partings.length) {
    await inTransaction(call, async (context) => {
      if (hasEnded(await readStanding(context))) await unlink(context.db, uid, context.now);
      for (const parting of partings) await part(context, parting);
    });
    standing = await readStanding(call);
  }

  const { seqs, lastCopies, offer, waiting, unlinked } = standing;
  const named = new Map(request.spaces.map((sent) => [sent.id, sent]));
  const answers: Answer[] = [];
  for (const id of new Set([...named.keys(), ...Object.keys(seqs), ...lastCopies])) {
    const sent = named.get(id) ?? { id, seq: 0, changes: [] };
    const last = lastCopies.includes(id) && (await handOverLastCopy(call.db, uid, sent));
    if (last) answers.push({ updates: [last] });
    if (last || (sent.seq === seqs[id] && !sent.changes.length && !sent.startAs)) continue;
    answers.push(await inTransaction(call, (context) => syncSpace(context, sent, !named.has(id))));
  }
  return { ...allOf(answers), offer, waiting, unlinked };
}
