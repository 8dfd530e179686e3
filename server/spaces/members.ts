/** What joining, linking and leaving do to a space's roster and records. */
import { omit } from 'es-toolkit/object/omit';

import type { Ending } from '../../src/lib/api/spaces';
import { editedFields, withFields } from '../../src/lib/spaces/merge';
import { type Content, USUAL_GRANT } from '../../src/lib/spaces/records';
import {
  coupleIn,
  linkedHalf,
  type Member,
  memberOf,
  otherHalf,
} from '../../src/lib/spaces/roster';
import { liveContent, type OpenSpace, putRecord, readKey, storedKey } from './space';

export function addMember(space: OpenSpace, member: Member): void {
  const members = [...space.roster.members, member].sort((a, b) => a.since - b.since);
  space.roster = { ...space.roster, members };
  space.rosterChanges.push({ type: 'joined', member });
}

/**
 * A parent sees the draws of her own leaves once the couple has gone, so those that were set in the
 * couple's time go with the last of the two. Until then they count as set in the other's time.
 */
function withdrawDraws(space: OpenSpace, leaver: Member): void {
  const { roster } = space;
  const [other] = coupleIn(roster);
  for (const [stored, { content, stamps, seq }] of space.records) {
    const setAt = stamps.draws ?? space.seq;
    const author = memberOf({ uid: content.authorUid ?? '', roster });
    const isFamilys = content.audience === 'family' && author?.role === 'family';
    if (!content.draws || !isFamilys || setAt < leaver.since) continue;
    if (!other) putRecord(space, stored, { content: omit(content, ['draws']) });
    else if (setAt < other.since)
      putRecord(space, stored, { seq, stamps: { ...stamps, draws: other.since } });
  }
}

/**
 * The family's dates stay, without her name or titles, and the couple's become the other's alone.
 * With `erased`, as when her account is deleted, her titles go from those too.
 */
export function removeMember(space: OpenSpace, uid: string, reason: Ending, erased = false): void {
  const viewer = { uid, roster: space.roster };
  const member = memberOf(viewer);
  if (!member) return;
  const half = linkedHalf(viewer);
  const titled = [...space.records.keys()].filter(
    (key) => space.records.get(key)!.titledBy === uid
  );

  for (const [stored, record] of space.records) {
    const { holderUid } = readKey(stored);
    const { audience, authorUid } = record.content;
    const wasTheirs = half && audience === 'couple' && [uid, half.uid].includes(authorUid ?? '');
    if (holderUid === uid || (authorUid === uid && audience !== 'family' && !wasTheirs)) {
      space.records.delete(stored);
      continue;
    }
    const hasHerTitle = record.titledBy === uid;
    if (!wasTheirs && authorUid !== uid && !hasHerTitle) continue;

    const content: Content = { ...record.content };
    if (authorUid === uid) content.authorUid = null;
    if (wasTheirs) Object.assign(content, { audience: 'self', authorUid: half.uid });
    if (hasHerTitle && (erased || !wasTheirs)) content.title = '';
    const seq = record.deleted ? record.seq : space.seq;
    putRecord(space, stored, { content, seq, titledBy: hasHerTitle ? null : record.titledBy });
  }

  const members = space.roster.members.filter((each) => each !== member);
  space.roster = { ...space.roster, members, ...(half && { coupleId: null }) };
  if (half) space.partedSeq = space.seq;
  if (member.role !== 'family') withdrawDraws(space, member);
  space.rosterChanges.push({ type: 'departed', member, reason, titled });
}

/** After a break-up with someone who was not in the space: what was meant for the two is one's own. */
export function closeCoupleRecords(space: OpenSpace, uid: string): void {
  for (const [stored, { content, deleted, seq }] of space.records) {
    if (content.audience !== 'couple' || content.authorUid !== uid) continue;
    putRecord(space, stored, {
      content: { ...content, audience: 'self' },
      ...(deleted && { seq }),
    });
  }
  space.partedSeq = space.seq;
  space.toTell.add(uid).add(otherHalf({ uid, roster: space.roster })?.uid);
}

export function removeEveryone(space: OpenSpace, reason: Ending): void {
  for (const { uid } of space.roster.members) removeMember(space, uid, reason);
}

/**
 * Gives each the other's anniversary, her birthday and his regular leave. Where the two differ, the
 * longer-standing member's holds. What is left from an earlier partner is not offered.
 */
export function linkCouple(space: OpenSpace, coupleId: string): void {
  const pair = coupleIn(space.roster);
  for (const key of ['couple', USUAL_GRANT]) {
    const offers = pair
      .map(({ uid }): Content => liveContent(space, storedKey(key, uid)) ?? {})
      .filter(({ audience }) => audience === 'couple');
    for (const { uid } of offers.length ? pair : []) {
      const own = liveContent(space, storedKey(key, uid)) ?? { audience: 'couple' };
      const joint = offers.reduceRight(
        (content, offer) => withFields(content, offer, editedFields({}, offer)),
        own
      );
      const content = { ...joint, audience: own.audience, authorUid: uid };
      putRecord(space, storedKey(key, uid), { content, deleted: false });
    }
  }
  space.roster = { ...space.roster, coupleId };
  space.rosterChanges.push({ type: 'linked' });
}
