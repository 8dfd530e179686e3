/** Sends the outbox of each of the account's spaces, and takes in what others have changed. */
import { pick } from 'es-toolkit/object/pick';
import * as v from 'valibot';

import type { Failure } from '@/lib/api/failure';
import {
  MAX_CHANGES_PER_CALL,
  MAX_LISTED,
  type SpaceAnswers,
  spaceAnswersSchema,
  spaceCopySchema,
  type SpaceSync,
  syncReplySchema,
  type SyncRequest,
} from '@/lib/api/spaces';
import { sendable } from '@/lib/spaces/outbox';
import type { Space } from '@/lib/spaces/state';

import { type ApiServices, callApi, type Outcome } from '../api/call';
import { selectUid, signedOut } from '../slices/account';
import { selectHasToSend, selectOwnSpaces, syncStalled } from '../slices/spaces';
import { withAllSpaceRows } from '../spaces/match';
import { type SharedSlices, sharedSlicesChanged } from '../spaces/shared-slices';
import { withAnswers, withReply } from '../spaces/sync-reply';
import { linkUpgraded } from '../spaces/upgrade';
import type { AppStore } from '../store';

/** In characters for each space, which keeps a call under the server's limit in any script. */
const BATCH_LENGTH = 50_000;
const MOST_ROUNDS = 100;
/** The device could not read or store its part. */
const NOT_STORED: Failure = { code: 'unavailable' };

function batchOf(space: Space): SpaceSync {
  const { id, seq, startAs, upgraded } = space;
  if (upgraded) return { id, seq, changes: [] };
  let length = 0;
  const changes = sendable(space)
    .slice(0, MAX_CHANGES_PER_CALL)
    .filter((change, index) => (length += JSON.stringify(change).length) < BATCH_LENGTH || !index);
  return { id, seq, startAs, changes };
}

/** Needs no network. It also puts back a space's rows after a restore, or when they were set aside. */
export async function refreshSpaceRows({ keeper }: AppStore): Promise<boolean> {
  const upgraded = await keeper.save([linkUpgraded]);
  return upgraded.ok && (await keeper.save([sharedSlicesChanged(withAllSpaceRows)])).ok;
}

async function syncOnce(
  store: AppStore,
  services: ApiServices,
  uid: string
): Promise<Outcome<boolean>> {
  async function exchange<Reply extends SpaceAnswers>(
    url: string,
    data: object,
    schema: v.GenericSchema<unknown, Reply>,
    takeIn: (held: SharedSlices, reply: Reply) => SharedSlices
  ): Promise<Outcome<Reply>> {
    const answer = await callApi(services, { method: 'POST', url, data }, () =>
      store.dispatch(signedOut())
    );
    if (answer.error) return answer;
    const read = v.safeParse(schema, answer.data, { abortEarly: true });
    if (!read.success) return { error: { code: 'malformed' } };
    const reply = read.output;
    const { ok } = await store.keeper.save([
      sharedSlicesChanged((latest) => (selectUid(latest) === uid ? takeIn(latest, reply) : latest)),
    ]);
    return ok ? { data: reply } : { error: NOT_STORED };
  }

  const state = store.getState();
  const spaces = selectOwnSpaces(state).slice(0, MAX_LISTED);
  const request: SyncRequest = {
    uid,
    spaces: spaces.map(batchOf),
    partings: state.spaces.partings
      .filter((parting) => parting.uid === uid && !parting.told)
      .map((parting) => pick(parting, ['id', 'since', 'reason'])),
    unlinked: state.spaces.unlinked.filter((link) => link.uid === uid).map(({ id }) => id),
  };
  const { data, error } = await exchange('/sync', request, syncReplySchema, (held, reply) =>
    withReply(held, request, reply)
  );
  if (error) return { error };

  for (const space of spaces.filter(({ id }) => data.lost.includes(id))) {
    if (selectUid(store.getState()) !== uid) break;
    const asked = { uid, spaces: [{ id: space.id, seq: space.seq, changes: [] }] };
    const copy = v.parse(spaceCopySchema, space);
    const sent = await exchange('/sync/recover', copy, spaceAnswersSchema, (held, answers) =>
      withAnswers(held, asked, answers)
    );
    if (sent.error) return sent;
  }

  const after = store.getState();
  const isBehind = selectOwnSpaces(after).some((space) =>
    data.updates.some(({ id, seq, last }) => id === space.id && (last || seq > space.seq))
  );
  // A space that has ended for this device may be the account's again, and then arrives anew.
  return { data: isBehind || data.ended.length + data.lost.length > 0 || selectHasToSend(after) };
}

async function syncAll(store: AppStore, services: ApiServices): Promise<Failure | undefined> {
  if (!(await refreshSpaceRows(store))) return NOT_STORED;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const uid = selectUid(store.getState());
    if (!uid) return { code: 'signedOut' };
    const { data: hasMore, error } = await syncOnce(store, services, uid);
    if (error && error.code !== 'offline') await store.keeper.save([syncStalled()]);
    if (error || !hasMore) return error;
  }
  return undefined;
}

type Run = Promise<Failure | undefined>;
const runs = new WeakMap<AppStore, { last: Promise<unknown>; waiting?: Run }>();

/** Ends after a sync that began after the call. Calls that come while one is under way share the next. */
export function syncSpaces(store: AppStore, services: ApiServices): Run {
  const queue = runs.get(store) ?? { last: Promise.resolve() };
  runs.set(store, queue);
  if (!queue.waiting) {
    queue.last = queue.waiting = queue.last.then(() => {
      queue.waiting = undefined;
      // A locked Keychain rejects the read of the session.
      return syncAll(store, services).catch(() => NOT_STORED);
    });
  }
  return queue.waiting;
}
