export function fakeSession(token: string | null = null) {
  return {
    read: async () => token,
    write: async (next: string) => void (token = next),
    clear: async () => void (token = null),
  };
}
