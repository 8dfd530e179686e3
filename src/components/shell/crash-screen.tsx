import { type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Empty } from '@/components/ui/states';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

export function CrashScreen({ retry }: Partial<ErrorBoundaryProps>): ReactNode {
  const t = useWords(commonWords);
  // Loading the page again also brings a release that has replaced this one.
  const again = (): unknown => (Platform.OS === 'web' ? window.location.reload() : retry?.());
  return (
    <View className="flex-1 items-center justify-center bg-page p-6">
      <Empty
        icon="warning-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: again }}
      />
    </View>
  );
}
