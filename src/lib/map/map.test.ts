import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import packed from '../../../assets/map/outline.json';
import { cameraFor, degreesAcross, dragged, pixelsOf, ZOOM, zoomed, zoomShowing } from './camera';
import { distanceKm, routeBetween } from './globe';
import { pathOf, packChain, unpackChain } from './outline';
import { coarsen, wrapLongitude } from './point';
import { formatCoarse, formatKm, walkOf, weatherRemark } from './remarks';
import { KOREA, townNear, townsInView } from './towns';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };
const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const FRAME = { width: 356, height: 400 };
const SEEDED = { seed: 6, numRuns: 200 };

const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
const anyPoint = fc.record({ lat: degrees(70), lng: degrees(180) });

describe('the globe', () => {
  test.each([
    [SEOUL, BUSAN, '325'],
    [SEOUL, NEW_YORK, '11,053'],
    [SEOUL, SEOUL, '0'],
    [{ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }, '2.2'],
    [{ lat: 10, lng: 20 }, { lat: -10, lng: -160 }, '20,015'],
  ])('from %o to %o is %s km', (from, to, km) => {
    expect(formatKm(distanceKm(from, to))).toBe(km);
  });

  test('a route joins its ends and is no longer than the distance', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, (from, to) => {
        const route = routeBetween(from, to);
        const length = route
          .slice(1)
          .reduce((km, point, index) => km + distanceKm(route[index], point), 0);
        expect(distanceKm(route[0], from) + distanceKm(route.at(-1), to)).toBeLessThan(0.1);
        expect(length).toBeCloseTo(distanceKm(from, to), 0);
      }),
      SEEDED
    );
  });

  test('the route to New York crosses the date line without a jump', () => {
    const end = routeBetween(SEOUL, NEW_YORK).at(-1);
    expect(end.lng).toBeCloseTo(285.994);
    expect(wrapLongitude(end.lng)).toBeCloseTo(NEW_YORK.lng);
  });

  test('a coarse position is written with one decimal at most, and lies within 8 km', () => {
    fc.assert(
      fc.property(anyPoint, (point) => {
        const { lat, lng } = coarsen(point);
        expect(`${lat} ${lng}`).toMatch(/^-?\d+(\.\d)? -?\d+(\.\d)?$/);
        expect(distanceKm(point, { lat, lng })).toBeLessThan(8);
      }),
      SEEDED
    );
  });
});

describe('the camera', () => {
  test('shows both pins wherever the other one is', () => {
    fc.assert(
      fc.property(anyPoint, (point) => {
        const route = routeBetween(SEOUL, point);
        for (const { x, y } of [route[0], route.at(-1)].map(
          pixelsOf(cameraFor(route, FRAME), FRAME)
        )) {
          expect(Math.min(x, FRAME.width - x, y, FRAME.height - y)).toBeGreaterThan(50);
        }
      }),
      SEEDED
    );
  });

  test('a drag moves the land with the finger, and a pinch holds it under the fingers', () => {
    const camera = cameraFor(KOREA, FRAME);
    const { x, y } = pixelsOf(camera, FRAME)(BUSAN);
    const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
    expect(pixelsOf(dragged(camera, { x: 30, y: -20 }), FRAME)(BUSAN)).toEqual(
      near(x + 30, y - 20)
    );
    const about = { x: x - FRAME.width / 2, y: y - FRAME.height / 2 };
    expect(pixelsOf(zoomed(camera, 2, about), FRAME)(BUSAN)).toEqual(near(x, y));
  });

  test('zooming stops at its limits, and never goes the wrong way', () => {
    const after = (zoom, levels) => zoomed({ centre: SEOUL, zoom }, levels).zoom;
    expect([after(ZOOM.least, -1), after(ZOOM.most, 1), after(16, 1)]).toEqual([
      ZOOM.least,
      ZOOM.most,
      16,
    ]);
    expect(zoomShowing(degreesAcross(7, 356), 356)).toBeCloseTo(7);
  });
});

describe('the outline', () => {
  const rings = packed.map(unpackChain);

  /** Whether the drawn path covers the middle of a view of `point`, by counting crossings. */
  function isLand(point) {
    const [x, y] = [FRAME.width / 2, FRAME.height / 2];
    const shapes = pathOf(rings, 'closed', cameraFor([point], FRAME), FRAME).match(/[^MZ]+/g) ?? [];
    return shapes.some((shape) => {
      const corners = shape.split('L').map((pair) => pair.split(' ').map(Number));
      const crossings = corners.filter(([x1, y1], index) => {
        const [x0, y0] = corners.at(index - 1);
        return y0 > y !== y1 > y && x < x0 + ((y - y0) * (x1 - x0)) / (y1 - y0);
      });
      return crossings.length % 2 === 1;
    });
  }

  test.each([
    ['Seoul', SEOUL, true],
    ['Jeju', { lat: 33.38, lng: 126.55 }, true],
    ['Brooklyn, past the date line', { lat: 40.66, lng: 286.06 }, true],
    ['the Yellow Sea', { lat: 36, lng: 124.5 }, false],
    ['the sea off New York', { lat: 40.3, lng: -73.6 }, false],
  ])('at %s', (_, point, land) => {
    expect(isLand(point)).toBe(land);
  });

  test('packs to what it was unpacked from', () => {
    expect(rings.map(({ points }) => packChain(points))).toEqual(packed);
  });
});

describe('towns', () => {
  test('a pin is named after the nearest town within 50 km, or else by its coarse position', () => {
    expect([SEOUL, NEW_YORK, { lat: 0, lng: 0 }].map((point) => townNear(point)?.en)).toEqual([
      'Seoul',
      'New York',
      undefined,
    ]);
    expect(formatCoarse({ lat: -12.046, lng: -77.043 })).toBe('12.0°S 77.0°W');
  });

  test('a small town is named when there is room, or when a pin stands on it', () => {
    const kimpo = { lat: 37.62, lng: 126.72 };
    const named = (points, pins) =>
      townsInView(cameraFor(points, FRAME), FRAME, pins, 'en').map(({ en }) => en);
    expect(named(KOREA, [])).toContain('Seoul');
    expect(named(KOREA, [])).not.toContain('Gimpo');
    expect(named(KOREA, [kimpo])).toContain('Gimpo');
    expect(named([kimpo, SEOUL], [])).toContain('Gimpo');
  });
});

describe('remarks', () => {
  const now = new Date('2027-01-07T03:00:00Z');
  const sky = (tempC, condition = 'clear', fetchedAt = '2027-01-07T02:50:00Z') => ({
    tempC,
    condition,
    fetchedAt,
  });

  test.each([
    [sky(-2, 'snow'), sky(0, 'snow'), { about: 'bothSnow' }],
    [sky(null, 'thunder'), undefined, { about: 'rain' }],
    [sky(-14), sky(-3), { about: 'freezing' }],
    [sky(-0.6), sky(1.6), { about: 'colder', degrees: 3 }],
    [sky(5), sky(6), { about: 'alike' }],
    [sky(5), sky(null), undefined],
    [sky(-2, 'snow', '2027-01-06T03:00:00Z'), sky(0), undefined],
  ])('%o at the unit and %o at home gives %o', (unit, own, remark) => {
    expect(weatherRemark(unit, own, now)).toEqual(remark);
  });

  test('a walk is told in minutes, hours or days', () => {
    expect([0, 88, 11_053].map(walkOf)).toEqual([
      { unit: 'minutes', count: 1 },
      { unit: 'hours', count: 22 },
      { unit: 'days', count: 115 },
    ]);
  });
});
