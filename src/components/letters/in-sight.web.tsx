import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { InSightProps } from './in-sight';

// Rounding can keep a box that is wholly in sight just short of 1.
const WHOLE = 0.95;

export function InSight({ onSeen, children }: InSightProps): ReactNode {
  const view = useRef<View>(null);
  const watching = onSeen !== undefined;
  const see = useEffectEvent(() => onSeen?.());

  useEffect(() => {
    if (!watching) return;
    const observer = new IntersectionObserver(
      (entries) => {
        if (entries.every(({ intersectionRatio }) => intersectionRatio < WHOLE)) return;
        observer.disconnect();
        see();
      },
      { threshold: WHOLE }
    );
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [watching]);

  return <View ref={view}>{children}</View>;
}
