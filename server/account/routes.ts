/** Reading, changing and deleting one's own account. */
import { changeMeSchema, deleteAccountSchema } from '../../src/lib/api/account';
import { route } from '../http/route';
import { unlink } from '../partner/linking';
import { deletePhotosOf, deleteWritingsOf } from '../posts/queries';
import { announce } from '../push/notices';
import { changeMe, deleteUser, readMe } from './queries';

export const accountRoutes = [
  route('GET /me', { access: 'account' }, ({ db, user, now }) => readMe(db, user.uid, now)),

  route(
    'PATCH /me',
    { access: 'member', body: changeMeSchema },
    async ({ db, user, body, now }) => {
      await changeMe(db, user.uid, body, now);
      return readMe(db, user.uid, now);
    }
  ),

  route(
    'DELETE /account',
    { access: 'account', body: deleteAccountSchema },
    async ({ db, user, body }) => {
      await unlink(db, user.uid);
      // A photo can't be made anonymous, so it goes even where its post stays.
      await deletePhotosOf(db, user.uid);
      if (body.deletePosts) await deleteWritingsOf(db, user.uid);
      await deleteUser(db, user.uid);
      await announce(db, user.uid, { type: 'signedOut' });
    }
  ),
];
