/** How much of the window's foot the screen in focus needs for its buttons, for toasts to keep clear. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

// A screen can gain focus before the last one has lost it.
const claims = new Set<{ points: number }>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const announce = (): void => listeners.forEach((listener) => listener());
const highest = (): number => Math.max(0, ...[...claims].map(({ points }) => points));

export function useClaimFooterRoom(points: number): void {
  useFocusEffect(
    useCallback(() => {
      const claim = { points };
      claims.add(claim);
      announce();
      return () => {
        claims.delete(claim);
        announce();
      };
    }, [points])
  );
}

/** In points above the safe area. */
export function useFooterRoom(): number {
  return useSyncExternalStore(subscribe, highest, highest);
}
