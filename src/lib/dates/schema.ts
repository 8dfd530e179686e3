/** The rules for days and times in stored data and requests. `day.ts` must load no zod. */
import { z } from 'zod';

import { isDay } from './day';

export const daySchema = z.string().refine(isDay, 'noSuchDay');

/** `21:00` */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'notATime');
