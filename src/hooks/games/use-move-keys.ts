import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { KEY_MOVES } from '@/lib/games/controls';
import type { Move } from '@/lib/games/schema';

/** In a browser, the arrows and WASD make moves while the screen is in front and under no dialog. */
export function useMoveKeys(onMove: (move: Move) => void): void {
  const focused = useIsFocused();
  const press = useEffectEvent((event: KeyboardEvent) => {
    const move = KEY_MOVES[event.code] ?? KEY_MOVES[event.key];
    const shortcut = event.altKey || event.ctrlKey || event.metaKey;
    if (!move || shortcut || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    // A held key would spend a whole game in a second.
    if (!event.repeat) onMove(move);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return undefined;
    const listener = (event: KeyboardEvent): void => press(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [focused]);
}
