/** The form that decides what a family link holds. Nothing leaves the device until it is submitted. */
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { notify } from '@/hooks/notify';
import { useDiscardGuard } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useProblemText, useWords } from '@/hooks/use-words';
import type { Countdown, OwnLink } from '@/lib/api/family';
import { choiceFrom, isPicked, pickEach, shareCountdown } from '@/lib/family/share';
import { type Choice, choiceSchema, type Publication } from '@/lib/family/state';
import { sameData } from '@/lib/saved/same-data';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import { familyWords } from '@/locales/family';
import { useChangeLinkMutation } from '@/stores/api/family';
import { selectEventsOf } from '@/stores/slices/events';
import { publicationSaved } from '@/stores/slices/family';

export interface LinkSubject {
  uid: string;
  soldier: Soldier;
  link: OwnLink | null;
  /** Given when this device writes `link`. */
  publication?: Publication;
}

export interface LinkForm {
  events: readonly ScheduleEvent[];
  choice: Choice;
  nameError?: string;
  /** Exactly what submitting would share. */
  preview: Countdown;
  dirty: boolean;
  change: (fields: Partial<Choice>) => void;
  submit: () => Promise<void>;
}

export function useLinkForm({ uid, soldier, link, publication }: LinkSubject): LinkForm {
  const t = useWords(familyWords);
  const problemText = useProblemText();
  const today = useToday();
  const save = useSave();
  const send = useSend();
  const [changeLink] = useChangeLinkMutation();
  const events = useAppSelector((state) => selectEventsOf(state, soldier.id));
  const [draft, setDraft] = useState<Choice>();

  const settled = ({ name, newMeetings, picks }: Choice): Choice => ({
    name,
    newMeetings,
    picks: pickEach(events, (event) => isPicked({ picks, newMeetings }, event)),
  });
  const start = settled(publication ?? choiceFrom(soldier, link?.countdown));
  const choice = draft ? settled(draft) : start;
  const dirty = !sameData(choice, start);
  const { data: clean, error } = choiceSchema.safeParse(choice);
  const preview = shareCountdown(soldier, events, clean ?? { ...choice, name: '' }, today);
  useDiscardGuard(dirty);

  async function submit(): Promise<void> {
    if (!clean) return;
    const writerId = publication?.writerId ?? randomUUID();
    // Saved first, so that the device knows the link for its own even if the answer is lost.
    if (!(await save(publicationSaved({ ...clean, uid, writerId, soldierId: soldier.id }))).ok)
      return;
    const data = { writerId, countdown: preview };
    if (!publication && !(await send(changeLink({ method: 'POST', data })))) return;
    setDraft(undefined);
    notify(t(link ? 'changed' : 'created'));
  }

  return {
    events,
    choice,
    nameError: problemText(error?.issues[0]?.message),
    preview,
    dirty,
    change: (fields) => setDraft({ ...choice, ...fields }),
    submit,
  };
}
