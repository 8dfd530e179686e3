/** What a reminder adds to the date of a milestone. */
import type { Day } from '../dates/day';
import { payGap } from '../pay/pay';
import type { Milestone, Serving } from '../schedule/entry';
import { checklistOn } from '../today/checklist';
import { occasionLine } from '../today/describe';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import { reminderWords } from './words';

/** On the day itself, Home's line for it. Before, what there is still time to see to. */
export function adviceFor(
  milestone: Milestone,
  serving: Serving,
  day: Day,
  language: Language
): string | undefined {
  if (milestone.start === day) return occasionLine(milestone, serving, language);
  const t = translator(reminderWords, language);
  const { plan } = serving;
  switch (milestone.type) {
    case 'enlistment': {
      const { due, open } = checklistOn(serving, day);
      return due && open.length ? t('unticked', { count: open.length }) : undefined;
    }
    case 'graduation':
      return plan.training?.adjusted ? undefined : t('onlyExpected');
    case 'discharge':
      return payGap(plan) || plan.term.extension ? undefined : t('keepSavings');
    default:
      return undefined;
  }
}
