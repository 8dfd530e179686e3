/** Amounts by month, closed by their totals. Large text wraps a row between its cells, never inside a number. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { type Day, monthStart } from '@/lib/dates/day';
import { formatDotted } from '@/lib/dates/format';
import { formatWon } from '@/lib/pay/pay';
import { payWords } from '@/locales/pay';

interface MonthTableProps {
  columns: string[];
  rows: { day: Day; note?: string; amounts: number[] }[];
  /** Null leaves a column without a total. */
  totals: (number | null)[];
}

const ROW = 'flex-row flex-wrap items-center justify-end gap-x-1 px-3 py-2';
/** Beside the month, which takes all spare room, amounts keep their width. Below it they spread out. */
const CELL = 'min-w-[26%] grow text-right';

export function MonthTable({ columns, rows, totals }: MonthTableProps): ReactNode {
  const t = useWords(payWords);
  const thisMonth = monthStart(useToday());
  return (
    <Section title={t('table')}>
      <Card ruled role="table" aria-label={t('table')}>
        <View role="row" className={ROW}>
          <Txt role="columnheader" kind="tiny" tone="faint" className="grow-[999]">
            {t('month')}
          </Txt>
          {columns.map((name) => (
            <Txt key={name} role="columnheader" kind="tiny" tone="faint" className={CELL}>
              {name}
            </Txt>
          ))}
        </View>
        {rows.map(({ day, note, amounts }) => (
          <View
            key={day}
            role="row"
            className={`${ROW} ${monthStart(day) === thisMonth ? 'bg-sunk' : ''}`}>
            <Txt role="rowheader" kind="digits" size={12} className="shrink grow-[999]">
              {formatDotted(day).slice(2, 7)}
              {note && <Txt kind="caption" size={12}>{`  ${note}`}</Txt>}
            </Txt>
            {amounts.map((amount, column) => (
              <Txt key={columns[column]} role="cell" kind="digits" size={12} className={CELL}>
                {formatWon(amount)}
              </Txt>
            ))}
          </View>
        ))}
        <View role="row" className={ROW}>
          <Txt role="rowheader" kind="label" tone="text" className="grow-[999]">
            {t('sum')}
          </Txt>
          {totals.map((total, column) => (
            <Txt key={columns[column]} role="cell" kind="number" size={12} className={CELL}>
              {total !== null && formatWon(total)}
            </Txt>
          ))}
        </View>
      </Card>
    </Section>
  );
}
