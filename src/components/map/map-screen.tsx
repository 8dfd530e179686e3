/** The couple map. The map stays outside the scrolling panel, so that the two never fight over a drag. */
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { WhenReadable } from '@/components/storage/when-readable';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { usePins } from '@/hooks/map/use-pins';
import { useIsDesktop } from '@/hooks/use-look';
import { useSoldier } from '@/hooks/use-soldier';
import { cameraFor, zoomed } from '@/lib/map/camera';
import type { End } from '@/lib/map/places';
import type { Point } from '@/lib/map/point';
import type { WriteResult } from '@/stores/storage/status';

import { BetweenPanel } from './between-panel';
import { MapCanvas } from './map-canvas';
import { PinMark } from './marks';
import { PlacingPanel } from './placing-panel';
import { useMapView } from './use-map-view';
import { useMapWords } from './use-map-words';

function CoupleMap(): ReactNode {
  const t = useMapWords();
  const desktop = useIsDesktop();
  const name = useSoldier().soldier.nickname;
  const pins = usePins();
  const [placing, setPlacing] = useState<End>();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const labels = { own: t('own'), unit: t('unit', { name }) };
  const { refit, ...view } = useMapView({ pins: pins.at, labels, placing, frame });
  const { camera, onMove } = view;

  async function finish(saving: Promise<WriteResult>): Promise<void> {
    if ((await saving).ok) setPlacing(undefined);
  }
  const place = placing && ((point: Point) => finish(pins.place(placing, point)));

  return (
    <View className={`flex-1 ${desktop ? 'flex-row gap-8 pb-8' : 'gap-3'}`}>
      <View className="min-h-52 flex-1 border border-rule">
        <View
          testID="map-frame"
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }>
          {frame.width > 0 && (
            <MapCanvas
              {...view}
              onEnter={place}
              onTap={placing && ((centre) => onMove({ centre, zoom: camera.zoom }))}
            />
          )}
          {placing && (
            <View pointerEvents="none" className="absolute left-1/2 top-1/2">
              <PinMark end={placing} label={labels[placing]} />
            </View>
          )}
          <Card ruled className="absolute bottom-2 right-2">
            <IconButton icon="add" label={t('zoomIn')} onPress={() => onMove(zoomed(camera, 1))} />
            <IconButton
              icon="remove"
              label={t('zoomOut')}
              onPress={() => onMove(zoomed(camera, -1))}
            />
          </Card>
          {!placing && (
            <Card ruled className="absolute right-2 top-2">
              <IconButton icon="scan-outline" label={t('showPins')} onPress={refit} />
            </Card>
          )}
        </View>
      </View>
      <View className={desktop ? 'w-96' : 'shrink'}>
        <ScrollView contentContainerClassName="gap-3 pb-3">
          {placing ? (
            <PlacingPanel
              question={t(`where.${placing}`, { name })}
              onJump={(town) => onMove(cameraFor([town], frame))}
              onPlace={() => place?.(camera.centre)}
              onCancel={() => setPlacing(undefined)}
              onRemove={pins.at[placing] && (() => finish(pins.remove(placing)))}
            />
          ) : (
            <BetweenPanel pins={pins} labels={labels} onPlace={setPlacing} />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

export function MapScreen(): ReactNode {
  const t = useMapWords();
  return (
    <Screen wide scroll={false} title={t('title')}>
      <WhenReadable name="places">
        <CoupleMap />
      </WhenReadable>
    </Screen>
  );
}
