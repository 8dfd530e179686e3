/** Tells of a comment or reply as it is pushed, wherever in the app the user is. */
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { PushEvent } from '@/device/push/types';
import { notify } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useAppDispatch } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { NoticeAlert } from '@/lib/api/notices';
import { noticeWords } from '@/locales/notices';
import { api } from '@/stores/api/client';
import { NOTICES } from '@/stores/api/notices';
import { addressOf, markNoticeKnown, showNotice } from '@/stores/jobs/notice-alerts';

export function useNoticeAlerts(): void {
  const t = useWords(noticeWords);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const path = usePathname();

  async function tellOf(notice: NoticeAlert): Promise<void> {
    await markNoticeKnown(device, notice);
    const inView = path === `/post/${notice.postId}` && AppState.currentState === 'active';
    if (inView || (await showNotice(device, notice, language))) return;
    notify(t(notice.kind), { label: t('open'), onPress: () => router.push(addressOf(notice)) });
  }

  const hear = useEffectEvent((event: PushEvent): void => {
    if (event.type === 'ready') dispatch(api.util.invalidateTags([NOTICES]));
    if (event.type !== 'notice') return;
    dispatch(api.util.invalidateTags([NOTICES, { type: 'Posts', id: event.notice.postId }]));
    void tellOf(event.notice);
  });
  useEffect(() => device.push.onMessage((event) => hear(event)), [device]);
}
