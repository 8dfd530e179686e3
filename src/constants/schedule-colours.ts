/** The colours of dates: on tags, on the calendar and in the grid of days. */
import type { Entry } from '@/lib/schedule/entry';

import type { Tone } from './tokens';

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

/** Mid tones that carry no text, and stand apart on both the day and the night card. */
export const GRID_FILLS = { served: '#879866', leave: '#DB9A2B' };
