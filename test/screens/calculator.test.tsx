import { router, Stack } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { followWhileClosed } from '@/background/family';
import { ExplainScreen } from '@/components/explain/explain-screen';
import { FamilyScreen } from '@/components/family/family-screen';
import { FollowScreen } from '@/components/family/follow-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { PayScreen } from '@/components/pay/pay-screen';
import { NewSoldierScreen } from '@/components/profile/new-soldier-screen';
import { OnboardingScreen } from '@/components/profile/onboarding-screen';
import { ProfileScreen } from '@/components/profile/profile-screen';
import { useFamilySync } from '@/hooks/family/use-family-sync';
import { useVersion } from '@/hooks/use-words';
import { USUAL_REMINDERS } from '@/lib/reminders/choices';
import { appearanceChanged } from '@/stores/slices/appearance';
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
  explain: ExplainScreen,
  pay: PayScreen,
  family: FamilyScreen,
  follow: FollowScreen,
  'soldier-new': NewSoldierScreen,
};

test('onboarding names a bad date, previews a good one and leads to Home', async () => {
  const Start = () => (useVersion() ? <HomeScreen /> : <OnboardingScreen />);
  await renderApp({ index: Start }, { saved: {} });
  type('Nickname', 'Minjun');
  type('Enlistment date', '03/04/2024');
  await press('Start counting');
  expect(screen.getByText(/Month and day could be either way round/)).toBeOnTheScreen();

  type('Enlistment date', '2024년 3월 4일');
  expect(screen.getByTestId('discharge-preview')).toHaveTextContent(/2025\.09\.03/);
  await press('Start counting');
  for (const text of [
    'Waiting for Minjun',
    '2025.09.03',
    'D-120',
    '549',
    'Corporal, step 6',
    'Promotion to Sergeant',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Home turns at midnight untouched, and ticks only while it is in sight', async () => {
  const onRender = jest.fn();
  const Watched = () => (
    <Profiler id="home" onRender={onRender}>
      <HomeScreen />
    </Profiler>
  );
  await renderApp({ ...ROUTES, index: Watched }, { now: '2025-05-06T23:59:57+09:00' });
  expect(screen.getByTestId('remaining-days')).toHaveTextContent('120');
  await settle(4000);
  expect(screen.getByTestId('remaining-days')).toHaveTextContent('119');
  onRender.mockClear();
  await settle(1000);
  expect(onRender).toHaveBeenCalledTimes(1);

  act(() => router.push('/explain'));
  await settle();
  onRender.mockClear();
  await settle(3000);
  expect(onRender).not.toHaveBeenCalled();
});

test('an estimate gives its bounds and leads to the override', async () => {
  await renderApp(ROUTES, { saved: withSoldier({ enlistmentDate: '2002-09-01' }) });
  await press(/Estimate/);
  expect(screen.getByText(/between 2004\.08\.31 and 2004\.10\.31/)).toBeOnTheScreen();
  await press('Adjust the date by hand');
  expect(screen.getByLabelText('Discharge date')).toHaveDisplayValue('2004.09.30');
});

test('moving one promotion offers to move the later ones', async () => {
  const { store } = await renderApp(ROUTES, { url: '/profile' });
  type('Promotion to Corporal', '2025.1.1');
  await press('Move them too');
  await press('Save');
  expect(store.getState().soldiers.list[0].promotionOverrides).toEqual({
    corporal: '2025-01-01',
    sergeant: '2025-07-01',
  });
  expect(screen.getByText('Adjusted')).toBeOnTheScreen();
});

test('a new theme and then a new nickname keep a sailor’s category and override', async () => {
  const saved = withSoldier({ category: 'navy', dischargeOverride: '2025-11-10' });
  const { store } = await renderApp(ROUTES, { url: '/profile', saved });
  act(() => void store.dispatch(appearanceChanged({ themeId: 'sea' })));
  type('Nickname', 'Jiho');
  await press('Save');
  expect(screen.getByText('Waiting for Jiho')).toBeOnTheScreen();
  expect(screen.getByTestId('discharge')).toHaveTextContent(/Navy.*Adjusted.*2025\.11\.10/);
});

test('pay and savings add up, and a deposit past the limit changes nothing', async () => {
  await renderApp(ROUTES, { url: '/pay' });
  expect(screen.getByTestId('total-won')).toHaveTextContent('₩18,308,064');
  await press('Savings', 'tab');
  // 18 deposits of 100,000, matched in full, at no interest.
  type('Monthly deposit', '10만');
  type('Yearly interest', '0');
  type('Monthly deposit', '600000');
  expect(screen.getByText('Enter 550,000 or less.')).toBeOnTheScreen();
  expect(screen.getByTestId('total-won')).toHaveTextContent('₩3,600,000');
});

test('a second soldier may be home already, and Home switches between the two', async () => {
  await renderApp(ROUTES);
  await press('Add a soldier');
  type('Nickname', 'Hyun');
  type('Enlistment date', '2022-01-03');
  await press('Add');
  for (const text of ['Hyun is home', 'Discharged', 'Reserve, year 2', '2031.12.31']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press('Switch soldier');
  await press(/민준/);
  expect(screen.getByText('D-120')).toBeOnTheScreen();
});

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
