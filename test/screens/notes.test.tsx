import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { CallScreen } from '@/components/calls/call-screen';
import { CycleScreen } from '@/components/cycle/cycle-screen';
import { SettingsScreen } from '@/components/more/settings-screen';
import { NotesScreen } from '@/components/notes/notes-screen';
import { callRemoved, callSaved } from '@/stores/slices/calls';
import { periodSaved } from '@/stores/slices/cycle';

import { M4A } from '../fakes/audio';
import { fakeStorage } from '../fakes/storage';
import { aCall, SEALED } from '../helpers/backups';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { appBecomes } from './app-state';
import { press, renderApp, sees, settle, type } from './render-app';

const ROUTES = {
  index: () => null,
  notes: NotesScreen,
  call: CallScreen,
  cycle: CycleScreen,
  settings: SettingsScreen,
};
const open = (url, saved = {}, more = {}) =>
  renderApp(ROUTES, { url, saved: { ...withSoldier(), ...saved }, ...more });
const predicts = (day) => expect(screen.getByTestId('next-period')).toHaveTextContent(day);

async function flip(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await settle();
}

async function go(path) {
  act(() => router.navigate(path));
  await settle();
}

/** A save that reaches the store under an open form, as another window's does. */
const savedElsewhere = (store, action) => act(() => store.keeper.save([action]));

test('with several soldiers, Notes says whose calls these are', async () => {
  const list = [aSoldier(), aSoldier({ id: 'b', nickname: '도윤' })];
  await open('/notes?tab=calls', { soldiers: { list, activeId: 'b' } });
  sees(/^도윤 · /);
  await press('Period', 'tab');
  expect(screen.queryByText(/도윤/)).toBeNull();
});

describe('the call note', () => {
  test('a call takes a short date as the last such day, and its length from one tap', async () => {
    const { store } = await open('/call');
    type('Date', '12월 9일');
    type('Time', '');
    type('Minutes', '7');
    await press('1h', 'radio');
    await press('Save');
    expect(store.getState().calls).toMatchObject([{ at: '2024-12-09', durationSec: 3600 }]);
  });

  test('saving a length keeps the memo that another window saved', async () => {
    const { store } = await open('/call?id=c1', { calls: [aCall()] });
    await savedElsewhere(store, callSaved(aCall({ memo: 'From the other window' })));
    await press('10m', 'radio');
    await press('Save');
    expect(store.getState().calls).toEqual([
      aCall({ memo: 'From the other window', durationSec: 600 }),
    ]);
  });

  test('a call that another window deleted is not saved, and its text stays', async () => {
    const { store } = await open('/call?id=c1', { calls: [aCall()] });
    type('Memo', 'Still here');
    await savedElsewhere(store, callRemoved('c1'));
    await press('Save');
    expect(store.getState().calls).toEqual([]);
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Still here');
  });

  test('a memo and a recording outlast refused saves, then play, delete and come back', async () => {
    const { device, store } = await open('/notes?tab=calls');
    sees('No calls logged yet');
    await press('Log a call');
    type('Minutes', '75');
    type('Memo', '보고 싶다');
    await press('Record a memo');

    jest.spyOn(device.media, 'keep').mockRejectedValueOnce(new Error('full'));
    await press('Save');
    sees(/recording could not be stored/);
    jest.spyOn(device.storage, 'write').mockRejectedValueOnce(new Error('full'));
    await press('Save');
    sees(/Not saved\. Free some storage/);
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('보고 싶다');
    expect(store.getState().calls).toEqual([]);

    await press('Save');
    sees('1 call · 1h 15m');
    sees('보고 싶다');
    await press(/^Listen/);
    expect(device.audio.played).toEqual(['file:///media/kept-1.m4a']);

    await press(/보고 싶다/);
    await press('Delete this call');
    sees('No calls logged yet');
    await press('Undo');
    expect(store.getState().calls).toMatchObject([{ memo: '보고 싶다', audioName: 'kept-1.m4a' }]);
  });

  test('a denied microphone leaves attaching and saving alone', async () => {
    const { device, store } = await open('/call');
    device.audio.allowed = false;
    await press('Record a memo');
    sees(/microphone is not allowed/);
    device.documents.chosen = { name: 'not-downloaded.m4a', bytes: Buffer.alloc(0) };
    await press('Attach a file');
    sees(/Download it to this device/);
    device.documents.chosen = { name: '통화 녹음', bytes: M4A };
    await press('Attach a file');
    type('Minutes', '3');
    await press('Save');
    expect(store.getState().calls).toMatchObject([{ durationSec: 180, audioName: 'kept-1.m4a' }]);
  });

  test('leaving in the middle of a recording asks, and frees the microphone', async () => {
    const { device } = await open('/notes?tab=calls');
    await press('Log a call');
    await press('Record a memo');
    await press('Back');
    expect(device.audio.recording).toBe(true);
    await press('Discard');
    expect(device.audio.recording).toBe(false);
  });
});

describe('the period note', () => {
  test('a long gap is asked about, and the answer moves the prediction', async () => {
    const starts = ['2027-01-01', '2027-01-29', '2027-03-26'];
    const cycle = { entries: starts.map((start) => ({ id: start, start })), locked: false };
    await open('/notes?tab=cycle', { cycle }, { now: '2027-05-25T12:00:00' });
    sees(/log it for a new prediction/);
    await press('Log by date');
    type('First day', '2027.04.23');
    type('Last day', '2027.04.22');
    await press('Save');
    sees('The last day is before the first.');
    type('Last day', '');
    await press('Save');
    predicts('2027.05.30');
    sees(/is 56 days/);
    await press('I missed one');
    predicts('2027.05.21');
  });

  test('a locked note opens for its owner only, and locks again in the background', async () => {
    const { device } = await open('/notes?tab=cycle', SEALED);
    await flip('Lock this note');
    await appBecomes('inactive');
    expect(screen.queryByTestId('next-period')).toBeNull();
    await appBecomes('background');
    await appBecomes('active');
    device.unlock.owner = false;
    await press('Unlock');
    sees('This note is locked');
    device.unlock.owner = true;
    await press('Unlock');
    predicts('2025.05.21');
  });

  test('a locked note stays open for its own form, and locks on going elsewhere', async () => {
    await open('/notes?tab=cycle', { cycle: { ...SEALED.cycle, locked: true } });
    await press('Unlock');
    await press('Log by date');
    expect(screen.getByLabelText('First day')).toBeOnTheScreen();
    await press('Back');
    predicts('2025.05.21');

    await press('Calls', 'tab');
    await press('Period', 'tab');
    await press('Unlock');
    await go('/settings');
    await press('Back');
    sees('This note is locked');
  });

  test('two taps on "Started today" leave one period under way, over a leave and a pass', async () => {
    const event = { soldierId: 'a', title: '' };
    const events = [
      { ...event, id: 'l', type: 'leave', title: 'Spring leave', start: '2025-05-07' },
      {
        ...event,
        id: 'p',
        type: 'daypass',
        title: 'Town',
        start: '2025-04-26',
        repeat: { weeks: 2 },
      },
    ];
    const { store } = await open('/notes?tab=cycle', { events });
    await press('Started today');
    // The second tap finds no button that would end it.
    expect(screen.queryByRole('button', { name: /(Started|Ended) today/ })).toBeNull();
    expect(store.getState().cycle.entries).toEqual([
      { id: expect.any(String), start: '2025-05-06' },
    ]);
    sees(/May overlap Spring leave/);
    sees(/May overlap Town/);
  });

  test('a start that another window has just logged is not logged again', async () => {
    const { store } = await open('/notes?tab=cycle');
    const theirs = { id: 'theirs', start: '2025-05-06' };
    void store.keeper.save([periodSaved(theirs)]);
    await press('Started today');
    expect(store.getState().cycle.entries).toEqual([theirs]);
  });

  test('a short first day is the last such day, and keeps the end that another window saved', async () => {
    const { store } = await open('/cycle?id=p1', SEALED);
    await savedElsewhere(store, periodSaved({ id: 'p1', start: '2025-04-23', end: '2025-04-28' }));
    type('First day', '4/22');
    await press('Save');
    expect(store.getState().cycle.entries).toEqual([
      { id: 'p1', start: '2025-04-22', end: '2025-04-28' },
    ]);
  });

  test('a soldier has the tab once it is switched on, or has an entry', async () => {
    const tab = () => screen.queryByRole('tab', { name: 'Period' });
    const soldier = withSoldier({ version: 'soldier' });
    await open('/notes?tab=calls', soldier);
    expect(tab()).toBeNull();
    await go('/settings');
    await flip('Use the period note');
    await press('Back');
    expect(tab()).toBeOnTheScreen();

    screen.unmount();
    await open('/notes?tab=calls', { ...soldier, ...SEALED });
    expect(tab()).toBeOnTheScreen();
  });

  test('a missing key is explained, and starting afresh keeps the old entry', async () => {
    const storage = fakeStorage({ 'majung:cycle': 'another key:00' });
    await open('/notes?tab=cycle', {}, { device: { storage } });
    sees(/no key that fits/);
    await press('Set aside and go on');
    await press('Set aside');
    await press('Started today');
    sees('Period day 1');
    expect(storage.entries.get('majung:cycle')).toBe('another key:00');
  });

  test('a parent is led away from its address', async () => {
    await open('/cycle?id=p1', { ...withSoldier({ version: 'parent' }), ...SEALED });
    expect(screen).toHavePathname('/notes');
    expect(screen.queryByText(/period/i)).toBeNull();
  });
});
