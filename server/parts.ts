/** Everything that the server needs from outside. An entry point hands these in. */
import type { Logger } from 'pino';

import { type Database, openDatabase } from './db/database';
import { type Mailer, smtpMailer } from './mail/mailer';
import { type KeyedHash, keyedHash } from './secrets';
import type { Settings } from './settings';
import { type WeatherClient, weatherClient } from './weather/client';

export interface Parts {
  db: Database;
  mailer: Mailer;
  weather: WeatherClient;
  clock: () => Date;
  log: Logger;
  hash: KeyedHash;
  settings: Settings;
}

export function connectParts(settings: Settings, log: Logger): Parts {
  const clock = (): Date => new Date();
  return {
    db: openDatabase(settings.DATABASE_URL, log),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    weather: weatherClient(settings.WEATHER_URL, clock),
    clock,
    log,
    hash: keyedHash(settings.AUTH_SECRET),
    settings,
  };
}
