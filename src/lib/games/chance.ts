/** Chance that can be had again: the same seed and place always give the same number. */

/** A number from 0 up to 1. The multipliers are those of MurmurHash3's finaliser. */
export function chance(seed: number, place: number): number {
  const bits = scramble(scramble(seed) + Math.imul(place + 1, 0x9e3779b9));
  return (bits >>> 0) / 2 ** 32;
}

function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}
