import { useEffect, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { useAudiences, useCanEdit } from '@/hooks/spaces/use-space';
import { useDiscardGuard, useSchemaForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-today';
import type { Day } from '@/lib/dates/day';
import { changedDates, type Scope } from '@/lib/schedule/changes';
import { clashesOf } from '@/lib/schedule/clashes';
import {
  type EventDetails,
  type EventDraft,
  eventDraftOf,
  eventDraftSchema,
  readSpan,
} from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import type { Occurrence } from '@/lib/schedule/occurrences';
import type { Span } from '@/lib/schedule/span';
import type { Audience } from '@/lib/spaces/audience';

import { type DateRange, useDateRange } from './use-date-range';
import { useDeleteEvent } from './use-delete-event';
import { useEvents } from './use-events';
import { useSaveEvent } from './use-save-event';

export interface EventForm {
  control: Control<EventDraft, unknown, EventDetails>;
  draft: EventDraft;
  change(fields: Partial<EventDraft>): void;
  range: DateRange;
  /** The days as typed so far, once they make sense. */
  span?: Span;
  clashes: Occurrence[];
  /** He has one first leave, so it is offered until another leave is that one. */
  offersFirst: boolean;
  audience: Audience;
  scope: Scope;
  setScope(scope: Scope): void;
  /** Set while a save waits to hear whether the leaves on the same days are to be replaced. */
  question?: { leaves: Occurrence[]; answer(replace: boolean): Promise<void>; dismiss(): void };
  submit(): Promise<void>;
  remove(): Promise<void>;
}

/** The form for `event`, or for a new one that begins on `start`. */
export function useEventForm(serving: Serving, event?: Occurrence, start?: Day): EventForm {
  const today = useToday();
  const saveEvent = useSaveEvent(serving, event);
  const deleteEvent = useDeleteEvent();
  const canEdit = useCanEdit(serving.soldier);
  const { choices, usual } = useAudiences(serving.soldier.id, event);
  const events = useEvents(serving);
  const offersFirst = Boolean(event?.draws?.first) || !events.some(({ draws }) => draws?.first);
  const { control, handleSubmit, setValue, trigger } = useSchemaForm(eventDraftSchema, {
    ...eventDraftOf(event ?? { start }, today),
    ...(!offersFirst && { first: false }),
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const close = useDiscardGuard(isDirty);
  const draft = useWatch({ control }) as EventDraft;
  const storedId = event?.seriesId ?? event?.id;
  const [scope, setScope] = useState<Scope>(storedId === event?.id ? 'onward' : 'once');
  const [waiting, setWaiting] = useState<EventDetails>();

  // What is wrong with one field can often be mended from another.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, draft]);

  function change(fields: Partial<EventDraft>): void {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name as keyof EventDraft, value, { shouldDirty: true });
    }
  }

  const range = useDateRange(
    draft,
    (edge, text) => change({ [edge]: text }),
    start ? 'end' : 'start'
  );
  const audience = draft.audience ?? (event ? 'self' : usual(draft.type));
  const span = readSpan(draft);
  const clashes = (span ? clashesOf({ ...span, type: draft.type }, events) : []).filter(
    (other) => (other.seriesId ?? other.id) !== storedId
  );
  const leaves = clashes.filter((other) => other.type === 'leave' && canEdit(other));

  async function store(details: EventDetails, replace = false): Promise<void> {
    setWaiting(undefined);
    const shared = choices.length && !event ? { ...details, audience } : details;
    if (await saveEvent(shared, scope, replace ? leaves : [])) close();
  }

  const submit = handleSubmit(async (details) => {
    const moved = changedDates(event, { ...details, draws: event?.draws });
    if (details.type === 'leave' && moved && leaves.length) setWaiting(details);
    else await store(details);
  });

  return {
    ...{
      control,
      draft,
      change,
      range,
      span,
      clashes,
      offersFirst,
      audience,
      scope,
      setScope,
      submit,
    },
    question: waiting && {
      leaves,
      answer: (replace) => store(waiting, replace),
      dismiss: () => setWaiting(undefined),
    },
    async remove() {
      if (event && (await deleteEvent(event, scope)).ok) close();
    },
  };
}
