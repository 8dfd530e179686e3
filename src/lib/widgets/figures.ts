/**
 * The small drawings on widgets. Their quiet parts are see-through instead of mixed with the
 * ground, because a tinted iOS home screen keeps nothing of a colour but its opacity.
 */
import type { Hex } from '../colour';
import type { Inks } from './inks';
import type { Shape } from './scene';

export interface Place {
  x: number;
  y: number;
  width: number;
}

export function oval(colour: Hex, x: number, y: number, width: number, height = width): Shape {
  return { colour, x, y, width, height };
}

export function slab(
  colour: Hex,
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number
): Shape {
  return { colour, x, y, width, height, radius };
}

/** Moves shapes that were drawn 100 wide around the origin to a centre and a width. */
export function placed(shapes: Shape[], { x, y, width }: Place): Shape[] {
  const scale = width / 100;
  return shapes.map((shape) => ({
    ...shape,
    x: x + shape.x * scale,
    y: y + shape.y * scale,
    width: shape.width * scale,
    height: shape.height * scale,
    radius: shape.radius && shape.radius * scale,
  }));
}

/** A progress bar whose left end is at `x`. */
export function bar(fraction: number, inks: Inks, { x, y, width }: Place, height = 6): Shape[] {
  const part = (length: number, opacity: number): Shape => ({
    x: x + length / 2,
    y,
    width: length,
    height,
    radius: 0,
    colour: inks.accent,
    opacity,
  });
  return [part(width, 0.2), part(width * fraction, 1)];
}

export function heart(colour: Hex, at: Place): Shape[] {
  const lobe = (side: number): Shape => ({ x: side * 20.5, y: -16, width: 58, height: 58, colour });
  const tip = { x: 0, y: 4.5, width: 58, height: 58, radius: 4, turn: 45, colour };
  return placed([lobe(-1), lobe(1), tip], at);
}

/** A twelve-hour dial: the hour hand goes round twice in a service. */
export function dial(fraction: number, { text, love }: Inks, at: Place): Shape[] {
  const spoke = (turn: number, from: number, to: number, width: number, colour: Hex): Shape => {
    const angle = (turn * Math.PI) / 180;
    const reach = (from + to) / 2;
    const [x, y] = [Math.sin(angle) * reach, -Math.cos(angle) * reach];
    return { x, y, width, height: to - from, radius: width / 2, turn, colour };
  };
  const small = at.width < 60;
  const weight = small ? 2 : 1;
  const ticks = Array.from({ length: small ? 0 : 12 }, (_, hour) =>
    hour % 3
      ? { ...spoke(hour * 30, 41, 45, 1.2, text), opacity: 0.55 }
      : spoke(hour * 30, 38, 45, 2, text)
  );
  return placed(
    [
      { x: 0, y: 0, width: 100, height: 100, colour: text, opacity: 0.12 },
      ...ticks,
      spoke((fraction * 720) % 360, -3, 24, 4.4 * weight, text),
      spoke((fraction * 24 * 360) % 360, -3, 35, 2.8 * weight, text),
      { x: 0, y: 0, width: 7 * weight, height: 7 * weight, colour: love },
    ],
    at
  );
}

/** Thrown around a cap of the same place. */
export function confetti({ love, accent }: Inks, at: Place): Shape[] {
  const pieces = [
    [-54, -22, 35],
    [-38, -36, 65],
    [4, -39, -70],
    [25, -31, -40],
    [44, -21, 25],
    [38, -4, -20],
  ] as const;
  return placed(
    pieces.map(([x, y, turn], index) => ({
      x,
      y,
      turn,
      width: 8,
      height: 3.6,
      radius: 1,
      colour: [love, '#D9A62E' as const, accent][index % 3]!,
    })),
    at
  );
}

/** An instant print with a heart on it, where the user's photo will go. */
export function emptyFrame(at: Place): Shape[] {
  const print: Shape = {
    x: -4,
    y: 0,
    width: 82,
    height: 98,
    radius: 3,
    turn: -6,
    colour: '#FFFFFF',
  };
  return placed(
    [
      { ...print, x: 8, turn: 9, colour: '#E4DFD0' },
      { ...print, y: 1, width: 84, height: 100, colour: '#000000', opacity: 0.1 },
      print,
      { ...print, x: -4.9, y: -8.5, width: 69, height: 68, radius: 1, colour: '#F3C9CE' },
      ...heart('#9A2F4A', { x: -4.8, y: -7, width: 34 }),
    ],
    at
  );
}
