/** Servers, database connections, SMTP and the weather source are taken away while users write. */
import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { startMailCatcher } from '../dev/mail-catcher';
import { administer } from '../dev/postgres';
import { apiClient, freshEmail, linkPartners } from '../test/server/client';
import { unbalancedUsers } from '../test/server/database';
import { eventually, testServer } from '../test/server/harness';
import { listen } from '../test/server/push';
import { startWeatherSource } from '../test/server/weather';

const server = testServer();
const [USERS, ROUNDS, STOCK, STARTING_POINTS, COST] = [6, 6, 100, 100, 2];

const cutConnections = () =>
  administer((admin) =>
    admin.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND application_name = 'majung'`,
      [server.database.name]
    )
  );

const alterDatabase = (change) =>
  administer((admin) => admin.query(`ALTER DATABASE ${server.database.name} ${change}`));
const allowConnections = (allowed) => alterDatabase(`ALLOW_CONNECTIONS ${allowed}`);

/**
 * Users post, comment and redeem at `url`, and `strike` comes in the middle of it. Every write that
 * was not acknowledged is then sent again, as the app would, to the address that `strike` gives.
 */
async function expectWritesToSurvive(url, strike) {
  const operator = await server.member({ operator: true });
  const item = (
    await operator.post('/operator/items', { name: 'Coffee', costPoints: COST, stock: STOCK })
  ).body;
  const thread = (await operator.post('/posts', { text: 'A thread' })).body;
  const kinds = [
    { table: 'posts', path: '/posts', body: { text: 'A post' } },
    { table: 'comments', path: `/posts/${thread.id}/comments`, body: { text: 'A comment' } },
    { table: 'redemptions', path: '/shop/redeem', body: { itemId: item.id } },
  ];
  const users = await server.members(USERS, { points: STARTING_POINTS });
  const send = (to, { token, path, body, key }) =>
    apiClient(to, token).post(path, body, { 'Idempotency-Key': key });

  const [acknowledged, unanswered] = [[], []];
  let struck;
  const writeAll = async ({ token }, kind) => {
    for (let round = 0; round < ROUNDS; round++) {
      const write = { ...kind, token, key: randomUUID() };
      const answer = await send(url, write).catch(() => ({ status: 'lost' }));
      expect([201, 503, 'lost']).toContain(answer.status);
      if (answer.status === 201) acknowledged.push({ ...write, id: answer.body.id });
      else unanswered.push(write);
      if (acknowledged.length >= 10) struck ??= strike();
    }
  };
  await Promise.all(users.flatMap((user) => kinds.map((kind) => writeAll(user, kind))));
  const recovered = await struck;

  expect(unanswered.length).toBeGreaterThan(0);
  for (const { table, id } of acknowledged) {
    expect(await server.db.run(`SELECT FROM ${table} WHERE id = $1`, [id])).toBe(1);
  }
  expect(await unbalancedUsers(server.db)).toEqual([]);

  const retries = await Promise.all(unanswered.map((write) => send(recovered, write)));
  expect(retries.filter(({ status }) => status !== 201)).toEqual([]);
  for (const user of users) {
    expect((await user.get('/me')).body.points).toBe(STARTING_POINTS + ROUNDS * (5 + 1 - COST));
  }
  expect((await operator.get(`/posts/${thread.id}`)).body.post.commentCount).toBe(USERS * ROUNDS);
  expect((await operator.get(`/operator/items/${item.id}`)).body.stock).toBe(
    STOCK - USERS * ROUNDS
  );
}

test('fault: a server killed in the middle of writes loses none and repeats none', async () => {
  const doomed = await server.spawn();
  await expectWritesToSurvive(doomed.url, async () => {
    await doomed.stop('SIGKILL');
    return (await server.spawn()).url;
  });
});

test('fault: database connections cut in the middle of writes lose none and repeat none', async () => {
  await expectWritesToSurvive(server.url, async () => {
    await cutConnections();
    return server.url;
  });
});

test('fault: without its database a server answers 503, and afterwards cheers cross processes again', async () => {
  const [sender, receiver] = await server.members(2);
  await linkPartners(sender, receiver);
  const other = await server.spawn();
  const connect = () => listen(other.url, { token: receiver.token });
  const expectCheerOn = async ({ messages }) => {
    const { body } = await sender.post('/cheers', { stickerId: 'salute' });
    await eventually(() => messages).toEqual([{ type: 'ready' }, { type: 'cheer', cheer: body }]);
  };
  let channel = await connect();
  await expectCheerOn(channel);

  await allowConnections(false);
  onTestFinished(() => allowConnections(true));
  await cutConnections();
  expect(await channel.closed).toBe(1013);
  // Neither may look like an ended session, at which the app would sign the user out.
  expect(await (await connect()).closed).toBe(1013);
  for (const path of ['/health', '/me']) {
    expect(await apiClient(other.url, receiver.token).get(path)).toMatchObject({
      status: 503,
      code: 'unavailable',
    });
  }

  await allowConnections(true);
  await eventually(async () => (channel = await connect()).messages).toEqual([{ type: 'ready' }]);
  await expectCheerOn(channel);
});

test('fault: while SMTP is down sign-in says so, and afterwards nobody is locked out', async () => {
  const [waiting, retrying] = [freshEmail(), freshEmail()];
  const request = (email) => server.guest.post('/auth/request-code', { email });
  const verify = (email, mail) =>
    server.guest.post('/auth/verify', { email, code: mail.lastTo(email).code });
  await request(waiting);

  await server.mail.stop();
  for (const email of [waiting, ...Array(8).fill(retrying)]) {
    expect(await request(email)).toMatchObject({ status: 503, code: 'mailUnavailable' });
  }
  expect((await verify(waiting, server.mail)).status).toBe(200);
  expect(server.logs.join('')).toContain('mail could not be sent');
  expect(server.logs.join('')).not.toContain(retrying);

  const restarted = await startMailCatcher({ port: server.mail.port });
  onTestFinished(restarted.stop);
  await request(retrying);
  expect((await verify(retrying, restarted)).status).toBe(200);
});

test('fault: while the weather source is down only uncached weather fails, and it comes back', async () => {
  const source = await startWeatherSource();
  const user = apiClient(
    (await server.spawn({ WEATHER_URL: source.url })).url,
    (await server.member()).token
  );
  const weatherAt = (lat) => user.get(`/weather?lat=${lat}&lng=127`);
  const { body: cached } = await weatherAt(37.6);

  await source.stop();
  expect(await weatherAt(38.1)).toMatchObject({ status: 503, code: 'weatherUnavailable' });
  expect(await weatherAt(37.6)).toMatchObject({ status: 200, body: cached });
  expect((await user.post('/posts', { text: 'A post' })).status).toBe(201);

  onTestFinished((await startWeatherSource(source.port)).stop);
  expect((await weatherAt(38.1)).body).toMatchObject({ tempC: 3, condition: 'clear' });
});

test('fault: a database that has turned read-only is an outage, which ends when it takes writes', async () => {
  const user = await server.member();
  const post = async () => (await user.post('/posts', { text: 'A post' })).status;
  await alterDatabase('SET default_transaction_read_only = on');
  onTestFinished(() => alterDatabase('RESET ALL'));
  await cutConnections();
  await eventually(() => server.db.one('SHOW transaction_read_only').catch(String)).toEqual({
    transaction_read_only: 'on',
  });
  expect(await post()).toBe(503);

  await alterDatabase('RESET ALL');
  await eventually(post).toBe(201);
});
