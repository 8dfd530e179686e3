import { act, screen } from 'expo-router/testing-library';

import { BestDaysScreen } from '@/components/leave/best-days-screen';
import { GrantScreen } from '@/components/leave/grant-screen';
import { LeaveScreen } from '@/components/leave/leave-screen';
import { EventScreen } from '@/components/schedule/event-screen';
import { TimelineScreen } from '@/components/timeline/timeline-screen';
import { grantSaved } from '@/stores/slices/leave';

import { aGrant, anEvent } from '../helpers/schedule';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, sees, type } from './render-app';

const ROUTES = {
  index: TimelineScreen,
  event: EventScreen,
  leave: LeaveScreen,
  grant: GrantScreen,
  'best-days': BestDaysScreen,
};

const open = (url, { soldier, ...saved } = {}) =>
  renderApp(ROUTES, {
    url,
    now: '2027-01-08T12:00:00+09:00',
    saved: { ...withSoldier({ enlistmentDate: '2026-03-09', ...soldier }), ...saved },
  });

test('the usual leave can be edited, and an old trip does not spend a new grant', async () => {
  const events = [anEvent('leave', '2026-11-10/2026-11-13', { went: true, draws: { reward: 4 } })];
  await open('/leave', { soldier: { category: 'social' }, events, leave: [aGrant('reward', 4)] });
  expect(screen.getByTestId('leaveLeft')).toHaveTextContent('28');
  sees('Left on duty');
  await press(/Regular leave/);
  type('Days', '30');
  await press('Save');
  await press('Add a grant');
  type('Days', '3');
  type('Expires', '1.20');
  await press('Save');
  expect(screen.getByTestId('leaveLeft')).toHaveTextContent('33');
  sees(/3 unused days expire soon, starting on 2027\.01\.20/);
});

test('after discharge, days that he did not take are not called leave left', async () => {
  await open('/leave', { soldier: { enlistmentDate: '2024-03-04' } });
  sees('Leave never taken');
  expect(screen.queryByText('Leave left')).toBeNull();
});

test('a grant saves only what was changed, over what another window saved', async () => {
  const grant = aGrant('reward', 4, { id: 'prize' });
  const { store } = await open('/grant?id=prize', { leave: [grant] });
  await act(() => store.keeper.save([grantSaved({ ...grant, days: 5 })]));
  type('Name', 'Marksman');
  await press('Save');
  expect(store.getState().leave).toEqual([{ ...grant, days: 5, title: 'Marksman' }]);
});

test('the first leave brings its own four days, and is offered once', async () => {
  await open('/event?day=2027-02-01');
  await press(/First leave/, 'checkbox');
  expect(screen.getByTestId('charge')).toHaveTextContent('First 4 · 24 left in all');
  await press('Save');
  sees('24 days');
  await press('Add an event');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a trip after its grant’s last day says that the grant expires first', async () => {
  await open('/event?id=trip', {
    events: [anEvent('leave', '2027-02-10/2027-02-11', { id: 'trip', draws: { reward: 2 } })],
    leave: [aGrant('reward', 4, { expires: '2027-01-20' })],
  });
  sees(/^Reward leave expires on 2027\.01\.20, before the trip of 2027\.02\.10/);
  expect(screen.queryByText(/\b2 left|overdrawn/)).toBeNull();
});

test('a planned leave whose day has come asks whether he went', async () => {
  const events = ['2026-12-01/2026-12-03', '2027-01-08/2027-01-11'].map((days) =>
    anEvent('leave', days)
  );
  await open('/', { events });
  expect(screen.queryByText('On leave')).toBeNull();
  await press('Yes');
  sees('On leave');
  expect(screen.getByTestId('did-he-go')).toHaveTextContent(/Dec 1/);
  sees('17 days');
  await press('No');
  sees('20 days');
  expect(screen.queryByTestId('did-he-go')).toBeNull();
});

describe('the best days', () => {
  const cycle = {
    locked: false,
    entries: [
      { id: '1', start: '2027-01-07', end: '2027-01-08' },
      { id: '0', start: '2026-12-10', end: '2026-12-16' },
    ],
  };
  const first = () => screen.getAllByTestId('suggestion')[0];

  test('say why, and one tap plans them', async () => {
    const { store } = await open('/best-days', { soldier: { version: 'parent' }, cycle });
    expect(first()).toHaveTextContent(/Feb 6 – Tue, Feb 9.*4 days off · Seollal/);
    expect(screen.getByTestId('final-leave')).toHaveTextContent(/Sun, Aug 15/);
    await press(/^Plan leave for Sat, Feb 6/);
    expect(store.getState().events).toMatchObject([
      { type: 'leave', start: '2027-02-06', draws: { regular: 4 } },
    ]);
    expect(screen.getByTestId('final-leave')).toHaveTextContent(/Thu, Aug 19/);
  });

  test('avoid her expected period, and do not mention a note that is locked', async () => {
    await open('/best-days', { cycle: { ...cycle, locked: true } });
    expect(first()).not.toHaveTextContent(/Seollal/);
    expect(screen.queryByText(/period/)).toBeNull();
  });
});
