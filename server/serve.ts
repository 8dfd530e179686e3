/** Runs the app on a port, with its push channel, mail and housekeeping, until it is stopped. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { fillMailboxHashes } from './account/mailbox';
import { type AppOptions, createApp } from './app';
import { sweepExpired } from './db/sweep';
import { workMailQueue } from './mail/queue';
import type { Parts } from './parts';
import { openPushHub } from './push/hub';

const SWEEP_MS = 10 * 60_000;
const GRACE_MS = 15_000;
// Longer than a proxy keeps an idle connection, so it never sends on one that is being closed.
const KEEP_ALIVE_MS = 125_000;

export interface RunningServer {
  port: number;
  /** Lets the requests under way finish, then closes the database pool. */
  stop(): Promise<void>;
}

export async function serve(parts: Parts, options: AppOptions = {}): Promise<RunningServer> {
  const { settings, db, log, clock, hash } = parts;
  await fillMailboxHashes(db, hash);
  const server = createServer(
    { requestTimeout: 60_000, keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(parts, options)
  );
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const closePushHub = await openPushHub(parts, server);
  const stopMail = workMailQueue(parts);
  const sweeper = setInterval(() => {
    // A process of the release before may still be making accounts.
    Promise.all([sweepExpired(db, clock()), fillMailboxHashes(db, hash)]).catch((err: unknown) =>
      log.warn({ err }, 'sweep failed')
    );
  }, SWEEP_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(sweeper);
      // Node closes only the connections that are idle at the moment of `close`.
      const closer = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
      await Promise.all([once(server.close(), 'close'), closePushHub(), stopMail()]);
      clearInterval(closer);
      clearTimeout(deadline);
      await db.close();
    },
  };
}
