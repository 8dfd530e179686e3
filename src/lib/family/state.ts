/** What a device remembers of family links. */
import * as v from 'valibot';

import { recordOf } from '../schemas';

/** The link that release 1.0 wrote from this device. */
const publicationSchema = v.object({
  uid: v.string(),
  writerId: v.string(),
  /** Null if he was deleted before the server could be told to end the link. */
  soldierId: v.nullable(v.string()),
  /** The name on the link. Empty for his nickname. */
  name: v.string(),
  picks: recordOf(v.string(), v.boolean()),
  /** Whether the link has the leave, visits and passes that `picks` does not name. */
  newMeetings: v.boolean(),
});
export type Publication = v.InferOutput<typeof publicationSchema>;

export const familySchema = v.object({
  /** Null once it has been turned into a space. */
  publication: v.nullable(publicationSchema),
  /** The followed links that have ended. */
  endedTokens: v.array(v.string()),
});
export type FamilyState = v.InferOutput<typeof familySchema>;
