/** Amounts by month, closed by their totals. Large text wraps every row alike, between its cells. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/ui/card';
import { textColumn, Txt, useReadingSize } from '@/components/ui/txt';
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
const SIZE = 12;
/** The widths of `26.03` and of `18,308,064`, in ems. */
const MONTH_EMS = 3.5;
const AMOUNT_EMS = 6.1;

export function MonthTable({ columns, rows, totals }: MonthTableProps): ReactNode {
  const t = useWords(payWords);
  const thisMonth = monthStart(useToday());
  const em = useReadingSize(SIZE);
  // No width depends on what a cell holds, so a long rank wraps in its cell and moves no column.
  const month = { ...textColumn(MONTH_EMS * em), flexGrow: 40 };
  const cell = { className: 'text-right', style: textColumn(AMOUNT_EMS * em) };
  return (
    <Section title={t('table')}>
      <Card ruled role="table" aria-label={t('table')}>
        <View role="row" className={ROW}>
          <Txt role="columnheader" kind="tiny" tone="faint" style={month}>
            {t('month')}
          </Txt>
          {columns.map((name) => (
            <Txt key={name} role="columnheader" kind="tiny" tone="faint" {...cell}>
              {name}
            </Txt>
          ))}
        </View>
        {rows.map(({ day, note, amounts }) => (
          <View
            key={day}
            role="row"
            className={`${ROW} ${monthStart(day) === thisMonth ? 'bg-sunk' : ''}`}>
            <Txt role="rowheader" kind="digits" size={SIZE} style={month}>
              {formatDotted(day).slice(2, 7)}
              {note && <Txt kind="caption" size={SIZE}>{`  ${note}`}</Txt>}
            </Txt>
            {amounts.map((amount, column) => (
              <Txt key={columns[column]} role="cell" kind="digits" size={SIZE} {...cell}>
                {formatWon(amount)}
              </Txt>
            ))}
          </View>
        ))}
        <View role="row" className={ROW}>
          <Txt role="rowheader" kind="label" tone="text" style={month}>
            {t('sum')}
          </Txt>
          {totals.map((total, column) => (
            <Txt key={columns[column]} role="cell" kind="number" size={SIZE} {...cell}>
              {total !== null && formatWon(total)}
            </Txt>
          ))}
        </View>
      </Card>
    </Section>
  );
}
