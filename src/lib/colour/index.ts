/** Colours as `#RRGGBB` text: reading typed ones, mixing them and keeping text readable on them. */
export type Hex = `#${string}`;

/** WCAG 2's least contrast for text, and for shapes that carry meaning. */
export const TEXT_CONTRAST = 4.5;
export const SHAPE_CONTRAST = 3;

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const STEPS = 20;

/** ` #3b4 `, `33BB44` and the full-width `＃３Ｂ４` are all `#33BB44`. Anything else is null. */
export function parseHex(typed: string): Hex | null {
  const digits = /^#?\s*([\da-f]{3}|[\da-f]{6})$/i.exec(typed.normalize('NFKC').trim())?.[1];
  if (!digits) return null;
  return `#${(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits).toUpperCase()}`;
}

/** Red, green and blue, each from 0 to 255. */
export function channels(colour: string): number[] {
  return [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
}

function fromChannels(values: number[]): Hex {
  const pairs = values.map((value) => Math.round(value).toString(16).padStart(2, '0'));
  return `#${pairs.join('').toUpperCase()}`;
}

/** What `over` looks like on `under` at an opacity from 0 to 1. */
export function mix(under: string, over: string, opacity: number): Hex {
  const top = channels(over);
  return fromChannels(channels(under).map((value, at) => value + (top[at]! - value) * opacity));
}

/** A dark shade that keeps the hue of a pale colour, which mixing in black would turn to grey. */
export function deepen(colour: string): Hex {
  const values = channels(colour);
  const brightest = Math.max(...values, 1);
  return fromChannels(values.map((value) => 96 * (value / brightest) ** 8));
}

/** WCAG 2's relative luminance: 0 for black, 1 for white. */
export function luminance(colour: string): number {
  const [red, green, blue] = channels(colour).map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  }) as [number, number, number];
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** From 1 for equal colours to 21 for black and white, in either order. */
export function contrast(one: string, other: string): number {
  const [first, second] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(first, second) / Math.min(first, second);
}

/** True where white reads better than black. */
export function isDark(ground: string): boolean {
  return contrast(ground, WHITE) > contrast(ground, BLACK);
}

/**
 * `wanted` if it reads on `ground`, or else the nearest lighter or darker shade of it that does.
 * Black or white reaches 4.5 on every ground; a higher `least` gets as near as it can.
 */
export function readableOn(ground: string, wanted: string, least = TEXT_CONTRAST): Hex {
  const extreme = isDark(ground) ? WHITE : BLACK;
  for (let step = 0; step < STEPS; step++) {
    const shade = mix(wanted, extreme, step / STEPS);
    if (contrast(ground, shade) >= least) return shade;
  }
  return extreme;
}
