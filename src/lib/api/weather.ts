/** The weather at a point. */
import * as v from 'valibot';

import { instantSchema } from '../dates/schema';
import { coarsen } from '../map/point';
import { finiteSchema } from '../schemas';

export const CONDITIONS = ['clear', 'cloud', 'fog', 'drizzle', 'rain', 'snow', 'thunder'] as const;
export type Condition = (typeof CONDITIONS)[number];

/** How long a reading counts as current. */
export const WEATHER_MINUTES = 15;

const degrees = (limit: number): v.GenericSchema<string, number> =>
  v.pipe(
    v.string(),
    v.regex(/^-?\d{1,3}(\.\d{1,20})?$/),
    v.transform(Number),
    v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit))
  );

export const weatherQuerySchema = v.pipe(
  v.object({ lat: degrees(90), lng: degrees(180) }),
  v.transform(coarsen)
);

/** The source may lack either value, but never both. */
export const weatherSchema = v.object({
  tempC: v.nullable(finiteSchema),
  condition: v.nullable(v.picklist(CONDITIONS)),
  fetchedAt: instantSchema,
});
export type Weather = v.InferOutput<typeof weatherSchema>;

export interface WeatherReplies {
  'GET /weather': Weather;
}
