/** The map on a phone: the system's where it can be used, and otherwise the bundled outline. */
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useScheme } from '@/hooks/use-look';
import { cameraFor } from '@/lib/map/camera';

import type { CanvasProps } from './canvas-props';
import { OutlineMap } from './outline-map';
import { SystemMap } from './system-map';

/** The system's maps stop zooming out near here, short of showing Seoul and New York at once. */
const WIDEST_SYSTEM_ZOOM = 2;

export function MapCanvas(props: CanvasProps): ReactNode {
  const { route, frame } = props;
  // Android's map reads its colour scheme only when it is made.
  const scheme = useScheme();
  // Google's map crashes an Android build that has no key.
  const allowed = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapKey === true;
  const fits = route.length === 0 || cameraFor(route, frame).zoom >= WIDEST_SYSTEM_ZOOM;
  return allowed && fits ? <SystemMap key={scheme} {...props} /> : <OutlineMap {...props} />;
}
