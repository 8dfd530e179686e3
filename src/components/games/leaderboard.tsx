/** A game's best players and the reader's own place, with the way onto the board and off it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestState } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Empty } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useBestScore } from '@/hooks/games/use-best-score';
import { useLeaderboard } from '@/hooks/games/use-leaderboard';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Placing } from '@/lib/api/scores';
import type { GameId } from '@/lib/games/schema';
import { gameWords } from '@/locales/games';

const PODIUM = 3;
/** One's own place is repeated above the list unless it is among this many first rows. */
const ROWS_IN_SIGHT = 5;

function PlacingRow({ place, score, displayName, own }: Placing & { own: boolean }): ReactNode {
  const t = useWords(gameWords);
  return (
    <View
      accessible
      testID={own ? 'own-place' : undefined}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2">
      <Txt kind="number" tone={place <= PODIUM ? 'leave' : 'faint'} className="min-w-6">
        {t('figure', { value: place })}
      </Txt>
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <Txt kind="prose" tone={displayName ? 'text' : 'faint'} className="max-w-full grow">
          {displayName ?? t('board.unnamed')}
        </Txt>
        <View className="flex-row items-center gap-3">
          {own && <Tag tone="accent" label={t('board.you')} />}
          <Txt kind="number">{t('figure', { value: score })}</Txt>
        </View>
      </View>
    </View>
  );
}

export function Leaderboard({ game }: { game: GameId }): ReactNode {
  const t = useWords(gameWords);
  const online = useOnline();
  const { remote, withdraw } = useLeaderboard(game);
  const { best, post } = useBestScore(game);

  return (
    <RequestState remote={remote}>
      {({ top, own, players }) => (
        <>
          {best && best.score > (own?.score ?? 0) && (
            <Button
              kind="main"
              label={t('post.score', { score: best.score })}
              disabled={!online}
              onPress={post}
            />
          )}
          {own && !top.slice(0, ROWS_IN_SIGHT).some(({ uid }) => uid === own.uid) && (
            <Card ruled accent>
              <PlacingRow {...own} own />
            </Card>
          )}
          {top.length === 0 ? (
            <Empty icon="trophy-outline" title={t('board.empty')} message={t('board.first')} />
          ) : (
            <Card ruled>
              {top.map((placing) => (
                <PlacingRow key={placing.uid} {...placing} own={placing.uid === own?.uid} />
              ))}
            </Card>
          )}
          <Txt kind="caption">
            {players > 0 && `${t('board.players', { count: players })} · `}
            {t('board.note')}
          </Txt>
          {own && (
            <Button kind="quiet" label={t('withdraw')} disabled={!online} onPress={withdraw} />
          )}
        </>
      )}
    </RequestState>
  );
}
