/** What the app keeps up to date while it is open. It draws nothing, and loads after the first screen. */
import { useKeptStorage, useOfflineCopy } from '@/hooks/use-desktop';

export function BackgroundWork(): null {
  useOfflineCopy();
  useKeptStorage();
  return null;
}
