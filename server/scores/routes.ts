/** Anyone reads a leaderboard. Members post a score to it, or take theirs off. */
import { gameParamsSchema, newScoreSchema } from '../../src/lib/api/scores';
import { REPLAYS } from '../../src/lib/games/replay';
import { ApiError } from '../http/errors';
import { perHour } from '../http/limits';
import { route } from '../http/route';
import { deleteScore, findPlacing, readLeaderboard, saveScore } from './queries';

export const scoreRoutes = [
  route(
    'GET /scores/:game',
    { access: 'optional', params: gameParamsSchema },
    ({ db, user, params }) => readLeaderboard(db, params.game, user?.uid)
  ),

  route(
    'POST /scores',
    { access: 'member', body: newScoreSchema, limit: perHour(30), repeat: 'rerun' },
    async ({ db, user, body, now }) => {
      const earned = REPLAYS[body.game](body)?.score;
      if (!earned || earned !== body.score) throw new ApiError('impossibleScore');
      await saveScore(db, user.uid, body, now);
      return (await findPlacing(db, body.game, user.uid))!;
    }
  ),

  route(
    'DELETE /scores/:game',
    { access: 'account', params: gameParamsSchema },
    ({ db, user, params }) => deleteScore(db, user.uid, params.game)
  ),
];
