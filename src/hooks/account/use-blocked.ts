import { useSend } from '@/hooks/use-online';
import { type Pages, usePages } from '@/hooks/use-remote';
import type { Replies } from '@/lib/api/replies';
import {
  type Blockable,
  useBlocksInfiniteQuery,
  useSetBlockedMutation,
} from '@/stores/api/moderation';

export function useBlocked(): Pages<Replies['GET /blocks']> & {
  unblock(whom: Blockable): Promise<unknown>;
} {
  const send = useSend();
  const [setBlocked] = useSetBlockedMutation();
  const blocked = usePages(useBlocksInfiniteQuery(), 'blocks');
  return { ...blocked, unblock: (whom) => send(setBlocked({ whom, blocked: false })) };
}
