import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-look';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={palette[tone]} />
    </View>
  );
}
