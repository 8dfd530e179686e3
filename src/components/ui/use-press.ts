/** The one guard against a second tap. */
import { useId, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 300, points: 12 };

let last: { control: string; at: number; x: number; y: number } | undefined;

/** Whether this is the second half of a double tap, landing on what has replaced its control. */
function isStray(control: string, event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key or a screen reader presses with no position.
  if (!x || !y) return false;
  const before = last;
  last = { control, at: performance.now(), x, y };
  if (!before || before.control === control) return false;
  const gap = last.at - before.at;
  return (
    gap >= 0 && gap < DOUBLE_TAP.ms && Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.points
  );
}

interface Press {
  press(event: GestureResponderEvent): void;
  /** The promise that the last press gave has not settled, and further presses are ignored. */
  pending: boolean;
}

/** A control whose `meaning` changes counts as replaced. One that `repeats` takes every tap. */
export function usePress(
  onPress: ((event: GestureResponderEvent) => unknown) | null | undefined,
  { meaning = '', repeats }: { meaning?: string; repeats?: boolean }
): Press {
  const id = useId();
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  return {
    pending,
    press(event) {
      if (running.current || (!repeats && isStray(id + meaning, event))) return;
      const result = onPress?.(event);
      if (!(result instanceof Promise)) return;
      running.current = true;
      setPending(true);
      void result.finally(() => {
        running.current = false;
        setPending(false);
      });
    },
  };
}
