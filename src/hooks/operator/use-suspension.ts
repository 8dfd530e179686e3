import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSend } from '@/hooks/use-online';
import { type Pages, usePages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import type { Page, Person } from '@/lib/api/common';
import type { ListedPerson } from '@/lib/api/moderation';
import { operatorWords } from '@/locales/operator';
import { useSetSuspendedMutation, useSuspendedInfiniteQuery } from '@/stores/api/operator';

import { LIVE } from './live';

export function useSuspended(): Pages<Page<ListedPerson>> {
  return usePages(useSuspendedInfiniteQuery(undefined, LIVE));
}

/** Asks, then suspends an account or lifts its suspension. */
export function useSuspension(): (person: Person, suspended: boolean) => Promise<void> {
  const t = useWords(operatorWords);
  const confirm = useConfirm();
  const send = useSend();
  const [setSuspended] = useSetSuspendedMutation();

  return async ({ uid, displayName: name }, suspended) => {
    const act = suspended ? 'suspend' : 'lift';
    const agreed = await confirm({
      title: t(`${act}.title`, { name }),
      message: t(`${act}.message`),
      confirm: t(act),
      destructive: suspended,
    });
    if (agreed && (await send(setSuspended({ uid, suspended }))))
      notify(t(`${act}.done`, { name }));
  };
}
