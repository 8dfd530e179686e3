/** A letter being written. It is kept as it is typed. */
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { notify, notifyError } from '@/hooks/notify';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useConfirm } from '@/hooks/use-confirm';
import { useDevice } from '@/hooks/use-device';
import { useFailureText } from '@/hooks/use-online';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useProblemText, useWords } from '@/hooks/use-words';
import { LETTERS_A_DAY, MAX_PHOTOS, PHOTOS_A_DAY } from '@/lib/api/letters';
import type { Day } from '@/lib/dates/day';
import { checkDraft } from '@/lib/letters/draft';
import type { LetterDraft, Listed } from '@/lib/letters/state';
import { commonWords } from '@/locales/common';
import { writeLetterWords } from '@/locales/write-letter';
import { sendDraft, type Unsent } from '@/stores/letters/sending';
import { letterDraftDropped, letterDraftKept, selectLetterDrafts } from '@/stores/slices/letters';
import type { AppState } from '@/stores/store';

import { usePostbox } from './use-postbox';

/** Enough to print across a page of the book. */
const PHOTO_SIDE = 1280;
const LIMITS = { letters: LETTERS_A_DAY, photos: PHOTOS_A_DAY };

export interface LetterForm {
  draft: LetterDraft;
  /** The day of its seal, once that reads as one. */
  sealDay?: Day;
  sending: boolean;
  /** Why it was not sent. */
  failure?: string;
  dayProblem?: string;
  change(fields: Partial<LetterDraft>): void;
  addPhoto(): Promise<void>;
  discard(): Promise<void>;
  submit(): Promise<void>;
}

/** Closes the form when its draft goes: sent, found to have arrived, or discarded, in any window. */
function useCloseWithDraft(exists: boolean, withId: string): void {
  const close = useCloseWhenDone(`/letters?with=${withId}`);
  const onGone = useEffectEvent(close);
  const existed = useRef(exists);
  useEffect(() => {
    if (existed.current && !exists) onGone();
    existed.current = exists;
  }, [exists]);
}

export function useLetterForm(conversation: Listed): LetterForm {
  const t = useWords(writeLetterWords);
  const common = useWords(commonWords);
  const problemText = useProblemText(writeLetterWords);
  const failureText = useFailureText();
  const store = useAppStore();
  const postbox = usePostbox();
  const { media } = useDevice();
  const pick = usePickPhoto();
  const confirm = useConfirm();
  const params = useLocalSearchParams<{ draft?: string }>();
  const [id] = useState(() => String(params.draft ?? randomUUID()));
  const [sending, setSending] = useState(false);
  const [refused, setRefused] = useState(false);
  const [unsent, setUnsent] = useState<Unsent>();

  const find = (state: AppState): LetterDraft | undefined =>
    selectLetterDrafts(state).find((each) => each.id === id);
  const kept = useAppSelector(find);
  const conversationId = conversation.id;
  const blank: LetterDraft = {
    id,
    conversationId,
    text: '',
    paper: 'sprig',
    photos: [],
    seal: null,
  };
  const latest = (): LetterDraft => find(store.getState()) ?? blank;
  const draft = kept ?? blank;
  const { content, day, problems } = checkDraft(draft, useToday());
  useCloseWithDraft(Boolean(kept), conversationId);

  function change(fields: Partial<LetterDraft>): void {
    if (sending) return;
    const { tried, ...rest } = latest();
    const next = { ...rest, ...fields, tried: tried && { ...tried, changed: true } };
    store.dispatch(letterDraftKept({ uid: postbox.uid, draft: next }));
  }

  const whyUnsent =
    unsent && (typeof unsent === 'string' ? t(unsent, LIMITS) : failureText(unsent));
  return {
    draft,
    sealDay: day,
    sending,
    failure: (refused && problemText(problems.text ?? (problems.day && 'checkDay'))) || whyUnsent,
    dayProblem: refused ? problemText(problems.day) : undefined,
    change,

    async addPhoto() {
      const picked = await pick(PHOTO_SIDE);
      if (!picked) return;
      await media.keep(picked.uri, 'jpg').then(
        (name) => change({ photos: [...latest().photos, { name }].slice(0, MAX_PHOTOS) }),
        () => notifyError(t('photoNotKept'))
      );
    },

    async discard() {
      const question = { title: common('discard.title'), confirm: common('discard.confirm') };
      if (await confirm({ ...question, destructive: true })) store.dispatch(letterDraftDropped(id));
    },

    async submit() {
      setRefused(!content);
      setUnsent(undefined);
      if (!content) return;
      setSending(true);
      const sent = await sendDraft({ store, media, postbox }, conversation, draft, content);
      setSending(false);
      if ('letter' in sent) notify(t(sent.letter.state === 'waiting' ? 'kept' : 'sent'));
      else if (find(store.getState())) setUnsent(sent.unsent);
    },
  };
}
