/** When to take the leave that is left, and when he comes home if he saves it all. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AudienceLine } from '@/components/schedule/audience-line';
import { Aside } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Panes, Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { useBestDays } from '@/hooks/leave/use-best-days';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { scheduleWords } from '@/lib/schedule/words';
import { bestDaysWords } from '@/locales/best-days';
import { leaveWords } from '@/locales/leave';

import { FinalLeaveCard, SuggestionCard } from './trip-cards';

function BestDays(): ReactNode {
  const t = useWords(bestDaysWords);
  const leave = useWords(leaveWords);
  const schedule = useWords(scheduleWords);
  const today = useToday();
  const serving = useSoldier();
  const keepsBalance = useCanEdit(serving.soldier)('leave');
  const best = useBestDays(serving, today);

  if (!keepsBalance) return <Notice icon="people-outline" text={leave('notShared')} />;
  if (today >= serving.plan.dischargeDate) return <Empty icon="ribbon-outline" title={t('over')} />;
  if (!best) {
    const action = { label: leave('addGrant'), onPress: () => router.push('/grant') };
    return (
      <Empty
        icon="ticket-outline"
        title={t('noLeave')}
        message={t('noLeaveDetail')}
        action={action}
      />
    );
  }

  const { left, suggestions, final, plan } = best;
  const question = t('length', { count: left });
  const lengths = best.lengths.map((count) => ({
    value: count,
    label: count > 1 ? schedule('stay', { count, nights: count - 1 }) : t('oneDay'),
  }));

  return (
    <Panes>
      <>
        <Field label={question}>
          <Choices
            fill
            label={question}
            options={lengths}
            value={best.length}
            onChange={best.setLength}
          />
          <AudienceLine soldierId={serving.soldier.id} type="leave" lead={t('seenBy')} />
        </Field>
        {suggestions.map((trip, index) => (
          <SuggestionCard key={trip.start} best={index === 0} {...{ trip, serving, today, plan }} />
        ))}
        {!suggestions.length && <Empty title={t('noRoom')} message={t('noRoomDetail')} />}
      </>
      <>
        {final && <FinalLeaveCard trip={final} {...{ serving, today, plan }} />}
        <Aside>{best.avoidsPeriod ? `${t('how')} ${t('period')}` : t('how')}</Aside>
      </>
    </Panes>
  );
}

export function BestDaysScreen(): ReactNode {
  return (
    <Screen wide eyebrow={useWhose()} title={useWords(leaveWords)('bestDays')}>
      <BestDays />
    </Screen>
  );
}
