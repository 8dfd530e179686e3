/** His phone hours as they are typed. */
import { z } from 'zod';

import { parseTime } from '../calls/time';
import type { PhoneHours } from '../service/soldier';

export const KINDS_OF_DAY = ['workday', 'dayOff'] as const;

export type TypedPhoneHours = Record<keyof PhoneHours, { from: string; to: string }>;

export function typedPhoneHours({ workday, dayOff }: PhoneHours): TypedPhoneHours {
  const none = { from: '', to: '' };
  return { workday: workday ?? none, dayOff: dayOff ?? none };
}

/** Both left empty mean that he has no phone on such days. */
const hours = z.object({ from: z.string(), to: z.string() }).transform((typed, context) => {
  if (!(typed.from + typed.to).trim()) return null;
  const [from, to] = [parseTime(typed.from), parseTime(typed.to)];
  if (from && to && from < to) return { from, to };
  const [field, message] = !from ? ['from', 'notATime'] : ['to', to ? 'endsFirst' : 'notATime'];
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
});

export const phoneHoursForm: z.ZodType<PhoneHours, TypedPhoneHours> = z.object({
  workday: hours,
  dayOff: hours,
});
