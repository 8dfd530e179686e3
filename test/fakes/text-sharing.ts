export function fakeTextSharing(clipboard = '') {
  const shared = [];
  return {
    shared,
    copy: async (text) => Boolean((clipboard = text)),
    paste: async () => clipboard,
    share: async (text) => shared.push(text),
  };
}
