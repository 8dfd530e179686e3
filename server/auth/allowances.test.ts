import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/lib/dates/day';
import { apiClient, freshEmail } from '../../test/server/client';
import { testServer } from '../../test/server/harness';

const MINUTE = 60_000;

// In place of SMTP, which would take most of the time of these many sign-ins.
const codes = new Map();
const server = testServer({
  mailer: {
    async send({ to, text }) {
      if (to.startsWith('down')) return { ok: false, problem: 'unconfirmed', cause: undefined };
      codes.set(to, text.match(/\d{6}/)[0]);
      return { ok: true };
    },
  },
});

function network(headers = {}) {
  const { post } = apiClient(server.url);
  const verify = (email, code) => post('/auth/verify', { email, code }, headers);
  return {
    ask: (email) => post('/auth/request-code', { email }, headers),
    verify,
    guess: (email) => verify(email, codes.get(email) === '000000' ? '000001' : '000000'),
  };
}

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, at) => call(at)));
const withStatus = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;

test('fault: any number sign in from one address, since only unused codes count against it', async () => {
  const carrier = network();
  await times(8, async () => {
    expect((await carrier.ask(`down${freshEmail()}`)).code).toBe('mailUnavailable');
    for (const email of Array.from({ length: 8 }, freshEmail)) {
      await carrier.ask(email);
      expect((await carrier.verify(email, codes.get(email))).status).toBe(200);
    }
  });
  expect(withStatus(await times(305, () => carrier.ask(freshEmail())), 204)).toBe(300);
});

test('fault: a stranger who asks and guesses until refused leaves the owner able to sign in', async () => {
  const [owner, stranger, email] = [network(), network(), freshEmail()];
  await owner.ask(email);
  const earlier = codes.get(email);
  while ((await stranger.ask(email)).status === 204) await times(5, () => stranger.guess(email));
  expect((await stranger.verify(email, earlier)).status).not.toBe(200);

  expect((await owner.verify(email, earlier)).status).toBe(200);
  await owner.ask(email);
  expect((await network().verify(email, codes.get(email))).status).toBe(200);
});

test('guesses at one address stop at 100 a day, from however many networks', async () => {
  const [owner, email] = [network(), freshEmail()];
  await owner.ask(email);
  expect(withStatus(await times(105, () => network().guess(email)), 401)).toBe(100);
  await owner.ask(email);
  expect((await owner.verify(email, codes.get(email))).code).toBe('rateLimited');

  server.clock.advance(DAY_MS);
  await owner.ask(email);
  expect((await owner.verify(email, codes.get(email))).status).toBe(200);
});

test('more live codes do not make more guesses', async () => {
  const email = freshEmail();
  await times(4, () => network().ask(email));
  expect(withStatus(await times(30, () => network().guess(email)), 401)).toBe(25);
});

test.each([
  [4, 200],
  [5, 401],
])(
  'after %i wrong tries at once, the right code gets %i, and a new code works',
  async (tries, status) => {
    const [phone, email] = [network(), freshEmail()];
    await phone.ask(email);
    await times(tries, () => phone.guess(email));
    expect((await phone.verify(email, codes.get(email))).status).toBe(status);
    await phone.ask(email);
    expect((await phone.verify(email, codes.get(email))).status).toBe(200);
  }
);

test('a mailbox is sent five codes an hour for one network, and 25 in all', async () => {
  const phone = network();
  server.clock.set(new Date());
  expect(withStatus(await times(8, (at) => phone.ask(`kim+${at}@example.com`)), 204)).toBe(5);
  expect(withStatus(await times(30, () => network().ask('kim@example.com')), 204)).toBe(20);

  server.clock.advance(20 * MINUTE);
  const refused = await phone.ask('kim@example.com');
  expect(refused.body.error).toMatchObject({ code: 'rateLimited', retryAfter: 40 * 60 });
  expect(refused.headers.get('Retry-After')).toBe('2400');
  server.clock.advance(40 * MINUTE);
  expect((await phone.ask('kim@example.com')).status).toBe(204);
});

test('a network is the address that the proxy saw, with its whole IPv6 prefix', async () => {
  const email = freshEmail();
  const from = async (hops) => (await network({ 'X-Forwarded-For': hops }).ask(email)).status;
  await times(5, (at) => from(`192.0.2.${at}, 2001:db8:aaaa:1::${at}`));
  expect(await from('192.0.2.200, 2001:db8:aaaa:1::ffff')).toBe(429);
  expect(await from('2001:db8:aaaa:2::1')).toBe(204);
});
