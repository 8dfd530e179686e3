/** All text. A kind sets face and size, a tone sets colour, and classes only place it. */
import type { ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { TEXT_KINDS, type TextKindName, type Tone } from '@/constants/tokens';
import { useLook } from '@/hooks/use-look';

const MAX_SCALE = 2;

// A browser applies the reader's text size to rem only; a phone scales points by itself.
function scalable(points: number, maxScale: number): number {
  if (Platform.OS !== 'web') return points;
  return `min(${points / 16}rem, ${points * maxScale}px)` as unknown as number;
}

export function useTextStyle(kind: TextKindName, tone: Tone, ownSize?: number): TextStyle {
  const { palette, faces, textScale } = useLook();
  const { face, size, line, maxScale = MAX_SCALE } = TEXT_KINDS[kind];
  const scale = Math.min(textScale, maxScale) * ((ownSize ?? size) / size);
  return {
    color: palette[tone],
    fontFamily: faces[face],
    fontSize: scalable(size * scale, maxScale),
    lineHeight: scalable(Math.round(line * scale), maxScale),
    fontVariant: face === 'digits' || face === 'strongDigits' ? ['tabular-nums'] : undefined,
  };
}

export interface TxtProps extends TextProps {
  kind?: TextKindName;
  tone?: Tone;
  /** A size in points, for text fitted to a drawing. */
  size?: number;
}

export function Txt({ kind = 'body', tone, size, style, ...rest }: TxtProps): ReactNode {
  const look = useTextStyle(
    kind,
    tone ?? (kind === 'caption' || kind === 'label' ? 'faint' : 'text'),
    size
  );
  return (
    <Text
      maxFontSizeMultiplier={TEXT_KINDS[kind].maxScale ?? MAX_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[look, style]}
      {...rest}
    />
  );
}
