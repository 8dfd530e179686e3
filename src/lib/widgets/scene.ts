/**
 * A widget as a flat picture, in points from its top left corner. It holds only what SwiftUI can
 * draw inside a widget (no paths), so that one layout serves iOS, Android and the preview.
 */
import type { Hex } from '../colour';

export interface Canvas {
  form: 'small' | 'medium' | 'lock';
  width: number;
  height: number;
}

/** The sizes on an iPhone 393 points wide. Other phones scale them. */
export const CANVASES = {
  small: { form: 'small', width: 158, height: 158 },
  medium: { form: 'medium', width: 338, height: 158 },
  lock: { form: 'lock', width: 146, height: 62 },
} as const satisfies Record<string, Canvas>;

export const CORNER_RADIUS = 22;

/** A rounded rectangle, or an ellipse when it has no radius. `x` and `y` are its centre. */
export interface Shape {
  x: number;
  y: number;
  width: number;
  height: number;
  colour: Hex;
  radius?: number;
  /** Degrees clockwise. */
  turn?: number;
  opacity?: number;
}

/** One line of text, cut short at `width`. `x` is its left edge and `y` its middle. */
export interface Line {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  colour: Hex;
  face: 'words' | 'digits';
  align: 'left' | 'center' | 'right';
}

/** The height of a line's box as a multiple of its size, with room for Hangul in any font. */
export const LINE_BOX = 1.6;

export interface Drawing {
  shapes: Shape[];
  lines: Line[];
  /** Covers the whole height from the left edge, under the shapes. */
  photo?: { uri: string; width: number; shaded: boolean };
}

export interface Scene extends Canvas, Drawing {
  ground: Hex;
  spoken: string;
}

/** The opacity of the black over a shaded photo, at even steps from top to bottom. */
export const PHOTO_SHADE = [0, 0, 0, 0, 0.08, 0.3, 0.55, 0.63, 0.67, 0.7];
