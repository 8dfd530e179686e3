/** When the open app and the background task sync, and what they tell the user. */
import { act } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { followWhileClosed } from '@/background/family';
import { Button } from '@/components/ui/button';
import { useEraseDevice } from '@/hooks/erase/use-erase-device';
import { useUnsent } from '@/hooks/spaces/use-space';
import { useSpaceSync } from '@/hooks/spaces/use-space-sync';
import { accountRead, signedOut } from '@/stores/slices/account';
import { eventSaved } from '@/stores/slices/events';
import { spaceStarted } from '@/stores/spaces/start';

import { silent } from '../fakes/network';
import { LEAVE } from '../helpers/family';
import { aMember, signedIn } from '../helpers/online';
import { press, renderApp, sees, settle } from './render-app';

const EVENT = { ...LEAVE, soldierId: 'a', audience: 'family' };
const KEY = `event:${EVENT.id}`;

function Row() {
  return <Text>{useUnsent(EVENT) ?? 'sent'}</Text>;
}

function OpenApp() {
  useSpaceSync();
  return <Row />;
}

/** The server takes every change, and adds whatever the test has put in `incoming`. */
async function shared(screen) {
  const { device, store } = await renderApp({ index: screen }, signedIn());
  const incoming = { records: {}, news: [] };
  function accept({ data: { spaces } }) {
    const updates = spaces.map(({ seq, changes }) => {
      const [space] = store.getState().spaces.list;
      const sent = Object.fromEntries(changes.map(({ key, to }) => [key, to]));
      const records = { ...space.records, ...sent, ...incoming.records };
      return {
        ...space,
        seq: seq + 1,
        records,
        keys: Object.keys(records),
        news: incoming.news.splice(0),
        setbacks: [],
      };
    });
    return { updates, ended: [], lost: [], offer: null, waiting: [], unlinked: null };
  }
  device.network.routes['POST /sync'] = accept;

  async function does(step, ms?) {
    await act(async () => void step());
    await settle(ms);
  }
  const save = (...changes) => does(() => store.keeper.save(changes));
  await save(eventSaved(EVENT));
  await save(spaceStarted({ soldierId: 'a', role: 'partner', name: '민준' }));

  function heMovesIt() {
    const before = store.getState().spaces.list[0].records[KEY];
    const after = (incoming.records[KEY] = { ...before, start: '2025-06-01' });
    const by = { uid: 'him', displayName: 'Minjun' };
    incoming.news.push({ id: '1', key: KEY, at: '2025-05-06T03:00:00Z', by, before, after });
  }
  return { device, store, accept, does, save, heMovesIt };
}

test('a row says why its edit has not gone out, and the edit goes once it can', async () => {
  const { device, accept, does, save } = await shared(OpenApp);
  const { network } = device;
  sees('sent');
  await does(() => network.setOnline(false));
  await save(eventSaved({ ...EVENT, title: 'Busan' }));
  sees('offline');
  await save(signedOut());
  await does(() => network.setOnline(true));
  sees('signedOut');

  network.routes['POST /sync'] = silent();
  await save(accountRead(aMember()));
  sees('unreachable');
  await does(() => (network.routes['POST /sync'] = accept), 15_000);
  sees('sent');
});

test('erasing the device first sends what is unsent, and names it only if that fails', async () => {
  function Eraser() {
    const erase = useEraseDevice();
    return <Button label="Erase" onPress={() => erase('everything')} />;
  }
  const { device, does } = await shared(Eraser);
  await does(() => device.network.setOnline(false));
  await press('Erase');
  sees(/have not gone out/);
  await press('Keep it');

  await does(() => device.network.setOnline(true), 1000);
  await press('Erase');
  sees(/your account stays\.$/);
  expect(JSON.stringify(device.network.sent('POST /sync').at(-1).data)).toContain(KEY);
});

test('a notice on the socket brings the change, and a toast names it', async () => {
  const { device, store, does, heMovesIt } = await shared(OpenApp);
  heMovesIt();
  device.push.register('device');
  await does(() => device.push.emit({ type: 'space' }));
  expect(store.getState().events).toMatchObject([{ start: '2025-06-01' }]);
  sees('Minjun changed “Corporal leave”');
});

test('the background task sends the outbox, and announces what others changed', async () => {
  const { device, store, does, heMovesIt } = await shared(Row);
  device.notifications.status = 'granted';
  followWhileClosed(device);
  sees('sending');
  await does(() => device.backgroundTasks.run('family'));
  sees('sent');

  heMovesIt();
  await does(() => device.backgroundTasks.run('family'));
  expect(store.getState().events).toMatchObject([{ start: '2025-06-01' }]);
  expect(device.notifications.shown).toMatchObject([
    { body: 'Minjun changed “Corporal leave”', opens: { path: '/changes', soldierId: 'a' } },
  ]);
});
