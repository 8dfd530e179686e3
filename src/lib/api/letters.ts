/** Letters, and the conversations that hold them with a couple's cheers. */
import * as v from 'valibot';

import { daySchema } from '../dates/schema';
import { boundedList, finiteSchema, integerSchema } from '../schemas';
import { RANKS } from '../service/terms';
import { requiredText } from '../text/fields';
import type { StickerId } from './cheers';
import { idSchema, type Instant, type Page, pageQuerySchema } from './common';

export const LETTER_MAX = 5000;
export const EXCERPT_LENGTH = 90;
export const MAX_PHOTOS = 3;
export const LETTERS_A_DAY = 100;
export const PHOTOS_A_DAY = 100;
/** That one account has written. */
export const MAX_LETTERS = 5000;

export const PAPER_IDS = ['sprig', 'airmail', 'blossom', 'ridge', 'moon'] as const;
export type PaperId = (typeof PAPER_IDS)[number];

const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const uuidParamsSchema = v.object({ id: uuid });

/** `day` is the day that the writer was shown. A rank stands for the promotion to it. */
export const sealSchema = v.object({
  until: v.picklist(['date', 'graduation', 'discharge', ...RANKS]),
  day: v.pipe(
    daySchema,
    v.check((day) => day < '2100', 'noSuchYear')
  ),
});
export type Seal = v.InferOutput<typeof sealSchema>;

export const newLetterSchema = v.object({
  /** Sending under the same one again changes that letter, and never makes a second. */
  draftId: uuid,
  spaceId: uuid,
  /** Null for a soldier who has not joined. */
  toUid: v.nullable(uuid),
  text: requiredText(LETTER_MAX),
  paper: v.picklist(PAPER_IDS),
  photoIds: v.optional(boundedList(uuid, MAX_PHOTOS, `tooManyPhotos:${MAX_PHOTOS}`), []),
  seal: v.nullish(sealSchema, null),
});
export type NewLetter = v.InferOutput<typeof newLetterSchema>;

/** Without `whole`, a letter's text is cut to its first lines. */
export const messagesQuerySchema = v.object({
  ...pageQuerySchema.entries,
  whole: v.optional(v.literal('true')),
});

export const readMessagesSchema = v.object({ ids: boundedList(idSchema, 100) });
export const MOST_ASKED = 1000;
export const heldLettersSchema = v.object({
  letters: boundedList(v.object({ id: idSchema, createdAt: v.string() }), MOST_ASKED),
});

export const earlierDaySchema = v.object({ day: daySchema });

export interface LetterPhoto {
  id: string;
  /** Width ÷ height. */
  ratio: number;
}

interface Sent {
  id: string;
  /** Changes whenever the message does. */
  mark: number;
  mine: boolean;
  read: boolean;
  createdAt: Instant;
}

export interface Letter extends Sent {
  kind: 'letter';
  /** Among its writer's letters to this reader, from 1. */
  number: number;
  state: 'waiting' | 'sealed' | 'delivered' | 'opened' | 'returned';
  paper: PaperId;
  seal: Seal | null;
  dischargeDate: string;
  /** Its reader gets neither text nor photos before opening it. */
  text: string | null;
  photos: LetterPhoto[];
  /** For its writer. */
  draftId: string | null;
}

export interface SentCheer extends Sent {
  kind: 'cheer';
  stickerId: StickerId;
  text: string;
}

export type Message = Letter | SentCheer;

export const conversationSchema = v.object({
  /** The other's uid, or the space's id while there is no such account. */
  id: v.string(),
  hasAccount: v.boolean(),
  name: v.string(),
  /** Null where letters cannot be written. */
  spaceId: v.nullable(v.string()),
  toSoldier: v.boolean(),
  /** Whether the other is in that space. */
  joined: v.boolean(),
  /** The sum of its messages' marks, by which a device knows that its copy is whole. */
  mark: finiteSchema,
  messages: integerSchema,
  letters: integerSchema,
  nextNumber: integerSchema,
  unreadLetters: integerSchema,
  unreadCheers: integerSchema,
  sealed: integerSchema,
  waiting: integerSchema,
  /** When a letter that is still unread last came or was unsealed. */
  arrivedAt: v.nullable(v.string()),
  /** A milestone that the caller's seals follow has moved forward to this day. */
  earlierDay: v.nullable(v.string()),
});
export type Conversation = v.InferOutput<typeof conversationSchema>;

/** All that a notification or the socket says of a letter. */
export interface LetterAlert {
  conversationId: string;
  name: string;
  arrivedAt: Instant;
}

export interface LetterReplies {
  'GET /conversations': { items: Conversation[] };
  'GET /conversations/:id': Page<Message>;
  'POST /conversations/:id/confirm': null;
  'POST /conversations/:id/earlier': null;
  'POST /letters': Letter;
  'POST /letters/:id/open': Letter;
  'POST /letters/lost': { ids: string[] };
  'DELETE /letters/:id': null;
  'POST /letter-photos': { id: string };
  /** As a `data:` address, since a page's `<img>` can't send a token. */
  'GET /letter-photos/:id': { uri: string };
  'POST /messages/read': null;
  'POST /messages/:id/report': null;
  'DELETE /messages/:id': null;
}
