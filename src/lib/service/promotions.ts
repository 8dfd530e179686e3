/** When each rank falls due, by the rules in force at the time and by the user's own dates. */
import { type Day, monthStart, plusDays, plusMonths } from '../dates/day';
import { CATEGORY_RULES } from './categories';
import type { Term } from './term';
import { type Ladder, LADDERS, type Rank, type ServiceTerms } from './terms';

export interface Promotion {
  rank: Rank;
  date: Day;
  /** The user set this date by hand. */
  adjusted: boolean;
  /** The law gives only a least time in rank, so the real date may be later. */
  earliest: boolean;
}

interface RankEra {
  /** The day on which these months came into force, for men already serving too. */
  from: Day;
  months: readonly [number, number, number];
}

/** Least months in each of a conscript's first three ranks. */
const CONSCRIPT_ERAS: readonly RankEra[] = [
  { from: '1982-09-20', months: [5, 7, 8] },
  { from: '1995-09-20', months: [5, 6, 8] },
  { from: '2005-04-01', months: [5, 6, 7] },
  { from: '2013-01-01', months: [3, 7, 7] },
  { from: '2019-09-01', months: [2, 6, 6] },
];

/** Men who entered before this day kept six months in the second rank when it rose to seven. */
const SEVEN_MONTHS_FROM: Day = '2012-09-02';

/** Months in each of social service's first three grades, the month of call-up counting whole. */
const GRADE_ERAS: readonly RankEra[] = [
  { from: '1982-09-20', months: [6, 8, 9] },
  { from: '2004-02-01', months: [6, 7, 8] },
  { from: '2013-12-01', months: [3, 7, 7] },
  { from: '2020-01-01', months: [2, 6, 6] },
];

/** Least months from appointment to each rank after the first. */
const LEAST_MONTHS = { nco: [24], officer: [12, 36] };

function firstOnOrAfter(day: Day): Day {
  return plusMonths(monthStart(plusDays(day, -1)), 1);
}

/** Each rank comes on the first day on which the rule then in force is met. */
function climb(start: Day, eras: readonly RankEra[]): Day[] {
  let since = start;
  let counted = 0;
  return [0, 1, 2].map((rung) => {
    const dueIn = ({ months }: RankEra): Day => plusMonths(since, counted + months[rung]!);
    const era = eras.find((each, index) => dueIn(each) < (eras[index + 1]?.from ?? '9999'))!;
    const due = dueIn(era);
    const overdue = due < era.from;
    since = overdue ? firstOnOrAfter(era.from) : since;
    counted = overdue ? 0 : counted + era.months[rung]!;
    return overdue ? since : due;
  });
}

function dueDates(
  ladder: Ladder,
  { enlistmentDate: entry, countFromEnlistment }: ServiceTerms
): Day[] {
  if (ladder === 'nco' || ladder === 'officer') {
    return LEAST_MONTHS[ladder].map((months) => plusMonths(entry, months));
  }
  if (ladder === 'grade') return climb(countFromEnlistment ? entry : monthStart(entry), GRADE_ERAS);
  const eras = CONSCRIPT_ERAS.map((era): RankEra =>
    entry < SEVEN_MONTHS_FROM && era.from === '2013-01-01' ? { ...era, months: [3, 6, 7] } : era
  );
  return climb(countFromEnlistment ? entry : firstOnOrAfter(entry), eras);
}

/** Every promotion of the category by the rules alone, whether or not the term reaches it. */
export function duePromotions(terms: ServiceTerms, { extension }: Term): Promotion[] {
  const { ladder } = CATEGORY_RULES[terms.category];
  const onLadder = (each: Ladder, enlistmentDate: Day): Promotion[] =>
    dueDates(each, { ...terms, enlistmentDate }).map((date, rung) => ({
      rank: LADDERS[each][rung + 1]!,
      date,
      adjusted: false,
      earliest: each in LEAST_MONTHS,
    }));
  const promotions = ladder ? onLadder(ladder, terms.enlistmentDate) : [];
  if (!extension) return promotions;
  return [
    ...promotions,
    { rank: 'staff_sergeant', date: extension.from, adjusted: false, earliest: false },
    ...onLadder('nco', extension.from),
  ];
}

/** An override wins, but no rank comes before the day after the one below it. */
export function adjustPromotions(due: Promotion[], terms: ServiceTerms): Promotion[] {
  let previous = terms.enlistmentDate;
  return due.map((promotion) => {
    const override = terms.promotionOverrides?.[promotion.rank];
    const wanted = override ?? promotion.date;
    previous = wanted > previous ? wanted : plusDays(previous, 1);
    return override
      ? { rank: promotion.rank, date: previous, adjusted: true, earliest: false }
      : { ...promotion, date: previous };
  });
}
