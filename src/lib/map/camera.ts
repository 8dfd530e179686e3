/** What a flat map shows, in Web Mercator with the usual zoom levels. */
import { clamp } from '../numbers';
import { DEGREE } from './globe';
import type { Point } from './point';

export interface Camera {
  centre: Point;
  zoom: number;
}

export interface Frame {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export const ZOOM = { least: 0, most: 12 };
export const EDGE_LATITUDE = 85;
const LONE_POINT_ZOOM = 8;
/** Room around fitted points, so that their pins stand clear of the edges and the map's buttons. */
const MARGIN = { x: 78, y: 56 };
/** The least share of a large frame that shows the country around the pins, on each side. */
const SURROUNDINGS = 0.2;

const worldSize = (zoom: number): number => 256 * 2 ** zoom;

/** In world widths east and south of 0°, 0°. */
function project({ lat, lng }: Point): Pixel {
  const north = clamp(lat, -EDGE_LATITUDE, EDGE_LATITUDE) * DEGREE;
  return { x: lng / 360, y: -Math.asinh(Math.tan(north)) / (2 * Math.PI) };
}

function unproject({ x, y }: Pixel): Point {
  const lat = Math.atan(Math.sinh(-y * 2 * Math.PI)) / DEGREE;
  return { lat: clamp(lat, -EDGE_LATITUDE, EDGE_LATITUDE), lng: x * 360 };
}

/** Gives a function from a point to where it falls in the frame. */
export function pixelsOf({ centre, zoom }: Camera, frame: Frame): (point: Point) => Pixel {
  const [middle, size] = [project(centre), worldSize(zoom)];
  return (point) => {
    const { x, y } = project(point);
    return {
      x: (x - middle.x) * size + frame.width / 2,
      y: (y - middle.y) * size + frame.height / 2,
    };
  };
}

/** The closest view that holds all the points. */
export function cameraFor(points: readonly Point[], frame: Frame): Camera {
  const projected = points.map(project);
  const [across, down] = (['x', 'y'] as const).map((axis) => {
    const values = projected.map((each) => each[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const side = axis === 'x' ? frame.width : frame.height;
    const margin = Math.max(MARGIN[axis], side * SURROUNDINGS);
    const room = Math.max(side - 2 * margin, margin);
    return { middle: (least + most) / 2, zoom: Math.log2(room / worldSize(0) / (most - least)) };
  });
  const zoom = points.length === 1 ? LONE_POINT_ZOOM : Math.min(across!.zoom, down!.zoom);
  return {
    centre: unproject({ x: across!.middle, y: down!.middle }),
    zoom: clamp(zoom, ZOOM.least, ZOOM.most),
  };
}

/** The view after the map is dragged by so many pixels. It stops short of the last copy's edge. */
export function dragged({ centre, zoom }: Camera, by: Pixel): Camera {
  const [{ x, y }, size] = [project(centre), worldSize(zoom)];
  return { zoom, centre: unproject({ x: clamp(x - by.x / size, -1, 1), y: y - by.y / size }) };
}

/** `about` is the pixel that stays put, counted from the frame's middle. */
export function zoomed(camera: Camera, levels: number, about: Pixel = { x: 0, y: 0 }): Camera {
  const { centre } = dragged(camera, { x: -about.x, y: -about.y });
  // The system's map can be pinched closer than `ZOOM.most`, and zooming in must not pull it back.
  const most = Math.max(ZOOM.most, camera.zoom);
  return dragged({ centre, zoom: clamp(camera.zoom + levels, ZOOM.least, most) }, about);
}

/** How many degrees of longitude a width shows. */
export const degreesAcross = (zoom: number, width: number): number =>
  (360 * width) / worldSize(zoom);
export const zoomShowing = (degrees: number, width: number): number =>
  Math.log2(degreesAcross(0, width) / degrees);
