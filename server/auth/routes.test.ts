import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/lib/dates/day';
import { apiClient, freshEmail } from '../../test/server/client';
import { everythingStored } from '../../test/server/database';
import { testServer } from '../../test/server/harness';

const server = testServer();
const MINUTE = 60_000;

const request = (email, language?) =>
  apiClient(server.url).post('/auth/request-code', { email, language });
const verify = (email, code) => apiClient(server.url).post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email) {
  expect((await request(email)).status).toBe(204);
  return server.mail.lastTo(email).code;
}

test('a mailed code signs in once, even when it is sent twice at the same moment', async () => {
  const email = freshEmail();
  const code = await mailedCode(email);
  const answers = await Promise.all([verify(email, code), verify(email, code)]);
  expect(answers.map((each) => each.status).sort()).toEqual([200, 401]);

  const { token, user } = answers.find((each) => each.status === 200).body;
  expect(user).toMatchObject({
    email,
    points: 0,
    partnerUid: null,
    termsAccepted: false,
    operator: false,
  });
  expect(user.displayName).toMatch(/^마중\d{4}$/);
  expect((await apiClient(server.url, token).get('/me')).body).toEqual(user);
});

test('the mail is in the language asked for', async () => {
  const email = freshEmail();
  await request(email, 'en');
  expect(server.mail.lastTo(email).text).toContain('within 10 minutes');
  await request(email, 'ko');
  expect(server.mail.lastTo(email).subject).toBe('[마중] 로그인 코드');
});

test('case, spaces and full-width characters do not matter', async () => {
  const { uid } = await server.signIn('typed@example.com');
  await request(' Typed @Example.COM\u200b\n');
  const { code } = server.mail.lastTo('typed@example.com');
  const answer = await verify('ＴＹＰＥＤ＠example.com', ` ${code.slice(0, 3)} ${code.slice(3)} `);
  expect(answer.body.user.uid).toBe(uid);
});

test.each(['nobody', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'no mail goes to %j',
  async (email) => {
    const sent = server.mail.caught.length;
    expect((await request(email)).body.error.fields).toEqual({ email: 'badEmail' });
    expect(server.mail.caught).toHaveLength(sent);
  }
);

test('known and unknown addresses get the same answers', async () => {
  const answersFor = async (email) =>
    [
      await verify(email, '123456'),
      await request(email),
      await verify(email, otherThan(server.mail.lastTo(email).code)),
    ].map(({ status, body }) => ({ status, body }));
  expect(await answersFor((await server.member()).email)).toEqual(await answersFor(freshEmail()));
});

test('a code lasts ten minutes, and opens only its own address', async () => {
  const [early, late] = [freshEmail(), freshEmail()];
  server.clock.set(new Date());
  const codes = [await mailedCode(early), await mailedCode(late)];
  expect((await verify(freshEmail(), codes[0])).code).toBe('wrongCode');
  server.clock.advance(10 * MINUTE - 1);
  expect((await verify(early, codes[0])).status).toBe(200);
  server.clock.advance(1);
  expect(await verify(late, codes[1])).toMatchObject({ status: 401, code: 'wrongCode' });
});

test('fault: after a lost reply the same attempt can use its code again, and no other', async () => {
  const email = freshEmail();
  const code = await mailedCode(email);
  const send = (attempt) => server.guest.post('/auth/verify', { email, code, attempt });
  const lost = await send('first-attempt');
  for (const other of ['other-attempt', undefined])
    expect((await send(other)).code).toBe('wrongCode');
  const { token } = (await send('first-attempt')).body;
  expect((await apiClient(server.url, token).get('/me')).body).toEqual(lost.body.user);
});

test('fault: a mailbox that SMTP rejects with 550 is a problem of the address', async () => {
  const { body } = await request('kim@nowhere.invalid');
  expect(body.error).toMatchObject({ code: 'invalid', fields: { email: 'noSuchMailbox' } });
});

test('a session ends after 90 days unused, and lasts while it is used', async () => {
  const [used, unused] = [await server.member(), await server.member()];
  server.clock.advance(89 * DAY_MS);
  await used.get('/me');
  server.clock.advance(2 * DAY_MS);
  expect((await used.get('/me')).status).toBe(200);
  expect((await unused.get('/me')).code).toBe('signedOut');
});

test('signing out ends that session and forgets its push token', async () => {
  const phone = await server.signIn();
  const desktop = await server.signIn(phone.email);
  await phone.put('/push', { token: 'token-of-the-phone' });
  expect(await everythingStored(server.db)).toContain('token-of-the-phone');

  expect((await phone.post('/auth/signout')).status).toBe(204);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await desktop.get('/me')).status).toBe(200);
  expect(await everythingStored(server.db)).not.toContain('token-of-the-phone');
});

test('codes and tokens are neither stored nor logged, and addresses and positions are not logged', async () => {
  const user = await server.signIn();
  const code = await mailedCode(user.email);
  await user.get('/weather?lat=37.61&lng=127.02');
  await user.get('/f/a-family-token');

  const stored = await everythingStored(server.db);
  const logged = server.logs.join('');
  expect(logged).toContain('"route":"/auth/verify","status":200');
  for (const secret of [user.token, code]) {
    expect(stored).not.toContain(`"${secret}"`);
    expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
  }
  expect(logged).not.toMatch(new RegExp(`"[^":]*\\b${code}\\b`));
  for (const secret of [user.token, '@', '37.61', 'a-family-token'])
    expect(logged).not.toContain(secret);
});
