import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { START } from '@/constants/route-table';
import { useSavedData } from '@/hooks/storage/use-saved-data';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

export function NotFoundScreen(): ReactNode {
  const t = useWords(commonWords);
  const start = START[useSavedData()];
  return (
    <Screen title={t('notFound.title')}>
      <Empty
        icon="trail-sign-outline"
        title={t('notFound.message')}
        action={{ label: t('goHome'), onPress: () => router.replace(start) }}
      />
    </Screen>
  );
}
