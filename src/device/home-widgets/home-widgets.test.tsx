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
const UPRIGHT = { screenWidthDp: 411, screenHeightDp: 866 };
let mockCells;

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
    getWidgetInfo: async (widgetName) =>
      [2, 1].map((widgetId) => ({ widgetName, widgetId, ...mockCells })),
    drawWidgetById: ({ light }, name, id) =>
      (mockHanded[id === 2 ? `second ${name}` : name] = light),
  },
}));

const FOUR_DAYS_ON = new Date('2025-05-10T00:00:00+09:00');
const PHOTO = 'file:///media/us.jpg';
const STORED = JSON.stringify({ version: 1, data: withSoldier().soldiers });
const DAMAGED = '{"version":1,"da';
const BROTHERS = {
  soldiers: [aSoldier(), aSoldier({ id: 'b', enlistmentDate: '2024-03-14' })],
  setups: [{ style: 'distance', soldierId: 'b', colour: '#1F3A5F', slot: 2 }],
  placed: [{ id: '2', soldierId: 'b' }],
};

const withPhoto = (photo) => ({
  setups: [{ style: 'photo', soldierId: 'a', colour: '#FAF8F1', slot: 1, photo }],
  photoUris: { [photo]: `file:///media/${photo}` },
});

async function finish(work) {
  await jest.runAllTimersAsync();
  await work;
}

const show = (own = {}) =>
  finish(homeWidgets.show({ soldiers: [aSoldier()], setups: [], language: 'en', ...own }));

/** The values of every `key` anywhere in a tree. */
function found(tree, key) {
  const values = [];
  JSON.stringify(tree, (name, value) => {
    if (name === key) values.push(value);
    return value;
  });
  return values;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(MID_SERVICE) });
  mockCells = { width: 330, height: 170, screenInfo: UPRIGHT };
});

test('clearing leaves no name, number or photo in any widget', async () => {
  await show(withPhoto('us.jpg'));
  await finish(homeWidgets.clear('en'));
  expect(JSON.stringify(mockHanded)).not.toMatch(/민준|D-1|us\.jpg/);
  expect(mockSharedFiles.size).toBe(0);
});

if (Platform.OS === 'ios') {
  const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular'];
  const render = iosWidgetRuntime();
  const drawn = (name, family = 'systemMedium', slot = 'slot1') => {
    const { layout, entries } = mockHanded[name];
    return render(layout, entries.findLast(({ date }) => date <= new Date()).props, family, slot);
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

  test('two widgets of one style show the soldiers that hold their numbers', async () => {
    await show(BROTHERS);
    const texts = (slot) => found(drawn('MajungDistance', 'systemSmall', slot), 'text');
    expect(texts('slot1')).toContain('120m');
    expect(texts('slot2')).toContain('130m');
    expect(texts('slot3')).toContain('120m');
  });

  test('no timeline has more than 2,000 SwiftUI views', async () => {
    await show(withPhoto('us.jpg'));
    for (const { layout, entries } of Object.values(mockHanded)) {
      const views = entries.flatMap(({ props }) =>
        found(render(layout, props, 'systemMedium'), 'props')
      );
      expect(views.length).toBeGreaterThan(entries.length);
      expect(views.length).toBeLessThanOrEqual(2000);
    }
  });

  test('a background task renews the timelines, and leaves them when storage does not read', async () => {
    const repeat = jest.fn();
    const device = fakeDevice({ homeWidgets, backgroundTasks: { repeat } });
    redrawWidgetsWhileClosed(device);
    await show();
    jest.setSystemTime(new Date('2025-08-24T09:00+09:00'));
    expect(found(drawn('MajungDistance'), 'text')).toContain('Open the app');

    for (const stored of [STORED, DAMAGED]) {
      device.storage.entries.set('majung:soldiers', stored);
      await finish(repeat.mock.lastCall[1]());
      expect(found(drawn('MajungDistance'), 'text')).toContain('10m');
    }
  });

  test('the app group holds the present photo and no other', async () => {
    await show(withPhoto('old.jpg'));
    await show(withPhoto('us.jpg'));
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
    await wakeWith(STORED);
    expect(found(mockHanded.MajungDistance, 'text')).toContain('116m');
  });

  test('a widget asks for the app when what is stored does not read', async () => {
    await wakeWith(DAMAGED);
    expect(found(mockHanded.MajungDistance, 'text')).toContain('Open the app');
  });

  test('two widgets of one style show the soldiers chosen for them', async () => {
    await show(BROTHERS);
    expect(found(mockHanded.MajungDistance, 'text')).toContain('120m');
    expect(found(mockHanded['second MajungDistance'], 'text')).toContain('130m');
  });

  test.each([
    ['a phone keeps its picture', { screenWidthDp: 866, screenHeightDp: 387 }, '120m'],
    ['a tablet is redrawn', { screenWidthDp: 1280, screenHeightDp: 752 }, '116m'],
  ])('while sideways, %s', async (_, screenInfo, metres) => {
    await show();
    jest.setSystemTime(FOUR_DAYS_ON);
    mockCells = { width: 560, height: 100, screenInfo };
    await wakeWith(STORED);
    await show();
    expect(found(mockHanded.MajungDistance, 'text')).toContain(metres);
  });

  test.each([
    [130, 220],
    [330, 170],
    [700, 110],
  ])('every widget draws within %i × %i dp and opens the app', async (width, height) => {
    mockCells = { width, height, screenInfo: UPRIGHT };
    await show(withPhoto('us.jpg'));
    for (const name of Object.values(NATIVE_NAMES)) {
      const { props } = mockHanded[name].children[0];
      expect(Math.round(props.width)).toBeLessThanOrEqual(width);
      expect(Math.round(props.height)).toBeLessThanOrEqual(height);
      expect(props.clickActionData).toEqual({ uri: 'majung:///?soldier=a' });
      expect(found(mockHanded[name], 'text')).toContain('D-120');
    }
    expect(found(mockHanded.MajungPhoto, 'uri')).toContain(PHOTO);
  });
}
