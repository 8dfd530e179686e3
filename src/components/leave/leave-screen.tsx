/** The leave balance, over the grants and the leave that it is made of. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BesideList } from '@/components/timeline/beside-list';
import { EntryRow } from '@/components/timeline/entry-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Row } from '@/components/ui/row';
import { RuledList } from '@/components/ui/ruled-list';
import { Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { useDrawsText } from '@/hooks/leave/use-draws-text';
import { useBalance, useLeave } from '@/hooks/leave/use-leave';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { formatDotted } from '@/lib/dates/format';
import { expiringSoon } from '@/lib/leave/balance';
import type { Grant } from '@/lib/leave/grant';
import { usualGrantId, usualRegularDays } from '@/lib/leave/usual';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { commonWords } from '@/locales/common';
import { leaveWords } from '@/locales/leave';

import { BalanceTable } from './balance-table';
import { DidHeGo } from './did-he-go';
import { GrantRow } from './grant-row';
import { LeaveSummary } from './leave-summary';
import { Overdrawn } from './overdrawn';

const LISTS = {
  grants: { form: '/grant', add: 'addGrant', empty: 'noGrants' },
  leaves: { form: '/event', add: 'addLeave', empty: 'noLeaves' },
} as const;
type ListName = keyof typeof LISTS;

export function LeaveScreen(): ReactNode {
  const t = useWords(leaveWords);
  const common = useWords(commonWords);
  const today = useToday();
  const serving = useSoldier();
  const { soldier, plan } = serving;
  const whose = useWhose();
  const drawsText = useDrawsText();
  const keepsBalance = useCanEdit(soldier)('leave');
  const { grants, leaves } = useLeave(serving);
  const balance = useBalance(serving, today);
  const [chosen, setChosen] = useState<ListName>('grants');
  const list = keepsBalance ? chosen : 'leaves';
  const { form, add, empty } = LISTS[list];

  function renderRow(row: Grant | ScheduleEvent): ReactNode {
    if ('kind' in row) {
      const assumed = row.id === usualGrantId(soldier.id) && row.days === usualRegularDays(plan);
      const unspent = balance?.unspent.get(row.id) ?? 0;
      return <GrantRow grant={row} {...{ unspent, assumed, today }} />;
    }
    const note = balance && drawsText(balance.charges.get(row));
    return <EntryRow entry={row} {...{ serving, today, note }} />;
  }

  const expiring = balance && expiringSoon(grants, balance, today);
  const summary = (
    <>
      <LeaveSummary left={balance?.total.left} {...{ plan, leaves, today }} />
      <DidHeGo />
      {balance && <Overdrawn shortfalls={balance.shortfalls} advice={t('shortAdvice')} />}
      {expiring && (
        <Notice
          icon="hourglass-outline"
          text={t('expiring', {
            count: expiring.days,
            day: formatDotted(expiring.first),
          })}
        />
      )}
      {balance && today < plan.dischargeDate && (
        <Card ruled>
          <Row
            icon="sparkles-outline"
            title={t('bestDays')}
            detail={t('bestDaysDetail')}
            onPress={() => router.push('/best-days')}
          />
        </Card>
      )}
      {balance && <BalanceTable balance={balance} />}
      {!keepsBalance && <Notice icon="people-outline" text={t('notShared')} />}
    </>
  );
  const tabs = keepsBalance && (
    <Choices
      tabs
      fill
      label={t('lists')}
      options={(['grants', 'leaves'] as const).map((value) => ({ value, label: t(value) }))}
      value={list}
      onChange={setChosen}
    />
  );
  const addButton = (
    <Button
      kind="main"
      icon="add"
      label={common('add')}
      spoken={t(add)}
      onPress={() => router.push(form)}
    />
  );

  return (
    <Screen wide scroll={false} eyebrow={whose} title={t('title')} actions={addButton}>
      <BesideList lead={summary}>
        {(above) => (
          <RuledList<Grant | ScheduleEvent>
            data={{ grants, leaves }[list]}
            keyExtractor={({ id }) => id}
            renderRow={renderRow}
            header={
              <>
                {above}
                {tabs}
              </>
            }
            empty={<Empty icon="ticket-outline" title={t(empty)} message={t(`${empty}Detail`)} />}
          />
        )}
      </BesideList>
    </Screen>
  );
}
