/**
 * `npx tsx scripts/build-inland.ts [folder]` writes assets/map/inland.json: the provinces' borders
 * and the rivers of both Koreas, from Natural Earth at 1:10 million (public domain). The folder
 * holds its shapefiles, as Debian's libmagics++-data installs them.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { packChain } from '../src/lib/map/outline';
import type { Point } from '../src/lib/map/point';

const OUTPUT = 'assets/map/inland.json';
const FOLDER = process.argv[2] ?? '/usr/share/magics/10m';
const FILE_HEADER = 100;
const RECORD_HEADER = 8;
const NULL_SHAPE = 0;

/** A PolyLine record: type, bounding box, two counts, where each part starts, then the points. */
function partsOf(record: Buffer): Point[][] {
  if (record.readInt32LE(0) === NULL_SHAPE) return [];
  const starts = Array.from({ length: record.readInt32LE(36) }, (_, part) =>
    record.readInt32LE(44 + 4 * part)
  );
  const points = Array.from({ length: record.readInt32LE(40) }, (_, index) => {
    const at = 44 + 4 * starts.length + 16 * index;
    return { lng: record.readDoubleLE(at), lat: record.readDoubleLE(at + 8) };
  });
  return starts.map((start, part) => points.slice(start, starts[part + 1]));
}

function* linesOf(name: string): Generator<Point[]> {
  const file = readFileSync(path.join(FOLDER, `${name}.shp`));
  for (let at = FILE_HEADER; at < file.length;) {
    const end = at + RECORD_HEADER + 2 * file.readInt32BE(at + 4);
    yield* partsOf(file.subarray(at + RECORD_HEADER, end));
    at = end;
  }
}

/** A box around the peninsula, less the corners that Manchuria and Japan reach into. */
const nearKorea = ({ lat, lng }: Point): boolean =>
  lng > 124 && lng < 131 && lat > 34.5 && lat < Math.min(43.1, 40.6 + (lng - 124) / 2);

const korean = (name: string): number[][] =>
  [...linesOf(name)].filter((line) => line.every(nearKorea)).map(packChain);

const provinces = korean('ne_10m_admin_1_states_provinces_lines');
const rivers = korean('ne_10m_rivers_lake_centerlines');
writeFileSync(OUTPUT, `${JSON.stringify({ provinces, rivers })}\n`);
console.log(`${OUTPUT}: ${provinces.length} borders, ${rivers.length} rivers`);
