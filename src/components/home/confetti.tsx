/** Paper that falls into place around an occasion's name. With reduced motion it is simply there. */
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, View } from 'react-native';

const FALL_MS = 1400;
const COLOURS = ['#F4C84E', '#F58FAB', '#8FD3C4', '#FFFFFF'];
/** Where each piece rests, in percent of the card: along its edges, clear of the words. */
// prettier-ignore
const PLACES = [
  [2, 8], [9, 84], [17, 4], [30, 90], [38, 3], [52, 89], [60, 5], [71, 88],
  [76, 7], [83, 20], [87, 78], [90, 6], [96, 16], [95, 82],
] as const;

export function Confetti(): ReactNode {
  const [fallen] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fall = Animated.timing(fallen, {
      toValue: 1,
      duration: FALL_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      reduced ? fallen.setValue(1) : fall.start()
    );
    return () => fall.stop();
  }, [fallen]);
  const between = (outputRange: number[] | string[]): Animated.AnimatedInterpolation<string> =>
    fallen.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <View aria-hidden testID="confetti" className="pointer-events-none absolute inset-0">
      {PLACES.map(([x, y], index) => (
        <Animated.View
          key={x}
          style={{
            position: 'absolute',
            left: `${x}%`,
            top: `${y}%`,
            width: index % 3 ? 7 : 4,
            height: 4,
            backgroundColor: COLOURS[index % COLOURS.length],
            transform: [
              { translateY: between([-y - 30 - (index % 5) * 24, 0]) },
              { rotate: between(['0deg', `${380 + index * 47}deg`]) },
            ],
          }}
        />
      ))}
    </View>
  );
}
