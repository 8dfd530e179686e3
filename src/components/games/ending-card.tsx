import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useBestScore } from '@/hooks/games/use-best-score';
import { useWords } from '@/hooks/use-words';
import type { GameId, Run } from '@/lib/games/schema';
import { gameWords } from '@/locales/games';

/** Lets the last move be seen, and a tap that was meant for the board miss the buttons. */
const PAUSE_MS = 600;

export interface Ending {
  title: string;
  detail: string;
  /** For a game that is won and can go on. */
  onward?: { label: string; onPress: () => unknown };
}

interface EndingCardProps extends Ending {
  id: GameId;
  run: Run;
  onRestart: () => void;
}

/** Covers the board with how the game went and what can follow. */
export function EndingCard({
  id,
  run,
  title,
  detail,
  onward,
  onRestart,
}: EndingCardProps): ReactNode {
  const t = useWords(gameWords);
  const { best, post } = useBestScore(id);
  const isRecord = best?.seed === run.seed;
  const [pausing, setPausing] = useState(true);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => setPausing(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [title]);

  if (pausing) return <View className="absolute inset-0 bg-page/30" />;
  return (
    <View className="absolute inset-0 bg-page/60">
      <ScrollView contentContainerClassName="grow items-center justify-center p-2">
        <Card accent className="w-full max-w-[272px]">
          <View role="alert" className="items-center gap-1">
            <Txt kind="heading" role="heading" aria-level={2} className="text-center">
              {title}
            </Txt>
            <Txt kind="caption" className="text-center">
              {detail}
            </Txt>
            <View className="flex-row flex-wrap items-center justify-center gap-x-2">
              <Txt kind="hero" size={34} tone="accent">
                {t('figure', { value: run.score })}
              </Txt>
              {isRecord && <Tag label={t('record')} tone="leave" />}
            </View>
          </View>
          <View className="gap-2">
            <Button kind="main" {...(onward ?? { label: t('again'), onPress: onRestart })} />
            {isRecord && !best.postedAt && <Button label={t('post')} onPress={post} />}
          </View>
        </Card>
      </ScrollView>
    </View>
  );
}
