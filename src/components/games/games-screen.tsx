/** Both games, and their leaderboards. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Panes, Screen } from '@/components/ui/screen';
import { useOpenGame } from '@/hooks/games/use-open-game';
import { useWords } from '@/hooks/use-words';
import { GAME_IDS, type GameId } from '@/lib/games/schema';
import { gameWords } from '@/locales/games';

import { GameCard } from './game-card';
import { Leaderboard } from './leaderboard';

export function GamesScreen(): ReactNode {
  const t = useWords(gameWords);
  const openGame = useOpenGame();
  const [shown, setShown] = useState<GameId>('dig');

  /** Coming back finds the leaderboard of the game that was played. */
  function open(game: GameId): void {
    setShown(game);
    openGame(game);
  }

  return (
    <Screen wide title={t('title')}>
      <Panes>
        <View className="gap-3">
          {GAME_IDS.map((game) => (
            <GameCard key={game} game={game} onPress={() => open(game)} />
          ))}
        </View>
        <Section title={t('board')}>
          <View className="gap-3">
            <Choices
              tabs
              fill
              label={t('board')}
              options={GAME_IDS.map((game) => ({ value: game, label: t(game) }))}
              value={shown}
              onChange={setShown}
            />
            <Leaderboard key={shown} game={shown} />
          </View>
        </Section>
      </Panes>
    </Screen>
  );
}
