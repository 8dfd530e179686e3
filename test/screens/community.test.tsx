import { router, Stack } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { SignInScreen } from '@/components/account/sign-in-screen';
import { ActivityScreen } from '@/components/community/activity-screen';
import { EditScreen } from '@/components/community/edit-screen';
import { FeedScreen } from '@/components/community/feed-screen';
import { PostScreen } from '@/components/community/post-screen';
import { WriteScreen } from '@/components/community/write-screen';
import { ConversationButton } from '@/components/letters/conversation-button';
import { useOnlineSync } from '@/hooks/account/use-online-sync';
import { useNoticeAlerts } from '@/hooks/community/use-notice-alerts';
import { accountRead } from '@/stores/slices/account';

import { fakeNetwork, refused, silent } from '../fakes/network';
import { aMember, aPage, signedIn } from '../helpers/online';
import { aCheer, anInbox, AT, MINJUN } from '../helpers/replies';
import { change, openerOf, press, sees, settle, type } from './render-app';

function Layout() {
  useOnlineSync();
  useNoticeAlerts();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const ROUTES = {
  _layout: Layout,
  index: ConversationButton,
  community: FeedScreen,
  'post/[id]': PostScreen,
  'post/edit': EditScreen,
  activity: ActivityScreen,
  write: WriteScreen,
  'sign-in': SignInScreen,
};

const aWriting = (id, text) => ({
  id,
  text,
  authorUid: MINJUN.uid,
  authorName: 'Minjun',
  createdAt: AT,
});
const aPost = (id, text) => ({ ...aWriting(id, text), imageUrl: null, commentCount: 0 });
const aComment = (id, text, rest = {}) => ({ ...aWriting(id, text), postId: '7', ...rest });
const aThread = (...comments) => ({ post: aPost('7', 'Halfway'), comments: aPage(comments) });
const draftIds = ({ network }, name = 'POST /posts') =>
  network.sent(name).map(({ data }) => data.draftId);

const open = openerOf(ROUTES);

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
      network.routes['GET /posts'] = ({ params }) =>
        aPage(params.view ? [] : [aPost('1', data.text)]);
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
  expect(network.sent('POST /posts')).toMatchObject([
    { data: { imageId: 'photo', anonymous: true, board: 'partners', badge: null } },
  ]);
  expect(await device.session.read()).toBe('fresh-token');
  expect([...device.storage.entries.values()].join()).not.toMatch(/fresh-token|kept-1/);
});

test('fault: 3 MB of posts leave the profile readable after a restart, and the feed offline', async () => {
  const text = '가'.repeat(1000);
  const network = fakeNetwork({
    'GET /posts': ({ params: { cursor, view } }) => {
      if (view) return aPage([]);
      const first = Number(cursor ?? 1);
      const posts = Array.from({ length: 100 }, (_, index) => aPost(`${first + index}`, text));
      return aPage(posts, first < 900 ? `${first + 100}` : null);
    },
  });
  const { view, device } = await open('/community', { device: { network } });
  while (screen.queryByLabelText('Show more')) await press('Show more');
  expect(network.sent('GET /posts')).toHaveLength(11);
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

test('fault: a comment keeps its identity over a lost reply and a restart, and is shown though its page is far off', async () => {
  const { view, device } = await open(
    '/post/7',
    signedIn({
      'GET /posts/7': ({ params }) =>
        params.cursor
          ? silent()
          : { post: aPost('7', 'Halfway'), comments: aPage([aComment('1', 'Yay')], '1') },
    })
  );
  await press('Reply');
  type('Comment', 'Wel done');
  await press('Send');

  view.unmount();
  await open('/post/7', { saved: {}, device });
  sees('Replying to Minjun');
  device.network.routes['POST /posts/7/comments'] = { ...aComment('99', 'Well done'), earned: 0 };
  type('Comment', 'Well done');
  await press('Send');
  sees('Well done');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  const [first, second] = device.network.sent('POST /posts/7/comments');
  expect(first.data).toMatchObject({ draftId: expect.any(String), parentId: '1', anonymous: true });
  expect(second.data).toEqual({ ...first.data, text: 'Well done' });
});

test('fault: a form reopened during a slow send sends the same draft, and empties when that is done', async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const { device, store } = await open('/community', signedIn({ 'POST /posts': () => slow }));
  await press('Write');
  type('Your post', 'Slowly');
  for (const name of ['Post', 'Back', 'Write', 'Post', 'Back', 'Write']) await press(name);
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Slowly');

  await change(() => answer({ ...aPost('1', 'Slowly'), earned: 5 }));
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
  expect(draftIds(device)).toEqual([expect.any(String), draftIds(device)[0]]);
  expect(store.getState().draft.unsent).toEqual([]);
});

test('once a lost post is known to have arrived, a mended text updates it and a new text does not', async () => {
  const { device } = await open('/write', signedIn());
  device.network.routes['GET /me/posts'] = () =>
    aPage([{ ...aPost('1', 'He calld today'), draftId: draftIds(device)[0] }]);
  type('Your post', 'He calld today');
  await press('Post');
  sees(/already posted/);
  for (const text of ['He called today', 'What should I pack?']) {
    type('Your post', text);
    await press('Post');
  }
  const [first, mended, other] = draftIds(device);
  expect([mended === first, other === first]).toEqual([true, false]);
});

test('fault: typing in two post forms loses neither text', async () => {
  const { view, device } = await open('/write', signedIn());
  type('Your post', 'In the first');
  await change(() => router.push('/write'));
  type('Your post', 'In the second');
  await settle();

  view.unmount();
  await open('/write', { saved: {}, device });
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('In the first');
  await press('In the second');
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('In the second');
  sees('In the first');
});

test('fault: a draft outlives a suspension and a session, but never passes to another account', async () => {
  const { device, store } = await open(
    '/write',
    signedIn({ 'POST /images': refused('suspended'), 'GET /cheers': anInbox(aCheer('1')) })
  );
  const { routes } = device.network;
  async function signIn(me) {
    routes['GET /me'] = me;
    await device.session.write('another');
    await change(() => store.dispatch(accountRead(me)));
  }
  routes['GET /me'] = aMember({ suspended: true });
  type('Your post', 'Still waiting');
  await press('Add a photo');
  await press('Post');
  expect(screen.queryByLabelText('Your post')).toBeNull();

  routes['GET /me'] = aMember();
  await change(() => device.push.emit({ type: 'account' }));
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Still waiting');

  routes['GET /me'] = refused('signedOut');
  await change(() => device.push.emit({ type: 'signedOut' }));
  sees('This needs an account');
  expect(store.getState().cache).toEqual([]);
  expect(device.push.token).toBeNull();

  await signIn(aMember());
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Still waiting');
  await signIn(aMember(MINJUN));
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
  expect([...device.storage.entries.values()].join()).not.toMatch(/Still waiting|kept-1/);
});

test('the feed drops a deleted post, refreshes on return, and opens the soldier’s own intake', async () => {
  const posts = [aPost('7', 'Soon gone')];
  const feed = ({ params }) => aPage(params.view || params.board ? [] : posts);
  const { device } = await open(
    '/community',
    signedIn({ 'GET /posts': feed, 'GET /posts/7': refused('notFound') })
  );
  device.network.routes['GET /posts'] = silent();
  await press(/Soon gone/);
  await press('Back');
  expect(screen.queryByText('Soon gone')).toBeNull();

  await press('Write');
  posts[0] = aPost('8', 'Just in');
  device.network.routes['GET /posts'] = feed;
  await press('Back');
  sees('Just in');

  await press('Same intake', 'tab');
  await press('Write');
  type('Your post', 'Hello, all');
  await press(/Show the badge/, 'checkbox');
  await press(/Write anonymously/, 'checkbox');
  await press('Post');
  expect(device.network.sent('POST /posts')).toMatchObject([
    { data: { board: 'army-2024-03', badge: 'partner.corporal', anonymous: false } },
  ]);
});

test('a like shows at once and is taken back if it fails, and a reply keeps its place without its comment', async () => {
  let answer;
  const reply = aComment('2', 'Agreed', { parentId: '1', likeCount: 2 });
  await open(
    '/post/7',
    signedIn({
      'GET /posts/7': aThread(reply),
      'PUT /comments/2/like': () => new Promise((resolve) => (answer = resolve)),
    })
  );
  sees(/This comment was deleted/);
  await press('2 likes', 'checkbox');
  sees('3 likes');
  await change(() => answer(silent()));
  sees('2 likes');
});

test('my writing says why a post is hidden, and edits only what was changed or deletes it', async () => {
  const hiding = { by: 'operator', reasons: ['security'] };
  const post = { ...aPost('7', 'Too much'), board: 'questions', mine: true, hidden: true, hiding };
  const { device } = await open(
    '/activity',
    signedIn({
      'GET /me/posts': aPage([post]),
      'GET /posts/7': { ...aThread(), post },
      'PATCH /posts/7': post,
      'DELETE /posts/7': null,
    })
  );
  await press('Posts', 'tab');
  sees(/operator has hidden this.*Military security/);
  for (const name of [/Too much/, 'Options for your post', 'Edit']) await press(name);
  type('Your post', 'Less');
  await press('Save');
  expect(device.network.sent('PATCH /posts/7').map(({ data }) => data)).toEqual([{ text: 'Less' }]);

  device.network.routes['GET /me/posts'] = aPage([]);
  for (const name of ['Delete', 'Delete']) await press(name);
  sees('You have not posted yet');
});
