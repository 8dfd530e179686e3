/** Reported posts and comments to review, and hidden ones to restore. */
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/online/paged-list';
import { Choices } from '@/components/ui/choices';
import { Empty } from '@/components/ui/states';
import { useCases } from '@/hooks/operator/use-cases';
import { useWords } from '@/hooks/use-words';
import { operatorWords } from '@/locales/operator';

import { CaseRow } from './case-row';

const STATES = ['open', 'hidden'] as const;

export function ReportsDesk(): ReactNode {
  const t = useWords(operatorWords);
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const cases = useCases(state);

  return (
    <>
      <Choices
        tabs
        label={t('reports')}
        options={STATES.map((value) => ({ value, label: t(`reports.${value}`) }))}
        value={state}
        onChange={setState}
      />
      <PagedList
        key={state}
        list={cases}
        renderRow={(report) => <CaseRow key={report.id} report={report} open={state === 'open'} />}
        empty={
          <Empty
            icon="flag-outline"
            title={t(`reports.empty.${state}`)}
            message={t('reports.hint')}
          />
        }
      />
    </>
  );
}
