/** A browser can show a notification while the page is open, but cannot set one for later. */
import type { Destination, NotificationPermission, Notifications } from './types';

const PERMISSIONS = { granted: 'granted', default: 'undecided', denied: 'denied' } as const;

const handlers = new Set<(destination: Destination) => void>();
const delivered = new Map<string, Notification>();

async function permission(): Promise<NotificationPermission> {
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';
}

export const notifications: Notifications = {
  canSchedule: false,

  permission,

  async ask() {
    if ('Notification' in window) await Notification.requestPermission();
    return permission();
  },

  replaceScheduled: () => Promise.reject(new Error('A browser cannot schedule notifications')),

  async show(_channel, { id, title, body, opens }) {
    if ((await permission()) !== 'granted') return false;
    try {
      const shown = new Notification(title, { body, tag: id });
      delivered.set(id, shown);
      shown.onclick = () => {
        window.focus();
        shown.close();
        handlers.forEach((handler) => handler(opens));
      };
      return true;
    } catch {
      // Browsers on phones grant the permission, yet refuse a notification made by a page.
      return false;
    }
  },

  async clear() {
    delivered.forEach((shown) => shown.close());
    delivered.clear();
  },

  onOpen(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
