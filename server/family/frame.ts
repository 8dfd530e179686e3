/** What surrounds a family link's page. It is one response: no script, font or picture follows. */
import { createHash } from 'node:crypto';

import { type Palette, PALETTES } from '../../src/lib/colour/palettes';
import { Html, html } from '../../src/lib/text/html';
import type { Language } from '../../src/lib/words/define';
import { translator } from '../../src/lib/words/translate';
import { Content } from '../http/route';
import { pageWords } from './words';

export const UNLISTED = { 'X-Robots-Tag': 'noindex, nofollow' };

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');

const STYLE = `
:root{color-scheme:light dark;${variables(PALETTES.day)}}
@media(prefers-color-scheme:dark){:root{${variables(PALETTES.night)}}}
*{box-sizing:border-box;margin:0;padding:0}
body{max-width:38rem;margin:auto;padding:.75rem 1rem 2.5rem;background:var(--page);color:var(--text);
font:1.25rem/1.45 system-ui,sans-serif;word-break:keep-all;overflow-wrap:anywhere}
a{color:var(--accent)}
:focus-visible{outline:3px solid var(--visit);outline-offset:2px}
b,dd{font-family:ui-monospace,Menlo,Consolas,monospace;font-weight:700;letter-spacing:-.03em;white-space:nowrap}
header{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:0 1rem}
header a,summary{padding:.65rem 0}
header,h2,dt,small,footer,details{color:var(--faint);font-size:1.125rem}
h1{font:400 2rem/1.3 "Gowun Batang",AppleMyungjo,"Noto Serif KR",serif;margin-bottom:.9rem}
h2{margin:1.75rem 0 .5rem}
.card,ul{background:var(--card);border:1px solid var(--rule)}
.card{border-color:var(--accent);padding:1rem 1.1rem 1.25rem}
.count{display:block;color:var(--accent);font-size:min(5.5rem,20vw);line-height:1.15}
svg{display:block;width:100%;height:.8rem;margin-top:.9rem;background:var(--sunk);fill:var(--accent)}
dl{display:flex;flex-wrap:wrap;gap:.5rem 0;margin-top:1rem}
dl div{flex:1;overflow-wrap:normal;padding:0 .6rem;display:grid;align-content:space-between;
border-left:1px solid var(--rule)}
dl div:first-child{border:0}
dd{font-size:min(1.6rem,7vw)}
li{display:flex;flex-wrap:wrap;align-items:center;gap:0 .75rem;padding:.75rem 1rem}
li+li{border-top:1px solid var(--rule)}
li b{min-width:3.75rem}
li p{flex:1 9rem}
small{display:block}
strong,small span{display:inline-block}
ul+small,footer{margin-top:.75rem}
mark{padding:.1rem .4rem;border:1px solid;background:none;color:var(--leave);font-size:1rem;white-space:nowrap}
mark.visit{color:var(--visit)}
nav a{display:block;margin-bottom:.6rem;padding:.85rem;border:1px solid var(--rule);background:var(--card);
color:var(--text);font-weight:600;text-align:center;text-decoration:none}
nav a:first-of-type{border-color:var(--accent);background:var(--accent);color:var(--card)}
nav a:active{opacity:.6}
code{display:block;margin-top:.5rem;padding:.75rem;background:var(--sunk);color:var(--text);font-size:1rem;
-webkit-user-select:all;user-select:all}`;

const STYLE_SHEET = new Html(`<style>${STYLE}</style>`);
const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');
const POLICY = `default-src 'none';style-src 'sha256-${STYLE_HASH}';img-src data:;base-uri 'none';form-action 'none';frame-ancestors 'none'`;

interface Page {
  language: Language;
  title: string;
  /** The small line above the title. */
  eyebrow: string;
  body: Html;
}

export function framePage(
  { language, title, eyebrow, body }: Page,
  { status, headers }: Content['options']
): Content {
  const t = translator(pageWords, language);
  const other: Language = language === 'ko' ? 'en' : 'ko';
  // A messenger keeps its preview long after a link has ended, so `og:` tells it nothing.
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta property="og:title" content="${t('name')}" />
        <meta property="og:description" content="${t('coming')}" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <span>${eyebrow}</span>
          <a href="?lang=${other}" lang="${other}">${t('otherLanguage')}</a>
        </header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return new Content('html', page.source, {
    status,
    headers: { ...UNLISTED, 'Content-Security-Policy': POLICY, ...headers },
  });
}
