import * as System from 'expo-notifications';
import { Platform } from 'react-native';

import type { Channel, Destination, Message, NotificationPermission, Notifications } from './types';

/** iOS throws on a time that is not ahead, and it rounds times down to the second. */
const LEAST_WAIT_MS = 2000;

// Without a handler, a notification that arrives while the app is open is not shown. Android shows
// no banner for one without sound.
System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports `denied` before it has ever asked, so only `canAskAgain` tells the two apart.
function read({
  status,
  canAskAgain,
}: System.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

async function openChannel({ id, name }: Channel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(id, { name, importance: System.AndroidImportance.HIGH });
}

function post(
  { id, title, body, opens }: Message,
  trigger: System.NotificationTriggerInput
): Promise<string> {
  const content = { title, body, data: opens, sound: true };
  return System.scheduleNotificationAsync({ identifier: id, content, trigger });
}

const replace: Notifications['replaceScheduled'] = async (channel, messages) => {
  // Only the unwanted are cancelled, so that an app closed half way leaves the rest in place.
  const wanted = new Set(messages.map(({ id }) => id));
  for (const { identifier } of await System.getAllScheduledNotificationsAsync()) {
    if (!wanted.has(identifier)) await System.cancelScheduledNotificationAsync(identifier);
  }
  if (messages.length) await openChannel(channel);
  const type = System.SchedulableTriggerInputTypes.DATE;
  for (const message of messages) {
    if (message.at.getTime() - Date.now() < LEAST_WAIT_MS) continue;
    await post(message, { type, date: message.at, channelId: channel.id });
  }
};

let lastChange: Promise<void> = Promise.resolve();

function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

export const notifications: Notifications = {
  canSchedule: true,

  permission: async () => read(await System.getPermissionsAsync()),

  async ask(channel) {
    // Android 13 shows its question only once the app has a channel.
    await openChannel(channel);
    return read(await System.requestPermissionsAsync());
  },

  replaceScheduled: (channel, messages) => inTurn(() => replace(channel, messages)),

  clear: () =>
    inTurn(async () => {
      await System.cancelAllScheduledNotificationsAsync();
      await System.dismissAllNotificationsAsync();
    }),

  async show(channel, message) {
    if ((await notifications.permission()) !== 'granted') return false;
    await openChannel(channel);
    await post(message, { channelId: channel.id });
    return true;
  },

  onOpen(handler) {
    const open = (response: System.NotificationResponse | null): void => {
      const data = response?.notification.request.content.data;
      if (!data?.path) return;
      System.clearLastNotificationResponse();
      handler(data as Destination);
    };
    open(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
