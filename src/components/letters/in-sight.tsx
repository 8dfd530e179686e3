/** A list draws rows beyond the screen's edge, so being drawn is not being seen. */
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/components/ui/keyboard';

export interface InSightProps {
  /** Called once, when all of the children are on screen. */
  onSeen?: () => void;
  children: ReactNode;
}

const LOOK_MS = 300;
/** About what a screen's title covers. */
const TITLE_HEIGHT = 80;

export function InSight({ onSeen, children }: InSightProps): ReactNode {
  const view = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const top = insets.top + TITLE_HEIGHT;
  const bottom = useWindowDimensions().height - Math.max(useKeyboardHeight(), insets.bottom);
  const watching = onSeen !== undefined;
  const see = useEffectEvent(() => onSeen?.());

  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(() => {
      view.current?.measureInWindow((_x, y, _width, height) => {
        if (!height || y < top || y + height > bottom) return;
        clearInterval(timer);
        see();
      });
    }, LOOK_MS);
    return () => clearInterval(timer);
  }, [watching, top, bottom]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
