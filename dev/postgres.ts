/** Makes and drops the databases of development and tests, beside the one at DATABASE_URL. */
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const USER = userInfo().username;
// Both let a role named after the user in without a password: Linux packages over their socket,
// Homebrew and Postgres.app over loopback.
const LOCAL_HOST = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
const LOCAL_URL = `postgresql://${encodeURIComponent(USER)}@${encodeURIComponent(LOCAL_HOST)}/postgres`;
const ADMIN_URL = process.env.DATABASE_URL || LOCAL_URL;

const ADVICE = `Start PostgreSQL 15 or later, with a role that may create databases:
  macOS           brew install postgresql@17 && brew services start postgresql@17
  Debian, Ubuntu  sudo apt install postgresql && sudo service postgresql start
                  sudo -u postgres createuser --createdb ${USER}
  elsewhere       set DATABASE_URL=postgresql://user:password@host:5432/postgres`;

export async function administer<Result>(
  work: (client: Client) => Promise<Result>
): Promise<Result> {
  const client = new Client({ connectionString: ADMIN_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (cause) {
    const which = ADMIN_URL === LOCAL_URL ? 'The local PostgreSQL' : 'PostgreSQL at DATABASE_URL';
    throw new Error(`${which} can't be used.\n${ADVICE}`, { cause });
  } finally {
    await client.end();
  }
}

export function databaseUrl(name: string): string {
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return url.href;
}

/** Makes the database unless it is there, and gives its address. */
export function ensureDatabase(name: string): Promise<string> {
  return administer(async (client) => {
    const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (found.rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`
      );
    }
    return databaseUrl(name);
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(async (client) => {
    // `WITH (FORCE)` is refused to an ordinary role whenever autovacuum happens to be connected.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name]
    );
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`);
  });
}
