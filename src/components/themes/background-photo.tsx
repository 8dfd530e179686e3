import type { ReactNode } from 'react';
import { View } from 'react-native';

import { bandTop } from '@/lib/appearance/photo-band';
import type { PhotoBand } from '@/lib/appearance/schema';

import { Photo, type PhotoProps } from './photo';

interface BackgroundPhotoProps extends PhotoProps {
  /** The frame's width ÷ height. */
  ratio: number;
  band: PhotoBand | undefined;
}

/** A band of a square photo. */
export function BackgroundPhoto({ ratio, band, ...photo }: BackgroundPhotoProps): ReactNode {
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
