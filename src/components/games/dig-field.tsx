/** The window on the digging game. The digger keeps to one row, and the ground rises past him. */
import type { ReactNode } from 'react';
import { Animated, Pressable, View, type ViewStyle } from 'react-native';

import type { Playing } from '@/hooks/games/use-game';
import { keyframes } from '@/hooks/use-motion';
import { useWords } from '@/hooks/use-words';
import { type DigGame, type DigStep, rowNow } from '@/lib/games/dig';
import { WIDTH } from '@/lib/games/ground';
import type { Move } from '@/lib/games/schema';
import { digWords } from '@/locales/dig';

import { DigEffects } from './dig-effects';
import { DigGround } from './dig-ground';
import { Digger } from './digger';

/** Everyone sees as far down, whatever their screen, so that scores compare. */
const ROWS_SHOWN = WIDTH;
const ROWS_ABOVE = 1;

interface DigFieldProps extends Playing<DigGame, DigStep> {
  /** A cell's side in points. */
  cell: number;
}

export function DigField({ game, motion, move, cell }: DigFieldProps): ReactNode {
  const t = useWords(digWords);
  const { column, depth } = game;
  const before = motion?.event.before ?? game;
  const facing = /LD*$/.test(game.moves) ? -1 : 1;
  const arrive = (cells: number): Animated.AnimatedInterpolation<number> | number =>
    motion ? keyframes(motion, { 0: cells * cell, 70: (cells * cell) / 4, 140: 0 }) : 0;
  const swing = motion ? keyframes(motion, { 0: '-14deg', 80: '20deg', 220: '0deg' }) : '0deg';

  const floor = (ROWS_ABOVE + 1) * cell;
  const targets: [Move, ViewStyle][] = [
    ['L', { left: 0, width: column * cell, top: 0, height: floor }],
    ['R', { left: (column + 1) * cell, right: 0, top: 0, height: floor }],
    ['D', { left: 0, right: 0, top: floor, bottom: 0 }],
  ];
  const below = rowNow(game, depth + 1).map((ground) => t(ground));

  return (
    <View
      // A phone's view keeps its last animated value, so a still field gets views of its own.
      key={motion ? 'moving' : 'still'}
      accessible
      role="img"
      aria-label={t('field', { depth, column: column + 1, below: below.join(', ') })}
      className="overflow-hidden"
      style={{ width: cell * WIDTH, height: cell * ROWS_SHOWN }}>
      <Animated.View
        style={{ marginTop: -cell, transform: [{ translateY: arrive(depth - before.depth) }] }}>
        <DigGround game={game} top={depth - ROWS_ABOVE - 1} rows={ROWS_SHOWN + 1} cell={cell} />
      </Animated.View>
      <View className="absolute" style={{ left: column * cell, top: ROWS_ABOVE * cell }}>
        <Animated.View
          style={{
            transform: [
              { translateX: arrive(before.column - column) },
              { translateY: -cell * 0.05 },
              { scaleX: facing },
              { rotate: swing },
            ],
          }}>
          <Digger size={cell} />
        </Animated.View>
        {motion && <DigEffects motion={motion} cell={cell} />}
      </View>
      {targets.map(([direction, area]) => (
        <Pressable
          key={direction}
          aria-hidden
          tabIndex={-1}
          onPress={() => move(direction)}
          className="absolute web:outline-none"
          style={area}
        />
      ))}
    </View>
  );
}
