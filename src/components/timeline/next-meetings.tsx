/** Home's answer to "when do we next meet?". It loads neither the lunar calendar nor the holidays. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useEvents } from '@/hooks/schedule/use-events';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { nextMeetings } from '@/lib/schedule/timeline';
import { scheduleWords } from '@/lib/schedule/words';
import { commonWords } from '@/locales/common';

import { EntryRow } from './entry-row';

export function NextMeetings(): ReactNode {
  const t = useWords(scheduleWords);
  const common = useWords(commonWords);
  const today = useToday();
  const serving = useSoldier();
  const meetings = nextMeetings(useEvents(serving), today);
  if (!meetings.length && today > serving.plan.dischargeDate) return null;

  const invitation = !serving.soldier.followedToken && {
    detail: t('addMeeting'),
    onPress: () => router.push('/event'),
  };
  return (
    <Section
      title={t('nextMeetings')}
      link={{ label: common('seeAll'), onPress: () => router.navigate('/timeline') }}>
      <Card ruled testID="next-meetings">
        {meetings.map((entry) => (
          <EntryRow key={entry.id} {...{ entry, serving, today }} />
        ))}
        {!meetings.length && (
          <Row icon="calendar-outline" title={t('noMeetings')} {...invitation} />
        )}
      </Card>
    </Section>
  );
}
