import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeId } from '@/hooks/use-look';

export type Room = 'tight' | 'enough' | 'ample';

/** In points, on a phone 390 wide. Home's own heights include its header, buttons and tabs. */
const SCENE_HEIGHT = { notebook: 0, drawn: 110, photo: 200 };
const HOME_HEIGHT = { enough: 700, ample: 760 };

/** How much height the window leaves for Home under the theme's scene and `taken` points more. */
export function useRoom(taken = 0): Room {
  const theme = useThemeId();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scene = theme === 'notebook' || theme === 'photo' ? theme : 'drawn';
  const left = height - top - bottom - SCENE_HEIGHT[scene] - taken;
  if (left < HOME_HEIGHT.enough) return 'tight';
  return left < HOME_HEIGHT.ample ? 'enough' : 'ample';
}
