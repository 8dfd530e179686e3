/** The places that the map names: Korea's main and garrison towns, then cities abroad. */
import type { Language } from '../words/define';
import { type Camera, type Frame, type Pixel, pixelsOf } from './camera';
import { distanceKm, nearLongitude } from './globe';
import type { Point } from './point';
import towns from './towns.json';

export type Town = Point & Record<Language, string> & { province?: boolean };

/** Town centres. Where two names would collide, the earlier one is shown. */
export const TOWNS: readonly Town[] = towns;

/** Where each province's name stands, in open country between its towns. */
const PROVINCES: readonly Town[] = [
  { ko: '경기', en: 'Gyeonggi', lat: 37.76, lng: 127.28 },
  { ko: '강원', en: 'Gangwon', lat: 37.84, lng: 128.12 },
  { ko: '충북', en: 'Chungbuk', lat: 36.8, lng: 127.76 },
  { ko: '충남', en: 'Chungnam', lat: 36.54, lng: 126.86 },
  { ko: '전북', en: 'Jeonbuk', lat: 35.6, lng: 127.16 },
  { ko: '전남', en: 'Jeonnam', lat: 34.86, lng: 126.98 },
  { ko: '경북', en: 'Gyeongbuk', lat: 36.28, lng: 128.84 },
  { ko: '경남', en: 'Gyeongnam', lat: 35.48, lng: 128.22 },
].map((name) => ({ ...name, province: true }));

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

/** The names that fit in a view, clear of each other and of the pins. A pin's own town comes first. */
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

  for (const town of new Set([
    ...pins.flatMap((pin) => townNear(pin) ?? []),
    ...TOWNS,
    ...PROVINCES,
  ])) {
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
