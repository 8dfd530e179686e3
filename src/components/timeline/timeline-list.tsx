/** Every date in order under its filters, opening at today with the past folded. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Choices } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { RuledList } from '@/components/ui/ruled-list';
import { Empty } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useEntries } from '@/hooks/schedule/use-entries';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import type { Entry, Serving } from '@/lib/schedule/entry';
import { type Filter, FILTERS, splitAtToday } from '@/lib/schedule/timeline';
import { timelineWords } from '@/locales/timeline';

import { ListRow } from './list-row';

type TimelineItem = Entry | 'fold' | 'today';

function NothingComing({ filter }: { filter: Filter }): ReactNode {
  const t = useWords(timelineWords);
  const add = { label: t('addEvent'), onPress: () => router.push('/event') };
  const profile = { label: t('editProfile'), onPress: () => router.push('/profile') };
  const next = {
    message: t(`empty.${filter}`),
    action: { all: add, meetings: add, service: undefined, special: profile }[filter],
  };
  return <Empty icon="flag-outline" title={t('nothingComing')} {...next} />;
}

interface TimelineListProps {
  serving: Serving;
  today: Day;
  /** Scrolls away above the filters. */
  above?: ReactNode;
}

export function TimelineList({ serving, today, above }: TimelineListProps): ReactNode {
  const t = useWords(timelineWords);
  const [filter, setFilter] = useState<Filter>('all');
  const [unfolded, setUnfolded] = useState(false);
  const entries = useEntries(serving, today);
  const { past, coming } = splitAtToday(entries, today, filter);

  const items: TimelineItem[] = [
    ...(past.length ? (['fold'] as const) : []),
    ...(unfolded ? past : []),
    ...(unfolded && past.length && coming.length ? (['today'] as const) : []),
    ...coming,
  ];

  function renderItem(item: TimelineItem): ReactNode {
    if (item === 'today') {
      return (
        <View className="bg-sunk px-4 py-1">
          <Txt kind="tiny">{t('fromToday')}</Txt>
        </View>
      );
    }
    if (item !== 'fold') return <ListRow entry={item} serving={serving} today={today} />;
    return (
      <Tap
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        className="min-h-11 flex-row items-center gap-1 px-3.5">
        <Icon name={unfolded ? 'chevron-down' : 'chevron-forward'} size={14} tone="faint" />
        <Txt kind="caption">{t('past', { count: past.length })}</Txt>
      </Tap>
    );
  }

  return (
    <RuledList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => (typeof item === 'string' ? item : 'entry')}
      renderRow={renderItem}
      header={
        <>
          {above}
          <Choices
            label={t('filter')}
            options={FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={!coming.length && <NothingComing filter={filter} />}
    />
  );
}
