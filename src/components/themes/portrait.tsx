import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMediaUri } from '@/hooks/use-media-uri';
import { useAppSelector } from '@/hooks/use-store';
import { selectPortrait } from '@/stores/slices/appearance';

import { Photo } from './photo';

/** His picture or the user's logo, beside his name. Nothing unless the user chose one. */
export function Portrait({ soldierId }: { soldierId: string }): ReactNode {
  const portrait = useAppSelector((state) => selectPortrait(state, soldierId));
  const logoName = useAppSelector((state) => state.appearance.logoName);
  const uri = useMediaUri(portrait && (portrait.photo ?? logoName));
  if (uri === null) return null;
  return (
    <View aria-hidden testID="portrait" className="mb-1 h-11 w-11 border border-rule bg-card">
      {uri && <Photo uri={uri} />}
    </View>
  );
}
