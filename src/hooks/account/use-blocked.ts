import { useSend } from '@/hooks/use-online';
import { type Pages, usePages } from '@/hooks/use-remote';
import type { Page } from '@/lib/api/common';
import type { ListedPerson } from '@/lib/api/moderation';
import { useBlocksInfiniteQuery, useSetBlockedMutation } from '@/stores/api/moderation';

export function useBlocked(): Pages<Page<ListedPerson>> & {
  unblock(uid: string): Promise<unknown>;
} {
  const send = useSend();
  const [setBlocked] = useSetBlockedMutation();
  const blocked = usePages(useBlocksInfiniteQuery(), 'blocks');
  return { ...blocked, unblock: (uid) => send(setBlocked({ uid, blocked: false })) };
}
