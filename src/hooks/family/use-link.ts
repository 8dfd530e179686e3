/** Reading a family link from the server, and ending one's own. */
import { skipToken } from '@reduxjs/toolkit/query/react';

import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSend } from '@/hooks/use-online';
import { type Remote, useRemote } from '@/hooks/use-remote';
import { useAppDispatch } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Countdown, LinkStatus, OwnLink } from '@/lib/api/family';
import { familyWords } from '@/locales/family';
import { useChangeLinkMutation, useCountdownQuery, useOwnLinkQuery } from '@/stores/api/family';
import { publicationDropped } from '@/stores/slices/family';

export function useCountdown(token: string | undefined): Remote<Countdown> {
  return useRemote(useCountdownQuery(token ?? skipToken));
}

export function useOwnLink(uid: string | undefined): Remote<LinkStatus> {
  return useRemote(useOwnLinkQuery(undefined, { skip: !uid }), uid && 'family');
}

export function useRevoke(link: OwnLink): () => Promise<void> {
  const t = useWords(familyWords);
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const send = useSend();
  const [change] = useChangeLinkMutation();

  return async () => {
    const question = { title: t('revoke.title'), message: t('revoke.message') };
    if (!(await confirm({ ...question, confirm: t('revoke'), destructive: true }))) return;
    if (!(await send(change({ method: 'DELETE' })))) return;
    dispatch(publicationDropped(link.writerId));
    notify(t('revoked'));
  };
}
