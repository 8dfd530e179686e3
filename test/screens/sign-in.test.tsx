import { screen } from 'expo-router/testing-library';

import { SignInScreen } from '@/components/account/sign-in-screen';
import { GamesScreen } from '@/components/games/games-screen';
import { ShopScreen } from '@/components/shop/shop-screen';

import { fakeNetwork, refused, silent } from '../fakes/network';
import { digToTheEnd, runOf } from '../helpers/games';
import { aMember, aPage } from '../helpers/online';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, sees, settle, type } from './render-app';

const ROUTES = {
  index: () => null,
  'games/index': GamesScreen,
  shop: ShopScreen,
  'sign-in': SignInScreen,
};
const ME = aMember();
const RUN = runOf(digToTheEnd(1));
const POST_SCORE = /^Post .+ to the leaderboard/;

async function open(url, routes = {}, saved = {}) {
  const network = fakeNetwork({
    'POST /auth/request-code': null,
    'POST /auth/verify': { token: 'token', user: ME },
    'GET /scores/dig': { top: [], own: null, players: 0 },
    'POST /scores': { ...ME, place: 1, score: RUN.score },
    ...routes,
  });
  const games = { playing: {}, best: { dig: RUN } };
  const app = await renderApp(ROUTES, {
    url,
    saved: { ...withSoldier(), games, ...saved },
    device: { network },
  });
  await settle();
  return app;
}

async function giveEmail(button = 'Send me a code') {
  type('Email', ME.email);
  await press(button);
}

async function giveCode() {
  type('Six-digit code', '123456');
  await settle();
  await settle();
}

test('fault: a score that was posted signed out is posted once a new user has a name', async () => {
  const { device } = await open('/games', {
    'POST /auth/verify': { token: 'token', user: { ...ME, displayName: '마중3532' } },
    'PATCH /me': ({ data }) =>
      data.displayName === '운영자'
        ? refused('invalid', { fields: { displayName: 'staffName' } })
        : ME,
  });
  await press(POST_SCORE);
  await giveEmail();
  await giveCode();
  type('Name', '운영자');
  await press('Continue');
  sees(/taken for the operator/);
  expect(device.network.sent('POST /scores')).toEqual([]);

  type('Name', 'Seoyeon');
  await press('Continue');
  await settle();
  expect(screen).toHavePathname('/games');
  expect(device.network.sent('POST /scores')).toHaveLength(1);
});

test('what was asked for is dropped when sign-in is left', async () => {
  const { store } = await open('/games');
  await press(POST_SCORE);
  await press('Back');
  expect(store.getState().account).toEqual({ me: null });
});

test('fault: after a lost reply and a reload, the same code signs in and the chosen item opens', async () => {
  const item = { id: '1', name: 'Coffee', costPoints: 20, stock: 3, active: true, imageUrl: null };
  const shelf = { 'GET /shop/items': aPage([item]) };
  const before = await open('/shop', { ...shelf, 'POST /auth/verify': silent('timeout') });
  await press(/Coffee/);
  await giveEmail();
  await giveCode();
  const { account } = before.store.getState();
  before.view.unmount();

  const after = await open('/sign-in', shelf, { account });
  await giveCode();
  await settle();
  sees('Redeem this item?');
  const [lost, repeated] = [before, after].map(
    ({ device }) => device.network.sent('POST /auth/verify')[0].data
  );
  expect(repeated).toEqual({ ...lost, attempt: expect.stringMatching(lost.attempt) });
});

test('"I have a code" sends no mail, and a mailbox that does not exist is named at its field', async () => {
  const noMailbox = refused('invalid', { fields: { email: 'noSuchMailbox' } });
  const { device } = await open('/sign-in', { 'POST /auth/request-code': noMailbox });
  await giveEmail();
  sees(/Check the address/);
  await giveEmail('I have a code');
  expect(screen.getByLabelText('Six-digit code')).toBeOnTheScreen();
  expect(device.network.sent('POST /auth/request-code')).toHaveLength(1);
});
