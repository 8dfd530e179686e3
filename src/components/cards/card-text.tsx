/** A card is drawn 360 units wide, whatever its size in points and the reader's text setting. */
import { createContext, type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Face, Tone } from '@/constants/tokens';
import { useLook } from '@/hooks/use-look';

export const CARD_UNITS = 360;

/** Points to a unit. */
export const UnitContext = createContext(1);
export const useUnit = (): number => use(UnitContext);

interface CardTextProps extends TextProps {
  /** In units. */
  size: number;
  face?: Face;
  tone?: Tone;
  align?: 'left' | 'center';
}

export function CardText({
  size,
  face = 'strong',
  tone = 'text',
  align = 'center',
  style,
  ...text
}: CardTextProps): ReactNode {
  const { palette, faces } = useLook();
  const fontSize = size * useUnit();
  const look = {
    color: palette[tone],
    fontFamily: faces[face],
    fontSize,
    lineHeight: fontSize * (face === 'strongDigits' ? 1.15 : 1.4),
    textAlign: align,
  };
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[look, style]}
      {...text}
    />
  );
}
