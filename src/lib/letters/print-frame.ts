/** The document around printed pages, with its paper size and style. */
import { PALETTES } from '../colour/palettes';
import { Html, html } from '../text/html';
import type { Language } from '../words/define';

/** In points. */
interface Sheet {
  width: number;
  height: number;
  margin: number;
  type: number;
}

export const A4: Sheet = { width: 595, height: 842, margin: 56, type: 12.5 };
export const A5: Sheet = { width: 420, height: 595, margin: 42, type: 10 };

export interface Printout {
  html: string;
  /** Without its extension. It holds nothing that a user typed. */
  fileName: string;
  sheet: Sheet;
}

const { text, faint, rule, accent } = PALETTES.day;

const styleOf = ({ width, height, margin, type }: Sheet, fontUrl: string): string => `
@font-face { font-family: Prose; src: url("${fontUrl}"); }
@page { size: ${width}pt ${height}pt; margin: ${margin}pt;
  @bottom-center { content: counter(page); font: 8pt Prose, serif; color: ${faint}; } }
@page :first { @bottom-center { content: ""; } }
* { box-sizing: border-box; margin: 0; }
body { font: ${type}pt/1.9 Prose, serif; color: ${text}; word-break: keep-all;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2 { font-weight: normal; }
svg { display: block; width: 100%; }
small { font-size: .85em; color: ${faint}; }
.cover { height: ${height - 2 * margin - 4}pt; padding-bottom: 2em; border: .75pt solid ${accent};
  display: flex; flex-direction: column; justify-content: space-between; text-align: center;
  margin: 0 1pt; page-break-after: always; }
.cover div { padding: 0 2em; }
.cover h1 { font-size: 2.4em; line-height: 1.4; color: ${accent}; }
.cover hr { width: 3em; margin: 1.6em auto; border: 0; border-top: .75pt solid ${accent}; }
.cover p { font-size: 1.4em; }
.cover small { display: block; }
article + article, .cheer + article { page-break-before: always; }
header { display: flex; justify-content: space-between; align-items: baseline; margin: .6em 0 1.2em;
  border-bottom: .5pt solid ${rule}; }
h2 { font-size: 1.45em; }
.text { margin: .6em 0; white-space: pre-wrap; }
.from { text-align: right; page-break-before: avoid; }
.photos { display: flex; justify-content: center; align-items: center; margin-top: 1.2em;
  page-break-inside: avoid; }
figure { min-width: 0; padding: 2pt; text-align: center; line-height: 1.3; }
img { max-width: 100%; max-height: ${Math.round(height * 0.34)}pt; }
article + .cheer { margin-top: 1.6em; }
.cheer { display: flex; align-items: baseline; padding: .35em 0; border-top: .5pt dotted ${rule};
  page-break-inside: avoid; }
.cheer p { flex: 1; padding-right: 1em; }
.cheer small { max-width: 45%; }
.cheer i { font-style: normal; color: ${accent}; margin-right: .5em; }`;

interface Frame extends Omit<Printout, 'html'> {
  language: Language;
  fontUrl: string;
}

export function printoutOf({ language, fontUrl, fileName, sheet }: Frame, pages: Html[]): Printout {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${fileName}</title>
        ${new Html(`<style>${styleOf(sheet, fontUrl)}</style>`)}
      </head>
      <body>
        ${pages}
      </body>
    </html>`;
  return { html: page.source, fileName, sheet };
}
