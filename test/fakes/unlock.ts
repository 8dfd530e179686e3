/** A phone with a screen lock. Tests set `owner` to say who is holding it. */
export function fakeUnlock() {
  const unlock = {
    owner: true,
    availability: async () => 'ready',
    ask: async () => unlock.owner,
  };
  return unlock;
}
