import { fireEvent, screen } from 'expo-router/testing-library';

import { MoreScreen } from '@/components/more/more-screen';
import { SettingsScreen } from '@/components/more/settings-screen';

import { renderApp } from './render-app';

test('More leads to Settings, where the language changes at once and is stored', async () => {
  const { device } = await renderApp({ index: MoreScreen, settings: SettingsScreen });
  fireEvent.press(screen.getByText('Settings'));
  fireEvent.press(await screen.findByRole('radio', { name: '한국어' }));
  expect(await screen.findByText('화면 밝기')).toBeOnTheScreen();
  expect(device.storage.entries.get('majung:settings')).toContain('"language":"ko"');
});
