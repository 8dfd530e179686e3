/** Granted, used, planned and left, for each kind of leave that has any. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Balance, Tally } from '@/lib/leave/balance';
import { LEAVE_KINDS, type LeaveKind } from '@/lib/leave/grant';
import { leaveWords } from '@/locales/leave';

const FIGURES = ['granted', 'used', 'planned', 'left'] as const;

function TallyRow({ name, tally }: { name: LeaveKind | 'total'; tally: Tally }): ReactNode {
  const t = useWords(leaveWords);
  const spoken = [t(name), ...FIGURES.map((figure) => `${t(figure)} ${tally[figure]}`)];
  return (
    <View
      accessible
      role="row"
      aria-label={spoken.join(', ')}
      className={`flex-row items-center border-t border-rule px-4 py-2 ${name === 'total' ? 'bg-page' : ''}`}>
      <Txt role="rowheader" kind="tiny" size={14} className="flex-1">
        {t(name)}
      </Txt>
      {FIGURES.map((figure) => (
        <Txt
          key={figure}
          role="cell"
          kind={figure === 'left' ? 'number' : 'digits'}
          size={15}
          tone={tally[figure] < 0 ? 'danger' : 'text'}
          className="flex-1 text-right">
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
        <View role="row" className="flex-row px-4 py-2">
          {(['kind', ...FIGURES] as const).map((column) => (
            <Txt
              key={column}
              role="columnheader"
              kind="tiny"
              size={12}
              tone="faint"
              className={column === 'kind' ? 'flex-1' : 'flex-1 text-right'}>
              {t(column)}
            </Txt>
          ))}
        </View>
        {shown.map((kind) => (
          <TallyRow key={kind} name={kind} tally={kinds[kind]} />
        ))}
        {shown.length > 1 && <TallyRow name="total" tally={total} />}
      </View>
      {total.lapsed > 0 && <Txt kind="caption">{t('lapsed', { count: total.lapsed })}</Txt>}
    </View>
  );
}
