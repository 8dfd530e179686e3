/** Logs or edits a period. Its address holds an id and never a date, since a reload sends it out. */
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { WhenReadable } from '@/components/storage/when-readable';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormDate } from '@/components/ui/form';
import { CheckRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useCycleLock } from '@/hooks/cycle/use-cycle-lock';
import { usePeriodForm } from '@/hooks/cycle/use-period-form';
import { useUnreadable } from '@/hooks/storage/use-unreadable';
import { useVersion, useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';
import { cycleWords } from '@/locales/cycle';

import { WhenUnlocked } from './cycle-lock';

function PeriodForm(): ReactNode {
  const t = useWords(cycleWords);
  const common = useWords(commonWords);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { shut } = useCycleLock();
  // The form lives outside the gate, so that typed text is still there after unlocking again.
  const { control, bearing, entry, gapDays, submit, remove } = usePeriodForm(id);
  const { value: missed, onChange: setMissed } = useController({ control, name: 'missed' }).field;
  const bound = { control, problems: cycleWords, bearing, opensAt: bearing.today };

  return (
    <Screen
      title={t(entry ? 'form.edit' : 'form.new')}
      footer={!shut && <Button kind="main" label={common('save')} onPress={submit} />}>
      <WhenUnlocked>
        <FormDate {...bound} name="start" label={t('start')} />
        <FormDate {...bound} optional name="end" label={t('end')} />
        {gapDays !== undefined && (
          <Card ruled>
            <CheckRow
              title={t('gap.leaveOut')}
              detail={t('gap.leaveOut.detail', { days: gapDays })}
              value={missed ?? false}
              onChange={setMissed}
            />
          </Card>
        )}
        {entry && <Button kind="danger" label={t('remove')} onPress={() => remove(entry)} />}
      </WhenUnlocked>
    </Screen>
  );
}

export function CycleScreen(): ReactNode {
  const t = useWords(cycleWords);
  const { problem } = useUnreadable('cycle');
  if (useVersion() === 'parent') return <Redirect href="/notes" />;
  if (!problem) return <PeriodForm />;
  return (
    <Screen title={t('form.new')}>
      <WhenReadable name="cycle" />
    </Screen>
  );
}
