import { AppState } from 'react-native';

/** Calls `listener` each time the app comes to the front. The result stops that. */
export function onReturn(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => watch.remove();
}
