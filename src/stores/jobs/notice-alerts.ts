/** Raises comments and replies as notifications, which hold no text and no name. */
import type { Device } from '@/device';
import type { NoticeAlert, NoticeList } from '@/lib/api/notices';
import type { Language } from '@/lib/words/define';
import { translator } from '@/lib/words/translate';
import { noticeWords } from '@/locales/notices';

import { callApi } from '../api/call';
import { markKnown } from './newest-known';

export const addressOf = ({ postId, commentId }: NoticeAlert): `/post/${string}` =>
  `/post/${postId}?comment=${commentId}`;

export const markNoticeKnown = (device: Device, { id }: NoticeAlert): Promise<boolean> =>
  markKnown(device, 'majung.newestNotice', id);

/** A busy thread has one notification. Answers whether the system showed it. */
export function showNotice(
  device: Device,
  notice: NoticeAlert,
  language: Language
): Promise<boolean> {
  const t = translator(noticeWords, language);
  const message = {
    id: `thread-${notice.postId}`,
    title: t(notice.kind),
    body: t('tapToRead'),
    opens: { path: addressOf(notice) },
  };
  return device.notifications
    .show({ id: 'comments', name: t('channel') }, message)
    .catch(() => false);
}

/** For the background check: raises the newest unread notice, unless it was told of already. */
export async function raiseNewNotice(device: Device, language: Language): Promise<void> {
  const { data } = await callApi(device, { url: '/notices' });
  const notice = (data as NoticeList | undefined)?.items.find(({ read }) => !read);
  if (notice && (await markNoticeKnown(device, notice))) await showNotice(device, notice, language);
}
