import { type Href, router } from 'expo-router';

import { isOpen, START } from '@/constants/route-table';
import { useSavedData } from '@/hooks/storage/use-saved-data';

/** After a link or a reload there is no way back, so it goes to `fallback` or else to the start. */
export function useGoBack(fallback: Href & string = '/'): () => void {
  const saved = useSavedData();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(isOpen(fallback, saved) ? fallback : START[saved]);
  };
}
