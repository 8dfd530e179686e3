/** Linking with a partner. Every call answers with the caller's status. */
import { personRefSchema } from '../../src/lib/api/common';
import { confirmLinkSchema, linkSchema } from '../../src/lib/api/partner';
import { perHour } from '../http/limits';
import { route } from '../http/route';
import { askToLink, confirmLink, declineLink, unlink } from './linking';
import { readStatus } from './queries';

export const partnerRoutes = [
  route('GET /partner', { access: 'account' }, ({ db, user, now }) =>
    readStatus(db, user.uid, now)
  ),

  route(
    'POST /partner/link',
    { access: 'member', body: linkSchema, limit: perHour(5) },
    async ({ db, user, body, now }) => {
      await askToLink(db, user.uid, body.code, now);
      return readStatus(db, user.uid, now);
    }
  ),

  route(
    'POST /partner/confirm',
    { access: 'member', body: confirmLinkSchema },
    async ({ db, user, body, now }) => {
      await confirmLink(db, user.uid, body.uid, now);
      return readStatus(db, user.uid, now);
    }
  ),

  route(
    'POST /partner/decline',
    { access: 'account', body: personRefSchema },
    async ({ db, user, body, now }) => {
      await declineLink(db, user.uid, body.uid);
      return readStatus(db, user.uid, now);
    }
  ),

  route('DELETE /partner', { access: 'account' }, async ({ db, user, now }) => {
    await unlink(db, user.uid);
    return readStatus(db, user.uid, now);
  }),
];
