/** A calendar band's label: the fullest name that fits, and never one cut short. */
import { endKey, serviceWords, startKey } from '../service/words';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import { entryName } from './describe';
import { type Entry, isEvent, type Serving } from './entry';
import { scheduleWords } from './words';

/** In ems, a little over those of the widest selectable font. */
const WIDTHS: [RegExp, number][] = [
  [/[ ijl.,’()]/, 0.28],
  [/[ftr-]/, 0.4],
  [/[mwMW]/, 0.9],
  [/[a-z\d]/, 0.6],
  [/[!-~]/, 0.7],
  [/[가-힣]/, 0.9],
];
const WIDEST = 1.3;

function emsOf(text: string): number {
  let ems = 0;
  for (const letter of text) ems += WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST;
  return ems;
}

/** The first of `labels` that is at most `room` ems wide. */
export function fittingLabel(labels: readonly string[], room: number): string | undefined {
  return labels.find((label) => emsOf(label) <= room);
}

function briefName(entry: Entry, { plan }: Serving, language: Language): string {
  const t = translator(scheduleWords, language);
  const service = translator(serviceWords, language);
  if (isEvent(entry)) return t(entry.type === 'overnight' ? 'brief.overnight' : entry.type);
  switch (entry.type) {
    case 'enlistment':
      return service(startKey(plan.category));
    case 'discharge':
      return service(endKey(plan.category));
    case 'promotion':
      return service(entry.promotion.rank);
    case 'graduation':
      return t('graduation');
    case 'birthday':
    case 'partnerBirthday':
      return t('birthday');
    case 'halfway':
      return t('brief.halfway');
    default:
      return t(`brief.${entry.type}`, { count: entry.count });
  }
}

/** Longest first: `전역 D-100`, `D-100`. */
export function entryLabels(entry: Entry, serving: Serving, language: Language): string[] {
  return [entryName(entry, serving, language), briefName(entry, serving, language)];
}
