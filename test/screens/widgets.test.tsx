import { act, screen, within } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { CropScreen } from '@/components/crop/crop-screen';
import { WidgetsScreen } from '@/components/widgets/widgets-screen';
import { useWidgetSync } from '@/hooks/widgets/use-widget-sync';
import { soldierRemoved, soldierSaved } from '@/stores/slices/soldiers';

import { fakeHomeWidgets } from '../fakes/home-widgets';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { HIDDEN, press, renderApp, settle, type } from './render-app';

const brothers = {
  soldiers: {
    list: [aSoldier(), aSoldier({ id: 'b', nickname: '서준', enlistmentDate: '2024-03-14' })],
    activeId: 'a',
  },
};

function Synced() {
  useWidgetSync();
  return <WidgetsScreen />;
}

async function open(saved = withSoldier(), system = Platform.OS) {
  const homeWidgets = fakeHomeWidgets(system);
  const app = await renderApp(
    { index: Synced, crop: CropScreen },
    { saved, device: { homeWidgets } }
  );
  return { ...app, homeWidgets, onHomeScreen: () => homeWidgets.shown.at(-1) };
}

const inPreview = (text) => within(screen.getByTestId('widget-medium')).queryByText(text, HIDDEN);

test.each(['ios', 'android'])(
  'opens on the first widget of the version, with the steps for %s',
  async (system) => {
    await open(withSoldier({ version: 'soldier' }), system);
    expect(screen.getByRole('radio', { name: 'Clock' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Olive' })).toBeChecked();
    expect(inPreview('18:45')).toBeTruthy();
    const ios = system === 'ios';
    expect(screen.getByText(ios ? /Swipe to Clock/ : /Drag Clock/)).toBeTruthy();
    expect(Boolean(screen.queryByTestId('widget-lock'))).toBe(ios);
  }
);

test('changes to several widgets reach the home screen together, once saved', async () => {
  const { onHomeScreen } = await open(brothers);
  await press('서준', 'radio');
  await press('Navy', 'radio');
  expect(inPreview('130m')).toBeTruthy();
  await press('민준', 'radio');
  await press('Cap', 'radio');
  type('Colour code', '#12');
  await press('Save');
  expect(screen.getAllByText(/Type six or three/)).not.toHaveLength(0);
  expect(onHomeScreen().setups).toEqual([]);

  type('Colour code', 'f0a');
  await press('Save');
  expect(onHomeScreen().setups).toEqual([
    { style: 'cap', soldierId: 'a', colour: '#FF00AA', slot: 1 },
    { style: 'distance', soldierId: 'b', colour: '#1F3A5F', slot: 2 },
  ]);
});

test('a colour typed key by key and left unfinished is never saved, even from another style', async () => {
  const { store } = await open();
  for (const typed of ['#1', '#12', '#123', '#1234', '#12345']) type('Colour code', typed);
  await press('Cap', 'radio');
  await press('Save');
  expect(store.getState().widgets).toEqual([]);
  expect(screen.getByRole('radio', { name: 'Distance' })).toBeChecked();
  expect(screen.getByLabelText('Colour code')).toHaveDisplayValue('#12345');
});

test('setup starts on the soldier on screen, and tells the number to choose on iOS', async () => {
  await open({ soldiers: { ...brothers.soldiers, activeId: 'b' } }, 'ios');
  expect(screen.getByRole('heading', { name: '서준’s widgets' })).toBeTruthy();
  expect(inPreview('130m')).toBeTruthy();
  expect(screen.getByText(/set Widget number to 2/)).toBeTruthy();
});

test('on Android, a widget placed during his setup becomes his, and can be given to another', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const { onHomeScreen } = await open(brothers, 'android');
  await press('서준', 'radio');
  await press('Add to home screen');
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener('active')));
  await settle();
  expect(onHomeScreen().placed).toEqual([{ id: '0', soldierId: 'b' }]);
  await press('민준', 'radio');
  expect(onHomeScreen().placed).toEqual([{ id: '0', soldierId: 'a' }]);
});

test('a photo is cropped square and handed to the widget, until it is removed', async () => {
  const { device, onHomeScreen } = await open();
  device.pictures.next = { width: 8000, height: 6000 };
  await press('Photo', 'radio');
  await press('Choose a photo');
  await press('Use this');
  await press('Save');
  expect(device.pictures.crops).toEqual([{ x: 320, y: 0, width: 1920, height: 1920 }]);
  expect(onHomeScreen().photoUris).toEqual({ 'kept-1.jpg': 'file:///media/kept-1.jpg' });

  await press('Remove photo');
  await press('Save');
  expect(onHomeScreen().photoUris).toBeUndefined();
});

test('where a launcher can place a widget, it is saved first, and a refusal is told', async () => {
  const { homeWidgets, store } = await open(withSoldier(), 'android');
  await press('Sky', 'radio');
  await press('Add to home screen');
  expect(homeWidgets.pinned).toEqual(['distance']);
  expect(store.getState().widgets).toMatchObject([{ colour: '#D6E5F0' }]);

  homeWidgets.canPin = false;
  await press('Add to home screen');
  expect(screen.getByText(/Please follow the steps/)).toBeTruthy();
});

test('widgets follow an edited soldier, and a deleted one takes his setups with him', async () => {
  const widgets = [{ style: 'cap', soldierId: 'b', colour: '#123456' }];
  const { store, onHomeScreen } = await open({ ...brothers, widgets });
  const edited = aSoldier({ dischargeOverride: '2025-09-10' });
  await act(() => store.keeper.save([soldierSaved(edited), soldierRemoved('b')]));
  expect(onHomeScreen()).toMatchObject({ soldiers: [edited], setups: [] });
});

test('a tapped widget opens the app on its own soldier', async () => {
  jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue('majung:///?soldier=b');
  const { store } = await open(brothers);
  expect(store.getState().soldiers.activeId).toBe('b');
});
