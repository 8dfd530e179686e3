/** Looks inside exported bundles. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const WEB_MAPS = 'build/web-maps';
export const PHONE_BUNDLES = 'build/phones';

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Every source file that the source maps under `folder` name. */
export function bundledSources(folder: string): string[] {
  const maps = filesUnder(folder).filter((file) => file.endsWith('.map'));
  const sources = maps.flatMap(
    (file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources
  );
  return [...new Set(sources)];
}

export function assertOnlyShippedCode(folder: string): void {
  const own = bundledSources(folder).filter((source) => !source.includes('node_modules'));
  if (!own.some((source) => source.endsWith('src/lib/service/plan.ts'))) {
    throw new Error(`The source maps in ${folder} do not list the app's files`);
  }
  const strays = own.filter((source) => /^\/?(dev|test|bench|server)\/|\.test\./.test(source));
  if (strays.length) throw new Error(`A release bundle holds ${strays.join(', ')}`);
}
