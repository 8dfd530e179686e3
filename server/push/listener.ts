/** One connection that LISTENs for notices, and connects again whenever it is lost. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { CONNECTION_OPTIONS } from '../db/database';
import type { Parts } from '../parts';
import { type Notice, NOTICE_CHANNEL } from './notices';

const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 5_000;

export interface NoticeReceiver {
  deliver(notice: Notice): void;
  /** While false, notices are missed. */
  setListening(listening: boolean): void;
}

/** Resolves once `signal` has stopped it. */
export async function listenForNotices(
  { settings, log }: Parts,
  receiver: NoticeReceiver,
  signal: AbortSignal
): Promise<void> {
  let delay = FIRST_RETRY_MS;
  while (!signal.aborted) {
    const client = new Client({ ...CONNECTION_OPTIONS, connectionString: settings.DATABASE_URL });
    // A lost connection emits more errors than the one that is awaited below.
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && receiver.deliver(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTICE_CHANNEL}`);
      delay = FIRST_RETRY_MS;
      receiver.setListening(true);
      await once(client, 'end', { signal });
    } catch (err) {
      if (!signal.aborted) log.warn({ err }, 'not listening for push notices');
    }
    receiver.setListening(false);
    await client.end();
    await sleep(delay, undefined, { signal }).catch(() => {});
    delay = Math.min(delay * 2, LONGEST_RETRY_MS);
  }
}
