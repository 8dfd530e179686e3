import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/app-providers';
import { connectApi } from '@/hooks/shell/connect-api';
import { slicesReplaced } from '@/stores/storage/status';
import { storeOf } from '@/stores/store';

import { fakeDevice } from '../fakes/device';
import { MID_SERVICE, withSoldier } from '../helpers/soldiers';

/** Lets timers and promises run for a moment of the fake clock. */
export const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function change(happen) {
  act(() => void happen());
  await settle();
}

/** Lets a query find what is hidden from screen readers. */
export const HIDDEN = { includeHiddenElements: true };

export const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Of two controls with one name it takes the later, which is the one in a dialog. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

/**
 * Renders `routes` ({ index: HomeScreen, … }) in the real providers, over fake device services
 * and fake timers. `saved` holds whole slices by name. The language is English unless it says.
 */
export async function renderApp(
  routes,
  { url = '/', saved = withSoldier(), now = MID_SERVICE, device: own = {} } = {}
) {
  jest.useFakeTimers({ now: new Date(now) });
  const device = fakeDevice(own);
  const store = storeOf(device);
  connectApi(store);
  const { problem } = await store.keeper.save([slicesReplaced(saved)]);
  if (problem) throw new Error(`The state given to renderApp does not fit its schemas: ${problem}`);
  await jest.advanceTimersByTimeAsync(100);

  const view = renderRouter(
    { _layout: () => <Stack screenOptions={{ headerShown: false }} />, ...routes },
    {
      initialUrl: url,
      wrapper: ({ children }) => (
        <AppProviders device={device} store={store}>
          {children}
        </AppProviders>
      ),
    }
  );
  await settle();
  // The rest of the app is asked for once the first screen is up.
  await settle(0);
  return { view, device, store };
}

/** Gives the way to open one of `routes` and let its first requests answer. `own` adds device services. */
export const openerOf =
  (routes) =>
  async (url, { device, ...options } = {}, own = {}) => {
    const app = await renderApp(routes, { url, ...options, device: { ...device, ...own } });
    await settle();
    return app;
  };
