import { formatAgo } from '@/lib/dates/ago';

import { useMinute } from './use-today';
import { useLanguage } from './use-words';

/** Says how long ago an instant was, and keeps up as the minutes pass. */
export function useAgo(): (instant: string | number) => string {
  const language = useLanguage();
  const minute = useMinute();
  return (instant) => formatAgo(new Date(instant), new Date(minute), language);
}
