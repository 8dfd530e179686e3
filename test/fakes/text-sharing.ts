export function fakeTextSharing(clipboard = '') {
  const shared = [];
  return {
    shared,
    copy: async (text) => Boolean((clipboard = text)),
    share: async (text) => shared.push(text),
  };
}
