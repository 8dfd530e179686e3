/** The map in a browser: Leaflet over the bundled outline, with tiles only if an address is set. */
import './map-canvas.css';

import L from 'leaflet';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import { useLanguage, useWords } from '@/hooks/use-words';
import { EDGE_LATITUDE, ZOOM } from '@/lib/map/camera';
import { type Chain, WORLD_COPIES } from '@/lib/map/outline';
import type { Point } from '@/lib/map/point';
import { townsInView } from '@/lib/map/towns';
import { mapWords } from '@/locales/map';

import type { CanvasProps } from './canvas-props';
import { INLAND_LINES, outline, OUTLINE_CREDIT, useMapColours } from './land';
import { MapCredit, PinMark, TownMark } from './marks';

const TILES_URL = process.env.EXPO_PUBLIC_MAP_TILES_URL;
const TILES_CREDIT = process.env.EXPO_PUBLIC_MAP_TILES_CREDIT;

const OPTIONS: L.MapOptions = {
  attributionControl: false,
  zoomControl: false,
  minZoom: ZOOM.least,
  maxZoom: ZOOM.most,
  zoomSnap: 0,
  maxBounds: L.latLngBounds([-EDGE_LATITUDE, -540], [EDGE_LATITUDE, 540]),
  keyboardPanDelta: 24,
  trackResize: false,
  // Leaflet drops a move that is asked for while it animates a zoom.
  zoomAnimation: false,
  // A pin is placed at the centre, so the map must stop where it is let go.
  inertia: false,
};

/** For an effect: shows the layer, and gives the way to take it off. */
function show(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

const onEveryWorld = (chains: Chain[]): L.LatLng[][] =>
  WORLD_COPIES.flatMap((shift) =>
    chains.map(({ points }) => points.map(({ lat, lng }) => L.latLng(lat, lng + shift)))
  );

function Anchored({
  map,
  lat,
  lng,
  children,
}: Point & { map: L.Map; children: ReactNode }): ReactNode {
  const [html] = useState(() => document.createElement('div'));
  useEffect(() => {
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
    return show(map, L.marker([lat, lng], { icon, interactive: false, keyboard: false }));
  }, [map, html, lat, lng]);
  return createPortal(children, html);
}

function Layers({
  map,
  frame,
  camera,
  markers,
  route,
  onMove,
  onTap,
}: CanvasProps & { map: L.Map }): ReactNode {
  const language = useLanguage();
  const { land, coast, provinces, rivers, route: thread } = useMapColours();
  const [tiled, setTiled] = useState(false);
  const moved = useEffectEvent(() =>
    onMove({ centre: map.getCenter(), zoom: map.getZoom(), reached: true })
  );
  const tapped = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => onTap?.(latlng));

  useEffect(() => {
    map.invalidateSize();
    if (!camera.reached) map.setView(camera.centre, camera.zoom, { animate: false });
    // Listening starts after the move above, so only the user's own moves are reported.
    const listeners: L.LeafletEventHandlerFnMap = {
      moveend: () => moved(),
      click: (event) => tapped(event),
    };
    map.on(listeners);
    return () => void map.off(listeners);
  }, [map, camera, frame]);

  useEffect(() => {
    const shapes = onEveryWorld(outline().land).map((ring) => [ring]);
    const look = { color: coast, weight: 1, fillColor: land, fillOpacity: 1 };
    const renderer = L.svg({ pane: 'land', padding: 1 });
    return show(
      map,
      L.layerGroup([
        renderer,
        L.polygon(shapes, { ...look, renderer, fillRule: 'nonzero', interactive: false }),
        ...INLAND_LINES.map(({ name, width, dashes }) =>
          L.polyline(onEveryWorld(outline()[name]), {
            renderer,
            className: name,
            color: { provinces, rivers }[name],
            weight: width,
            dashArray: dashes?.join(' '),
            interactive: false,
          })
        ),
      ])
    );
  }, [map, land, coast, provinces, rivers]);

  useEffect(() => {
    if (!TILES_URL) return;
    return show(
      map,
      L.tileLayer(TILES_URL).on({
        tileload: () => setTiled(true),
        tileerror: () => setTiled(false),
      })
    );
  }, [map]);

  useEffect(
    () => show(map, L.polyline(route, { color: thread, dashArray: '1 7', interactive: false })),
    [map, route, thread]
  );

  return (
    <>
      {!tiled &&
        townsInView(camera, frame, markers, language).map((town) => (
          <Anchored key={town.en} map={map} lat={town.lat} lng={town.lng}>
            <TownMark town={town} />
          </Anchored>
        ))}
      {markers.map(({ lat, lng, ...pin }) => (
        <Anchored key={pin.end} map={map} lat={lat} lng={lng}>
          <PinMark {...pin} />
        </Anchored>
      ))}
      <MapCredit text={(tiled && TILES_CREDIT) || OUTLINE_CREDIT} />
    </>
  );
}

export function MapCanvas(props: CanvasProps): ReactNode {
  const { onEnter } = props;
  const t = useWords(mapWords);
  const { sea } = useMapColours();
  const [map, setMap] = useState<L.Map>();
  const [ringed, setRinged] = useState(false);
  const takesKeys = onEnter !== undefined;

  const mount = useCallback((element: HTMLDivElement) => {
    const made = L.map(element, {
      ...OPTIONS,
      center: [0, 0],
      zoom: ZOOM.most,
      renderer: L.svg({ padding: 1 }),
    });
    // Under the tiles, so that it shows wherever they are missing.
    made.createPane('land').style.zIndex = '100';
    setMap(made);
    return () => void made.remove();
  }, []);

  useEffect(() => {
    if (takesKeys) map?.getContainer().focus();
  }, [map, takesKeys]);

  return (
    <>
      <div
        ref={mount}
        role="application"
        aria-label={t('map')}
        onKeyDown={({ key, repeat }) =>
          key === 'Enter' && !repeat && map && onEnter?.(map.getCenter())
        }
        onFocus={({ target }) => setRinged(target.matches(':focus-visible'))}
        onBlur={() => setRinged(false)}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: sea }}
      />
      {map && <Layers map={map} {...props} />}
      {/* The land would cover the browser's own focus ring. */}
      {ringed && <View className="pointer-events-none absolute inset-0 border-2 border-text" />}
    </>
  );
}
