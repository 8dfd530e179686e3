import type { RefObject } from 'react';
import type { View } from 'react-native';

import { type PictureExport, usePictureExport } from '@/hooks/capture/use-picture-export';
import { useDevice } from '@/hooks/use-device';
import { useScheme } from '@/hooks/use-look';
import { CARD_HEIGHTS, CARD_WIDTH } from '@/lib/cards/kinds';

import type { CardDesign } from './use-card-maker';

export function useCardExport(view: RefObject<View | null>, card: CardDesign): PictureExport {
  const { gallery } = useDevice();
  const pixels = { width: CARD_WIDTH, height: CARD_HEIGHTS[card.shape] };
  return usePictureExport(
    'majung-card.png',
    () => gallery.snapshot(view.current!, pixels),
    JSON.stringify([card, useScheme()])
  );
}
