/** What browser tests run against: the production server and web build, on a throw-away database. */
import { showCaughtMail, startMailCatcher } from '../../dev/mail-catcher';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { runCommand, stopSignal } from '../../server/command';
import { spawnServer, testEnvironment } from '../server/process';
import { API_URL, STACK } from './stack';

runCommand(async () => {
  if (process.env.E2E_BASE_URL) throw new Error('E2E_BASE_URL names a server that already runs.');
  const stopped = stopSignal();
  const mail = await startMailCatcher();
  // Fails if another run holds the port, before that run's database can be dropped.
  await showCaughtMail(mail, STACK.mailPort);
  await dropDatabase(STACK.database);

  const server = await spawnServer({
    ...testEnvironment(await ensureDatabase(STACK.database), mail.url),
    PORT: STACK.port,
    PUBLIC_URL: API_URL,
    WEATHER_URL: process.env.WEATHER_URL,
  });
  server.child.stderr.pipe(process.stderr);
  console.log(`Serving ${API_URL}`);

  await Promise.race([stopped, server.exited]);
  const { status } = await server.stop();
  await dropDatabase(STACK.database);
  process.exit(status);
});
