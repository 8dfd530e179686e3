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

export const accountSchema = z.object({ me: meSchema.nullable() });
export type AccountState = z.infer<typeof accountSchema>;
