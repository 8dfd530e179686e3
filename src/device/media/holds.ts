/** Holds where the app has one window, so that memory is enough to count them. */
import type { Media } from './types';

export function createHolds(): Pick<Media, 'hold' | 'held'> {
  const holds = new Set<{ name: string }>();
  return {
    hold(name) {
      const hold = { name };
      holds.add(hold);
      return () => void holds.delete(hold);
    },
    held: async () => [...holds].map(({ name }) => name),
  };
}
