import { type Href, router } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened from a link or a reload. */
export function goBackOr(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export const goBack = (): void => goBackOr('/');
