/** The real service, down to the view trees that each library hands to its native side. */
import { AppRegistry, Platform } from 'react-native';

import { redrawWidgetsWhileClosed } from '@/background/widgets';
import { NATIVE_NAMES } from '@/lib/widgets/styles';

import { homeWidgets } from '.';
import { fakeDevice } from '../../../test/fakes/device';
import { iosWidgetRuntime } from '../../../test/helpers/ios-widget-runtime';
import { aSoldier, MID_SERVICE, withSoldier } from '../../../test/helpers/soldiers';

/** By widget name: a layout and its timeline on iOS, a view tree on Android. */
const mockHanded = {};
const mockSharedFiles = new Set();
let mockCells = { width: 330, height: 170 };

jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group',
  createWidget: (name, layout) => ({
    updateTimeline: (entries) => (mockHanded[name] = { layout, entries }),
  }),
}));
jest.mock('expo-file-system', () => {
  function File(from, name = from.split('/').pop()) {
    const uri = from.uri ? `${from.uri}/${name}` : from;
    return {
      uri,
      name,
      exists: mockSharedFiles.has(uri),
      copy: async (to) => mockSharedFiles.add(to.uri),
      delete: () => mockSharedFiles.delete(uri),
    };
  }
  function Directory(uri) {
    return { uri, list: () => [...mockSharedFiles].map((each) => File(each)) };
  }
  return { File, Directory };
});
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, ...mockCells }],
    drawWidgetById: ({ light }, name) => (mockHanded[name] = light),
  },
}));

const FOUR_DAYS_ON = new Date('2025-05-10T00:00:00+09:00');
const PHOTO = 'file:///media/us.jpg';

async function show(own = {}) {
  const shown = homeWidgets.show({ soldiers: [aSoldier()], setups: [], language: 'en', ...own });
  await jest.runAllTimersAsync();
  await shown;
}

/** The values of every `key` anywhere in a tree. */
function found(tree, key) {
  const values = [];
  JSON.stringify(tree, (name, value) => {
    if (name === key) values.push(value);
    return value;
  });
  return values;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(MID_SERVICE) }));

if (Platform.OS === 'ios') {
  const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular'];
  const render = iosWidgetRuntime();
  const drawn = (name, family = 'systemMedium') => {
    const { layout, entries } = mockHanded[name];
    return render(layout, entries.findLast(({ date }) => date <= new Date()).props, family);
  };

  test('check 6: SwiftUI is given 120m, and 116m after four days with the app shut', async () => {
    await show();
    for (const family of FAMILIES) {
      expect(found(drawn('MajungDistance', family), 'text')).toContain('120m');
    }
    jest.setSystemTime(FOUR_DAYS_ON.getTime() - 1);
    expect(found(drawn('MajungDistance'), 'text')).toContain('117m');
    jest.setSystemTime(FOUR_DAYS_ON);
    expect(found(drawn('MajungDistance'), 'text')).toContain('116m');
  });

  test.each(FAMILIES)(
    'every %s widget opens the app, and draws as a placeholder',
    async (family) => {
      await show();
      for (const name of Object.values(NATIVE_NAMES)) {
        expect(found(drawn(name, family), 'url')).toEqual(['majung:///?soldier=a']);
        expect(found(render(mockHanded[name].layout, {}, family), 'text')).toEqual([]);
      }
    }
  );

  test('the app group holds the present photo and no other', async () => {
    await show({ photoUri: 'file:///media/old.jpg' });
    await show({ photoUri: PHOTO });
    expect(found(drawn('MajungPhoto'), 'uiImage')).toEqual(['file:///group/us.jpg']);
    expect([...mockSharedFiles]).toEqual(['file:///group/us.jpg']);
    await show();
    expect(found(drawn('MajungPhoto'), 'uiImage')).toEqual([]);
    expect(mockSharedFiles.size).toBe(0);
  });
} else {
  async function wakeWith(storedSoldiers) {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
    const device = fakeDevice({ homeWidgets });
    device.storage.entries.set('majung:soldiers', storedSoldiers);
    redrawWidgetsWhileClosed(device);
    const task = register.mock.lastCall[1]();
    await task({ widgetAction: 'WIDGET_UPDATE', widgetName: 'MajungDistance', ...mockCells });
  }

  test('check 6: Android is given 120m, and 116m after four days with the app shut', async () => {
    await show();
    expect(found(mockHanded.MajungDistance, 'text')).toContain('120m');
    jest.setSystemTime(FOUR_DAYS_ON);
    await wakeWith(JSON.stringify({ version: 1, data: withSoldier().soldiers }));
    expect(found(mockHanded.MajungDistance, 'text')).toContain('116m');
  });

  test('a widget asks for the app when what is stored does not read', async () => {
    await wakeWith('{"version":1,"da');
    expect(found(mockHanded.MajungDistance, 'text')).toContain('Open the app');
  });

  test.each([
    [0, 0],
    [130, 220],
    [330, 170],
    [700, 110],
  ])('every widget draws within %i × %i dp and opens the app', async (width, height) => {
    mockCells = { width, height };
    await show({ photoUri: PHOTO });
    for (const name of Object.values(NATIVE_NAMES)) {
      const { props } = mockHanded[name].children[0];
      expect(Math.round(props.width)).toBeLessThanOrEqual(width || 158);
      expect(Math.round(props.height)).toBeLessThanOrEqual(height || 158);
      expect(props.clickActionData).toEqual({ uri: 'majung:///?soldier=a' });
      expect(found(mockHanded[name], 'text')).toContain('D-120');
    }
    expect(found(mockHanded.MajungPhoto, 'uri')).toContain(PHOTO);
  });
}
