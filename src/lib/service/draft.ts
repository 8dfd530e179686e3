/** A soldier's profile as it is typed, and the rules that turn it into a stored one. */
import * as v from 'valibot';

import { type Day, plusMonths } from '../dates/day';
import { typedDay } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { type Calendar, parseDay } from '../dates/parse-day';
import { problemAt } from '../schemas';
import { requiredText, typedInteger } from '../text/fields';
import { followsBranch } from './categories';
import { ADJUSTABLE, applyOverrides, overrideOf, type TypedOverrides } from './overrides';
import { MAX_NICKNAME, type Soldier } from './soldier';
import {
  type Branch,
  type Category,
  EARLIEST_ENLISTMENT,
  MAX_AGREED_MONTHS,
  MAX_TERM_MONTHS,
  type ServiceTerms,
} from './terms';

export type Profile = Omit<
  Soldier,
  'id' | 'spaceId' | 'followedToken' | 'phoneHours' | 'checklist'
>;

export interface Draft extends Pick<Soldier, 'version' | 'nickname' | 'category' | 'ruleSet'> {
  enlistmentDate: string;
  branch: Branch;
  months: string;
  countFromEnlistment: boolean;
  birthday: string;
  birthdayCalendar: Calendar;
  partnerBirthday: string;
  partnerBirthdayCalendar: Calendar;
  anniversary: string;
  overrides: TypedOverrides;
}

/** The categories whose months the user enters, with the most that each allows. */
const MONTH_LIMITS: Partial<Record<Category, number>> = {
  paid_volunteer: MAX_AGREED_MONTHS,
  custom: MAX_TERM_MONTHS,
};

export function draftOf(profile: Partial<Profile> = {}): Draft {
  const typed = (day?: Day): string => formatDotted(day ?? '');
  return {
    version: profile.version ?? 'partner',
    nickname: profile.nickname ?? '',
    category: profile.category ?? 'army',
    ruleSet: profile.ruleSet ?? 'current',
    enlistmentDate: typed(profile.enlistmentDate),
    branch: profile.branch ?? 'army',
    months: String(profile.months ?? ''),
    countFromEnlistment: profile.countFromEnlistment ?? false,
    birthday: typed(profile.birthday),
    birthdayCalendar: profile.birthdayCalendar ?? 'solar',
    partnerBirthday: typed(profile.partnerBirthday),
    partnerBirthdayCalendar: profile.partnerBirthdayCalendar ?? 'solar',
    anniversary: typed(profile.anniversary),
    overrides: Object.fromEntries(
      ADJUSTABLE.map((key) => [key, typed(overrideOf(profile, key)) || null])
    ),
  };
}

/** Hears of each refused field, by its dotted name, with the code of the problem. */
type Refuse = (field: string, code: string) => void;

function fieldReader(draft: Draft, refuse: Refuse) {
  return <Value>(field: keyof Draft, rule: v.GenericSchema<unknown, Value>): Value | undefined => {
    const result = v.safeParse(rule, draft[field]);
    if (result.success) return result.output;
    refuse(field, result.issues[0].message);
    return undefined;
  };
}

/** The service that a draft describes, as soon as it says enough to count. */
export function readTerms(
  draft: Draft,
  today: Day,
  refuse: Refuse = () => {}
): ServiceTerms | undefined {
  const { category, ruleSet } = draft;
  const read = fieldReader(draft, refuse);
  const latest = plusMonths(today, 12);
  const enlistmentDate = read(
    'enlistmentDate',
    v.pipe(
      typedDay,
      v.check((day) => day >= EARLIEST_ENLISTMENT, 'tooEarly'),
      v.check((day) => day <= latest, `tooFarAhead:${formatDotted(latest)}`)
    )
  );
  const monthLimit = MONTH_LIMITS[category];
  const months = monthLimit && read('months', typedInteger(1, monthLimit));
  if (!enlistmentDate || (monthLimit && !months)) return undefined;
  const branch = followsBranch(category) ? draft.branch : undefined;
  const countFromEnlistment = draft.countFromEnlistment || undefined;
  return applyOverrides(
    { category, enlistmentDate, ruleSet, branch, months, countFromEnlistment },
    draft.overrides,
    (key, code) => refuse(`overrides.${key}`, code)
  );
}

/** `settle` has the last word on the draft before it is read. */
export function draftSchema(
  today: Day,
  settle = (typed: Draft): Draft => typed
): v.GenericSchema<Draft, Profile> {
  return v.pipe(
    v.custom<Draft>(() => true),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const draft = settle(dataset.value);
      const { version } = draft;
      const refuse: Refuse = (field, message) => addIssue(problemAt(field, message));

      function pastDay(
        field: 'birthday' | 'partnerBirthday' | 'anniversary',
        calendar?: Calendar
      ): Day | undefined {
        const parsed = parseDay(draft[field], calendar);
        if (parsed.ok && parsed.day <= today) return parsed.day;
        // The parent version hides the couple's fields, so they cannot block the save.
        if (version === 'parent' && field !== 'birthday') return parsed.ok ? parsed.day : undefined;
        if (parsed.ok) refuse(field, field === 'anniversary' ? 'notYet' : 'notBornYet');
        else if (parsed.problem !== 'empty') refuse(field, `day.${parsed.problem}`);
        return undefined;
      }

      const nickname = fieldReader(draft, refuse)('nickname', requiredText(MAX_NICKNAME));
      const terms = readTerms(draft, today, refuse);
      const birthday = pastDay('birthday', draft.birthdayCalendar);
      const partnerBirthday = pastDay('partnerBirthday', draft.partnerBirthdayCalendar);
      const anniversary = pastDay('anniversary');
      if (!nickname || !terms) return NEVER;
      return {
        ...terms,
        version,
        nickname,
        birthday,
        birthdayCalendar: birthday ? draft.birthdayCalendar : undefined,
        partnerBirthday,
        partnerBirthdayCalendar: partnerBirthday ? draft.partnerBirthdayCalendar : undefined,
        anniversary,
      };
    })
  );
}
