/** What both games share: the scores, a board that takes swipes and keys, and the ending. */
import { Stack } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { GestureArea } from '@/components/ui/gesture-area';
import { Panes, Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useBestScore } from '@/hooks/games/use-best-score';
import type { Playing } from '@/hooks/games/use-game';
import { useMoveKeys } from '@/hooks/games/use-move-keys';
import { useConfirm } from '@/hooks/use-confirm';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { swipeMove } from '@/lib/games/controls';
import type { GameId, Run } from '@/lib/games/schema';
import { clamp } from '@/lib/numbers';
import { gameWords } from '@/locales/games';

import { type Ending, EndingCard } from './ending-card';

/** The height of the title, the scores, a gauge and the controls, which a board leaves in sight. */
const CHROME = 280;
const BOARD = { least: 288, most: 480 };
/** A longer reading is set smaller, since a second line would shift the board. */
const LONGEST_READING = 6;
// On iOS a swipe to the right would also go back.
const NO_BACK_SWIPE = { gestureEnabled: false };

interface Reading {
  label: string;
  value: string;
  /** A word, not a number. */
  worded?: boolean;
}

function Readings({ of }: { of: Reading[] }): ReactNode {
  return (
    <View className="flex-row">
      {of.map(({ label, value, worded }, index) => (
        <View
          key={label}
          accessible
          className={`flex-1 ${index ? 'border-l border-rule pl-3' : ''}`}>
          <Txt kind="label">{label}</Txt>
          <Txt
            kind={worded ? 'heading' : 'figure'}
            size={value.length > LONGEST_READING ? 15 : 19}
            testID={label}>
            {value}
          </Txt>
        </View>
      ))}
    </View>
  );
}

interface GameFrameProps {
  id: GameId;
  playing: Playing<Run, unknown>;
  reading: Reading;
  /** Between the scores and the board. */
  gauge?: ReactNode;
  /** Draws a square of `size` points. */
  board: (size: number) => ReactNode;
  controls: ReactNode;
  ending?: Ending;
  /** The rules. */
  children: ReactNode;
}

export function GameFrame(props: GameFrameProps): ReactNode {
  const { id, playing, reading, gauge, board, controls, ending, children } = props;
  const { game, move, restart } = playing;
  const t = useWords(gameWords);
  const confirm = useConfirm();
  const { best } = useBestScore(id);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = window.height - insets.top - insets.bottom - CHROME;
  const maxWidth = clamp(height, BOARD.least, BOARD.most);
  const [width, setWidth] = useState(Math.min(window.width - 32, maxWidth));
  const swiped = useRef(false);
  const hasKeys = useIsDesktop() && Platform.OS === 'web';
  useMoveKeys(move);

  async function askToRestart(): Promise<void> {
    const question = { title: t('restart.title'), message: t('restart.message') };
    const underWay = game.moves && (!ending || ending.onward);
    if (!underWay || (await confirm({ ...question, confirm: t('restart') }))) restart();
  }

  /** One move for each swipe, made as soon as its direction is clear. */
  function swipe({ dx, dy }: { dx: number; dy: number }): void {
    const direction = swipeMove(dx, dy);
    if (!direction || swiped.current) return;
    swiped.current = true;
    move(direction);
  }

  return (
    <Screen
      wide
      title={t(id)}
      actions={<IconButton icon="refresh" label={t('restart')} onPress={askToRestart} />}>
      <Stack.Screen options={NO_BACK_SWIPE} />
      <Panes>
        <View
          className="w-full gap-3 self-center"
          style={{ maxWidth }}
          onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}>
          <Readings
            of={[
              { label: t('score'), value: t('figure', { value: game.score }) },
              reading,
              { label: t('best'), value: t('figure', { value: best?.score ?? 0 }) },
            ]}
          />
          {gauge}
          <View>
            <GestureArea testID="board" onStart={() => (swiped.current = false)} onMove={swipe}>
              {board(width)}
            </GestureArea>
            {ending && <EndingCard id={id} run={game} onRestart={restart} {...ending} />}
          </View>
          <View className="flex-row gap-2">{controls}</View>
          {hasKeys && (
            <Txt kind="caption" className="text-center">
              {t('keys')}
            </Txt>
          )}
        </View>
        <Section title={t('rules')}>
          <View className="gap-3">{children}</View>
        </Section>
      </Panes>
    </Screen>
  );
}
