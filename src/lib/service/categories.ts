/** What each category serves: its schedule of terms, its ranks and its words for start and end. */
import type { Day } from '../dates/day';
import * as eras from './eras';
import type { Source } from './sources';
import {
  type Branch,
  type Category,
  EARLIEST_ENLISTMENT,
  type Ladder,
  type ServiceTerms,
} from './terms';

export interface CategoryRule {
  schedule: eras.Schedule | Record<Branch, eras.Schedule>;
  ladder?: Ladder;
  /** For a category that belongs to one branch. */
  branch?: Branch;
  /** The first and last entry dates that the category really had. */
  opened?: Day;
  closed?: Day;
  start?: 'callUp' | 'commission' | 'assignment';
  end?: 'release' | 'completion';
}

function fixed(months: number, source: Source = 'personnelAct'): eras.Schedule {
  return [{ from: EARLIEST_ENLISTMENT, months, source }];
}

const CONSCRIPT = {
  army: eras.ARMY,
  marines: eras.ARMY,
  navy: eras.NAVY,
  air_force: eras.AIR_FORCE,
};
const ROTC = {
  army: fixed(28, 'rotcTerms'),
  marines: fixed(24, 'rotcTerms'),
  navy: fixed(24, 'rotcTerms'),
  air_force: fixed(36, 'rotcTerms'),
};
const OFFICER = { ladder: 'officer', start: 'commission' } as const;
const CIVILIAN = { start: 'assignment', end: 'completion' } as const;

export const CATEGORY_RULES: Record<Category, CategoryRule> = {
  army: { schedule: eras.ARMY, ladder: 'soldier', branch: 'army' },
  navy: { schedule: eras.NAVY, ladder: 'soldier', branch: 'navy' },
  air_force: { schedule: eras.AIR_FORCE, ladder: 'soldier', branch: 'air_force' },
  marines: { schedule: eras.ARMY, ladder: 'soldier', branch: 'marines' },
  social: { schedule: eras.SOCIAL, ladder: 'grade', start: 'callUp', end: 'release' },
  katusa: { schedule: eras.ARMY, ladder: 'soldier', branch: 'army' },
  fulltime_reserve: {
    schedule: eras.ARMY,
    ladder: 'soldier',
    branch: 'army',
    opened: '1999-03-03',
  },
  special_forces: { schedule: CONSCRIPT, ladder: 'soldier' },
  military_police: { schedule: CONSCRIPT, ladder: 'soldier' },
  industrial_active: { schedule: eras.INDUSTRIAL_ACTIVE, ...CIVILIAN },
  industrial_supplementary: { schedule: eras.INDUSTRIAL_SUPPLEMENTARY, ...CIVILIAN },
  researcher: { schedule: eras.RESEARCHER, ...CIVILIAN },
  public_health_doctor: { schedule: fixed(36, 'serviceAct'), ...CIVILIAN },
  arts_sports: { schedule: eras.INDUSTRIAL_ACTIVE, ...CIVILIAN },
  alternative: { schedule: eras.ALTERNATIVE, start: 'callUp', end: 'release' },
  short_term_nco: { schedule: fixed(48), ladder: 'nco', start: 'commission' },
  paid_volunteer: { schedule: CONSCRIPT, ladder: 'soldier' },
  rotc: { schedule: ROTC, ...OFFICER },
  graduate_officer: { schedule: fixed(36), ...OFFICER },
  third_academy: { schedule: fixed(72), ...OFFICER },
  service_academy: { schedule: fixed(120), ...OFFICER },
  police: { schedule: eras.ARMY, ladder: 'police', closed: '2021-11-30' },
  riot_police: { schedule: eras.ARMY, ladder: 'police', closed: '2011-12-26' },
  coast_guard: { schedule: eras.NAVY, ladder: 'police', closed: '2021-10-31' },
  firefighter: { schedule: eras.NAVY, ladder: 'fire', closed: '2021-10-31' },
  custom: { schedule: fixed(18, 'ownTerm') },
};

export function followsBranch(category: Category): boolean {
  return 'army' in CATEGORY_RULES[category].schedule;
}

/** Undefined outside the armed forces, and where the category does not say which. */
export function branchOf({
  category,
  branch = 'army',
}: Pick<ServiceTerms, 'category' | 'branch'>): Branch | undefined {
  return followsBranch(category) ? branch : CATEGORY_RULES[category].branch;
}

/** The key in `serviceWords` of 입대, 소집, 임관 or 편입. */
export function startKey(category: Category): NonNullable<CategoryRule['start']> | 'enlistment' {
  return CATEGORY_RULES[category].start ?? 'enlistment';
}

/** The key in `serviceWords` of 전역, 소집해제 or 복무만료. */
export function endKey(category: Category): NonNullable<CategoryRule['end']> | 'discharge' {
  return CATEGORY_RULES[category].end ?? 'discharge';
}
