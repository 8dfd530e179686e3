/** Rules for typed dates. A failed rule's message is a code for `src/locales/problems.ts`. */
import { z } from 'zod';

import type { Day } from './day';
import { parseDay } from './parse-day';

function read(text: string, context: z.RefinementCtx): Day {
  const parsed = parseDay(text);
  if (parsed.ok) return parsed.day;
  context.addIssue({ code: 'custom', message: `day.${parsed.problem}` });
  return z.NEVER;
}

export const typedDay: z.ZodType<Day, string> = z.string().transform(read);

export const optionalTypedDay: z.ZodType<Day | undefined, string> = z
  .string()
  .transform((text, context) => (text.trim() ? read(text, context) : undefined));
