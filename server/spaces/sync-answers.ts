/** What a device is told about one space. */
import { pickBy } from 'es-toolkit/object/pickBy';

import { type Ending, MAX_LISTED, type Setback, type SpaceAnswers } from '../../src/lib/api/spaces';
import type { Contents } from '../../src/lib/spaces/records';
import { isOwner } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import { linkUrl } from '../family/queries';
import type { Parts } from '../parts';
import { listChanges } from './history';
import { listInvitations, listJoinRequests, withUrl } from './invitations';
import { findDeparture } from './queries';
import { type OpenSpace, storedKey } from './space';
import { sealOf, viewOf } from './view';

/** One member's call to sync. */
export interface SyncCall extends Context {
  parts: Parts;
  user: { uid: string; displayName: string };
}

export type Answer = Partial<SpaceAnswers>;

export function allOf(answers: Answer[]): SpaceAnswers {
  return {
    updates: answers.flatMap(({ updates = [] }) => updates),
    ended: answers.flatMap(({ ended = [] }) => ended),
    lost: answers.flatMap(({ lost = [] }) => lost),
  };
}

export const endedBy = (id: string, reason: Ending | null): Answer => ({ ended: [{ id, reason }] });

export async function endedFor({ db, user }: SyncCall, id: string): Promise<Answer> {
  return endedBy(id, (await findDeparture(db, id, user.uid))?.reason ?? null);
}

/** For a device that has seen `seen`. A change of roster can uncover old records, so all are sent. */
export async function updateFor(
  call: SyncCall,
  space: OpenSpace,
  seen: number,
  setbacks: Setback[] = []
): Promise<Answer> {
  const { parts } = call;
  const { uid } = call.user;
  const owns = isOwner({ uid, roster: space.roster });
  const seq = space.seqs[uid]!;
  const view = viewOf(space, uid);
  const isNewer = (key: string): boolean =>
    seen < space.rosterSeq || seen < space.records.get(storedKey(key, uid))!.seq;
  const changes = seen ? await listChanges(call, space, uid, seen) : [];
  const invitations = await listInvitations(call, space.id, owns ? undefined : uid);

  const update = {
    ...view,
    seq,
    seal: sealOf(parts.hash, uid, seq, view),
    keys: Object.keys(view.records),
    records: pickBy(view.records, (_, key) => isNewer(key)) as Contents,
    linkUrl: view.link.token && linkUrl(parts, view.link.token),
    requests: owns ? await listJoinRequests(call, space.id) : [],
    invitations: invitations.map((each) => withUrl(parts.settings.PUBLIC_URL, each)),
    news: changes.filter(({ by }) => by?.uid !== uid).slice(0, MAX_LISTED),
    setbacks,
  };
  return { updates: [update] };
}
