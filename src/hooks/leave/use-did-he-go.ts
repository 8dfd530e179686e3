import { router } from 'expo-router';

import { notify } from '@/hooks/notify';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import type { Serving } from '@/lib/schedule/entry';
import { leaveStatus, type ScheduleEvent } from '@/lib/schedule/event';
import { commonWords } from '@/locales/common';
import { didHeGoWords } from '@/locales/did-he-go';
import { eventSaved, selectLeavesOf } from '@/stores/slices/events';
import { editsSaved } from '@/stores/storage/edits';
import type { WriteResult } from '@/stores/storage/status';

interface Question {
  leave: ScheduleEvent;
  answer(went: boolean): Promise<void>;
}

/** The latest planned leave whose day has come, until someone says whether he went. */
export function useDidHeGo(serving: Serving, today: Day): Question | undefined {
  const t = useWords(didHeGoWords);
  const common = useWords(commonWords);
  const save = useSave();
  const canEdit = useCanEdit(serving.soldier);
  const leaves = useAppSelector((state) => selectLeavesOf(state, serving.soldier.id));
  const leave = leaves.findLast(
    (each) => leaveStatus(each, today) === 'unanswered' && canEdit(each)
  );
  if (!leave) return undefined;
  const { id } = leave;

  const record = (before: boolean | undefined, went: boolean | undefined): Promise<WriteResult> =>
    save(({ events }) => {
      const latest = events.find((event) => event.id === id);
      return editsSaved(eventSaved, latest, { ...leave, went: before }, { ...leave, went });
    });

  return {
    leave,
    async answer(went) {
      if (!(await record(undefined, went)).ok) return;
      const undo = { label: common('undo'), onPress: () => void record(went, undefined) };
      const move = {
        label: t('move'),
        onPress: () => router.push({ pathname: '/event', params: { id } }),
      };
      notify(t(went ? 'counted' : 'givenBack'), went ? undo : move);
    },
  };
}
