/** What the device remembers of the signed-in account. The token is never part of it. */
import { z } from 'zod';

import type { Me } from '../api/account';

const meSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  email: z.string(),
  points: z.number(),
  partnerUid: z.string().nullable(),
  linkCode: z.string(),
  termsAccepted: z.boolean(),
  operator: z.boolean(),
  suspended: z.boolean(),
}) satisfies z.ZodType<Me>;

/** Why sign-in was opened. */
const errandSchema = z.object({
  /** The address to return to. */
  from: z.string(),
  /** The action that goes on afterwards. */
  asked: z.object({ name: z.string(), details: z.array(z.string()) }).optional(),
  /** Sign-in has ended well. */
  due: z.boolean(),
  until: z.number(),
});
export type Errand = z.infer<typeof errandSchema>;

export const accountSchema = z.object({
  me: meSchema.nullable(),
  /** Where a code was last sent: the app may be closed or reloaded while the mail is fetched. */
  awaitedCode: z.object({ email: z.string(), attempt: z.string(), until: z.number() }).optional(),
  errand: errandSchema.optional(),
  /** A deletion that was sent. With `sure`, the session's end means that it went through. */
  deletion: z
    .object({
      uid: z.string().optional(),
      wipeDevice: z.boolean(),
      sure: z.boolean(),
      until: z.number(),
    })
    .optional(),
});
export type AccountState = z.infer<typeof accountSchema>;
