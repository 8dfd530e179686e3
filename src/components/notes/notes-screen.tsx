/** The three notes under one title. `?tab=` chooses among those that the version has. */
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CallNote } from '@/components/calls/call-note';
import { CycleNote } from '@/components/cycle/cycle-note';
import { ScheduleNote } from '@/components/schedule/schedule-note';
import { Choices } from '@/components/ui/choices';
import { Screen } from '@/components/ui/screen';
import { usePeriodTab } from '@/hooks/cycle/use-period-tab';
import { useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';
import { notesHubWords } from '@/locales/notes-hub';

const NOTES = { schedule: ScheduleNote, calls: CallNote, cycle: CycleNote };
const NAMES = Object.keys(NOTES) as (keyof typeof NOTES)[];

export function NotesScreen(): ReactNode {
  const t = useWords(notesHubWords);
  const common = useWords(commonWords);
  const { tab } = useLocalSearchParams();
  const whose = useWhose();
  const periodTab = usePeriodTab();
  const names = NAMES.filter((name) => name !== 'cycle' || periodTab.shown);
  const shown = names.find((name) => name === tab) ?? 'schedule';
  const Note = NOTES[shown];
  // The period note is the user's own, whichever soldier is on screen.
  const owner = whose && shown !== 'cycle' ? `${whose} · ` : '';

  return (
    <Screen
      tab
      wide
      scroll={false}
      eyebrow={owner + t(`about.${shown}`)}
      title={common('tab.notes')}>
      <Choices
        tabs
        fill
        label={t('kinds')}
        options={names.map((value) => ({ value, label: t(value) }))}
        value={shown}
        onChange={(name) => router.setParams({ tab: name })}
      />
      <Note />
    </Screen>
  );
}
