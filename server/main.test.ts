/** The production entry point, run as real processes. */
import { readdirSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../test/server/client';
import { throwAwayDatabase, waitingForLocks } from '../test/server/database';
import { eventually } from '../test/server/harness';
import { spawnScript, spawnServer, testEnvironment } from '../test/server/process';
import { openDatabase } from './db/database';
import { createLog } from './log';
import { readSettings, settingsSchema } from './settings';

// No test here sends mail or opens this database.
const SETTINGS = testEnvironment('postgresql://db.invalid/majung', 'smtp://mail.invalid');

test('it names every setting that is missing or wrong, but no value', async () => {
  const { status, errors } = await spawnScript('server/main.ts', {
    AUTH_SECRET: 'too-short',
    PORT: 'eighty',
    SMTP_URL: ' ',
  }).exited;
  expect(status).toBe(1);
  expect(errors.trim().split('\n')).toEqual([
    'DATABASE_URL is missing',
    'SMTP_URL is missing',
    'MAIL_FROM is missing',
    'AUTH_SECRET must be at least 32 characters (openssl rand -hex 32)',
    'PUBLIC_URL is missing',
    'PORT must be a number from 0 to 65535',
  ]);
});

test.each([
  ['DATABASE_URL', 'mysql://db.invalid/majung'],
  ['SMTP_URL', 'mail.invalid:587'],
  ['MAIL_FROM', 'Majung'],
  ['PUBLIC_URL', 'http://majung.example'],
  ['PUBLIC_URL', 'https://majung.example/app'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['WEATHER_URL', 'weather.invalid'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings(settingsSchema, { ...SETTINGS, [name]: value })).toThrow(
    new RegExp(`^${name} must`)
  );
});

test('a slash after PUBLIC_URL is dropped', () => {
  const settings = readSettings(settingsSchema, {
    ...SETTINGS,
    PUBLIC_URL: 'https://Majung.example/',
  });
  expect(settings.PUBLIC_URL).toBe('https://majung.example');
});

test('two servers start on an empty database at once, and one that is stopped finishes its request', async () => {
  const database = await throwAwayDatabase();
  const db = openDatabase(database.url, createLog());
  onTestFinished(() => db.close().then(database.drop));
  const [first, second] = await Promise.all(
    [1, 2].map(() => spawnServer({ ...SETTINGS, DATABASE_URL: database.url }))
  );
  onTestFinished(() => void [first, second].map((server) => server.stop('SIGKILL')));
  expect(await db.run('SELECT FROM migrations')).toBe(readdirSync('db/migrations').length);

  let slowAnswer;
  await db.transaction(async (tx) => {
    await tx.run('LOCK TABLE posts');
    slowAnswer = apiClient(first.url).get('/posts');
    await eventually(() => waitingForLocks(db)).toBe(1);
    first.child.kill('SIGTERM');
    await eventually(() => fetch(`${first.url}/health`).catch(() => 'refused')).toBe('refused');
  });
  expect((await slowAnswer).status).toBe(200);
  expect(await first.exited).toEqual({ status: 0, errors: '' });
  expect((await apiClient(second.url).get('/health')).status).toBe(200);
});
