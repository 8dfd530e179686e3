import { router } from 'expo-router';

import { useAppStore } from '@/hooks/use-store';
import { isUnderWay } from '@/lib/games/replay';
import type { GameId } from '@/lib/games/schema';
import { gameCleared } from '@/stores/slices/games';

/** Opens the game that is under way, or a new one in place of one that has ended. */
export function useOpenGame(): (game: GameId) => void {
  const { dispatch, getState } = useAppStore();
  return (game) => {
    const { playing } = getState().games;
    if (playing[game]?.moves && !isUnderWay(playing, game)) dispatch(gameCleared(game));
    router.push(`/games/${game}`);
  };
}
