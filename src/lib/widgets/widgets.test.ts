import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aSoldier } from '../../../test/helpers/soldiers';
import { PATCH_COLOURS } from '../appearance/uniform';
import { contrast, mix, TEXT_CONTRAST } from '../colour';
import { plusDays } from '../dates/day';
import { CATEGORY_RULES } from '../service/categories';
import { LANGUAGES } from '../words/define';
import { widgetContent } from './content';
import { widgetOf } from './draw';
import { CANVASES, PHOTO_SHADE } from './scene';
import { targetsFor } from './setup';
import { WIDGET_STYLES } from './styles';
import { shapesSvg } from './svg';

const contentOn = (day, style = 'basic', own = {}) =>
  widgetContent({ style }, aSoldier(own), [], 'ko')(day);
const source = (own = {}) => ({ soldiers: [aSoldier()], setups: [], language: 'en', ...own });
const texts = (scene) => scene.lines.map(({ text }) => text);

const TRIP = { day: '2025-05-10', title: '제주 여행' };
const EVENTS = [
  { type: 'visit', start: '2025-05-08', soldierId: 'another' },
  { type: 'training', start: '2025-05-12' },
  { type: 'leave', start: '2025-05-24', end: '2025-05-27', confirmed: true },
  { type: 'visit', start: '2025-06-07' },
  { type: 'leave', start: '2025-08-01', end: '2025-08-05', title: '말년 휴가' },
].map((event) => ({ id: event.start, soldierId: 'a', title: '', ...event }));

describe('what a widget says', () => {
  test.each([
    ['2024-03-01', '549m', '00:00', '입대까지', 'D-3', '03.04'],
    ['2024-03-04', '548m', '00:02', '전역까지', 'D-548', '0.0%'],
    ['2025-01-02', '244m', '13:20', '전역까지', 'D-244', '55.4%'],
    ['2025-05-06', '120m', '18:45', '전역까지', 'D-120', '78.1%'],
    ['2025-05-10', '116m', '18:55', '전역까지', 'D-116', '78.8%'],
    ['2025-09-02', '1m', '23:57', '전역까지', 'D-1', '99.8%'],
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

  test('takes the percentage at midnight, so it is never ahead of Home’s 4.25% at 08:00', () => {
    expect(contentOn('2026-04-01', 'basic', { enlistmentDate: '2026-03-09' }).progress.value).toBe(
      '4.1%'
    );
  });

  test('says that an officer’s promotion is the earliest', () => {
    const officer = widgetOf('basic', aSoldier({ category: 'rotc' }), source());
    expect(texts(officer.draw('2024-06-01', CANVASES.medium))).toContain('At the earliest');
  });

  test.each(['cap', 'bear'])('the %s wears a pay grade’s steps, not a soldier’s bars', (style) => {
    const { shapes } = widgetOf(style, aSoldier({ category: 'social' }), source()).draw(
      '2025-05-06',
      CANVASES.small
    );
    const marks = (ladder) =>
      shapes.filter(({ colour }) => colour === PATCH_COLOURS[ladder].thread);
    expect(marks('soldier')).toEqual([]);
    expect(new Set(marks('grade').map(({ height }) => height)).size).toBe(4);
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
    expect(texts(widgetOf('cap', aSoldier(), source()).draw(null, canvas))).toEqual(asking);
    const nobody = widgetOf('cap', undefined, source({ soldiers: [] }));
    expect(texts(nobody.draw('2025-05-06', canvas))).toEqual(asking);
  });
});

describe('what a widget counts to', () => {
  const soldier = aSoldier({ anniversary: '2023-07-01' });
  const countOn = (target, day, style = 'basic') => {
    const { label, note, value } = widgetContent(
      { style, target, date: TRIP },
      soldier,
      EVENTS,
      'ko'
    )(day).countdown;
    return [label, note, value].filter(Boolean).join(' ');
  };

  test.each([
    ['meeting', '2024-03-01', '입대까지 D-3'],
    ['meeting', '2024-03-20', expect.stringMatching(/^수료식까지 예상 D-2\d$/)],
    ['meeting', '2025-05-06', '휴가까지 D-18'],
    ['meeting', '2025-05-24', '오늘 휴가 D-day'],
    ['meeting', '2025-05-26', '복귀까지 휴가 중 D-1'],
    ['meeting', '2025-05-28', '면회까지 D-10'],
    ['meeting', '2025-06-08', '말년 휴가까지 계획 D-54'],
    ['meeting', '2025-08-01', '전역까지 D-33'],
    ['promotion', '2024-11-30', '상병 진급까지 D-1'],
    ['promotion', '2024-12-01', '오늘 상병 진급 D-day'],
    ['promotion', '2024-12-02', '병장 진급까지 D-181'],
    ['promotion', '2025-06-02', '전역까지 D-93'],
    ['couple', '2025-05-06', '사귄 지 700일까지 D-24'],
    ['couple', '2025-05-31', '사귄 지 2주년까지 D-31'],
    ['date', '2025-05-06', '제주 여행까지 D-4'],
    ['date', '2025-05-10', '오늘 제주 여행 D-day'],
    ['date', '2025-05-11', '전역까지 D-115'],
  ])('%s on %s', (target, day, said) => {
    expect(countOn(target, day)).toEqual(said);
  });

  test('the couple’s widget also says how many days they have had', () => {
    const { progress } = widgetContent(
      { style: 'basic', target: 'couple' },
      soldier,
      [],
      'ko'
    )('2025-05-06');
    expect(progress).toEqual({ label: '사귄 지', value: '676일' });
  });

  test('the distance widget counts only to discharge', () => {
    expect(countOn('meeting', '2025-05-06', 'distance')).toBe('전역까지 D-120');
  });
});

describe('drawing', () => {
  const anyScene = fc
    .record({
      style: fc.constantFrom(...WIDGET_STYLES),
      target: fc.constantFrom(...targetsFor('partner')),
      canvas: fc.constantFrom(...Object.values(CANVASES)),
      category: fc.constantFrom(...Object.keys(CATEGORY_RULES)),
      language: fc.constantFrom(...LANGUAGES),
      days: fc.oneof(fc.integer({ min: -365, max: 4000 }), fc.nat(549)),
      rgb: fc.integer({ min: 0, max: 0xffffff }),
    })
    .map(({ style, target, canvas, category, language, days, rgb }) => {
      const setups = [
        {
          style,
          target,
          date: TRIP,
          soldierId: 'a',
          colour: `#${rgb.toString(16).padStart(6, '0')}`,
        },
      ];
      const widget = widgetOf(
        style,
        aSoldier({ category, anniversary: '2023-07-01' }),
        source({ setups, language, events: EVENTS })
      );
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
      { seed: 6, numRuns: 300 }
    );
  });

  test('text over a white photo is readable through the shade', () => {
    const setups = [{ style: 'photo', soldierId: 'a', colour: '#FFFFFF', photo: 'white.jpg' }];
    const widget = widgetOf(
      'photo',
      aSoldier(),
      source({ setups, photoUris: { 'white.jpg': 'file:///white.jpg' } })
    );
    const { lines, height, photo } = widget.draw('2025-05-06', CANVASES.small);
    expect(photo.shaded).toBe(true);
    for (const { y, size, colour } of lines) {
      const step = Math.floor(((y - size / 2) / height) * (PHOTO_SHADE.length - 1));
      const under = mix('#FFFFFF', '#000000', PHOTO_SHADE[step]);
      expect(contrast(under, colour)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
    }
  });
});
