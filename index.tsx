/** The production entry: the app on the real device services. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { workWhileClosed } from '@/background';
import { Majung } from '@/components/shell/majung';
import { device } from '@/device';

workWhileClosed?.(device);
registerRootComponent(() => <Majung device={device} />);
