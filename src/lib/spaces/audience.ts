/** Who an event or a grant is for, and who wrote it. */
import * as v from 'valibot';

/** From the narrowest to the widest. */
export const AUDIENCES = ['self', 'couple', 'family'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const authorshipSchema = v.object({
  /** Left out, it is the author's alone. */
  audience: v.optional(v.picklist(AUDIENCES)),
  /** Set by the server. Left out on one's own until then, and null once the author has gone. */
  authorUid: v.nullish(v.string()),
});
export type Authorship = v.InferOutput<typeof authorshipSchema>;

export function narrower(one: Audience, other: Audience): Audience {
  return AUDIENCES.indexOf(one) < AUDIENCES.indexOf(other) ? one : other;
}
