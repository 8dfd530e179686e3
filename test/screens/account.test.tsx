import { Stack } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { AccountScreen } from '@/components/account/account-screen';
import { SignInScreen } from '@/components/account/sign-in-screen';
import { FeedScreen } from '@/components/community/feed-screen';
import { ConversationButton } from '@/components/letters/conversation-button';
import { useOnlineSync } from '@/hooks/account/use-online-sync';

import { fakeMedia } from '../fakes/media';
import { refused, silent } from '../fakes/network';
import { fakeSession } from '../fakes/session';
import { aMember, signedIn } from '../helpers/online';
import { UNLINKED } from '../helpers/replies';
import { openerOf, press, sees, settle } from './render-app';

function Layout() {
  useOnlineSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const ROUTES = {
  _layout: Layout,
  index: ConversationButton,
  community: FeedScreen,
  account: AccountScreen,
  'sign-in': SignInScreen,
};

const open = openerOf(ROUTES);

test('signing out works with the server down, and leaves nothing of the account', async () => {
  const { device, store } = await open('/account', signedIn({ 'GET /partner': UNLINKED }));
  sees('K7M2QX');
  await press('Sign out');
  sees('Sign out?');
  await press('Sign out');
  expect(await device.session.read()).toBeNull();
  expect([...device.storage.entries.values()].join()).not.toMatch(/K7M2QX|seoyeon/i);
  expect(store.getState().soldiers.list).toHaveLength(1);
});

test('an account that a phone’s backup brought without its token is signed out', async () => {
  await open('/account', signedIn({ 'GET /me': refused('signedOut') }), { session: fakeSession() });
  sees('This needs an account');
});

test('deleting the account wipes the device only when asked, and only once it is done', async () => {
  const media = fakeMedia({ 'voice.m4a': 'hello' });
  const { device, store } = await open('/account', signedIn(), { media });
  await press('Delete account');
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  await press(/Erase everything on this device/, 'checkbox');
  await press('Delete for good');
  expect(store.getState().soldiers.list).toHaveLength(1);

  device.network.routes['DELETE /account'] = null;
  await press('Delete for good');
  await settle();
  sees('Your account is deleted');
  expect(device.network.sent('DELETE /account')[1].data).toEqual({ deletePosts: false });
  expect(store.getState().soldiers.list).toEqual([]);
  expect(media.files.size).toBe(0);
});

describe('fault: a deletion whose reply is lost', () => {
  /** `afterwards` is what the server says of the account once it has been asked to delete it. */
  async function deleteAndWipe(afterwards) {
    const app = await open('/account', signedIn());
    const { routes } = app.device.network;
    routes['DELETE /account'] = () => {
      routes['GET /me'] = afterwards;
      return silent('timeout');
    };
    await press('Delete account');
    await press(/Erase everything on this device/, 'checkbox');
    await press('Delete for good');
    await settle();
    return app;
  }

  async function reconnect({ network }, me) {
    network.routes['GET /me'] = me;
    for (const online of [false, true]) act(() => network.setOnline(online));
    await settle();
    await settle();
  }

  test('wipes the device', async () => {
    const { store } = await deleteAndWipe(refused('signedOut'));
    sees('Your account is deleted');
    expect(store.getState().soldiers.list).toEqual([]);
  });

  test('wipes it once the server can be reached again', async () => {
    const { store, device } = await deleteAndWipe(silent());
    expect(store.getState().soldiers.list).toHaveLength(1);
    await reconnect(device, refused('signedOut'));
    expect(store.getState().soldiers.list).toEqual([]);
  });

  test('wipes nothing later on, if the account turned out to be there still', async () => {
    const { store, device } = await deleteAndWipe(silent());
    await reconnect(device, aMember());
    await reconnect(device, refused('signedOut'));
    sees('This needs an account');
    expect(store.getState().soldiers.list).toHaveLength(1);
  });
});
