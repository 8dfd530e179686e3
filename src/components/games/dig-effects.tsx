/** What flies up from the digger's cell after a move: chips of ground, and a word on what it gave. */
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { keyframes, type Motion } from '@/hooks/use-motion';
import { useWords } from '@/hooks/use-words';
import { type DigStep, POINTS_PER_METRE } from '@/lib/games/dig';
import { GROUNDS, WIDTH } from '@/lib/games/ground';
import { clamp } from '@/lib/numbers';
import { digWords } from '@/locales/dig';

/** How far each chip flies across and up, in cells. */
const CHIPS = [
  [-0.8, 0.35],
  [-0.45, 0.7],
  [0.1, 0.85],
  [0.5, 0.6],
  [0.85, 0.3],
] as const;

function useRemark({ game, before, ground }: DigStep): [string, Tone] | undefined {
  const t = useWords(digWords);
  const { food, points, swings } = GROUNDS[ground];
  const found = game.score - before.score - (game.depth - before.depth) * POINTS_PER_METRE;
  if (food) return [t('gain.food', { count: food }), 'accent'];
  if (points) return [t('gain.points', { count: found }), 'leave'];
  if (swings) return [t('swings', { count: game.swings }), 'visit'];
  return game.streak < before.streak ? [t('gain.lost'), 'danger'] : undefined;
}

export function DigEffects({ motion, cell }: { motion: Motion<DigStep>; cell: number }): ReactNode {
  const { game, ground } = motion.event;
  const remark = useRemark(motion.event);
  const { cost } = GROUNDS[ground];
  // The remark is three cells wide, and stays within the field.
  const left = clamp(game.column - 1, 0, WIDTH - 3) - game.column;

  return (
    <>
      {cost > 0 &&
        CHIPS.map(([across, up]) => (
          <Animated.View
            key={across}
            style={{
              position: 'absolute',
              left: cell * 0.44,
              top: cell * 0.6,
              width: cell * (0.09 + cost / 70),
              aspectRatio: 1,
              backgroundColor: cost > 1 ? '#C4C8C4' : '#D9B07C',
              opacity: keyframes(motion, { 220: 1, 360: 0 }),
              transform: [
                { translateX: keyframes(motion, { 0: 0, 360: across * cell }) },
                {
                  translateY: keyframes(motion, {
                    0: 0,
                    120: -up * cell,
                    200: -up * cell * 1.1,
                    360: 0,
                  }),
                },
                { rotate: keyframes(motion, { 0: '0deg', 360: `${across * 300}deg` }) },
              ],
            }}
          />
        ))}
      {remark && (
        <Animated.View
          style={{
            position: 'absolute',
            left: left * cell,
            width: cell * 3,
            alignItems: 'center',
            opacity: keyframes(motion, { 560: 1, 700: 0 }),
            transform: [{ translateY: keyframes(motion, { 0: -10, 160: -28, 700: -38 }) }],
          }}>
          <View className="bg-card px-1.5 py-0.5">
            <Txt kind="tiny" size={13} tone={remark[1]}>
              {remark[0]}
            </Txt>
          </View>
        </Animated.View>
      )}
    </>
  );
}
