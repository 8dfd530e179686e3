import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Field, TextField } from '@/components/ui/field';
import { Notice } from '@/components/ui/states';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { WidgetForm } from '@/hooks/widgets/use-widget-form';
import { endKey, serviceWords } from '@/lib/service/words';
import { MAX_DATE_TITLE, targetsFor } from '@/lib/widgets/setup';
import { widgetWords } from '@/locales/widgets';

export function TargetFields({ form }: { form: WidgetForm }): ReactNode {
  const t = useWords(widgetWords);
  const today = useToday();
  const { soldier } = form;
  const end = useWords(serviceWords)(endKey(soldier.category));
  const target = form.setup.target ?? 'discharge';
  return (
    <>
      <Field
        label={t('target')}
        hint={
          target === 'discharge'
            ? undefined
            : t(`target.${target}.hint`, { end: end.toLowerCase() })
        }>
        <Choices
          fill
          label={t('target')}
          options={targetsFor(soldier.version).map((value) => ({
            value,
            label: value === 'discharge' ? end : t(`target.${value}`),
          }))}
          value={target}
          onChange={(value) => form.change({ target: value })}
        />
      </Field>
      {target === 'couple' && !soldier.anniversary && <Notice text={t('couple.none')} />}
      {target === 'date' && (
        <>
          <TextField
            label={t('date.title')}
            placeholder={t('date.example')}
            limit={MAX_DATE_TITLE}
            {...form.typed('title')}
          />
          <DateField
            label={t('date.day')}
            bearing={{ today, direction: 'next' }}
            {...form.typed('day')}
          />
        </>
      )}
    </>
  );
}
