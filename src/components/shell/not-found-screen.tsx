import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

export function NotFoundScreen(): ReactNode {
  const t = useWords(commonWords);
  return (
    <Screen title={t('notFound.title')}>
      <Empty
        icon="trail-sign-outline"
        title={t('notFound.message')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
