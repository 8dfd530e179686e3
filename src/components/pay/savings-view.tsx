import type { ReactNode } from 'react';

import { Panes } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useSavings } from '@/hooks/pay/use-savings';
import type { PlannedSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { formatDotted } from '@/lib/dates/format';
import { formatWon, lastConscriptDay, runningSums, sumOf } from '@/lib/pay/pay';
import { depositDays, savingsByMonth } from '@/lib/pay/savings';
import { payWords } from '@/locales/pay';

import { MonthChart } from './month-chart';
import { MonthTable } from './month-table';
import { SavingsFields } from './savings-fields';
import { TotalCard } from './total-card';

const PARTS = ['deposit', 'interest', 'state'] as const;
const TONES = { deposit: 'accent', interest: 'leave', state: 'visit' } as const;

export function SavingsView({ soldier, plan }: PlannedSoldier): ReactNode {
  const t = useWords(payWords);
  const savings = useSavings(soldier.id);
  const { choice } = savings;
  const deposits = savingsByMonth(plan, choice);
  const capped = deposits.find(({ deposit }) => deposit < choice.deposit);

  if (deposits.length === 0)
    return <Empty icon="wallet-outline" title={t('noScheme')} message={t('noScheme.detail')} />;
  return (
    <Panes>
      <>
        <TotalCard
          label={t('savingsTotal', { day: formatDotted(lastConscriptDay(plan)) })}
          parts={PARTS.map((part) => ({ name: t(part), won: sumOf(deposits, part) }))}
        />
        <SavingsFields savings={savings} days={depositDays(plan)} />
        {capped && <Notice text={t('capped', { amount: formatWon(capped.deposit) })} />}
        <MonthChart
          title={t('savingsChart')}
          months={deposits.map(({ day }) => day)}
          series={PARTS.map((part) => ({
            name: t(part),
            tone: TONES[part],
            values: runningSums(deposits, part),
          }))}
        />
      </>
      <>
        <MonthTable
          columns={PARTS.map((part) => t(part))}
          rows={deposits.map((row) => ({ day: row.day, amounts: PARTS.map((part) => row[part]) }))}
          totals={PARTS.map((part) => sumOf(deposits, part))}
        />
        <Txt kind="caption">{t('savingsNote')}</Txt>
      </>
    </Panes>
  );
}
