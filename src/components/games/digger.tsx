import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { Bear } from '@/components/themes/bear';

/** The bear with his spade, which he holds on the right. */
export function Digger({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="6 10 90 90">
      <Bear stage="worker" outfit="olive" rank="private_first_class" />
    </Svg>
  );
}
