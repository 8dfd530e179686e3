/** Tells the system of the tasks that it runs while the app is closed. */
import type { Device } from '@/device';

import { followWhileClosed } from './family';
import { checkInboxWhileClosed } from './inbox';
import { redrawWidgetsWhileClosed } from './widgets';

export const workWhileClosed: ((device: Device) => void) | null = (device) => {
  checkInboxWhileClosed(device);
  followWhileClosed(device);
  redrawWidgetsWhileClosed(device);
};
