import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Seal } from '@/lib/api/letters';
import { daysBetween } from '@/lib/dates/day';
import { formatDay, formatDDay } from '@/lib/dates/format';
import { letterWords } from '@/locales/letters';

/** `9월 8일 (수)에 열려요 · D-243` */
export function useSealText(): (seal: Seal) => string {
  const t = useWords(letterWords);
  const language = useLanguage();
  const today = useToday();
  return ({ day }) =>
    `${t('opensOn', { day: formatDay(day, language, today) })} · ${formatDDay(daysBetween(today, day))}`;
}
