/** What is being written for the community, as it is kept on the device until the server has it. */
import { z } from 'zod';

export const MAX_UNSENT_COMMENTS = 20;
/** Text over a field's limit is kept for the user to shorten, up to here. */
export const MAX_DRAFT_CHARACTERS = 10_000;

const unsentCommentSchema = z.object({ postId: z.string(), text: z.string() });
export type UnsentComment = z.infer<typeof unsentCommentSchema>;

export const draftSchema = z.object({
  text: z.string(),
  photo: z.object({ name: z.string(), uploadedId: z.string().optional() }).nullable(),
  /** The last try at sending. The same content goes out under the same key, even after a restart. */
  tried: z.object({ key: z.string(), text: z.string(), imageId: z.string().optional() }).nullable(),
  /** One for each post, newest first. */
  comments: z.array(unsentCommentSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export function keptText(text: string): string {
  return text.slice(0, MAX_DRAFT_CHARACTERS);
}

/** An empty text removes the post's comment. */
export function withComment(
  comments: readonly UnsentComment[],
  { postId, text }: UnsentComment
): UnsentComment[] {
  const others = comments.filter((each) => each.postId !== postId);
  return text
    ? [{ postId, text: keptText(text) }, ...others].slice(0, MAX_UNSENT_COMMENTS)
    : others;
}
