/** What one member sees of a space. Every record that is sent to anyone passes through `shownTo`. */
import { omit } from 'es-toolkit/object/omit';

import type { SpaceCopy } from '../../src/lib/api/spaces';
import { maySee, maySeeDraws } from '../../src/lib/spaces/access';
import type { Content, Contents } from '../../src/lib/spaces/records';
import { isOwner, memberOf, type Viewer } from '../../src/lib/spaces/roster';
import type { KeyedHash } from '../secrets';
import { type OpenSpace, readKey } from './space';

const MOST_DELETED_LISTED = 200;

export function shownTo(viewer: Viewer, stored: string, content: Content): Content | undefined {
  const { key, holderUid } = readKey(stored);
  if (key === 'soldier') return content;
  if (holderUid) {
    return holderUid === viewer.uid ? omit(content, ['audience', 'authorUid']) : undefined;
  }
  if (!maySee(viewer, content)) return undefined;
  return maySeeDraws(viewer, content) ? content : omit(content, ['draws']);
}

export type View = Omit<SpaceCopy, 'seq' | 'seal'>;

export function viewOf({ id, roster, link, records: all }: OpenSpace, uid: string): View {
  const viewer = { uid, roster };
  const since = memberOf(viewer)?.since ?? 0;
  const records: Contents = {};
  const deleted: { key: string; seq: number }[] = [];
  for (const [stored, record] of all) {
    const content = shownTo(viewer, stored, record.content);
    if (!content) continue;
    const { key } = readKey(stored);
    if (!record.deleted) records[key] = content;
    else if (record.seq >= since) deleted.push({ key, seq: record.seq });
  }
  deleted.sort((a, b) => b.seq - a.seq);
  return {
    id,
    roster,
    link: { open: link.token !== null, token: isOwner(viewer) ? link.token : null, seq: link.seq },
    records,
    deleted: deleted.slice(0, MOST_DELETED_LISTED).map(({ key }) => key),
  };
}

function inKeyOrder(_key: string, value: unknown): unknown {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Proves that this server gave this copy to this member. */
export function sealOf(hash: KeyedHash, uid: string, seq: number, view: View): string {
  const { id, roster, link, records, deleted } = view;
  const text = JSON.stringify(['space', uid, id, seq, roster, link, records, deleted], inKeyOrder);
  return hash(text).toString('base64url');
}
