/** What a device remembers of family links. */
import { z } from 'zod';

import { MAX_NICKNAME } from '../service/soldier';
import { optionalText } from '../text/fields';

export const choiceSchema = z.object({
  /** The name on the link, where his nickname is too private for it. Empty for the nickname. */
  name: optionalText(MAX_NICKNAME),
  /** Whether each event is shared, for every event that there was when the choice was made. */
  picks: z.record(z.string(), z.boolean()),
  /** Whether leave, visits and passes that are added later are shared. */
  newMeetings: z.boolean(),
});
export type Choice = z.infer<typeof choiceSchema>;

const publicationSchema = choiceSchema.extend({
  uid: z.string(),
  writerId: z.string(),
  /** Null once he is deleted, until the server has been told to end the link. */
  soldierId: z.string().nullable(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const familySchema = z.object({
  /** The link that this device writes. */
  publication: publicationSchema.nullable(),
  /** The followed links that have ended. */
  endedTokens: z.array(z.string()),
});
export type FamilyState = z.infer<typeof familySchema>;
