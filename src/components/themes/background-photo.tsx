import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '@/hooks/use-store';
import { bandTop } from '@/lib/appearance/photo-band';

import { Photo, type PhotoProps } from './photo';

/** The band of the square background that the user chose, in a frame `ratio` times as wide as high. */
export function BackgroundPhoto({ ratio, ...photo }: PhotoProps & { ratio: number }): ReactNode {
  const band = useAppSelector((state) => state.appearance.backgroundBand);
  return (
    <View aria-hidden className="w-full overflow-hidden bg-sunk" style={{ aspectRatio: ratio }}>
      <View
        className="absolute aspect-square w-full"
        style={{ top: `${-100 * ratio * bandTop(ratio, band)}%` }}>
        <Photo {...photo} />
      </View>
    </View>
  );
}
