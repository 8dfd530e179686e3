/** Apple's map on iOS and Google's on Android, through react-native-maps. */
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';

import { usePalette, useScheme } from '@/hooks/use-look';
import { type Camera, degreesAcross, type Frame, zoomShowing } from '@/lib/map/camera';
import { DEGREE } from '@/lib/map/globe';
import { type Point, wrapLongitude } from '@/lib/map/point';

import type { CanvasProps } from './canvas-props';
import { END_TONES } from './marks';

const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: wrapLongitude(lng),
});
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

/** Spans are capped, since MapKit throws on a region larger than the globe. */
function toRegion({ centre, zoom }: Camera, { width, height }: Frame): Region {
  const tall = degreesAcross(zoom, height) * Math.cos(centre.lat * DEGREE);
  return {
    ...toLatLng(centre),
    longitudeDelta: Math.min(degreesAcross(zoom, width), 180),
    latitudeDelta: Math.min(tall, 2 * (90 - Math.abs(centre.lat))),
  };
}

export function SystemMap({
  frame,
  camera,
  markers,
  route,
  onMove,
  onTap,
}: CanvasProps): ReactNode {
  const palette = usePalette();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && !camera.reached) map.current?.animateToRegion(toRegion(camera, frame), 0);
  }, [ready, camera, frame]);

  async function report(region: Region): Promise<void> {
    // On Android a region's centre is the mean of its edges, which is not the middle of the view,
    // and its span is negative across the date line.
    const seen = await map.current?.getCamera().catch(() => undefined);
    const degrees = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
    if (seen && degrees > 0)
      onMove({
        centre: toPoint(seen.center),
        zoom: zoomShowing(degrees, frame.width),
        reached: true,
      });
  }

  return (
    <MapView
      ref={map}
      testID="system-map"
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera, frame)}
      userInterfaceStyle={scheme === 'day' ? 'light' : 'dark'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={report}
      onPress={({ nativeEvent }) => onTap?.(toPoint(nativeEvent.coordinate))}>
      {route.length > 0 && (
        <Polyline
          geodesic
          coordinates={markers.map(toLatLng)}
          strokeColor={palette.love}
          strokeWidth={3}
          lineDashPattern={[1, 7]}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.end}
          coordinate={toLatLng(marker)}
          title={marker.label}
          pinColor={palette[END_TONES[marker.end]]}
        />
      ))}
    </MapView>
  );
}
