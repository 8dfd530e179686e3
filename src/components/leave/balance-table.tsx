/** Granted, used, planned and left, for each kind of leave that has any. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Balance, Tally } from '@/lib/leave/balance';
import { LEAVE_KINDS, type LeaveKind } from '@/lib/leave/grant';
import { leaveWords } from '@/locales/leave';

const FIGURES = ['granted', 'used', 'planned', 'left'] as const;

/** Shares of the width, by how long each heading is. */
const COLUMNS = {
  kind: 'flex-[7]',
  granted: 'flex-[6] text-right',
  used: 'flex-[5] text-right',
  planned: 'flex-[7] text-right',
  left: 'flex-[4] text-right',
};

function TallyRow({ name, tally }: { name: LeaveKind | 'total'; tally: Tally }): ReactNode {
  const t = useWords(leaveWords);
  const spoken = [t(name), ...FIGURES.map((figure) => `${t(figure)} ${tally[figure]}`)];
  return (
    <View
      accessible
      role="row"
      aria-label={spoken.join(', ')}
      className={`flex-row items-center border-t border-rule px-3 py-2 ${name === 'total' ? 'bg-page' : ''}`}>
      <Txt
        role="rowheader"
        kind="tiny"
        size={13}
        maxFontSizeMultiplier={1.15}
        className={COLUMNS.kind}>
        {t(name)}
        {tally.lapsed > 0 && '*'}
      </Txt>
      {FIGURES.map((figure) => (
        <Txt
          key={figure}
          role="cell"
          kind={figure === 'left' ? 'number' : 'digits'}
          size={15}
          tone={tally[figure] < 0 ? 'danger' : 'text'}
          maxFontSizeMultiplier={1.4}
          className={COLUMNS[figure]}>
          {tally[figure]}
        </Txt>
      ))}
    </View>
  );
}

export function BalanceTable({ balance: { kinds, total } }: { balance: Balance }): ReactNode {
  const t = useWords(leaveWords);
  const shown = LEAVE_KINDS.filter((kind) => FIGURES.some((figure) => kinds[kind][figure]));
  if (!shown.length) return null;
  return (
    <View className="gap-1.5">
      <View role="table" aria-label={t('title')} className="border border-rule bg-card">
        <View role="row" className="flex-row px-3 py-2">
          {(['kind', ...FIGURES] as const).map((column) => (
            <Txt
              key={column}
              role="columnheader"
              kind="tiny"
              size={12}
              maxFontSizeMultiplier={1.2}
              tone="faint"
              className={COLUMNS[column]}>
              {t(column)}
            </Txt>
          ))}
        </View>
        {shown.map((kind) => (
          <TallyRow key={kind} name={kind} tally={kinds[kind]} />
        ))}
        {shown.length > 1 && <TallyRow name="total" tally={total} />}
      </View>
      {total.lapsed > 0 && <Txt kind="caption">* {t('lapsed', { count: total.lapsed })}</Txt>}
    </View>
  );
}
