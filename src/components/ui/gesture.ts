/** What a `GestureArea` reports, on every platform. */
import type { ViewProps } from 'react-native';

export interface Motion {
  dx: number;
  dy: number;
  scale: number;
}

interface MotionHandlers {
  onStart?(): void;
  /** `total` is since the start, and `step` since the last call. */
  onMove?(total: Motion, step: Motion): void;
  /** A gesture that the system took over ends with no motion. */
  onEnd?(total: Motion): void;
}

export interface GestureAreaProps extends ViewProps, MotionHandlers {
  /** Follows only a horizontal drag, so that a list around the area still scrolls. */
  sideways?: boolean;
}

/** How far a finger travels before it is dragging and no longer tapping. */
export const SLOP = { free: 4, sideways: 14 };

const STILL: Motion = { dx: 0, dy: 0, scale: 1 };

interface Tracker {
  move(handlers: MotionHandlers, change: Partial<Motion>): void;
  end(handlers: MotionHandlers, released: boolean): void;
}

export function createTracker(): Tracker {
  let total: Motion | undefined;
  return {
    move({ onStart, onMove }, change) {
      if (!total) onStart?.();
      const { dx, dy, scale } = total ?? STILL;
      const step = { ...STILL, ...change };
      total = { dx: dx + step.dx, dy: dy + step.dy, scale: scale * step.scale };
      onMove?.(total, step);
    },
    end({ onEnd }, released) {
      if (total) onEnd?.(released ? total : STILL);
      total = undefined;
    },
  };
}
