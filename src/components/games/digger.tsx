import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { useScene } from '@/components/themes/use-scene';

/** The bear with his spade, which he holds on the right. */
export function Digger({ size }: { size: number }): ReactNode {
  const art = useScene('bear');
  return (
    <Svg width={size} height={size} viewBox="6 10 90 90">
      {art?.Bear && <art.Bear stage="worker" outfit="olive" rank="private_first_class" />}
    </Svg>
  );
}
