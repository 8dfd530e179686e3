import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BestDaysScreen } from '@/components/leave/best-days-screen';
import { GrantScreen } from '@/components/leave/grant-screen';
import { LeaveScreen } from '@/components/leave/leave-screen';
import { NotesScreen } from '@/components/notes/notes-screen';
import { EventScreen } from '@/components/schedule/event-screen';
import { TimelinePane } from '@/components/timeline/timeline-pane';
import { TimelineScreen } from '@/components/timeline/timeline-screen';
import { eventSaved } from '@/stores/slices/events';
import { soldierRemoved } from '@/stores/slices/soldiers';

import { anEvent } from '../helpers/schedule';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { HIDDEN, press, renderApp, sees, settle, type } from './render-app';

const ROUTES = {
  index: () => null,
  'best-days': BestDaysScreen,
  pane: TimelinePane,
  timeline: TimelineScreen,
  notes: NotesScreen,
  event: EventScreen,
  leave: LeaveScreen,
  grant: GrantScreen,
};
const LEAVE = anEvent('leave', '2025-05-22/2025-05-26', { id: 'spring', title: 'Spring leave' });
const PASS = anEvent('overnight', '2025-05-10/2025-05-12', { id: 'pass', repeat: { weeks: 6 } });

const open = (url, { soldier, events = [LEAVE], saved, ...rest } = {}) =>
  renderApp(ROUTES, { url, saved: { ...withSoldier(soldier), events, ...saved }, ...rest });

async function go(path) {
  act(() => router.push(path));
  await settle();
}

async function swipe(id, translationX) {
  const moves = [0, translationX].map((x) => ({ state: State.ACTIVE, translationX: x }));
  act(() => fireGestureHandler(getByGestureTestId(id), moves));
  await settle(300);
}

describe('the timeline', () => {
  test('counts whole days in Korea: at 19:00, a leave the day after tomorrow is D-2', async () => {
    await open('/timeline', {
      now: '2027-06-18T19:00:00+09:00',
      events: [anEvent('leave', '2027-06-20')],
    });
    sees('D-2');
  });

  test('says when a leave is under way, and lets it go at midnight', async () => {
    const events = [{ ...LEAVE, confirmed: true }];
    await open('/timeline', { events, now: '2025-05-26T23:59:58+09:00' });
    expect(screen.getAllByTestId('entry')[0]).toHaveTextContent(/Day 5.*Spring leave.*On leave/);
    await settle(3000);
    expect(screen.queryByText('Spring leave')).toBeNull();
  });

  test('stands beside Home as the grid and the next dates', async () => {
    await open('/pane');
    expect(screen.getByLabelText(/429 of 549 days/)).toBeOnTheScreen();
    sees('Promotion to Sergeant');
  });

  test('names each row that is swiped away, and brings each back alone', async () => {
    const { store } = await open('/timeline', { events: [PASS, LEAVE] });
    for (const id of ['pass', 'pass:2025-06-21', 'spring']) await swipe(`swipe:${id}`, -160);
    const undo = async (name) => {
      const place = screen.getAllByText(/^Deleted/).indexOf(screen.getByText(name));
      fireEvent.press(screen.getAllByText('Undo')[place]);
      await settle();
    };
    await undo(/Overnight pass · Sat, May 10/);
    await undo(/Spring leave/);
    const repeat = { weeks: 6, skipped: ['2025-06-21'] };
    expect(store.getState().events).toEqual([{ ...PASS, repeat }, LEAVE]);
  });

  test('deletes on a long swipe only, and takes it back', async () => {
    const { store } = await open('/timeline');
    await swipe('swipe:spring', -60);
    expect(store.getState().events).toEqual([LEAVE]);
    await swipe('swipe:spring', -160);
    expect(screen.queryByText('Spring leave')).toBeNull();
    await press('Undo');
    expect(store.getState().events).toEqual([LEAVE]);
  });

  test('lets a screen reader delete', async () => {
    const { store } = await open('/timeline');
    const row = screen.getByRole('button', { name: /Spring leave/ });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await settle();
    expect(store.getState().events).toEqual([]);
  });

  test('hides couple days and the period note from a parent, by deep link too', async () => {
    const soldier = { version: 'parent', birthday: '2003-07-02', anniversary: '2025-03-01' };
    await open('/timeline', { soldier });
    await press('Birthdays', 'radio');
    expect(screen.getByTestId('entry')).toHaveTextContent(/D-57.*민준’s birthday/);
    await go('/notes?tab=cycle');
    expect(screen.getByRole('tab', { name: 'Calls' })).toBeOnTheScreen();
    expect(screen.queryByText(/period/i)).toBeNull();
    sees('May 2025');
  });
});

describe('the event form', () => {
  test('an event that cannot be stored stays in its form', async () => {
    const { device, store } = await open('/timeline', { events: [] });
    await press('Add an event');
    type('Start date', '250522');
    type('Memo', 'Book the train');
    const write = jest.spyOn(device.storage, 'write').mockRejectedValue(new Error('disk is full'));
    await press('Save');
    sees(/Not saved/);
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Book the train');
    expect(store.getState().events).toEqual([]);

    write.mockRestore();
    await press('Save');
    expect(screen).toHavePathname('/timeline');
    sees('Book the train');
  });

  test('adds a leave in five taps, and says what it is charged to', async () => {
    const { store } = await open('/timeline', { events: [] });
    await press('Add an event');
    await press('Next month');
    await press(/Jun 10/, 'radio');
    await press(/Jun 13/, 'radio');
    expect(screen.getByTestId('charge')).toHaveTextContent('Regular 4 · 20 left in all');
    await press('Save');
    expect(store.getState().events).toMatchObject([
      { type: 'leave', start: '2025-06-10', end: '2025-06-13' },
    ]);
  });

  test('shows what it read, and keeps the length when the start moves', async () => {
    const events = [anEvent('overnight', '2025-05-24/2025-05-25', { id: 'pass' })];
    const { store } = await open('/event?id=pass', { events });
    for (const text of ['', '5', '5.1', '5.17']) type('Start date', text);
    sees('Sun, May 18, 2025');
    type('Back by', '9 pm');
    await press('Save');
    expect(store.getState().events).toMatchObject([
      { start: '2025-05-17', end: '2025-05-18', endTime: '21:00' },
    ]);
  });

  test('names a leave on the same days, and replaces it if asked', async () => {
    const { store } = await open('/event');
    type('Start date', '5.24');
    type('End date', '5.28');
    sees('It overlaps ‘Spring leave’ Thu, May 22 – Mon, May 26.');
    await press('Save');
    expect(store.getState().events).toEqual([LEAVE]);
    await press('Replace');
    expect(store.getState().events).toMatchObject([{ start: '2025-05-24' }]);
    await press('Bring back');
    expect(store.getState().events).toContainEqual(LEAVE);
  });

  test('saves only what it changed, over what another window saved meanwhile', async () => {
    const { store } = await open('/event?id=spring');
    const theirs = { ...LEAVE, memo: 'Book the train', end: '2025-05-27', confirmed: true };
    await act(() => store.keeper.save([eventSaved(theirs)]));
    type('Title', 'Busan');
    await press('Save');
    expect(store.getState().events).toEqual([{ ...theirs, title: 'Busan' }]);
  });

  test('keeps its text when its soldier was deleted in another window', async () => {
    const soldiers = { list: [aSoldier(), aSoldier({ id: 'b' })], activeId: 'a' };
    const { store } = await open('/event?day=2025-06-01', { saved: { soldiers } });
    type('Memo', 'Book the train');
    await act(() => store.keeper.save([soldierRemoved('a')]));
    await press('Save');
    sees(/deleted elsewhere/);
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Book the train');
    expect(store.getState().events).toEqual([]);
  });

  test('moves one time of a repeating pass, and leaves the others', async () => {
    await open('/timeline', { events: [PASS] });
    await press(/Jun 21/);
    await press(/Jun 14/, 'radio');
    await press('Save');
    await press('Meet-ups', 'radio');
    const rows = screen.getAllByTestId('entry');
    expect(rows).toHaveLength(3);
    expect(rows[1]).toHaveTextContent(/Jun 14 – Mon, Jun 16 · 3 days$/);
    expect(rows[2]).toHaveTextContent(/Aug 2 .*Every 6 weeks/);
  });
});

test('the calendar fits its labels to the days, and turns with a swipe', async () => {
  await open('/notes');
  fireEvent(screen.getByTestId('calendar'), 'layout', { nativeEvent: { layout: { width: 348 } } });
  const calendar = within(screen.getByTestId('calendar'));
  expect(calendar.getAllByText('Spring leave', HIDDEN)).toHaveLength(2);
  expect(calendar.getAllByText('D-100', HIDDEN)).toHaveLength(1);
  await swipe('calendar', -100);
  sees('Jun 2025');
  expect(screen.getByTestId('entry')).toHaveTextContent(/Promotion to Sergeant/);
});

test('a follower can only keep a memo on a shared event, and sees no grants', async () => {
  const shared = { ...LEAVE, id: 'a/spring' };
  const { store } = await open('/timeline', {
    soldier: { followedToken: 'token' },
    events: [shared],
  });
  expect(screen.queryByTestId('swipe:a/spring')).toBeNull();
  await press(/Spring leave/);
  expect(screen.queryByLabelText('Start date')).toBeNull();
  type('Memo', 'Bring kimchi');
  await press('Save');
  expect(store.getState().events).toEqual([{ ...shared, memo: 'Bring kimchi' }]);
  await go('/grant');
  sees(/not shared with family/);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('with several soldiers, each screen says whose it is', async () => {
  const soldiers = { list: [aSoldier(), aSoldier({ id: 'b', nickname: '도윤' })], activeId: 'b' };
  await open('/timeline', { saved: { soldiers } });
  for (const path of ['/event', '/leave', '/grant', '/best-days', '/']) {
    sees(/^도윤/);
    await go(path);
  }
});
