import { router, Stack } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { followWhileClosed } from '@/background/family';
import { HomeScreen } from '@/components/home/home-screen';
import { ProfileScreen } from '@/components/profile/profile-screen';
import { JoinScreen } from '@/components/spaces/join-screen';
import { useSpaceSync } from '@/hooks/spaces/use-space-sync';
import { USUAL_REMINDERS } from '@/lib/reminders/choices';

import { fakeNetwork, refused, silent } from '../fakes/network';
import { fakeNotifications } from '../fakes/notifications';
import { aCountdown } from '../helpers/family';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { press, renderApp, sees, settle, type } from './render-app';

function Layout() {
  useSpaceSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const ROUTES = {
  _layout: Layout,
  index: HomeScreen,
  profile: ProfileScreen,
  follow: JoinScreen,
  'f/[link]': JoinScreen,
};

describe('following a family link', () => {
  const TOKEN = 'Zq3Tz7Kp0Xw9Bv2Nm5Lr8A';
  const READ = `GET /family/${TOKEN}`;

  test('a bad link is named, and a good one gives one read-only soldier however it is opened', async () => {
    const network = fakeNetwork({ [READ]: refused('notFound') });
    const { store } = await renderApp(ROUTES, { url: '/follow', device: { network } });
    const link = `https://majung.example/f/${TOKEN}`;
    type('The link or code you were sent', link);
    await settle();
    sees(/has ended or never existed/);
    type('The link or code you were sent', link.slice(0, -2));
    sees(/There is no link or invitation code in this/);

    const countdown = aCountdown({ nickname: 'Hyun', enlistmentDate: '2025-01-06' });
    network.routes[READ] = { countdown };
    for (const address of [`/follow?link=${TOKEN}`, `/f/${TOKEN}`]) {
      act(() => router.push(address));
      await settle();
      await press('Follow Hyun');
    }
    expect(store.getState().soldiers.list).toHaveLength(2);
    sees('Waiting for Hyun');
    await press('Edit profile');
    expect(screen.queryByLabelText('Enlistment date')).toBeNull();
  });

  test('fault: a link for a soldier who is here already makes no second one', async () => {
    const countdown = aCountdown({ nickname: 'Minjun', dischargeOverride: '2025-09-10' });
    const own = { nickname: 'Darling', anniversary: '2023-01-01', followedToken: 'an older link' };
    const { store } = await renderApp(ROUTES, {
      url: `/f/${TOKEN}`,
      saved: withSoldier(own),
      device: { network: fakeNetwork({ [READ]: { countdown } }) },
    });
    await settle();
    expect(screen.getByTestId('comparison')).toHaveTextContent(/2025.09.03.*2025.09.10/);
    await press('Follow Minjun');
    expect(store.getState().soldiers.list).toEqual([
      aSoldier({ ...own, dischargeOverride: '2025-09-10', followedToken: TOKEN }),
    ]);
  });

  test('the background task carries an edit to widgets and reminders; an ended link takes its events along', async () => {
    const network = fakeNetwork({ [READ]: { countdown: aCountdown({}, []) } });
    const notifications = fakeNotifications({ status: 'granted' });
    const reminders = { ...USUAL_REMINDERS, enabled: true };
    const saved = { ...withSoldier({ followedToken: TOKEN }), reminders };
    const { device, store } = await renderApp(ROUTES, {
      saved,
      device: { network, notifications },
    });
    followWhileClosed(device);
    const wake = async (answer) => {
      network.routes[READ] = answer;
      await act(() => device.backgroundTasks.run('family'));
    };

    await wake(network.routes[READ]);
    expect(device.homeWidgets.shown).toEqual([]);
    await wake({ countdown: aCountdown({ dischargeOverride: '2025-09-10' }) });
    expect(device.homeWidgets.shown[0].soldiers[0].dischargeOverride).toBe('2025-09-10');
    expect(JSON.stringify(notifications.scheduled)).toContain('Corporal leave');

    for (const trouble of [silent(), refused('unavailable'), { countdown: {} }])
      await wake(trouble);
    expect(store.getState().events).toHaveLength(1);
    await wake(refused('notFound'));
    expect(store.getState().events).toEqual([]);
    expect(JSON.stringify(notifications.scheduled)).not.toContain('Corporal leave');

    await press('View');
    await press(/Keep counting on my own/);
    expect(screen.getByLabelText('Discharge date')).toHaveDisplayValue('2025.09.10');
  });
});
