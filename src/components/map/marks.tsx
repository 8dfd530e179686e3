/** What stands on the map. Each mark hangs from a point of no size, which its parent places. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-look';
import { useLanguage } from '@/hooks/use-words';
import type { End } from '@/lib/map/places';
import type { Town } from '@/lib/map/towns';

export const END_TONES: Record<End, Tone> = { own: 'love', unit: 'visit' };

const DROP = 'M16 39C11 31 2 24 2 15a14 14 0 0 1 28 0c0 9-9 16-14 24Z';
const EMBLEMS: Record<End, string> = {
  own: 'M16 23l-6.2-6.2a4.2 4.2 0 0 1 6.2-5.6a4.2 4.2 0 0 1 6.2 5.6Z',
  unit: 'M16 7l2.3 5.3l5.7.5l-4.3 3.8l1.3 5.6l-5-3l-5 3l1.3-5.6L8 12.8l5.7-.5Z',
};

export function PinPicture({ end, height = 40 }: { end: End; height?: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={height * 0.8} height={height} viewBox="0 0 32 40">
      <Path d={DROP} fill={palette[END_TONES[end]]} stroke={palette.card} strokeWidth={1.5} />
      <Path d={EMBLEMS[end]} fill={palette.card} />
    </Svg>
  );
}

export function PinMark({ end, label }: { end: End; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="absolute -left-4 -top-10 h-10 w-8">
      <PinPicture end={end} />
    </View>
  );
}

export function TownMark({ town }: { town: Town }): ReactNode {
  const name = town[useLanguage()];
  return (
    <View aria-hidden className="absolute -left-20 -top-0.5 w-40 items-center gap-0.5">
      {town.province ? (
        <Txt kind="heading" size={15} tone="faint" className="tracking-widest">
          {name}
        </Txt>
      ) : (
        <>
          <View className="h-1 w-1 bg-faint" />
          <Txt kind="tiny" tone="faint">
            {name}
          </Txt>
        </>
      )}
    </View>
  );
}

export function MapCredit({ text }: { text: string }): ReactNode {
  return (
    <View pointerEvents="none" className="absolute bottom-0 left-0 bg-card px-1">
      <Txt kind="tiny" tone="faint" size={10}>
        {text}
      </Txt>
    </View>
  );
}
