/** All text. A kind sets face and size, a tone sets colour, and classes only place it. */
import type { ReactNode } from 'react';
import {
  type FlexStyle,
  PixelRatio,
  Platform,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { TEXT_KINDS, type TextKindName, type Tone } from '@/constants/tokens';
import { useLook } from '@/hooks/use-look';

const MAX_SCALE = 2;
/** Where text is enlarged, as it is in the parent version, none is smaller than this. */
const SMALLEST_ENLARGED = 16;

// A browser applies the reader's text size to rem only; a phone scales points by itself.
function scalable(points: number, maxScale: number): number {
  if (Platform.OS !== 'web') return points;
  return `min(${points / 16}rem, ${points * maxScale}px)` as unknown as number;
}

/** A column of a wrapping row. It asks for `points` at the usual text size, and more as text grows. */
export function textColumn(points: number): FlexStyle {
  const flexBasis = scalable(points * Math.min(PixelRatio.getFontScale(), MAX_SCALE), MAX_SCALE);
  return { flexBasis, flexGrow: 1, flexShrink: 1, minWidth: 0 };
}

const maxScaleOf = (kind: TextKindName): number => TEXT_KINDS[kind].maxScale ?? MAX_SCALE;

/** The points at which text of `size` is set in the version on screen. A `maxScale` of 1 fixes it. */
export function useReadingSize(size: number, maxScale = MAX_SCALE): number {
  const scale = Math.min(useLook().textScale, maxScale);
  return scale > 1 ? Math.max(size * scale, SMALLEST_ENLARGED) : size;
}

export function useTextStyle(
  kind: TextKindName,
  tone: Tone,
  ownSize?: number,
  maxScale = maxScaleOf(kind)
): TextStyle {
  const { palette, faces } = useLook();
  const { face, size, line } = TEXT_KINDS[kind];
  const points = useReadingSize(ownSize ?? size, maxScale);
  return {
    color: palette[tone],
    fontFamily: faces[face],
    fontSize: scalable(points, maxScale),
    lineHeight: scalable(Math.round((line * points) / size), maxScale),
    fontVariant: face === 'digits' || face === 'strongDigits' ? ['tabular-nums'] : undefined,
  };
}

export interface TxtProps extends TextProps {
  kind?: TextKindName;
  tone?: Tone;
  /** A size in points, for text fitted to a drawing. */
  size?: number;
}

export function Txt({
  kind = 'body',
  tone,
  size,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TxtProps): ReactNode {
  const maxScale = maxFontSizeMultiplier ?? maxScaleOf(kind);
  const look = useTextStyle(
    kind,
    tone ?? (kind === 'caption' || kind === 'label' ? 'faint' : 'text'),
    size,
    maxScale
  );
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      lineBreakStrategyIOS="hangul-word"
      style={[look, style]}
      {...rest}
    />
  );
}
