import fc from 'fast-check';
import { expect, test } from 'vitest';

import { contrast, mix, parseHex, readableOn, TEXT_CONTRAST } from '.';

const anyColour = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test.each(['#33BB44', '33bb44', '#3b4', '3B4', '  #33Bb44\n', '# 3b4', '＃３Ｂ４'])(
  'reads %j as #33BB44',
  (typed) => expect(parseHex(typed)).toBe('#33BB44')
);

test.each(['', '#', '#3b', '#3b44', '33bb4', '#33bb44ff', '##3b4', '#3g4', 'green', '33 bb44'])(
  'refuses %j',
  (typed) => expect(parseHex(typed)).toBeNull()
);

test('gives the contrasts that WCAG checkers give', () => {
  expect(contrast('#000000', '#FFFFFF')).toBe(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
  expect(contrast('#FF0000', '#FFFFFF')).toBeCloseTo(4, 2);
  expect(contrast('#0000FF', '#FFFFFF')).toBeCloseTo(8.59, 2);
});

test('lays one colour over another', () => {
  expect(mix('#FFFFFF', '#000000', 0.6)).toBe('#666666');
  expect(mix('#0a0b0c', '#FFFFFF', 0)).toBe('#0A0B0C');
});

test('leaves a colour alone when it reads already', () => {
  expect(readableOn('#FAF8F1', '#3B4A26')).toBe('#3B4A26');
});

test('finds readable text for any colour on any ground', () => {
  fc.assert(
    fc.property(anyColour, anyColour, (ground, wanted) => {
      expect(contrast(ground, readableOn(ground, wanted))).toBeGreaterThanOrEqual(TEXT_CONTRAST);
    }),
    { seed: 4, numRuns: 500 }
  );
});
