/**
 * Declares one API call. Every request passes the same steps in the same order: access, rate
 * limit, validation and then the handler, which for a write runs in a transaction with the
 * caller's row locked and its idempotency key honoured.
 */
import type { Request, RequestHandler, Response } from 'express';
import type * as v from 'valibot';

import { IDEMPOTENCY_HEADER, idempotencyKeySchema } from '../../src/lib/api/common';
import type { Replies } from '../../src/lib/api/replies';
import { lockUser } from '../account/lock';
import type { Caller } from '../auth/sessions';
import type { Db } from '../db/database';
import type { Parts } from '../parts';
import { type Access, admit, type CallerAt } from './access';
import { ApiError } from './errors';
import { once, type Receipt, type Write } from './idempotency';
import { type BodyReader, check, readJson } from './input';
import { countUse, type Limit, networkOf, perMinute } from './limits';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Rules<Level extends Access, Body, Query, Params> {
  access: Level;
  body?: v.GenericSchema<unknown, Body>;
  query?: v.GenericSchema<unknown, Query>;
  params?: v.GenericSchema<unknown, Params>;
  /** For each user, or each network when signed out. Refused calls count too. */
  limit?: Limit;
  /** The default is 200, or 204 when the handler returns nothing. */
  status?: number;
  /** For a body that is not JSON. */
  readBody?: BodyReader;
  /** False for a write that opens its own transactions. It then ignores idempotency keys. */
  transaction?: false;
  /** Its idempotency key lasts as long as the account. */
  lastingKey?: true;
}

interface Call<User, Body, Query, Params> {
  /** In a write, the transaction. Using `parts.db` beside it can exhaust the pool. */
  db: Db;
  user: User;
  body: Body;
  query: Query;
  params: Params;
  now: Date;
  parts: Parts;
  request: Request;
}

export interface Route {
  name: string;
  method: Lowercase<Method>;
  path: string;
  access: Access;
  bodySchema?: v.GenericSchema;
  handler(parts: Parts): RequestHandler;
}

/** What a GET handler returns for an answer that is not JSON. */
export class Content {
  constructor(
    readonly type: string,
    readonly body: string | Buffer,
    readonly options: { status?: number; headers?: Record<string, string> } = {}
  ) {}
}

const WRITE_LIMIT = perMinute(120);

function write(
  { parts, request, user, now }: Omit<Call<Caller | null, unknown, unknown, unknown>, 'db'>,
  input: unknown,
  work: Write,
  lasting?: boolean
): Promise<unknown> {
  const sent = request.get(IDEMPOTENCY_HEADER);
  const key = sent && check(idempotencyKeySchema, sent, IDEMPOTENCY_HEADER);
  return parts.db.transaction(async (db) => {
    if (user && !(await lockUser(db, user.uid))) throw new ApiError('signedOut');
    if (!user || !key) return work.run(db);
    const requestHash = parts.hash(JSON.stringify(input));
    return once(db, { uid: user.uid, key, requestHash, now, lasting }, work);
  });
}

function send(response: Response, answer: unknown, status = 200): void {
  response.setHeader('Cache-Control', 'no-store');
  if (answer instanceof Content) {
    const { type, body, options } = answer;
    response
      .status(options.status ?? status)
      .type(type)
      .set(options.headers ?? {})
      .send(body);
  } else if (answer === undefined) response.status(204).end();
  else response.status(status).json(answer);
}

/** A call that `Replies` does not list can answer only with `Content`. */
type Answer<Name> = Name extends keyof Replies
  ? Replies[Name] extends null
    ? void
    : Replies[Name]
  : Content;

/**
 * How a write answers when its key comes again: by reading the present state, or with `rerun` by
 * running once more, where that does no harm.
 */
type Repeat<Context, Reply> =
  'rerun' | ((call: Context, receipt: Receipt<Reply>) => Reply | Promise<Reply>);

/** Every write that honours a key and has an answer must say. */
type RepeatRule<Name, Context> = Name extends `GET ${string}`
  ? unknown
  : [Answer<Name>] extends [void]
    ? unknown
    : { transaction: false } | { repeat: Repeat<Context, Answer<Name>> };

export function route<
  Name extends `${Method} /${string}`,
  Level extends Access,
  Body = undefined,
  Query = undefined,
  Params = undefined,
>(
  name: Name,
  rules: Rules<Level, Body, Query, Params> &
    NoInfer<RepeatRule<Name, Call<CallerAt[Level], Body, Query, Params>>>,
  handle: (
    call: Call<CallerAt[Level], Body, Query, Params>
  ) => NoInfer<Answer<Name> | Promise<Answer<Name>>>
): Route {
  const [method, path] = name.split(' ') as [Method, string];
  const limit = rules.limit ?? (method === 'GET' ? undefined : WRITE_LIMIT);
  const inTransaction = method !== 'GET' && rules.transaction !== false;

  async function answer(parts: Parts, request: Request, response: Response): Promise<unknown> {
    const user = (await admit(parts, rules.access, request)) as CallerAt[Level];
    if (limit) await countUse(parts, { ...limit, name }, user?.uid ?? networkOf(request.ip));

    const params = (rules.params && check(rules.params, request.params, 'path')) as Params;
    const query = (rules.query && check(rules.query, request.query, 'query')) as Query;
    if (rules.body) await (rules.readBody ?? readJson)(request, response);
    const body = (rules.body && check(rules.body, request.body ?? {}, 'body')) as Body;

    const call = { user, body, query, params, now: parts.clock(), parts, request };
    const { repeat } = rules as { repeat?: Repeat<Parameters<typeof handle>[0], unknown> };
    const again = repeat === 'rerun' ? handle : repeat;
    const work: Write = {
      run: (db) => handle({ ...call, db }),
      repeat: (db, receipt) => again?.({ ...call, db }, receipt),
    };
    return inTransaction
      ? write(call, [name, params, query, body], work, rules.lastingKey)
      : work.run(parts.db);
  }

  return {
    name,
    method: method.toLowerCase() as Lowercase<Method>,
    path,
    access: rules.access,
    bodySchema: rules.body,
    handler: (parts) => async (request, response) =>
      send(response, await answer(parts, request, response), rules.status),
  };
}
