import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { contrast, mix, SHAPE_CONTRAST, TEXT_CONTRAST } from '../lib/colour';
import { PHOTO_SHADE, PHOTO_WINDOW, THEMES } from './themes';
import { PALETTES } from './tokens';

/** The calculator's text, and its "adjusted" and "estimate" tags. */
const TONES = ['text', 'faint', 'accent', 'visit', 'leave'];

function expectReadable(palette, ground) {
  for (const tone of TONES) {
    expect(contrast(palette[tone], ground), `${tone} on ${ground}`).toBeGreaterThanOrEqual(
      TEXT_CONTRAST
    );
  }
}

const notebooks = Object.entries(PALETTES).map(([scheme, palette]) => [
  `notebook by ${scheme}`,
  { palette, ground: [palette.page, palette.page] },
]);

describe.each([...notebooks, ...Object.entries(THEMES)])('%s', (_, { palette, ground }) => {
  test('text reads on the card and all the way down the ground', () => {
    expectReadable(palette, palette.card);
    ground.slice(1).forEach((to, from) => {
      for (let step = 0; step <= 10; step++)
        expectReadable(palette, mix(ground[from], to, step / 10));
    });
  });

  test('the ring and the bars stand out from their tracks', () => {
    expect(contrast(palette.accent, palette.sunk)).toBeGreaterThanOrEqual(SHAPE_CONTRAST);
  });
});

test('text reads over any photo, wherever text can stand', () => {
  const { palette, ground } = THEMES.photo;
  expect(PHOTO_SHADE.at).toContain(PHOTO_WINDOW);
  const underText = PHOTO_SHADE.opacity.filter((_, stop) => PHOTO_SHADE.at[stop] >= PHOTO_WINDOW);
  fc.assert(
    fc.property(fc.nat(0xffffff), (pixel) => {
      const photo = `#${pixel.toString(16).padStart(6, '0')}`;
      for (const opacity of underText) expectReadable(palette, mix(photo, ground[0], opacity));
    }),
    { seed: 4, examples: [[0xffffff], [0]] }
  );
});
