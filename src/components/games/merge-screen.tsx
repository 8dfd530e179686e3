/** 2048, with ranks for tiles. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Aside } from '@/components/ui/card';
import { useMergeGame } from '@/hooks/games/use-game';
import { useAppDispatch } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { mergeStatus, topLevel } from '@/lib/games/merge';
import { MOVES } from '@/lib/games/schema';
import { mergeWords } from '@/locales/merge';
import { mergePlayed } from '@/stores/slices/games';

import { GameFrame } from './game-frame';
import { MergeBoard } from './merge-board';
import { MoveButton } from './move-button';
import { LADDER, RankTile, rungAt } from './rank-tile';

export function MergeScreen(): ReactNode {
  const t = useWords(mergeWords);
  const dispatch = useAppDispatch();
  const playing = useMergeGame();
  const { game, motion, move } = playing;
  const rank = t(rungAt(topLevel(game))[0]);

  const ending = {
    playing: undefined,
    won: {
      title: t('won'),
      detail: t('won.detail'),
      onward: {
        label: t('won.continue'),
        onPress: () => dispatch(mergePlayed({ ...game, continued: true })),
      },
    },
    over: { title: t('over'), detail: t('over.detail', { rank }) },
  }[mergeStatus(game)];

  return (
    <GameFrame
      id="2048"
      playing={playing}
      reading={{ label: t('top'), value: rank, worded: true }}
      ending={ending}
      board={(size) => <MergeBoard cells={game.cells} motion={motion} size={size} />}
      controls={MOVES.map((each) => (
        <MoveButton key={each} move={each} onMove={move} disabled={Boolean(ending)} />
      ))}>
      <Aside>{t('rules')}</Aside>
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {LADDER.map(([name], index) => (
          <View key={name} accessible className="border border-rule">
            <RankTile level={index + 1} size={64} />
          </View>
        ))}
      </View>
    </GameFrame>
  );
}
