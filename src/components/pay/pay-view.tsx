import type { ReactNode } from 'react';

import { Bar } from '@/components/ui/bar';
import { Panes } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { LAST_PAY_YEAR, payByMonth, runningSums, sumOf } from '@/lib/pay/pay';
import type { ServicePlan } from '@/lib/service';
import { serviceWords } from '@/lib/service/words';
import { payWords } from '@/locales/pay';

import { MonthChart } from './month-chart';
import { MonthTable } from './month-table';
import { TotalCard } from './total-card';

export function PayView({ plan }: { plan: ServicePlan }): ReactNode {
  const t = useWords(payWords);
  const service = useWords(serviceWords);
  const months = payByMonth(plan);
  const running = runningSums(months, 'won');
  const total = sumOf(months, 'won');
  const soFar = sumOf(payByMonth(plan, useToday()), 'won');
  const years = { year: LAST_PAY_YEAR, from: LAST_PAY_YEAR + 1 };

  return (
    <Panes>
      <>
        <TotalCard
          label={t('payTotal')}
          parts={[
            { name: t('soFar'), won: soFar },
            { name: t('toCome'), won: total - soFar },
          ]}>
          <Bar share={soFar / total} label={t('soFar')} />
        </TotalCard>
        <MonthChart
          title={t('payChart')}
          months={months.map(({ month }) => month)}
          series={[
            {
              name: t('published'),
              tone: 'accent',
              values: months.map(({ won, assumed }) => (assumed ? 0 : won)),
            },
            {
              name: t('borrowed', years),
              tone: 'leave',
              values: months.map(({ won, assumed }) => (assumed ? won : 0)),
            },
          ]}
        />
        {months.some(({ assumed }) => assumed) && <Notice text={t('assumed', years)} />}
      </>
      <>
        <MonthTable
          columns={[t('pay'), t('runningTotal')]}
          rows={months.map(({ month, rank, won, assumed }, index) => ({
            day: month,
            note: service(rank) + (assumed ? '*' : ''),
            amounts: [won, running[index]!],
          }))}
          totals={[total, null]}
        />
        <Txt kind="caption">{t('payNote')}</Txt>
      </>
    </Panes>
  );
}
