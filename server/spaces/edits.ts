/** Applies one member's change to one record. */
import { omit } from 'es-toolkit/object/omit';

import type { RecordChange, Setback } from '../../src/lib/api/spaces';
import { type Span, spanDays } from '../../src/lib/schedule/span';
import { mayEdit, maySeeDraws } from '../../src/lib/spaces/access';
import { type Audience, narrower } from '../../src/lib/spaces/audience';
import { isOnLink } from '../../src/lib/spaces/fields';
import { clashingFields, editedFields, withFields } from '../../src/lib/spaces/merge';
import {
  type Content,
  isAuthored,
  isMirrored,
  isPersonal,
  kindOf,
  type RecordKinds,
} from '../../src/lib/spaces/records';
import { inCouple, linkedHalf, type Viewer } from '../../src/lib/spaces/roster';
import { isKey, readContent } from './content';
import { hasRoom } from './size-limit';
import { deleteRecord, liveContent, type OpenSpace, putRecord, storedKey, WHOLE } from './space';
import { shownTo } from './view';

export type Outcome = Omit<Setback, 'id'> | undefined;

interface Edit extends Viewer {
  space: OpenSpace;
  key: string;
  stored: string;
  /** Made before a couple parted, so that what it meant for the two must reach no later partner. */
  outdated: boolean;
}

const isSingle = (key: string): boolean => !key.includes(':');

function mayChange(edit: Edit, content: Content): boolean {
  return isPersonal(edit.key) || mayEdit(edit, edit.key === 'soldier' ? 'service' : content);
}

function allowedAudience(edit: Edit, wanted: Audience | undefined): Audience {
  const isGrant = kindOf(edit.key) === 'grant';
  const audience = isGrant ? narrower(wanted ?? 'couple', 'couple') : (wanted ?? 'self');
  return audience === 'couple' && (edit.outdated || !inCouple(edit)) ? 'self' : audience;
}

function store(edit: Edit, stored: string, after: Content | null, fields: string[]): void {
  const { space, uid, key } = edit;
  const before = liveContent(space, stored) ?? null;
  if (after) {
    const stamped = (before ? fields : [WHOLE, 'draws']).map((field) => [field, space.seq]);
    putRecord(space, stored, {
      content: after,
      deleted: false,
      stamps: { ...space.records.get(stored)?.stamps, ...Object.fromEntries(stamped) },
      ...(fields.includes('title') && { titledBy: before ? uid : (after.authorUid ?? uid) }),
    });
  } else deleteRecord(space, stored);

  const isShared = isAuthored(key)
    ? [before, after].some((content) => content && content.audience !== 'self')
    : key === 'soldier' || (isMirrored(key) && linkedHalf(edit));
  const onlyTicks = after && fields.every((field) => field.startsWith('checklist.'));
  if (isShared && !onlyTicks) space.log.push({ key: stored, actorUid: uid, before, after });
}

function write(edit: Edit, after: Content | null, fields: string[]): Outcome {
  const { space, key, stored } = edit;
  if (after && !hasRoom(space, stored, after)) return { reason: 'full' };
  store(edit, stored, after, fields);

  const half = isMirrored(key) && !edit.outdated && linkedHalf(edit);
  if (!half) return undefined;
  const theirKey = storedKey(key, half.uid);
  const theirs = liveContent(space, theirKey);
  const base = theirs ?? { ...(!isSingle(key) && after), audience: 'couple', authorUid: half.uid };
  if (after || theirs) store(edit, theirKey, after && withFields(base, after, fields), fields);
  return undefined;
}

/** A deleted record that is made again keeps its author, and is no more visible than it was. */
function create(edit: Edit, to: Content): Outcome {
  const { space, uid, key, stored } = edit;
  const fields = editedFields({}, to);
  if (key === 'soldier') return to.name ? write(edit, to, fields) : { reason: 'invalid' };
  if (isPersonal(key)) {
    const audience = isMirrored(key) && !edit.outdated ? 'couple' : 'self';
    return write(edit, { ...to, audience, authorUid: uid }, fields);
  }
  const marker = space.records.get(stored)?.content;
  if (!marker || marker.authorUid === uid) {
    const audience = narrower(allowedAudience(edit, to.audience), marker?.audience ?? 'family');
    return write(edit, { ...to, audience, authorUid: uid }, fields);
  }
  const mayRevive = shownTo(edit, stored, marker) && mayChange(edit, marker);
  if (!mayRevive || to.audience !== marker.audience) return { reason: 'taken' };
  return write(edit, { ...to, ...marker }, fields);
}

/** Draws that the editor cannot see stay for as long as they add up to the leave's length. */
function withHiddenDraws(edit: Edit, before: Content, after: Content): Content {
  if (!before.draws || maySeeDraws(edit, before)) return after;
  // Making an event private would uncover them.
  if (maySeeDraws(edit, after)) return omit(after, ['draws']);
  const days = (content: Content): number => spanDays(content as Content & Span);
  return days(before) === days(after) ? { ...after, draws: before.draws } : after;
}

function update(edit: Edit, shown: Content, from: Content, to: Content): Outcome {
  const current = liveContent(edit.space, edit.stored)!;
  const wanted = { ...to };
  let edited = editedFields(from, to);
  let clashes = clashingFields(shown, from, to);
  if (edited.includes('audience')) {
    const isAuthor = current.authorUid === edit.uid;
    if (!isAuthor && from.audience) return { reason: 'forbidden' };
    wanted.audience = isAuthor ? allowedAudience(edit, to.audience) : current.audience;
    // Keeping something from people never waits for an answer.
    if (narrower(wanted.audience!, current.audience!) === wanted.audience) {
      clashes = clashes.filter((field) => field !== 'audience');
    }
  }
  const merge = (fields: string[]): Content =>
    withHiddenDraws(edit, current, withFields(current, wanted, fields));
  const free = (): string[] => edited.filter((field) => !clashes.includes(field));
  // Two edits that are each valid may not be so together.
  if (!readContent(edit.key, merge(free())))
    clashes = edited.filter((field) => field !== 'audience');
  if (!wanted.name) edited = edited.filter((field) => field !== 'name');

  const after = merge(free());
  const refusal = editedFields(current, after).length ? write(edit, after, free()) : undefined;
  return refusal ?? (clashes.length ? { reason: 'changed', fields: clashes } : undefined);
}

function fitsLink(key: string, to: Content | null): boolean {
  if (kindOf(key) !== 'event') return key === 'soldier';
  return !to || isOnLink(to as RecordKinds['event']);
}

/** Undefined when all of it was applied. */
export function applyChange(space: OpenSpace, uid: string, change: RecordChange): Outcome {
  const { key, seen } = change;
  const { roster } = space;
  if (!isKey(key)) return { reason: 'taken' };
  const [from, to] = [change.from, change.to].map((sent) => {
    const content = sent && readContent(key, sent, roster.linkOnly);
    return content && isPersonal(key) ? omit(content, ['audience', 'authorUid']) : content;
  });
  if (from === undefined || to === undefined || (!to && isSingle(key)))
    return { reason: 'invalid' };
  if (roster.linkOnly && !fitsLink(key, to)) return { reason: 'forbidden' };

  const stored = storedKey(key, uid);
  const edit: Edit = { space, uid, roster, key, stored, outdated: seen < space.partedSeq };
  const current = liveContent(space, stored);
  const shown = current && shownTo(edit, stored, current);
  if (!shown) {
    if (!to) return undefined;
    return from && !isSingle(key) ? { reason: 'gone' } : create(edit, to);
  }
  if (!mayChange(edit, current)) return { reason: 'forbidden' };
  // The last habit holds, and is no conflict.
  if (to && key === 'habits') return update(edit, shown, shown, { ...shown, ...to });
  if (to) return update(edit, shown, from ?? {}, to);
  const moved = editedFields(from ?? {}, shown).some((field) => field !== 'audience');
  return moved ? { reason: 'changed' } : write(edit, null, []);
}
