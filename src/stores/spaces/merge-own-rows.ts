/** What a joiner's own copy of the soldier adds to a space. */
import { nanoid } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';

import type { Grant } from '@/lib/leave/grant';
import { sameData } from '@/lib/saved/same-data';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import { mayEdit } from '@/lib/spaces/access';
import type { Audience } from '@/lib/spaces/audience';
import { EVENT_FIELDS, fieldsWith } from '@/lib/spaces/fields';
import { withFields } from '@/lib/spaces/merge';
import { lackingFields } from '@/lib/spaces/own-facts';
import { idOf, isAuthored, isMirrored, kindOf } from '@/lib/spaces/records';
import { cameByLink, contentsOf, keyOf, type SoldierRows } from '@/lib/spaces/rows';
import type { OutboxEntry, Space } from '@/lib/spaces/state';

import { WriteRefused } from '../storage/entries';
import { changesBetween, rowsOf, type SharedSlices, withQueued, withRows } from './shared-slices';
import { withSpaceRows } from './to-rows';

/** By event id. An event that is left out stays its author's alone. */
export type Audiences = Partial<Record<string, Audience>>;

export interface MatchChoices {
  /** Left out, he is someone new on this device. */
  soldierId?: string;
  version?: Soldier['version'];
  audiences?: Audiences;
  /** For each of the user's events that the space already has, the id that it has there. */
  same?: Partial<Record<string, string>>;
  /** Whether every member gets the birthday, phone hours and ticks that the space lacks. */
  shareFacts?: boolean;
}

/** An event that the space has takes its id there, and so brings only its memo. */
function eventsBrought(rows: SoldierRows, space: Space, choices: MatchChoices): ScheduleEvent[] {
  const told = fieldsWith(EVENT_FIELDS, 'link');
  const brought = new Map<string, ScheduleEvent>();
  for (const event of rows.events) {
    const key = keyOf(event);
    const theirs = space.records[key];
    const followed = Boolean(rows.soldier.followedToken) && cameByLink(event);
    if (followed && !event.memo) continue;
    const edited = theirs && !sameData(pick(event, told), pick(theirs, told));
    const id = choices.same?.[event.id] ?? (edited && !followed ? nanoid() : event.id);
    const memo = [brought.get(id)?.memo, event.memo].filter(Boolean).join('\n') || undefined;
    const audience = choices.audiences?.[event.id] ?? 'self';
    brought.set(id, { ...omit(event, ['authorUid']), id, memo, audience });
  }
  return [...brought.values()];
}

/** Each grant that the space has stands for one like it here, or his leave would count twice. */
function grantsBrought({ grants }: SoldierRows, { records }: Space): Grant[] {
  const theirs = Object.keys(records).filter((key) => kindOf(key) === 'grant' && isAuthored(key));
  return grants.flatMap((grant) => {
    const twin = theirs.findIndex(
      (key) =>
        idOf(key) === grant.id ||
        (records[key]!.kind === grant.kind && records[key]!.days === grant.days)
    );
    if (twin < 0 || isMirrored(keyOf(grant))) return omit(grant, ['audience', 'authorUid']);
    theirs.splice(twin, 1);
    return [];
  });
}

/** What the space lacks of him stays the user's own, unless she may add it and chooses to. */
function factsBrought(own: Soldier, space: Space, { shareFacts }: MatchChoices): OutboxEntry[] {
  const { soldier = {} } = space.records;
  const lacking = lackingFields(soldier, own);
  if (!lacking.length || space.roster.linkOnly) return [];
  return shareFacts && mayEdit(space, 'service')
    ? changesBetween({ soldier }, { soldier: withFields(soldier, own, lacking) }, space.seq)
    : changesBetween({}, { facts: withFields({}, own, lacking) }, space.seq);
}

export function withOwnRowsMerged(
  held: SharedSlices,
  space: Space,
  choices: MatchChoices
): SharedSlices {
  const old = rowsOf(held, space.soldierId);
  if (!old) throw new WriteRefused('gone');
  const rows = {
    ...old,
    soldier: { ...old.soldier, version: choices.version ?? old.soldier.version },
    events: eventsBrought(old, space, choices),
    grants: grantsBrought(old, space),
  };
  // Where the space has a record, its copy holds. A memo or an anniversary that differs is asked about.
  const offered = pickBy(
    contentsOf(rows, space.roster.linkOnly),
    (_, key) => !space.records[key] || isMirrored(key) || kindOf(key) === 'memo'
  ) as Space['records'];
  return withSpaceRows(
    withRows(held, rows),
    withQueued(space, [
      ...changesBetween({}, offered, space.seq),
      ...factsBrought(old.soldier, space, choices),
    ])
  );
}
