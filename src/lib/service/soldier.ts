/** A soldier as he is stored, backed up and shared. */
import * as v from 'valibot';

import { type Calendar, CALENDARS, isCalendarDay } from '../dates/parse-day';
import { daySchema, timeSchema } from '../dates/schema';
import { integerSchema, recordOf } from '../schemas';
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

/** All that `planService` reads, and nothing personal. Check it with `endsInService`. */
export const serviceTermsSchema = v.object({
  category: v.picklist(CATEGORIES),
  enlistmentDate: v.pipe(
    daySchema,
    v.check((day) => day >= EARLIEST_ENLISTMENT && day < '2100', 'noSuchYear')
  ),
  ruleSet: v.picklist(RULE_SETS),
  branch: v.optional(v.picklist(BRANCHES)),
  months: v.optional(v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_TERM_MONTHS))),
  countFromEnlistment: v.optional(v.boolean()),
  dischargeOverride: v.optional(daySchema),
  graduationOverride: v.optional(daySchema),
  promotionOverrides: v.optional(recordOf(v.picklist(RANKS), daySchema)),
}) satisfies v.GenericSchema<ServiceTerms>;

export function endsInService({ enlistmentDate, dischargeOverride }: ServiceTerms): boolean {
  return !dischargeOverride || !overrideProblem(enlistmentDate, dischargeOverride);
}

/** Null on days when he has no phone. */
const hoursSchema = v.nullable(
  v.pipe(
    v.object({ from: timeSchema, to: timeSchema }),
    v.check(({ from, to }) => from < to, 'endBeforeStart')
  )
);

/** When he may use his phone, as `HH:MM` in Korea. Weekends and holidays are days off. */
export const phoneHoursSchema = v.object({ workday: hoursSchema, dayOff: hoursSchema });
export type PhoneHours = v.InferOutput<typeof phoneHoursSchema>;

const isBirthday = (day: string | undefined, calendar: Calendar = 'solar'): boolean =>
  day === undefined || isCalendarDay(day, calendar);

export const soldierSchema = v.pipe(
  v.object({
    ...serviceTermsSchema.entries,
    id: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(64)),
    version: v.picklist(VERSIONS),
    nickname: storedText(MAX_NICKNAME),
    /** In the calendar of `birthdayCalendar`, so a lunar one may read `2004-02-30`. */
    birthday: v.optional(v.string()),
    birthdayCalendar: v.optional(v.picklist(CALENDARS)),
    /** His partner's, written as his is. */
    partnerBirthday: v.optional(v.string()),
    partnerBirthdayCalendar: v.optional(v.picklist(CALENDARS)),
    anniversary: v.optional(daySchema),
    /** Left out while he keeps the usual hours. */
    phoneHours: v.optional(phoneHoursSchema),
    /** True for each item that has been ticked. */
    checklist: v.optional(recordOf(v.picklist(CHECKLIST_ITEMS), v.boolean())),
    /** The space that he is in, by which a restored copy of him is known again. */
    spaceId: v.optional(v.string()),
    /** Set on a soldier followed through a family link, who is read-only. */
    followedToken: v.optional(v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(200))),
  }),
  v.forward(
    v.check((soldier) => endsInService(soldier), 'outsideService'),
    ['dischargeOverride']
  ),
  v.forward(
    v.check((soldier) => isBirthday(soldier.birthday, soldier.birthdayCalendar), 'noSuchDay'),
    ['birthday']
  ),
  v.forward(
    v.check(
      (soldier) => isBirthday(soldier.partnerBirthday, soldier.partnerBirthdayCalendar),
      'noSuchDay'
    ),
    ['partnerBirthday']
  )
);

export type Soldier = v.InferOutput<typeof soldierSchema>;

export const soldiersSchema = v.object({
  list: v.array(soldierSchema),
  activeId: v.nullable(v.string()),
});
