/** What the app keeps up to date while it is open. It draws nothing, and loads after the first screen. */
import { useKeptStorage, useOfflineCopy } from '@/hooks/use-desktop';
import { useFamilySync } from '@/hooks/use-family-sync';
import { useMediaSweep } from '@/hooks/use-media-sweep';
import { useOnlineSync } from '@/hooks/use-online-sync';
import { useReminderSync } from '@/hooks/use-reminder-sync';
import { useWidgetSync } from '@/hooks/use-widget-sync';

export function BackgroundWork(): null {
  useOfflineCopy();
  useKeptStorage();
  useMediaSweep();
  useWidgetSync();
  useReminderSync();
  useOnlineSync();
  useFamilySync();
  return null;
}
