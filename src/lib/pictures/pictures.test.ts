import fc from 'fast-check';
import { expect, test } from 'vitest';

import { areaOf, centred, dragged, MAX_ZOOM, zoomed } from './framing';
import { fitWithin, isTooLarge } from './size';

const WIDE = { width: 2000, height: 1000 };

test('the frame starts as the largest square, in the middle', () => {
  expect(centred(WIDE)).toEqual({ x: 500, y: 0, side: 1000 });
  expect(centred({ width: 300, height: 400 })).toEqual({ x: 0, y: 50, side: 300 });
});

test('dragging right uncovers the left of the picture, and stops at its edge', () => {
  expect(dragged(WIDE, centred(WIDE), 0.25, 0.25)).toEqual({ x: 250, y: 0, side: 1000 });
  expect(dragged(WIDE, centred(WIDE), -3, 0).x).toBe(1000);
});

test('zooming keeps the middle, and a drag then covers less of the picture', () => {
  const close = zoomed(WIDE, centred(WIDE), 2);
  expect(close).toEqual({ x: 750, y: 250, side: 500 });
  expect(dragged(WIDE, close, 0.25, 0).x).toBe(625);
  expect(zoomed(WIDE, close, 99).side).toBe(1000 / MAX_ZOOM);
  expect(zoomed(WIDE, close, 0.01)).toEqual(centred(WIDE));
});

test('after any gestures the crop is a square of whole pixels inside the picture', () => {
  const side = fc.integer({ min: 1, max: 2560 });
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const gestures = fc.array(fc.tuple(between(-2, 2), between(-2, 2), between(0.1, 10)));
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), gestures, (picture, moves) => {
      const framing = moves.reduce(
        (from, [right, down, factor]) =>
          zoomed(picture, dragged(picture, from, right, down), factor),
        centred(picture)
      );
      const { x, y, width, height } = areaOf(picture, framing);
      expect([x, y, width - 1].every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
      expect(height).toBe(width);
      expect(x + width).toBeLessThanOrEqual(picture.width);
      expect(y + height).toBeLessThanOrEqual(picture.height);
    }),
    { seed: 4, numRuns: 500 }
  );
});

test.each([
  [8000, 6000, 1600, 1200],
  [640, 480, 640, 480],
  [2, 30_000, 1, 1600],
])('%i × %i within 1600 is %i × %i', (fromWidth, fromHeight, width, height) => {
  expect(fitWithin({ width: fromWidth, height: fromHeight }, 1600)).toEqual({ width, height });
});

test('a 108-megapixel photo is taken and a 200-megapixel one is not', () => {
  expect(isTooLarge({ width: 12_000, height: 9000 })).toBe(false);
  expect(isTooLarge({ width: 16_320, height: 12_240 })).toBe(true);
});
