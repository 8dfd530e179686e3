/** Rules for typed dates. A failed rule's message is a code for `src/locales/problems.ts`. */
import * as v from 'valibot';

import type { Bearing } from './bearing';
import type { Day } from './day';
import { parseDay } from './parse-day';

function read({ dataset, addIssue, NEVER }: v.RawTransformContext<string>, bearing?: Bearing): Day {
  const parsed = parseDay(dataset.value, 'solar', bearing);
  if (parsed.ok) return parsed.day;
  addIssue({ message: `day.${parsed.problem}` });
  return NEVER;
}

/** With a bearing it also takes `3.9` and `오늘`. Give the field the same one. */
export function typedDayFrom(bearing?: Bearing): v.GenericSchema<string, Day> {
  return v.pipe(
    v.string(),
    v.rawTransform((context) => read(context, bearing))
  );
}

export function optionalTypedDayFrom(bearing?: Bearing): v.GenericSchema<string, Day | undefined> {
  return v.pipe(
    v.string(),
    v.rawTransform((context) => (context.dataset.value.trim() ? read(context, bearing) : undefined))
  );
}

export const typedDay = typedDayFrom();
export const optionalTypedDay = optionalTypedDayFrom();
