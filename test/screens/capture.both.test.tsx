/** The screens run over the phone's real gallery and link services, with Expo mocked. */
import { openApplication } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CardScreen } from '@/components/cards/card-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { LogoScreen } from '@/components/messenger/logo-screen';
import { MoreScreen } from '@/components/more/more-screen';
import { gallery } from '@/device/gallery';
import { links } from '@/device/links';

import { fakeMedia } from '../fakes/media';
import { withSoldier } from '../helpers/soldiers';
import { HIDDEN, press, renderApp, settle } from './render-app';

jest.mock('expo-intent-launcher', () => ({ openApplication: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: async () => true,
  shareAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () =>
    require('react-native').Platform.OS === 'ios' ? '/cache/shot.png' : 'file:///cache/shot.png'
  ),
}));

const SHOT = 'file:///cache/shot.png';
const ROUTES = {
  index: HomeScreen,
  more: MoreScreen,
  logo: LogoScreen,
  card: CardScreen,
};

const open = (url, saved = withSoldier(), own = {}) =>
  renderApp(ROUTES, { url, saved, device: { gallery, links, ...own } });

async function capture() {
  await press('Save the calculator as a picture');
  await settle(1000);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('the messenger opens, or else its store page, or else the user is told', async () => {
  const ios = Platform.OS === 'ios';
  const launch = ios ? Linking.openURL : openApplication;
  const refuse = () => {
    throw new Error('Not installed');
  };
  await open('/logo', withSoldier({ version: 'parent' }));

  await press(/Open KakaoTalk/);
  expect(launch.mock.calls).toEqual([[ios ? 'kakaotalk://' : 'com.kakao.talk']]);

  launch.mockImplementationOnce(refuse);
  await press(/Open KakaoTalk/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    ios
      ? 'https://apps.apple.com/app/id362057947'
      : 'https://play.google.com/store/apps/details?id=com.kakao.talk'
  );

  await press('Between', 'radio');
  if (!ios) openApplication.mockImplementationOnce(refuse);
  Linking.openURL.mockImplementationOnce(refuse);
  await press(/Open Between/);
  expect(screen.getByText(/Between did not open/)).toBeOnTheScreen();
});

test('check 11: with permission to add photos, the calculator is saved and can be shared', async () => {
  await open('/');
  await capture();
  const picture = within(screen.getByTestId('capture'));
  expect(picture.getByText('D-120')).toBeOnTheScreen();
  expect(picture.queryAllByRole('button')).toEqual([]);
  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(Asset.create.mock.calls).toEqual([[SHOT]]);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();

  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(SHOT, expect.objectContaining({ mimeType: 'image/png' }));
});

test('a denied capture saves nothing, leads to Settings, and works once allowed', async () => {
  await open('/');
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await capture();
  expect(screen.getByText(/allow Majung to add photos in Settings/)).toBeOnTheScreen();
  expect(Asset.create).not.toHaveBeenCalled();

  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Try again');
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('a capture waits for the background photo', async () => {
  const appearance = { themeId: 'photo', fontId: 'notebook', backgroundName: 'us.jpg' };
  await open('/', { ...withSoldier(), appearance }, { media: fakeMedia({ 'us.jpg': 'photo' }) });
  await capture();
  expect(Asset.create).not.toHaveBeenCalled();
  fireEvent(within(screen.getByTestId('capture')).getByTestId('photo', HIDDEN), 'loadEnd');
  await settle(1000);
  expect(Asset.create).toHaveBeenCalledTimes(1);
});

test('a card is drawn at 1080 pixels on any screen, and is shared without asking for the gallery', async () => {
  await open('/card');
  await press('9:16', 'radio');
  await press('Share');
  const density = PixelRatio.get();
  expect(screen.getByTestId('card')).toHaveStyle({ width: 1080 / density, height: 1920 / density });
  expect(captureRef.mock.lastCall[1].width).toBe(Platform.OS === 'android' ? 1080 : undefined);
  expect(shareAsync).toHaveBeenCalledWith(SHOT, expect.anything());
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await press('1:1', 'radio');
  await press('Share');
  expect(captureRef).toHaveBeenCalledTimes(2);
});
