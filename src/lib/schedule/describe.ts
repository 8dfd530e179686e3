/** An entry in words: what it is, and when. */
import { type Day, dayParts } from '../dates/day';
import { formatRange } from '../dates/format';
import { endKey, promotionName, serviceWords, startKey } from '../service/words';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import { type Entry, isEvent, type Serving } from './entry';
import { isAway, type SharedEvent } from './event';
import { lastDay, type Span, spanDays } from './span';
import { eventName, type ScheduleTranslate, scheduleWords } from './words';

/** `상병 휴가`, `병장 진급` or `사귄 지 700일` */
export function entryName(entry: Entry, { soldier, plan }: Serving, language: Language): string {
  const t = translator(scheduleWords, language, soldier.version);
  if (isEvent(entry)) return eventName(t, entry);
  const service = translator(serviceWords, language);
  switch (entry.type) {
    case 'enlistment':
      return service(startKey(plan.category));
    case 'discharge':
      return service(endKey(plan.category));
    case 'promotion':
      return promotionName(service, entry.promotion.rank);
    case 'served':
      return t('served', { event: service(startKey(plan.category)), count: entry.count });
    case 'left':
      return t('left', { event: service(endKey(plan.category)), count: entry.count });
    case 'graduation':
    case 'halfway':
    case 'partnerBirthday':
      return t(entry.type);
    case 'birthday':
      return t('birthdayOf', { name: soldier.nickname });
    default:
      return t(entry.type, { count: entry.count });
  }
}

/** `4박 5일`, or nothing for a single day. */
export function stayText(t: ScheduleTranslate, span: Span): string | undefined {
  const count = spanDays(span);
  return count > 1 ? t('stay', { count, nights: count - 1 }) : undefined;
}

/** `출발 08:00 · 복귀 21:00` for a time away, `13:00–17:00` for the rest, or nothing. */
export function timesText(t: ScheduleTranslate, { type, startTime, endTime }: SharedEvent): string {
  const away = isAway(type);
  if (!away && startTime && endTime) return `${startTime}–${endTime}`;
  return [
    startTime && (away ? t('leavesAt', { time: startTime }) : startTime),
    endTime && t(away ? 'backBy' : 'endsAt', { time: endTime }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** `1월 22일 (금) – 26일 (화) · 4박 5일` or `5월 27일 (토) · 음력 4월 8일` */
export function entryDays(
  entry: Entry,
  { soldier }: Serving,
  language: Language,
  today: Day
): string {
  const t = translator(scheduleWords, language);
  const range = formatRange(entry.start, lastDay(entry), language, today);
  const born = (entry.type === 'birthday' || entry.type === 'partnerBirthday') && entry.type;
  const lunar = born && soldier[`${born}Calendar`] === 'lunar' && soldier[born];
  const more = lunar ? t('lunar', dayParts(lunar)) : stayText(t, entry);
  return more ? `${range} · ${more}` : range;
}

/** Its days, and then its times if it has any. */
export function entryDates(entry: Entry, serving: Serving, language: Language, today: Day): string {
  const days = entryDays(entry, serving, language, today);
  const times = isEvent(entry) && timesText(translator(scheduleWords, language), entry);
  return times ? `${days} · ${times}` : days;
}
