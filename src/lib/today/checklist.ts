/** Which checklist is his on a day, and how far it has come. */
import { type Day, plusMonths } from '../dates/day';
import { payGap } from '../pay/pay';
import type { Serving } from '../schedule/entry';
import {
  type Checklist,
  type ChecklistGroup,
  type ChecklistItem,
  CHECKLISTS,
} from '../service/checklists';

export interface ChecklistState {
  list: Checklist;
  groups: { group: ChecklistGroup; items: readonly ChecklistItem[] }[];
  total: number;
  /** Not ticked yet, in order. */
  open: ChecklistItem[];
  /** Its time has come, so Home offers it. */
  due: boolean;
}

/** By then a term has begun and the first year of the reserve has come. */
const MONTHS_DUE_AFTER = 12;

export function checklistOn({ soldier, plan }: Serving, day: Day): ChecklistState {
  const { training, dischargeDate } = plan;
  const list = day <= (training?.start ?? plan.enlistmentDate) ? 'before' : 'after';
  const groups = Object.entries<readonly ChecklistItem[]>(CHECKLISTS[list])
    .map(([group, items]) => ({ group: group as ChecklistGroup, items }))
    .filter(({ group }) => group !== 'savings' || !payGap(plan));
  const items = groups.flatMap((each) => each.items);
  const open = items.filter((item) => !soldier.checklist?.[item]);
  const due =
    list === 'before'
      ? training !== undefined && day <= plan.enlistmentDate
      : open.length > 0 &&
        day > dischargeDate &&
        day <= plusMonths(dischargeDate, MONTHS_DUE_AFTER);
  return { list, groups, total: items.length, open, due };
}
