/** Stands in the app's place while part of the user's data cannot be read. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useBlockingParts } from '@/hooks/storage/use-unreadable';
import { useWords } from '@/hooks/use-words';
import { storageWords } from '@/locales/storage';

import { WhenReadable } from './when-readable';

export function RecoveryScreen(): ReactNode {
  const t = useWords(storageWords);
  const parts = useBlockingParts();
  return (
    <Screen tab title={t('title')}>
      <Aside>{t('intro')}</Aside>
      {parts.map((name) => (
        <WhenReadable key={name} name={name} />
      ))}
      <Button
        kind="quiet"
        icon="archive-outline"
        label={t('restore')}
        onPress={() => router.push('/restore')}
      />
    </Screen>
  );
}
