/** Linking with a partner. Every call answers with the caller's status. */
import { type Person, personRefSchema } from '../../src/lib/api/common';
import { confirmLinkSchema, linkSchema, type PartnerStatus } from '../../src/lib/api/partner';
import type { Db } from '../db/database';
import { perHour } from '../http/limits';
import { route } from '../http/route';
import { askToLink, confirmLink, declineLink, unlink } from './linking';
import { readStatus } from './queries';

const repeat = (call: { db: Db; user: Person; now: Date }): Promise<PartnerStatus> =>
  readStatus(call.db, call.user.uid, call.now);

export const partnerRoutes = [
  route('GET /partner', { access: 'account' }, ({ db, user, now }) =>
    readStatus(db, user.uid, now)
  ),

  route(
    'POST /partner/link',
    { access: 'account', body: linkSchema, limit: perHour(5), repeat },
    async ({ db, user, body, now }) => {
      await askToLink(db, user.uid, body.code, now);
      return readStatus(db, user.uid, now);
    }
  ),

  route(
    'POST /partner/confirm',
    { access: 'account', body: confirmLinkSchema, repeat },
    async ({ db, user, body, now }) => {
      await confirmLink(db, user.uid, body.uid, now);
      return readStatus(db, user.uid, now);
    }
  ),

  route(
    'POST /partner/decline',
    { access: 'account', body: personRefSchema, repeat },
    async ({ db, user, body, now }) => {
      await declineLink(db, user.uid, body.uid);
      return readStatus(db, user.uid, now);
    }
  ),

  route('DELETE /partner', { access: 'account', repeat }, async ({ db, user, now }) => {
    await unlink(db, user.uid, now);
    return readStatus(db, user.uid, now);
  }),
];
