/** A call as it is stored and backed up. */
import * as v from 'valibot';

import { type Day, isDay } from '../dates/day';
import { mediaNameSchema } from '../files/media-name';
import { integerSchema } from '../schemas';

export const MAX_CALL_SECONDS = 24 * 3600;

export const callSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  soldierId: v.pipe(v.string(), v.nonEmpty()),
  /** `2025-05-06T19:30` as the user's clock read, or the day alone. It never shifts with a zone. */
  at: v.pipe(
    v.string(),
    v.check((at) => isDay(at.replace(/T([01]\d|2[0-3]):[0-5]\d$/, '')))
  ),
  durationSec: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_CALL_SECONDS)),
  memo: v.optional(v.string()),
  audioName: v.optional(mediaNameSchema),
});

export type Call = v.InferOutput<typeof callSchema>;

export const callsSchema = v.array(callSchema);

export const callDay = ({ at }: Pick<Call, 'at'>): Day => at.slice(0, 10);

/** `19:30`, or empty when no time was given. */
export const callTime = ({ at }: Pick<Call, 'at'>): string => at.slice(11);
