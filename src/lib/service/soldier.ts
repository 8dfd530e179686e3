/** A soldier as he is stored, backed up and shared. */
import { z } from 'zod';

import { type Calendar, CALENDARS, isCalendarDay } from '../dates/parse-day';
import { daySchema, timeSchema } from '../dates/schema';
import { storedText } from '../text/fields';
import { VERSIONS } from '../words/define';
import { CHECKLIST_ITEMS } from './checklists';
import { overrideProblem } from './overrides';
import {
  BRANCHES,
  CATEGORIES,
  EARLIEST_ENLISTMENT,
  MAX_TERM_MONTHS,
  RANKS,
  RULE_SETS,
  type ServiceTerms,
} from './terms';

export const MAX_NICKNAME = 20;
export const MAX_SOLDIERS = 200;

/** All that `planService` reads, and nothing personal. Add fields with `safeExtend`. */
export const serviceTermsSchema = z
  .object({
    category: z.enum(CATEGORIES),
    enlistmentDate: daySchema.refine(
      (day) => day >= EARLIEST_ENLISTMENT && day < '2100',
      'noSuchYear'
    ),
    ruleSet: z.enum(RULE_SETS),
    branch: z.enum(BRANCHES).optional(),
    months: z.int().min(1).max(MAX_TERM_MONTHS).optional(),
    countFromEnlistment: z.boolean().optional(),
    dischargeOverride: daySchema.optional(),
    graduationOverride: daySchema.optional(),
    promotionOverrides: z.partialRecord(z.enum(RANKS), daySchema).optional(),
  })
  .refine(
    ({ enlistmentDate: start, dischargeOverride: end }) => !end || !overrideProblem(start, end),
    { path: ['dischargeOverride'], error: 'outsideService' }
  ) satisfies z.ZodType<ServiceTerms>;

/** Null on days when he has no phone. */
const hoursSchema = z
  .object({ from: timeSchema, to: timeSchema })
  .refine(({ from, to }) => from < to, 'endBeforeStart')
  .nullable();

/** When he may use his phone, as `HH:MM` in Korea. Weekends and holidays are days off. */
export const phoneHoursSchema = z.object({ workday: hoursSchema, dayOff: hoursSchema });
export type PhoneHours = z.infer<typeof phoneHoursSchema>;

const isBirthday = (day: string | undefined, calendar: Calendar = 'solar'): boolean =>
  day === undefined || isCalendarDay(day, calendar);

export const soldierSchema = serviceTermsSchema
  .safeExtend({
    id: z.string().min(1).max(64),
    version: z.enum(VERSIONS),
    nickname: storedText(MAX_NICKNAME),
    /** In the calendar of `birthdayCalendar`, so a lunar one may read `2004-02-30`. */
    birthday: z.string().optional(),
    birthdayCalendar: z.enum(CALENDARS).optional(),
    /** His partner's, written as his is. */
    partnerBirthday: z.string().optional(),
    partnerBirthdayCalendar: z.enum(CALENDARS).optional(),
    anniversary: daySchema.optional(),
    /** Left out while he keeps the usual hours. */
    phoneHours: phoneHoursSchema.optional(),
    /** True for each item that has been ticked. */
    checklist: z.partialRecord(z.enum(CHECKLIST_ITEMS), z.boolean()).optional(),
    /** The space that he is in, by which a restored copy of him is known again. */
    spaceId: z.string().optional(),
    /** Set on a soldier followed through a family link, who is read-only. */
    followedToken: z.string().min(1).max(200).optional(),
  })
  .refine((soldier) => isBirthday(soldier.birthday, soldier.birthdayCalendar), {
    path: ['birthday'],
    error: 'noSuchDay',
  })
  .refine((soldier) => isBirthday(soldier.partnerBirthday, soldier.partnerBirthdayCalendar), {
    path: ['partnerBirthday'],
    error: 'noSuchDay',
  });

export type Soldier = z.infer<typeof soldierSchema>;

export const soldiersSchema = z.object({
  list: z.array(soldierSchema),
  activeId: z.string().nullable(),
});
