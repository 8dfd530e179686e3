import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { useDelete } from '@/hooks/use-delete';
import { useDiscardGuard, useZodForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useLocalToday } from '@/hooks/use-today';
import type { CycleEntry } from '@/lib/cycle/entry';
import { type PeriodDetails, type PeriodDraft, periodFormSchema } from '@/lib/cycle/form';
import { gapsOf } from '@/lib/cycle/gaps';
import { formatDotted } from '@/lib/dates/format';
import { byStart } from '@/lib/schedule/span';
import { periodRemoved, periodSaved, selectPeriods } from '@/stores/slices/cycle';

interface PeriodForm {
  control: Control<PeriodDraft, unknown, PeriodDetails>;
  entry?: CycleEntry;
  /** Days since the start before this one. */
  gapDays?: number;
  submit(): Promise<void>;
  remove(entry: CycleEntry): Promise<void>;
}

/** The form for the period with this id, or else for a new one. */
export function usePeriodForm(id?: string): PeriodForm {
  const save = useSave();
  const erase = useDelete();
  const entries = useAppSelector(selectPeriods);
  const [entry] = useState(() => entries.find((each) => each.id === id));
  const others = entries.filter((each) => each.id !== id);
  const gap = gapsOf([...entries].sort(byStart)).find((each) => each.entry.id === id);
  const { control, handleSubmit } = useZodForm(periodFormSchema(others, useLocalToday()), {
    start: formatDotted(entry?.start ?? ''),
    end: formatDotted(entry?.end ?? ''),
    missed: gap?.missed,
  });
  const close = useDiscardGuard(useFormState({ control }).isDirty);

  return {
    control,
    entry,
    gapDays: gap?.days,

    submit: handleSubmit(async ({ start, end, missed }) => {
      const answer = gap && missed !== undefined ? { days: gap.days, missed } : undefined;
      const saved = periodSaved({ id: entry?.id ?? randomUUID(), start, end, gap: answer });
      if ((await save(saved)).ok) close();
    }),

    async remove(removed) {
      if ((await erase(periodRemoved(removed.id), periodSaved(removed))).ok) close();
    },
  };
}
