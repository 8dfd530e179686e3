import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aSoldier } from '../../../test/helpers/soldiers';
import { contrast, mix, TEXT_CONTRAST } from '../colour';
import { plusDays } from '../dates/day';
import { CATEGORY_RULES } from '../service/categories';
import { LANGUAGES, VERSIONS } from '../words/define';
import { widgetContent } from './content';
import { widgetOf } from './draw';
import { CANVASES, PHOTO_SHADE } from './scene';
import { setupOf, stylesFor } from './setup';
import { WIDGET_STYLES } from './styles';
import { shapesSvg } from './svg';

const contentOn = (day, style = 'basic', own = {}) =>
  widgetContent(style, aSoldier(own), 'ko')(day);
const source = (own = {}) => ({ soldiers: [aSoldier()], setups: [], language: 'en', ...own });
const texts = (scene) => scene.lines.map(({ text }) => text);

describe('what a widget says', () => {
  test.each([
    ['2024-03-01', '549m', '00:00', '입대까지', 'D-3', '03.04'],
    ['2024-03-04', '548m', '00:02', '전역까지', 'D-548', '0.18%'],
    ['2025-01-02', '244m', '13:20', '전역까지', 'D-244', '55.55%'],
    ['2025-05-06', '120m', '18:45', '전역까지', 'D-120', '78.14%'],
    ['2025-05-10', '116m', '18:55', '전역까지', 'D-116', '78.87%'],
    ['2025-09-02', '1m', '23:57', '전역까지', 'D-1', '99.81%'],
    ['2025-09-03', '0m', '24:00', '오늘 전역', 'D-day', '100%'],
  ])('on %s: %s and %s', (day, metres, time, label, dDay, progress) => {
    expect(contentOn(day, 'distance').main.value).toBe(metres);
    expect(contentOn(day, 'clock').main.value).toBe(time);
    expect(contentOn(day)).toMatchObject({
      main: { value: dDay },
      countdown: { label, value: dDay },
      progress: { value: progress },
    });
  });

  test('counts up after discharge, with no rank and no distance', () => {
    expect(contentOn('2025-09-13', 'distance')).toMatchObject({
      main: { value: '0m' },
      countdown: { value: 'D+10' },
      who: '민준',
      home: true,
    });
  });

  test('changes rank on the day of a promotion', () => {
    expect(contentOn('2025-05-31')).toMatchObject({
      who: '민준 · 상병',
      next: { label: '병장 진급', value: 'D-1' },
    });
    expect(contentOn('2025-06-01')).toMatchObject({ who: '민준 · 병장', next: undefined });
  });

  test('follows an adjusted date, the category and the version', () => {
    const distance = (own) => contentOn('2025-05-06', 'distance', own);
    expect(distance({ dischargeOverride: '2025-09-10' }).main.value).toBe('127m');
    expect(distance({ category: 'social' }).countdown.label).toBe('소집해제까지');
    expect(distance({ category: 'industrial_active' }).who).toBe('민준');
    expect(distance({ version: 'parent' }).main.label).toBe('집으로 오는 길');
  });

  test.each(Object.values(CANVASES))('with no number, the $form one asks for the app', (canvas) => {
    const asking = ['Open the app', 'to see today’s count'];
    expect(texts(widgetOf('cap', source()).draw(null, canvas))).toEqual(asking);
    const nobody = widgetOf('cap', source({ soldiers: [] }));
    expect(texts(nobody.draw('2025-05-06', canvas))).toEqual(asking);
  });
});

describe('setups', () => {
  test('each version starts with its own first widget, and has all five', () => {
    expect(VERSIONS.map((version) => stylesFor(version)[0])).toEqual([
      'distance',
      'clock',
      'basic',
    ]);
    for (const version of VERSIONS) {
      expect(new Set(stylesFor(version))).toEqual(new Set(WIDGET_STYLES));
    }
  });

  test('a widget shows the soldier chosen for it, or else the first', () => {
    const soldiers = [aSoldier(), aSoldier({ id: 'b' })];
    const saved = [{ style: 'cap', soldierId: 'b', colour: '#123456' }];
    expect(setupOf('cap', saved, soldiers).setup).toEqual(saved[0]);
    expect(setupOf('basic', saved, soldiers).soldier.id).toBe('a');
    expect(setupOf('cap', saved, [aSoldier()]).setup.soldierId).toBe('a');
  });
});

describe('drawing', () => {
  const anyScene = fc
    .record({
      style: fc.constantFrom(...WIDGET_STYLES),
      canvas: fc.constantFrom(...Object.values(CANVASES)),
      category: fc.constantFrom(...Object.keys(CATEGORY_RULES)),
      language: fc.constantFrom(...LANGUAGES),
      days: fc.integer({ min: -365, max: 4000 }),
      rgb: fc.integer({ min: 0, max: 0xffffff }),
    })
    .map(({ style, canvas, category, language, days, rgb }) => {
      const setups = [{ style, soldierId: 'a', colour: `#${rgb.toString(16).padStart(6, '0')}` }];
      const widget = widgetOf(style, { soldiers: [aSoldier({ category })], setups, language });
      return widget.draw(plusDays('2024-03-04', days), canvas);
    });
  const apart = (one, other) =>
    Math.abs(one.y - other.y) >= (one.size + other.size) / 2 ||
    one.x + one.width <= other.x ||
    other.x + other.width <= one.x;

  test('on any colour and day, every line is readable, inside the widget and clear of the rest', () => {
    fc.assert(
      fc.property(anyScene, (scene) => {
        for (const line of scene.lines) {
          expect(contrast(scene.ground, line.colour)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
          expect(line.width).toBeGreaterThan(0);
          expect(line.x + line.width).toBeLessThanOrEqual(scene.width);
          expect(line.y + line.size / 2).toBeLessThanOrEqual(scene.height);
          expect(scene.lines.filter((other) => !apart(line, other))).toEqual([line]);
        }
        expect(shapesSvg(scene) + texts(scene)).not.toMatch(/NaN|undefined|width="-/);
      }),
      { seed: 6, numRuns: 250 }
    );
  });

  test('text over a white photo is readable through the shade', () => {
    const widget = widgetOf('photo', source({ photoUri: 'file:///white.jpg' }));
    const { lines, height, photo } = widget.draw('2025-05-06', CANVASES.small);
    expect(photo.shaded).toBe(true);
    for (const { y, size, colour } of lines) {
      const step = Math.floor(((y - size / 2) / height) * (PHOTO_SHADE.length - 1));
      const under = mix('#FFFFFF', '#000000', PHOTO_SHADE[step]);
      expect(contrast(under, colour)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
    }
  });
});
