/** How a write tells every server process about something that a connected user should hear. */
import type { PushMessage } from '../../src/lib/api/push';
import type { Db } from '../db/database';

export const NOTICE_CHANNEL = 'push';

export interface Notice {
  uid: string;
  /** `signedOut` without a session ends all of the user's connections. */
  event: PushMessage | { type: 'signedOut'; sessionId?: string };
}

/** PostgreSQL delivers the notice when the transaction commits, and never if it rolls back. */
export async function announce(db: Db, uid: string, event: Notice['event']): Promise<void> {
  const notice: Notice = { uid, event };
  await db.run('SELECT pg_notify($1, $2)', [NOTICE_CHANNEL, JSON.stringify(notice)]);
}
