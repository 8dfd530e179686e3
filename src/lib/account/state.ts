/** What the device remembers of the signed-in account. The token is never part of it. */
import * as v from 'valibot';

import type { Me } from '../api/account';
import { finiteSchema } from '../schemas';

const meSchema = v.object({
  uid: v.string(),
  displayName: v.string(),
  email: v.string(),
  points: finiteSchema,
  partnerUid: v.nullable(v.string()),
  linkCode: v.string(),
  termsAccepted: v.boolean(),
  operator: v.boolean(),
  suspended: v.boolean(),
}) satisfies v.GenericSchema<unknown, Me>;

/** Why sign-in was opened. */
const errandSchema = v.object({
  /** The address to return to. */
  from: v.string(),
  /** The action that goes on afterwards. */
  asked: v.optional(v.object({ name: v.string(), details: v.array(v.string()) })),
  /** Sign-in has ended well. */
  due: v.boolean(),
  until: finiteSchema,
});
export type Errand = v.InferOutput<typeof errandSchema>;

export const accountSchema = v.object({
  me: v.nullable(meSchema),
  /** Where a code was last sent: the app may be closed or reloaded while the mail is fetched. */
  awaitedCode: v.optional(
    v.object({ email: v.string(), attempt: v.string(), until: finiteSchema })
  ),
  errand: v.optional(errandSchema),
  /** A deletion that was sent. With `sure`, the session's end means that it went through. */
  deletion: v.optional(
    v.object({
      uid: v.optional(v.string()),
      wipeDevice: v.boolean(),
      sure: v.boolean(),
      until: finiteSchema,
    })
  ),
});
export type AccountState = v.InferOutput<typeof accountSchema>;
