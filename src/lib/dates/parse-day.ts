/** Reads a day as people type or paste it: `2024.3.4`, `240304`, `2024년 3월 4일 (월)`, `Mar 4, 2024`. */
import { type Bearing, namedDay, yearFor } from './bearing';
import { type Day, isDay, makeDay, weekdayOf } from './day';
import { WEEKDAYS } from './format';

export type DayProblem =
  | 'empty'
  /** `soon`, `2024-03-04-05` */
  | 'notADate'
  /** `2024.3`, `2024034`, and `3월 4일` where there is no bearing. */
  | 'incomplete'
  /** `03/04/2024` is 4 March to some and 3 April to others. */
  | 'ambiguous'
  /** Outside 1900 to 2099. */
  | 'noSuchYear'
  | 'noSuchMonth'
  /** `2024-02-30` */
  | 'noSuchDay'
  /** `2024.03.04 (화)`, which was a Monday. */
  | 'wrongWeekday';

export type ParsedDay = { ok: true; day: Day } | { ok: false; problem: DayProblem };

export const CALENDARS = ['solar', 'lunar'] as const;
export type Calendar = (typeof CALENDARS)[number];

type Parts = [year: number | undefined, month: number, date: number];

const MAX_LENGTH = 64;
/** `490101` is in 2049 and `500101` in 1950. */
const CENTURY_TURN = 50;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' '
  );

const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const TIME_OF_DAY = /[ t](오[전후] ?)?\d\d?(:\d\d(:\d\d)?( ?[ap]m)?|시( ?\d\d?분)?)$/;
const ENGLISH_WEEKDAY = /\b(sun|mon|tue|wed|thu|fri|sat)(s|nes|rs?|ur)?(day)?\b/;
// A bare 월 or 일 straight after a number is a unit, not a weekday.
const KOREAN_WEEKDAY =
  /([일월화수목금토])(?:요일|(?=\)))|(?<=\d\D+\d+(?:일 ?|\.? (?!일)))([일월화수목금토])$/;
const NUMBERS_AND_SEPARATORS = /^[\d\s.,/_()'‘’`·ᆞ・。\-‐-―−년월일年月日]*$/;

const fail = (problem: DayProblem): ParsedDay => ({ ok: false, problem });

function fullYear(digits: string): number {
  if (digits.length !== 2) return +digits;
  return +digits + (+digits < CENTURY_TURN ? 2000 : 1900);
}

/** Cuts `20240304`, `240304`, `2024 0304` and `0304` into numbers; leaves anything else as it is. */
function splitRun(numbers: string[]): string[] {
  const run = numbers.join(' ');
  const cut =
    /^(0\d|1[0-2])(\d\d)$/.exec(run) ??
    /^((?:19|20)\d\d) ?(\d\d)(\d\d)$/.exec(run) ??
    /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(run) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(run) ??
    // `202403` is a year and a month, since there is no month 24.
    /^(?!(?:19|20)(?:00|1[3-9]|[2-9]\d))(\d\d)(\d\d)(\d\d)$/.exec(run);
  return cut ? cut.slice(1) : numbers;
}

function numericParts(text: string): Parts | DayProblem {
  const numbers = splitRun(text.match(/\d+/g) ?? []);
  if (!NUMBERS_AND_SEPARATORS.test(text) || numbers.length === 0 || numbers.length > 3) {
    return 'notADate';
  }
  const [first, second, third] = numbers;
  if (!first || !second) return 'incomplete';
  if (!third) {
    const hasYear = /[년年]/.test(text) || first.length > 2 || second.length > 2;
    if (hasYear) return 'incomplete';
    return /일.*\d ?월/.test(text) ? [undefined, +second, +first] : [undefined, +first, +second];
  }
  const [year, month, date] = [/(\d+) ?년/, /(\d+) ?월/, /(\d+) ?일/].map(
    (unit) => unit.exec(text)?.[1]
  );
  if (year && month && date) return [fullYear(year), +month, +date];
  if (third.length === 4 && first.length <= 2) {
    if (+first > 12) return [+third, +second, +first];
    return +second > 12 || +first === +second ? [+third, +first, +second] : 'ambiguous';
  }
  if (first.length === 1 || (text.includes('/') && +first <= 12)) return 'ambiguous';
  return [fullYear(first), +second, +third];
}

/** `Mar 4, 2024`, `4th March 2024`, `2024 Mar 4` */
function namedMonthParts(text: string): Parts | DayProblem {
  const plain = text.replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1');
  const name = /[a-z]{3,}/.exec(plain)?.[0];
  const month = name ? MONTH_NAMES.findIndex((each) => each.startsWith(name)) + 1 : 0;
  if (!name || !month || !NUMBERS_AND_SEPARATORS.test(plain.replace(name, ''))) return 'notADate';
  const [date, year, extra] = (plain.match(/\d+/g) ?? []).sort((a, b) => a.length - b.length);
  if (extra) return 'notADate';
  if (!date || date.length > 2) return 'incomplete';
  if (!year) return [undefined, month, +date];
  return year.length === 4 ? [+year, month, +date] : 'ambiguous';
}

/** Any lunar month may have a 30th, the second included, and none has a 31st. */
export function isCalendarDay(text: string, calendar: Calendar): boolean {
  return calendar === 'lunar'
    ? /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|30)$/.test(text)
    : isDay(text);
}

/** With a `bearing` it also reads `3.9`, `3월 9일`, `오늘` and `내일`. */
export function parseDay(
  typed: string,
  calendar: Calendar = 'solar',
  bearing?: Bearing
): ParsedDay {
  if (typed.trim().length > MAX_LENGTH) return fail('notADate');
  const whole = typed.normalize('NFKC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  if (!whole) return fail('empty');

  const dated = whole.toLowerCase().replace(TIME_OF_DAY, '');
  const byName = bearing && namedDay(dated, bearing.today);
  if (byName) return { ok: true, day: byName };
  const weekday = ENGLISH_WEEKDAY.exec(dated) ?? KOREAN_WEEKDAY.exec(dated);
  const text = dated.replace(ENGLISH_WEEKDAY, '').replace(KOREAN_WEEKDAY, '');
  const parts = /[a-z]/.test(text) ? namedMonthParts(text) : numericParts(text);
  if (typeof parts === 'string') return fail(parts);

  const [typedYear, month, date] = parts;
  const year = typedYear ?? (bearing && yearFor(month, date, bearing));
  if (year === undefined) return fail('incomplete');
  if (year < 1900 || year > 2099) return fail('noSuchYear');
  if (month < 1 || month > 12) return fail('noSuchMonth');
  const day = makeDay(year, month, date);
  if (!isCalendarDay(day, calendar)) return fail('noSuchDay');

  const named = weekday?.[1] ?? weekday?.[2];
  const fits = Object.values(WEEKDAYS).some(
    (names) => names[weekdayOf(day)]?.toLowerCase() === named
  );
  return named && calendar === 'solar' && !fits ? fail('wrongWeekday') : { ok: true, day };
}
