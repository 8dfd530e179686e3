/** `npm run build`: the web app in dist/, ready for the server to send as it is. */
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { assertOnlyShippedCode, filesUnder, WEB_MAPS } from './bundles';
import { exportWeb } from './expo';
import { compressAll } from './web/compress';
import { writeServiceWorker } from './web/offline';
import { finishPage, writeManifest } from './web/page';

const DIST = 'dist';

function moveSourceMaps(): void {
  rmSync(WEB_MAPS, { recursive: true, force: true });
  mkdirSync(WEB_MAPS, { recursive: true });
  for (const file of filesUnder(DIST).filter((each) => each.endsWith('.map'))) {
    renameSync(file, path.join(WEB_MAPS, path.basename(file)));
  }
}

async function main(): Promise<void> {
  console.log('Bundling the web app…');
  exportWeb(DIST);
  moveSourceMaps();
  assertOnlyShippedCode(WEB_MAPS);
  finishPage(DIST);
  writeManifest(DIST);
  await writeServiceWorker(DIST);
  await compressAll(DIST);
  console.log(`Built ${DIST}/`);
}

void main();
