/** The list of notices, and marking them read. */
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useSend } from '@/hooks/use-online';
import { type Pages, usePages } from '@/hooks/use-remote';
import type { NoticeList } from '@/lib/api/notices';
import {
  useNoticesInfiniteQuery,
  useReadNoticesMutation,
  useWantNoticesMutation,
} from '@/stores/api/notices';

export function useNotices(): Pages<NoticeList> {
  return usePages(useNoticesInfiniteQuery(undefined, { skip: !useAccount() }), 'notices');
}

interface NoticeActions {
  /** Absent when none are unread. */
  readAll?: () => Promise<unknown>;
  setWanted(wanted: boolean): Promise<unknown>;
}

export function useNoticeActions(list: NoticeList | undefined): NoticeActions {
  const send = useSend();
  const [readNotices] = useReadNoticesMutation();
  const [wantNotices] = useWantNoticesMutation();
  const upTo = list?.unread ? list.items[0]?.id : undefined;
  return {
    readAll: upTo ? () => send(readNotices({ upTo })) : undefined,
    setWanted: (wanted) => send(wantNotices(wanted)),
  };
}

/** A thread's notices are read while it is the screen in view. */
export function useReadThread(postId: string): void {
  const [readNotices] = useReadNoticesMutation();
  const upTo = useNotices()
    .pages.flatMap(({ items }) => items)
    .find((notice) => notice.postId === postId && !notice.read)?.id;
  useFocusEffect(
    useCallback(() => void (upTo && readNotices({ upTo, postId })), [readNotices, upTo, postId])
  );
}
