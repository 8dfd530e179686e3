/** How long ago something was written or fetched. */
import type { Language } from '../words/define';
import { localDay } from './day';
import { formatDay } from './format';

/** `방금`, `5분 전`, `3시간 전`, and from a day on the date where the reader is. */
export function formatAgo(then: Date, now: Date, language: Language): string {
  const minutes = Math.floor((now.getTime() - then.getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  const korean = language === 'ko';
  if (minutes < 1) return korean ? '방금' : 'just now';
  if (hours < 1) return korean ? `${minutes}분 전` : `${minutes} min ago`;
  if (hours < 24) return korean ? `${hours}시간 전` : `${hours} h ago`;
  return formatDay(localDay(then), language, localDay(now));
}
