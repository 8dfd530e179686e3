/** A stretch of the ground in cross-section, with the tunnel that has been dug through it. */
import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { box, NONE, repeat, Shapes } from '@/components/art/shapes';
import { useScheme } from '@/hooks/use-look';
import type { DigGame } from '@/lib/games/dig';
import { LAYER_DEPTH, layerAt, rowAt, WIDTH } from '@/lib/games/ground';

import { campArt, CELL, EARTH, FIELD, GROUND_ART, OUTLINE, TUNNEL, TURF } from './dig-art';

const SEAM = `M0 0h${FIELD}v2${repeat(WIDTH, () => 'q-10 7-20 2t-20-2')}z`;
const middle = (index: number): number => (index + 0.5) * CELL;

interface StratumProps {
  seed: number;
  depth: number;
  /** The columns that are dug out. */
  left?: number;
  right?: number;
}

const Stratum = memo(function Stratum({
  seed,
  depth,
  left = WIDTH,
  right = 0,
}: StratumProps): ReactNode {
  const chequer = repeat(WIDTH, (column) =>
    (column + depth) % 2 ? box(column * CELL, 0, CELL) : ''
  );
  return (
    <G transform={`translate(0 ${depth * CELL})`}>
      <Path d={box(0, 0, FIELD, CELL + 1)} fill={EARTH[layerAt(depth).name]} />
      {depth % LAYER_DEPTH === 0 && <Path d={SEAM} fill={EARTH[layerAt(depth - 1).name]} />}
      <Path d={chequer} fill="black" opacity={0.045} />
      {rowAt(seed, depth).map(
        (ground, column) =>
          (column < left || column > right) && (
            <Shapes
              key={column}
              of={GROUND_ART[ground]}
              stroke={OUTLINE}
              strokeWidth={1.3}
              transform={`translate(${column * CELL} 0)`}
            />
          )
      )}
    </G>
  );
});

interface DigGroundProps {
  game: Pick<DigGame, 'seed' | 'galleries'>;
  /** The depth of the first row. */
  top: number;
  rows: number;
  /** A cell's side in points. */
  cell: number;
}

export function DigGround({
  game: { seed, galleries },
  top,
  rows,
  cell,
}: DigGroundProps): ReactNode {
  const scheme = useScheme();
  const depths = Array.from({ length: rows }, (_, row) => top + row).filter((depth) => depth > 0);
  const tunnel = depths.map((depth) => {
    const dug = galleries[depth];
    if (!dug) return '';
    const shaft = `M${middle(dug.entry)} ${middle(depth - 1)}v${CELL}`;
    return `${shaft}M${middle(dug.left)} ${middle(depth)}H${middle(dug.right)}`;
  });
  const mouth = galleries[1] && box(middle(galleries[1].entry) - 17, CELL - 2, 34, CELL / 2);

  return (
    <Svg
      width={cell * WIDTH}
      height={cell * rows}
      viewBox={`0 ${top * CELL} ${FIELD} ${rows * CELL}`}>
      {depths.map((depth) => (
        <Stratum
          key={depth}
          seed={seed}
          depth={depth}
          left={galleries[depth]?.left}
          right={galleries[depth]?.right}
        />
      ))}
      <Shapes of={{ tunnel: [NONE, tunnel.join(''), TUNNEL, 34] }} />
      {top <= 0 && <Shapes of={campArt(scheme)} />}
      {top <= 1 && <Shapes of={{ ...TURF, mouth: [TUNNEL, mouth ?? ''] }} />}
    </Svg>
  );
}
