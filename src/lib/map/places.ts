/** The map's pins as they are stored. A pin's last weather would hint at where it is, so it stays with the pin. */
import { z } from 'zod';

import { weatherSchema } from '../api/weather';

const pinSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  weather: weatherSchema.optional(),
});
export type Pin = z.infer<typeof pinSchema>;

export const placesSchema = z.object({
  units: z.array(pinSchema.extend({ soldierId: z.string() })),
  /** The user's pin. One placed by hand stays until the user asks for the device's position. */
  own: pinSchema.extend({ byHand: z.boolean() }).nullable(),
});
export type Places = z.infer<typeof placesSchema>;

/** The two ends of the line. */
export const ENDS = ['own', 'unit'] as const;
export type End = (typeof ENDS)[number];
