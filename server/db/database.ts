/** The connection pool, and the few ways in which query modules run SQL on it. */
import { DatabaseError, Pool, type PoolClient, type QueryResult } from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '../http/errors';
import { textualTimes } from './times';

/** The pool or one transaction. `sql` is always fixed text, since each text is prepared once. */
export interface Db {
  rows<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  first<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** Throws `notFound` when there is no row. */
  one<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** Gives the number of rows that were changed or found. */
  run(sql: string, values?: unknown[]): Promise<number>;
}

export interface Database extends Db {
  /** `work` runs again if it loses a race with another transaction. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const CONNECTION_OPTIONS = {
  application_name: 'majung',
  // Compiling a query takes up to a second, and none here runs long enough to gain from it.
  options: '-c jit=off',
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  connectionTimeoutMillis: 10_000,
  statement_timeout: 10_000,
  query_timeout: 12_000,
  idle_in_transaction_session_timeout: 30_000,
};

const ATTEMPTS = 3;
// A deadlock, or a row that was deleted between being read and being referred to.
const LOST_RACE = ['40P01', '23503'];
// A broken connection, exhausted resources, a shutdown or time-out, and a demoted primary.
const OUTAGE = /^(08|53|57|25006)/;

function unavailable(cause: unknown): never {
  throw new ApiError('unavailable', { cause });
}

const statementNames = new Map<string, string>();

async function execute(client: PoolClient, text: string, values?: unknown[]): Promise<QueryResult> {
  if (values && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  try {
    return await client.query({ name: statementNames.get(text), text, values });
  } catch (error) {
    if (error instanceof DatabaseError && !OUTAGE.test(error.code ?? '')) throw error;
    return unavailable(error);
  }
}

function dbOver(query: (sql: string, values?: unknown[]) => Promise<QueryResult>): Db {
  return {
    rows: async (sql, values) => (await query(sql, values)).rows,
    first: async (sql, values) => (await query(sql, values)).rows[0],
    run: async (sql, values) => (await query(sql, values)).rowCount ?? 0,
    async one(sql, values) {
      const [row] = (await query(sql, values)).rows;
      if (!row) throw new ApiError('notFound');
      return row;
    },
  };
}

const isOutage = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'unavailable';

async function transact<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      await db.run('BEGIN');
      const result = await work(db);
      await db.run('COMMIT');
      return result;
    } catch (error) {
      if (isOutage(error)) throw error;
      await db.run('ROLLBACK');
      const lostRace = error instanceof DatabaseError && LOST_RACE.includes(error.code ?? '');
      if (!lostRace || attempt === ATTEMPTS) throw error;
    }
  }
}

export function openDatabase(connectionString: string, log: Logger): Database {
  const pool = new Pool({ ...CONNECTION_OPTIONS, connectionString, types: textualTimes });
  pool.on('error', (err) => log.warn({ err }, 'idle database connection lost'));
  // A borrowed connection reports its loss through its next query, but also emits it.
  pool.on('connect', (client) => client.on('error', () => {}));

  /** A connection that met an outage is closed, which also rolls its transaction back. */
  async function borrow<Result>(work: (client: PoolClient) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(unavailable);
    try {
      const result = await work(client);
      client.release();
      return result;
    } catch (error) {
      client.release(isOutage(error));
      throw error;
    }
  }

  return {
    ...dbOver((sql, values) => borrow((client) => execute(client, sql, values))),
    transaction: (work) => borrow((client) => transact(dbOver(execute.bind(null, client)), work)),
    close: () => pool.end(),
  };
}
