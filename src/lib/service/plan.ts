/** A whole service laid out in days: the rules first, then the user's own dates over them. */
import { type Day, daysBetween } from '../dates/day';
import { CATEGORY_RULES } from './categories';
import { adjustPromotions, duePromotions, type Promotion } from './promotions';
import { type Term, workOutTerm } from './term';
import { type Category, LADDERS, type Rank, type ServiceTerms } from './terms';
import { type Training, trainingOf } from './training';

export interface ServicePlan {
  category: Category;
  enlistmentDate: Day;
  dischargeDate: Day;
  dischargeAdjusted: boolean;
  /** Both the first and the last day count. */
  totalDays: number;
  /** Null in a category without ranks. */
  firstRank: Rank | null;
  /** In order, and only those that come by the discharge date. */
  promotions: Promotion[];
  /** Basic training, where its dates can be known. */
  training?: Training;
  countFromEnlistment: boolean;
  /** What the rules alone give. */
  term: Term;
}

export function planService(terms: ServiceTerms): ServicePlan {
  const { category, enlistmentDate } = terms;
  const { ladder } = CATEGORY_RULES[category];
  const term = workOutTerm(terms);
  const dischargeDate = terms.dischargeOverride ?? term.end;
  return {
    category,
    enlistmentDate,
    dischargeDate,
    dischargeAdjusted: terms.dischargeOverride !== undefined,
    totalDays: daysBetween(enlistmentDate, dischargeDate) + 1,
    firstRank: ladder ? LADDERS[ladder][0] : null,
    promotions: adjustPromotions(duePromotions(terms, term), terms).filter(
      ({ date }) => date <= dischargeDate
    ),
    training: trainingOf(terms, dischargeDate),
    countFromEnlistment: terms.countFromEnlistment ?? false,
    term,
  };
}

/** The day of the graduation from basic training, or undefined where it cannot be known. */
export function trainingEnd(terms: ServiceTerms): Day | undefined {
  return planService(terms).training?.end;
}
