/** The screens run over the phone's real picture and gallery services, with Expo mocked. */
import { loadAsync } from 'expo-font';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { CropScreen } from '@/components/crop/crop-screen';
import { CustomiseScreen } from '@/components/customise/customise-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { LicencesScreen } from '@/components/licences/licences-screen';
import { LogoScreen } from '@/components/messenger/logo-screen';
import { MoreScreen } from '@/components/more/more-screen';
import { THEMES } from '@/constants/themes';
import { gallery } from '@/device/gallery';
import { pictures } from '@/device/pictures';
import { themeWords } from '@/locales/themes';
import { soldierRemoved } from '@/stores/slices/soldiers';

import { fakeMedia } from '../fakes/media';
import { withSoldier } from '../helpers/soldiers';
import { HIDDEN, press, renderApp, settle } from './render-app';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@/device/media/files', () => ({
  fileSource: () => require('../helpers/bytes').sourceOf(new Uint8Array(64)),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: async () => true,
  shareAsync: jest.fn(async () => {}),
}));

const ROUTES = {
  index: HomeScreen,
  more: MoreScreen,
  customise: CustomiseScreen,
  logo: LogoScreen,
  crop: CropScreen,
};

const open = (url, saved = withSoldier(), own = {}) =>
  renderApp(ROUTES, { url, saved, device: { gallery, pictures, ...own } });

/** A file's name tells its size and where it was cut: `file:///1536x1536+512+192.jpeg`. */
function manipulate(uri) {
  let [width, height] = uri.match(/\d+/g).map(Number);
  let corner = '';
  const context = {
    crop(area) {
      corner = `+${area.originX}+${area.originY}`;
      return context.resize(area);
    },
    resize(size) {
      ({ width, height } = size);
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({
        width,
        height,
        uri: `file:///${width}x${height}${corner}.${format}`,
      }),
      release() {},
    }),
    release() {},
  };
  return context;
}

const willPick = (width, height) =>
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ width, height, uri: `file:///${width}x${height}.heic` }],
  });

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockImplementation(manipulate);
});

test('each theme is previewed when chosen, and a font loads only when chosen', async () => {
  await open('/customise');
  for (const id of Object.keys(THEMES).slice(1, -1)) {
    fireEvent.press(screen.getByLabelText(themeWords.tables.en[id]));
    await settle();
    expect(within(screen.getByTestId('preview')).getByTestId(`scene-${id}`, HIDDEN)).toBeTruthy();
    expect(screen.getByText('Customise')).toHaveStyle({ color: THEMES[id].day.palette.text });
  }

  const loaded = () => loadAsync.mock.calls.flatMap(([families]) => Object.keys(families));
  expect(loaded()).not.toContain('Jua-Regular');
  await press('Jua', 'radio');
  expect(loaded()).toContain('Jua-Regular');
  expect(screen.getByText('Customise')).toHaveStyle({ fontFamily: 'Jua-Regular' });
});

test('a huge photo is shrunk, cropped and made the theme, and its removal can be undone', async () => {
  const { device, store } = await open('/customise');
  willPick(8000, 6000);
  await press('My photo', 'radio');
  // iOS's picker is still closing at this moment, and would keep a modal from opening.
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  await press('Zoom in');
  await press('Bottom', 'radio');

  jest.spyOn(device.media, 'keep').mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Use this');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await press('Use this');
  const { backgroundName } = store.getState().appearance;
  expect(String(device.media.files.get(backgroundName))).toBe('file:///1440x1440+512+192.jpeg');
  expect(screen.getByLabelText('My photo')).toBeChecked();

  await press('Remove the background photo');
  expect(screen.getByLabelText('Notebook')).toBeChecked();
  await press('Undo');
  expect(store.getState().appearance).toMatchObject({
    themeId: 'photo',
    backgroundName,
    backgroundBand: 'bottom',
  });
});

test('a photo that is too large or does not decode is refused with the reason', async () => {
  await open('/logo');
  willPick(16_320, 12_240);
  await press('Choose a photo');
  expect(screen.getByText(/up to 120 megapixels/)).toBeOnTheScreen();
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();

  willPick(0, 0);
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error('Could not load the image')),
    release() {},
  });
  await press('Choose a photo');
  expect(screen.getByText(/does not open as a picture/)).toBeOnTheScreen();
});

test('a logo is saved as a square PNG and marks the messenger button', async () => {
  const { device } = await open('/more');
  await press('Messenger and logo');
  willPick(900, 1200);
  await press('Choose a photo');
  await press('Use this');
  await press('Save as PNG');
  expect(String(device.media.files.get('kept-1.png'))).toBe('file:///512x512+0+150.png');
  expect(Asset.create).toHaveBeenCalledWith('file:///media/kept-1.png');

  await press('Back');
  const button = screen.getByRole('button', { name: /Open Between/ });
  expect(within(button).getByTestId('photo', HIDDEN)).toHaveProp('source', {
    uri: 'file:///media/kept-1.png',
  });
});

test('his picture or the logo stands by his name on Home, and goes when he does', async () => {
  const appearance = { themeId: 'notebook', fontId: 'notebook', logoName: 'logo.png' };
  const media = fakeMedia({ 'logo.png': 'logo' });
  const { store } = await open('/', { ...withSoldier(), appearance }, { media });
  const portrait = () =>
    within(screen.getByTestId('portrait', HIDDEN)).getByTestId('photo', HIDDEN).props.source.uri;
  expect(screen.queryByTestId('portrait', HIDDEN)).toBeNull();

  act(() => router.push('/customise'));
  await press('Use my logo');
  expect(portrait()).toBe('file:///media/logo.png');
  willPick(900, 1200);
  await press(/Change the picture/);
  await press('Use this');
  expect(portrait()).toMatch(/kept-\d\.jpg$/);

  await act(() => store.keeper.save([soldierRemoved('a')]));
  expect(store.getState().appearance.portraits).toEqual([]);
});

test('licences open in full with no soldier', async () => {
  await renderApp({ index: LicencesScreen }, { saved: {} });
  expect(screen.getByText(/Natural Earth/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('react'));
  expect(screen.getByText(/Copyright .* Meta Platforms/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
