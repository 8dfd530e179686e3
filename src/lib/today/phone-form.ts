/** His phone hours as they are typed. */
import * as v from 'valibot';

import { parseTime } from '../calls/time';
import { problemAt } from '../schemas';
import type { PhoneHours } from '../service/soldier';

export const KINDS_OF_DAY = ['workday', 'dayOff'] as const;

export type TypedPhoneHours = Record<keyof PhoneHours, { from: string; to: string }>;

export function typedPhoneHours({ workday, dayOff }: PhoneHours): TypedPhoneHours {
  const none = { from: '', to: '' };
  return { workday: workday ?? none, dayOff: dayOff ?? none };
}

/** Both left empty mean that he has no phone on such days. */
const hours = v.pipe(
  v.object({ from: v.string(), to: v.string() }),
  v.rawTransform(({ dataset: { value: typed }, addIssue, NEVER }) => {
    if (!(typed.from + typed.to).trim()) return null;
    const [from, to] = [parseTime(typed.from), parseTime(typed.to)];
    if (from && to && from < to) return { from, to };
    const [field, message] = !from ? ['from', 'notATime'] : ['to', to ? 'endsFirst' : 'notATime'];
    addIssue(problemAt(field, message));
    return NEVER;
  })
);

export const phoneHoursForm: v.GenericSchema<TypedPhoneHours, PhoneHours> = v.object({
  workday: hours,
  dayOff: hours,
});
