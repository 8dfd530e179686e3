/** His phone time in words: by Korea's clock, and by the reader's too where that differs. */
import { localTime } from '../calls/time';
import { daysBetween, koreanDay, localDay } from '../dates/day';
import { formatDay, formatWeekday } from '../dates/format';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import type { PhoneTime } from './phone';
import { todayWords } from './words';

/** `휴대폰은 오늘 18:00부터 · 내 시각 04:00`. Nothing while no hours bind him. */
export function phoneText(time: PhoneTime, now: Date, language: Language): string | undefined {
  const t = translator(todayWords, language);
  const today = koreanDay(now);
  const near = (['today', 'tomorrow'] as const)[daysBetween(today, time.day)];
  const day = near ? t(near) : formatDay(time.day, language, today);
  if (time.kind === 'free' && time.day === today) return undefined;
  if (time.kind !== 'hours') return t(`phone.${time.kind}`, { day });

  const open = time.opens <= now;
  const [clock, at] = open ? [time.to, time.closes] : [time.from, time.opens];
  const text = t(open ? 'phone.until' : 'phone.from', { day, time: clock });
  if (localTime(at) === clock) return text;
  const weekday = localDay(at) === localDay(now) ? '' : `${formatWeekday(localDay(at), language)} `;
  return `${text} · ${t('phone.here', { time: weekday + localTime(at) })}`;
}
