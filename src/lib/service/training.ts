/** Basic training, and the graduation (수료식) that ends it. The date is fitted to reported ones. */
import { type Day, daysBetween, plusDays, weekdayOf } from '../dates/day';
import { branchOf, CATEGORY_RULES } from './categories';
import type { ServiceTerms } from './terms';

export interface Training {
  start: Day;
  /** The graduation. It is only expected, unless `adjusted`. */
  end: Day;
  /** The user set the graduation by hand. */
  adjusted: boolean;
}

interface Course {
  /** From the Monday of the entry week to the graduation. */
  days: number;
  /** The army's camps take recruits on different weekdays, so its days count from the entry. */
  fromEntry?: boolean;
  /** Courses that began earlier had other lengths. */
  since: Day;
}

const COURSES = {
  army: { days: 36, fromEntry: true, since: '2019-01-01' },
  navy: { days: 32, since: '2019-01-01' },
  air_force: { days: 32, since: '2019-01-01' },
  marines: { days: 38, since: '2024-01-01' },
  social: { days: 24, since: '2021-01-01' },
} satisfies Record<string, Course>;

/** A social service worker's three weeks, which he may serve after starting work (선복무). */
const SOCIAL_COURSE_DAYS = 21;
/** A holiday can delay a graduation by up to a week. */
const LONGEST_DELAY = 7;

const mondayOf = (day: Day): Day => plusDays(day, -((weekdayOf(day) + 6) % 7));

function courseOf(terms: ServiceTerms): Course | undefined {
  if (terms.category === 'social') return COURSES.social;
  const branch = branchOf(terms);
  return branch && CATEGORY_RULES[terms.category].ladder === 'soldier'
    ? COURSES[branch]
    : undefined;
}

/** By the rule alone: the army's recruits of 2026-03-09 graduate on 04-14, the navy's on 04-10. */
export function dueGraduation(terms: ServiceTerms): Day | undefined {
  const { enlistmentDate: entry } = terms;
  const course = courseOf(terms);
  if (!course || entry < course.since) return undefined;
  return plusDays(course.fromEntry ? entry : mondayOf(entry), course.days);
}

/** Undefined where the entry date does not tell: for officers, civilians and earlier eras. */
export function trainingOf(terms: ServiceTerms, dischargeDate: Day): Training | undefined {
  const due = dueGraduation(terms);
  const end = due && (terms.graduationOverride ?? due);
  if (!end || end <= terms.enlistmentDate || end >= dischargeDate) return undefined;
  const workedFirst = terms.category === 'social' && daysBetween(due, end) > LONGEST_DELAY;
  return {
    start: workedFirst ? plusDays(end, -SOCIAL_COURSE_DAYS) : terms.enlistmentDate,
    end,
    adjusted: terms.graduationOverride !== undefined,
  };
}

/** From 1. A week turns on Monday, except in social service, whose courses begin on a Thursday. */
export function trainingWeek(
  { category }: Pick<ServiceTerms, 'category'>,
  { start }: Training,
  day: Day
): number {
  return Math.floor(daysBetween(category === 'social' ? start : mondayOf(start), day) / 7) + 1;
}
