import { type ReactNode, useState } from 'react';

import { Choices } from '@/components/ui/choices';
import { Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { FIRST_PAY_YEAR, payGap } from '@/lib/pay/pay';
import { serviceWords } from '@/lib/service/words';
import { payWords } from '@/locales/pay';

import { PayView } from './pay-view';
import { SavingsView } from './savings-view';

const VIEWS = ['pay', 'savings'] as const;

export function PayScreen(): ReactNode {
  const t = useWords(payWords);
  const service = useWords(serviceWords);
  const { soldier, plan } = useSoldier();
  const whose = useWhose();
  const [view, setView] = useState<(typeof VIEWS)[number]>('pay');
  const gap = payGap(plan);

  return (
    <Screen wide eyebrow={whose} title={t('title')}>
      {gap ? (
        <Empty
          icon="wallet-outline"
          title={t(`gap.${gap}`, { year: FIRST_PAY_YEAR })}
          message={t(`gap.${gap}.detail`, { category: service(plan.category) })}
        />
      ) : (
        <>
          <Choices
            tabs
            fill
            label={t('title')}
            options={VIEWS.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={setView}
          />
          {plan.term.extension && <Notice text={t('conscriptOnly')} />}
          {view === 'pay' ? (
            <PayView plan={plan} />
          ) : (
            <SavingsView key={soldier.id} soldier={soldier} plan={plan} />
          )}
        </>
      )}
    </Screen>
  );
}
