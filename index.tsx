/** The production entry: the app on the real device services. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { followWhileClosed } from '@/background/family';
import { checkInboxWhileClosed } from '@/background/inbox';
import { redrawWidgetsWhileClosed } from '@/background/widgets';
import { Majung } from '@/components/shell/majung';
import { device } from '@/device';

checkInboxWhileClosed(device);
followWhileClosed(device);
redrawWidgetsWhileClosed(device);
registerRootComponent(() => <Majung device={device} />);
