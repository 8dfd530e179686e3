/** What a person tells us about a service, and the names of its choices. */
import type { Day } from '../dates/day';

/** Every category, grouped and ordered as the picker shows them. */
export const CATEGORY_GROUPS = {
  common: ['army', 'navy', 'air_force', 'marines', 'social'],
  conscript: ['katusa', 'fulltime_reserve', 'special_forces', 'military_police'],
  substitute: [
    'industrial_active',
    'industrial_supplementary',
    'researcher',
    'public_health_doctor',
    'arts_sports',
    'alternative',
  ],
  nco: ['short_term_nco', 'paid_volunteer'],
  officer: ['rotc', 'graduate_officer', 'third_academy', 'service_academy'],
  closed: ['police', 'riot_police', 'coast_guard', 'firefighter'],
  own: ['custom'],
} as const;
export type CategoryGroup = keyof typeof CATEGORY_GROUPS;
export type Category = (typeof CATEGORY_GROUPS)[CategoryGroup][number];
export const CATEGORIES: readonly Category[] = Object.values(CATEGORY_GROUPS).flat();

export const BRANCHES = ['army', 'navy', 'air_force', 'marines'] as const;
export type Branch = (typeof BRANCHES)[number];

/** `legacy` is the same history without the reduction of 2018. */
export const RULE_SETS = ['current', 'legacy'] as const;
export type RuleSet = (typeof RULE_SETS)[number];

/** Each ladder from its lowest rung. Social service has no ranks, but four grades of pay. */
export const LADDERS = {
  soldier: ['private', 'private_first_class', 'corporal', 'sergeant'],
  police: ['police_1', 'police_2', 'police_3', 'police_4'],
  fire: ['fire_1', 'fire_2', 'fire_3', 'fire_4'],
  grade: ['grade_1', 'grade_2', 'grade_3', 'grade_4'],
  nco: ['staff_sergeant', 'sergeant_first_class'],
  officer: ['second_lieutenant', 'first_lieutenant', 'captain'],
} as const;
export type Ladder = keyof typeof LADDERS;
export type Rank = (typeof LADDERS)[Ladder][number];
export const RANKS: readonly Rank[] = Object.values(LADDERS).flat();

export const EARLIEST_ENLISTMENT: Day = '1990-01-01';
/** The longest service that can be entered, by its months or by its discharge date: 40 years. */
export const MAX_TERM_MONTHS = 480;
/** The longest extension that a paid volunteer can agree to. */
export const MAX_AGREED_MONTHS = 48;

export interface ServiceTerms {
  category: Category;
  /** For officers and NCOs, the day of appointment. */
  enlistmentDate: Day;
  ruleSet: RuleSet;
  /** For the categories whose term follows a branch; the army when left out. */
  branch?: Branch;
  /** A paid volunteer's agreed months, or the whole of a custom term. */
  months?: number;
  /** Counts promotions and pay steps from the enlistment day instead of the 1st of a month. */
  countFromEnlistment?: boolean;
  dischargeOverride?: Day;
  graduationOverride?: Day;
  promotionOverrides?: Partial<Record<Rank, Day>>;
}

/** `placeOf('corporal')` is rung 2, counted from 0, of the soldiers' ladder. */
export function placeOf(rank: Rank): { ladder: Ladder; rung: number } {
  const places = Object.entries<readonly Rank[]>(LADDERS).map(([ladder, ranks]) => ({
    ladder: ladder as Ladder,
    rung: ranks.indexOf(rank),
  }));
  return places.find(({ rung }) => rung >= 0)!;
}

/** An officer's or NCO's rank, as against a conscript's. */
export function isCareerRank(rank: Rank): boolean {
  return ['nco', 'officer'].includes(placeOf(rank).ladder);
}
