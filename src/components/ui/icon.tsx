import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import glyphs from '@/assets/fonts/Ionicons.json';
import { FONT_FILES } from '@/constants/font-files';
import type { Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-look';

/** To use another of Ionicons, name it and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(glyphs, 'Ionicons', FONT_FILES.Ionicons);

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
