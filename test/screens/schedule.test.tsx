import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GrantScreen } from '@/components/leave/grant-screen';
import { LeaveScreen } from '@/components/leave/leave-screen';
import { NotesScreen } from '@/components/notes/notes-screen';
import { EventScreen } from '@/components/schedule/event-screen';
import { NextMeetings } from '@/components/timeline/next-meetings';
import { TimelinePane } from '@/components/timeline/timeline-pane';
import { TimelineScreen } from '@/components/timeline/timeline-screen';

import { anEvent } from '../helpers/schedule';
import { withSoldier } from '../helpers/soldiers';
import { HIDDEN, press, renderApp, sees, settle, type } from './render-app';

const ROUTES = {
  index: NextMeetings,
  pane: TimelinePane,
  timeline: TimelineScreen,
  notes: NotesScreen,
  event: EventScreen,
  leave: LeaveScreen,
  grant: GrantScreen,
};
const LEAVE = anEvent('leave', '2025-05-22/2025-05-26', { id: 'spring', title: 'Spring leave' });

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

describe('Home', () => {
  test('counts whole days in Korea: at 19:00, a leave the day after tomorrow is D-2', async () => {
    await open('/', { now: '2027-06-18T19:00:00+09:00', events: [anEvent('leave', '2027-06-20')] });
    sees('D-2');
  });

  test('says when a leave is under way, and lets it go at midnight', async () => {
    await open('/', { now: '2025-05-26T23:59:58+09:00' });
    expect(screen.getByTestId('entry')).toHaveTextContent(/Day 5.*Spring leave.*On leave/);
    await settle(3000);
    sees('Nothing planned yet');
  });

  test('has the grid and the next dates beside it', async () => {
    await open('/pane');
    expect(screen.getByLabelText(/429 of 549 days/)).toBeOnTheScreen();
    sees('Promotion to Sergeant');
  });
});

describe('the timeline', () => {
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

test('the usual regular leave can be edited, and a grant near its expiry is pointed out', async () => {
  await open('/leave', { soldier: { category: 'social' } });
  expect(screen.getByTestId('leaveLeft')).toHaveTextContent('23');
  sees('Left on duty');
  await press(/Regular leave/);
  type('Days', '30');
  await press('Save');
  await press('Add a grant');
  type('Days', '3');
  type('Expires', '2025.05.31');
  await press('Save');
  expect(screen.getByTestId('leaveLeft')).toHaveTextContent('28');
  sees(/3 unused days expire soon, starting on 2025\.05\.31/);
});

test('nothing of a followed soldier can be added, edited or deleted', async () => {
  await open('/', { soldier: { followedToken: 'token' } });
  for (const path of ['/timeline', '/leave', '/notes']) {
    await go(path);
    if (path === '/notes') await press(/May 23/, 'radio');
    sees('Spring leave');
    expect(screen.queryByRole('button', { name: /Add|Spring leave/ })).toBeNull();
    expect(screen.queryByTestId('swipe:spring')).toBeNull();
  }
  for (const path of ['/event', '/event?id=spring', '/grant']) {
    await go(path);
    sees(/family link/);
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  }
});
