/** What a reader can do about a post or comment. */
import { useState } from 'react';

import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useFailureText, useSend } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { ReportReason, Target } from '@/lib/api/moderation';
import { commonWords } from '@/locales/common';
import { communityWords } from '@/locales/community';
import { useReportMutation, useSetBlockedMutation } from '@/stores/api/moderation';
import { useDeleteWritingMutation } from '@/stores/api/posts';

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
  target: Target,
  name: string,
  onGone?: () => void
): { remove(): Promise<void>; block(uid: string): Promise<void> } {
  const t = useWords(communityWords);
  const common = useWords(commonWords);
  const confirm = useConfirm();
  const send = useSend();
  const [deleteWriting] = useDeleteWritingMutation();
  const [setBlocked] = useSetBlockedMutation();

  async function remove(): Promise<void> {
    const question = { title: t(`delete.${target.kind}`), message: t('delete.message') };
    const agreed = await confirm({ ...question, confirm: common('delete'), destructive: true });
    if (!agreed || !(await send(deleteWriting(target)))) return;
    notify(common('deleted'));
    onGone?.();
  }

  async function block(uid: string): Promise<void> {
    const question = { title: t('block', { name }), message: t('block.message') };
    const agreed = await confirm({ ...question, confirm: t('block.confirm'), destructive: true });
    if (!agreed || !(await send(setBlocked({ uid, blocked: true })))) return;
    notify(t('blocked', { name }));
    onGone?.();
  }

  return { remove, block };
}
