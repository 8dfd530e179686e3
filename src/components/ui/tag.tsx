import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-look';

import { Txt } from './txt';

/** A boxed word that names a kind or a state. */
export function Tag({ label, tone = 'faint' }: { label: string; tone?: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View className="border px-1.5 py-0.5" style={{ borderColor: palette[tone] }}>
      <Txt kind="tiny" tone={tone}>
        {label}
      </Txt>
    </View>
  );
}
