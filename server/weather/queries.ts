/** SQL for the weather cache, which all server processes share. */
import { addMinutes } from 'date-fns/addMinutes';

import { type Weather, WEATHER_MINUTES } from '../../src/lib/api/weather';
import type { Db } from '../db/database';
import type { Reading } from './client';

const WEATHER = 'temp_c AS "tempC", condition, fetched_at AS "fetchedAt"';

export function findWeather(db: Db, cellHash: Buffer, now: Date): Promise<Weather | undefined> {
  return db.first(
    `SELECT ${WEATHER} FROM weather_readings WHERE cell_hash = $1 AND expires_at > $2`,
    [cellHash, now]
  );
}

export function keepWeather(
  db: Db,
  cellHash: Buffer,
  reading: Reading,
  now: Date
): Promise<Weather> {
  return db.one(
    `INSERT INTO weather_readings (cell_hash, temp_c, condition, fetched_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (cell_hash) DO UPDATE SET (temp_c, condition, fetched_at, expires_at) = ($2, $3, $4, $5)
     RETURNING ${WEATHER}`,
    [cellHash, reading.tempC, reading.condition, now, addMinutes(now, WEATHER_MINUTES)]
  );
}
