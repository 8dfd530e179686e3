import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-look';
import { clamp } from '@/lib/numbers';

interface BarProps {
  /** From 0 to 1. */
  share: number;
  label: string;
  tone?: Tone;
}

export function Bar({ share, label, tone = 'accent' }: BarProps): ReactNode {
  const palette = usePalette();
  const percent = clamp(share, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}>
      <Svg width="100%" height={6}>
        <Rect width="100%" height={6} fill={palette.sunk} />
        <Rect width={`${percent}%`} height={6} fill={palette[tone]} />
      </Svg>
    </View>
  );
}
