import { describe, expect, test } from 'vitest';

import { contrast, isDark, mix, TEXT_CONTRAST } from '../lib/colour';
import { THEMES } from './themes';

const INKS = ['text', 'faint', 'accent', 'leave', 'visit', 'love', 'danger'];

const unreadable = (palette, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrast(palette[ink], ground) < TEXT_CONTRAST)
      .map((ground) => `${ink} on ${ground}`)
  );

describe.each(Object.keys(THEMES))('%s', (id) => {
  describe.each(['day', 'night'])('by %s', (scheme) => {
    const { palette, sky } = THEMES[id][scheme];

    // Contrast is the same both ways, so this holds a button's label on its fill too.
    test('every ink reads on every ground', () => {
      expect(unreadable(palette, INKS, [palette.page, palette.card, palette.sunk])).toEqual([]);
    });

    test('a title and a number read all the way down the sky', () => {
      const shades = Array.from({ length: 11 }, (_, step) => mix(sky[0], sky[1], step / 10));
      expect(unreadable(palette, ['text', 'faint', 'accent'], shades)).toEqual([]);
    });

    test('the status bar’s icons suit the page and the sky', () => {
      expect([palette.page, sky[0]].map(isDark)).toEqual([scheme === 'night', scheme === 'night']);
    });
  });
});
