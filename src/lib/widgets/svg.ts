/** A scene's shapes, and the shade over its photo, as SVG for Android and the preview. */
import { PHOTO_SHADE, type Scene, type Shape } from './scene';

function element({ x, y, width, height, radius, turn = 0, colour, opacity = 1 }: Shape): string {
  const outline =
    radius === undefined
      ? `ellipse rx="${width / 2}" ry="${height / 2}"`
      : `rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}"`;
  const place = `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${turn.toFixed(2)})`;
  return `<${outline} transform="${place}" fill="${colour}" fill-opacity="${opacity}"/>`;
}

function shade(width: number, height: number): string {
  const stops = PHOTO_SHADE.map(
    (opacity, index) =>
      `<stop offset="${index / (PHOTO_SHADE.length - 1)}" stop-color="#000000" stop-opacity="${opacity}"/>`
  );
  return (
    `<defs><linearGradient id="photo-shade" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>` +
    `<rect width="${width}" height="${height}" fill="url(#photo-shade)"/>`
  );
}

/** It holds no text, so nothing that a user typed is ever parsed as markup. */
export function shapesSvg({ width, height, shapes, photo }: Scene): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">` +
    `${photo?.shaded ? shade(photo.width, height) : ''}${shapes.map(element).join('')}</svg>`
  );
}
