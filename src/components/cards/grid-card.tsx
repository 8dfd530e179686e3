/** A dot for every day of the service. The rows are not months, so the picture gives no date away. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { heart, oval } from '@/components/art/shapes';
import type { CardDesign } from '@/hooks/cards/use-card-maker';
import { usePalette } from '@/hooks/use-look';
import type { GridDay } from '@/lib/cards/content';
import type { CardShape } from '@/lib/cards/kinds';
import { mix } from '@/lib/colour';

import { CardText, useUnit } from './card-text';
import { Foot } from './poster';

const WIDTH = 316;
const HEIGHTS: Record<CardShape, number> = { '9:16': 370, '4:5': 270, '1:1': 190 };

/** The fewest columns with which the days fit their room. */
function columnsFor(count: number, height: number): number {
  let columns = 1;
  while ((Math.ceil(count / columns) * WIDTH) / columns > height) columns++;
  return columns;
}

function Dots({
  days,
  columns,
  width,
}: {
  days: GridDay[];
  columns: number;
  width: number;
}): ReactNode {
  const { page, accent, love, sunk } = usePalette();
  const fills: Record<GridDay, string> = {
    served: mix(page, accent, 0.52),
    together: love,
    ahead: sunk,
  };
  const rows = Math.ceil(days.length / columns);
  const marks = days.map((day, index) => {
    const [x, y] = [(index % columns) * 10 + 5, Math.floor(index / columns) * 10 + 5];
    return day === 'together' ? heart(x, y - 0.3, 4.4) : oval(x, y, 3.6);
  });
  return (
    <Svg
      width={width}
      height={(width * rows) / columns}
      viewBox={`0 0 ${columns * 10} ${rows * 10}`}>
      {Object.entries(fills).map(([kind, fill]) => (
        <Path
          key={kind}
          fill={fill}
          d={marks.filter((_, index) => days[index] === kind).join('')}
        />
      ))}
    </Svg>
  );
}

export function GridCard({ card: { shape, content } }: { card: CardDesign }): ReactNode {
  const unit = useUnit();
  const { title, days, key } = content.grid;
  return (
    <>
      <View
        className="flex-1 justify-center self-center"
        style={{
          width: WIDTH * unit,
          gap: 12 * unit,
          paddingTop: (shape === '9:16' ? 56 : 14) * unit,
        }}>
        <View className="flex-row items-center">
          <View className="flex-1">
            <CardText size={content.heading.length > 20 ? 12 : 18} face="prose" align="left">
              {content.heading}
            </CardText>
            <CardText size={12} tone="faint" align="left">
              {title}
            </CardText>
          </View>
          <CardText size={38} face="strongDigits" tone="accent">
            {content.numbers.service.value}
          </CardText>
        </View>
        <Dots days={days} columns={columnsFor(days.length, HEIGHTS[shape])} width={WIDTH * unit} />
        <View className="flex-row" style={{ gap: 12 * unit }}>
          {key.map(({ day, label }) => (
            <View key={day} className="flex-row items-center" style={{ gap: 3 * unit }}>
              <Dots days={[day]} columns={1} width={11 * unit} />
              <CardText size={10.5} face="plain" tone="faint">
                {label}
              </CardText>
            </View>
          ))}
        </View>
      </View>
      <Foot shape={shape} dates={content.dateLine} />
    </>
  );
}
