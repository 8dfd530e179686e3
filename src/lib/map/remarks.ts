/** What the map says about a distance and about the weather at its two ends. */
import type { Weather } from '../api/weather';
import type { Point } from './point';

const WALK = { kmPerHour: 4, mostHours: 72 };
/** After this, a reading is still shown with its time, but no longer talked about. */
const RECENT_MS = 2 * 3_600_000;
const NOTABLE = { freezing: -10, scorching: 33, gap: 3 };

/** `0.4`, `87` or `11,053` */
export function formatKm(km: number): string {
  return km.toLocaleString('en-US', { maximumFractionDigits: km < 10 ? 1 : 0 });
}

/** `37.6°N 127.0°E` */
export function formatCoarse({ lat, lng }: Point): string {
  return `${Math.abs(lat).toFixed(1)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lng).toFixed(1)}°${lng < 0 ? 'W' : 'E'}`;
}

/** How long the distance takes on foot, without a rest. */
export function walkOf(km: number): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  const hours = km / WALK.kmPerHour;
  if (hours < 1) return { unit: 'minutes', count: Math.max(Math.round(hours * 60), 1) };
  if (hours <= WALK.mostHours) return { unit: 'hours', count: Math.round(hours) };
  return { unit: 'days', count: Math.round(hours / 24) };
}

export interface Remark {
  about: 'bothSnow' | 'snow' | 'rain' | 'freezing' | 'scorching' | 'colder' | 'warmer' | 'alike';
  degrees?: number;
}

/** The one thing most worth saying about the unit's weather, if anything is. */
export function weatherRemark(
  atUnit: Weather | undefined,
  atOwn: Weather | undefined,
  now: Date
): Remark | undefined {
  const [unit, own] = [atUnit, atOwn].map((weather) =>
    weather && now.getTime() - Date.parse(weather.fetchedAt) < RECENT_MS ? weather : undefined
  );
  if (!unit) return undefined;
  const { condition, tempC } = unit;
  if (condition === 'snow') return { about: own?.condition === 'snow' ? 'bothSnow' : 'snow' };
  if (condition === 'rain' || condition === 'thunder') return { about: 'rain' };
  if (tempC === null) return undefined;
  if (tempC <= NOTABLE.freezing) return { about: 'freezing' };
  if (tempC >= NOTABLE.scorching) return { about: 'scorching' };
  if (!own || own.tempC === null) return undefined;

  // From the rounded figures, so that it agrees with the two on screen.
  const gap = Math.round(tempC) - Math.round(own.tempC);
  if (Math.abs(gap) >= NOTABLE.gap)
    return { about: gap < 0 ? 'colder' : 'warmer', degrees: Math.abs(gap) };
  return condition === own.condition ? { about: 'alike' } : undefined;
}
