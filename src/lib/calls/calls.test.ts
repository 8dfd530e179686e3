import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { aCall } from '../../../test/helpers/backups';
import { sourceOf } from '../../../test/helpers/bytes';
import { MID_SERVICE } from '../../../test/helpers/soldiers';
import { anyDay, inEveryZone } from '../../../test/helpers/time-zones';
import { audioExtension } from './audio-file';
import { callSchema } from './call';
import { callDraft, callFormSchema } from './form';
import { callMonths, recentMonths } from './months';
import { formatDuration, formatTime, parseTime } from './time';

const anyTime = fc.nat(1439).map((minute) => new Date(minute * 6e4).toISOString().slice(11, 16));
const anyCall = fc.record({
  at: fc.oneof(
    anyDay,
    fc.tuple(anyDay, anyTime).map((parts) => parts.join('T'))
  ),
  durationSec: fc.integer({ min: 1, max: 86_400 }),
});

describe('a time of day', () => {
  test.each([
    ['19:30', ['1930', '19.30', '19 30', '１９：３０', '7:30 PM', '오후 7시 30분', '저녁 7시 반']],
    ['00:05', ['0:05', '12:05 a.m.', '밤 12시 5분']],
    ['12:00', ['12', '12pm', '낮 12시']],
    ['07:30', ['730', '아침 7:30']],
    [undefined, ['', '24:00', '19:60', '7:3', '오전 19시', 'evening', '7:30 am pm']],
  ])('is %s for %j', (time, spellings) => {
    expect(spellings.map(parseTime)).toEqual(spellings.map(() => time));
  });

  test('reads back as it is shown, in both languages', () => {
    const same = (time, language) => parseTime(formatTime(time, language)) === time;
    fc.assert(fc.property(anyTime, fc.constantFrom('ko', 'en'), same), { seed: 3 });
  });
});

describe('the call form', () => {
  const now = new Date(MID_SERVICE);
  const parse = (typed) =>
    v.safeParse(
      callFormSchema(() => now),
      { ...callDraft(undefined, now), minutes: '5', ...typed }
    );

  test.each([
    [{ minutes: '' }, 'noLength'],
    [{ hours: '24' }, 'overADay'],
    [{ seconds: '60' }, 'tooLarge:59'],
    [{ minutes: '1.5' }, 'notANumber'],
    [{ minutes: '-5' }, 'negative'],
    [{ time: '25시' }, 'notATime'],
    [{ day: '2025.05.07' }, 'notYet'],
    [{ memo: '가'.repeat(1001) }, 'tooLong:1000'],
  ])('refuses case %#', (typed, message) => {
    expect(parse(typed).issues[0].message).toBe(message);
  });

  test('takes 90 minutes as an hour and a half', () => {
    expect(formatDuration(parse({ minutes: '90분' }).output.durationSec, 'ko')).toBe('1시간 30분');
  });

  inEveryZone(() => {
    test('refuses a time later today, unless the call was saved with it', () => {
      const noon = new Date(2027, 0, 8, 12);
      const problem = (time, storedAt) =>
        v.safeParse(
          callFormSchema(() => noon, undefined, storedAt),
          {
            ...callDraft(undefined, noon),
            minutes: '5',
            time,
          }
        ).issues?.[0].message;
      expect(problem('12:00')).toBeUndefined();
      expect(problem('12:01')).toBe('timeNotYet');
      expect(problem('12:01', '2027-01-08T12:01')).toBeUndefined();
    });

    test('saves an untouched call unchanged, in a form that storage accepts', () => {
      const schema = callFormSchema(() => new Date('2040-01-01'));
      const unchanged = (call) => {
        const saved = v.parse(schema, callDraft(call, now));
        expect(saved).toEqual(call);
        v.parse(callSchema, aCall(saved));
      };
      fc.assert(fc.property(anyCall, unchanged), { seed: 3, numRuns: 30 });
    });
  });
});

describe('monthly totals', () => {
  test('hold each call once, in its own month, newest first', () => {
    const addsUp = (calls) => {
      const months = callMonths(calls);
      const times = (list) => list.map(({ at }) => at);
      expect(times(months.flatMap((month) => month.calls))).toEqual(times(calls).sort().reverse());
      for (const { month, seconds } of months) {
        const own = calls.filter(({ at }) => at.startsWith(month.slice(0, 7)));
        expect(seconds).toBe(own.reduce((sum, call) => sum + call.durationSec, 0));
      }
    };
    fc.assert(fc.property(fc.array(anyCall, { maxLength: 80, size: 'max' }), addsUp), { seed: 3 });
  });

  test('include the quiet months, across a new year', () => {
    const months = callMonths([aCall({ at: '2024-11-30T23:59' }), aCall({ at: '2025-01-01' })]);
    expect(recentMonths(months, '2025-01-31', 3).map(({ seconds }) => seconds)).toEqual([
      1500, 0, 1500,
    ]);
  });
});

test.each([
  ['m4a', '\0\0\0\x1cftypM4A '],
  ['m4a', '\0\0\0\x18ftypmp42'],
  ['3gp', '\0\0\0\x18ftyp3gp4'],
  ['mp3', 'ID3\x04\0'],
  ['mp3', '\xff\xfb\x90'],
  ['aac', '\xff\xf1\x50'],
  ['wav', 'RIFF\n\0\0\0WAVE'],
  ['amr', '#!AMR\n'],
  ['ogg', 'OggS\0'],
  ['webm', '\x1aE\xdf\xa3'],
  [undefined, ''],
  [undefined, '\xff\xd8\xff\xe0'],
  [undefined, '\0\0\0\x18ftypheic'],
  [undefined, 'RIFF\0\0\0\0WEBP'],
  [undefined, 'ID3,name\n'],
  [undefined, '\xff\xfeh\0i\0'],
])('a file is %s when it starts %j', async (extension, head) => {
  expect(await audioExtension(sourceOf(Buffer.from(head, 'latin1')))).toBe(extension);
});
