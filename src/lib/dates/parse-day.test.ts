import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anyDay, inEveryZone } from '../../../test/helpers/time-zones';
import { formatDay, formatDotted } from './format';
import { parseDay } from './parse-day';

// prettier-ignore
it.each([
  '2024-03-04', '2024.3.4', '2024/03/04', '20240304', '240304', '2024년 3월 4일', '2024년3월4일',
  '2024. 3. 4.', '24.3.4', '24/03/04', "'24.03.04", '’24. 3. 4.', '24년 3월 4일', '2024 3 4', '2024 0304',
  '2024,3,4', '2024·3·4', '2024ㆍ3ㆍ4', '2024–03–04', '２０２４．０３．０４', '2024年3月4日', '2024년 03월 04',
  ' 2024-03-04\n', '\u200e2024-\u200e03-\u200e04', '2024년\u00a03월\u00a04일', '2024년 3월 4일'.normalize('NFD'),
  '2024.03.04(월)', '2024. 3. 4. (월)', '2024.03.04 월', '2024년 3월 4일 월요일', '2024.03.04 14:00',
  '2024년 3월 4일 (월) 오후 2시', '2024-03-04T14:00:00', '3월 4일 2024년', 'March 4, 2024', '4th of Mar 2024',
  'Monday, March 4, 2024',
])('reads %j as 4 March 2024', (text) => {
  expect(parseDay(text)).toEqual({ ok: true, day: '2024-03-04' });
});

it.each([
  ['990304', '1999-03-04'],
  ['040229', '2004-02-29'],
  ['200304', '2020-03-04'],
  ['04.02.29', '2004-02-29'],
  ['25/03/2024', '2024-03-25'],
  ['03/25/2024', '2024-03-25'],
  ['03/03/2024', '2024-03-03'],
  ['2024.03.10 일', '2024-03-10'],
  ['2024년 3월 4 일', '2024-03-04'],
])('reads %s as %s', (text, day) => {
  expect(parseDay(text)).toEqual({ ok: true, day });
});

it.each([
  ['empty', ['', '  ']],
  ['notADate', ['soon', '내일', '2024-03-04-05', '2024-03-04T23:00:00Z', '1'.repeat(100_000)]],
  ['incomplete', ['2024', '2024.3', '202403', '2024034', '3월 4일', 'March 2024']],
  ['ambiguous', ['03/04/2024', '3.4.2024', '03042024', '03/04/24', '3.4.24', '4 Mar 24']],
  ['noSuchYear', ['224.3.4', '20244.3.4', '3024-03-04']],
  ['noSuchMonth', ['2024-13-01', '20240001']],
  ['noSuchDay', ['2024-02-30', '2023.2.29', '240431', '2024-03-00']],
  ['wrongWeekday', ['2024.03.04 (화)', 'Tue, Mar 4, 2024']],
])('names the problem: %s', (problem, texts) => {
  for (const text of texts) expect(parseDay(text), text).toEqual({ ok: false, problem });
});

const readFrom = (text, direction, from) =>
  parseDay(text, 'solar', { today: '2027-01-08', direction, from });

it.each(['3.9', '3/9', '03-09', '0309', '3. 9.', '3월 9일', '3월9일', 'Mar 9', '9th March'])(
  'reads %s as the next or the last 9 March',
  (text) => {
    expect(readFrom(text, 'next').day).toBe('2027-03-09');
    expect(readFrom(text, 'last').day).toBe('2026-03-09');
  }
);

it.each([
  ['오늘', 'last', '2027-01-08'],
  ['내일', 'next', '2027-01-09'],
  ['내일 모레', 'next', '2027-01-10'],
  ['Yesterday', 'last', '2027-01-07'],
  ['1.8', 'next', '2027-01-08'],
  ['1.8', 'last', '2027-01-08'],
  ['1.7', 'next', '2028-01-07'],
  ['2.29', 'last', '2024-02-29'],
  ['3월 9일 (화)', 'next', '2027-03-09'],
  ['3월 9일 화', 'next', '2027-03-09'],
  ['2025.3.9', 'next', '2025-03-09'],
])('reads %s, looking for the %s one, as %s', (text, direction, day) => {
  expect(readFrom(text, direction)).toEqual({ ok: true, day });
});

it('reads an end by its start, across New Year and just before it', () => {
  expect(readFrom('1.2', 'nearest', '2027-12-30').day).toBe('2028-01-02');
  expect(readFrom('12.29', 'nearest', '2027-12-30').day).toBe('2027-12-29');
});

it.each([
  ['2.30', 'noSuchDay'],
  ['13.5', 'noSuchMonth'],
  ['2027.3', 'incomplete'],
  ['27년 3월', 'incomplete'],
  ['3.9 (수)', 'wrongWeekday'],
])('refuses %s as %s with a bearing too', (text, problem) => {
  expect(readFrom(text, 'next')).toEqual({ ok: false, problem });
});

it('gives every lunar month a 30th and none a 31st', () => {
  expect(parseDay('2004.2.30', 'lunar')).toEqual({ ok: true, day: '2004-02-30' });
  expect(parseDay('2004.1.31', 'lunar')).toEqual({ ok: false, problem: 'noSuchDay' });
});

inEveryZone(() => {
  it('reads back every day as the app writes it', () => {
    fc.assert(
      fc.property(anyDay, (day) => {
        const digits = day.replaceAll('-', '');
        for (const text of [
          formatDotted(day),
          formatDay(day, 'ko'),
          formatDay(day, 'en'),
          digits,
          digits.slice(2),
        ]) {
          expect(parseDay(text), text).toEqual({ ok: true, day });
        }
      }),
      { seed: 2 }
    );
  });
});
