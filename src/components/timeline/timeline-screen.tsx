/** What comes next, and how far have we come? */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DidHeGo } from '@/components/leave/did-he-go';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { progressOn } from '@/lib/service';
import { commonWords } from '@/locales/common';
import { timelineWords } from '@/locales/timeline';

import { BesideList } from './beside-list';
import { Overview } from './overview';
import { TimelineList } from './timeline-list';

export function TimelineScreen(): ReactNode {
  const t = useWords(timelineWords);
  const common = useWords(commonWords);
  const today = useToday();
  const serving = useSoldier();
  const whose = useWhose();
  const { soldier, plan } = serving;
  const progress = t('progress', {
    total: plan.totalDays,
    served: progressOn(plan, today).servedDays,
  });

  const actions = (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('calendar')}
        onPress={() => router.navigate({ pathname: '/notes', params: { tab: 'schedule' } })}
      />
      <Button
        kind="main"
        icon="add"
        label={common('add')}
        spoken={t('addEvent')}
        onPress={() => router.push('/event')}
      />
    </>
  );
  const lead = (
    <>
      <DidHeGo />
      <Overview serving={serving} today={today} />
    </>
  );

  return (
    <Screen
      tab
      wide
      scroll={false}
      eyebrow={whose ? `${whose} · ${progress}` : progress}
      title={common('tab.timeline')}
      actions={actions}>
      <BesideList lead={lead}>
        {(above) => <TimelineList key={soldier.id} {...{ serving, today, above }} />}
      </BesideList>
    </Screen>
  );
}
