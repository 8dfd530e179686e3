/** The wording that letters have both on screen and in print. */
import type { Letter } from '../api/letters';
import { daysBetween, koreanDay } from '../dates/day';
import { formatDDay, formatDotted } from '../dates/format';
import { defineWords, type WordKey } from '../words/define';
import type { Translate } from '../words/translate';

export const paperWords = defineWords('letter-paper', {
  ko: {
    first: '첫 번째 편지',
    number: '{{number}}번째 편지',
    to: '{{name}}에게',
    from: '{{name}} 씀',
    book: '우리가 주고받은 편지',
    volume: '{{number}}권',
    letters: '편지 {{count}}통',
    cheers: '응원 {{count}}개',
    photos: '사진 {{count}}장',
    noPhoto: '이 기기에 없는 사진',
    maker: '마중',
  },
  en: {
    first: 'Letter 1',
    number: 'Letter {{number}}',
    to: 'To {{name}}',
    from: 'From {{name}}',
    book: 'Our letters',
    volume: 'Volume {{number}}',
    letters_one: '1 letter',
    letters_other: '{{count}} letters',
    cheers_one: '1 cheer',
    cheers_other: '{{count}} cheers',
    photos_one: '1 photo',
    photos_other: '{{count}} photos',
    noPhoto: 'A photo that is not on this device',
    maker: 'Majung',
  },
});

/** `첫 번째 편지`, `37번째 편지` */
export const letterTitle = (t: Translate<WordKey<typeof paperWords>>, number: number): string =>
  t(number === 1 ? 'first' : 'number', { number });

export const dayWritten = ({ createdAt }: { createdAt: string }): string =>
  koreanDay(new Date(createdAt));

/** `2027.01.08 · D-243`: the day on which it was written, and how far off his discharge was. */
export function postmarkOf(letter: Letter): string {
  const day = dayWritten(letter);
  return `${formatDotted(day)} · ${formatDDay(daysBetween(day, letter.dischargeDate))}`;
}
