/** What can be done about a whole conversation. Each asks first, since none can be undone. */
import { useConfirm } from '@/hooks/use-confirm';
import { useSend } from '@/hooks/use-online';
import { useAppDispatch } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Listed } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';
import { changeConversation } from '@/stores/letters/reading';
import { conversationErased } from '@/stores/slices/letters';

import { usePostbox } from './use-postbox';

type Action = 'deliver' | 'earlier' | 'erase';

export function useConversationActions({
  id,
  name,
  earlierDay,
}: Listed): Record<Action, { label: string; onPress(): Promise<void> }> {
  const t = useWords(letterWords);
  const dispatch = useAppDispatch();
  const postbox = usePostbox();
  const confirm = useConfirm();
  const send = useSend();

  const asking = (action: Action, act: () => Promise<unknown>) => ({
    label: t(action),
    async onPress(): Promise<void> {
      const question = { title: t(`${action}.title`, { name }), message: t(`${action}.message`) };
      if (await confirm({ ...question, confirm: t(action), destructive: action === 'erase' }))
        await act();
    },
  });
  const post = (step: string, data?: object): Promise<unknown> =>
    send(changeConversation(postbox, { url: `/conversations/${id}/${step}`, data }));

  return {
    deliver: asking('deliver', () => post('confirm')),
    earlier: asking('earlier', () => post('earlier', { day: earlierDay })),
    erase: asking('erase', async () => {
      await postbox.copyOf(id).put([], () => true);
      dispatch(conversationErased(id));
    }),
  };
}
