/** One account's letters on this device. Screens read its copies, online or not. */
import { memoize } from 'es-toolkit/function/memoize';

import type { Device } from '@/device';
import type { LetterFiles } from '@/device/letter-files/types';
import type { Failure } from '@/lib/api/failure';
import type { Listed } from '@/lib/letters/state';

import { callApi } from '../api/call';
import { selectUid, signedOut } from '../slices/account';
import {
  conversationsRead,
  letterDraftDropped,
  selectConversations,
  selectLetterDrafts,
} from '../slices/letters';
import type { AppStore } from '../store';
import { catchUp, takeIn } from './catch-up';
import { type Call, type Copy, openCopy } from './copy';
import { type Watched, watched } from './watched';

type Store = Pick<AppStore, 'dispatch' | 'getState'>;

export interface Postbox {
  uid: string;
  /** False once its account has signed out, or the device has been erased. */
  isOpen(): boolean;
  call: Call;
  /** How the last try at reading the list of conversations ended. */
  listing: Watched<{ tried?: boolean; error?: Failure }>;
  copyOf(id: string): Copy;
  /** Reads the list, and sets every copy catching up with it. */
  refresh(): Promise<void>;
}

/** Calls that come during a run share one more run after it, so that no change is missed. */
function inTurn(job: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let isQueued = false;
  const run = (): Promise<void> => {
    isQueued = false;
    return job();
  };
  return () => {
    if (!isQueued) last = last.then(run, run);
    isQueued = true;
    return last;
  };
}

/** Another account's files go before any of this one's are read or written. */
async function claim(files: LetterFiles, uid: string): Promise<void> {
  const owner = await files.read('owner');
  if (owner === uid) return;
  if (owner) await files.clear();
  await files.write('owner', uid);
}

const postboxes = new WeakMap<Device, Postbox>();

function openPostbox({ dispatch, getState }: Store, device: Device, uid: string): Postbox {
  const { letterFiles } = device;
  const isOpen = (): boolean => postboxes.get(device) === postbox && selectUid(getState()) === uid;
  const listed = (): Listed[] => selectConversations(getState());
  // Storage that fails here fails the writes too, which say so.
  const claimed = claim(letterFiles, uid).catch(() => {});

  const call = (async (request) =>
    isOpen()
      ? callApi(device, request, () => dispatch(signedOut()))
      : { error: { code: 'signedOut' } }) as Call;

  const copyOf = memoize((id: string): Copy => {
    const path = (name: string): string => `${uid}_${id}_${name}`;
    return openCopy({
      read: (name) => claimed.then(() => letterFiles.read(path(name))),
      // An answer that was on its way at sign-out is not kept.
      write: async (name, text) => (isOpen() ? letterFiles.write(path(name), text) : undefined),
      remove: (name) => letterFiles.remove(path(name)),
    });
  });

  /** A letter whose reply was lost turns up in its conversation, and is then no draft any more. */
  async function dropArrivedDrafts(copy: Copy): Promise<void> {
    const messages = await copy.list();
    for (const { id, draftId, tried, edits } of selectLetterDrafts(getState())) {
      const arrived = messages.some((each) => each.kind === 'letter' && each.draftId === draftId);
      if (arrived && !edits && !tried?.changed) dispatch(letterDraftDropped(id));
    }
  }

  const catchUpOf = memoize((id: string) =>
    inTurn(async () => {
      const copy = copyOf(id);
      const error = await catchUp(copy, call, id, () => listed().find((c) => c.id === id)?.mark);
      if (error || copy.held.get().error) copy.held.change({ error });
      await dropArrivedDrafts(copy);
    })
  );

  const refresh = inTurn(async () => {
    const { data, error } = await call<'GET /conversations'>({ url: '/conversations' });
    if (data && isOpen()) {
      const before = listed();
      dispatch(conversationsRead({ uid, items: data.items }));
      for (const { id } of before) {
        if (!listed().some((each) => each.id === id)) void takeIn(copyOf(id), call, [], () => true);
      }
      for (const { id } of data.items) void catchUpOf(id)();
    }
    postbox.listing.change({ tried: true, error });
  });

  const postbox: Postbox = { uid, isOpen, call, listing: watched({}), copyOf, refresh };
  return postbox;
}

export function postboxOf(store: Store, device: Device, uid: string): Postbox {
  if (postboxes.get(device)?.uid !== uid) postboxes.set(device, openPostbox(store, device, uid));
  return postboxes.get(device)!;
}

/** Erases every copy, and whatever is left of a printout. */
export async function erasePostbox(device: Device): Promise<void> {
  postboxes.delete(device);
  await device.letterFiles.clear();
  device.printer.discard();
}
