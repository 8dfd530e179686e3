import { expect, test } from 'vitest';

import { SLOTS, WIDGET_STYLES } from '@/lib/widgets/styles';

import { aSoldier } from '../../test/helpers/soldiers';
import { timelineOf } from './ios-timeline';

/** Each of the soldiers has the longest name and a photo. */
function timeline(style, slots = [1]) {
  const source = {
    soldiers: slots.map((slot) => aSoldier({ id: `${slot}`, nickname: '민'.repeat(20) })),
    setups: slots.map((slot) => ({
      style,
      slot,
      soldierId: `${slot}`,
      colour: '#FAF8F1',
      photo: 'a.jpg',
    })),
    language: 'ko',
    photoUris: { 'a.jpg': 'file:///a.jpg' },
  };
  return [...timelineOf(style, source, '2025-05-06', 1)];
}

test.each(WIDGET_STYLES)(
  '%s counts a month of Korean midnights or more, then asks for the app',
  (style) => {
    const entries = timeline(style);
    expect(entries.length).toBeGreaterThan(31);
    entries.forEach(({ date }, index) =>
      expect(date.getTime()).toBe(Date.parse('2025-05-06T00:00+09:00') + index * 86_400_000)
    );
    expect(entries.at(-2).props.slot1.spoken).toContain(`D-${122 - entries.length}`);
    expect(entries.at(-1).props.slot1.spoken).toBe('마중, 앱을 한 번 열어 주세요');
  }
);

test('a timeline decodes at most 8 MiB of photos, and keeps counting without them', () => {
  const entries = timeline('photo');
  const withPhoto = entries.filter(({ props }) => props.slot1.photo).length;
  expect(withPhoto).toBeGreaterThanOrEqual(7);
  expect(withPhoto * 540 * 540 * 4).toBeLessThanOrEqual(8 * 2 ** 20);
  expect(entries[withPhoto].props.slot1.spoken).toContain(`D-${120 - withPhoto}`);
});

test('with every number in use, all fit 2.4 MB of UserDefaults, which takes no empty values', () => {
  const all = WIDGET_STYLES.map((style) => timeline(style, SLOTS));
  const empty = [];
  const stored = JSON.stringify(all, (key, value) => value ?? empty.push(key));
  expect(empty).toEqual([]);
  expect(Buffer.byteLength(stored)).toBeLessThan(2.4e6);
  expect(Math.min(...all.map(({ length }) => length))).toBeGreaterThan(14);
});
