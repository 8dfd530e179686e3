/** Brings a device's copy of a conversation level with the server's. */
import type { Page } from '@/lib/api/common';
import type { Failure } from '@/lib/api/failure';
import type { Message } from '@/lib/api/letters';
import { sum } from '@/lib/numbers';

import type { Outcome } from '../api/call';
import { type Call, type Copy, isReadable } from './copy';
import { findLost, isLost } from './lost';

/** From the copy, or else from the server into the copy. */
export async function photoOf(copy: Copy, call: Call, id: string): Promise<string | null> {
  const kept = await copy.photo(id);
  if (kept) return kept;
  const { data } = await call<'GET /letter-photos/:id'>({ url: `/letter-photos/${id}` });
  if (data) await copy.keepPhoto(id, data.uri);
  return data?.uri ?? null;
}

function changedIn({ items }: Page<Message>, held: Message[]): Message[] {
  const marks = new Map(held.map(({ id, mark }) => [id, mark]));
  return items.filter(({ id, mark }) => marks.get(id) !== mark);
}

/** Puts `fresh` into the copy, and drops what has vanished unless the server lost it. */
export async function takeIn(
  copy: Copy,
  call: Call,
  fresh: Message[],
  hasVanished: (message: Message) => boolean
): Promise<Failure | undefined> {
  const vanished = (await copy.list()).filter((each) => !isLost(each) && hasVanished(each));
  const { data: lost, error } = await findLost(copy, call, vanished);
  if (lost) await copy.put([...fresh, ...lost], (each) => vanished.includes(each));
  return error;
}

/** Reads pages from the newest on, until the marks of what is held add up to `mark`. */
export async function catchUp(
  copy: Copy,
  call: Call,
  id: string,
  mark: () => number | undefined
): Promise<Failure | undefined> {
  const isLevel = (held: Message[]): boolean => sum(held.map((each) => each.mark)) === mark();
  let cursor: string | null = null;
  let newest: Message[] | undefined;

  for (let held = await copy.list(); !isLevel(held); held = await copy.list()) {
    const top = Number(cursor ?? Infinity);
    const read = (whole: boolean): Promise<Outcome<Page<Message>>> =>
      call<'GET /conversations/:id'>({
        url: `/conversations/${id}`,
        params: { cursor, whole: whole ? 'true' : null },
      });
    const allNew = held.every((each) => Number(each.id) >= top);
    let page = await read(allNew);
    if (!allNew && page.data && changedIn(page.data, held).some(isReadable))
      page = await read(true);
    if (page.error) return page.error;

    const { items, nextCursor } = page.data;
    const isOnPage = (at: number): boolean => at < top && at >= Number(nextCursor);
    const changed = changedIn(page.data, held);
    const error = await takeIn(
      copy,
      call,
      changed,
      (each) =>
        isOnPage(Number(each.id)) &&
        !items.some((item) => item.id === each.id && item.createdAt === each.createdAt)
    );
    if (error) return error;
    newest ??= changed;
    if (!(cursor = nextCursor)) break;
  }

  // A new phone fetches older photos only when they are looked at.
  for (const { photos } of newest?.filter(isReadable) ?? []) {
    for (const photo of photos) await photoOf(copy, call, photo.id);
  }
  return undefined;
}
