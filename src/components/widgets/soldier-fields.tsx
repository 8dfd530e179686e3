/** Whose widgets are set up, and whom each placed one shows. Both are for several soldiers. */
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { useWords } from '@/hooks/use-words';
import { usePlacedWidgets } from '@/hooks/widgets/use-placed-widgets';
import type { WidgetForm } from '@/hooks/widgets/use-widget-form';
import type { Soldier } from '@/lib/service/soldier';
import { soldierOfPlaced } from '@/lib/widgets/slots';
import { widgetNames } from '@/locales/widget-names';
import { widgetWords } from '@/locales/widgets';

interface SoldierFieldProps {
  label: string;
  soldiers: readonly Soldier[];
  value: Soldier | undefined;
  onChange: (soldier: Soldier) => unknown;
}

export function SoldierField({ label, soldiers, value, onChange }: SoldierFieldProps): ReactNode {
  return (
    <Field label={label}>
      <Choices
        label={label}
        options={soldiers.map(({ id, nickname }) => ({ value: id, label: nickname }))}
        value={value?.id}
        onChange={(chosen) => onChange(soldiers.find(({ id }) => id === chosen)!)}
      />
    </Field>
  );
}

export function PlacedWidgets({
  form: { style, soldier, source },
}: {
  form: WidgetForm;
}): ReactNode {
  const t = useWords(widgetWords);
  const name = useWords(widgetNames)(style);
  const { ids, give } = usePlacedWidgets(style, soldier.id);
  if (!ids.length) return null;
  return (
    <Section title={t('placed', { name })}>
      <Card>
        {ids.map((id, index) => (
          <SoldierField
            key={id}
            label={t('placed.nth', { number: index + 1 })}
            soldiers={source.soldiers}
            value={soldierOfPlaced(style, id, source)}
            onChange={(chosen) => give(id, chosen.id)}
          />
        ))}
      </Card>
    </Section>
  );
}
