import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import Toast from 'react-native-toast-message';

import { ROUTES } from '../e2e/routes';
import { APP } from './app-routes';
import { renderApp, settle } from './render-app';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView' }));

test('every route opens', async () => {
  await renderApp(APP);
  for (const route of ROUTES) {
    act(() => router.replace(route));
    await settle();
    expect(screen).toHavePathnameWithParams(route);
    expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
  }
});

test('the keyboard hides neither the focused field on iOS nor a toast on Android', async () => {
  await renderApp(APP, { saved: {} });
  if (Platform.OS === 'android') {
    const offset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;
    const resting = offset();
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
    expect(offset()).toBe(resting + 300);
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(offset()).toBe(resting);
  } else {
    const field = { measureLayout: (_content, report) => report(0, 600, 358, 44) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
    const form = screen.UNSAFE_getByType(ScrollView);
    form.props.onLayout({ nativeEvent: { layout: { height: 300 } } });
    const [{ y }] = form.instance.scrollTo.mock.lastCall;
    expect(y).toBeGreaterThanOrEqual(644 - 300);
    expect(y).toBeLessThanOrEqual(600);
  }
});
