import { useAppSelector } from '@/hooks/use-store';
import type { Inbox } from '@/lib/api/cheers';
import { selectCopy } from '@/stores/slices/cache';

export const INBOX_COPY = 'inbox';

/** Reads the copy that `useInbox` keeps current, so that Home needs no API client. */
export function useUnreadCheers(): number {
  return useAppSelector(
    (state) => (selectCopy(state, INBOX_COPY)?.data as Inbox | undefined)?.unread ?? 0
  );
}
