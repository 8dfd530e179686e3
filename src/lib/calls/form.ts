/** The call form: its typed text, and the rules that turn it into a call. */
import { z } from 'zod';

import { type Day, koreanDay, localDay } from '../dates/day';
import { typedDay } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { optionalText, typedInteger } from '../text/fields';
import { type Call, callDay, callTime, MAX_CALL_SECONDS } from './call';
import { localTime, parseTime, splitSeconds } from './time';

/** A memo this long on every day of eighteen months still fits one storage entry. */
export const MAX_CALL_MEMO = 1000;

const count = (max: number): z.ZodType<number, string> =>
  z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(typedInteger(0, max));

export interface CallDraft {
  day: string;
  time: string;
  hours: string;
  minutes: string;
  seconds: string;
  memo: string;
  audioName: string;
}

export type CallDetails = Omit<Call, 'id' | 'soldierId'>;

/** A call abroad may be dated by either calendar, so it is refused only when ahead of both. */
const hasCome = (day: Day, now: Date): boolean => day <= localDay(now) || day <= koreanDay(now);

export function callFormSchema(clock: () => Date): z.ZodType<CallDetails, CallDraft> {
  return z
    .object({
      day: typedDay.refine((day) => hasCome(day, clock()), 'notYet'),
      time: z.string().refine((text) => !text.trim() || parseTime(text), 'notATime'),
      hours: count(24),
      minutes: count(24 * 60),
      seconds: count(59),
      memo: optionalText(MAX_CALL_MEMO),
      audioName: z.string(),
    })
    .transform(({ day, time, hours, minutes, seconds, memo, audioName }, context) => {
      const durationSec = hours * 3600 + minutes * 60 + seconds;
      if (durationSec === 0 || durationSec > MAX_CALL_SECONDS) {
        const message = durationSec ? 'overADay' : 'noLength';
        context.addIssue({ code: 'custom', path: ['minutes'], message });
      }
      return {
        at: time.trim() ? `${day}T${parseTime(time)}` : day,
        durationSec,
        memo: memo || undefined,
        audioName: audioName || undefined,
      };
    });
}

/** The form's text for a call, or for a new one that has just ended. */
export function callDraft(call: CallDetails | undefined, now: Date): CallDraft {
  const [hours, minutes, seconds] = splitSeconds(call?.durationSec ?? 0);
  return {
    day: formatDotted(call ? callDay(call) : localDay(now)),
    time: call ? callTime(call) : localTime(now),
    hours: String(hours || ''),
    minutes: String(minutes || ''),
    seconds: String(seconds || ''),
    memo: call?.memo ?? '',
    audioName: call?.audioName ?? '',
  };
}
