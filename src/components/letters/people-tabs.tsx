import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';
import { useOtherName } from '@/hooks/letters/use-other-name';
import { useWords } from '@/hooks/use-words';
import { unreadIn } from '@/lib/letters/conversations';
import type { Listed } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';

/** Turns the screen to another conversation, if there is one. */
export function PeopleTabs({ list, chosen }: { list: Listed[]; chosen?: Listed }): ReactNode {
  const t = useWords(letterWords);
  const nameOf = useOtherName();
  if (list.every((each) => each === chosen)) return null;
  const options = list.map((each) => ({
    value: each.id,
    label: [nameOf(each), unreadIn(each)].filter(Boolean).join(' · '),
  }));
  return (
    <Choices
      tabs
      fill
      label={t('people')}
      options={options}
      value={chosen?.id}
      onChange={(id) => router.setParams({ with: id })}
    />
  );
}
