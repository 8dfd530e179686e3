/** Puts other people's changes into words, for a toast or a notification. */
import type { RecentChange } from '@/lib/api/spaces';
import { scheduleWords } from '@/lib/schedule/words';
import { kindOf, type RecordKinds } from '@/lib/spaces/records';
import type { Space } from '@/lib/spaces/state';
import type { Language } from '@/lib/words/define';
import { translator } from '@/lib/words/translate';
import { newsWords } from '@/locales/space-news';

function sentenceOf({ key, by, before, after }: RecentChange, language: Language): string {
  const t = translator(newsWords, language);
  const kind = kindOf(key) as 'event' | 'soldier' | 'couple' | 'grant';
  const event = (after ?? before) as RecordKinds['event'];
  const typeName = translator(scheduleWords, language);
  return t(before ? (after ? 'changed' : 'deleted') : 'added', {
    who: by ? t('person', { name: by.displayName }) : t('someone'),
    what: kind === 'event' ? t(kind, { title: event.title || typeName(event.type) }) : t(kind),
  });
}

/** One line for each soldier with news that was not there before. */
export function announcementsOf(
  before: readonly Space[],
  after: readonly Space[],
  language: Language
): { soldierId: string; text: string }[] {
  const known = new Set(before.flatMap(({ news }) => news.map(({ id }) => id)));
  return after.flatMap(({ soldierId, news }) => {
    const [first, ...rest] = news.filter(({ id }) => !known.has(id));
    if (!soldierId || !first) return [];
    const text = rest.some(({ key }) => key !== first.key)
      ? translator(newsWords, language)('several', { number: rest.length + 1 })
      : sentenceOf(first, language);
    return { soldierId, text };
  });
}
