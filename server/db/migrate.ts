/** Applies db/migrations. Processes that start together wait for each other on an advisory lock. */
import path from 'node:path';

import { runner } from 'node-pg-migrate';

/** Gives the names of the migrations that were applied. */
export async function migrate(connectionString: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl: { connectionString, connectionTimeoutMillis: 10_000 },
    dir: path.join(__dirname, '../../db/migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return applied.map(({ name }) => name);
}
