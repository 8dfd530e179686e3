/** Flat pictures for the seed, painted from rounded boxes, since the server's sharp reads no SVG. */
import sharp from 'sharp';

import type { Picture } from '../server/images/queries';
import { clamp } from '../src/lib/numbers';

/** In hundredths of the picture's height, with x counted from its middle. Colours are hex. */
export type Box = [
  colour: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius?: number,
];

export interface Poster {
  ground: string;
  boxes: Box[];
}

const HEIGHT = 1000;
const UNIT = HEIGHT / 100;

/** `ratio` is width ÷ height. */
export async function paint({ ground, boxes }: Poster, ratio: number): Promise<Picture> {
  const width = HEIGHT * ratio;
  const pixels = Buffer.alloc(width * HEIGHT * 3, ground, 'hex');
  const column = (x: number): number => Math.round(clamp(x + width / 2, 0, width));

  for (const [colour, ...measures] of boxes) {
    const [x = 0, y = 0, wide = 0, tall = 0, radius = 0] = measures.map((each = 0) => each * UNIT);
    for (let row = Math.max(y, 0); row < Math.min(y + tall, HEIGHT); row++) {
      const intoCorner = Math.max(y + radius - row, row - (y + tall - radius), 0);
      const inset = radius - Math.sqrt(radius ** 2 - intoCorner ** 2);
      const [from, to] = [column(x + inset), column(x + wide - inset)];
      pixels.fill(colour, (row * width + from) * 3, (row * width + to) * 3, 'hex');
    }
  }
  // Halving smooths the edges.
  const size = { width: width / 2, height: HEIGHT / 2 };
  const raw = { width, height: HEIGHT, channels: 3 } as const;
  return {
    ...size,
    jpeg: await sharp(pixels, { raw }).resize(size).jpeg({ quality: 90 }).toBuffer(),
  };
}
