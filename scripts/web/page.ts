/** Turns Expo's page into one that paints before the app loads: one response, nothing blocking. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { PALETTES } from '../../src/constants/tokens';

const SCRIPT = /<script src="([^"]+)" defer><\/script>/g;
const STYLE_PRELOAD = /<link rel="preload" href="[^"]+" as="style">/g;
const STYLE_SHEET = /<link rel="stylesheet" href="([^"]+)">/g;

function scriptsOf(page: string, dist: string): { first: string; later: string } {
  const [first, ...others] = [...page.matchAll(SCRIPT)].map((match) => match[1]);
  if (!first) throw new Error('The exported page names no script');
  if (others.length) throw new Error('Two lazy chunks share a module: see docs/architecture.md');
  const folder = path.posix.dirname(first);
  const later = readdirSync(path.join(dist, folder)).find((name) => /^later-\w+\.js$/.test(name));
  if (!later) throw new Error('The export has no later chunk');
  return { first, later: `${folder}/${later}` };
}

export function finishPage(dist: string): void {
  const file = path.join(dist, 'index.html');
  const page = readFileSync(file, 'utf8');
  const scripts = scriptsOf(page, dist);

  const { outputFiles } = buildSync({
    entryPoints: ['src/web/start.ts'],
    define: { SCRIPTS: JSON.stringify(scripts) },
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: 'es2021',
    write: false,
  });

  const preload = `<link rel="preload" href="${scripts.first}" as="script">`;
  writeFileSync(
    file,
    page
      .replace(SCRIPT, '')
      .replace(STYLE_PRELOAD, '')
      .replace(
        STYLE_SHEET,
        (_, href: string) => `<style>${readFileSync(path.join(dist, href), 'utf8')}</style>`
      )
      .replace('</body>', () => `${preload}<script>${outputFiles[0]!.text}</script></body>`)
  );
}

export function writeManifest(dist: string): void {
  const icon = (name: string, size: number, purpose = 'any'): object => ({
    src: `/icon-${name}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  });
  const manifest = {
    id: '/',
    name: '마중 Majung',
    short_name: '마중',
    start_url: '/',
    display: 'standalone',
    background_color: PALETTES.day.page,
    theme_color: PALETTES.day.accent,
    icons: [icon('192', 192), icon('512', 512), icon('maskable', 512, 'maskable')],
  };
  writeFileSync(path.join(dist, 'manifest.webmanifest'), JSON.stringify(manifest));
}
