/** What becomes of a stored profile, and of its dates set by hand, when it is edited. */
import { parseDay } from '../dates/parse-day';
import { changedFields } from '../saved/changed-fields';
import { followsBranch } from './categories';
import type { Draft } from './draft';
import { type Adjustable, ADJUSTABLE } from './overrides';
import type { ServiceTerms } from './terms';

/** Whether the dates are now worked out from something else. A half-typed entry date is no change. */
function hasNewBasis(opened: Draft, draft: Draft): boolean {
  const [was, is] = [parseDay(opened.enlistmentDate), parseDay(draft.enlistmentDate)];
  return (
    (was.ok && is.ok && was.day !== is.day) ||
    (followsBranch(draft.category) && opened.branch !== draft.branch) ||
    (['category', 'ruleSet', 'months'] as const).some((field) => opened[field] !== draft[field])
  );
}

/** The dates that were set by hand for another category or entry date than the draft now has. */
export function outdatedOverrides(opened: Draft, draft: Draft): Adjustable[] {
  if (!hasNewBasis(opened, draft)) return [];
  return ADJUSTABLE.filter(
    (key) => opened.overrides[key] && opened.overrides[key] === draft.overrides[key]
  );
}

export function withoutOverrides(draft: Draft, keys: readonly Adjustable[]): Draft {
  const cleared = Object.fromEntries(keys.map((key) => [key, null]));
  return { ...draft, overrides: { ...draft.overrides, ...cleared } };
}

/** Each promotion's date is a field of its own, though they are stored as one. */
export function editedPromotions(
  latest: ServiceTerms,
  opened: ServiceTerms,
  edited: ServiceTerms
): ServiceTerms['promotionOverrides'] {
  const changes = changedFields(opened.promotionOverrides ?? {}, edited.promotionOverrides ?? {});
  if (Object.keys(changes).length === 0) return latest.promotionOverrides;
  const dates = Object.entries({ ...latest.promotionOverrides, ...changes });
  return Object.fromEntries(dates.filter(([, day]) => day));
}
