/** What the scenes share. Each is 360 × 100 units, and something in it moves with the share served. */
import { oval, repeat } from '@/components/art/shapes';
import type { Character } from '@/lib/appearance/character';
import { chance } from '@/lib/games/chance';

export interface SceneProps {
  /** From 0 to 1. */
  share: number;
  character: Character;
  /** The colour that the scene's lower edge runs into. */
  ground: string;
  pick: (byDay: string, byNight: string) => string;
}

export const bird = (x: number, y: number): string => `M${x} ${y}q3-3.5 6 0q3-3.5 6 0`;

/** Spreads figures across the sky, in the same places every time. */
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
