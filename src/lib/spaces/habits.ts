import { type EventType, MEETING_TYPES } from '../schedule/event';
import { audiencesFor } from './access';
import type { Audience } from './audience';
import { currentContents } from './outbox';
import { linkedHalf } from './roster';
import type { Space } from './state';

/** The habits of someone who chose to share new meetings. */
export const SHARED_MEETINGS = Object.fromEntries(MEETING_TYPES.map((type) => [type, 'family']));

/** The audience that a new event starts with: the author's last choice for its type. */
export function usualAudience(space: Space, type: EventType): Audience {
  const last = currentContents(space).habits?.[type];
  const first = linkedHalf(space) ? 'couple' : 'self';
  return audiencesFor(space).find((audience) => audience === last) ?? first;
}
