import { router, Stack } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { followWhileClosed } from '@/background/family';
import { FamilyScreen } from '@/components/family/family-screen';
import { FollowScreen } from '@/components/family/follow-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { ProfileScreen } from '@/components/profile/profile-screen';
import { useFamilySync } from '@/hooks/family/use-family-sync';
import { USUAL_REMINDERS } from '@/lib/reminders/choices';
import { eventSaved } from '@/stores/slices/events';
import { soldierSaved } from '@/stores/slices/soldiers';

import { fakeNetwork, refused, silent } from '../fakes/network';
import { fakeNotifications } from '../fakes/notifications';
import { aCountdown, LEAVE } from '../helpers/family';
import { signedIn } from '../helpers/online';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { press, renderApp, settle, type } from './render-app';

function Layout() {
  useFamilySync();
  return <Stack screenOptions={{ headerShown: false }} />;
}

const ROUTES = {
  _layout: Layout,
  index: HomeScreen,
  profile: ProfileScreen,
  family: FamilyScreen,
  follow: FollowScreen,
};

describe('writing a family link', () => {
  const VISIT = { id: 'visit', soldierId: 'a', type: 'visit', start: '2025-05-10', title: '' };

  async function openFamily(link = null) {
    const server = { link };
    const write = ({ data }) =>
      Object.assign(server, {
        link: { ...data, url: 'https://majung.example/f/x', updatedAt: new Date().toISOString() },
      });
    const routes = {
      'GET /family': () => server,
      'POST /family': write,
      'PUT /family': write,
      'DELETE /family': () => (server.link = null),
    };
    const saved = { ...withSoldier(), events: [{ ...LEAVE, soldierId: 'a', memo: 'Gate 2' }] };
    const app = await renderApp(ROUTES, signedIn(routes, {}, saved));
    act(() => router.push('/family'));
    await settle();
    const change = async (action) => {
      act(() => void app.store.dispatch(action));
      await settle();
    };
    return { server, change, network: app.device.network };
  }
  const standing = () => screen.getByTestId('link-standing');

  test('nothing is sent until it is created, and an edit waits for the network and outlasts a failure', async () => {
    const { server, change, network } = await openFamily();
    expect(screen.getByText('No events are shared')).toBeOnTheScreen();
    await press(/Corporal leave/, 'checkbox');
    fireEvent(screen.getByLabelText('Share new ones too'), 'valueChange', true);
    expect(server.link).toBeNull();
    await press('Create the link');
    expect(server.link.countdown).toEqual(aCountdown());
    expect(standing()).toHaveTextContent(/Up to date/);

    const put = network.routes['PUT /family'];
    network.routes['PUT /family'] = silent();
    act(() => network.setOnline(false));
    await change(eventSaved(VISIT));
    act(() => network.setOnline(true));
    await settle(5000);
    expect(standing()).toHaveTextContent(/Some changes are waiting/);
    expect(network.sent('PUT /family')).toHaveLength(1);

    network.routes['PUT /family'] = put;
    await settle(60_000);
    await settle();
    expect(server.link.countdown.events.map(({ id }) => id)).toEqual(['visit', LEAVE.id]);
    expect(standing()).toHaveTextContent(/Up to date/);
  });

  test('a second device sends nothing until it takes the link over, with the same events', async () => {
    const theirs = {
      writerId: 'theirs',
      countdown: aCountdown(),
      url: '',
      updatedAt: '2025-05-01',
    };
    const { server, change } = await openFamily(theirs);
    await change(soldierSaved(aSoldier({ dischargeOverride: '2025-09-10' })));
    expect(standing()).toHaveTextContent(/Another device/);
    expect(server.link).toBe(theirs);

    await press('Update it from this device');
    await press('Take over the link');
    expect(server.link.countdown).toEqual(aCountdown({ dischargeOverride: '2025-09-10' }));
    expect(standing()).toHaveTextContent(/Up to date/);
  });

  test('deleting the soldier says that his link ends, and ends it', async () => {
    const { server } = await openFamily();
    await press('Create the link');
    act(() => router.push('/profile'));
    await press('Delete 민준');
    expect(screen.getByText(/His family link ends too/)).toBeOnTheScreen();
    await press('Delete');
    await settle();
    expect(server.link).toBeNull();
  });
});

describe('following a family link', () => {
  const TOKEN = 'Zq3Tz7Kp0Xw9Bv2Nm5Lr8A';
  const READ = `GET /family/${TOKEN}`;

  test('a bad link is named, and a good one gives one read-only soldier however often it is opened', async () => {
    const network = fakeNetwork({ [READ]: refused('notFound') });
    const { store } = await renderApp(ROUTES, { url: '/follow', device: { network } });
    const link = `https://majung.example/f/${TOKEN}`;
    type('The link you were sent', link);
    await settle();
    expect(screen.getByText(/has ended or never existed/)).toBeOnTheScreen();
    type('The link you were sent', link.slice(0, -1));
    expect(screen.getByText(/There is no family link in this/)).toBeOnTheScreen();

    network.routes[READ] = { countdown: aCountdown({ nickname: 'Hyun' }) };
    for (const version of ['Partner', 'Parent']) {
      act(() => router.push(`/follow?link=${TOKEN}`));
      await settle();
      await press(version, 'radio');
      await press('Follow Hyun');
    }
    expect(store.getState().soldiers.list).toHaveLength(2);
    expect(screen.getByText('Until Hyun is home')).toBeOnTheScreen();
    await press('Followed through a family link');
    expect(screen.queryByLabelText('Enlistment date')).toBeNull();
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

    await press('Options');
    await press(/Keep counting on my own/);
    expect(screen.getByLabelText('Discharge date')).toHaveDisplayValue('2025.09.10');
  });
});
