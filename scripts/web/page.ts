/** Turns Expo's page into one that paints before the app loads: one response, nothing blocking. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { PALETTES } from '../../src/constants/tokens';
import { filesUnder } from '../bundles';

const SCRIPT = /<script src="([^"]+)" defer><\/script>/g;
const STYLE_PRELOAD = /<link rel="preload" href="[^"]+" as="style">/g;
const STYLE_SHEET = /<link rel="stylesheet" href="([^"]+)">/g;

/** The router would ask for these one after another; the page asks for them together. */
const FIRST_ROUTES = {
  home: ['_layout', '(tabs)/_layout', '(tabs)/index'],
  other: ['_layout'],
};

function routeScript(maps: string, route: string): string {
  const map = filesUnder(maps).find((file) =>
    readFileSync(file, 'utf8').includes(`"/app/${route}.tsx"`)
  );
  if (!map) throw new Error(`No chunk holds the route ${route}`);
  return `/_expo/static/js/web/${path.basename(map, '.map')}`;
}

export function finishPage(dist: string, maps: string): void {
  const file = path.join(dist, 'index.html');
  const page = readFileSync(file, 'utf8');
  const own = [...page.matchAll(SCRIPT)].map((match) => match[1]!);
  const entry = own.pop();
  if (!entry) throw new Error('The exported page names no script');

  const scripts = Object.entries(FIRST_ROUTES).map(([start, routes]) => [
    start,
    [...own, ...routes.map((route) => routeScript(maps, route)), entry],
  ]);
  const { outputFiles } = buildSync({
    entryPoints: ['src/web/start.ts'],
    define: { SCRIPTS: JSON.stringify(Object.fromEntries(scripts)) },
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: 'es2021',
    write: false,
  });

  writeFileSync(
    file,
    page
      .replace(SCRIPT, '')
      .replace(STYLE_PRELOAD, '')
      .replace(
        STYLE_SHEET,
        (_, href: string) => `<style>${readFileSync(path.join(dist, href), 'utf8')}</style>`
      )
      .replace('</body>', () => `<script>${outputFiles[0]!.text}</script></body>`)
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
