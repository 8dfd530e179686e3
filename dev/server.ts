/**
 * The API for `npm run dev`: the real server on a seeded database of its own, with mail caught
 * locally. `--lan` opens it to phones on the same network, and `--fresh` starts the data anew.
 */
import cors from 'cors';
import * as v from 'valibot';

import { runCommand, stopSignal } from '../server/command';
import { migrate } from '../server/db/migrate';
import { createLog } from '../server/log';
import { connectParts } from '../server/parts';
import { serve } from '../server/serve';
import { readSettings, settingsSchema } from '../server/settings';
import { fakeWeather } from '../test/fakes/weather';
import { DEV_API_PORT, DEV_DATABASE, DEV_MAIL_PORT, lanAddresses } from './addresses';
import { type CaughtMail, showCaughtMail, startMailCatcher } from './mail-catcher';
import { dropDatabase, ensureDatabase } from './postgres';
import { seed, TEST_LOGINS } from './seed';

function printMail({ to, code, subject, text }: CaughtMail): void {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}\n${text}`);
}

runCommand(async () => {
  const lan = process.argv.includes('--lan');
  const hosts = [...(lan ? lanAddresses() : []), 'localhost', '127.0.0.1'];

  if (process.argv.includes('--fresh')) await dropDatabase(DEV_DATABASE);
  const databaseUrl = await ensureDatabase(DEV_DATABASE);
  await migrate(databaseUrl);
  const mail = await startMailCatcher({ onMail: printMail });
  await showCaughtMail(mail, DEV_MAIL_PORT);

  const publicUrl = `http://${hosts[0]}:${DEV_API_PORT}`;
  const parts = connectParts(
    {
      ...readSettings(v.pick(settingsSchema, ['WEATHER_URL', 'TRUST_PROXY']), process.env),
      DATABASE_URL: databaseUrl,
      SMTP_URL: mail.url,
      MAIL_FROM: 'Majung <no-reply@majung.example>',
      AUTH_SECRET: 'a secret that only development ever uses',
      PUBLIC_URL: publicUrl,
      PORT: DEV_API_PORT,
      HOST: lan ? '0.0.0.0' : '127.0.0.1',
    },
    createLog().child({}, { level: 'warn' })
  );
  const inventsWeather = !parts.settings.WEATHER_URL;
  if (inventsWeather) parts.weather = fakeWeather();
  await parts.db.transaction((db) => seed(db, parts.clock(), parts.hash));

  // In development the app comes from Metro, on another port of this machine.
  const allowMetro = cors({
    origin: (origin, done) => done(null, hosts.includes(URL.parse(origin ?? '')?.hostname ?? '')),
    maxAge: 600,
  });
  const server = await serve(parts, { before: [allowMetro] });
  console.log(`API          ${publicUrl}`);
  console.log(
    `Caught mail  http://localhost:${DEV_MAIL_PORT} (sign-in codes are printed here too)`
  );
  console.log(`Test logins  ${TEST_LOGINS.join(', ')}`);
  if (inventsWeather) console.log('Weather      invented, since WEATHER_URL is not set');

  await stopSignal();
  await server.stop();
  process.exit();
});
