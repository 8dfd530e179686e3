/** Notifications in memory. The user gives `answer` when asked; `tap` opens a message. */
export function fakeNotifications({ status = 'undecided', answer = 'granted', ...own } = {}) {
  const handlers = new Set();
  const fake = {
    status,
    scheduled: [],
    shown: [],
    canSchedule: true,
    permission: async () => fake.status,
    ask: async () => (fake.status = fake.status === 'undecided' ? answer : fake.status),
    replaceScheduled: async (_channel, messages) => void (fake.scheduled = messages),
    show: async (_channel, message) => fake.status === 'granted' && fake.shown.push(message) > 0,
    clear: async () => void Object.assign(fake, { scheduled: [], shown: [] }),
    onOpen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tap: (message) => handlers.forEach((handler) => handler(message.opens)),
    ...own,
  };
  return fake;
}
