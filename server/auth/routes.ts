/** Signing in by a mailed code, and signing out. */
import { requestCodeSchema, verifySchema } from '../../src/lib/api/account';
import { ensureAccount, readMe } from '../account/queries';
import { inheritSuspension } from '../account/suspension';
import { perHour } from '../http/limits';
import { route } from '../http/route';
import { announce } from '../push/notices';
import { randomToken } from '../secrets';
import { countTry, sendCode, spendCode } from './codes';
import { endSession, openSession } from './sessions';

// The limits for a network are wide, because a mobile carrier puts many phones behind one address.
export const authRoutes = [
  route(
    'POST /auth/request-code',
    { access: 'public', body: requestCodeSchema, limit: perHour(60), transaction: false },
    ({ parts, body }) => sendCode(parts, body.email, body.language)
  ),

  route(
    'POST /auth/verify',
    { access: 'public', body: verifySchema, limit: perHour(200), transaction: false },
    async ({ parts, body, now }) => {
      await countTry(parts, body.email);
      return parts.db.transaction(async (db) => {
        await spendCode(db, parts.hash, body.email, body.code);
        const uid = await ensureAccount(db, body.email, body.language, parts.hash);
        await inheritSuspension(db, uid, now);
        const token = randomToken();
        await openSession(db, uid, parts.hash(token), now);
        return { token, user: await readMe(db, uid, now) };
      });
    }
  ),

  route('POST /auth/signout', { access: 'account' }, async ({ db, user }) => {
    await endSession(db, user.sessionId);
    await announce(db, user.uid, { type: 'signedOut', sessionId: user.sessionId });
  }),
];
