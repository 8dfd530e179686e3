/** The period note as it is stored and backed up. */
import * as v from 'valibot';

import { daySchema } from '../dates/schema';
import { integerSchema } from '../schemas';

const cycleEntrySchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    start: daySchema,
    end: v.optional(daySchema),
    /** The user's answer about the gap before this start. It counts while the gap is that long. */
    gap: v.optional(v.object({ days: integerSchema, missed: v.boolean() })),
  }),
  v.check(({ start, end = start }) => end >= start)
);

export type CycleEntry = v.InferOutput<typeof cycleEntrySchema>;

export const cycleSchema = v.object({ entries: v.array(cycleEntrySchema), locked: v.boolean() });

export type CycleState = v.InferOutput<typeof cycleSchema>;
