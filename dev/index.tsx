/** The development entry: the same app, with stand-ins handed in where they are asked for. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { Majung } from '@/components/shell/majung';
import { device } from '@/device';

registerRootComponent(() => <Majung device={device} />);
