/** The way into a game: a corner of its board, its best score, and whether one is under way. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { textColumn, Txt } from '@/components/ui/txt';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { startDig } from '@/lib/games/dig';
import { isUnderWay } from '@/lib/games/replay';
import type { GameId } from '@/lib/games/schema';
import { gameWords } from '@/locales/games';

import { DigGround } from './dig-ground';
import { Digger } from './digger';
import { RankTile } from './rank-tile';

const COVER = 96;
const COVER_CELL = COVER / 2;
/** A field with a find and a rock under the digger's feet. */
const COVER_FIELD = startDig(119);

const COVERS: Record<GameId, ReactNode> = {
  dig: (
    <>
      <View className="absolute" style={{ left: -COVER_FIELD.column * COVER_CELL }}>
        <DigGround game={COVER_FIELD} top={0} rows={2} cell={COVER_CELL} />
      </View>
      <View>
        <Digger size={COVER_CELL} />
      </View>
    </>
  ),
  '2048': (
    <View className="flex-1 flex-row flex-wrap gap-1 bg-rule p-1">
      {[2, 4, 8, 11].map((level) => (
        <RankTile key={level} level={level} size={COVER_CELL - 6.5} />
      ))}
    </View>
  ),
};

export function GameCard({ game, onPress }: { game: GameId; onPress: () => void }): ReactNode {
  const t = useWords(gameWords);
  const { playing, best } = useAppSelector((state) => state.games);
  const score = best[game]?.score;

  return (
    <Tap onPress={onPress} className="border border-rule bg-card" testID={`game-${game}`}>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2 p-3">
        <View aria-hidden className="overflow-hidden" style={{ width: COVER, height: COVER }}>
          {COVERS[game]}
        </View>
        <View className="gap-0.5" style={textColumn(112)}>
          <Txt kind="heading">{t(game)}</Txt>
          <Txt kind="caption">{t(`${game}.detail`)}</Txt>
          <View className="mt-1 flex-row flex-wrap items-center gap-x-1.5">
            {score ? (
              <>
                <Txt kind="label">{t('best')}</Txt>
                <Txt kind="number">{t('figure', { value: score })}</Txt>
              </>
            ) : null}
            <View className="ml-auto flex-row items-center">
              <Txt kind="label" tone="accent">
                {t(isUnderWay(playing, game) ? 'resume' : 'play')}
              </Txt>
              <Icon name="chevron-forward" size={14} tone="accent" />
            </View>
          </View>
        </View>
      </View>
    </Tap>
  );
}
