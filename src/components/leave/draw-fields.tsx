/** Shares a leave's days among the kinds. Whatever is not given to another kind is regular leave. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Txt } from '@/components/ui/txt';
import { useLeave } from '@/hooks/leave/use-leave';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { leaveBalance } from '@/lib/leave/balance';
import { LEAVE_KINDS, type LeaveKind } from '@/lib/leave/grant';
import { drawsFor, regularDays, SHARES, type Shares } from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import { byStart, type Span } from '@/lib/schedule/span';
import { leaveWords } from '@/locales/leave';

import { Overdrawn } from './overdrawn';

interface ShareRowProps {
  kind: string;
  detail: string;
  days: number;
  onChange?: (days: number) => void;
  full?: boolean;
}

function ShareRow({ kind, detail, days, onChange, full }: ShareRowProps): ReactNode {
  const t = useWords(leaveWords);
  return (
    <View className="min-h-14 flex-row items-center py-1.5 pl-4 pr-1">
      <View className="flex-1">
        <Txt kind="prose">{kind}</Txt>
        <Txt kind="caption">{detail}</Txt>
      </View>
      {onChange && (
        <IconButton
          icon="remove"
          label={t('fewer', { kind })}
          disabled={days === 0}
          onPress={() => onChange(days - 1)}
        />
      )}
      <Txt
        kind="number"
        tone={days ? 'text' : 'faint'}
        aria-live="polite"
        className={`min-w-8 text-center ${onChange ? '' : 'mr-11'}`}>
        {days}
      </Txt>
      {onChange && (
        <IconButton
          icon="add"
          label={t('more', { kind })}
          disabled={full}
          onPress={() => onChange(days + 1)}
        />
      )}
    </View>
  );
}

interface DrawFieldsProps {
  serving: Serving;
  /** The leave being edited, which the balance counts as typed and not as stored. */
  id: string;
  span: Span;
  shares: Shares;
  onChange: (shares: Shares) => void;
}

export function DrawFields({ serving, id, span, shares, onChange }: DrawFieldsProps): ReactNode {
  const t = useWords(leaveWords);
  const today = useToday();
  const { grants, leaves } = useLeave(serving);
  const regular = Math.max(0, regularDays(span, shares));
  const draws = drawsFor(span, shares);
  const withThis = [...leaves.filter((leave) => leave.id !== id), { ...span, draws }].sort(byStart);
  const balance = leaveBalance(grants, withThis, today);

  function leftOf(kind: LeaveKind): string {
    const count = balance.kinds[kind].left;
    if (count <= 0) return t('spent');
    return t(draws[kind] ? 'leftAfter' : 'unspent', { count });
  }

  return (
    <Field label={t('draws')}>
      <Card ruled>
        <ShareRow kind={t('regular')} detail={leftOf('regular')} days={regular} />
        {SHARES.map((share) => (
          <ShareRow
            key={share}
            kind={t(share)}
            detail={share === 'free' ? t('freeDetail') : leftOf(share)}
            days={shares[share]}
            full={regular === 0}
            onChange={(days) => onChange({ ...shares, [share]: days })}
          />
        ))}
      </Card>
      <Overdrawn
        balance={balance}
        kinds={LEAVE_KINDS.filter((kind) => draws[kind])}
        advice={t('savesAnyway')}
      />
    </Field>
  );
}
