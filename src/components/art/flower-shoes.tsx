/** 꽃신, the embroidered shoes that someone who waited to the end is said to put on. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { type Drawing, NONE, oval, petals, Shapes, star } from './shapes';

const INK = '#5A2433';
const GOLD = '#F4C84E';

const SHOE: Drawing = {
  lining: ['#FFF3E2', 'M5 9q26-7 56 4q-26 14-56-4z'],
  sole: ['#FFF3E2', 'M6 28h60q-6 6-20 6H12q-6 0-6-6z'],
  silk: ['#E8587E', 'M5 9q18 10 42 8q18-2 29-13q3-2 3 2q-1 24-31 25H12Q1 30 5 9z'],
  toe: ['#3E8E82', 'M63 12.7q8-3.5 13-8.7q3-2 3 2q-.5 11-8 17.5q-8-2-8-10.8z'],
  heel: ['#3E8E82', 'M5 9l9 4q2 10-7.5 15.5Q2.5 24 5 9z'],
  scrolls: [NONE, 'M68 15q1 4 4 2t3-7M7.5 21q4-1 2.5-6', GOLD, 1.1],
  leaves: ['#BFE0A0', 'M27 25q-5-5-10-2q4 5 10 2zM50 23q4-5 9-4q-2 6-9 4z', NONE],
  flowers: ['#FFFFFF', petals(32, 23.5, 5.6) + petals(45, 24, 4.4, 0.1), NONE],
  centres: [GOLD, oval(32, 23.5, 1.6) + oval(45, 24, 1.3), NONE],
};

/** Decoration, `size` points wide and 70% as high. */
export function FlowerShoes({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.7} viewBox="0 0 100 70">
        <Shapes of={SHOE} stroke={INK} strokeWidth={1.1} transform="translate(17 8) rotate(-4)" />
        <Shapes of={SHOE} stroke={INK} strokeWidth={1.1} transform="translate(2 31) rotate(2)" />
        <Shapes of={{ sparkles: [GOLD, star(9, 15, 6, 4, 0.35) + star(91, 52, 4.5, 4, 0.35)] }} />
      </Svg>
    </View>
  );
}
