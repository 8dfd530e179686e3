/** A sheet of writing paper: its drawn heading, and lines that follow the size of the text. */
import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PaletteScope } from '@/components/ui/palette-scope';
import { Txt } from '@/components/ui/txt';
import { useScheme } from '@/hooks/use-look';
import type { PaperId } from '@/lib/api/letters';
import { PALETTES } from '@/lib/colour/palettes';
import { HEADING, paperOf } from '@/lib/letters/papers';

const MOST_LINES = 600;

/** Inside it, the card's and the rule's colours are the paper's, whatever the app's theme. */
export function OnPaper({ id, ...view }: ViewProps & { id: PaperId }): ReactNode {
  const scheme = useScheme();
  const { ground, rule } = paperOf(id);
  const palette = { ...PALETTES[scheme], card: ground[scheme], rule: rule[scheme] };
  return (
    <View className="border border-rule" style={{ backgroundColor: palette.card }}>
      <PaletteScope palette={palette} {...view} />
    </View>
  );
}

/** `width` is how much of the drawing shows, counted from its right edge. */
export function PaperHeading({
  id,
  width = HEADING.width,
}: {
  id: PaperId;
  width?: number;
}): ReactNode {
  const { height } = HEADING;
  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`${HEADING.width - width} 0 ${width} ${height}`}>
        {paperOf(id).heading.map((shape, index) => (
          <Path key={`${id}${index}`} {...shape} />
        ))}
      </Svg>
    </View>
  );
}

export function Sheet({ id, children }: { id: PaperId; children: ReactNode }): ReactNode {
  return (
    <OnPaper id={id}>
      <PaperHeading id={id} />
      <View className="gap-3 px-5 pb-6 pt-1">{children}</View>
    </OnPaper>
  );
}

/** Rules a line under each line of text of the kind `letter`. */
export function Ruled({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  const [line, setLine] = useState(0);
  const lines = line ? Math.min(Math.round(height / line), MOST_LINES) : 0;
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View aria-hidden pointerEvents="none" className="absolute inset-0">
        <View
          className="absolute opacity-0"
          onLayout={({ nativeEvent }) => setLine(nativeEvent.layout.height)}>
          <Txt kind="letter">{'\u00a0'}</Txt>
        </View>
        {Array.from({ length: lines }, (_, index) => (
          <View key={index} className="border-b border-rule" style={{ height: line }} />
        ))}
      </View>
      {children}
    </View>
  );
}
