/** The service rules. They load no Valibot or i18next: the page's start-up script bundles it. */
export { branchOf, endKey, followsBranch, startKey } from './categories';
export { planService, type ServicePlan, trainingEnd } from './plan';
export { countedTo, formatPercent, type Progress, progressAt, progressOn } from './progress';
export type { Promotion } from './promotions';
export {
  nextPromotion,
  type PayStep,
  payStepOn,
  rankFractionOn,
  rankOn,
  reserveOn,
} from './standing';
export { type Certainty, isEstimate, type Term, termEnd } from './term';
export * from './terms';
export type { Training } from './training';
