/** Registering a device for push. */
import { pushRegistrationSchema } from '../../src/lib/api/push';
import { keepPushToken } from '../auth/sessions';
import { route } from '../http/route';

export const pushRoutes = [
  route('PUT /push', { access: 'account', body: pushRegistrationSchema }, ({ db, user, body }) =>
    keepPushToken(db, user.sessionId, body.token)
  ),
];
