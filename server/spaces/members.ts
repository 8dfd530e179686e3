/** What joining, linking and leaving do to a space's roster and records. */
import type { Ending } from '../../src/lib/api/spaces';
import { editedFields, withFields } from '../../src/lib/space/merge';
import { type Content, USUAL_GRANT } from '../../src/lib/space/records';
import { linkedHalf, type Member, memberOf, otherHalf } from '../../src/lib/space/roster';
import { liveContent, type OpenSpace, putRecord, readKey, storedKey } from './space';

export function addMember(space: OpenSpace, member: Member): void {
  const members = [...space.roster.members, member].sort((a, b) => a.since - b.since);
  space.roster = { ...space.roster, members };
  space.moves.push({ type: 'joined', member });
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

  for (const [stored, record] of space.records) {
    const { holderUid } = readKey(stored);
    const { audience, authorUid } = record.content;
    const wasTheirs = half && audience === 'couple' && [uid, half.uid].includes(authorUid ?? '');
    if (holderUid === uid || (authorUid === uid && audience !== 'family' && !wasTheirs)) {
      space.records.delete(stored);
      continue;
    }
    const titled = record.titledBy === uid;
    if (!wasTheirs && authorUid !== uid && !titled) continue;

    const content: Content = { ...record.content };
    if (authorUid === uid) content.authorUid = null;
    if (wasTheirs) Object.assign(content, { audience: 'self', authorUid: half.uid });
    if (titled && (erased || !wasTheirs)) content.title = '';
    const seq = record.deleted ? record.seq : space.seq;
    putRecord(space, stored, { content, seq, titledBy: titled ? null : record.titledBy });
  }

  const members = space.roster.members.filter((each) => each !== member);
  space.roster = { ...space.roster, members, ...(half && { coupleId: null }) };
  if (half) space.partedSeq = space.seq;
  space.moves.push({ type: 'departed', member, reason });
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
  const pair = space.roster.members.filter(({ role }) => role !== 'family');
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
  space.moves.push({ type: 'linked' });
}
