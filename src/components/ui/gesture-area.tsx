/** An area that follows a drag and a pinch. */
import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { createTracker, type GestureAreaProps, SLOP } from './gesture';

/** Goes around a screen, and inside each modal, which Android gives a window of its own. */
export const GestureRoot: ComponentType<{ children: ReactNode }> = GestureHandlerRootView;

export function GestureArea({
  sideways = false,
  onStart,
  onMove,
  onEnd,
  testID = 'gesture',
  ...view
}: GestureAreaProps): ReactNode {
  const [tracker] = useState(createTracker);
  const handlers = { onStart, onMove, onEnd };

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => tracker.move(handlers, { dx: changeX, dy: changeY }))
    .onFinalize((_, released) => tracker.end(handlers, released));
  const gesture = sideways
    ? pan
        .activeOffsetX([-SLOP.sideways, SLOP.sideways])
        .failOffsetY([-SLOP.sideways, SLOP.sideways])
    : Gesture.Simultaneous(
        pan.minDistance(SLOP.free),
        Gesture.Pinch()
          .withTestId(`${testID}:pinch`)
          .runOnJS(true)
          .onChange(({ scaleChange }) => tracker.move(handlers, { scale: scaleChange || 1 }))
      );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID={testID} {...view} />
    </GestureDetector>
  );
}
