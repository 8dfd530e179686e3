/** The pictures in Android's widget picker, from the same scenes as the widgets. */
import sharp, { type Sharp } from 'sharp';

import type { Soldier } from '../../src/lib/service/soldier';
import { widgetOf } from '../../src/lib/widgets/draw';
import { CANVASES, CORNER_RADIUS, type Line, type Scene } from '../../src/lib/widgets/scene';
import { FIRST_FORMS, WIDGET_STYLES } from '../../src/lib/widgets/styles';
import { shapesSvg } from '../../src/lib/widgets/svg';

const SAMPLE: Soldier = {
  id: 'sample',
  version: 'partner',
  nickname: '마중',
  category: 'army',
  enlistmentDate: '2024-03-04',
  ruleSet: 'current',
};
const FONTS = {
  words: { family: 'Pretendard', file: 'Pretendard-SemiBold.otf' },
  digits: { family: 'IBM Plex Mono', file: 'IBMPlexMono_600SemiBold.ttf' },
};
const ANCHORS = { left: ['start', 0], center: ['middle', 0.5], right: ['end', 1] } as const;

function textSvg({ text, x, y, width, size, colour, face, align }: Line): string {
  const [anchor, along] = ANCHORS[align];
  return `<text x="${x + width * along}" y="${y + size * 0.36}" text-anchor="${anchor}" fill="${colour}"
    font-family="${FONTS[face].family}" font-weight="600" font-size="${size}">${text}</text>`;
}

function scenePicture(scene: Scene): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${scene.width}" height="${scene.height}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}" fill="${scene.ground}"/>
    ${shapesSvg(scene)}${scene.lines.map(textSvg).join('')}</svg>`;
  return sharp(Buffer.from(svg), { density: 72 * 3 });
}

export async function renderWidgetPreviews(): Promise<void> {
  // Setting a word in a font file makes that font known to sharp's SVG renderer too.
  for (const { file } of Object.values(FONTS)) {
    await sharp({ text: { text: 'a', fontfile: `assets/fonts/${file}` } }).toBuffer();
  }
  for (const style of WIDGET_STYLES) {
    const widget = widgetOf(style, SAMPLE, { soldiers: [SAMPLE], setups: [], language: 'ko' });
    await scenePicture(widget.draw('2025-01-02', CANVASES[FIRST_FORMS[style]]))
      .png({ palette: true })
      .toFile(`assets/images/widget-${style}.png`);
  }
}
