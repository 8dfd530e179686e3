/** The places that the map names: Korea's main and garrison towns, then cities abroad. */
import type { Language } from '../words/define';
import { type Camera, type Frame, type Pixel, pixelsOf } from './camera';
import { distanceKm, nearLongitude } from './globe';
import type { Point } from './point';
import towns from './towns.json';

export type Town = Point & Record<Language, string>;

/** Town centres. Where two names would collide, the earlier one is shown. */
export const TOWNS: readonly Town[] = towns;

/** Opposite corners of the first view. */
export const KOREA: readonly Point[] = [
  { lat: 37.9, lng: 126.7 },
  { lat: 34.6, lng: 128.9 },
];

const NEAR_KM = 50;

export function townNear(point: Point): Town | undefined {
  const [nearest] = TOWNS.map((town) => ({ town, km: distanceKm(town, point) }))
    .filter(({ km }) => km <= NEAR_KM)
    .sort((one, other) => one.km - other.km);
  return nearest?.town;
}

/** Room that is taken, around its middle. */
type Patch = Pixel & Frame;

const LETTER_WIDTH: Record<Language, number> = { ko: 12, en: 7 };
const NAME = { gap: 14, height: 28, drop: 8 };
const PIN = { width: 20, height: 24, lift: 24 };

const overlap = (one: Patch, other: Patch): boolean =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2;

/** The towns whose names fit in a view, clear of each other and of the pins. A pin's own town comes first. */
export function townsInView(
  camera: Camera,
  frame: Frame,
  pins: Point[],
  language: Language
): Town[] {
  const pixelOf = pixelsOf(camera, frame);
  const view = { ...frame, x: frame.width / 2, y: frame.height / 2 };
  const taken: Patch[] = pins.map(pixelOf).map(({ x, y }) => ({ ...PIN, x, y: y - PIN.lift }));
  const shown: Town[] = [];

  for (const town of new Set([...pins.flatMap((pin) => townNear(pin) ?? []), ...TOWNS])) {
    const point = nearLongitude(town, camera.centre.lng);
    const { x, y } = pixelOf(point);
    const width = town[language].length * LETTER_WIDTH[language] + NAME.gap;
    const patch = { x, y: y + NAME.drop, width, height: NAME.height };
    if (taken.some((other) => overlap(patch, other))) continue;
    // A town out of sight takes its room too, so that panning never swaps one name for another.
    taken.push(patch);
    if (overlap(patch, view)) shown.push({ ...town, ...point });
  }
  return shown;
}
