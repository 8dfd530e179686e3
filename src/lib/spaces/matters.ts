/** What needs the user's attention in the spaces on a device. */
import { sharedName } from './outbox';
import type { Space, SpacesState } from './state';

/** The most pressing first. */
const KINDS = ['questions', 'arrived', 'request', 'offer', 'parted', 'news', 'signedOut'] as const;

export interface Matter {
  kind: (typeof KINDS)[number];
  /** Whose dates it concerns, if he is on this device. */
  soldierId?: string | null;
  /** The one person behind it. */
  name?: string;
  count?: number;
  /** An invitation's. */
  code?: string;
}

function mattersIn(space: Space, uid: string | undefined): Matter[] {
  const { soldierId, outbox, requests, news } = space;
  const stuck = outbox.filter((entry) => entry.stuck).length;
  if (space.uid !== uid) return [{ kind: 'signedOut', soldierId, count: outbox.length }];
  if (!soldierId) return [{ kind: 'arrived', name: sharedName(space) }];
  const [name, ...others] = new Set(news.map(({ by }) => by?.displayName));
  return [
    { kind: 'questions', soldierId, count: stuck },
    { kind: 'request', soldierId, count: requests.length, name: requests[0]?.displayName },
    { kind: 'news', soldierId, count: news.length, name: others.length ? undefined : name },
  ];
}

export function mattersOf(
  { list, offer, partings }: SpacesState,
  uid: string | undefined
): Matter[] {
  const matters = list.flatMap((space) => mattersIn(space, uid));
  if (offer) matters.push({ kind: 'offer', name: offer.inviterName, code: offer.code });
  for (const { soldierId } of partings) if (soldierId) matters.push({ kind: 'parted', soldierId });
  return matters
    .filter(({ count }) => count !== 0)
    .sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
}
