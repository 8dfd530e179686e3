import { Stack } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { checkInboxWhileClosed } from '@/background/inbox';
import { AccountScreen } from '@/components/account/account-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { BookScreen } from '@/components/letters/book-screen';
import { ConversationScreen } from '@/components/letters/conversation-screen';
import { LetterScreen } from '@/components/letters/letter-screen';
import { WriteLetterScreen } from '@/components/letters/write-screen';
import { useOnlineSync } from '@/hooks/account/use-online-sync';
import { BLANK_CONVERSATION } from '@/lib/letters/conversations';

import { fakeDevice } from '../fakes/device';
import { refused } from '../fakes/network';
import { fakeNotifications } from '../fakes/notifications';
import { aPage, signedIn } from '../helpers/online';
import { press, renderApp, sees, settle, type } from './render-app';

function Layout() {
  useOnlineSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const AT = '2025-05-06T02:00:00.000Z';
const SENT = { mark: 1, mine: false, read: false, createdAt: AT };
const CHEER = { ...SENT, id: '2', kind: 'cheer', stickerId: 'moon', text: '잘 자' };
const LETTER = {
  ...SENT,
  id: '1',
  kind: 'letter',
  read: true,
  number: 37,
  state: 'opened',
  paper: 'ridge',
  seal: null,
  dischargeDate: '2025-09-03',
  text: '잘 지내?',
  photos: [],
};

function holding(messages, own = {}) {
  const { length } = messages;
  const him = { id: 'him', name: 'Minjun', hasAccount: true, spaceId: 'space', joined: true };
  const counts = { mark: length, messages: length, letters: length };
  return signedIn({
    'GET /cheers': { ...aPage([]), unread: 0 },
    'GET /conversations': { items: [{ ...BLANK_CONVERSATION, ...him, ...counts, ...own }] },
    'GET /conversations/him': aPage(messages),
  });
}

const ROUTES = {
  _layout: Layout,
  index: HomeScreen,
  account: AccountScreen,
  book: BookScreen,
  letter: LetterScreen,
  letters: ConversationScreen,
  'letter-write': WriteLetterScreen,
};

async function open(url, options) {
  const app = await renderApp(ROUTES, { url, ...options });
  await settle();
  return { ...app.device, ...app.device.network };
}

test('a cheer below the fold stays unread until it is scrolled into sight', async () => {
  let y = 2000;
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((report) => report(0, y, 300, 70));
  const { sent } = await open('/letters', holding([CHEER]));
  await settle(1000);
  sees('잘 자');
  expect(sent('POST /messages/read')).toEqual([]);
  y = 400;
  await settle(1000);
  expect(sent('POST /messages/read')).toMatchObject([{ data: { ids: ['2'] } }]);
});

test('past a limit or offline, the message says which and the draft is kept', async () => {
  const { routes, setOnline } = await open('/letters', holding([]));
  await press('Write a letter');
  type('Your letter', '가'.repeat(5001));
  await press('Send letter');
  sees(/up to 5,000 characters/);
  expect(screen.getByLabelText('Your letter').props.value).toHaveLength(5001);

  routes['POST /letters'] = refused('rateLimited');
  type('Your letter', '짧게 쓸게');
  await press('Send letter');
  sees(/100 letters a day/);
  act(() => setOnline(false));
  sees(/draft is kept on this device/);
  await press('Back');
  sees('짧게 쓸게');
});

test('a reader reports, deletes and blocks from the conversation', async () => {
  const { routes, sent } = await open('/letters', holding([CHEER, LETTER]));
  for (const call of ['POST /messages/1/report', 'DELETE /messages/2', 'PUT /blocks/him'])
    routes[call] = null;
  await press('More for letter 37');
  await press('Abuse', 'radio');
  await press('Report');
  expect(sent('POST /messages/1/report')).toMatchObject([{ data: { reason: 'abuse' } }]);
  for (const name of ['More for this cheer', 'Delete', 'Delete']) await press(name);
  expect(sent('DELETE /messages/2')).toHaveLength(1);
  for (const name of ['More for letter 37', 'Block Minjun', 'Block']) await press(name);
  expect(sent('PUT /blocks/him')).toHaveLength(1);
});

test('a writer edits a sealed letter under its own identity, and agrees to an earlier day', async () => {
  const seal = { until: 'discharge', day: '2025-09-03' };
  const own = { ...LETTER, mine: true, state: 'sealed', seal, draftId: 'first' };
  const { routes, sent } = await open('/letters', holding([own], { earlierDay: '2025-08-20' }));
  routes['POST /letters'] = own;
  await press('More for letter 37');
  await press('Edit');
  type('Your letter', '처음부터 다시 썼어');
  await press('Send changes');
  expect(sent('POST /letters')).toMatchObject([{ data: { draftId: 'first', seal } }]);
  await press('Open earlier');
  await press('Open earlier');
  expect(sent('POST /conversations/him/earlier')).toMatchObject([{ data: { day: '2025-08-20' } }]);
});

test('one letter prints for the post', async () => {
  const { printer } = await open('/letters', holding([LETTER]));
  await press(/잘 지내/);
  await press('Print for the post');
  expect(printer.printed).toMatchObject([
    { html: expect.stringMatching(/Letter 37.*D-120.*잘 지내/s) },
  ]);
});

test.each([
  ['on discharge day', '/', []],
  ['before an account is deleted', '/account', ['Delete account']],
])('the book is offered %s', async (_, url, way) => {
  const { printer } = await open(url, { ...holding([LETTER]), now: '2025-09-03T09:00:00+09:00' });
  for (const name of [...way, 'Make the book', 'Save as PDF']) await press(name);
  expect(printer.shared).toMatchObject([{ html: expect.stringMatching(/Our letters.*잘 지내/s) }]);
});

test('when a writer deletes their account, the reader is offered a book of the device’s copy', async () => {
  const { routes, push, printer } = await open('/', holding([LETTER]));
  routes['GET /conversations'] = { items: [] };
  act(() => push.emit({ type: 'conversation' }));
  await settle();
  for (const name of ['Make the book', 'Save as PDF']) await press(name);
  expect(printer.shared[0].html).toContain('잘 지내?');
});

test('the background check tells once of a letter, by its writer’s name alone', async () => {
  const notifications = fakeNotifications({ status: 'granted' });
  const device = fakeDevice({ ...holding([LETTER], { arrivedAt: AT }).device, notifications });
  checkInboxWhileClosed(device);
  await device.backgroundTasks.run('inbox');
  await device.backgroundTasks.run('inbox');
  expect(notifications.shown).toMatchObject([
    { title: 'A letter from Minjun has come', body: 'Tap to see it.' },
  ]);
});
