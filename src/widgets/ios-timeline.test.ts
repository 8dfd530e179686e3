import { expect, test } from 'vitest';

import { WIDGET_STYLES } from '@/lib/widgets/styles';

import { aSoldier } from '../../test/helpers/soldiers';
import { PHOTO_DAYS, TIMELINE_DAYS, timelineOf } from './ios-timeline';

const timeline = (style, own = {}) => {
  const source = {
    soldiers: [aSoldier(own)],
    setups: [],
    language: 'ko',
    photoUri: 'file:///a.jpg',
  };
  return [...timelineOf(style, source, '2025-05-06', 1)];
};

test('has an entry for each Korean midnight, and a last one that asks for the app', () => {
  const entries = timeline('distance');
  expect(entries).toHaveLength(TIMELINE_DAYS + 1);
  entries.forEach(({ date }, index) =>
    expect(date.getTime()).toBe(Date.parse('2025-05-06T00:00+09:00') + index * 86_400_000)
  );
  expect(entries.at(-2).props.spoken).toContain('D+79');
  expect(entries.at(-1).props.spoken).toBe('마중, 앱을 한 번 열어 주세요');
});

test('keeps counting after the days for which it carries the photo', () => {
  const entries = timeline('photo');
  expect(entries.filter(({ props }) => props.photo)).toHaveLength(PHOTO_DAYS);
  expect(entries[PHOTO_DAYS].props.spoken).toContain(`D-${120 - PHOTO_DAYS}`);
});

test('all five fit UserDefaults, which holds 4 MB and no empty values', () => {
  const all = WIDGET_STYLES.map((style) => timeline(style, { nickname: '민'.repeat(20) }));
  const empty = [];
  const stored = JSON.stringify(all, (key, value) => value ?? empty.push(key));
  expect(empty).toEqual([]);
  expect(Buffer.byteLength(stored)).toBeLessThan(3.2e6);
});
