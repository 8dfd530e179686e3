/** Reads a space's outbox: what the user sees with it, and what in it needs an answer. */
import { FIRST_TIME_CUT } from '../schedule/cuts';
import { editedFields, withFields } from './merge';
import { type Compared, type Content, type Contents, kindOf } from './records';
import { findRival, firstSkip, type Rival } from './rivals';
import { isRefused, type OutboxEntry, type Space } from './state';

/** The server's records with this device's edits on top. */
export function currentContents({ records, outbox }: Pick<Space, 'records' | 'outbox'>): Contents {
  const contents = { ...records };
  for (const entry of outbox) {
    if (entry.stuck && !isRefused(entry)) continue;
    const { key, from, to } = entry;
    const current = contents[key];
    if (!to) delete contents[key];
    else contents[key] = current ? withFields(current, to, editedFields(from ?? {}, to)) : to;
  }
  return contents;
}

/** What goes out at the next sync. A link alone takes no habits. */
export function sendable({ outbox, roster }: Space): OutboxEntry[] {
  return outbox.filter(({ key, stuck }) => !stuck && !(roster.linkOnly && key === 'habits'));
}

/** The name that every member and the link know him by. */
export function sharedName(space: Space): string {
  return String(currentContents(space).soldier?.name ?? '');
}

/** The record as it would be if a stuck change had its way. */
export function wantedBy({ to, fields }: OutboxEntry, theirs: Content | null): Content | null {
  if (!to || !theirs || !fields) return to;
  return withFields(
    theirs,
    to,
    fields.map((field) => (field === firstSkip(to) ? FIRST_TIME_CUT : field))
  );
}

/** The record that took a time of a repeating pass before this change could. */
export function rivalOf({ key, to, fields }: OutboxEntry, contents: Contents): Rival | undefined {
  const isHeldBack =
    to && kindOf(key) === 'event' && (!contents[key] || fields?.includes(firstSkip(to)));
  return isHeldBack && fields?.length ? findRival(contents, key, to) : undefined;
}

export type Question = Compared<'mine' | 'theirs'> & {
  id: string;
  key: string;
  reason: NonNullable<OutboxEntry['stuck']>;
};

/** The conflicts and refused changes that wait for the user. */
export function questionsOf(space: Space): Question[] {
  const contents = currentContents(space);
  return space.outbox.flatMap((entry) => {
    const { id, key, stuck: reason } = entry;
    if (!reason) return [];
    const theirs = (isRefused(entry) ? space.records : contents)[key] ?? null;
    const mine = wantedBy(entry, theirs);
    const rival = rivalOf(entry, contents)?.content;
    return { id, key, reason, kind: kindOf(key), mine, theirs: rival ?? theirs } as Question;
  });
}
