import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { CallScreen } from '@/components/calls/call-screen';
import { CycleScreen } from '@/components/cycle/cycle-screen';
import { NotesScreen } from '@/components/notes/notes-screen';

import { M4A } from '../fakes/audio';
import { fakeStorage } from '../fakes/storage';
import { SEALED } from '../helpers/backups';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, sees, settle, type } from './render-app';

const ROUTES = {
  index: () => null,
  notes: NotesScreen,
  call: CallScreen,
  cycle: CycleScreen,
};
const open = (url, saved = {}, more = {}) =>
  renderApp(ROUTES, { url, saved: { ...withSoldier(), ...saved }, ...more });
const predicts = (day) => expect(screen.getByTestId('next-period')).toHaveTextContent(day);

async function flip(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await settle();
}

async function appBecomes(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

describe('the call note', () => {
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
