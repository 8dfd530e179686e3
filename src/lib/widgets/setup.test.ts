import { describe, expect, test } from 'vitest';

import { aSoldier } from '../../../test/helpers/soldiers';
import { VERSIONS } from '../words/define';
import { withFields } from './form';
import { stylesFor } from './setup';
import { slotOf, soldiersBySlot } from './slots';
import { WIDGET_STYLES } from './styles';

test('each version starts with its own first widget, and has them all', () => {
  expect(VERSIONS.map((version) => stylesFor(version)[0])).toEqual(['distance', 'clock', 'basic']);
  for (const version of VERSIONS)
    expect(new Set(stylesFor(version))).toEqual(new Set(WIDGET_STYLES));
});

describe('numbers', () => {
  const soldiers = [...'abcde'].map((id) => aSoldier({ id }));
  const holding = (slots) => ({
    soldiers,
    setups: Object.entries(slots).map(([soldierId, slot]) => ({ style: 'cap', soldierId, slot })),
  });
  const shown = (slots, style = 'cap') =>
    Object.fromEntries(
      [...soldiersBySlot(style, holding(slots))].map(([slot, { id }]) => [slot, id])
    );

  test('the first shows its holder, or else the first soldier', () => {
    expect(shown({ b: 1 })).toEqual({ 1: 'b' });
    expect(shown({ b: 1 }, 'basic')).toEqual({ 1: 'a' });
    expect(shown({ b: 2 })).toEqual({ 1: 'a', 2: 'b' });
  });

  test('two claims to one number, as a restored backup brings, both show', () => {
    expect(shown({ b: 1, c: 1 })).toEqual({ 1: 'b', 4: 'c' });
  });

  test.each([
    ['a', {}, 1],
    ['b', {}, 2],
    ['a', { b: 1 }, 2],
    ['b', { b: 3 }, 3],
    ['e', { b: 2, c: 3, d: 4 }, 1],
    ['e', { a: 1, b: 2, c: 3, d: 4 }, undefined],
  ])('%s, beside %o, takes %s', (id, slots, slot) => {
    expect(slotOf('cap', id, holding(slots))).toBe(slot);
  });
});

describe('typed fields', () => {
  const saved = { style: 'cap', soldierId: 'a', colour: '#FAF8F1' };
  const typing = (edits, over = saved) => withFields(over, edits, '2027-01-08');

  test('a colour that is cut short changes nothing', () => {
    expect(typing({ colour: '#12345' })).toEqual({
      setup: saved,
      problems: { colour: 'hex.invalid' },
    });
  });

  test('a date is the next such day, and needs a name', () => {
    expect(typing({ target: 'date', day: '3.9', title: ' 여행 ' }).setup.date).toEqual({
      day: '2027-03-09',
      title: '여행',
    });
    expect(typing({ target: 'date', day: '2026.3.9' }).problems).toEqual({
      day: 'date.past',
      title: 'required',
    });
  });

  test('a saved date that has passed does not block other edits', () => {
    const over = { ...saved, target: 'date', date: { day: '2026-12-25', title: '성탄절' } };
    expect(typing({ colour: '03a' }, over)).toEqual({
      setup: { ...over, colour: '#0033AA' },
      problems: {},
    });
  });
});
