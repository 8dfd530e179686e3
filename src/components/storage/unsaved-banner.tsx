import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/states';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';
import { storageWords } from '@/locales/storage';

/** Stays under every screen for as long as a change exists only in memory. */
export function UnsavedBanner(): ReactNode {
  const t = useWords(storageWords);
  const common = useWords(commonWords);
  const { keeper } = useAppStore();
  const { bottom } = useSafeAreaInsets();
  const problem = useAppSelector((state) => state.storage.unsaved);
  if (!problem) return null;
  return (
    <View style={{ paddingBottom: bottom }}>
      <Notice
        kind="error"
        text={t(`write.${problem}`)}
        action={{ label: common('retry'), onPress: keeper.flush }}
      />
    </View>
  );
}
