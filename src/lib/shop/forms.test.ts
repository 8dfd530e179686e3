import * as v from 'valibot';
import { expect, test } from 'vitest';

import { dealFormSchema, itemDraft, itemFormSchema, restocked } from './forms';

const ITEM = {
  id: '1',
  name: 'Coffee',
  costPoints: 300,
  stock: 0,
  active: true,
  imageUrl: '/images/a',
};

test.each([
  ['kept', {}, undefined],
  ['removed', { picture: null }, null],
  ['replaced', { picture: { id: 'b', url: '/images/b' } }, 'b'],
])('an item’s picture is %s', (_, change, imageId) => {
  expect(v.parse(itemFormSchema, { ...itemDraft(ITEM), ...change })).toEqual({
    name: 'Coffee',
    costPoints: 300,
    stock: 0,
    active: true,
    imageId,
  });
});

test('restocking adds to what is typed, up to the limit', () => {
  expect(['', '1,200', 'many', '99999'].map((typed) => restocked(typed, 10))).toEqual([
    '10',
    '1210',
    '10',
    '100000',
  ]);
});

test('a deal may end today, and each thing wrong with it is named', () => {
  const schema = dealFormSchema('2027-01-07');
  const typed = {
    title: 'Bus',
    url: 'example.com',
    lastDay: '2027.1.7',
    picture: { id: 'a', url: '/images/a' },
  };
  expect(v.parse(schema, typed)).toEqual({
    title: 'Bus',
    url: 'https://example.com/',
    lastDay: '2027-01-07',
    imageId: 'a',
  });

  const { issues } = v.safeParse(schema, {
    ...typed,
    url: 'tel:1234',
    lastDay: '2027.1.6',
    picture: null,
  });
  expect(issues.map(({ message }) => message)).toEqual(['badAddress', 'past', 'noPicture']);
});
