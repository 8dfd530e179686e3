import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { ROUTES } from '../e2e/routes';
import { APP } from './app-routes';
import { renderApp, settle } from './render-app';

test('every route opens', async () => {
  await renderApp(APP);
  for (const route of ROUTES) {
    act(() => router.replace(route));
    await settle();
    expect(screen).toHavePathnameWithParams(route);
    expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
  }
});
