/** The bundled outline of the world: how its lines are packed, and how they are drawn. */
import { type Camera, type Frame, type Pixel, pixelsOf } from './camera';
import type { Point } from './point';

const STEPS_PER_DEGREE = 200;

/** The world is drawn three times side by side, so that a line can cross the date line. */
export const WORLD_COPIES = [-360, 0, 360];

/** East and north by turns, each in whole steps from the point before. */
export function packChain(ring: Point[]): number[] {
  const steps = ring.flatMap(({ lat, lng }) =>
    [lng, lat].map((degrees) => Math.round(degrees * STEPS_PER_DEGREE))
  );
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

/** A coast, a border or a river. */
export interface Chain {
  points: Point[];
  /** North-west and south-east. */
  corners: [Point, Point];
}

export function unpackChain(packed: number[]): Chain {
  const points: Point[] = [];
  for (let index = 0, east = 0, north = 0; index < packed.length; index += 2) {
    east += packed[index]!;
    north += packed[index + 1]!;
    points.push({ lat: north / STEPS_PER_DEGREE, lng: east / STEPS_PER_DEGREE });
  }
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  return {
    points,
    corners: [
      { lat: Math.max(...lats), lng: Math.min(...lngs) },
      { lat: Math.min(...lats), lng: Math.max(...lngs) },
    ],
  };
}

const FINEST_PIXELS = 2;

/** An SVG path of what is in the frame and one frame around it, with no detail too fine to see. */
export function pathOf(
  chains: Chain[],
  ends: 'closed' | 'open',
  camera: Camera,
  frame: Frame
): string {
  const { width, height } = frame;
  /** One bit for each side that the pixel lies beyond. */
  const beyond = ({ x, y }: Pixel): number =>
    +(x < -width) | (+(x > 2 * width) << 1) | (+(y < -height) << 2) | (+(y > 2 * height) << 3);

  function trace(pixels: Pixel[]): string {
    const kept: Pixel[] = [];
    pixels.forEach((pixel, index) => {
      const [last, next] = [kept.at(-1), pixels[index + 1]];
      const unseen = last && next && beyond(last) & beyond(pixel) & beyond(next);
      const tiny = last && Math.hypot(pixel.x - last.x, pixel.y - last.y) < FINEST_PIXELS;
      if (!unseen && !tiny) kept.push(pixel);
    });
    return kept.length < (ends === 'closed' ? 3 : 2)
      ? ''
      : `M${kept.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}${ends === 'closed' ? 'Z' : ''}`;
  }

  return WORLD_COPIES.flatMap((shift) => {
    const centre = { lat: camera.centre.lat, lng: camera.centre.lng - shift };
    const pixelOf = pixelsOf({ centre, zoom: camera.zoom }, frame);
    return chains
      .filter(({ corners }) => !(beyond(pixelOf(corners[0])) & beyond(pixelOf(corners[1]))))
      .map(({ points }) => trace(points.map(pixelOf)));
  }).join('');
}
