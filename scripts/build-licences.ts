/**
 * `npm run licences` writes assets/licences.json: the notices of the bundled fonts, and of every
 * package that the source maps of the web and phone builds name.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Notice, packNotices, paragraphsOf } from '../src/lib/licences/notices';
import { bundledSources, filesUnder, PHONE_BUNDLES, WEB_MAPS } from './bundles';

const OUTPUT = 'assets/licences.json';
const PACKAGE_FOLDER = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i;
/** The service worker has no source map. */
const IN_SERVICE_WORKER = ['core', 'precaching', 'routing', 'strategies'].map(
  (part) => `node_modules/workbox-${part}`
);

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  repository?: string | { url: string };
}

interface Package extends Notice {
  author?: string;
  repository?: string;
}

const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');

function readPackage(folder: string): Package {
  const { name, license, author, repository }: Manifest = JSON.parse(read(folder, 'package.json'));
  if (!license) throw new Error(`${name} ships in the app but names no licence`);
  return {
    name,
    licence: license,
    text: readdirSync(folder)
      .filter((file) => NOTICE_FILE.test(file))
      .flatMap((file) => paragraphsOf(read(folder, file))),
    author: typeof author === 'object' ? author.name : author,
    repository: /[^/:@]+\/[^/]+\/[^/]+?(?=(\.git)?$)/.exec(
      typeof repository === 'object' ? repository.url : (repository ?? '')
    )?.[0],
  };
}

/** A package without a licence file takes its repository's, or else says where that is. */
function noticeOf({ name, licence, text, author, repository }: Package, all: Package[]): Notice {
  if (text.length) return { name, licence, text };
  const sibling = all.find(
    (other) => repository && other.repository === repository && other.text.length
  );
  const pointer = [`${licence} License`, author, repository].filter((line) => line !== undefined);
  return { name, licence, text: sibling?.text ?? pointer };
}

const bundled = [WEB_MAPS, PHONE_BUNDLES]
  .flatMap(bundledSources)
  .flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []);
const packages = [...new Set([...bundled, ...IN_SERVICE_WORKER])].sort().map(readPackage);
const libraries = [...new Map(packages.map((each) => [each.name, each])).values()]
  .map((each) => noticeOf(each, packages))
  .sort((one, other) => one.name.localeCompare(other.name, 'en'));

const fonts = filesUnder('assets/fonts/licences')
  .sort()
  .map((file) => ({
    name: path.basename(file, '.txt').replace(/(?<=.)[A-Z][a-z]/g, ' $&'),
    licence: read(file).includes('SIL Open Font License') ? 'OFL-1.1' : 'MIT',
    text: paragraphsOf(read(file)),
  }));

writeFileSync(OUTPUT, `${JSON.stringify(packNotices(fonts, libraries))}\n`);
console.log(`Wrote ${OUTPUT}: ${fonts.length} fonts and ${libraries.length} libraries`);
