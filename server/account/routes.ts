/** Reading, changing and deleting one's own account. */
import { isGivenName, isStaffName } from '../../src/lib/account/names';
import { changeMeSchema, deleteAccountSchema } from '../../src/lib/api/account';
import type { Caller } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { route } from '../http/route';
import { eraseLettersOf } from '../letters/delivery';
import { deleteCopiesOf } from '../moderation/cases';
import { unlink } from '../partner/linking';
import { rememberEarnings } from '../points/ledger';
import { deletePhotosOf, deleteWritingsOf } from '../posts/queries';
import { announce } from '../push/notices';
import { leaveEverySpace, tellOfNewName } from '../spaces/accounts';
import { changeMe, deleteUser, readMe } from './queries';
import { rememberSuspension } from './suspension';

/** A name stands on posts, so a suspended account may choose its first and no other. */
function checkNewName(user: Caller, name: string): void {
  if (user.suspended && !isGivenName(user.displayName)) throw new ApiError('suspended');
  if (!user.operator && isStaffName(name))
    throw new ApiError('invalid', { fields: { displayName: 'staffName' } });
}

export const accountRoutes = [
  route('GET /me', { access: 'account' }, ({ db, user, now }) => readMe(db, user.uid, now)),

  route(
    'PATCH /me',
    {
      access: 'account',
      body: changeMeSchema,
      repeat: ({ db, user, now }) => readMe(db, user.uid, now),
    },
    async ({ db, user, body, now }) => {
      if (body.displayName) checkNewName(user, body.displayName);
      await changeMe(db, user.uid, body, now);
      if (body.displayName) await tellOfNewName({ db, now }, user.uid);
      return readMe(db, user.uid, now);
    }
  ),

  route(
    'DELETE /account',
    { access: 'account', body: deleteAccountSchema },
    async ({ db, user, body, now }) => {
      await leaveEverySpace({ db, now }, user.uid);
      await unlink(db, user.uid, now);
      await eraseLettersOf(db, user.uid);
      // A photo can't be made anonymous, so it goes even where its post stays.
      await deletePhotosOf(db, user.uid);
      if (body.deletePosts) await deleteWritingsOf(db, user.uid);
      await deleteCopiesOf(db, user.uid);
      await rememberEarnings(db, user.uid, now);
      await rememberSuspension(db, user.uid, now);
      await deleteUser(db, user.uid);
      await announce(db, user.uid, { type: 'signedOut' });
    }
  ),
];
