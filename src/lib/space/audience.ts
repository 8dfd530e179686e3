/** Who an event or a grant is for, and who wrote it. */
import { z } from 'zod';

/** From the narrowest to the widest. */
export const AUDIENCES = ['self', 'couple', 'family'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const authorshipSchema = z.object({
  /** Left out, it is the author's alone. */
  audience: z.enum(AUDIENCES).optional(),
  /** Set by the server. Left out on one's own until then, and null once the author has gone. */
  authorUid: z.string().nullable().optional(),
});
export type Authorship = z.infer<typeof authorshipSchema>;

export function narrower(one: Audience, other: Audience): Audience {
  return AUDIENCES.indexOf(one) < AUDIENCES.indexOf(other) ? one : other;
}
