/** The styles to choose among, and the chosen one at every size. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useLook } from '@/hooks/use-look';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { Soldier } from '@/lib/service/soldier';
import { widgetOf, type WidgetSource } from '@/lib/widgets/draw';
import { CANVASES, CORNER_RADIUS, type Scene } from '@/lib/widgets/scene';
import type { WidgetStyle } from '@/lib/widgets/styles';
import { widgetNames } from '@/locales/widget-names';
import { widgetWords } from '@/locales/widgets';

import { WidgetPreview } from './widget-preview';

const { small, medium, lock } = CANVASES;
const PADDING = 12;
const THUMBNAIL_GAP = 4;
const NARROWEST = 288;
const LARGEST_SCALE = 1.4;
const LOCK_WALLPAPER = '#39424E';
const LOCK_SHARE = 0.86;

function Sample({ scene, scale }: { scene: Scene; scale: number }): ReactNode {
  const size = useWords(widgetWords)(scene.form);
  return (
    <View
      accessible
      role="img"
      aria-label={`${size}: ${scene.spoken}`}
      className="gap-1"
      style={{ width: Math.max(scene.width, small.width) * scale }}
      testID={`widget-${scene.form}`}>
      {scene.form === 'lock' ? (
        <View
          className="items-center justify-center"
          style={{
            height: small.height * scale,
            borderRadius: CORNER_RADIUS * scale,
            backgroundColor: LOCK_WALLPAPER,
          }}>
          <WidgetPreview scene={scene} scale={scale * LOCK_SHARE} />
        </View>
      ) : (
        <WidgetPreview scene={scene} scale={scale} />
      )}
      <Txt kind="tiny" tone="faint" className="text-center">
        {size}
      </Txt>
    </View>
  );
}

interface PreviewBoardProps {
  source: WidgetSource;
  soldier: Soldier;
  styles: WidgetStyle[];
  chosen: WidgetStyle;
  onChoose: (style: WidgetStyle) => void;
  withLockScreen: boolean;
}

export function PreviewBoard({
  source,
  soldier,
  styles,
  chosen,
  onChoose,
  withLockScreen,
}: PreviewBoardProps): ReactNode {
  const t = useWords(widgetWords);
  const name = useWords(widgetNames);
  const today = useToday();
  const [width, setWidth] = useState(NARROWEST);
  const scale = Math.min((width - 2 * PADDING) / medium.width, LARGEST_SCALE);
  // Enlarged names need wider thumbnails, in two rows.
  const across = useLook().textScale > 1 ? styles.length / 2 : styles.length;
  const thumbnail = Math.floor((width - 1 + THUMBNAIL_GAP) / across) - THUMBNAIL_GAP;
  const widget = widgetOf(chosen, soldier, source);

  return (
    <View
      className="gap-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || NARROWEST)}>
      <View
        role="radiogroup"
        aria-label={t('style')}
        className="flex-row flex-wrap justify-center"
        style={{ gap: THUMBNAIL_GAP }}>
        {styles.map((style) => (
          <Tap
            key={style}
            role="radio"
            aria-label={name(style)}
            aria-checked={style === chosen}
            onPress={() => onChoose(style)}
            className="items-center gap-1">
            <WidgetPreview
              scene={widgetOf(style, soldier, source).draw(today, small)}
              scale={thumbnail / small.width}
            />
            <View className={`self-stretch py-1 ${style === chosen ? 'bg-text' : 'bg-page'}`}>
              <Txt
                kind="tiny"
                size={Math.min(thumbnail / 5, 13)}
                maxFontSizeMultiplier={1.15}
                tone={style === chosen ? 'card' : 'text'}
                className="text-center">
                {name(style)}
              </Txt>
            </View>
          </Tap>
        ))}
      </View>
      <View className="items-center border border-rule bg-sunk pb-2 pt-3">
        <View className="gap-2" style={{ width: medium.width * scale }}>
          <View className={`flex-row ${withLockScreen ? 'justify-between' : 'justify-center'}`}>
            <Sample scene={widget.draw(today, small)} scale={scale} />
            {withLockScreen && <Sample scene={widget.draw(today, lock)} scale={scale} />}
          </View>
          <Sample scene={widget.draw(today, medium)} scale={scale} />
        </View>
      </View>
      <Txt kind="caption" className="-mt-1">
        {name(`${chosen}.about`)}
      </Txt>
    </View>
  );
}
