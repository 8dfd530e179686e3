import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import shipped from '../../../assets/licences.json';
import { packNotices, paragraphsOf } from './notices';

test('notices that differ only in wrapping share their paragraphs', () => {
  const notice = (name, file) => ({ name, licence: 'MIT', text: paragraphsOf(file) });
  const { paragraphs, fonts, libraries } = packNotices(
    [notice('a', '© A\n-----\nUse it\nfreely.\n')],
    [notice('b', '© B\r\n\r\n  Use\r\n  it freely.')]
  );
  expect(paragraphs).toEqual(['© A', 'Use it freely.', '© B']);
  expect([fonts[0].text, libraries[0].text]).toEqual([
    [0, 1],
    [2, 1],
  ]);
});

test('every bundled font has its notice', () => {
  const named = shipped.fonts.map(({ name }) => name.replaceAll(' ', ''));
  const files = readdirSync('assets/fonts').filter((file) => /\.[ot]tf$/.test(file));
  expect(files.filter((file) => !named.some((name) => file.startsWith(name)))).toEqual([]);
});
