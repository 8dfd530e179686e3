/** What the map shows: its markers, the line between them, and a camera that follows them. */
import { useMemo, useState } from 'react';

import { cameraFor, type Frame } from '@/lib/map/camera';
import { nearLongitude, routeBetween } from '@/lib/map/globe';
import { type End, ENDS } from '@/lib/map/places';
import type { Point } from '@/lib/map/point';
import { KOREA } from '@/lib/map/towns';
import { sameData } from '@/lib/saved/same-data';

import type { CanvasProps, Viewpoint } from './canvas-props';

interface Scene {
  pins: Record<End, Point | undefined>;
  labels: Record<End, string>;
  placing: End | undefined;
  frame: Frame;
}

export function useMapView({
  pins,
  labels,
  placing,
  frame,
}: Scene): CanvasProps & { refit(): void } {
  const { own, unit } = pins;
  const route = useMemo(
    () => (own && unit && !placing ? routeBetween(unit, own) : []),
    [own, unit, placing]
  );
  const lone = placing ? pins[placing] : (unit ?? own);
  const fitted = useMemo(
    () => cameraFor(route.length > 0 ? route : lone ? [lone] : KOREA, frame),
    [route, lone, frame]
  );

  // The user's own view lasts until there is something else to show. Nothing ends it while placing.
  const subject = placing ?? fitted;
  const [moved, setMoved] = useState<{ subject: unknown; camera: Viewpoint }>();
  if (moved && !sameData(moved.subject, subject)) setMoved(undefined);
  const camera = moved?.camera ?? fitted;

  const markers = ENDS.flatMap((end) => {
    const pin = end === placing ? undefined : pins[end];
    const point =
      route.at(end === 'unit' ? 0 : -1) ?? (pin && nearLongitude(pin, camera.centre.lng));
    return point ? { ...point, end, label: labels[end] } : [];
  });

  return {
    frame,
    camera,
    markers,
    route,
    onMove: (next) => setMoved({ subject, camera: next }),
    refit: () => setMoved(undefined),
  };
}
