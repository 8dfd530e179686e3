/** The call form: its typed text, and the rules that turn it into a call. */
import * as v from 'valibot';

import type { Bearing } from '../dates/bearing';
import { type Day, koreanDay, localDay } from '../dates/day';
import { typedDayFrom } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { problemAt } from '../schemas';
import { optionalText, typedInteger } from '../text/fields';
import { type Call, callDay, callTime, MAX_CALL_SECONDS } from './call';
import { joinSeconds, localTime, parseTime, splitSeconds } from './time';

/** A memo this long on every day of eighteen months still fits one storage entry. */
export const MAX_CALL_MEMO = 1000;

/** The lengths that one tap enters, in seconds. */
export const USUAL_LENGTHS = [600, 1800, 3600];

const count = (max: number): v.GenericSchema<string, number> =>
  v.pipe(
    v.string(),
    v.transform((text) => text.trim() || '0'),
    typedInteger(0, max)
  );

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

/** A time goes by the user's clock, or by Korea's on a day that has come only there. */
function isLaterToday(day: Day, time: string, now: Date): boolean {
  if (day === localDay(now)) return time > localTime(now);
  return day > localDay(now) && new Date(`${day}T${time}:00+09:00`) > now;
}

/** `storedAt` is a saved call's time, which stays good after a flight has put the clock back. */
export function callFormSchema(
  clock: () => Date,
  bearing?: Bearing,
  storedAt?: string
): v.GenericSchema<CallDraft, CallDetails> {
  return v.pipe(
    v.object({
      day: v.pipe(
        typedDayFrom(bearing),
        v.check((day) => hasCome(day, clock()), 'notYet')
      ),
      time: v.pipe(
        v.string(),
        v.check((text) => !text.trim() || Boolean(parseTime(text)), 'notATime')
      ),
      hours: count(24),
      minutes: count(24 * 60),
      seconds: count(59),
      memo: optionalText(MAX_CALL_MEMO),
      audioName: v.string(),
    }),
    v.rawTransform(({ dataset, addIssue }) => {
      const { day, time, hours, minutes, seconds, memo, audioName } = dataset.value;
      const durationSec = joinSeconds(hours, minutes, seconds);
      if (durationSec === 0 || durationSec > MAX_CALL_SECONDS) {
        const message = durationSec ? 'overADay' : 'noLength';
        addIssue(problemAt('minutes', message));
      }
      const read = parseTime(time);
      const at = read ? `${day}T${read}` : day;
      if (read && at !== storedAt && isLaterToday(day, read, clock())) {
        addIssue(problemAt('time', 'timeNotYet'));
      }
      return {
        at,
        durationSec,
        memo: memo || undefined,
        audioName: audioName || undefined,
      };
    })
  );
}

export const LENGTH_FIELDS = ['hours', 'minutes', 'seconds'] as const;

export function lengthDraft(durationSec: number): Pick<CallDraft, (typeof LENGTH_FIELDS)[number]> {
  const [hours, minutes, seconds] = splitSeconds(durationSec);
  return {
    hours: String(hours || ''),
    minutes: String(minutes || ''),
    seconds: String(seconds || ''),
  };
}

/** The form's text for a call, or for a new one that has just ended. */
export function callDraft(call: CallDetails | undefined, now: Date): CallDraft {
  return {
    day: formatDotted(call ? callDay(call) : localDay(now)),
    time: call ? callTime(call) : localTime(now),
    ...lengthDraft(call?.durationSec ?? 0),
    memo: call?.memo ?? '',
    audioName: call?.audioName ?? '',
  };
}
