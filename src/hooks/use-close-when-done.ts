import { type Href, useNavigation } from 'expo-router';

import { goBackOr } from './go-back';

/**
 * Goes back once a call has ended, unless the user has left while waiting for it. A screen that
 * was opened from a link or a reload goes to `fallback`.
 */
export function useCloseWhenDone(fallback: Href): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBackOr(fallback);
  };
}
