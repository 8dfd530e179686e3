/** What a device holds of its spaces. */
import * as v from 'valibot';

import {
  changeSchema,
  CONFLICTS,
  partingSchema,
  pendingJoinsSchema,
  REFUSALS,
  spaceViewSchema,
} from '../api/spaces';
import { ROLES } from './roster';

const outboxEntrySchema = v.object({
  ...changeSchema.entries,
  /** Set once it waits for the user. `missing`: a restored copy has it, and the space does not. */
  stuck: v.optional(v.picklist([...CONFLICTS, ...REFUSALS, 'missing'])),
  /** The fields that are in conflict. */
  fields: v.optional(v.array(v.string())),
});
export type OutboxEntry = v.InferOutput<typeof outboxEntrySchema>;

/** The server's copy as last seen, and this device's edits on top. `news` is what is still unread. */
const spaceSchema = v.object({
  ...spaceViewSchema.entries,
  /** The account that is its member. It is sent under no other. */
  uid: v.string(),
  /** Null until the user has said which soldier on this device he is. */
  soldierId: v.nullable(v.string()),
  outbox: v.array(outboxEntrySchema),
  /** Set until the server has heard that the user started it. */
  startAs: v.optional(v.picklist(ROLES)),
  /** Set on a link from release 1.0 until its first sync: `records` is then this device's copy. */
  upgraded: v.optional(v.boolean()),
});
export type Space = v.InferOutput<typeof spaceSchema>;

const keptPartingSchema = v.object({
  ...partingSchema.entries,
  uid: v.string(),
  /** The private copy that remains, until the user has read the notice about it. */
  soldierId: v.nullable(v.string()),
  /** Whether the server knows. */
  told: v.boolean(),
});
export type Parting = v.InferOutput<typeof keptPartingSchema>;

export const spacesSchema = v.object({
  ...pendingJoinsSchema.entries,
  list: v.array(spaceSchema),
  /** Memberships that have ended, kept so that a restored database cannot renew them. */
  partings: v.array(keptPartingSchema),
  unlinked: v.array(v.object({ uid: v.string(), id: v.string() })),
  /** Whether the last sync failed. */
  stalled: v.boolean(),
});
export type SpacesState = v.InferOutput<typeof spacesSchema>;

/** A refused change stays on screen for the user to mend. After a conflict, the space's holds. */
export function isRefused({ stuck }: OutboxEntry): boolean {
  return REFUSALS.some((reason) => reason === stuck);
}
