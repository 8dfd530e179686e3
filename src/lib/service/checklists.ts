/** What there is to tick off before a service and after it. The wording is in `locales/checklist.ts`. */
export const CHECKLISTS = {
  before: {
    prepare: ['examination', 'college', 'loans', 'subscriptions', 'phonePlan', 'haircut'],
    bring: ['notice', 'identity', 'card', 'papers', 'phone', 'medicine', 'skinCare', 'photos'],
    leaveBehind: ['tobacco', 'valuables', 'electronics', 'glass'],
  },
  after: {
    savings: ['closeSavings', 'certificate', 'stateAddition'],
    life: ['readmission', 'reserve'],
  },
} as const;

export type Checklist = keyof typeof CHECKLISTS;
type Groups = (typeof CHECKLISTS)['before'] & (typeof CHECKLISTS)['after'];
export type ChecklistGroup = keyof Groups;
export type ChecklistItem = Groups[ChecklistGroup][number];

export const CHECKLIST_ITEMS: readonly ChecklistItem[] = Object.values(CHECKLISTS).flatMap(
  (groups) => Object.values<readonly ChecklistItem[]>(groups).flat()
);
