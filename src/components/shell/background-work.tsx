/** What the app keeps up to date while it is open. It draws nothing, and loads after the first screen. */
import { useOnlineSync } from '@/hooks/account/use-online-sync';
import { useNoticeAlerts } from '@/hooks/community/use-notice-alerts';
import { useReminderSync } from '@/hooks/reminders/use-reminder-sync';
import { useKeptStorage, useOfflineCopy } from '@/hooks/shell/use-desktop';
import { useSpaceSync } from '@/hooks/spaces/use-space-sync';
import { useMediaSweep } from '@/hooks/storage/use-media-sweep';
import { useWidgetSync } from '@/hooks/widgets/use-widget-sync';

export function BackgroundWork(): null {
  useOfflineCopy();
  useKeptStorage();
  useMediaSweep();
  useWidgetSync();
  useReminderSync();
  useOnlineSync();
  useNoticeAlerts();
  useSpaceSync();
  return null;
}
