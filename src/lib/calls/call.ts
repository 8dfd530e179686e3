/** A call as it is stored and backed up. */
import { z } from 'zod';

import { type Day, isDay } from '../dates/day';
import { mediaNameSchema } from '../files/media-name';

export const MAX_CALL_SECONDS = 24 * 3600;

export const callSchema = z.object({
  id: z.string().min(1),
  soldierId: z.string().min(1),
  /** `2025-05-06T19:30` as the user's clock read, or the day alone. It never shifts with a zone. */
  at: z.string().refine((at) => isDay(at.replace(/T([01]\d|2[0-3]):[0-5]\d$/, ''))),
  durationSec: z.int().min(0).max(MAX_CALL_SECONDS),
  memo: z.string().optional(),
  audioName: mediaNameSchema.optional(),
});

export type Call = z.infer<typeof callSchema>;

export const callsSchema = z.array(callSchema);

export const callDay = ({ at }: Pick<Call, 'at'>): Day => at.slice(0, 10);

/** `19:30`, or empty when no time was given. */
export const callTime = ({ at }: Pick<Call, 'at'>): string => at.slice(11);
