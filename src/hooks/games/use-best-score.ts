import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import { notify } from '@/hooks/notify';
import { useSend } from '@/hooks/use-online';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Best, GameId } from '@/lib/games/schema';
import { gameWords } from '@/locales/games';
import { usePostScoreMutation } from '@/stores/api/scores';
import { scorePosted } from '@/stores/slices/games';

/** This device's best run of a game. `post` puts it on the leaderboard, after signing in if need be. */
export function useBestScore(game: GameId): { best?: Best; post(): unknown } {
  const t = useWords(gameWords);
  const dispatch = useAppDispatch();
  const best = useAppSelector((state) => state.games.best[game]);
  const send = useSend();
  const [postScore] = usePostScoreMutation();

  const post = useSignInFirst(`score/${game}`, async () => {
    if (!best) return;
    const { seed, moves, score } = best;
    const own = (await send(postScore({ game, seed, moves, score })))?.data;
    if (!own) return;
    dispatch(scorePosted({ game, score, at: new Date().toISOString() }));
    notify(t(own.score > score ? 'post.beaten' : 'post.done', { place: own.place }));
  });

  return { best, post };
}
