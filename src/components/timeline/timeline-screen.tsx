/** What comes next, and how far have we come? */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { progressOn } from '@/lib/service';
import { commonWords } from '@/locales/common';
import { timelineWords } from '@/locales/timeline';

import { BesideList } from './beside-list';
import { LeaveLink } from './leave-link';
import { ServiceGrid } from './service-grid';
import { TimelineList } from './timeline-list';

export function TimelineScreen(): ReactNode {
  const t = useWords(timelineWords);
  const common = useWords(commonWords);
  const today = useToday();
  const serving = useSoldier();
  const { soldier, plan } = serving;

  const actions = !soldier.followedToken && (
    <Button
      kind="main"
      icon="add"
      label={common('add')}
      spoken={t('addEvent')}
      onPress={() => router.push('/event')}
    />
  );
  const overview = (
    <View>
      <ServiceGrid serving={serving} today={today} />
      <LeaveLink serving={serving} today={today} />
    </View>
  );

  return (
    <Screen
      tab
      wide
      scroll={false}
      eyebrow={t('progress', { total: plan.totalDays, served: progressOn(plan, today).servedDays })}
      title={common('tab.timeline')}
      actions={actions}>
      <BesideList lead={overview}>
        {(above) => <TimelineList key={soldier.id} {...{ serving, today, above }} />}
      </BesideList>
    </Screen>
  );
}
