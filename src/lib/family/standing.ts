/** How a link on the server stands to what one device holds. */
import type { Countdown, OwnLink } from '../api/family';
import { sameData } from '../saved/same-data';
import type { Soldier } from '../service/soldier';
import type { Publication } from './state';

export interface PublishedLink {
  /** What this device published for the account that is signed in. */
  publication?: Publication;
  soldier?: Soldier;
  /** What the link should hold by now. */
  countdown?: Countdown;
}

/**
 * `behind` and `ending` wait for this device to send an edit or the revocation. A soldier who is
 * missing without having been deleted, as after a restore, leaves the link as it is.
 */
export function standingOf(
  link: OwnLink,
  { publication, countdown }: PublishedLink
): 'current' | 'behind' | 'ending' | 'elsewhere' {
  if (publication?.writerId !== link.writerId) return 'elsewhere';
  if (!countdown) return publication.soldierId === null ? 'ending' : 'elsewhere';
  return sameData(countdown, link.countdown) ? 'current' : 'behind';
}
