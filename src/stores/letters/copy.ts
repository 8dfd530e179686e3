/** The device's copy of one conversation: a list of its messages, and a file per letter and photo. */
import type { LetterFiles } from '@/device/letter-files/types';
import type { Failure } from '@/lib/api/failure';
import { EXCERPT_LENGTH, type Letter, type Message } from '@/lib/api/letters';
import type { Replies } from '@/lib/api/replies';

import type { ApiRequest, Outcome } from '../api/call';
import { type Watched, watched } from './watched';

/** A call to the server that the copy is of. */
export type Call = <Name extends keyof Replies>(
  request: ApiRequest
) => Promise<Outcome<Replies[Name]>>;

export interface Held {
  /** The newest first, with each letter's first lines only. Undefined until the list is read. */
  messages?: Message[];
  /** Why it is behind the server. */
  error?: Failure;
  /** A file could not be written, so the list now lives in memory alone. */
  unsaved?: boolean;
}

export interface Copy {
  held: Watched<Held>;
  list(): Promise<Message[]>;
  /** Takes in whole messages, and drops those others for which `isGone` holds. */
  put(fresh: Message[], isGone?: (message: Message) => boolean): Promise<void>;
  letter(id: string): Promise<Letter | null>;
  photo(id: string): Promise<string | null>;
  keepPhoto(id: string, uri: string): Promise<void>;
}

export const isReadable = (message: Message): message is Letter & { text: string } =>
  message.kind === 'letter' && message.text !== null;

const filesOf = (message: Message): string[] =>
  isReadable(message)
    ? [`letter-${message.id}`, ...message.photos.map(({ id }) => `photo-${id}`)]
    : [];

const listed = (message: Message): Message =>
  isReadable(message)
    ? { ...message, text: [...message.text].slice(0, EXCERPT_LENGTH).join('') }
    : message;

/** A file that can't be read counts as missing, and is fetched again. */
export function openCopy(files: Omit<LetterFiles, 'clear'>): Copy {
  const held = watched<Held>({});
  const read = (name: string): Promise<string | null> => files.read(name).catch(() => null);
  const readJson = <Data>(name: string): Promise<Data | null> =>
    read(name)
      .then((text) => JSON.parse(text ?? 'null') as Data | null)
      .catch(() => null);
  const noting = (writing: Promise<void>): Promise<void> =>
    writing.catch(() => held.change({ unsaved: true }));

  // Changes to the list take turns, after the first read of it.
  let turn = readJson<Message[]>('list').then((messages) =>
    held.change({ messages: messages ?? [] })
  );

  async function put(fresh: Message[], isGone?: (message: Message) => boolean): Promise<void> {
    const before = held.get().messages!;
    const ids = new Set(fresh.map(({ id }) => id));
    const old = new Set(before.filter((each) => ids.has(each.id) || isGone?.(each)));
    if (!fresh.length && !old.size) return;

    const writes = fresh
      .filter(isReadable)
      .map((each) => files.write(`letter-${each.id}`, JSON.stringify(each)));
    const needed = new Set(fresh.flatMap(filesOf));
    const unneeded = [...old].flatMap(filesOf).filter((name) => !needed.has(name));
    await Promise.all([...writes, ...unneeded.map(files.remove)].map(noting));

    const messages = [...before.filter((each) => !old.has(each)), ...fresh.map(listed)];
    held.change({ messages: messages.sort((a, b) => Number(b.id) - Number(a.id)) });
    if (!messages.length) await noting(files.remove('list'));
    // A stored list must not vouch for a letter that has no file.
    else if (!held.get().unsaved) await noting(files.write('list', JSON.stringify(messages)));
  }

  return {
    held,
    list: () => turn.then(() => held.get().messages!),
    put: (fresh, isGone) => (turn = turn.then(() => put(fresh, isGone))),
    letter: (id) => readJson(`letter-${id}`),
    photo: (id) => read(`photo-${id}`),
    keepPhoto: (id, uri) => noting(files.write(`photo-${id}`, uri)),
  };
}
