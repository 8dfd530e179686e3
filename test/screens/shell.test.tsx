/** The whole app as the router finds it under app/: its guards, tabs and background work. */
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { fakeStorage } from '../fakes/storage';
import { APP } from './app-routes';
import { press, renderApp, settle, type } from './render-app';

const title = (name) => screen.getByRole('heading', { name });

test('a new user goes through onboarding to the tabs, and the widgets follow', async () => {
  const { device } = await renderApp(APP, { saved: {} });
  type('Nickname', 'Minjun');
  type('Enlistment date', '240304');
  await press('Start counting');
  expect(screen.getByTestId('countdown')).toHaveTextContent('D-120');

  for (const tab of ['Timeline', 'Notes', 'Community', 'More']) {
    await press(tab, 'tab');
    expect(title(tab)).toBeOnTheScreen();
  }
  await settle(2000);
  expect(JSON.stringify(device.homeWidgets.shown.at(-1))).toContain('Minjun');
});

test('the language changes at once in Settings, and is stored', async () => {
  const { device } = await renderApp(APP, { url: '/more' });
  await press(/^Settings/);
  await press('한국어', 'radio');
  expect(screen.getByText('화면 모드')).toBeOnTheScreen();
  expect(device.storage.entries.get('majung:settings')).toContain('"language":"ko"');
});

test('About, the privacy policy and the terms open with no soldier', async () => {
  await renderApp(APP, { url: '/about', saved: {} });
  for (const name of [/^Privacy policy/, /^Terms/]) {
    await press(name);
    expect(title(name)).toBeOnTheScreen();
    await press('Back');
  }
  act(() => router.push('/nowhere'));
  expect(title('No such screen')).toBeOnTheScreen();
});

test('data from a newer version is held, set aside, and brought back once it reads', async () => {
  const newer = '{"version":99,"data":[]}';
  const storage = fakeStorage({ 'majung:events': newer });
  await renderApp(APP, { device: { storage } });
  expect(screen.getByText(/A newer version of Majung saved this/)).toBeOnTheScreen();

  await press('Set aside and go on');
  await press('Set aside');
  expect(screen.getByTestId('countdown')).toHaveTextContent('D-120');
  expect(storage.entries.get('majung:events')).toBe(newer);

  storage.entries.set('majung:events', newer.replace('99', '1'));
  act(() => router.push('/settings'));
  await settle();
  await press(/^Events/);
  await press('Open');
  expect(screen.getByText('The set-aside data is back')).toBeOnTheScreen();
});

test('a route that nobody listed needs a soldier', async () => {
  await renderApp({ ...APP, unlisted: () => null }, { url: '/unlisted', saved: {} });
  expect(screen).toHavePathname('/onboarding');
});

test.each([
  ['/privacy', 'Back'],
  ['/restore', 'Back'],
  ['/nowhere', 'Go to Home'],
])('with no soldier, %s leads to onboarding by %s', async (url, way) => {
  await renderApp(APP, { url, saved: {} });
  await press(way);
  expect(screen).toHavePathname('/onboarding');
});

test('the second half of a double tap does not land on what replaced the button', async () => {
  await renderApp(APP, { saved: {} });
  const tap = (name, role) =>
    fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: { pageX: 195, pageY: 800 } });
  type(/nickname/i, 'Minjun');
  type('Enlistment date', '240304');
  tap('Start counting', 'button');
  await settle(150);
  tap('Notes', 'tab');
  await settle(400);
  expect(screen).toHavePathname('/');
  tap('Notes', 'tab');
  expect(screen).toHavePathname('/notes');
});
