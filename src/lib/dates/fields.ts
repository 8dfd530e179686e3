/** Rules for typed dates. A failed rule's message is a code for `src/locales/problems.ts`. */
import { z } from 'zod';

import type { Bearing } from './bearing';
import type { Day } from './day';
import { parseDay } from './parse-day';

function read(text: string, context: z.RefinementCtx, bearing?: Bearing): Day {
  const parsed = parseDay(text, 'solar', bearing);
  if (parsed.ok) return parsed.day;
  context.addIssue({ code: 'custom', message: `day.${parsed.problem}` });
  return z.NEVER;
}

/** With a bearing it also takes `3.9` and `오늘`. Give the field the same one. */
export function typedDayFrom(bearing?: Bearing): z.ZodType<Day, string> {
  return z.string().transform((text, context) => read(text, context, bearing));
}

export function optionalTypedDayFrom(bearing?: Bearing): z.ZodType<Day | undefined, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() ? read(text, context, bearing) : undefined));
}

export const typedDay = typedDayFrom();
export const optionalTypedDay = optionalTypedDayFrom();
