/** A phone with a screen lock. Tests set `owner` to say who is holding it. */
export function fakeUnlock() {
  const unlock = {
    owner: true,
    shielded: false,
    shieldScreen: async (shielded) => void (unlock.shielded = shielded),
    availability: async () => 'ready',
    ask: async () => unlock.owner,
  };
  return unlock;
}
