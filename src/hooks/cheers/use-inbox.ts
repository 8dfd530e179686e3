import { useAccount } from '@/hooks/use-account';
import { type Pages, usePages } from '@/hooks/use-remote';
import type { Inbox } from '@/lib/api/cheers';
import { useInboxInfiniteQuery } from '@/stores/api/cheers';

import { INBOX_COPY } from './use-unread-cheers';

/** The cheers received, newest first. Nothing is fetched while signed out. */
export function useInbox(): Pages<Inbox> {
  const skip = !useAccount();
  return usePages(useInboxInfiniteQuery(undefined, { skip }), INBOX_COPY);
}
