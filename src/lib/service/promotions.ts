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

type Months = readonly [number, number, number];

interface RankEra {
  /** The day on which these months came into force, for men already serving too. */
  from: Day;
  months: Months;
  /** A passing rule for men who were already in. */
  earlier?: { enteredBefore: Day; months: Months };
}

const RUNGS = [0, 1, 2] as const;

/** Least months in each of a conscript's first three ranks. */
const CONSCRIPT_ERAS: readonly RankEra[] = [
  { from: '1982-09-20', months: [5, 7, 8] },
  { from: '1995-09-20', months: [5, 6, 8] },
  { from: '2005-04-01', months: [5, 6, 7] },
  {
    from: '2013-01-01',
    months: [3, 7, 7],
    earlier: { enteredBefore: '2012-09-02', months: [3, 6, 7] },
  },
  { from: '2019-09-01', months: [2, 6, 6] },
];

/** Months of social service before each higher grade of pay, the month of call-up counting whole. */
const GRADE_ERAS: readonly RankEra[] = [
  { from: '1990-01-01', months: [6, 14, 23] },
  { from: '2004-02-01', months: [6, 13, 21] },
  { from: '2013-12-01', months: [3, 10, 17] },
  { from: '2020-01-01', months: [2, 8, 14] },
];

/** Least months from appointment to each rank after the first. */
const LEAST_MONTHS = { nco: [24], officer: [12, 36] };

function firstOnOrAfter(day: Day): Day {
  return plusMonths(monthStart(plusDays(day, -1)), 1);
}

/** The first era whose rule is met before the next era replaces it. */
function eraMet(eras: readonly RankEra[], dueIn: (era: RankEra) => Day): RankEra {
  return eras.find((era, index) => dueIn(era) < (eras[index + 1]?.from ?? '9999'))!;
}

/** Time in rank counts, so a man promoted by a change of rules starts his next rank from there. */
function conscriptDates(start: Day, entry: Day): Day[] {
  let origin = start;
  let counted = 0;
  return RUNGS.map((rung) => {
    const monthsIn = ({ months, earlier }: RankEra): number =>
      counted + (earlier && entry < earlier.enteredBefore ? earlier.months : months)[rung];
    const era = eraMet(CONSCRIPT_ERAS, (each) => plusMonths(origin, monthsIn(each)));
    counted = monthsIn(era);
    if (plusMonths(origin, counted) < era.from) [origin, counted] = [firstOnOrAfter(era.from), 0];
    return plusMonths(origin, counted);
  });
}

function gradeDates(start: Day): Day[] {
  return RUNGS.map((rung) => {
    const dueIn = ({ months }: RankEra): Day => plusMonths(start, months[rung]);
    const era = eraMet(GRADE_ERAS, dueIn);
    return dueIn(era) < era.from ? era.from : dueIn(era);
  });
}

function dueDates(
  ladder: Ladder,
  { enlistmentDate: entry, countFromEnlistment }: ServiceTerms
): Day[] {
  if (ladder === 'nco' || ladder === 'officer') {
    return LEAST_MONTHS[ladder].map((months) => plusMonths(entry, months));
  }
  if (ladder === 'grade') return gradeDates(countFromEnlistment ? entry : monthStart(entry));
  return conscriptDates(countFromEnlistment ? entry : firstOnOrAfter(entry), entry);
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
