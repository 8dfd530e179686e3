import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Txt } from '@/components/ui/txt';
import type { SoldierForm } from '@/hooks/profile/use-soldier-form';
import { useWords } from '@/hooks/use-words';
import { profileWords } from '@/locales/profile';

const ANSWERS = ['recalculate', 'keep'] as const;

/** Asks what becomes of adjusted dates, once the category or the entry date has changed. */
export function RecalculateChoice({ form: { outdated } }: { form: SoldierForm }): ReactNode {
  const t = useWords(profileWords);
  if (!outdated) return null;
  const question = t('outdated', { count: outdated.count });
  return (
    <Card accent>
      <Txt role="alert">{question}</Txt>
      <Choices
        fill
        label={question}
        options={ANSWERS.map((value) => ({ value, label: t(`outdated.${value}`) }))}
        value={outdated.kept ? 'keep' : 'recalculate'}
        onChange={(answer) => outdated.keep(answer === 'keep')}
      />
    </Card>
  );
}
