import { Stack } from 'expo-router';

import { checkInboxWhileClosed } from '@/background/inbox';
import { AccountScreen } from '@/components/account/account-screen';
import { ConversationButton } from '@/components/letters/conversation-button';
import { CheersScreen } from '@/components/letters/conversation-screen';
import { useOnlineSync } from '@/hooks/account/use-online-sync';

import { scriptedPush } from '../../dev/scripted-push';
import { fakeDevice } from '../fakes/device';
import { fakeNetwork, silent } from '../fakes/network';
import { fakeNotifications } from '../fakes/notifications';
import { signedIn } from '../helpers/online';
import { aCheer, anInbox, MINJUN, UNLINKED } from '../helpers/replies';
import { change, openerOf, press, sees, settle } from './render-app';

function Layout() {
  useOnlineSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const ROUTES = {
  _layout: Layout,
  index: ConversationButton,
  cheers: CheersScreen,
  account: AccountScreen,
};

const open = openerOf(ROUTES);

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
  await press('Back');
  sees('Read your new cheer');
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

test('fault: after a lost reply, the same cheer to a new partner is a new write', async () => {
  const { device } = await open(
    '/cheers',
    signedIn({ 'GET /partner': { ...UNLINKED, partner: MINJUN }, 'GET /cheers': anInbox() })
  );
  const { routes, sent } = device.network;
  await press('Send');
  await press('Send');
  routes['GET /partner'] = { ...UNLINKED, partner: { uid: 'another', displayName: 'Jiho' } };
  await change(() => device.push.emit({ type: 'partner' }));
  await press('Send');
  const keys = sent('POST /cheers').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2]);
});
