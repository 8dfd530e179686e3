/** The colours of dates: on tags, on the calendar and in the grid of days. */
import { mix } from '@/lib/colour';
import type { Layer } from '@/lib/schedule/day-grid';
import type { Entry } from '@/lib/schedule/entry';

import type { Palette, Tone } from './tokens';

export const ENTRY_TONES: Record<Entry['type'], Tone> = {
  leave: 'leave',
  visit: 'visit',
  overnight: 'visit',
  daypass: 'visit',
  training: 'text',
  custom: 'faint',
  birthday: 'love',
  partnerBirthday: 'love',
  together: 'love',
  anniversary: 'love',
  enlistment: 'accent',
  graduation: 'visit',
  served: 'accent',
  promotion: 'accent',
  halfway: 'accent',
  left: 'accent',
  discharge: 'accent',
};

/** They carry no text, and stand apart on the card of every theme. */
export function gridFills({
  card,
  sunk,
  text,
  accent,
  leave,
  love,
}: Palette): Record<Layer, string> {
  return {
    ahead: sunk,
    served: mix(card, accent, 0.46),
    leave: mix(leave, '#DB9A2B', 0.5),
    landmark: text,
    today: love,
  };
}
