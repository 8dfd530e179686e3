import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { RemindersScreen } from '@/components/reminders/reminders-screen';
import { EventScreen } from '@/components/schedule/event-screen';
import { TimelineScreen } from '@/components/timeline/timeline-screen';
import { useReminderSync } from '@/hooks/reminders/use-reminder-sync';
import { USUAL_REMINDERS } from '@/lib/reminders/choices';

import { fakeNotifications } from '../fakes/notifications';
import { anEvent } from '../helpers/schedule';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { press, renderApp, sees, settle, type } from './render-app';

function SyncedReminders() {
  useReminderSync();
  return <RemindersScreen />;
}

const ROUTES = {
  index: () => null,
  timeline: TimelineScreen,
  event: EventScreen,
  reminders: SyncedReminders,
};
const LEAVE = anEvent('leave', '2025-05-22/2025-05-26', { id: 'spring', title: 'Spring leave' });

const open = (url, { soldier, events = [LEAVE], saved, ...rest } = {}) =>
  renderApp(ROUTES, { url, saved: { ...withSoldier(soldier), events, ...saved }, ...rest });

async function go(path) {
  act(() => router.push(path));
  await settle();
}

describe('reminders', () => {
  const leaveOnly = { ...USUAL_REMINDERS, topics: ['leave'] };
  async function turn(on) {
    fireEvent(screen.getByLabelText('Remind me'), 'valueChange', on);
    await settle();
  }

  test('wait to be chosen, and are rebuilt after every edit', async () => {
    const { device } = await open('/reminders', { saved: { reminders: leaveOnly } });
    const waiting = () => device.notifications.scheduled.map(({ id }) => id);
    expect(device.notifications).toMatchObject({ status: 'undecided', scheduled: [] });
    await turn(true);
    expect(waiting()).toEqual(['reminder:2025-05-15', 'reminder:2025-05-21']);
    sees('Tomorrow · Spring leave');
    await press('A week before', 'checkbox');
    await go('/event?id=spring');
    type('Start date', '2025.05.24');
    await press('Save');
    expect(waiting()).toEqual(['reminder:2025-05-23']);
    await turn(false);
    expect(waiting()).toEqual([]);
  });

  test('are previewed in full, every one of them', async () => {
    const { device } = await open('/reminders');
    await turn(true);
    await press(/^Show all/);
    const previews = screen.getAllByTestId('reminder');
    expect(previews).toHaveLength(device.notifications.scheduled.length);
    device.notifications.scheduled.forEach(({ title, body }, index) =>
      expect(previews[index]).toHaveTextContent(title + body, { exact: false })
    );
  });

  test.each(['denied', 'undecided'])('point to Settings when asking ends in %s', async (answer) => {
    const notifications = fakeNotifications({ answer });
    await open('/reminders', { device: { notifications } });
    await turn(true);
    sees(/turned off in the phone’s settings/);
    expect(notifications.scheduled).toEqual([]);
  });

  test('open the timeline of the soldier that they are about', async () => {
    const notifications = fakeNotifications({ status: 'granted' });
    const soldiers = { list: [aSoldier(), aSoldier({ id: 'b' })], activeId: 'b' };
    const saved = { soldiers, reminders: { ...leaveOnly, enabled: true } };
    await open('/reminders', { saved, device: { notifications } });
    act(() => notifications.tap(notifications.scheduled[0]));
    await settle();
    expect(screen).toHavePathname('/timeline');
    sees('Spring leave');
  });
});
