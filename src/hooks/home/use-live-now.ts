import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed each second for as long as the screen is in sight. */
export function useLiveNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setInterval> | undefined;
      const tick = (): void => setNow(new Date());
      const follow = (state: string | null): void => {
        clearInterval(timer);
        if (state === 'background') return;
        tick();
        timer = setInterval(tick, 1000);
      };
      follow(AppState.currentState);
      const subscription = AppState.addEventListener('change', follow);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [])
  );
  return now;
}
