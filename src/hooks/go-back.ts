import { router } from 'expo-router';

/** Goes back, or Home when the screen was opened from a link or a reload. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
