import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { notify } from '@/hooks/notify';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useLocalToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { CycleEntry } from '@/lib/cycle/entry';
import { type Forecast, forecastOf, openOn } from '@/lib/cycle/forecast';
import { periodProblem } from '@/lib/cycle/form';
import type { Day } from '@/lib/dates/day';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { commonWords } from '@/locales/common';
import { periodRemoved, periodSaved, selectPeriods } from '@/stores/slices/cycle';
import { selectLeavesOf } from '@/stores/slices/events';

export interface Cycle {
  today: Day;
  entries: readonly CycleEntry[];
  forecast?: Forecast;
  leaves: readonly ScheduleEvent[];
  /** What one tap can log for a day, if anything. */
  stepOn(day: Day): { kind: 'started' | 'ended'; take(): Promise<void> } | undefined;
}

/** The period note, beside the leave of the soldier on screen. */
export function useCycle(): Cycle {
  const t = useWords(commonWords);
  const save = useSave();
  const today = useLocalToday();
  const { soldier } = useSoldier();
  const entries = useAppSelector(selectPeriods);
  const leaves = useAppSelector((state) => selectLeavesOf(state, soldier.id));
  const forecast = useMemo(() => forecastOf(entries, today), [entries, today]);

  async function log(entry: CycleEntry, before?: CycleEntry): Promise<void> {
    if (!(await save(periodSaved(entry))).ok) return;
    const undo = before ? periodSaved(before) : periodRemoved(entry.id);
    notify(t('saved'), { label: t('undo'), onPress: () => void save(undo) });
  }

  return {
    today,
    entries,
    forecast,
    leaves,
    stepOn(day) {
      const open = day <= today && openOn(entries, day);
      if (open) return { kind: 'ended', take: () => log({ ...open, end: day }, open) };
      if (periodProblem({ start: day }, entries, today)) return undefined;
      return { kind: 'started', take: () => log({ id: randomUUID(), start: day }) };
    },
  };
}
