import { readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { filesUnder } from '../bundles';

const COMPRESSIBLE = /\.(html|js|css|json|ttf|webmanifest)$/;

async function compress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Writes a Brotli and a gzip copy beside each file that gains from one. */
export async function compressAll(folder: string): Promise<void> {
  await Promise.all(
    filesUnder(folder)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress)
  );
}
