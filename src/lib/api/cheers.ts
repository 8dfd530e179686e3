/** Cheers between linked partners. */
import * as v from 'valibot';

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

export const newCheerSchema = v.object({
  stickerId: v.picklist(STICKER_IDS),
  text: v.optional(optionalText(CHEER_MAX), ''),
  /** Whom it is meant for, so that the same cheer to a new partner is a new write. */
  toUid: v.optional(personRefSchema.entries.uid),
});
export type NewCheer = v.InferOutput<typeof newCheerSchema>;

/** Names the newest cheer that was seen, so one that arrives meanwhile stays unread. */
export const readCheersSchema = v.object({ upTo: idSchema });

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
