import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSend } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Person } from '@/lib/api/common';
import { operatorWords } from '@/locales/operator';
import { useSetSuspendedMutation } from '@/stores/api/operator';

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
