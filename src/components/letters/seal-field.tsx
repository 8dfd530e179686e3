/** When a letter opens: at once, on one of his milestones, or on a date. */
import type { ReactNode } from 'react';

import { Choices, type Option } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import type { LetterForm } from '@/hooks/letters/use-letter-form';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Seal } from '@/lib/api/letters';
import { plusDays } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import { comingMilestones } from '@/lib/letters/seal';
import { endKey, type ServicePlan } from '@/lib/service';
import { promotionName, serviceWords } from '@/lib/service/words';
import { writeLetterWords } from '@/locales/write-letter';

type Choice = Seal['until'] | 'none';

export function SealField({ form, plan }: { form: LetterForm; plan?: ServicePlan }): ReactNode {
  const t = useWords(writeLetterWords);
  const service = useWords(serviceWords);
  const language = useLanguage();
  const today = useToday();
  const { draft, sealDay, dayProblem, change } = form;
  const chosen = draft.seal?.until ?? 'none';
  const milestones = plan ? comingMilestones(plan, today) : [];

  function optionOf(value: Choice): Option<Choice> {
    if (value === 'none' || value === 'date') return { value, label: t(`seal.${value}`) };
    if (value === 'graduation') return { value, label: service(value) };
    if (value === 'discharge')
      return { value, label: service(plan ? endKey(plan.category) : value) };
    return { value, label: promotionName(service, value) };
  }

  function choose(until: Choice): void {
    const day = milestones.find((each) => each.until === until)?.day ?? '';
    if (until !== chosen) change({ seal: until === 'none' ? null : { until, day } });
  }

  const offered: Choice[] = ['none', ...milestones.map(({ until }) => until), 'date'];
  const until = sealDay && t('seal.hint', { day: formatDay(sealDay, language, today) });
  const isDate = chosen === 'date';
  return (
    <>
      <Field
        label={t('seal')}
        {...(!isDate && { hint: until && `${until} ${t('seal.follows')}`, error: dayProblem })}>
        <Choices
          label={t('seal')}
          options={[...new Set([...offered, chosen] as const)].map(optionOf)}
          value={chosen}
          onChange={choose}
        />
      </Field>
      {isDate && (
        <DateField
          label={t('seal.day')}
          value={draft.seal?.day ?? ''}
          onChange={(day) => change({ seal: { until: 'date', day } })}
          onSubmitEditing={undefined}
          bearing={{ today, direction: 'next' }}
          opensAt={plusDays(today, 1)}
          error={dayProblem}
        />
      )}
    </>
  );
}
