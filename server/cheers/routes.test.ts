import * as v from 'valibot';
import { expect, test } from 'vitest';

import { newCheerSchema } from '../../src/lib/api/cheers';
import { PUSH_SIGNED_OUT } from '../../src/lib/api/push';
import { allPages, linkPartners } from '../../test/server/client';
import { eventually, testServer } from '../../test/server/harness';
import { listen } from '../../test/server/push';

const server = testServer();

const cheer = (user, text?, headers?) =>
  user.post('/cheers', { stickerId: 'heart', text }, headers);

async function couple() {
  const pair = await server.members(2);
  await linkPartners(pair[0], pair[1]);
  return pair;
}

test("a cheer reaches the partner's devices once and nobody else's, and lies unread in the inbox", async () => {
  const [sender, receiver] = await couple();
  const stranger = await server.member();
  const [phone, desktop, overhearing] = await Promise.all(
    [receiver, receiver, stranger].map(({ token }) => listen(server.url, { token }))
  );

  const sent = await cheer(sender, '오늘도 힘내!', { 'Idempotency-Key': 'one-cheer' });
  await cheer(sender, '오늘도 힘내!', { 'Idempotency-Key': 'one-cheer' });
  expect(sent.body).toMatchObject({
    fromUid: sender.uid,
    toUid: receiver.uid,
    text: '오늘도 힘내!',
    read: false,
  });
  expect((await receiver.get('/cheers')).body).toEqual({
    items: [sent.body],
    nextCursor: null,
    unread: 1,
  });
  for (const user of [sender, stranger]) expect((await user.get('/cheers')).body.items).toEqual([]);

  await sender.delete('/partner');
  for (const { messages } of [phone, desktop]) {
    await eventually(() => messages).toEqual([
      { type: 'ready' },
      { type: 'cheer', cheer: sent.body },
      { type: 'partner' },
    ]);
  }
  expect(overhearing.messages).toEqual([{ type: 'ready' }]);
  expect((await cheer(sender)).code).toBe('notLinked');
});

test('a cheer that was meant for a former partner does not reach the new one', async () => {
  const [[sender, former], next] = [await couple(), await server.member()];
  await sender.delete('/partner');
  await linkPartners(sender, next);
  const to = ({ uid }) => sender.post('/cheers', { stickerId: 'heart', toUid: uid });
  expect([(await to(former)).code, (await to(next)).status]).toEqual(['notLinked', 201]);
  expect((await next.get('/cheers')).body.unread).toBe(1);
});

test('the inbox pages newest first, and only its owner marks it read, up to a cheer', async () => {
  const [sender, receiver] = await couple();
  const ids = [];
  for (let count = 0; count < 22; count++) ids.unshift((await cheer(sender)).body.id);

  await sender.post('/cheers/read', { upTo: ids[0] });
  expect((await receiver.get('/cheers')).body.unread).toBe(22);
  await receiver.post('/cheers/read', { upTo: ids[1] });
  expect((await receiver.get('/cheers')).body.unread).toBe(1);
  expect((await allPages(receiver, '/cheers')).flat()).toMatchObject(
    ids.map((id, index) => ({ id, read: index > 0 }))
  );
});

test('fault: app and server count a cheer that ends in a family emoji alike', async () => {
  const [sender] = await couple();
  const family = '👨‍👩‍👧‍👦';
  const [fits, over] = ['가'.repeat(53) + family, '가'.repeat(59) + family];

  expect(v.safeParse(newCheerSchema, { stickerId: 'heart', text: fits }).success).toBe(true);
  expect((await cheer(sender, fits)).body.text).toBe(fits);

  expect(v.safeParse(newCheerSchema, { stickerId: 'heart', text: over }).issues).toMatchObject([
    { message: 'tooLong:60' },
  ]);
  expect(await cheer(sender, over)).toMatchObject({
    status: 400,
    body: { error: { fields: { text: 'tooLong:60' } } },
  });
});

test("signing out closes that session's socket, and deleting the account closes the rest", async () => {
  const phone = await server.member();
  const desktop = await server.signIn(phone.email);
  const [onPhone, onDesktop] = await Promise.all(
    [phone, desktop].map(({ token }) => listen(server.url, { token }))
  );

  await phone.post('/auth/signout');
  expect(await onPhone.closed).toBe(PUSH_SIGNED_OUT);
  await linkPartners(await server.member(), desktop);
  await eventually(() => onDesktop.messages).toContainEqual({ type: 'partner' });

  await desktop.delete('/account');
  expect(await onDesktop.closed).toBe(PUSH_SIGNED_OUT);
});

test.each([
  ['an unknown token', { token: 'unknown' }, PUSH_SIGNED_OUT],
  ['no token', {}, 1008],
  ['text that is not JSON', 'hello', 1008],
  ['an oversized message', 'x'.repeat(2000), 1009],
])('the push channel closes on %s', async (_, hello, code) => {
  const { messages, closed } = await listen(server.url, hello);
  expect(await closed).toBe(code);
  expect(messages).toEqual([]);
});

test('one account holds at most twenty sockets', async () => {
  const { token } = await server.member();
  const sockets = await Promise.all(
    Array.from({ length: 22 }, () => listen(server.url, { token }))
  );
  expect(sockets.filter(({ messages }) => messages.length > 0)).toHaveLength(20);
});
