import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { ChecklistState } from '@/lib/today/checklist';
import { checklistWords } from '@/locales/checklist';

/** Home's way to the checklist. It names the next thing in each group. */
export function ChecklistRow({ list, groups, total, open }: ChecklistState): ReactNode {
  const t = useWords(checklistWords);
  const next = groups.flatMap(({ items }) => items.find((item) => open.includes(item)) ?? []);
  return (
    <Tap
      onPress={() => router.push('/checklist')}
      className="min-h-11 flex-row items-center gap-3 px-3.5 py-1.5">
      <Icon name="checkbox-outline" size={22} tone="accent" />
      <View className="flex-1">
        <Txt kind="strong" size={14}>
          {t(list)}
        </Txt>
        <Txt kind="caption" numberOfLines={1}>
          {next.length
            ? next
                .slice(0, 2)
                .map((item) => t(item))
                .join(' · ')
            : t('allDone')}
        </Txt>
      </View>
      <Txt kind="number" tone="accent">
        {total - open.length}/{total}
      </Txt>
      <Icon name="chevron-forward" size={16} tone="faint" />
    </Tap>
  );
}
