import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { useDelete } from '@/hooks/use-delete';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useLocalToday } from '@/hooks/use-today';
import type { CycleEntry } from '@/lib/cycle/entry';
import { type PeriodDetails, type PeriodDraft, periodFormSchema } from '@/lib/cycle/form';
import { gapsOf } from '@/lib/cycle/gaps';
import type { Bearing } from '@/lib/dates/bearing';
import { formatDotted } from '@/lib/dates/format';
import { byStart } from '@/lib/schedule/span';
import { periodRemoved, periodSaved, selectPeriods } from '@/stores/slices/cycle';

import { periodEdited } from './period-edited';

interface PeriodForm {
  control: Control<PeriodDraft, unknown, PeriodDetails>;
  bearing: Bearing;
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
  const [newId] = useState(() => randomUUID());
  const others = entries.filter((each) => each.id !== id);
  const gap = entry && gapsOf([...entries].sort(byStart)).find((each) => each.entry.id === id);
  const [missedAtFirst] = useState(gap?.missed);
  const bearing: Bearing = { today: useLocalToday(), direction: 'last' };
  const { control, handleSubmit } = useSchemaForm(periodFormSchema(others, bearing), {
    start: formatDotted(entry?.start ?? ''),
    end: formatDotted(entry?.end ?? ''),
    missed: missedAtFirst,
  });
  const close = useDiscardGuard(useFormState({ control }).isDirty);

  return {
    control,
    bearing,
    entry,
    gapDays: gap?.days,

    submit: handleSubmit(async ({ start, end, missed }) => {
      const answer = gap && missed !== undefined ? { days: gap.days, missed } : undefined;
      const edited = { id: newId, ...entry, start, end };
      if (missed !== missedAtFirst) edited.gap = answer;
      if ((await save(periodEdited(entry, edited))).ok) close();
    }),

    async remove(removed) {
      if ((await erase(periodRemoved(removed.id), periodSaved(removed))).ok) close();
    },
  };
}
