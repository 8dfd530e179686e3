/** What a device remembers of family links. */
import { z } from 'zod';

/** The link that release 1.0 wrote from this device. */
const publicationSchema = z.object({
  uid: z.string(),
  writerId: z.string(),
  /** Null if he was deleted before the server could be told to end the link. */
  soldierId: z.string().nullable(),
  /** The name on the link. Empty for his nickname. */
  name: z.string(),
  picks: z.record(z.string(), z.boolean()),
  /** Whether the link has the leave, visits and passes that `picks` does not name. */
  newMeetings: z.boolean(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const familySchema = z.object({
  /** Null once it has been turned into a space. */
  publication: publicationSchema.nullable(),
  /** The followed links that have ended. */
  endedTokens: z.array(z.string()),
});
export type FamilyState = z.infer<typeof familySchema>;
