import { beforeAll, describe, expect, test } from 'vitest';

import { DAY_MS } from '../../src/lib/dates/day';
import { apiClient } from '../../test/server/client';
import { unbalancedUsers } from '../../test/server/database';
import { eventually, testServer } from '../../test/server/harness';
import { uploadPicture } from '../../test/server/images';
import { addItem } from '../../test/server/shop';
import { sweepExpired } from '../db/sweep';

const server = testServer();
let operator;
beforeAll(async () => void (operator = await server.member({ operator: true })));

const stockOf = async ({ id }) => (await operator.get(`/operator/items/${id}`)).body.stock;
const balanceOf = async (member) => (await member.get('/points')).body.balance;
const historyOf = async (member) => (await member.get('/shop/redemptions')).body.items;
const change = (item, fields) =>
  operator.patch(`/operator/items/${item.id}`, { ...item, stockChange: 0, ...fields });
const send = ({ id }, voucher = 'GIFT-1') =>
  operator.post(`/operator/redemptions/${id}/send`, { voucher });
const cancel = ({ id }) => operator.post(`/operator/redemptions/${id}/cancel`);

async function redeemed() {
  const [item, buyer] = await Promise.all([addItem(operator), server.member({ points: 50 })]);
  const { body: order } = await buyer.post('/shop/redeem', { itemId: item.id });
  return { item, buyer, order };
}

describe('redeeming', () => {
  test('takes points and stock, and keeps the name and price of the day', async () => {
    const { item, buyer, order } = await redeemed();
    expect(order).toMatchObject({ status: 'pending', balance: 30 });
    await change(item, { name: 'Tea', costPoints: 99 });
    expect(await stockOf(item)).toBe(4);
    expect(await historyOf(buyer)).toMatchObject([{ itemName: 'Coffee', cost: 20 }]);
    expect(await historyOf(operator)).toEqual([]);
  });

  test.each([
    ['not enough points', { costPoints: 20 }, {}],
    ['sold out', { costPoints: 5, stock: 0 }, {}],
    ['sold out', { costPoints: 5, active: false }, {}],
    ['the price has changed', { costPoints: 8 }, { cost: 5 }],
  ])('is refused with "%s" and changes nothing: %o', async (message, fields, agreed) => {
    const [item, buyer] = [await addItem(operator, fields), await server.member({ points: 10 })];
    const { status, body } = await buyer.post('/shop/redeem', { itemId: item.id, ...agreed });
    expect([status, body.error.message]).toEqual([409, message]);
    expect([await balanceOf(buyer), await stockOf(item)]).toEqual([10, item.stock]);
    expect(await historyOf(buyer)).toEqual([]);
  });

  test('fault: a retry after a lost reply is charged once, a month later too', async () => {
    const [item, buyer] = [await addItem(operator), await server.member({ points: 100 })];
    const attempt = () =>
      buyer.post('/shop/redeem', { itemId: item.id }, { 'Idempotency-Key': 'one-purchase' });
    const answers = await Promise.all([attempt(), attempt()]);
    await sweepExpired(server.db, new Date(Date.now() + 30 * DAY_MS));
    answers.push(await attempt());
    expect(answers.map(({ body }) => body.balance)).toEqual([80, 80, 80]);
    expect([await balanceOf(buyer), await stockOf(item)]).toEqual([80, 4]);
  });

  test('fault: a retry after a refund is told of the refund, and of the true balance', async () => {
    const [item, buyer] = [await addItem(operator), await server.member({ points: 100 })];
    const key = { 'Idempotency-Key': 'refunded-purchase' };
    await cancel((await buyer.post('/shop/redeem', { itemId: item.id }, key)).body);
    const { body } = await buyer.post('/shop/redeem', { itemId: item.id }, key);
    expect(body).toMatchObject({ status: 'cancelled', balance: 100 });
  });

  test('200 at once through two processes take exactly the 10 in stock', async () => {
    const [item, other, ...buyers] = await Promise.all([
      addItem(operator, { stock: 10 }),
      server.spawn(),
      ...Array.from({ length: 50 }, () => server.member({ points: 50 })),
    ]);
    const answers = await Promise.all(
      buyers.flatMap(({ token }) =>
        [server, other, server, other].map(({ url }) =>
          apiClient(url, token).post('/shop/redeem', { itemId: item.id })
        )
      )
    );
    const withStatus = (wanted) => answers.filter(({ status }) => status === wanted).length;
    expect([withStatus(201), withStatus(409)]).toEqual([10, 190]);
    expect(await stockOf(item)).toBe(0);
    const balances = await Promise.all(buyers.map(balanceOf));
    expect(balances.reduce((sum, points) => sum + points)).toBe(50 * 50 - 10 * 20);
    expect(await unbalancedUsers(server.db)).toEqual([]);
  });
});

describe('settling', () => {
  test('sending mails the voucher as typed, once, and rules out a cancel', async () => {
    const { item, buyer, order } = await redeemed();
    const voucher = '<b>{{item}}</b> $t(subject)\nBcc: 1234-5678';
    expect((await send(order, voucher)).body.status).toBe('sent');
    expect([(await send(order)).code, (await cancel(order)).code]).toEqual([
      'alreadySettled',
      'alreadySettled',
    ]);
    const mails = () => server.mail.caught.filter(({ to }) => to === buyer.email);
    await eventually(mails).toMatchObject([
      { text: expect.stringContaining(`Coffee\n${voucher}`) },
    ]);
    expect([await balanceOf(buyer), await stockOf(item)]).toEqual([30, 4]);
  });

  test('cancelling returns points and stock once', async () => {
    const { item, buyer, order } = await redeemed();
    const answers = await Promise.all([cancel(order), cancel(order), cancel(order)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect([await balanceOf(buyer), await stockOf(item)]).toEqual([50, 5]);
    expect(await unbalancedUsers(server.db)).toEqual([]);
    const { body } = await operator.get('/operator/redemptions?status=cancelled');
    expect(body.items[0]).toMatchObject({ id: order.id, displayName: 'Member' });
  });

  test('the queue is served in turn, and what is settled is listed newest first', async () => {
    const [{ order: first }, { order: second }] = [await redeemed(), await redeemed()];
    const listed = async (status) =>
      (await operator.get(`/operator/redemptions?status=${status}`)).body.items.map(({ id }) => id);
    expect((await listed('pending')).slice(-2)).toEqual([first.id, second.id]);
    await Promise.all([cancel(first), cancel(second)]);
    expect((await listed('cancelled')).slice(0, 2)).toEqual([second.id, first.id]);
  });

  test('a deleted account returns the stock of what was still pending', async () => {
    const { item, buyer, order } = await redeemed();
    await send(order);
    await buyer.post('/shop/redeem', { itemId: item.id });
    expect(await stockOf(item)).toBe(3);
    await buyer.delete('/account', {});
    expect(await stockOf(item)).toBe(4);
  });

  test('an order shows when its buyer joined, and how much of their writing is still up', async () => {
    const { buyer, order } = await redeemed();
    const write = async (path) => (await buyer.post(path, { text: 'Hello' })).body.id;
    await write(`/posts/${await write('/posts')}/comments`);
    await buyer.delete(`/posts/${await write('/posts')}`);
    const shown = (await operator.get('/operator/redemptions')).body.items.at(-1);
    expect(shown).toMatchObject({ id: order.id, postCount: 1, commentCount: 1 });
    expect(Date.now() - Date.parse(shown.joinedAt)).toBeLessThan(60_000);
  });
});

describe('items', () => {
  test('restocking keeps what was redeemed meanwhile, and stops at zero', async () => {
    const { item } = await redeemed();
    expect((await change(item, { stockChange: 10 })).body.stock).toBe(14);
    expect((await change(item, { stockChange: -15 })).body.stock).toBe(0);
  });

  test('a picture stays until it is replaced or removed, and is then deleted', async () => {
    const [first, second] = [await uploadPicture(operator), await uploadPicture(operator)];
    const item = await addItem(operator, { imageId: first.id });
    expect((await change(item, {})).body.imageUrl).toBe(first.url);
    expect((await change(item, { imageId: second.id })).body.imageUrl).toBe(second.url);
    expect((await server.guest.get(first.url)).status).toBe(404);
    expect((await change(item, { imageId: null })).body.imageUrl).toBeNull();
  });

  test('anyone can page through what is on offer, cheapest first', async () => {
    await server.db.run('UPDATE shop_items SET active = false');
    const costs = Array.from({ length: 25 }, (_, index) => 9 - (index % 3));
    await Promise.all(costs.map((costPoints) => addItem(operator, { costPoints })));
    const { body: first } = await server.guest.get('/shop/items');
    const { body: second } = await server.guest.get(`/shop/items?cursor=${first.nextCursor}`);
    const items = [...first.items, ...second.items];
    expect(items.map(({ costPoints }) => costPoints)).toEqual(costs.sort());
    expect(new Set(items.map(({ id }) => id)).size).toBe(25);
    expect(second.nextCursor).toBeNull();
  });
});
