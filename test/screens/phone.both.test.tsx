/** The whole app on the real device services. Only native modules and the server stand in. */
import { filesOnPhone, phone } from '../helpers/native-modules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { checkInboxWhileClosed } from '@/background/inbox';
import { device as services } from '@/device';
import { koreanDay } from '@/lib/dates/day';

import { M4A } from '../fakes/audio';
import { fakeNetwork } from '../fakes/network';
import { fakePush } from '../fakes/push';
import { RECORDS, SEALED } from '../helpers/backups';
import { aMember, aPage } from '../helpers/online';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { APP } from './app-routes';
import { appBecomes } from './app-state';
import { press, renderApp, sees, settle, type } from './render-app';

const REMINDERS = { enabled: true, topics: ['leave'], leadDays: [1], hour: 19 };
const onPhone = (routes) => ({ ...services, network: fakeNetwork(routes), push: fakePush() });
const widgets = () => JSON.stringify(phone.widgets);

/** Background work loads, finds the photo and draws the widgets, each a render after the last. */
async function catchUp() {
  for (let render = 0; render < 3; render++) await settle(500);
}

async function open(url, saved, device = onPhone()) {
  const app = await renderApp(APP, { url, saved, device });
  await catchUp();
  return app;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  phone.keychain.clear();
  phone.delivered = [];
});

test('erasing, offline, leaves no entry, file, key, widget or notification', async () => {
  const device = onPhone();
  device.network.setOnline(false);
  await device.session.write('token');
  await device.storage.write([['majung.newestCheer', '7']]);
  await device.documents.make('all.majung', async (append) => append(Uint8Array.of(1)));
  const photo = await device.media.keep(Uint8Array.of(1), 'jpg');
  const { events, soldiers } = RECORDS;
  const saved = {
    ...SEALED,
    soldiers,
    events,
    reminders: REMINDERS,
    widgets: [{ ...RECORDS.widgets[0], photo }],
    account: { me: aMember() },
  };
  await open('/settings', saved, device);
  phone.delivered.push({ identifier: 'cheer-7' });
  expect([phone.keychain.size, phone.waiting.size]).not.toContain(0);
  expect(widgets()).toContain('민준');

  await press(/^Erase everything on this device/);
  await press('Erase everything');
  await catchUp();

  sees('Everything on this device is erased');
  expect(screen).toHavePathname('/onboarding');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(filesOnPhone()).toEqual([]);
  expect([...phone.keychain, ...phone.waiting, ...phone.delivered]).toEqual([]);
  expect(widgets()).not.toMatch(/민준|D-120|\.jpg/);
});

test('a reminder is scheduled, and a tap on it opens its soldier', async () => {
  const list = [aSoldier(), aSoldier({ id: 'b', nickname: '도윤' })];
  const events = [{ ...RECORDS.events[0], soldierId: 'b' }];
  const { store } = await open('/more', {
    soldiers: { list, activeId: 'a' },
    events,
    reminders: REMINDERS,
  });
  const [request] = phone.waiting.values();
  expect(koreanDay(request.trigger.date)).toBe('2025-05-21');

  act(() => phone.tapListeners.forEach((tapped) => tapped({ notification: { request } })));
  await settle();
  expect(screen).toHavePathname('/timeline');
  expect(store.getState().soldiers.activeId).toBe('b');
});

test('the day has turned when the phone wakes, though no timer ran', async () => {
  await open('/', withSoldier());
  expect(screen.getByTestId('remaining-days')).toHaveTextContent(/^120/);
  await appBecomes('background');
  jest.setSystemTime(new Date('2025-05-08T00:00:01+09:00'));
  await appBecomes('active');
  expect(screen.getByTestId('remaining-days')).toHaveTextContent(/^118/);
  await catchUp();
  expect(widgets()).toContain('118m');
  expect(widgets()).not.toContain('120m');
});

test('the background task raises a cheer once, and the opened app does not again', async () => {
  const me = aMember({ partnerUid: 'partner' });
  const cheer = { id: '7', fromName: 'Minjun', stickerId: 'heart', text: '보고 싶어', read: false };
  const device = onPhone({ 'GET /me': me, 'GET /cheers': { ...aPage([cheer]), unread: 1 } });
  await device.session.write('token');
  checkInboxWhileClosed(device);
  const wake = phone.tasks.get('inbox');

  expect([await wake(), await wake()]).toEqual(['success', 'success']);
  expect(device.network.sent('GET /cheers')[0].headers.Authorization).toBe('Bearer token');
  await open('/more', { ...withSoldier(), account: { me } }, device);
  expect(phone.delivered).toMatchObject([
    { content: { body: '보고 싶어', data: { path: '/cheers' } } },
  ]);
});

test('an interrupted recording says so and goes on, and one that the system ends is kept', async () => {
  const { store, device } = await open('/call', withSoldier());
  await press('Record a memo');
  phone.recorder.pause();
  await settle(300);
  sees('Interrupted');
  await press('Resume');
  await settle(300);
  sees('Recording now');

  await phone.recorder.stop();
  await settle(300);
  expect(phone.recorder.released).toBe(true);
  type('Minutes', '5');
  await press('Save');
  const kept = await device.media.open(store.getState().calls[0].audioName);
  expect([...(await kept.read(0, 100))]).toEqual([...M4A]);
});

test('the app switcher is kept from the period note and its form, and from nothing else', async () => {
  await open('/notes?tab=calls', { ...withSoldier(), ...SEALED });
  expect(phone.shielded).toBe(false);
  await press('Period', 'tab');
  expect(phone.shielded).toBe(true);
  await press('Log by date');
  expect(phone.shielded).toBe(true);
  await press('Back');
  act(() => router.navigate('/more'));
  await settle();
  expect(phone.shielded).toBe(false);
});

test('a form keeps the field in focus clear of the keyboard and of the footer on it', async () => {
  await open('/call', withSoldier());
  const room = () =>
    screen.UNSAFE_root.find(({ props }) => props.keyboardShouldPersistTaps && props.bottomOffset)
      .props.bottomOffset;
  const bare = room();
  fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: { layout: { height: 80 } },
  });
  expect(room()).toBe(bare + 80);
});
