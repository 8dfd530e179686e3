import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { textColumn, useReadingSize } from '@/components/ui/txt';

interface CellsProps {
  /** The least width of a cell, in ems of small text. */
  ems: number;
  children: ReactNode;
}

/** Equal cells side by side, with a line between them. Large text wraps them onto further lines. */
export function Cells({ ems, children }: CellsProps): ReactNode {
  const column = textColumn(ems * useReadingSize(13));
  return (
    <View className="overflow-hidden">
      {/* Every cell draws its top and left line, and those on the outer edge are clipped. */}
      <View className="-ml-px -mt-px flex-row flex-wrap">
        {Children.map(
          children,
          (child) =>
            child && (
              <View className="border-l border-t border-rule" style={column}>
                {child}
              </View>
            )
        )}
      </View>
    </View>
  );
}
