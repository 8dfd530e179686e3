import * as v from 'valibot';
import { expect, test } from 'vitest';

import { defineWords, pickLanguage } from '../words/define';
import { translator } from '../words/translate';
import { requiredText, storedText, typedInteger } from './fields';
import { withParticle } from './particle';

const outcome = (rule, text) => {
  const { output, issues } = v.safeParse(rule, text);
  return issues ? issues[0].message : output;
};

test.each([
  ['민준', '을', '민준을'],
  ['지호', '을', '지호를'],
  ['민준💚', '이', '민준💚이'],
  ['아들2', '은', '아들2는'],
  ['아들1', '으로', '아들1로'],
  ['Jun', '와', 'Jun과'],
  ['Leo', '이', 'Leo가'],
])('%s with %s is %s', (name, particle, joined) => {
  expect(withParticle(name, particle)).toBe(joined);
});

test.each([
  [' 민준 '.normalize('NFD'), '민준'],
  ['💚💚💚', '💚💚💚'],
  ['네 글자', 'tooLong:3'],
  ['  ', 'required'],
  ['a\0', 'badCharacter'],
  ['\ud83d', 'badCharacter'],
])('text %j gives %s', (text, result) => {
  expect(outcome(requiredText(3), text)).toBe(result);
});

test.each([
  ['550,000원', 550_000],
  [' ２４ ', 24],
  ['1.5', 'notANumber'],
  ['1,5', 'notANumber'],
  ['0', 'tooSmall:1'],
  ['9'.repeat(400), 'tooLarge:550000'],
])('number %j gives %s', (text, result) => {
  expect(outcome(typedInteger(1, 550_000), text)).toBe(result);
});

const words = defineWords('test', {
  ko: { wait: '{{name, 을}} 기다리며 {{day}}', wait_parent: '우리 {{name}}', days: '{{count}}일' },
  en: { wait: 'Waiting for {{name}}', days_one: '{{count}} day', days_other: '{{count}} days' },
});

test('wording follows the version and the count', () => {
  expect(translator(words, 'ko', 'parent')('wait', { name: '민준' })).toBe('우리 민준');
  expect(translator(words, 'en', 'parent')('days', { count: 1 })).toBe('1 day');
  expect(translator(words, 'ko', 'soldier')('days', { count: 2 })).toBe('2일');
});

test.each(['{{day}}', '$t(days)', '$&', '<b>'])('a name of %s stays as it was typed', (name) => {
  expect(translator(words, 'ko')('wait', { name, day: 'D-3' })).toBe(
    `${withParticle(name, '을')} 기다리며 D-3`
  );
});

test('the language is the first that the reader and the app share', () => {
  expect([['fr-FR', 'ko-KR', 'en'], ['ja']].map(pickLanguage)).toEqual(['ko', 'en']);
});

test('text that can’t be seen is refused when typed, and still opens when it was stored', () => {
  expect(outcome(requiredText(3), '\u3164\u200b')).toBe('required');
  expect(outcome(requiredText(3), '❤️')).toBe('❤️');
  expect(outcome(storedText(3), '\u3164')).toBe('\u3164');
});
