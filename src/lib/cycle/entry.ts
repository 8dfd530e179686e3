/** The period note as it is stored and backed up. */
import { z } from 'zod';

import { daySchema } from '../dates/schema';

const cycleEntrySchema = z
  .object({
    id: z.string().min(1),
    start: daySchema,
    end: daySchema.optional(),
    /** The user's answer about the gap before this start. It counts while the gap is that long. */
    gap: z.object({ days: z.int(), missed: z.boolean() }).optional(),
  })
  .refine(({ start, end = start }) => end >= start);

export type CycleEntry = z.infer<typeof cycleEntrySchema>;

export const cycleSchema = z.object({ entries: z.array(cycleEntrySchema), locked: z.boolean() });

export type CycleState = z.infer<typeof cycleSchema>;
