/** The production server: `npm start`. */
import { runCommand, stopSignal } from './command';
import { migrate } from './db/migrate';
import { createLog } from './log';
import { connectParts } from './parts';
import { serve } from './serve';
import { readSettings, settingsSchema } from './settings';

runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const log = createLog();
  const migrations = await migrate(settings.DATABASE_URL).catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL could not be reached or migrated.', { cause });
  });
  const stopped = stopSignal();
  const server = await serve(connectParts(settings, log));
  log.info({ port: server.port, migrations }, 'listening');

  await stopped;
  await server.stop();
  log.info('stopped');
});
