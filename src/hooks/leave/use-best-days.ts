import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { notify } from '@/hooks/notify';
import { useEvents } from '@/hooks/schedule/use-events';
import { useAudiences } from '@/hooks/spaces/use-space';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useLocalToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { forecastOf } from '@/lib/cycle/forecast';
import type { Day } from '@/lib/dates/day';
import { formatRange } from '@/lib/dates/format';
import {
  bestDays,
  type FinalLeave,
  finalLeave,
  type Suggestion,
  type Trip,
} from '@/lib/leave/best-days';
import type { Serving } from '@/lib/schedule/entry';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { bestDaysWords } from '@/locales/best-days';
import { commonWords } from '@/locales/common';
import { selectCycleLocked, selectPeriods } from '@/stores/slices/cycle';
import { eventRemoved, eventSaved } from '@/stores/slices/events';

import { useBalance, useLeave } from './use-leave';

const LENGTHS = [3, 4, 5, 7];
const USUAL_LENGTH = 4;

export interface BestDays {
  left: number;
  /** In days. None is longer than what is left. */
  lengths: number[];
  length: number;
  setLength(length: number): void;
  suggestions: Suggestion[];
  /** Whether to say that her expected period days were avoided. A locked note is not mentioned. */
  avoidsPeriod: boolean;
  final?: FinalLeave;
  plan(trip: Trip, title?: string): Promise<void>;
}

/** Undefined where no leave is known to be left. */
export function useBestDays(serving: Serving, today: Day): BestDays | undefined {
  const t = useWords(bestDaysWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const localToday = useLocalToday();
  const save = useSave();
  const events = useEvents(serving);
  const { grants } = useLeave(serving);
  const balance = useBalance(serving, today);
  const { choices, usual } = useAudiences(serving.soldier.id);
  const periods = useAppSelector(selectPeriods);
  const locked = useAppSelector(selectCycleLocked);
  const [chosen, setLength] = useState(USUAL_LENGTH);
  if (!balance || balance.total.left <= 0) return undefined;

  const { soldier } = serving;
  const { left } = balance.total;
  const lengths = [...new Set(LENGTHS.map((days) => Math.min(days, left)))];
  const length = lengths.findLast((days) => days <= chosen) ?? lengths[0]!;
  const outlook = { serving, events, grants, balance, today };
  const forecast = soldier.version === 'partner' ? forecastOf(periods, localToday) : undefined;
  const expected = forecast?.expected ?? [];

  return {
    ...{ left, lengths, length, setLength },
    suggestions: bestDays(outlook, length, expected),
    avoidsPeriod: expected.length > 0 && !locked,
    final: finalLeave(outlook),
    async plan({ start, end, draws }, title = '') {
      const leave: ScheduleEvent = {
        ...{ start, end, draws, title },
        id: randomUUID(),
        soldierId: soldier.id,
        type: 'leave',
        confirmed: false,
        ...(choices.length > 0 && { audience: usual('leave') }),
      };
      if (!(await save(eventSaved(leave))).ok) return;
      notify(t('planned', { dates: formatRange(start, end, language, today) }), {
        label: common('undo'),
        onPress: () => void save(eventRemoved(leave.id)),
      });
    },
  };
}
