/** What can be done about one letter or cheer. */
import { router } from 'expo-router';

import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSend } from '@/hooks/use-online';
import { useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Letter, Message } from '@/lib/api/letters';
import type { ReportReason } from '@/lib/api/moderation';
import { draftOf } from '@/lib/letters/draft';
import type { Listed } from '@/lib/letters/state';
import { commonWords } from '@/locales/common';
import { communityWords } from '@/locales/community';
import { letterWords } from '@/locales/letters';
import { api } from '@/stores/api/client';
import { useSetBlockedMutation } from '@/stores/api/moderation';
import { isLost } from '@/stores/letters/lost';
import { isWithdrawable, openLetter, removeMessage } from '@/stores/letters/reading';
import { letterDraftKept, selectLetterDrafts } from '@/stores/slices/letters';

import { usePostbox } from './use-postbox';

interface MessageActions {
  /** Whether removing it takes it from its reader too. */
  withdraws: boolean;
  edit?: () => Promise<void>;
  report?: (reason: ReportReason) => Promise<void>;
  block?: () => Promise<void>;
  remove(): Promise<void>;
}

export function useMessageActions(
  { id: withId, name, spaceId, gone: allGone }: Listed,
  message: Message,
  onGone?: () => void
): MessageActions {
  const t = useWords(letterWords);
  const common = useWords(commonWords);
  const community = useWords(communityWords);
  const { dispatch, getState } = useAppStore();
  const postbox = usePostbox();
  const confirm = useConfirm();
  const send = useSend();
  const [setBlocked] = useSetBlockedMutation();
  const { id, mine, text } = message;
  const gone = allGone || isLost(message);
  const unopened = !allGone && isWithdrawable(message);
  const withdraws = unopened && message.state !== 'returned';

  async function edit(): Promise<void> {
    const whole = await send<Letter>(openLetter(postbox, withId, id));
    if (!whole) return;
    const begun = selectLetterDrafts(getState()).find((d) => d.draftId === whole.data.draftId);
    const draft = begun ?? draftOf(whole.data, withId);
    dispatch(letterDraftKept({ uid: postbox.uid, draft }));
    router.push(`/letter-write?with=${withId}&draft=${draft.id}`);
  }

  async function remove(): Promise<void> {
    const question = withdraws
      ? { title: t('withdraw.title'), message: t('withdraw.message'), confirm: t('withdraw') }
      : {
          title: t('delete.title'),
          message: t(gone || unopened ? 'delete.last' : 'delete.message'),
          confirm: common('delete'),
        };
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (gone) await postbox.copyOf(withId).put([], (each) => each.id === id);
    else if (!(await send(removeMessage(postbox, withId, message)))) return;
    dispatch(api.util.invalidateTags(['Cheers']));
    notify(withdraws ? t('withdrawn') : common('deleted'));
    onGone?.();
  }

  async function report(reason: ReportReason): Promise<void> {
    const call = postbox.call({ method: 'POST', url: `/messages/${id}/report`, data: { reason } });
    if (await send(call)) notify(community('reported'));
  }

  async function block(): Promise<void> {
    const question = { title: community('block', { name }), message: t('block.message') };
    if (!(await confirm({ ...question, confirm: community('block.confirm'), destructive: true })))
      return;
    if (!(await send(setBlocked({ whom: { uid: withId }, blocked: true })))) return;
    notify(community('blocked', { name }));
    await postbox.refresh();
  }

  return {
    withdraws,
    remove,
    ...(unopened && spaceId && { edit }),
    ...(!mine && !gone && { block, ...(text !== null && { report }) }),
  };
}
