import { useConfirm } from '@/hooks/use-confirm';
import { useSend } from '@/hooks/use-online';
import { type Remote, useRemote } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import type { Leaderboard } from '@/lib/api/scores';
import type { GameId } from '@/lib/games/schema';
import { gameWords } from '@/locales/games';
import { useLeaderboardQuery, useWithdrawScoreMutation } from '@/stores/api/scores';

/** A game's board, and the way to take one's own score off it. */
export function useLeaderboard(game: GameId): {
  remote: Remote<Leaderboard>;
  withdraw(): Promise<void>;
} {
  const t = useWords(gameWords);
  const confirm = useConfirm();
  const send = useSend();
  const remote = useRemote(useLeaderboardQuery(game), `scores/${game}`);
  const [withdrawScore] = useWithdrawScoreMutation();

  async function withdraw(): Promise<void> {
    const question = { title: t('withdraw.title'), message: t('withdraw.message') };
    if (await confirm({ ...question, confirm: t('withdraw.confirm'), destructive: true })) {
      await send(withdrawScore(game));
    }
  }

  return { remote, withdraw };
}
