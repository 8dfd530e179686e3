/**
 * `npx tsx scripts/build-outline.ts` writes assets/map/outline.json from Natural Earth's countries
 * at 1:10 million (public domain, through world-atlas). Both Koreas keep their detail, coasts near
 * a named city keep some, and the rest of the world is coarse.
 */
import { readFileSync, writeFileSync } from 'node:fs';

import { feature } from 'topojson-client';

import { nearLongitude } from '../src/lib/map/globe';
import { packChain } from '../src/lib/map/outline';
import type { Point } from '../src/lib/map/point';
import { TOWNS } from '../src/lib/map/towns';
import { clamp } from '../src/lib/numbers';

const OUTPUT = 'assets/map/outline.json';
const ANTARCTICA = '010';
/** How far the drawn line may stray, in degrees. */
const STRAY = { korea: 0.005, city: 0.006, elsewhere: 0.4 };

function strayAt({ lat, lng }: Point): number {
  if (lat > 33 && lat < 43.1 && lng > 124 && lng < 132) return STRAY.korea;
  const toTown = Math.min(...TOWNS.map((town) => Math.hypot(town.lat - lat, town.lng - lng)));
  return Math.min(STRAY.city + toTown ** 2 / 120, STRAY.elsewhere);
}

function offLine(point: Point, from: Point, to: Point): number {
  const [east, north] = [to.lng - from.lng, to.lat - from.lat];
  const [x, y] = [point.lng - from.lng, point.lat - from.lat];
  const along = clamp((x * east + y * north) / (east ** 2 + north ** 2) || 0, 0, 1);
  return Math.hypot(x - along * east, y - along * north);
}

/** Douglas–Peucker, with a tolerance for each point. */
function simplify(line: (Point & { stray: number })[]): Point[] {
  const [first, last] = [line[0]!, line.at(-1)!];
  const excess = line.map((point) => offLine(point, first, last) / point.stray);
  const worst = excess.reduce((best, value, index) => (value > excess[best]! ? index : best), 0);
  if (excess[worst]! <= 1) return [first, last];
  return [...simplify(line.slice(0, worst + 1)), ...simplify(line.slice(worst)).slice(1)];
}

/** Lets longitudes run on past the date line instead of jumping back. */
function unbroken(line: Point[]): Point[] {
  let previous = line[0]!;
  return line.map((point) => (previous = nearLongitude(point, previous.lng)));
}

const world = JSON.parse(readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'));

// Each border is one arc, simplified once, so neighbours still meet.
const arcs: Point[][] = world.arcs.map((_: unknown, index: number) => {
  const { geometry } = feature(world, { type: 'LineString', arcs: [index] });
  const line = unbroken(geometry.coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng })));
  return simplify(line.map((point) => ({ ...point, stray: strayAt(nearLongitude(point, 0)) })));
});

function joinArcs(indexes: number[]): Point[] {
  return unbroken(
    indexes.flatMap((index) => (index < 0 ? arcs[~index]!.toReversed() : arcs[index]!).slice(1))
  );
}

function isWorthDrawing(ring: Point[]): boolean {
  const [first] = ring;
  const reach = Math.max(...ring.map((point) => offLine(point, first!, first!)));
  return ring.length >= 3 && reach >= 3 * strayAt(first!);
}

type Country = { id: string } & (
  { type: 'Polygon'; arcs: number[][] } | { type: 'MultiPolygon'; arcs: number[][][] }
);

const rings = (world.objects.countries.geometries as Country[])
  .filter(({ id }) => id !== ANTARCTICA)
  .flatMap((country) => (country.type === 'Polygon' ? [country.arcs] : country.arcs))
  // A hole is another country, which is drawn anyway.
  .map(([outer = []]) => joinArcs(outer))
  .filter(isWorthDrawing);

writeFileSync(OUTPUT, `${JSON.stringify(rings.map(packChain))}\n`);
console.log(`${OUTPUT}: ${rings.length} rings, ${rings.flat().length} points`);
