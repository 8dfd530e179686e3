import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/txt';

interface FigureProps {
  label: string;
  value: string | number;
  testID?: string;
}

/** A number after its name, for one of `Cells`. */
export function Figure({ label, value, testID }: FigureProps): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-center gap-x-1.5 p-1.5">
      <Txt kind="caption">{label}</Txt>
      <Txt kind="figure" size={17} testID={testID}>
        {value}
      </Txt>
    </View>
  );
}
