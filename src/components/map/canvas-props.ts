/** What each of the three maps is given: Leaflet, the system's map and the SVG outline. */
import type { Camera, Frame } from '@/lib/map/camera';
import type { End } from '@/lib/map/places';
import type { Point } from '@/lib/map/point';

export interface Marker extends Point {
  end: End;
  label: string;
}

/** `reached` marks a view that the map itself reported, and so need not move to. */
export type Viewpoint = Camera & { reached?: true };

export interface CanvasProps {
  frame: Frame;
  camera: Viewpoint;
  markers: Marker[];
  /** Empty unless both pins are shown. */
  route: Point[];
  onMove: (camera: Viewpoint) => void;
  onTap?: (point: Point) => void;
  /** With a keyboard: the map takes the focus, and Enter gives its centre. */
  onEnter?: (point: Point) => void;
}
