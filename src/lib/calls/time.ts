/** Times of day and lengths of calls, as people type and read them. */
import { pad } from '../numbers';
import type { Language } from '../words/define';

const PART_OF_DAY = /오전|새벽|아침|오후|낮|저녁|밤|[ap]\.?m\.?/;
const CLOCK = /^(\d{1,2}?)(?:시(반)?|[:.시](\d\d)(?:분|:[0-5]\d)?|시(\d)분|(\d\d))?$/;

function hourOfDay(hour: number, part?: string): number | undefined {
  if (!part) return hour < 24 ? hour : undefined;
  const morning = /오전|새벽|아침|a/.test(part);
  if (hour > 12) return hour < 24 && !morning ? hour : undefined;
  // 밤 1시 is after midnight, and 낮 11시 before noon.
  const early = morning || (part === '밤' && hour % 12 < 6) || (part === '낮' && hour % 12 > 8);
  return (hour % 12) + (early ? 0 : 12);
}

/** `19:30`, `1930`, `7:30 pm` and `저녁 7시 반` all give `19:30`. A bare hour is on the 24-hour clock. */
export function parseTime(typed: string): string | undefined {
  const text = typed.normalize('NFKC').toLowerCase();
  const digits = text
    .replace(PART_OF_DAY, '')
    .replace(/(\d)\s+(?=\d)/g, '$1:')
    .replace(/\s/g, '');
  const [, hourText, half, ...minutes] = CLOCK.exec(digits) ?? [];
  if (!hourText) return undefined;
  const hour = hourOfDay(Number(hourText), PART_OF_DAY.exec(text)?.[0]);
  const minute = half ? 30 : Number(minutes.find(Boolean) ?? 0);
  return hour !== undefined && minute < 60 ? `${pad(hour)}:${pad(minute)}` : undefined;
}

/** The device's clock as `19:30`. */
export function localTime(now: Date): string {
  return `${pad(now.getHours())}:${pad(now.getMinutes())}`;
}

/** `19:30` reads `오후 7:30` or `7:30 pm`. */
export function formatTime(time: string, language: Language): string {
  const hour = Number(time.slice(0, 2));
  const clock = `${hour % 12 || 12}${time.slice(2)}`;
  if (language === 'ko') return `${hour < 12 ? '오전' : '오후'} ${clock}`;
  return `${clock} ${hour < 12 ? 'am' : 'pm'}`;
}

export function splitSeconds(total: number): [hours: number, minutes: number, seconds: number] {
  return [Math.floor(total / 3600), Math.floor(total / 60) % 60, Math.floor(total) % 60];
}

export function joinSeconds(hours: number, minutes: number, seconds: number): number {
  return hours * 3600 + minutes * 60 + seconds;
}

const UNITS = { ko: ['시간', '분', '초'], en: ['h', 'm', 's'] };

/** `1시간 12분 5초` or `1h 12m 5s`, without the parts that are zero. */
export function formatDuration(seconds: number, language: Language): string {
  const units = UNITS[language];
  const parts = splitSeconds(seconds).flatMap((count, at) => (count ? `${count}${units[at]}` : []));
  return parts.join(' ') || `0${units[1]}`;
}

/** A player's `0:07` or `1:02:07`. */
export function formatClock(total: number): string {
  const [hours, minutes, seconds] = splitSeconds(total);
  return hours ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}
