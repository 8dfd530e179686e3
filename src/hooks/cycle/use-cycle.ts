import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { notify } from '@/hooks/notify';
import { useEvents } from '@/hooks/schedule/use-events';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useLocalToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { CycleEntry } from '@/lib/cycle/entry';
import { type Forecast, forecastOf, isOuting } from '@/lib/cycle/forecast';
import { type Gap, withAnswer } from '@/lib/cycle/gaps';
import { type Step, stepOn } from '@/lib/cycle/step';
import type { Day } from '@/lib/dates/day';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { commonWords } from '@/locales/common';
import { periodRemoved, periodSaved, selectPeriods } from '@/stores/slices/cycle';
import type { Change } from '@/stores/storage/keeper';
import type { AppState } from '@/stores/store';

import { periodEdited } from './period-edited';

export interface Cycle {
  today: Day;
  entries: readonly CycleEntry[];
  forecast?: Forecast;
  /** Each leave and pass of the soldier on screen. */
  outings: readonly ScheduleEvent[];
  /** What one tap can log for a day, if anything. */
  stepOn(day: Day): { kind: Step['kind']; take(): Promise<void> } | undefined;
  answer(gap: Gap, missed: boolean): Promise<unknown>;
}

export function useCycle(): Cycle {
  const t = useWords(commonWords);
  const save = useSave();
  const store = useAppStore();
  const today = useLocalToday();
  const entries = useAppSelector(selectPeriods);
  const events = useEvents(useSoldier());
  const outings = useMemo(() => events.filter(isOuting), [events]);
  const forecast = useMemo(() => forecastOf(entries, today), [entries, today]);

  function offerUndo(undo: Change<AppState>): void {
    notify(t('saved'), { label: t('undo'), onPress: () => void save(undo) });
  }

  async function start(day: Day): Promise<void> {
    const id = randomUUID();
    // Another tap or window may have logged it since this one was drawn.
    await save((latest) =>
      stepOn(selectPeriods(latest), day, today)?.kind === 'started'
        ? periodSaved({ id, start: day })
        : []
    );
    if (selectPeriods(store.getState()).some((each) => each.id === id))
      offerUndo(periodRemoved(id));
  }

  async function end(open: CycleEntry, day: Day): Promise<void> {
    const ended = { ...open, end: day };
    if ((await save(periodEdited(open, ended))).ok) offerUndo(periodEdited(ended, open));
  }

  return {
    today,
    entries,
    forecast,
    outings,
    stepOn(day) {
      const step = stepOn(entries, day, today);
      if (!step) return undefined;
      return { kind: step.kind, take: () => ('open' in step ? end(step.open, day) : start(day)) };
    },
    answer: (gap, missed) => save(periodEdited(gap.entry, withAnswer(gap, missed))),
  };
}
