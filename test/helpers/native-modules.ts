/** What stands under the real device services in Jest. Import it before them. */
import { Directory, File, Paths } from 'expo-file-system';

import { M4A } from '../fakes/audio';

const mockPhone = {
  keychain: new Map(),
  waiting: new Map(),
  delivered: [],
  tapListeners: new Set(),
  /** By widget name: its timeline on iOS, its view tree on Android. */
  widgets: {},
  tasks: new Map(),
  recorder: undefined,
  shielded: false,
};

/** A recorder whose file is whole once it has stopped. Tests pause or end it as the system does. */
function mockRecorder() {
  const file = new File(Paths.cache, 'take.m4a');
  const listeners = new Set();
  const recorder = {
    uri: file.uri,
    isRecording: false,
    released: false,
    prepareToRecordAsync: async () => file.create({ overwrite: true }),
    record: () => void (recorder.isRecording = true),
    pause: () => void (recorder.isRecording = false),
    getStatus: () => ({ durationMillis: 7000 }),
    async stop() {
      recorder.isRecording = false;
      file.write(Uint8Array.from(M4A));
      listeners.forEach((listener) => listener({ isFinished: true }));
    },
    release: () => void (recorder.released = true),
    addListener: (_, listener) => mockListen(listeners, listener),
  };
  return (mockPhone.recorder = recorder);
}

function mockListen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'travels',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (name) => mockPhone.keychain.get(name)?.value ?? null,
  // As in the Keychain, saving over an item changes its value and not where it may go.
  setItemAsync: async (name, value, options) =>
    void mockPhone.keychain.set(name, { ...(mockPhone.keychain.get(name) ?? options), value }),
  deleteItemAsync: async (name) => void mockPhone.keychain.delete(name),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: {},
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  getPermissionsAsync: async () => ({ status: 'granted' }),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.waiting.values()],
  async scheduleNotificationAsync(request) {
    if (request.trigger.date) mockPhone.waiting.set(request.identifier, request);
    else mockPhone.delivered.push(request);
  },
  cancelScheduledNotificationAsync: async (id) => void mockPhone.waiting.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.waiting.clear(),
  dismissAllNotificationsAsync: async () => void (mockPhone.delivered = []),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: (listener) =>
    mockListen(mockPhone.tapListeners, listener),
}));
jest.mock('expo-widgets', () => ({
  get widgetsDirectory() {
    return mockAppGroup().uri;
  },
  createWidget: (name) => ({ updateTimeline: (entries) => (mockPhone.widgets[name] = entries) }),
}));
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [
      {
        widgetName,
        widgetId: 1,
        width: 330,
        height: 170,
        screenInfo: { screenWidthDp: 411, screenHeightDp: 866 },
      },
    ],
    drawWidgetById: (tree, name) => (mockPhone.widgets[name] = tree),
  },
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => mockPhone.tasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  async registerTaskAsync() {},
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  AudioModule: { AudioRecorder: mockRecorder },
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  async setAudioModeAsync() {},
  createAudioPlayer: () => ({
    addListener: (_, listener) => mockListen(new Set(), listener),
    pause() {},
    remove() {},
    release() {},
  }),
}));
jest.mock('expo-screen-capture', () => {
  const sets = (shielded) => async () => void (mockPhone.shielded = shielded);
  return require('react-native').Platform.OS === 'ios'
    ? {
        enableAppSwitcherProtectionAsync: sets(true),
        disableAppSwitcherProtectionAsync: sets(false),
      }
    : { preventScreenCaptureAsync: sets(true), allowScreenCaptureAsync: sets(false) };
});
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView' }));

function mockAppGroup() {
  const folder = new Directory(Paths.cache, 'app-group');
  folder.create({ idempotent: true });
  return folder;
}

export const phone = mockPhone;

/** The names of all files under the documents folder and the cache, the app group's included. */
export function filesOnPhone(folders = [Paths.document, Paths.cache]) {
  return folders
    .flatMap((folder) => folder.list())
    .flatMap((entry) => (entry instanceof File ? entry.name : filesOnPhone([entry])));
}
