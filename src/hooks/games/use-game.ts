/** The game in progress. Every move is stored, so it outlasts the screen and the app. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { useState } from 'react';

import { type Motion, useMotion } from '@/hooks/use-motion';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { type DigGame, type DigStep, playDig, startDig } from '@/lib/games/dig';
import { mergeStatus, type MergeStep, playMerge, startMerge } from '@/lib/games/merge';
import { REPLAYS } from '@/lib/games/replay';
import type { Games, MergeGame, Move, Run } from '@/lib/games/schema';
import { digPlayed, mergePlayed } from '@/stores/slices/games';

interface Rules<Game, Step> {
  start(seed: number): Game;
  play(game: Game, move: Move): Step | undefined;
  resume(playing: Games['playing']): Game | undefined;
  played(game: Game): UnknownAction;
  motionMs: number;
}

export interface Playing<Game, Step> {
  game: Game;
  /** The move that led to `game`, if it was made on this screen. */
  motion: Motion<Step> | undefined;
  move(move: Move): void;
  restart(): void;
}

const newSeed = (): number => Math.floor(Math.random() * 2 ** 32);

function useGame<Game extends Run, Step extends { game: Game }>(
  rules: Rules<Game, Step>
): Playing<Game, Step> {
  const store = useAppStore();
  const [first] = useState(() => rules.start(newSeed()));
  const game = rules.resume(useAppSelector((state) => state.games.playing)) ?? first;
  const [motion, animate] = useMotion<Step>(rules.motionMs);
  const reached = motion?.event.game;

  return {
    game,
    motion: reached?.seed === game.seed && reached.moves === game.moves ? motion : undefined,
    move(move) {
      // From the store, since a second move can come before the first is drawn.
      const step = rules.play(rules.resume(store.getState().games.playing) ?? first, move);
      if (!step) return;
      animate(step);
      store.dispatch(rules.played(step.game));
    },
    restart: () => void store.dispatch(rules.played(rules.start(newSeed()))),
  };
}

const DIG: Rules<DigGame, DigStep> = {
  start: startDig,
  play: playDig,
  resume: ({ dig }) => dig && REPLAYS.dig(dig),
  played: digPlayed,
  motionMs: 700,
};

const MERGE: Rules<MergeGame, MergeStep> = {
  start: startMerge,
  play: (game, move) => (mergeStatus(game) === 'playing' ? playMerge(game, move) : undefined),
  resume: (playing) => playing['2048'],
  played: mergePlayed,
  motionMs: 260,
};

export const useDigGame = (): Playing<DigGame, DigStep> => useGame(DIG);
export const useMergeGame = (): Playing<MergeGame, MergeStep> => useGame(MERGE);
