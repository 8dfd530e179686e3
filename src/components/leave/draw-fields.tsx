/** Shares a leave's days among the kinds. Whatever is not given to another kind is regular leave. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { CheckRow } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import type { Charge } from '@/hooks/leave/use-charge';
import type { EventForm } from '@/hooks/schedule/use-event-form';
import { useWords } from '@/hooks/use-words';
import { FIRST_LEAVE_DAYS, type LeaveKind } from '@/lib/leave/grant';
import { drawsFor, regularDays, SHARES } from '@/lib/leave/shares';
import { isFirstLeave } from '@/lib/schedule/draft';
import { leaveWords } from '@/locales/leave';

import { Overdrawn } from './overdrawn';

interface ShareRowProps {
  kind: string;
  detail?: string;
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
        {detail ? <Txt kind="caption">{detail}</Txt> : null}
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

export function DrawFields({ form, charge }: { form: EventForm; charge: Charge }): ReactNode {
  const t = useWords(leaveWords);
  const { draft, span, change } = form;
  const { shares } = draft;
  const { balance, draws, shortfalls } = charge;
  const first = isFirstLeave(draft);
  const regular = (span && drawsFor(span, shares, first).regular) ?? 0;

  function leftOf(kind: LeaveKind): string | undefined {
    if (!balance) return undefined;
    const why = shortfalls.find((each) => each.kind === kind)?.mistimed?.why;
    if (why) return t(`lacking.${why}`);
    const count = balance.kinds[kind].left;
    if (count <= 0) return t('spent');
    return t(draws?.[kind] ? 'leftAfter' : 'unspent', { count });
  }

  function setFirst(chosen: boolean): void {
    change({ first: chosen });
    if (chosen) form.range.suggestDays(FIRST_LEAVE_DAYS);
  }

  return (
    <Field label={t('draws')}>
      <Card ruled>
        {form.offersFirst && (
          <CheckRow
            title={t('kindLeave', { kind: t('first') })}
            detail={t('firstDetail', { count: FIRST_LEAVE_DAYS })}
            value={first}
            onChange={setFirst}
          />
        )}
        <ShareRow kind={t('regular')} detail={leftOf('regular')} days={regular} />
        {span &&
          SHARES.map((share) => (
            <ShareRow
              key={share}
              kind={t(share)}
              detail={share === 'free' ? t('freeDetail') : leftOf(share)}
              days={shares[share] ?? 0}
              full={regularDays(span, shares) <= 0}
              onChange={(days) => change({ shares: { ...shares, [share]: days } })}
            />
          ))}
      </Card>
      <Overdrawn shortfalls={shortfalls} advice={t('savesAnyway')} />
    </Field>
  );
}
