/** The saved slices as a plain table, for the code that treats them all alike. */
import type { SavedSlice } from './saved-slice';
import { SAVED_SLICES } from './saved-slices';

export type Slices = Record<string, SavedSlice<unknown>>;
export type States = Record<string, unknown>;

export const SLICE_TABLE = SAVED_SLICES as States as Slices;

export function mediaNamesIn(slices: Slices, states: States): Set<string> {
  return new Set(
    Object.entries(states).flatMap(([name, state]) => slices[name]?.mediaNames?.(state) ?? [])
  );
}
