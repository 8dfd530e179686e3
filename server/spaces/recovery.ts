/**
 * Takes back what a restored database lacks. A sealed copy says how things stood at its `seq`, and
 * holds over whatever the database knows only from before then, in whichever order copies come.
 */
import { timingSafeEqual } from 'node:crypto';

import type { SpaceCopy } from '../../src/lib/api/spaces';
import { maySeeDraws } from '../../src/lib/spaces/access';
import { differingFields, withFields } from '../../src/lib/spaces/merge';
import { type Content, isPersonal } from '../../src/lib/spaces/records';
import {
  coupleIn,
  hasPlace,
  inCouple,
  type Member,
  memberOf,
  type Roster,
} from '../../src/lib/spaces/roster';
import { restoreLink } from '../partner/queries';
import { readContent } from './content';
import { addMember, removeMember } from './members';
import { findDeparture, isKnownSeq, openOrMakeSpace } from './queries';
import { settleCouple, workOn } from './saving';
import {
  deleteRecord,
  type OpenSpace,
  putRecord,
  readKey,
  type SpaceRecord,
  storedKey,
  WHOLE,
} from './space';
import { type Answer, endedBy, endedFor, type SyncCall, updateFor } from './sync-answers';
import { sealOf, shownTo } from './view';

const isIn = ({ members }: Roster, { uid, since }: Member): boolean =>
  members.some((member) => member.uid === uid && member.since === since);

/** Not every copy shows the draws, so the record's own stamp does not vouch for them. */
function stampOf(record: SpaceRecord | undefined, field: string): number {
  const stamps = record?.stamps ?? {};
  return Math.max(stamps[field] ?? 0, field === 'draws' ? 0 : (stamps[WHOLE] ?? 0));
}

async function recoverRoster(
  { db }: SyncCall,
  space: OpenSpace,
  { roster, seq }: SpaceCopy
): Promise<void> {
  if (space.isNew || (space.roster.linkOnly && !roster.linkOnly)) {
    space.roster = { members: [], coupleId: null, linkOnly: roster.linkOnly };
  }
  for (const member of space.roster.members) {
    if (member.since <= seq && !isIn(roster, member)) removeMember(space, member.uid, 'removed');
  }
  // An older copy would bring back those whom a newer one shows to have gone.
  if (seq <= space.recoveredSeq) return;
  space.recoveredSeq = seq;

  for (const member of roster.members) {
    const { uid, since, role } = member;
    const hasGone = ((await findDeparture(db, space.id, uid))?.since ?? 0) >= since;
    if (hasGone || memberOf({ uid, roster: space.roster }) || !hasPlace(space.roster, role))
      continue;
    if (await db.run('SELECT FROM users WHERE id = $1', [uid])) addMember(space, member);
  }
  const [one, other] = coupleIn(roster).filter((each) => isIn(space.roster, each));
  if (roster.coupleId && one && other) await restoreLink(db, [one.uid, other.uid], roster.coupleId);
  await settleCouple(db, space);
  // The dump's may have been used or withdrawn since.
  const sql = 'DELETE FROM space_invitations WHERE space_id = $1 AND seq <= $2';
  await db.run(sql, [space.id, seq]);
}

/** The copy's records as they would be now that some of its members have gone. */
function recordsOf(space: OpenSpace, uid: string, copy: SpaceCopy): OpenSpace['records'] {
  const then: OpenSpace = { ...space, roster: copy.roster, records: new Map(), rosterChanges: [] };
  for (const [key, shown] of Object.entries(copy.records)) {
    const stored = storedKey(key, uid);
    const { audience = 'self' } = space.records.get(stored)?.content ?? {};
    const content = isPersonal(key) ? { ...shown, audience, authorUid: uid } : shown;
    putRecord(then, stored, { content, titledBy: shown.authorUid ?? null });
  }
  for (const member of copy.roster.members) {
    if (!isIn(space.roster, member)) removeMember(then, member.uid, 'removed');
  }
  return then.records;
}

function recoverRecords(space: OpenSpace, uid: string, copy: SpaceCopy): void {
  const { seq } = copy;
  const viewer = { uid, roster: copy.roster };
  for (const [stored, theirs] of recordsOf(space, uid, copy)) {
    const { key } = readKey(stored);
    const ours = space.records.get(stored);
    const vouched = maySeeDraws(viewer, copy.records[key]!) ? [WHOLE, 'draws'] : [WHOLE];
    const stamps = { ...ours?.stamps };
    for (const field of vouched) stamps[field] = Math.max(seq, stampOf(ours, field));

    if (!ours || ours.deleted) {
      if (stampOf(ours, WHOLE) < seq) putRecord(space, stored, { ...theirs, stamps });
      continue;
    }
    const fields = differingFields(ours.content, theirs.content).filter(
      (field) => stampOf(ours, field) < seq && (field !== 'draws' || vouched.includes(field))
    );
    const content = withFields(ours.content, theirs.content, fields);
    if (readContent(key, content)) putRecord(space, stored, { content, stamps });
  }
  for (const stored of copy.deleted.map((key) => storedKey(key, uid))) {
    if (stampOf(space.records.get(stored), WHOLE) < seq) deleteRecord(space, stored, seq);
  }
}

/** What the copy lacks was narrowed. It is kept from the sender until its author's copy says how far. */
function hideMissing(space: OpenSpace, uid: string, { seq, roster, records }: SpaceCopy): void {
  const viewer = { uid, roster };
  for (const [stored, record] of space.records) {
    const isMissing = !records[readKey(stored).key] && shownTo(viewer, stored, record.content);
    if (record.deleted || !isMissing || stampOf(record, 'audience') >= seq) continue;
    const { authorUid } = record.content;
    if (!authorUid || authorUid === uid) {
      deleteRecord(space, stored, seq);
      continue;
    }
    const isCouples = !inCouple(viewer) && inCouple({ uid: authorUid, roster });
    const content: Content = { ...record.content, audience: isCouples ? 'couple' : 'self' };
    putRecord(space, stored, { content });
  }
}

/** Only the owner's copy has the token, so anyone's closes an old link and only that opens a new one. */
function recoverLink(space: OpenSpace, { link: { token, seq } }: SpaceCopy): void {
  if (seq > space.link.seq || (seq === space.link.seq && token)) space.link = { token, seq };
}

export async function recover(call: SyncCall, copy: SpaceCopy): Promise<Answer> {
  const { db, parts } = call;
  const { uid } = call.user;
  const { id, seq } = copy;
  const seal = sealOf(parts.hash, uid, seq, copy);
  if (!timingSafeEqual(parts.hash(seal), parts.hash(copy.seal))) return endedBy(id, null);

  const space = await openOrMakeSpace(db, id);
  const sender = memberOf({ uid, roster: copy.roster })!;
  const hasGone = ((await findDeparture(db, id, uid))?.since ?? 0) >= sender.since;
  if (hasGone || (!space.isNew && !space.roster.members.length)) return endedFor(call, id);

  if (!(await isKnownSeq(db, id, seq))) {
    await workOn(call, space, async () => {
      await recoverRoster(call, space, copy);
      if (!isIn(space.roster, sender)) return;
      recoverRecords(space, uid, copy);
      hideMissing(space, uid, copy);
      recoverLink(space, copy);
      space.toTell.add(uid);
    });
  }
  return isIn(space.roster, sender) ? updateFor(call, space, 0) : endedBy(id, 'removed');
}
