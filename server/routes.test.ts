/** What holds for every route, including those added later. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as v from 'valibot';
import { beforeAll, describe, expect, test } from 'vitest';

import { errorBodySchema } from '../src/lib/api/errors';
import { IMAGE_MAX_BYTES } from '../src/lib/api/images';
import { SYNC_MAX_BYTES } from '../src/lib/api/spaces';
import { apiClient } from '../test/server/client';
import { testServer } from '../test/server/harness';
import { JSON_MAX_BYTES } from './http/input';
import { routes } from './routes';

const server = testServer();

let member, suspended, operator;
beforeAll(async () => {
  [member, suspended] = await server.members(2);
  operator = await server.member({ operator: true });
  await operator.put(`/operator/suspensions/${suspended.uid}`);
});

const ODD_VALUES = [null, true, -1, 1e99, 0.5, '', '\0', '9'.repeat(30), [[]], { a: {} }];
const ODD_TEXTS = ['%00', '%E0%A4%A', '-1', '9'.repeat(30), `'`];

function expectRefusal({ status, body }, expected) {
  expect(v.parse(errorBodySchema, body).error.code).toMatch(expected);
  expect(Math.floor(status / 100)).toBe(4);
}

describe.each(routes)('$name', ({ name, method, path, access, bodySchema }) => {
  const plainPath = path
    .replace(/:uid|(?<=(spaces|conversations)\/):id/g, randomUUID())
    .replace(/:\w+/g, '999');
  const call = (client, body?, at = plainPath) => client.call(method.toUpperCase(), at, body);

  test('is described in docs/api.md with its level of access', () => {
    const row = readFileSync('docs/api.md', 'utf8')
      .split('\n')
      .find((line) => line.startsWith(`| \`${name}\``));
    expect(row).toContain(`| ${access} `);
    expect(access === 'operator').toBe(path.startsWith('/operator/'));
  });

  if (access !== 'public') {
    test('refuses callers without that access', async () => {
      expectRefusal(await call(apiClient(server.url, 'unknown')), 'signedOut');
      if (access !== 'optional') expectRefusal(await call(server.guest), 'signedOut');
      if (access === 'member') expectRefusal(await call(suspended), 'suspended');
      if (access === 'operator') expectRefusal(await call(member), 'forbidden');
    });
  }

  if (bodySchema) {
    test('refuses a malformed or oversized body', async () => {
      for (const body of ['{"text": ', 'null', '[]', '"text"', Buffer.from([0xff, 0xfe, 0])]) {
        expectRefusal(await call(operator, body), /malformed|invalid|badImage/);
      }
      const json = path.startsWith('/sync') ? SYNC_MAX_BYTES : JSON_MAX_BYTES;
      const limit = ['/images', '/letter-photos'].includes(path) ? IMAGE_MAX_BYTES : json;
      // Another caller, since the refusals above use up the tightest rate limit.
      const caller = await server.member({ operator: true });
      expectRefusal(await call(caller, Buffer.alloc(limit + 1, ' ')), 'tooLarge');
    });

    test('never fails on fields of the wrong kind', async () => {
      const caller = await server.member({ operator: true });
      const fields = Object.keys(bodySchema.entries ?? {});
      for (const value of ODD_VALUES) {
        const { status } = await call(
          caller,
          Object.fromEntries(fields.map((field) => [field, value]))
        );
        expect(status, JSON.stringify(value)).toBeLessThan(500);
      }
    });
  }

  if (method === 'get' || path.includes(':')) {
    test('never fails on an odd path or query', async () => {
      const odd = ODD_TEXTS.map((text) => `${path.replace(/:\w+/g, text)}?cursor=${text}`);
      for (const at of [plainPath, `${plainPath}?cursor=1&cursor=2`, ...odd]) {
        expect((await call(operator, undefined, at)).status, at).toBeLessThan(500);
      }
    });
  }
});

test('an unknown call and a bad idempotency key are refused in the same shape', async () => {
  expectRefusal(await member.post('/nowhere'), 'notFound');
  expectRefusal(
    await member.post('/posts', { text: 'Hi' }, { 'Idempotency-Key': 'k'.repeat(129) }),
    'invalid'
  );
});

test.each(['UTC', 'Asia/Seoul'])('instants read alike from a database set to %s', async (zone) => {
  const instants = ['05', '05.1', '05.12', '05.123', '59.999999'].map(
    (end) => `2027-01-07T23:04:${end}Z`
  );
  const rows = await server.db.transaction(async (db) => {
    await db.run(`SET LOCAL TIME ZONE '${zone}'`);
    return db.rows('SELECT unnest($1::timestamptz[]) AS at', [instants]);
  });
  expect(rows).toEqual(instants.map((at) => ({ at: new Date(at).toISOString() })));
});
