/** What saved state holds of letters: the list of conversations, and the letters being written. */
import * as v from 'valibot';

import { type Conversation, conversationSchema, PAPER_IDS, sealSchema } from '../api/letters';
import { mediaNameSchema } from '../files/media-name';
import { integerSchema } from '../schemas';

/** A photo has a `name` if it was picked on this device, and an `id` once the server has it. */
const photoSchema = v.object({ name: v.optional(mediaNameSchema), id: v.optional(v.string()) });
export type DraftPhoto = v.InferOutput<typeof photoSchema>;

const draftSchema = v.object({
  id: v.string(),
  conversationId: v.string(),
  text: v.string(),
  paper: v.picklist(PAPER_IDS),
  photos: v.array(photoSchema),
  /** Its `day` is as typed. */
  seal: v.nullable(v.object({ until: sealSchema.entries.until, day: v.string() })),
  /** What the server knows it by, from the first try at sending. */
  draftId: v.optional(v.string()),
  /** The number of the sent letter that it changes. */
  edits: v.optional(integerSchema),
  /** The text of a try that may have arrived, and whether anything was changed after it. */
  tried: v.optional(v.object({ text: v.string(), changed: v.boolean() })),
});
export type LetterDraft = v.InferOutput<typeof draftSchema>;

/** `gone`: the other's account was deleted, and this device's copy is all that is left. */
const listedSchema = v.object({ ...conversationSchema.entries, gone: v.optional(v.boolean()) });
export type Listed = v.InferOutput<typeof listedSchema>;

export const lettersSchema = v.object({
  uid: v.nullable(v.string()),
  conversations: v.array(listedSchema),
  drafts: v.array(draftSchema),
});
export type LettersState = v.InferOutput<typeof lettersSchema>;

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
