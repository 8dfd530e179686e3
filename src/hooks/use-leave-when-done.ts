import { type Href, router, useNavigation } from 'expo-router';

/**
 * Goes back once a call has ended, unless the user has left while waiting for it. A screen that
 * was opened from a link or a reload goes to `fallback`.
 */
export function useLeaveWhenDone(fallback: Href): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
  };
}
