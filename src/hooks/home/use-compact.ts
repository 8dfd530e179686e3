import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeId } from '@/hooks/use-look';

/** The height that Home takes at full size, with its header, the theme's scene and the tabs. */
const FULL_HEIGHT = { notebook: 700, drawn: 810, photo: 900 };

/** Whether Home must set its countdown smaller to fit the window. */
export function useCompact(): boolean {
  const theme = useThemeId();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scene = theme === 'notebook' || theme === 'photo' ? theme : 'drawn';
  return height - top - bottom < FULL_HEIGHT[scene];
}
