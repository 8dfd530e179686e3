/** A browser's pointer events do the job, and spare the first load 170 kB of gesture libraries. */
import { type ComponentType, Fragment, type PointerEvent, type ReactNode, useState } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createTracker, type GestureAreaProps, type Motion, SLOP } from './gesture';

export const GestureRoot: ComponentType<{ children: ReactNode }> = Fragment;

/** The pointers that are down, and what their moves add up to. */
function createTouches() {
  const fingers = new Map<number, { x: number; y: number }>();
  let dragging = false;

  function centreAndSpan(): { x: number; y: number; span: number } {
    const [a, b = a!] = fingers.values();
    return { x: (a!.x + b.x) / 2, y: (a!.y + b.y) / 2, span: Math.hypot(a!.x - b.x, a!.y - b.y) };
  }
  function place({ pointerId, clientX, clientY }: PointerEvent): void {
    fingers.set(pointerId, { x: clientX, y: clientY });
  }

  return {
    press(event: PointerEvent): void {
      if (event.isPrimary) {
        fingers.clear();
        dragging = false;
      }
      if (event.button === 0) place(event);
    },
    move(event: PointerEvent, sideways: boolean): Motion | undefined {
      const from = fingers.get(event.pointerId);
      if (!from || !event.buttons) return undefined;
      const [across, down] = [Math.abs(event.clientX - from.x), Math.abs(event.clientY - from.y)];
      dragging ||= sideways
        ? across > SLOP.sideways && across > down
        : Math.hypot(across, down) > SLOP.free;
      if (!dragging) return undefined;

      // Captured only now, so that a tap still reaches what is inside the area.
      event.currentTarget.setPointerCapture(event.pointerId);
      const before = centreAndSpan();
      place(event);
      const { x, y, span } = centreAndSpan();
      return {
        dx: x - before.x,
        dy: y - before.y,
        scale: span && before.span ? span / before.span : 1,
      };
    },
    /** Answers whether that was the last finger. */
    lift: ({ pointerId }: PointerEvent): boolean => fingers.delete(pointerId) && !fingers.size,
  };
}

export function GestureArea({
  sideways = false,
  onStart,
  onMove,
  onEnd,
  style,
  ...view
}: GestureAreaProps): ReactNode {
  const [tracker] = useState(createTracker);
  const [touches] = useState(createTouches);
  const handlers = { onStart, onMove, onEnd };

  const pointer = {
    onPointerDown: touches.press,
    onPointerMove(event: PointerEvent): void {
      const step = touches.move(event, sideways);
      if (step) tracker.move(handlers, step);
    },
    onPointerUp: (event: PointerEvent) => touches.lift(event) && tracker.end(handlers, true),
    onPointerCancel: (event: PointerEvent) => touches.lift(event) && tracker.end(handlers, false),
  } as unknown as ViewProps;
  const touch = { touchAction: sideways ? 'pan-y' : 'none', userSelect: 'none' } as ViewStyle;

  return <View {...view} {...pointer} style={[touch, style]} />;
}
