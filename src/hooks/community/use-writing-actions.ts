/** What a reader can do about a post or comment. */
import { useState } from 'react';

import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useFailureText, useSend } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { ReportReason, Target } from '@/lib/api/moderation';
import { AUTHOR_ALIAS, type Comment, type Post } from '@/lib/api/posts';
import { postIdOf, targetOf } from '@/lib/community/writing';
import { commonWords } from '@/locales/common';
import { communityWords } from '@/locales/community';
import { useReportMutation, useSetBlockedMutation } from '@/stores/api/moderation';
import { useDeleteWritingMutation } from '@/stores/api/posts';

import { useNames } from './use-names';

interface ReportForm {
  reason?: ReportReason;
  failure?: string;
  setReason(reason: ReportReason): void;
  submit(): Promise<void>;
}

export function useReportForm(target: Target, onSent: () => void): ReportForm {
  const t = useWords(communityWords);
  const failureText = useFailureText();
  const [report, { error }] = useReportMutation();
  const [reason, setReason] = useState<ReportReason>();

  async function submit(): Promise<void> {
    if (!reason || (await report({ ...target, reason })).error) return;
    onSent();
    notify(t('reported'));
  }

  return { reason, failure: error && failureText(error), setReason, submit };
}

/** Both ask first. `onGone` is called once the reader can no longer see it. */
export function useWritingActions(
  writing: Post | Comment,
  onGone?: () => void
): { remove(): Promise<void>; block(): Promise<void> } {
  const t = useWords(communityWords);
  const common = useWords(commonWords);
  const confirm = useConfirm();
  const send = useSend();
  const [deleteWriting] = useDeleteWritingMutation();
  const [setBlocked] = useSetBlockedMutation();
  const name = useNames().author(writing);
  const target = targetOf(writing);

  async function remove(): Promise<void> {
    const question = { title: t(`delete.${target.kind}`), message: t('delete.message') };
    const agreed = await confirm({ ...question, confirm: common('delete'), destructive: true });
    if (!agreed || !(await send(deleteWriting(target)))) return;
    notify(common('deleted'));
    onGone?.();
  }

  async function block(): Promise<void> {
    const { authorUid: uid, alias } = writing;
    const whom = uid
      ? { uid }
      : { uid: null, postId: postIdOf(writing), alias: alias ?? AUTHOR_ALIAS };
    const veiled = alias === AUTHOR_ALIAS ? 'block.author' : 'block.alias';
    const question = { title: t('block', { name }), message: t(uid ? 'block.message' : veiled) };
    const agreed = await confirm({ ...question, confirm: t('block.confirm'), destructive: true });
    if (!agreed || !(await send(setBlocked({ whom, blocked: true })))) return;
    notify(t('blocked', { name }));
    onGone?.();
  }

  return { remove, block };
}
