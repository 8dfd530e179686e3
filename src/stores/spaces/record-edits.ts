/** What the user does to a space's records directly: answering a question, or putting one back. */
import { nanoid } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

import type { RecentChange } from '@/lib/api/spaces';
import { SHARED_MEETINGS } from '@/lib/spaces/habits';
import { editedFields, withFields } from '@/lib/spaces/merge';
import { currentContents, rivalOf, wantedBy } from '@/lib/spaces/outbox';
import { type Content, kindOf, memoKeyOf } from '@/lib/spaces/records';
import { remainderOf } from '@/lib/spaces/rivals';
import { isRefused, type OutboxEntry, type Space } from '@/lib/spaces/state';

import {
  changesBetween,
  findSpace,
  sharedSlicesChanged,
  type SpaceChange,
  withQueued,
} from './shared-slices';
import { withSpaceRows } from './to-rows';

function spaceChanged(spaceId: string, change: (space: Space) => Space): SpaceChange {
  return sharedSlicesChanged((latest) => withSpaceRows(latest, change(findSpace(latest, spaceId))));
}

/** Queues whatever gives the record this content. Null deletes it. */
function withRecord(space: Space, key: string, content: Content | null, seen = space.seq): Space {
  const before = pick(currentContents(space), [key]);
  return withQueued(space, changesBetween(before, content ? { [key]: content } : {}, seen));
}

/** Keeps an event or a grant as the user's alone, under a new id. Its memo moves with it. */
export function withOwnCopy(space: Space, key: string, content: Content): Space {
  const copyKey = `${kindOf(key)}:${nanoid()}`;
  const memo = content.memo ?? currentContents(space)[memoKeyOf(key)]?.memo;
  const outbox = space.outbox.filter((entry) => ![key, memoKeyOf(key)].includes(entry.key));
  const copy: Content = { ...omit(content, ['memo', 'authorUid']), audience: 'self' };
  const next = withRecord(withRecord({ ...space, outbox }, copyKey, copy), memoKeyOf(key), null);
  return memo ? withRecord(next, memoKeyOf(copyKey), { memo }) : next;
}

/** The user's memo on an event that has gone goes with it, or to the event that takes its place. */
function withMemoPassedOn(space: Space, key: string, heir?: string): Space {
  const contents = currentContents(space);
  if (contents[key] || !contents[memoKeyOf(key)]) return space;
  const next = withRecord(space, memoKeyOf(key), null);
  if (!heir) return next;
  const memos = new Set([heir, key].map((each) => contents[memoKeyOf(each)]?.memo));
  return withRecord(next, memoKeyOf(heir), { memo: [...memos].filter(Boolean).join('\n') });
}

function withMine(space: Space, entry: OutboxEntry): Space {
  const { key, to, stuck, seen } = entry;
  if (isRefused(entry)) return withQueued(space, [omit(entry, ['stuck', 'fields'])]);
  if (stuck === 'missing' && to && kindOf(key) === 'event') return withOwnCopy(space, key, to);
  const contents = currentContents(space);
  const mine = wantedBy(entry, contents[key] ?? null);
  const rival = rivalOf(entry, contents);
  if (!mine || !rival) return withRecord(space, key, mine, seen);
  const cleared = withRecord(space, rival.key, remainderOf(rival.content, mine));
  return withMemoPassedOn(withRecord(cleared, key, mine, seen), rival.key, key);
}

function withTheirs(space: Space, entry: OutboxEntry): Space {
  if (kindOf(entry.key) !== 'event') return space;
  return withMemoPassedOn(space, entry.key, rivalOf(entry, currentContents(space))?.key);
}

/** For a refused change, `mine` tries it again and `theirs` discards it. */
export function questionAnswered(
  spaceId: string,
  questionId: string,
  answer: 'mine' | 'theirs'
): SpaceChange {
  return spaceChanged(spaceId, (space) => {
    const entry = space.outbox.find(({ id, stuck }) => id === questionId && stuck);
    if (!entry) return space;
    const rest = { ...space, outbox: space.outbox.filter((each) => each !== entry) };
    return (answer === 'mine' ? withMine : withTheirs)(rest, entry);
  });
}

/** Undoes the fields that a listed change touched, and no others. */
export function changePutBack(spaceId: string, { key, before, after }: RecentChange): SpaceChange {
  return spaceChanged(spaceId, (space) => {
    const current = currentContents(space)[key];
    if (!before || !current) return withRecord(space, key, before);
    const fields = after ? editedFields(before, after).filter((field) => field !== 'audience') : [];
    return withRecord(space, key, withFields(current, before, fields));
  });
}

function recordExtended(spaceId: string, key: string, fields: Content): SpaceChange {
  return spaceChanged(spaceId, (space) =>
    withRecord(space, key, { ...currentContents(space)[key], ...fields })
  );
}

export function nameShared(spaceId: string, name: string): SpaceChange {
  return recordExtended(spaceId, 'soldier', { name });
}

/** From now on the user's new leave, visits and passes start out for the family. */
export function meetingsShared(spaceId: string): SpaceChange {
  return recordExtended(spaceId, 'habits', SHARED_MEETINGS);
}
