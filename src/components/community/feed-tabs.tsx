/** The line above the feed: the boards, or the search field in their place. */
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import * as v from 'valibot';

import { IconButton } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { TextField } from '@/components/ui/field';
import type { FeedTab } from '@/hooks/community/use-feed-choice';
import { useProblemText, useWords } from '@/hooks/use-words';
import { searchSchema } from '@/lib/api/posts';
import { isIntake } from '@/lib/community/boards';
import { boardWords } from '@/locales/boards';

interface FeedTabsProps {
  tabs: FeedTab[];
  value: FeedTab;
  onChange: (tab: FeedTab) => void;
}

export function FeedTabs({ tabs, ...choice }: FeedTabsProps): ReactNode {
  const t = useWords(boardWords);
  const options = tabs.map((value) => ({ value, label: t(isIntake(value) ? 'intake' : value) }));
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-4">
        <Choices tabs label={t('board')} options={options} {...choice} />
      </ScrollView>
    </View>
  );
}

export function SearchField({ onSearch }: { onSearch: (sought: string) => void }): ReactNode {
  const t = useWords(boardWords);
  const problemText = useProblemText();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function search(): void {
    const read = v.safeParse(searchSchema, typed);
    setProblem(read.issues?.[0].message);
    if (read.success) onSearch(read.output);
  }

  return (
    <TextField
      label={t('search.field')}
      placeholder={t('search.example')}
      value={typed}
      onChange={setTyped}
      error={problemText(problem)}
      autoFocus
      autoCapitalize="none"
      enterKeyHint="search"
      onSubmitEditing={search}
      trailing={<IconButton icon="search" tone="accent" label={t('search')} onPress={search} />}
    />
  );
}
