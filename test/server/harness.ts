/** A real server for one test file, with its own database and SMTP catcher. */
import { afterAll, afterEach, beforeAll, expect } from 'vitest';

import { startMailCatcher } from '../../dev/mail-catcher';
import { changeMe, ensureAccount, setOperator } from '../../server/account/queries';
import type { AppOptions } from '../../server/app';
import { openSession } from '../../server/auth/sessions';
import { migrate } from '../../server/db/migrate';
import { createLog } from '../../server/log';
import { connectParts, type Parts } from '../../server/parts';
import { randomToken } from '../../server/secrets';
import { serve } from '../../server/serve';
import { readSettings, settingsSchema } from '../../server/settings';
import { apiClient, freshEmail, signInByMail } from './client';
import { givePoints, throwAwayDatabase } from './database';
import { spawnServer, testEnvironment } from './process';

/** Runs with real time until it is set or advanced, and again after each test. */
function testClock() {
  let fixed: number | undefined;
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set: (time: string | Date) => void (fixed = new Date(time).getTime()),
    advance: (ms: number) => void (fixed = now().getTime() + ms),
    release: () => void (fixed = undefined),
  };
}

async function start(standIns: Partial<Parts>, options: AppOptions, cleanUps: (() => unknown)[]) {
  const database = await throwAwayDatabase();
  cleanUps.push(database.drop);
  await migrate(database.url);
  const mail = await startMailCatcher();
  cleanUps.push(mail.stop);

  const environment = testEnvironment(database.url, mail.url);
  const logs: string[] = [];
  const log = createLog({ write: (line) => logs.push(line) });
  const clock = testClock();
  const settings = readSettings(settingsSchema, environment);
  const parts = { ...connectParts(settings, log), clock: clock.now, ...standIns };
  const running = await serve(parts, options);
  cleanUps.push(running.stop);
  const url = `http://127.0.0.1:${running.port}`;
  const { db } = parts;

  /** A signed-in account that has accepted the terms, made without waiting for mail. */
  async function member({
    points = 0,
    operator = false,
    displayName = 'Member',
    email = freshEmail(),
  } = {}) {
    const token = randomToken();
    const uid = await db.transaction(async (tx) => {
      const id = await ensureAccount(tx, email, 'ko', parts.hash);
      await changeMe(tx, id, { displayName, termsAccepted: true }, clock.now());
      await openSession(tx, id, parts.hash(token), clock.now());
      if (points) await givePoints(tx, id, points);
      if (operator) await setOperator(tx, email, true);
      return id;
    });
    return { ...apiClient(url, token), token, uid, email };
  }

  return {
    url,
    db,
    parts,
    database,
    environment,
    mail,
    clock,
    logs,
    guest: apiClient(url),
    /** Signs in as the app does, by a code that is really mailed. */
    signIn: (email = freshEmail()) => signInByMail(url, email, mail.codeFor),

    member,
    members: (count: number, options = {}) =>
      Promise.all(Array.from({ length: count }, () => member(options))),

    /** Another server on the same database, as a real process. Tokens work on both. */
    async spawn(extraSettings = {}) {
      const other = await spawnServer({ ...environment, ...extraSettings });
      cleanUps.push(() => other.stop('SIGKILL'));
      return other;
    },
  };
}

/** Call at the top of a test file. The result is filled in before the first test. */
export function testServer(standIns: Partial<Parts> = {}, options: AppOptions = {}) {
  const server = {} as Awaited<ReturnType<typeof start>>;
  const cleanUps: (() => unknown)[] = [];
  beforeAll(async () => void Object.assign(server, await start(standIns, options, cleanUps)));
  afterEach(({ task }) => {
    server.clock.release();
    if (task.result?.state !== 'fail') return;
    for (const line of server.logs) if (line.includes('"err"')) console.error(line);
  });
  afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });
  return server;
}

/** `expect`, for what comes true a little later. */
export const eventually = (read: () => unknown) =>
  expect.poll(read, { timeout: 20_000, interval: 20 });
