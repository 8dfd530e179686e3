/** Drawings written as named paths, back to front, and the few figures that they are made of. */
import type { ReactNode } from 'react';
import { G, type GProps, Path } from 'react-native-svg';

import { chance } from '@/lib/games/chance';

/** A path without a stroke of its own takes the outline that is given to `Shapes`. */
type Shape = readonly [fill: string, path: string, stroke?: string, strokeWidth?: number];
export type Drawing = Record<string, Shape>;

export const NONE = 'none';

export function Shapes({ of, ...group }: { of: Drawing } & GProps): ReactNode {
  return (
    <G strokeLinecap="round" strokeLinejoin="round" {...group}>
      {Object.entries(of).map(([name, [fill, path, stroke, strokeWidth]]) => (
        <Path
          key={name}
          d={path}
          fill={fill}
          {...(stroke && { stroke })}
          {...(strokeWidth && { strokeWidth })}
        />
      ))}
    </G>
  );
}

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0z`;

export const box = (x: number, y: number, width: number, height = width): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

/** The point at `radius` from (x, y), a share of a full turn clockwise from the top. */
export function around(x: number, y: number, radius: number, turn: number): [number, number] {
  const angle = turn * 2 * Math.PI;
  const tidy = (value: number): number => Math.round(value * 100) / 100;
  return [tidy(x + radius * Math.sin(angle)), tidy(y - radius * Math.cos(angle))];
}

export const repeat = (count: number, path: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => path(index)).join('');

export function star(x: number, y: number, radius: number, points = 5, waist = 0.45): string {
  const corner = (index: number): string =>
    around(x, y, index % 2 ? radius * waist : radius, index / points / 2).join(' ');
  return `${repeat(points * 2, (index) => `${index ? 'L' : 'M'}${corner(index)}`)}z`;
}

export const petals = (x: number, y: number, radius: number, twist = 0): string =>
  repeat(5, (index) => oval(...around(x, y, radius * 0.56, index / 5 + twist), radius * 0.44));

export const heart = (x: number, y: number, r: number): string =>
  `M${x} ${y + r}c${-r * 1.9} ${-r * 1.2} ${-r * 0.8} ${-r * 2.5} 0 ${-r * 1.45}c${r * 0.8} ${-r * 1.05} ${r * 1.9} ${r * 0.25} 0 ${r * 1.45}z`;

export const cloud = (x: number, y: number): string =>
  `M${x} ${y}a5 5 0 0 1 2-9.5a8 8 0 0 1 15-2a6 6 0 0 1 9 3.5a4 4 0 0 1 0 8z`;

export const pine = (x: number, y: number, h: number): string =>
  `M${x} ${y - h}l${h * 0.22} ${h * 0.45}h${-h * 0.1}l${h * 0.2} ${h * 0.55}h${-h * 0.64}l${h * 0.2} ${-h * 0.55}h${-h * 0.1}z`;

export const bird = (x: number, y: number): string => `M${x} ${y}q3-3.5 6 0q3-3.5 6 0`;

/** Spreads figures across a scene's sky, in the same places every time. */
export const scatter = (
  seed: number,
  count: number,
  path: (x: number, y: number) => string
): string =>
  repeat(count, (index) =>
    path(
      Math.round(((index + chance(seed, index)) * 360) / count),
      Math.round(5 + chance(-seed, index) * 58)
    )
  );

export const starDust = (): string => scatter(4, 44, (x, y) => oval(x, y, 0.7));
