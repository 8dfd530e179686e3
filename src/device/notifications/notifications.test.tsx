import * as System from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '.';

const mockWaiting = new Map();
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockWaiting.values()],
  cancelScheduledNotificationAsync: async (id) => void mockWaiting.delete(id),
  scheduleNotificationAsync: jest.fn(async (each) => void mockWaiting.set(each.identifier, each)),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const CHANNEL = { id: 'reminders', name: 'Reminders' };
const opens = { path: '/timeline', soldierId: 'a' };
const message = (id, inMs = 3_600_000) => ({
  id,
  title: id,
  body: '',
  opens,
  at: new Date(Date.now() + inMs),
});
const replace = (...messages) => notifications.replaceScheduled(CHANNEL, messages);

beforeEach(() => mockWaiting.clear());

test('a notification is shown while the app is open too', async () => {
  const [[{ handleNotification }]] = System.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undecided'],
  ['denied', true, 'undecided'],
  ['denied', false, 'denied'],
])('%s with canAskAgain %s reads as %s', async (status, canAskAgain, permission) => {
  System.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await notifications.permission()).toBe(permission);
  expect(await notifications.show(CHANNEL, message('now'))).toBe(permission === 'granted');
  expect(mockWaiting.has('now')).toBe(permission === 'granted');
});

test('Android has its channel before it is asked', async () => {
  System.setNotificationChannelAsync.mockClear();
  System.requestPermissionsAsync.mockImplementation(async () => {
    expect(System.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Number(Platform.OS === 'android')
    );
    return { status: 'granted' };
  });
  expect(await notifications.ask(CHANNEL)).toBe('granted');
});

test('of two quick replacements the last is left waiting, less any time that has passed', async () => {
  const kept = message('kept');
  void replace(message('dropped'), message('kept', 60_000));
  await replace(message('late', 0), kept);
  expect([...mockWaiting.values()]).toEqual([
    {
      identifier: 'kept',
      content: { title: 'kept', body: '', data: opens, sound: true },
      trigger: { type: 'date', date: kept.at, channelId: 'reminders' },
    },
  ]);
});

test('a failed replacement does not hold up the next', async () => {
  System.scheduleNotificationAsync.mockRejectedValueOnce(new Error('refused'));
  await expect(replace(message('first'))).rejects.toThrow('refused');
  await replace(message('second'));
  expect([...mockWaiting.keys()]).toEqual(['second']);
});

test('the tap that started the app is reported and cleared, and one with no destination is not', () => {
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });
  System.getLastNotificationResponse.mockReturnValue(tapOn(opens));
  const handler = jest.fn();
  notifications.onOpen(handler);
  System.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn({}));
  expect(handler.mock.calls).toEqual([[opens]]);
  expect(System.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
