import { router, Stack } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { checkInboxWhileClosed } from '@/background/inbox';
import { AccountScreen } from '@/components/account/account-screen';
import { SignInScreen } from '@/components/account/sign-in-screen';
import { CheerButton } from '@/components/cheers/cheer-button';
import { CheersScreen } from '@/components/cheers/cheers-screen';
import { FeedScreen } from '@/components/community/feed-screen';
import { PostScreen } from '@/components/community/post-screen';
import { WriteScreen } from '@/components/community/write-screen';
import { useOnlineSync } from '@/hooks/account/use-online-sync';

import { scriptedPush } from '../../dev/scripted-push';
import { fakeDevice } from '../fakes/device';
import { fakeMedia } from '../fakes/media';
import { fakeNetwork, refused, silent } from '../fakes/network';
import { fakeNotifications } from '../fakes/notifications';
import { fakeSession } from '../fakes/session';
import { aMember, aPage, signedIn } from '../helpers/online';
import { press, renderApp, sees, settle, type } from './render-app';

function Layout() {
  useOnlineSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const ROUTES = {
  _layout: Layout,
  index: CheerButton,
  community: FeedScreen,
  'post/[id]': PostScreen,
  write: WriteScreen,
  cheers: CheersScreen,
  account: AccountScreen,
  'sign-in': SignInScreen,
};

const AT = '2025-05-06T02:00:00.000Z';
const MINJUN = { uid: '22222222-2222-4222-8222-222222222222', displayName: 'Minjun' };
const UNLINKED = { partner: null, code: 'K7M2QX', codeExpiresAt: AT, outgoing: null, incoming: [] };

const aWriting = (id, text) => ({
  id,
  text,
  authorUid: MINJUN.uid,
  authorName: 'Minjun',
  createdAt: AT,
});
const aPost = (id, text) => ({ ...aWriting(id, text), imageUrl: null, commentCount: 0 });
const aCheer = (id, text = '') => ({
  id,
  text,
  stickerId: 'moon',
  fromName: 'Minjun',
  createdAt: AT,
});
const anInbox = (...cheers) => ({
  ...aPage(cheers),
  unread: cheers.filter(({ read }) => !read).length,
});

async function open(url, { saved, device }, own = {}) {
  const app = await renderApp(ROUTES, { url, saved, device: { ...device, ...own } });
  await settle();
  return app;
}

async function change(happen) {
  act(() => void happen());
  await settle();
}

test('writing leads through sign-in and the terms, and asks before naming a unit', async () => {
  const me = aMember({ termsAccepted: false });
  const network = fakeNetwork({
    'GET /posts': aPage([]),
    'GET /me': me,
    'POST /auth/verify': ({ data }) =>
      data.code === '123456' ? { token: 'fresh-token', user: me } : refused('wrongCode'),
    'PATCH /me': ({ data }) => Object.assign(me, data),
    'POST /images': { id: 'photo' },
    'POST /posts': ({ data }) => {
      network.routes['GET /posts'] = aPage([aPost('1', data.text)]);
      return { earned: 5 };
    },
  });
  const { device } = await open('/community', { device: { network } });
  sees('No posts yet');
  await press('Write');
  await press('Sign in');
  type('Email', me.email);
  await press('Send me a code');
  sees(/could not be reached/);

  network.routes['POST /auth/request-code'] = null;
  await press('Send me a code');
  type('Six-digit code', '654321');
  await settle();
  sees(/wrong or has expired/);
  type('Six-digit code', '123 456');
  await settle();
  await press('I accept the terms');

  type('Your post', '3사단으로 갔어요');
  await press('Add a photo');
  await press('Post');
  await press('Edit');
  expect(network.sent('POST /posts')).toEqual([]);
  type('Your post', '자대에 갔어요');
  await press('Post');
  sees('자대에 갔어요');
  sees('Posted. You earned 5 points');
  expect(network.sent('POST /posts')).toMatchObject([{ data: { imageId: 'photo' } }]);
  expect(await device.session.read()).toBe('fresh-token');
  expect([...device.storage.entries.values()].join()).not.toMatch(/fresh-token|kept-1/);
});

test('fault: 3 MB of posts leave the profile readable after a restart, and the feed offline', async () => {
  const text = '가'.repeat(1000);
  const network = fakeNetwork({
    'GET /posts': ({ params: { cursor } }) => {
      const first = Number(cursor ?? 1);
      const posts = Array.from({ length: 100 }, (_, index) => aPost(`${first + index}`, text));
      return aPage(posts, first < 900 ? `${first + 100}` : null);
    },
  });
  const { view, device } = await open('/community', { device: { network } });
  while (screen.queryByLabelText('Show more')) await press('Show more');
  expect(network.sent('GET /posts')).toHaveLength(10);
  expect(Buffer.byteLength([...device.storage.entries.values()].join())).toBeLessThan(700_000);

  view.unmount();
  network.setOnline(false);
  const { store } = await open('/community', { saved: {}, device });
  expect(store.getState().soldiers.list).toHaveLength(1);
  sees(/You are offline.*last saved copy/);
  expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
  fireEvent.press(screen.getAllByTestId('post')[0]);
  await settle();
  sees(text);
});

test('a comment outlives a fault and the screen, and is shown though its page is far off', async () => {
  const { device } = await open(
    '/post/7',
    signedIn({
      'GET /posts/7': ({ params }) =>
        params.cursor
          ? silent()
          : { post: aPost('7', 'Halfway'), comments: aPage([aWriting('1', 'Yay')], '1') },
      'POST /posts/7/comments': refused('serverFault'),
    })
  );
  type('Comment', 'Well done');
  await press('Send');
  sees('The server has a problem. Try again shortly.');

  await change(() => router.replace('/'));
  await change(() => router.push('/post/7'));
  device.network.routes['POST /posts/7/comments'] = { ...aWriting('99', 'Well done'), earned: 1 };
  await press('Send');
  sees('Well done');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  const [first, second] = device.network.sent('POST /posts/7/comments');
  expect(second).toEqual(first);
});

test('a suspension and then an ended session close the composer, and keep its draft', async () => {
  const { device, store } = await open(
    '/write',
    signedIn({ 'POST /posts': refused('suspended'), 'GET /cheers': anInbox(aCheer('1')) })
  );
  device.network.routes['GET /me'] = aMember({ suspended: true });
  type('Your post', 'Still waiting');
  await press('Post');
  sees(/cannot post or send cheers/);

  device.network.routes['GET /me'] = device.network.routes['GET /cheers'] = refused('signedOut');
  await change(() => device.push.emit({ type: 'signedOut' }));
  sees('This needs an account');
  expect(store.getState()).toMatchObject({ draft: { text: 'Still waiting' }, cache: [] });
  expect(device.push.token).toBeNull();
});

test('a link request is announced and accepted, and cheers then go both ways', async () => {
  const { device } = await open(
    '/',
    signedIn({ 'GET /partner': { ...UNLINKED, incoming: [MINJUN] }, 'GET /cheers': anInbox() })
  );
  const { routes, sent } = device.network;
  sees('Minjun asks to link with you');
  await press('Open');
  routes['GET /partner'] = routes['POST /partner/confirm'] = { ...UNLINKED, partner: MINJUN };
  await press('Accept');
  await press('Turn on');

  routes['POST /cheers'] = aCheer('1');
  await press('Stay safe', 'radio');
  await press('Send');
  expect(sent('POST /cheers')).toMatchObject([{ data: { stickerId: 'clover', text: '' } }]);

  routes['GET /cheers'] = anInbox(aCheer('2'));
  await change(() => device.push.emit({ type: 'cheer', cheer: aCheer('2') }));
  expect(device.notifications.shown).toMatchObject([{ body: 'Sleep well' }]);
  sees('Unread');
  await press('Back');
  expect(sent('POST /cheers/read')).toMatchObject([{ data: { upTo: '2' } }]);
});

test('without permission to notify, a scripted cheer is told inside the app', async () => {
  await open('/', signedIn(), { push: scriptedPush() });
  await settle(3000);
  sees('군화 sent you a cheer');
});

test('the background check raises each unread cheer once, oldest first', async () => {
  const network = fakeNetwork();
  const notifications = fakeNotifications({ status: 'granted' });
  const device = fakeDevice({ network, notifications });
  const check = (answer) => {
    network.routes['GET /cheers'] = answer;
    return device.backgroundTasks.run('inbox');
  };
  checkInboxWhileClosed(device);
  await check(anInbox(aCheer('9')));
  expect(network.sent('GET /cheers')).toEqual([]);

  await device.session.write('token');
  const earlier = [aCheer('10', 'b'), aCheer('9', 'a'), { ...aCheer('8'), read: true }];
  expect(await check(silent())).toBe(false);
  expect(await check(anInbox(...earlier))).toBe(true);
  await check(anInbox(aCheer('11', 'c'), ...earlier));
  expect(notifications.shown.map(({ body }) => body)).toEqual(['a', 'b', 'c']);
});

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
  sees('Your account is deleted');
  expect(device.network.sent('DELETE /account')[1].data).toEqual({ deletePosts: false });
  expect(store.getState().soldiers.list).toEqual([]);
  expect(media.files.size).toBe(0);
});
