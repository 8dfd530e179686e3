/** The board of 2048. Tiles slide to their cells, and then the merged and the new ones appear. */
import type { ReactNode } from 'react';
import { Animated, View, type ViewStyle } from 'react-native';

import { keyframes, type Motion } from '@/hooks/use-motion';
import { useWords } from '@/hooks/use-words';
import { type MergeStep, ROWS, SIDE } from '@/lib/games/merge';
import { type Sprite, spritesOf } from '@/lib/games/sprites';
import { mergeWords } from '@/locales/merge';

import { RankTile, rungAt } from './rank-tile';

const SCALES: Record<Sprite['entrance'], Record<number, number>> = {
  slides: { 0: 1, 260: 1 },
  merged: { 109: 0.01, 110: 0.9, 180: 1.16, 260: 1 },
  new: { 110: 0.01, 170: 0.75, 260: 1 },
};

interface MergeBoardProps {
  cells: number[];
  motion: Motion<MergeStep> | undefined;
  size: number;
}

export function MergeBoard({ cells, motion, size }: MergeBoardProps): ReactNode {
  const t = useWords(mergeWords);
  const gap = Math.round(size / 50);
  const tile = (size - gap) / SIDE - gap;
  const corner = (cell: number): { left: number; top: number } => ({
    left: gap + (cell % SIDE) * (tile + gap),
    top: gap + Math.floor(cell / SIDE) * (tile + gap),
  });

  function movement({ from, to, entrance }: Sprite): Animated.WithAnimatedValue<ViewStyle> {
    if (!motion) return {};
    const slide = (side: 'left' | 'top'): Animated.AnimatedInterpolation<number> => {
      const distance = corner(from)[side] - corner(to)[side];
      return keyframes(motion, { 0: distance, 60: distance / 4, 110: 0 });
    };
    const scale = keyframes(motion, SCALES[entrance]);
    return { transform: [{ translateX: slide('left') }, { translateY: slide('top') }, { scale }] };
  }

  const nameOf = (cell: number): string => t(cells[cell] ? rungAt(cells[cell])[0] : 'empty');
  const spoken = ROWS.map((row, index) =>
    t('row', { row: index + 1, tiles: row.map(nameOf).join(', ') })
  );

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(' ')}
      className="bg-rule"
      style={{ width: size, height: size }}>
      {cells.map((_, cell) => (
        <View
          key={cell}
          className="absolute bg-sunk"
          style={{ ...corner(cell), width: tile, height: tile }}
        />
      ))}
      {spritesOf(cells, motion?.event.journeys).map((sprite) => (
        <Animated.View
          // A phone's view keeps its last animated value, so a still board gets views of its own.
          key={`${sprite.key} ${motion ? 'moving' : 'still'}`}
          style={[{ position: 'absolute', ...corner(sprite.to) }, movement(sprite)]}>
          <RankTile level={sprite.level} size={tile} />
        </Animated.View>
      ))}
    </View>
  );
}
