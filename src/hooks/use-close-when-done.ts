import { type Href, useNavigation } from 'expo-router';

import { useGoBack } from './use-go-back';

/**
 * Goes back once a call has ended, unless the user has left while waiting for it. A screen that
 * was opened from a link or a reload goes to `fallback`.
 */
export function useCloseWhenDone(fallback: Href & string): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack(fallback);
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
