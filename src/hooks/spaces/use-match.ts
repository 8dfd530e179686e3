/** Says which soldier on this device a space is about, and what becomes of the user's events. */
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useSend } from '@/hooks/use-online';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import type { Countdown } from '@/lib/api/family';
import { countdownOf } from '@/lib/family/countdown';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import { mayEdit } from '@/lib/spaces/access';
import type { Audience } from '@/lib/spaces/audience';
import { onOverlappingDays, onSameDays, pairRows } from '@/lib/spaces/look-alikes';
import { withFields } from '@/lib/spaces/merge';
import { currentContents, sharedName } from '@/lib/spaces/outbox';
import { lackingFields, withOwnFacts } from '@/lib/spaces/own-facts';
import type { Content } from '@/lib/spaces/records';
import { isOwner, memberOf, type Role } from '@/lib/spaces/roster';
import { cameByLink, contentsOf, keyOf } from '@/lib/spaces/rows';
import { isSurelyHim, likeliest, type Pair } from '@/lib/spaces/same-soldier';
import type { Space } from '@/lib/spaces/state';
import { selectEventsOf } from '@/stores/slices/events';
import { candidatesFor, previewOf, spaceMatched } from '@/stores/spaces/match';

import { useSpace } from './use-space';
import { useSpaceCalls } from './use-space-calls';

export const SOMEONE_NEW = '';

export interface Match {
  /** As the user will see him. */
  him?: Soldier;
  candidates: Soldier[];
  /** A candidate's id or `SOMEONE_NEW`. Undefined while it is neither plain nor answered. */
  choice?: string;
  choose(choice: string): void;
  chosen?: Soldier;
  /** What the user typed of him and the space lacks, if anything. */
  facts?: Content;
  canShareFacts: boolean;
  shareFacts: boolean;
  setShareFacts(share: boolean): void;
  lookAlikes: (Pair<ScheduleEvent> & { same: boolean })[];
  setSame(eventId: string, same: boolean): void;
  /** The user's other events, each with the audience that picking it gives. Otherwise it is private. */
  own: ScheduleEvent[];
  role: Role;
  picks: string[];
  setPicks(ids: string[]): void;
  /** The space that the chosen soldier is in so far. */
  former?: Space;
  /** What the former space's link would show, where it can carry over. */
  linkPreview?: Countdown;
  keepLink: boolean;
  setKeepLink(keep: boolean): void;
  submit(): Promise<void>;
}

export function useMatch(space: Space): Match {
  const calls = useSpaceCalls();
  const save = useSave();
  const send = useSend();
  const theirs = useMemo(() => previewOf(space), [space]);
  const candidates = useAppSelector((state) => candidatesFor(state, space), shallowEqual);
  const [answer, choose] = useState<string>();
  const [apart, setApart] = useState<string[]>([]);
  const [picks, setPicks] = useState<string[]>([]);
  const [keepLink, setKeepLink] = useState(true);
  const [shareFacts, setShareFacts] = useState(false);

  const him = theirs && { ...theirs.soldier, nickname: sharedName(space) };
  const likely = him && likeliest(him, candidates);
  const choice = answer ?? (likely && isSurelyHim(him, likely) ? likely.id : undefined);
  const chosen = candidates.find(({ id }) => id === choice);
  const former = useSpace(chosen?.id ?? SOMEONE_NEW);
  const events = useAppSelector((state) => selectEventsOf(state, chosen?.id ?? SOMEONE_NEW));

  const lacking = him && chosen && !space.roster.linkOnly ? lackingFields(him, chosen) : [];
  const keys = new Set(events.map(keyOf));
  const typed = events.filter(
    (event) => !space.records[keyOf(event)] && !(chosen?.followedToken && cameByLink(event))
  );
  const unmatched = theirs?.events.filter((event) => !keys.has(keyOf(event))) ?? [];
  const lookAlikes = pairRows(unmatched, typed, onSameDays, onOverlappingDays).map((pair) => ({
    ...pair,
    same: !apart.includes(pair.ours.id),
  }));
  const same = Object.fromEntries(
    lookAlikes.filter((pair) => pair.same).map((pair) => [pair.ours.id, pair.theirs.id])
  );
  const role = memberOf(space)?.role ?? 'family';
  const audienceOf = (event: ScheduleEvent): Audience =>
    role === 'family' || event.audience === 'family' ? 'family' : 'couple';
  // What another member wrote in the former space is not the user's to show to new people.
  const own = typed
    .filter(({ id, authorUid = space.uid }) => !same[id] && authorUid === space.uid)
    .map((event) => ({ ...event, audience: audienceOf(event) }));
  const picked = own.filter(({ id }) => picks.includes(id));
  const ending = former && isOwner(former) ? former : undefined;
  const linkPreview =
    chosen && ending?.link.open && !space.link.open
      ? countdownOf({
          ...contentsOf({ soldier: chosen, events: picked, grants: [] }, true),
          ...currentContents(space),
        })
      : undefined;

  return {
    ...{ candidates, choice, choose, chosen, lookAlikes, own, picks, setPicks },
    ...{ role, former, linkPreview, keepLink, setKeepLink, shareFacts, setShareFacts },
    him: him && withOwnFacts(him, chosen),
    facts: chosen && lacking.length ? withFields({}, chosen, lacking) : undefined,
    canShareFacts: mayEdit(space, 'service'),
    setSame: (id, isSame) =>
      setApart(isSame ? apart.filter((each) => each !== id) : [...apart, id]),

    async submit() {
      const carried = Boolean(linkPreview) && keepLink;
      if (ending && !(await send(calls.merge(ending.id, space.id, carried)))) return;
      const audiences = Object.fromEntries(picked.map(({ id, audience }) => [id, audience]));
      const choices = { soldierId: chosen?.id, audiences, same, shareFacts };
      const { ok } = await save(spaceMatched(space.id, choices));
      if (ok) router.dismissTo('/');
    },
  };
}
