/** Sends a draft so that no failure loses it and no retry doubles it. */
import { randomUUID } from 'expo-crypto';

import type { Media } from '@/device/media/types';
import type { Failure } from '@/lib/api/failure';
import type { Conversation, Letter } from '@/lib/api/letters';
import { isMending } from '@/lib/community/draft';
import type { Content } from '@/lib/letters/draft';
import type { DraftPhoto, LetterDraft } from '@/lib/letters/state';

import { letterDraftDropped, letterDraftKept } from '../slices/letters';
import type { AppStore } from '../store';
import type { Postbox } from './postbox';

interface Services {
  store: Pick<AppStore, 'dispatch' | 'keeper'>;
  media: Media;
  postbox: Postbox;
}

export type Unsent = Failure | 'photoLost' | 'photoLimit' | 'letterLimit';
type Sent = { letter: Letter } | { unsent: Unsent };

async function upload(
  { media, postbox }: Services,
  photo: DraftPhoto
): Promise<{ id: string } | { unsent: Unsent }> {
  if (photo.id) return { id: photo.id };
  const bytes = await media
    .open(photo.name!)
    .then((file) => file?.read(0, file.size))
    .catch(() => undefined);
  if (!bytes) return { unsent: 'photoLost' };
  const { data, error } = await postbox.call<'POST /letter-photos'>({
    method: 'POST',
    url: '/letter-photos',
    data: new Uint8Array(bytes).buffer,
  });
  return data ?? { unsent: error.code === 'rateLimited' ? 'photoLimit' : error };
}

/** A new text, typed over one that may have arrived, must not take that one's place. */
function draftIdFor({ draftId, tried, edits, text }: LetterDraft): string {
  return (draftId && (edits || !tried || isMending(tried.text, text)) && draftId) || randomUUID();
}

export async function sendDraft(
  services: Services,
  { id: withId, spaceId, joined }: Conversation,
  written: LetterDraft,
  content: Content
): Promise<Sent> {
  const { store, postbox } = services;
  let draft = written;
  function keep(fields: Partial<LetterDraft>): void {
    draft = { ...draft, ...fields };
    if (postbox.isOpen()) store.dispatch(letterDraftKept({ uid: postbox.uid, draft }));
  }

  async function attempt(isLast: boolean): Promise<Sent> {
    for (const photo of draft.photos) {
      const uploaded = await upload(services, photo);
      if ('unsent' in uploaded) return uploaded;
      keep({
        photos: draft.photos.map((each) => (each === photo ? { ...each, ...uploaded } : each)),
      });
    }
    keep({
      draftId: draftIdFor(draft),
      tried: { text: draft.text, changed: Boolean(draft.tried?.changed) },
    });
    await store.keeper.flush();

    const { draftId, photos } = draft;
    const to = { spaceId, toUid: joined ? withId : null };
    const { data: letter, error } = await postbox.call<'POST /letters'>({
      method: 'POST',
      url: '/letters',
      data: { ...content, ...to, draftId, photoIds: photos.map(({ id }) => id) },
    });
    if (letter) return { letter };

    const picked = photos.flatMap(({ name }) => (name ? [{ name }] : []));
    // What was changed too late can still go as a letter of its own.
    if (error.code === 'letterOpened') {
      keep({ draftId: undefined, edits: undefined, tried: undefined, photos: picked });
    }
    if (error.code !== 'imageExpired' || isLast) {
      return { unsent: error.code === 'rateLimited' ? 'letterLimit' : error };
    }
    keep({ photos: photos.map(({ name, id }) => (name ? { name } : { id })) });
    return attempt(true);
  }

  const sent = spaceId
    ? await attempt(false)
    : ({ unsent: { code: 'conversationClosed' } } as const);
  if ('letter' in sent) {
    await postbox.copyOf(withId).put([sent.letter]);
    store.dispatch(letterDraftDropped(draft.id));
    void postbox.refresh();
  }
  return sent;
}
