import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/lib/dates/day';
import { linkPartners } from '../../test/server/client';
import { waitingForLocks } from '../../test/server/database';
import { eventually, testServer } from '../../test/server/harness';

const server = testServer();

const statusOf = async (user) => (await user.get('/partner')).body;
const ask = async (asker, asked) =>
  asker.post('/partner/link', { code: (await statusOf(asked)).code });
const confirm = (user, asker) => user.post('/partner/confirm', { uid: asker.uid });

test("one side enters the other's code, and the other sees who asks and confirms", async () => {
  const [asker, asked] = [
    await server.member({ displayName: '곰신' }),
    await server.member({ displayName: '군화' }),
  ];
  const { linkCode } = (await asked.get('/me')).body;
  const typed = ` ${linkCode.slice(0, 3)}-${linkCode.slice(3)} `.toLowerCase();

  const waiting = (await asker.post('/partner/link', { code: typed })).body;
  expect(waiting).toMatchObject({ partner: null, incoming: [] });
  expect(waiting.outgoing).toEqual({ expiresAt: expect.any(String) });
  expect((await statusOf(asked)).incoming).toMatchObject([{ uid: asker.uid, displayName: '곰신' }]);

  expect((await asked.post('/partner/confirm')).body.partner.uid).toBe(asker.uid);
  expect(await statusOf(asker)).toMatchObject({
    partner: { uid: asked.uid, displayName: '군화' },
    outgoing: null,
  });
  expect((await statusOf(asked)).code).not.toBe(linkCode);
});

test('only the one who was asked can confirm', async () => {
  const [asker, asked, stranger] = await server.members(3);
  await ask(asker, asked);
  for (const [user, other] of [
    [asker, asked],
    [asker, asker],
    [stranger, asker],
    [asked, stranger],
  ]) {
    expect((await confirm(user, other)).code).toBe('noLinkRequest');
  }
  await stranger.post('/partner/decline', { uid: asker.uid });
  expect((await confirm(asked, asker)).status).toBe(200);
});

test('a request can be declined or withdrawn', async () => {
  const [asker, asked] = await server.members(2);
  await ask(asker, asked);
  await asked.post('/partner/decline', { uid: asker.uid });
  expect((await statusOf(asker)).outgoing).toBeNull();

  await ask(asker, asked);
  await asker.delete('/partner');
  expect((await confirm(asked, asker)).code).toBe('noLinkRequest');
});

test('codes and requests expire after a week', async () => {
  const [asker, asked] = await server.members(2);
  const { code } = await statusOf(asked);
  await ask(asker, asked);
  server.clock.advance(7.1 * DAY_MS);
  expect((await confirm(asked, asker)).code).toBe('noLinkRequest');
  expect((await asker.post('/partner/link', { code })).code).toBe('unknownLinkCode');
  expect((await ask(asker, asked)).status).toBe(200);
});

test('calls at the same moment show the same new code', async () => {
  const user = await server.member();
  const statuses = await Promise.all(Array.from({ length: 6 }, () => statusOf(user)));
  expect([...new Set(statuses.map(({ code }) => code))]).toEqual([
    expect.stringMatching(/^[A-Z2-9]{6}$/),
  ]);
});

test('fault: link codes guessed in a loop are refused after five tries, even the right one', async () => {
  const [guesser, target] = await server.members(2);
  for (let guess = 0; guess < 5; guess++) {
    expect((await guesser.post('/partner/link', { code: `00000${guess}` })).code).toBe(
      'unknownLinkCode'
    );
  }
  expect((await ask(guesser, target)).code).toBe('rateLimited');
  expect((await statusOf(target)).incoming).toEqual([]);
});

test('nobody links with themselves or takes a second partner, and either side unlinks alone', async () => {
  const [first, second, third] = await server.members(3);
  expect((await ask(third, third)).code).toBe('ownLinkCode');
  await linkPartners(first, second);
  expect((await ask(third, first)).code).toBe('alreadyLinked');
  expect((await ask(first, third)).code).toBe('alreadyLinked');

  await second.delete('/partner');
  expect((await statusOf(first)).partner).toBeNull();
  await linkPartners(third, first);
});

test('confirmations at the same moment leave one whole link', async () => {
  const [first, middle, last] = await server.members(3);
  await ask(first, middle);
  await ask(middle, last);
  const answers = await Promise.all([confirm(middle, first), confirm(last, middle)]);
  expect(answers.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4]);

  const { partner } = await statusOf(middle);
  const [chosen, other] = partner.uid === first.uid ? [first, last] : [last, first];
  expect((await statusOf(chosen)).partner.uid).toBe(middle.uid);
  expect(await statusOf(other)).toMatchObject({ partner: null, outgoing: null, incoming: [] });
});

test('with two requests waiting, a confirmation must name one', async () => {
  const [first, second, asked] = await server.members(3);
  await ask(first, asked);
  await ask(second, asked);
  expect((await asked.post('/partner/confirm')).body.error.fields).toEqual({ uid: 'required' });
  expect((await confirm(asked, first)).body).toMatchObject({
    partner: { uid: first.uid },
    incoming: [],
  });
});

test('blocking a partner ends the link, and stops further requests', async () => {
  const [blocker, blocked] = await server.members(2);
  await linkPartners(blocker, blocked);
  await blocker.put(`/blocks/${blocked.uid}`);
  expect((await statusOf(blocked)).partner).toBeNull();
  expect((await ask(blocked, blocker)).code).toBe('unknownLinkCode');
});

test('a request that is being made as its asker is blocked does not stay', async () => {
  const [asker, asked, earlier] = await server.members(3);
  await ask(asker, earlier);
  let asking, blocking;
  await server.db.transaction(async (db) => {
    // Holds the request up after it has been checked against the blocks.
    await db.run('SELECT FROM link_requests WHERE from_id = $1 FOR UPDATE', [asker.uid]);
    asking = ask(asker, asked);
    await eventually(() => waitingForLocks(server.db)).toBe(1);
    blocking = asked.put(`/blocks/${asker.uid}`);
    await eventually(() => waitingForLocks(server.db)).toBe(2);
  });
  await Promise.all([asking, blocking]);
  expect((await statusOf(asked)).incoming).toEqual([]);
});
