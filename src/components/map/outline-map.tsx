/** The bundled outline in SVG, for a phone that cannot use the system's map. */
import { mapValues } from 'es-toolkit/object/mapValues';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path, Polyline } from 'react-native-svg';

import { useLanguage } from '@/hooks/use-words';
import { type Camera, dragged, type Pixel, pixelsOf, zoomed } from '@/lib/map/camera';
import { pathOf } from '@/lib/map/outline';
import { townsInView } from '@/lib/map/towns';

import type { CanvasProps } from './canvas-props';
import { INLAND_LINES, outline, OUTLINE_CREDIT, useMapColours } from './land';
import { MapCredit, PinMark, TownMark } from './marks';

function Anchored({ x, y, children }: Pixel & { children: ReactNode }): ReactNode {
  return (
    <View pointerEvents="none" className="absolute" style={{ left: x, top: y }}>
      {children}
    </View>
  );
}

interface CameraDrag {
  move(from: Camera, change: (camera: Camera) => Camera): void;
  release(settle: (camera: Camera) => void): void;
}

/** The view while fingers are on the map. Gestures can report twice between two renders. */
function createCameraDrag(show: (camera?: Camera) => void): CameraDrag {
  let held: Camera | undefined;
  return {
    move: (from, change) => show((held = change(held ?? from))),
    release(settle) {
      if (held) settle(held);
      show((held = undefined));
    },
  };
}

export function OutlineMap({
  frame,
  camera,
  markers,
  route,
  onMove,
  onTap,
}: CanvasProps): ReactNode {
  const language = useLanguage();
  const colours = useMapColours();
  const [held, setHeld] = useState<Camera>();
  const [cameraDrag] = useState(() => createCameraDrag(setHeld));
  const fromMiddle = (x: number, y: number): Pixel => ({
    x: x - frame.width / 2,
    y: y - frame.height / 2,
  });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('map-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      cameraDrag.move(camera, (now) => dragged(now, { x: changeX, y: changeY }))
    )
    .onEnd(() => cameraDrag.release(onMove));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      cameraDrag.move(camera, (now) =>
        zoomed(now, Math.log2(scaleChange), fromMiddle(focalX, focalY))
      )
    )
    .onEnd(() => cameraDrag.release(onMove));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('map-tap')
    .onStart((touch) => {
      const { x, y } = fromMiddle(touch.x, touch.y);
      onTap?.(dragged(camera, { x: -x, y: -y }).centre);
    });

  // The land is traced when the map comes to rest. During a gesture that tracing is only moved.
  const paths = useMemo(
    () =>
      mapValues(outline(), (chains, name) =>
        pathOf(chains, name === 'land' ? 'closed' : 'open', camera, frame)
      ),
    [camera, frame]
  );
  const towns = useMemo(
    () => townsInView(camera, frame, markers, language),
    [camera, frame, markers, language]
  );
  const live = held ?? camera;
  const pixelOf = pixelsOf(live, frame);
  const middle = pixelOf(camera.centre);
  const scale = 2 ** (live.zoom - camera.zoom);

  return (
    <View className="absolute inset-0">
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View
          testID="outline-map"
          collapsable={false}
          style={{ flex: 1, backgroundColor: colours.sea }}>
          <Svg {...frame} pointerEvents="none">
            <G
              transform={`translate(${middle.x - (scale * frame.width) / 2} ${middle.y - (scale * frame.height) / 2}) scale(${scale})`}
              strokeLinejoin="round">
              <Path
                d={paths.land}
                fill={colours.land}
                stroke={colours.coast}
                strokeWidth={1 / scale}
              />
              {INLAND_LINES.map(({ name, width, dashes }) => (
                <Path
                  key={name}
                  d={paths[name]}
                  fill="none"
                  stroke={colours[name]}
                  strokeWidth={width / scale}
                  strokeDasharray={dashes?.map((length) => length / scale)}
                />
              ))}
            </G>
            {route.length > 0 && (
              <Polyline
                points={route.map(pixelOf).flatMap(({ x, y }) => [x, y])}
                fill="none"
                stroke={colours.route}
                strokeWidth={3}
                strokeLinecap="round"
                strokeDasharray={[1, 7]}
              />
            )}
          </Svg>
          {towns.map((town) => (
            <Anchored key={town.en} {...pixelOf(town)}>
              <TownMark town={town} />
            </Anchored>
          ))}
          {markers.map((marker) => (
            <Anchored key={marker.end} {...pixelOf(marker)}>
              <PinMark {...marker} />
            </Anchored>
          ))}
        </View>
      </GestureDetector>
      <MapCredit text={OUTLINE_CREDIT} />
    </View>
  );
}
