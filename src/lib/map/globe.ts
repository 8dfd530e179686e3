/** Distances and shortest ways on a sphere, which is within 0.6% of the real Earth. */
import { clamp } from '../numbers';
import { type Point, wrapLongitude } from './point';

const EARTH_RADIUS_KM = 6371.0088;
const ROUTE_STEPS = 48;
export const DEGREE = Math.PI / 180;

function angleBetween(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * DEGREE) / 2) ** 2;
  const across = Math.cos(from.lat * DEGREE) * Math.cos(to.lat * DEGREE);
  const share = haversine(to.lat - from.lat) + across * haversine(to.lng - from.lng);
  return 2 * Math.asin(Math.sqrt(Math.min(share, 1)));
}

/** Seoul to Busan is 325. */
export function distanceKm(from: Point, to: Point): number {
  return angleBetween(from, to) * EARTH_RADIUS_KM;
}

/**
 * Points along the great circle. Longitudes run on past 180°, so a flat map draws one unbroken
 * line: from Seoul, New York is reached at 286°.
 */
export function routeBetween(from: Point, to: Point): Point[] {
  const { sin, cos, asin, atan2 } = Math;
  const [start, end, east] = [from.lat * DEGREE, to.lat * DEGREE, (to.lng - from.lng) * DEGREE];
  const bearing = atan2(
    sin(east) * cos(end),
    cos(start) * sin(end) - sin(start) * cos(end) * cos(east)
  );
  const whole = angleBetween(from, to);

  return Array.from({ length: ROUTE_STEPS + 1 }, (_, step) => {
    const angle = (whole * step) / ROUTE_STEPS;
    const north = sin(angle) * cos(bearing);
    const height = sin(start) * cos(angle) + cos(start) * north;
    const turn = atan2(sin(angle) * sin(bearing), cos(start) * cos(angle) - sin(start) * north);
    return { lat: asin(clamp(height, -1, 1)) / DEGREE, lng: from.lng + turn / DEGREE };
  });
}

/** The same place on the copy of the world that is nearest to `lng`. */
export function nearLongitude(point: Point, lng: number): Point {
  return { lat: point.lat, lng: lng + wrapLongitude(point.lng - lng) };
}
