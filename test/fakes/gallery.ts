export function fakeGallery({ granted = true } = {}) {
  const saved = [];
  const shared = [];
  return {
    saved,
    shared,
    pixelsAPoint: 3,
    snapshot: async () => 'file:///cache/snapshot.png',
    async save(uri) {
      if (!granted) return 'denied';
      saved.push(uri);
      return 'saved';
    },
    canShare: async () => true,
    share: async (uri) => void shared.push(uri),
  };
}
