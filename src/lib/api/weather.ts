/** The weather at a point. */
import { z } from 'zod';

import { coarsen } from '../map/point';

export const CONDITIONS = ['clear', 'cloud', 'fog', 'drizzle', 'rain', 'snow', 'thunder'] as const;
export type Condition = (typeof CONDITIONS)[number];

/** How long a reading counts as current. */
export const WEATHER_MINUTES = 15;

const degrees = (limit: number): z.ZodType<number, string> =>
  z
    .string()
    .regex(/^-?\d{1,3}(\.\d{1,20})?$/)
    .transform(Number)
    .pipe(z.number().min(-limit).max(limit));

export const weatherQuerySchema = z
  .object({ lat: degrees(90), lng: degrees(180) })
  .transform(coarsen);

/** The source may lack either value, but never both. */
export const weatherSchema = z.object({
  tempC: z.number().nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  fetchedAt: z.iso.datetime(),
});
export type Weather = z.infer<typeof weatherSchema>;

export interface WeatherReplies {
  'GET /weather': Weather;
}
