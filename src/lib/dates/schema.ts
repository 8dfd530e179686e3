/** The rules for days and times in stored data and requests. `day.ts` loads no Valibot. */
import * as v from 'valibot';

import { isDay } from './day';

export const daySchema = v.pipe(v.string(), v.check(isDay, 'noSuchDay'));

/** `21:00` */
export const timeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'notATime'));

/** `2025-05-06T12:00:00.000Z`. `v.isoTimestamp` also takes 30 February, and offsets. */
export const instantSchema = v.pipe(
  v.string(),
  v.regex(/^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?Z$/),
  v.check((text) => isDay(text.slice(0, 10)))
);
