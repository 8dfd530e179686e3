/** Cheers between linked partners. */
import { z } from 'zod';

import { optionalText } from '../text/fields';
import { idSchema, type Instant, type Page, personRefSchema } from './common';

export const STICKER_IDS = [
  'heart',
  'salute',
  'flower',
  'letter',
  'star',
  'meal',
  'moon',
  'clover',
] as const;
export type StickerId = (typeof STICKER_IDS)[number];

export const CHEER_MAX = 60;

export const newCheerSchema = z.object({
  stickerId: z.enum(STICKER_IDS),
  text: optionalText(CHEER_MAX).default(''),
  /** Whom it is meant for, so that the same cheer to a new partner is a new write. */
  toUid: personRefSchema.shape.uid.optional(),
});
export type NewCheer = z.infer<typeof newCheerSchema>;

/** Names the newest cheer that was seen, so one that arrives meanwhile stays unread. */
export const readCheersSchema = z.object({ upTo: idSchema });

export interface Cheer extends NewCheer {
  id: string;
  fromUid: string;
  fromName: string;
  toUid: string;
  createdAt: Instant;
  read: boolean;
}

export interface Inbox extends Page<Cheer> {
  unread: number;
}

export interface CheerReplies {
  'GET /cheers': Inbox;
  'POST /cheers': Cheer;
  'POST /cheers/read': null;
}
