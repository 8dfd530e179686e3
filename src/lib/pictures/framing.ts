/** A square frame over a picture, which never leaves it however it is moved or zoomed. */
import { clamp } from '../numbers';
import type { Area, Size } from './size';

export const MAX_ZOOM = 5;

/** The frame's corner and side, in the picture's pixels. */
export interface Framing {
  x: number;
  y: number;
  side: number;
}

function inside(picture: Size, { x, y, side }: Framing): Framing {
  return { x: clamp(x, 0, picture.width - side), y: clamp(y, 0, picture.height - side), side };
}

export function centred({ width, height }: Size): Framing {
  const side = Math.min(width, height);
  return { x: (width - side) / 2, y: (height - side) / 2, side };
}

/** The picture follows a finger that moved by these shares of the frame. */
export function dragged(
  picture: Size,
  { x, y, side }: Framing,
  right: number,
  down: number
): Framing {
  return inside(picture, { x: x - right * side, y: y - down * side, side });
}

/** Magnifies by `factor` about the middle of the frame. */
export function zoomed(picture: Size, from: Framing, factor: number): Framing {
  const widest = centred(picture).side;
  const side = clamp(from.side / factor, Math.max(1, widest / MAX_ZOOM), widest);
  const shift = (from.side - side) / 2;
  return inside(picture, { x: from.x + shift, y: from.y + shift, side });
}

export function areaOf(picture: Size, framing: Framing): Area {
  const { x, y, side } = inside(picture, {
    x: Math.round(framing.x),
    y: Math.round(framing.y),
    side: Math.round(framing.side),
  });
  return { x, y, width: side, height: side };
}
