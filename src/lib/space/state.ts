/** What a device holds of its spaces. */
import { z } from 'zod';

import {
  changeSchema,
  CONFLICTS,
  doorstepSchema,
  partingSchema,
  REFUSALS,
  spaceViewSchema,
} from '../api/spaces';
import { ROLES } from './roster';

const outboxEntrySchema = changeSchema.extend({
  /** Set once it waits for the user. `missing`: a restored copy has it, and the space does not. */
  stuck: z.enum([...CONFLICTS, ...REFUSALS, 'missing']).optional(),
  /** The fields that are in conflict. */
  fields: z.array(z.string()).optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** The server's copy as last seen, and this device's edits on top. `news` is what is still unread. */
const spaceSchema = spaceViewSchema.extend({
  /** The account that is its member. It is sent under no other. */
  uid: z.string(),
  /** Null until the user has said which soldier on this device he is. */
  soldierId: z.string().nullable(),
  outbox: z.array(outboxEntrySchema),
  /** Set until the server has heard that the user started it. */
  startAs: z.enum(ROLES).optional(),
  /** Set on a link from release 1.0 until its first sync: `records` is then this device's copy. */
  upgraded: z.boolean().optional(),
});
export type Space = z.infer<typeof spaceSchema>;

const keptPartingSchema = partingSchema.extend({
  uid: z.string(),
  /** The private copy that remains, until the user has read the notice about it. */
  soldierId: z.string().nullable(),
  /** Whether the server knows. */
  told: z.boolean(),
});
export type Parting = z.infer<typeof keptPartingSchema>;

export const spacesSchema = doorstepSchema.extend({
  list: z.array(spaceSchema),
  /** Memberships that have ended, kept so that a restored database cannot renew them. */
  partings: z.array(keptPartingSchema),
  unlinked: z.array(z.object({ uid: z.string(), id: z.string() })),
  /** Whether the last sync failed. */
  stalled: z.boolean(),
});
export type SpacesState = z.infer<typeof spacesSchema>;

/** A refused change stays on screen for the user to mend. After a conflict, the space's holds. */
export function isRefused({ stuck }: OutboxEntry): boolean {
  return REFUSALS.some((reason) => reason === stuck);
}
