/** `npm run build`: the web app in dist/, ready for the server to send as it is. */
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { assertOnlyShippedCode, filesUnder, WEB_MAPS } from './bundles';
import { expoExport } from './expo';
import { writeServiceWorker } from './web/offline';
import { finishPage, writeManifest } from './web/page';

const DIST = 'dist';
const COMPRESSIBLE = /\.(html|js|css|json|ttf|webmanifest)$/;

function moveSourceMaps(): void {
  rmSync(WEB_MAPS, { recursive: true, force: true });
  mkdirSync(WEB_MAPS, { recursive: true });
  for (const file of filesUnder(DIST).filter((each) => each.endsWith('.map'))) {
    renameSync(file, path.join(WEB_MAPS, path.basename(file)));
  }
}

async function compress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function main(): Promise<void> {
  console.log('Bundling the web app…');
  expoExport(['--platform', 'web', '--output-dir', DIST]);
  moveSourceMaps();
  assertOnlyShippedCode(WEB_MAPS);
  finishPage(DIST);
  writeManifest(DIST);
  await writeServiceWorker(DIST);
  await Promise.all(
    filesUnder(DIST)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress)
  );
  console.log(`Built ${DIST}/`);
}

void main();
