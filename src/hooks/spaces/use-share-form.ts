/** What the user decides before anyone is let in. Nothing leaves the device until it is submitted. */
import { useState } from 'react';
import * as v from 'valibot';

import { useSave } from '@/hooks/use-save';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useProblemText } from '@/hooks/use-words';
import type { Countdown } from '@/lib/api/family';
import { countdownOf } from '@/lib/family/countdown';
import { MEETING_TYPES, type ScheduleEvent } from '@/lib/schedule/event';
import { MAX_NICKNAME, type Soldier } from '@/lib/service/soldier';
import type { Audience } from '@/lib/spaces/audience';
import { usualAudience } from '@/lib/spaces/habits';
import { MAX_SPACES } from '@/lib/spaces/limits';
import { agreedTo, hiddenFrom, ownRole } from '@/lib/spaces/offers';
import { sharedName } from '@/lib/spaces/outbox';
import type { Role } from '@/lib/spaces/roster';
import { contentsOf } from '@/lib/spaces/rows';
import { requiredText } from '@/lib/text/fields';
import { selectEventsOf } from '@/stores/slices/events';
import { selectOwnSpaces, selectSpaceOf } from '@/stores/slices/spaces';
import { picksShared } from '@/stores/spaces/picks';
import { spaceStarted } from '@/stores/spaces/start';

import { useSpace } from './use-space';

export interface NameInput {
  value: string;
  onChange(text: string): void;
  error?: string;
}

/** The field for the name that everyone knows him by, and the name if it can be saved. */
export function useSharedName(first: string): [NameInput, string | undefined] {
  const problemText = useProblemText();
  const [value, onChange] = useState(first);
  const read = v.safeParse(requiredText(MAX_NICKNAME), value);
  const error = problemText(read.issues?.[0].message);
  return [{ value, onChange, error }, read.success ? read.output : undefined];
}

export interface ShareForm {
  /** Whether submitting starts his space. */
  starting: boolean;
  role: Role;
  audience: Audience;
  /** Whether anything has been picked. */
  dirty: boolean;
  /** The account has no room for another space. */
  full: boolean;
  nameInput: NameInput;
  /** The user's events that the audience does not see yet. */
  hidden: ScheduleEvent[];
  picks: string[];
  setPicks(ids: string[]): void;
  /** Undefined where there is nothing to ask. */
  meetings?: boolean;
  setMeetings(shared: boolean): void;
  /** Exactly what a family link would show afterwards. */
  preview: Countdown;
  /** Gives the space's id once the choices are stored. */
  submit(): Promise<string | undefined>;
}

export function useShareForm(soldier: Soldier, audience: Audience): ShareForm {
  const store = useAppStore();
  const save = useSave();
  const space = useSpace(soldier.id);
  const spaceCount = useAppSelector(selectOwnSpaces).length;
  const events = useAppSelector((state) => selectEventsOf(state, soldier.id));
  const [nameInput, typedName] = useSharedName(space ? sharedName(space) : soldier.nickname);
  const [picks, setPicks] = useState<string[]>([]);
  const [shareMeetings, setMeetings] = useState(false);

  const started = agreedTo(space);
  const name = started ? sharedName(started) : typedName;
  const role = ownRole(space, soldier.version);
  const hidden = audience === 'self' ? [] : hiddenFrom(audience, events, space);
  const picked = hidden.filter(({ id }) => picks.includes(id));
  const audiences = Object.fromEntries(picked.map(({ id }) => [id, audience]));
  const afterwards = events.map((event) => ({
    ...event,
    audience: audiences[event.id] ?? (space && event.audience),
  }));
  const contents = contentsOf({ soldier, events: afterwards, grants: [] }, true);
  const sharesMeetings =
    space && MEETING_TYPES.every((type) => usualAudience(space, type) === 'family');

  return {
    starting: !started,
    role,
    audience,
    dirty: picked.length > 0 || shareMeetings,
    full: !space && spaceCount >= MAX_SPACES,
    nameInput,
    hidden,
    picks,
    setPicks,
    meetings: audience === 'family' && !sharesMeetings ? shareMeetings : undefined,
    setMeetings,
    preview: countdownOf({ ...contents, soldier: { ...contents.soldier, name: name ?? '' } }),

    async submit() {
      if (!name) return undefined;
      const { ok } = await save(
        started
          ? picksShared(started.id, { events: picked, audience, shareMeetings })
          : spaceStarted({ soldierId: soldier.id, role, name, audiences, shareMeetings })
      );
      if (!ok) return undefined;
      setPicks([]);
      setMeetings(false);
      return selectSpaceOf(store.getState(), soldier.id)?.id;
    },
  };
}
