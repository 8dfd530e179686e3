/** Every logged period, newest first. */
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Row } from '@/components/ui/row';
import { RuledList } from '@/components/ui/ruled-list';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import type { Cycle } from '@/hooks/cycle/use-cycle';
import { useWords } from '@/hooks/use-words';
import { gapsOf } from '@/lib/cycle/gaps';
import { formatDotted } from '@/lib/dates/format';
import { byStart, type Span, spanDays } from '@/lib/schedule/span';
import { cycleWords } from '@/locales/cycle';

/** `2024.12.27 – 01.01` */
function shortRange({ start, end = start }: Span): string {
  return formatDotted(start) + (end > start ? ` – ${formatDotted(end).slice(5)}` : '');
}

interface PeriodListProps {
  cycle: Cycle;
  header: ReactNode;
}

export function PeriodList({ cycle: { entries }, header }: PeriodListProps): ReactNode {
  const t = useWords(cycleWords);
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
      renderRow={({ entry, gap }) => (
        <Row
          title={shortRange(entry)}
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
