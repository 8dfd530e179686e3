/** Positions on the globe, in degrees. */
export interface Point {
  lat: number;
  lng: number;
}

/** A map that is panned round the world reports 286° for New York; this gives -74°. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

// Adding 0 turns -0 into 0.
const toTenth = (degrees: number): number => Math.round(degrees * 10) / 10 + 0;

/** The point to 0.1°, about 11 km. No position leaves the device finer than this. */
export function coarsen({ lat, lng }: Point): Point {
  return { lat: toTenth(lat), lng: toTenth(lng) };
}

/** Whether two points share their weather. */
export function inSameCell(one: Point, other: Point): boolean {
  return toTenth(one.lat) === toTenth(other.lat) && toTenth(one.lng) === toTenth(other.lng);
}
