/** Takes in the server's answer to a sync. */
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

import {
  MAX_LISTED,
  type Setback,
  type SpaceAnswers,
  type SpaceSync,
  type SpaceUpdate,
  type SyncReply,
  type SyncRequest,
} from '@/lib/api/spaces';
import { editedFields, withFields } from '@/lib/spaces/merge';
import { currentContents } from '@/lib/spaces/outbox';
import { isAuthored } from '@/lib/spaces/records';
import { memberOf } from '@/lib/spaces/roster';
import { isRefused, type OutboxEntry, type Space } from '@/lib/spaces/state';

import { unusedSoldierId, withAllSpaceRows } from './match';
import { withOwnCopy } from './record-edits';
import { changesBetween, isSame, type SharedSlices, withParting, withSpace } from './shared-slices';
import { withPrivateCopy } from './stop-sharing';
import { withSpaceRows } from './to-rows';

const KEPT_UNLINKS = 3;

/** Several edits to one record make one question. */
function joined(earlier: OutboxEntry, later: OutboxEntry): OutboxEntry {
  if (isRefused(earlier) || !earlier.to || !later.to) return { ...earlier, to: later.to };
  const fields = later.fields ?? [];
  const to = withFields(earlier.to, later.to, fields);
  return { ...earlier, to, fields: [...new Set([...(earlier.fields ?? []), ...fields])] };
}

function withOutcome(space: Space, changeId: string, setback: Setback | undefined): Space {
  const entry = space.outbox.find(({ id, stuck }) => id === changeId && !stuck);
  if (!entry) return space;
  const { key, from, to } = entry;
  const earlier = space.outbox.find((each) => each.key === key && each.stuck);
  const without = (...dropped: unknown[]): OutboxEntry[] =>
    space.outbox.filter((each) => !dropped.includes(each));

  if (!setback) return { ...space, outbox: without(entry, !to && earlier) };
  if (setback.reason === 'taken') {
    const content = currentContents(space)[key];
    if (content && isAuthored(key)) return withOwnCopy(space, key, content);
    return { ...space, outbox: without(entry) };
  }
  const fields = to ? (setback.fields ?? editedFields(from ?? {}, to)) : undefined;
  const stuck = { ...entry, stuck: setback.reason, fields };
  // It goes first, so that edits that are still to be sent show on top of it.
  return {
    ...space,
    outbox: [earlier ? joined(earlier, stuck) : stuck, ...without(entry, earlier)],
  };
}

function updated(space: Space, sent: SpaceSync, update: SpaceUpdate): Space {
  const { keys, setbacks, last: _, ...view } = update;
  const records = pick({ ...space.records, ...view.records }, keys);
  const visible = new Set([...keys, ...view.deleted]);
  // Older news would keep the name and titles of someone who has gone.
  const allStayed = space.roster.members.every(({ uid }) => memberOf({ uid, roster: view.roster }));
  const news = [...view.news, ...space.news.filter(({ key }) => allStayed && visible.has(key))];
  const startAs = sent.startAs ? undefined : space.startAs;
  // Release 1.0 may have saved edits that it never sent. They hold while the link is as it left it.
  const behind = space.upgraded && view.seq === 1 ? changesBetween(records, space.records, 1) : [];

  return sent.changes.reduce<Space>(
    (next, { id }) =>
      withOutcome(
        next,
        id,
        setbacks.find((setback) => setback.id === id)
      ),
    {
      ...space,
      ...view,
      records,
      news: news.slice(0, MAX_LISTED),
      roster: startAs ? space.roster : view.roster,
      outbox: [...behind, ...space.outbox],
      startAs,
      upgraded: undefined,
    }
  );
}

/** A membership that this device has seen end is ended again, instead of coming back. */
function withArrival(held: SharedSlices, uid: string, update: SpaceUpdate): SharedSlices {
  const blank: Space = {
    ...omit(update, ['keys', 'setbacks', 'last']),
    uid,
    soldierId: null,
    outbox: [],
  };
  const parting = held.spaces.partings.find((each) => isSame(each, blank));
  const since = memberOf(blank)?.since ?? 0;
  if (parting && since <= (parting.since ?? since)) {
    return withParting(held, { ...parting, told: false });
  }
  return withSpace(held, blank);
}

type Asked = Pick<SyncRequest, 'uid' | 'spaces'>;

/** An answer is dropped when another window has moved its space on meanwhile. */
export function withAnswers(
  held: SharedSlices,
  { uid, spaces }: Asked,
  answers: SpaceAnswers
): SharedSlices {
  let next = held;
  function look(id: string): { space?: Space; sent?: SpaceSync; current: boolean } {
    const space = next.spaces.list.find((each) => isSame(each, { id, uid }));
    const sent = spaces.find((each) => each.id === id);
    return { space, sent, current: space?.seq === sent?.seq };
  }
  for (const { id, reason } of answers.ended) {
    const { space, current } = look(id);
    if (!space || !current) continue;
    // He has a private copy even if the user never said which of her soldiers he is.
    const isPutOut = reason && reason !== 'left';
    const soldierId = space.soldierId ?? (isPutOut ? unusedSoldierId(next, space) : null);
    next = withPrivateCopy(
      next,
      { ...space, soldierId },
      reason ? { reason, told: true } : undefined
    );
  }
  for (const update of answers.updates) {
    const { space, sent, current } = look(update.id);
    if (!current) continue;
    next =
      space && sent
        ? withSpaceRows(next, updated(space, sent, update))
        : withArrival(next, uid, update);
  }
  return withAllSpaceRows(next);
}

export function withReply(
  held: SharedSlices,
  request: SyncRequest,
  reply: SyncReply
): SharedSlices {
  const { uid } = request;
  const { offer, waiting } = reply;
  const partings = held.spaces.partings.map((parting) =>
    request.partings.some(({ id }) => isSame(parting, { id, uid }))
      ? { ...parting, told: true }
      : parting
  );
  const known = held.spaces.unlinked;
  const ended = reply.unlinked && { id: reply.unlinked, uid };
  const isNew = ended && !known.some((each) => isSame(each, ended));
  const unlinked = isNew ? [...known, ended].slice(-KEPT_UNLINKS) : known;
  const spaces = { ...held.spaces, offer, waiting, partings, unlinked, stalled: false };
  return withAnswers({ ...held, spaces }, request, reply);
}
