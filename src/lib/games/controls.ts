/** Turns keys and swipes into moves. */
import type { Move } from './schema';

/** By the key's position, so that WASD also works while a keyboard types Hangul. */
export const KEY_MOVES: Partial<Record<string, Move>> = {
  ArrowUp: 'U',
  ArrowDown: 'D',
  ArrowLeft: 'L',
  ArrowRight: 'R',
  KeyW: 'U',
  KeyS: 'D',
  KeyA: 'L',
  KeyD: 'R',
};

const SHORTEST_SWIPE = 18;

/** The main direction of a drag, in points, once it is long enough to be meant. */
export function swipeMove(right: number, down: number): Move | undefined {
  if (Math.max(Math.abs(right), Math.abs(down)) < SHORTEST_SWIPE) return undefined;
  if (Math.abs(right) > Math.abs(down)) return right > 0 ? 'R' : 'L';
  return down > 0 ? 'D' : 'U';
}
