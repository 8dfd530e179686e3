import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-look';

const RADIUS = 46;
const STROKE = 8;
const LENGTH = 2 * Math.PI * RADIUS;
/** A full turn, clockwise from the top. */
const TURN = `M50 ${50 - RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

interface RingProps {
  percent: number;
  size: number;
  children: ReactNode;
}

/** The share served, drawn around whatever stands in the middle. */
export function Ring({ percent, size, children }: RingProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="items-center justify-center gap-1 px-3" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
          <Circle cx={50} cy={50} r={RADIUS} stroke={palette.sunk} strokeWidth={STROKE} />
          <Path
            d={TURN}
            stroke={palette.accent}
            strokeWidth={STROKE}
            strokeDasharray={[(LENGTH * percent) / 100, 2 * LENGTH]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
