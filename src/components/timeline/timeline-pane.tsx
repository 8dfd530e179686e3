/** The timeline in short, beside Home at desktop width. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/ui/card';
import { useEntries } from '@/hooks/schedule/use-entries';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { splitAtToday } from '@/lib/schedule/timeline';
import { commonWords } from '@/locales/common';
import { timelineWords } from '@/locales/timeline';

import { EntryRow } from './entry-row';
import { ServiceGrid } from './service-grid';

const ROWS = 4;

export function TimelinePane(): ReactNode {
  const t = useWords(timelineWords);
  const common = useWords(commonWords);
  const today = useToday();
  const serving = useSoldier();
  const { coming } = splitAtToday(useEntries(serving, today), today);
  return (
    <View className="gap-3.5">
      <ServiceGrid serving={serving} today={today} />
      {coming.length > 0 && (
        <Section
          title={t('coming')}
          link={{ label: common('seeAll'), onPress: () => router.navigate('/timeline') }}>
          <Card ruled>
            {coming.slice(0, ROWS).map((entry) => (
              <EntryRow key={entry.id} {...{ entry, serving, today }} />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}
