import { expect, it } from 'vitest';

import { defineWords } from './define';
import { translator } from './translate';

const words = defineWords('called', {
  ko: { waiting: '{{name, called, 을}} 기다리며' },
  en: { waiting: 'Waiting for {{name}}' },
});

it.each([
  ['민준', '민준이를'],
  ['정훈', '정훈이를'],
  ['준', '준이를'],
  ['지호', '지호를'],
  ['민준이', '민준이를'],
  ['김민준', '김민준을'],
  ['김준', '김준을'],
  ['내사랑', '내사랑을'],
  ['아들', '아들을'],
  ['남친', '남친을'],
  ['애인', '애인을'],
  ['큰형', '큰형을'],
  ['민준♥', '민준♥을'],
  ['Minjun', 'Minjun을'],
])('%s is waited for as %s', (name, said) => {
  expect(translator(words, 'ko')('waiting', { name })).toBe(`${said} 기다리며`);
});
