import { beforeAll, expect, test } from 'vitest';

import { lastDayOf } from '../../src/lib/api/deals';
import { koreanDay, plusDays } from '../../src/lib/dates/day';
import { testServer } from '../../test/server/harness';
import { uploadPicture } from '../../test/server/images';

const server = testServer();
const tomorrow = plusDays(koreanDay(new Date()), 1);
let operator;
beforeAll(async () => void (operator = await server.member({ operator: true })));

async function addDeal(fields = {}) {
  const { id: imageId } = await uploadPicture(operator);
  const usual = { title: 'Bus', url: 'https://example.com/bus', lastDay: tomorrow, imageId };
  return operator.post('/operator/deals', { ...usual, ...fields });
}

test('a deal runs to the end of its last day in Korea, and takes its picture when deleted', async () => {
  const { body: deal } = await addDeal();
  expect(lastDayOf(deal)).toBe(tomorrow);
  server.clock.set(`${tomorrow}T23:59:59+09:00`);
  expect((await server.guest.get('/deals')).body.items).toEqual([deal]);
  server.clock.advance(1000);
  expect((await server.guest.get('/deals')).body.items).toEqual([]);
  expect((await operator.get('/operator/deals')).body.items).toEqual([deal]);

  await operator.delete(`/operator/deals/${deal.id}`);
  expect((await operator.get('/operator/deals')).body.items).toEqual([]);
  expect((await server.guest.get(deal.imageUrl)).status).toBe(404);
});

test.each([
  [' example.com/sale?a=1 ', 'https://example.com/sale?a=1'],
  ['example.com:8443', 'https://example.com:8443/'],
  ['HTTP://Example.com/@shop', 'http://example.com/@shop'],
  ['https://example.com/할인', 'https://example.com/%ED%95%A0%EC%9D%B8'],
])('the address %j is kept as %s', async (url, kept) => {
  expect((await addDeal({ url })).body.url).toBe(kept);
});

test.each([
  'javascript:alert(1)',
  'intent://example.com',
  'file:///notes.txt',
  'https://bank.example@example.com',
  'sale at example.com',
  'sale',
])('the address %j is refused', async (url) => {
  expect((await addDeal({ url })).body.error.fields).toEqual({ url: 'badAddress' });
});

test('a deal that has already ended is refused', async () => {
  expect((await addDeal({ lastDay: '2020-01-01' })).body.error.fields).toEqual({ lastDay: 'past' });
});

test('an edit changes only what it names, and a new picture replaces the old', async () => {
  const { body: deal } = await addDeal();
  const path = `/operator/deals/${deal.id}`;
  const picture = await uploadPicture(operator);
  await operator.patch(path, { title: 'Train' });
  await operator.patch(path, { imageId: picture.id });
  expect((await operator.patch(path, { lastDay: '2020-01-01' })).code).toBe('invalid');
  expect((await operator.get(path)).body).toEqual({
    ...deal,
    title: 'Train',
    imageUrl: picture.url,
  });
  expect((await server.guest.get(deal.imageUrl)).status).toBe(404);
});
