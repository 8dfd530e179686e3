/** `emit` plays the server's part, and reaches the app only while it is registered. */
export function fakePush() {
  const handlers = new Set<(event) => void>();
  const push = {
    token: null,
    register: (token) => void (push.token = token),
    unregister: () => void (push.token = null),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (event) => push.token && handlers.forEach((handler) => handler(event)),
  };
  return push;
}
