import { describe, expect, test, vi } from 'vitest';

import { fakeNetwork, refused, silent } from '../../../test/fakes/network';
import { fakeSession } from '../../../test/fakes/session';
import { type ApiRequest, callApi } from './call';

function connect(routes: object) {
  const services = { network: fakeNetwork(routes), session: fakeSession('first') };
  const signedOut = vi.fn();
  return {
    ...services,
    signedOut,
    call: (request: ApiRequest) => callApi(services, request, signedOut),
  };
}

describe('a 401', () => {
  test('ends the session whose token it carried', async () => {
    const { call, network, session, signedOut } = connect({ 'GET /me': refused('signedOut') });
    expect((await call({ url: '/me' })).error?.code).toBe('signedOut');
    expect(network.sent('GET /me')[0].headers).toEqual({ Authorization: 'Bearer first' });
    expect(await session.read()).toBeNull();
    expect(signedOut).toHaveBeenCalledOnce();
  });

  test('for a wrong sign-in code, which carries no token, ends nothing', async () => {
    const { call, network, session } = connect({ 'POST /auth/verify': refused('wrongCode') });
    await call({ method: 'POST', url: '/auth/verify', anonymous: true });
    expect(network.sent('POST /auth/verify')[0].headers).not.toHaveProperty('Authorization');
    expect(await session.read()).toBe('first');
  });

  test('signs the app out after the background check has cleared the token', async () => {
    const { call, network, session, signedOut } = connect({ 'GET /me': refused('signedOut') });
    await callApi({ network, session }, { url: '/me' });
    await call({ url: '/me' });
    expect(signedOut).toHaveBeenCalledOnce();
  });

  test('that arrives late leaves a newer session alone', async () => {
    const { call, session, signedOut } = connect({
      'POST /cheers': () => session.write('second').then(() => refused('signedOut')),
    });
    await call({ method: 'POST', url: '/cheers' });
    expect(await session.read()).toBe('second');
    expect(signedOut).not.toHaveBeenCalled();
  });
});

test('what was read for one account is read again for the next', async () => {
  const { call, session } = connect({
    'GET /cheers': ({ headers }) => session.write('second').then(() => headers),
  });
  expect((await call({ url: '/cheers' })).data).toEqual({ Authorization: 'Bearer second' });
});

test('a write keeps its key through lost replies and faults, until it succeeds', async () => {
  const answers = [silent('timeout'), refused('serverFault'), { id: '1' }, { id: '2' }];
  const { call, network } = connect({ 'POST /posts': () => answers.shift() });
  const codes = [];
  while (answers.length) {
    codes.push((await call({ method: 'POST', url: '/posts', data: { text: 'Hi' } })).error?.code);
  }
  expect(codes).toEqual(['timeout', 'serverFault', undefined, undefined]);
  const keys = network.sent('POST /posts').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 0, 3]);
});

test('only a device without a network is called offline, and it sends nothing', async () => {
  const { call, network } = connect({ 'GET /deals': '<html>Sign in to this Wi-Fi</html>' });
  expect(await call({ url: '/deals' })).toEqual({ error: { code: 'unreachable' } });
  network.setOnline(false);
  expect(await call({ url: '/deals' })).toEqual({ error: { code: 'offline' } });
  expect(network.sent('GET /deals')).toHaveLength(1);
});
