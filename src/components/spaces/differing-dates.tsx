import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { ServiceTerms } from '@/lib/service/terms';
import { joinWords } from '@/locales/join';

import { Comparison } from './comparison';
import { differences } from './record-lines';

/** What the user typed of a soldier, where the shared record will replace it. */
export function DifferingDates({
  own,
  shared,
}: {
  own: ServiceTerms;
  shared: ServiceTerms;
}): ReactNode {
  const t = useWords(joinWords);
  const lines = differences('soldier', own, shared, useLanguage());
  if (!lines.length) return null;
  return (
    <Section title={t('match.differs')}>
      <Card>
        <Comparison heads={[t('match.before'), t('match.after')]} lines={lines} />
      </Card>
    </Section>
  );
}
