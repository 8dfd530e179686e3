/** Every logged period, newest first. */
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Row } from '@/components/ui/row';
import { RuledList } from '@/components/ui/ruled-list';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import type { Cycle } from '@/hooks/use-cycle';
import { useLanguage, useWords } from '@/hooks/use-words';
import { gapsOf } from '@/lib/cycle/gaps';
import { formatRange } from '@/lib/dates/format';
import { byStart, lastDay, spanDays } from '@/lib/schedule/span';
import { cycleWords } from '@/locales/cycle';

interface PeriodListProps {
  cycle: Cycle;
  header: ReactNode;
  footer: ReactNode;
}

export function PeriodList({
  cycle: { entries, today },
  header,
  footer,
}: PeriodListProps): ReactNode {
  const t = useWords(cycleWords);
  const language = useLanguage();
  const rows = useMemo(() => {
    const ordered = [...entries].sort(byStart);
    const gaps = gapsOf(ordered);
    return ordered.map((entry, index) => ({ entry, gap: gaps[index - 1] })).reverse();
  }, [entries]);

  return (
    <RuledList
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      header={
        <>
          {header}
          {rows.length > 0 && (
            <Txt kind="label" role="heading" aria-level={2} className="-mb-2.5">
              {t('history')}
            </Txt>
          )}
        </>
      }
      footer={footer}
      renderRow={({ entry, gap }) => (
        <Row
          title={formatRange(entry.start, lastDay(entry), language, today)}
          detail={[
            entry.end ? t('history.days', { count: spanDays(entry) }) : t('history.noEnd'),
            ...(gap ? [t('history.cycle', { days: gap.days })] : []),
          ].join(' · ')}
          trailing={gap?.missed ? <Tag label={t('gap.leftOut')} /> : undefined}
          onPress={() => router.push({ pathname: '/cycle', params: { id: entry.id } })}
        />
      )}
    />
  );
}
