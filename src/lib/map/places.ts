/** The map's pins as they are stored. A pin's last weather would hint at where it is, so it stays with the pin. */
import * as v from 'valibot';

import { weatherSchema } from '../api/weather';

const pinSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  weather: v.optional(weatherSchema),
});
export type Pin = v.InferOutput<typeof pinSchema>;

export const placesSchema = v.object({
  units: v.array(v.object({ ...pinSchema.entries, soldierId: v.string() })),
  /** The user's pin. One placed by hand stays until the user asks for the device's position. */
  own: v.nullable(v.object({ ...pinSchema.entries, byHand: v.boolean() })),
});
export type Places = v.InferOutput<typeof placesSchema>;

/** The two ends of the line. */
export const ENDS = ['own', 'unit'] as const;
export type End = (typeof ENDS)[number];
