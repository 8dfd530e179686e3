import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ExplainScreen } from '@/components/explain/explain-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { NewSoldierScreen } from '@/components/profile/new-soldier-screen';
import { OnboardingScreen } from '@/components/profile/onboarding-screen';
import { ProfileScreen } from '@/components/profile/profile-screen';
import { useVersion } from '@/hooks/use-words';
import { appearanceChanged } from '@/stores/slices/appearance';
import { soldierSaved } from '@/stores/slices/soldiers';

import { aSoldier, withSoldier } from '../helpers/soldiers';
import { press, renderApp, settle, type } from './render-app';

const ROUTES = {
  index: HomeScreen,
  profile: ProfileScreen,
  explain: ExplainScreen,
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

test.each([
  ['Recalculate', { promotionOverrides: {} }, '2025.09.10'],
  [
    'Keep as set',
    { dischargeOverride: '2025-09-04', promotionOverrides: { corporal: '2025-01-01' } },
    '2025.09.04',
  ],
])('a new entry date asks about adjusted dates: %s', async (answer, kept, discharge) => {
  const adjusted = {
    dischargeOverride: '2025-09-04',
    promotionOverrides: { corporal: '2025-01-01' },
  };
  const { store } = await renderApp(ROUTES, { url: '/profile', saved: withSoldier(adjusted) });
  type('Enlistment date', '2024.3.11');
  expect(screen.getByRole('radio', { name: 'Recalculate' })).toBeChecked();
  await press(answer, 'radio');
  expect(screen.getByLabelText('Discharge date')).toHaveDisplayValue(discharge);
  await press('Save');
  expect(store.getState().soldiers.list).toEqual([
    aSoldier({ enlistmentDate: '2024-03-11', ...kept }),
  ]);
});

test('the profile saves only what it changed, over what another window has saved', async () => {
  const { store } = await renderApp(ROUTES, { url: '/profile' });
  const theirs = { nickname: 'Jiho', birthday: '2004-05-08', checklist: { haircut: true } };
  const edited = aSoldier({ ...theirs, promotionOverrides: { corporal: '2025-01-01' } });
  act(() => void store.keeper.save([soldierSaved(edited)]));
  await settle();
  type('Promotion to Sergeant', '2025.7.1');
  type('Graduation', '2024.4.11');
  type('Your birthday', '040701');
  await press('Save');
  expect(store.getState().soldiers.list[0]).toMatchObject({
    ...theirs,
    promotionOverrides: { corporal: '2025-01-01', sergeant: '2025-07-01' },
    graduationOverride: '2024-04-11',
    partnerBirthday: '2004-07-01',
  });
});

test('onboarding keeps its button above the home bar', async () => {
  const OverHomeBar = () => (
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <OnboardingScreen />
    </SafeAreaInsetsContext>
  );
  await renderApp({ index: OverHomeBar }, { saved: {} });
  const [frame] = screen.root.findAll(({ props }) => props.style?.paddingBottom === 34);
  expect(within(frame).getByText('Start counting')).toBeOnTheScreen();
});

test('a second soldier may be home already, and Home switches between the two', async () => {
  await renderApp(ROUTES);
  act(() => router.push('/soldier-new'));
  await settle();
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
