/** The digging game. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bar } from '@/components/ui/bar';
import { Aside } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useDigGame } from '@/hooks/games/use-game';
import { useWords } from '@/hooks/use-words';
import { ahead, type DigGame, FULL_STAMINA, isSpent, POINTS_PER_METRE } from '@/lib/games/dig';
import { type Ground, layerAt, WIDTH } from '@/lib/games/ground';
import { digWords } from '@/locales/dig';

import { DigField } from './dig-field';
import { DigLegend } from './dig-legend';
import { GameFrame } from './game-frame';
import { MoveButton } from './move-button';

const LOW_STAMINA = 12;
/** A cost beside a find would read as losing one. */
const PRICED: Ground[] = ['soil', 'gravel', 'rock'];

function Gauge({ stamina, swings, streak }: DigGame): ReactNode {
  const t = useWords(digWords);
  const tone = stamina <= LOW_STAMINA ? 'danger' : 'accent';
  return (
    <View className="gap-1">
      <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
        <Txt kind="label">{t('stamina')}</Txt>
        <Txt kind="number" tone={tone} className="grow">
          {stamina}
        </Txt>
        {swings > 0 && <Tag tone="visit" label={t('swings', { count: swings })} />}
        {streak > 0 && <Tag tone="leave" label={t('streak', { count: streak })} />}
      </View>
      <Bar share={stamina / FULL_STAMINA} label={t('stamina')} tone={tone} />
    </View>
  );
}

export function DigScreen(): ReactNode {
  const t = useWords(digWords);
  const playing = useDigGame();
  const { game, move } = playing;
  const { depth } = game;
  const spent = isSpent(game);
  const detail = t('over.detail', { depth, layer: t(layerAt(depth).name) });

  return (
    <GameFrame
      id="dig"
      playing={playing}
      reading={{ label: t('depth'), value: `${depth}m` }}
      gauge={<Gauge {...game} />}
      ending={spent ? { title: t('over'), detail } : undefined}
      board={(size) => <DigField {...playing} cell={size / WIDTH} />}
      controls={(['L', 'D', 'R'] as const).map((each) => {
        const next = ahead(game, each);
        return (
          <MoveButton
            key={each}
            move={each}
            onMove={move}
            disabled={spent || !next}
            detail={next && t(next.ground) + (PRICED.includes(next.ground) ? ` −${next.cost}` : '')}
          />
        );
      })}>
      <Aside>{t('rules', { points: POINTS_PER_METRE })}</Aside>
      <DigLegend />
    </GameFrame>
  );
}
