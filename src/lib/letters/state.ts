/** What saved state holds of letters: the list of conversations, and the letters being written. */
import { z } from 'zod';

import { type Conversation, conversationSchema, PAPER_IDS, sealSchema } from '../api/letters';
import { mediaNameSchema } from '../files/media-name';

/** A photo has a `name` if it was picked on this device, and an `id` once the server has it. */
const photoSchema = z.object({ name: mediaNameSchema.optional(), id: z.string().optional() });
export type DraftPhoto = z.infer<typeof photoSchema>;

const draftSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  text: z.string(),
  paper: z.enum(PAPER_IDS),
  photos: z.array(photoSchema),
  /** Its `day` is as typed. */
  seal: z.object({ until: sealSchema.shape.until, day: z.string() }).nullable(),
  /** What the server knows it by, from the first try at sending. */
  draftId: z.string().optional(),
  /** The number of the sent letter that it changes. */
  edits: z.int().optional(),
  /** The text of a try that may have arrived, and whether anything was changed after it. */
  tried: z.object({ text: z.string(), changed: z.boolean() }).optional(),
});
export type LetterDraft = z.infer<typeof draftSchema>;

/** `gone`: the other's account was deleted, and this device's copy is all that is left. */
const listedSchema = conversationSchema.extend({ gone: z.boolean().optional() });
export type Listed = z.infer<typeof listedSchema>;

export const lettersSchema = z.object({
  uid: z.string().nullable(),
  conversations: z.array(listedSchema),
  drafts: z.array(draftSchema),
});
export type LettersState = z.infer<typeof lettersSchema>;

/** The server's list, and after it those whose letters it no longer has. */
export function withGone(fresh: Conversation[], before: Listed[]): Listed[] {
  const gone = before
    .filter(
      ({ id, hasAccount, letters }) => hasAccount && letters && !fresh.some((c) => c.id === id)
    )
    .map((each) => ({
      ...each,
      gone: true,
      spaceId: null,
      unreadLetters: 0,
      unreadCheers: 0,
      sealed: 0,
      waiting: 0,
      earlierDay: null,
    }));
  return [...fresh, ...gone];
}
