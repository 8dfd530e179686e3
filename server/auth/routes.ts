/** Signing in by a mailed code, and signing out. */
import { requestCodeSchema, verifySchema } from '../../src/lib/api/account';
import { ensureAccount, readMe } from '../account/queries';
import { inheritSuspension } from '../account/suspension';
import { networkOf, perHour, returnUses } from '../http/limits';
import { route } from '../http/route';
import type { Parts } from '../parts';
import { announce } from '../push/notices';
import { randomToken } from '../secrets';
import { checkGuess, sendCode, spendCode } from './codes';
import { endSession, openSession } from './sessions';

// Only against floods. The limits that matter are in allowances.ts.
const SIGNING_IN = { access: 'public', limit: perHour(10_000), transaction: false } as const;

const networkHash = ({ hash }: Parts, ip: string | undefined): string =>
  hash(networkOf(ip)).toString('hex');

export const authRoutes = [
  route(
    'POST /auth/request-code',
    { ...SIGNING_IN, body: requestCodeSchema },
    ({ parts, body: { email, language }, request }) =>
      sendCode(parts, { email, network: networkHash(parts, request.ip) }, language)
  ),

  route(
    'POST /auth/verify',
    { ...SIGNING_IN, body: verifySchema },
    async ({ parts, body, now, request }) => {
      const network = networkHash(parts, request.ip);
      const guess = { ...body, network, attempt: body.attempt ?? randomToken() };
      const counted = await checkGuess(parts, guess);
      const { owed, ...signedIn } = await parts.db.transaction(async (db) => {
        const owed = await spendCode(db, parts.hash, guess);
        const uid = await ensureAccount(db, body.email, body.language, parts.hash);
        await inheritSuspension(db, uid, now);
        const token = randomToken();
        await openSession(db, uid, parts.hash(token), now);
        return { owed, token, user: await readMe(db, uid, now) };
      });
      await returnUses(parts, [...counted, ...owed]);
      return signedIn;
    }
  ),

  route('POST /auth/signout', { access: 'account' }, async ({ db, user }) => {
    await endSession(db, user.sessionId);
    await announce(db, user.uid, { type: 'signedOut', sessionId: user.sessionId });
  }),
];
