/** Spaces: syncing their records, and the calls that change who is in one. */
import { z } from 'zod';

import { contentSchema, contentsSchema } from '../space/records';
import { applicantSchema, ROLES, rosterSchema } from '../space/roster';
import { compact } from './account';

export const INVITATION_DAYS = 7;
export const INVITATION_CODE_LENGTH = 10;
export const MAX_CHANGES_PER_CALL = 100;
export const SYNC_MAX_BYTES = 1024 * 1024;
export const MAX_LISTED = 20;

const uuid = z.uuid().toLowerCase();
const role = z.enum(ROLES);
/** Rises with every change to a space. */
const seq = z.int().min(0);

export const spaceRefSchema = z.object({ id: uuid });
export const memberRefSchema = spaceRefSchema.extend({ uid: uuid });

/** One edit, as the record before and after it. Only the fields that differ are applied. */
export const changeSchema = z.object({
  /** Made by the device, so that a change that is sent twice counts once. */
  id: z.string().regex(/^[\w-]{8,64}$/),
  key: z.string().max(300),
  from: contentSchema.nullable(),
  to: contentSchema.nullable(),
  /** The `seq` that the device had seen when the edit was made. */
  seen: seq,
});
export type RecordChange = z.infer<typeof changeSchema>;

export const CONFLICTS = ['changed', 'gone'] as const;
export const REFUSALS = ['forbidden', 'invalid', 'full'] as const;

/** Why a change was not applied in full. `taken`: its id cannot be used in this space. */
const setbackSchema = z.object({
  id: z.string(),
  reason: z.enum([...CONFLICTS, ...REFUSALS, 'taken']),
  /** With `changed`: the fields that were not applied. */
  fields: z.array(z.string()).optional(),
});
export type Setback = z.infer<typeof setbackSchema>;

export const ENDINGS = ['left', 'removed', 'unlinked', 'merged', 'tooMany'] as const;
export type Ending = (typeof ENDINGS)[number];

const spaceSyncSchema = spaceRefSchema.extend({
  seq,
  /** Makes the space, or turns a link from release 1.0 into one, with the caller in this role. */
  startAs: role.optional(),
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_CALL).default([]),
});
export type SpaceSync = z.infer<typeof spaceSyncSchema>;

/** Ends the membership that began at `since` or earlier; with null, whichever there is. */
export const partingSchema = spaceRefSchema.extend({
  since: seq.nullable(),
  reason: z.enum(ENDINGS),
});

export const syncSchema = z.object({
  /** Whose data this is. The call is refused under any other account. */
  uid: uuid,
  spaces: z.array(spaceSyncSchema).max(MAX_LISTED),
  partings: z.array(partingSchema).max(MAX_LISTED).default([]),
  /** Partner links that the device has seen end, in case a restored database has them back. */
  unlinked: z.array(uuid).max(MAX_LISTED).default([]),
});
export type SyncRequest = z.infer<typeof syncSchema>;

/** A space as one member saw it at `seq`. The seal lets a restored database trust it. */
export const spaceCopySchema = spaceRefSchema.extend({
  seq,
  roster: rosterSchema,
  /** Only the owner is given the link's `token`. `seq` is when it was last made or revoked. */
  link: z.object({ open: z.boolean(), token: z.string().nullable(), seq }),
  records: contentsSchema,
  /** The keys of records that were lately deleted. */
  deleted: z.array(z.string()),
  seal: z.string(),
});
export type SpaceCopy = z.infer<typeof spaceCopySchema>;

const invitationSchema = z.object({
  code: z.string(),
  url: z.string(),
  role,
  toPartner: z.boolean(),
  expiresAt: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

const recentChangeSchema = z.object({
  id: z.string(),
  key: z.string(),
  at: z.string(),
  /** Null once that person has gone. */
  by: applicantSchema.omit({ role: true }).nullable(),
  before: contentSchema.nullable(),
  after: contentSchema.nullable(),
});
export type RecentChange = z.infer<typeof recentChangeSchema>;

export const spaceViewSchema = spaceCopySchema.extend({
  /** For the owner. */
  linkUrl: z.string().nullable(),
  /** For the owner. */
  requests: z.array(applicantSchema),
  /** Unused ones: all of them for the owner, and otherwise one's own. */
  invitations: z.array(invitationSchema),
  /** Other people's changes, the newest first. */
  news: z.array(recentChangeSchema),
});

/** `records` and `news` hold only what is newer than the device's; `keys` names all that it may see. */
const spaceUpdateSchema = spaceViewSchema.extend({
  keys: z.array(z.string()),
  setbacks: z.array(setbackSchema),
});
export type SpaceUpdate = z.infer<typeof spaceUpdateSchema>;

const previewSchema = z.object({
  code: z.string(),
  role,
  inviterName: z.string(),
  soldierName: z.string(),
});
export type InvitationPreview = z.infer<typeof previewSchema>;

/** What concerns the account outside its spaces. */
export const doorstepSchema = z.object({
  /** An invitation that the linked partner addressed to this account. */
  offer: previewSchema.nullable(),
  /** The account's requests that wait for an owner. */
  waiting: z.array(spaceRefSchema.extend({ role })),
});

export const spaceAnswersSchema = z.object({
  updates: z.array(spaceUpdateSchema),
  /** The caller is not in these. With no reason, there is nothing to tell the user. */
  ended: z.array(spaceRefSchema.extend({ reason: z.enum(ENDINGS).nullable() })),
  /** The database is older than the device's copy of these, which is wanted back. */
  lost: z.array(z.string()),
});
export type SpaceAnswers = z.infer<typeof spaceAnswersSchema>;

export const syncReplySchema = spaceAnswersSchema.extend({
  ...doorstepSchema.shape,
  /** The account's last partner link to have ended. */
  unlinked: z.string().nullable(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

/** With `toPartner`, only the linked partner can use it, and finds it as an `offer`. */
export const inviteSchema = z.object({ role, toPartner: z.boolean().default(false) });

export const invitationRefSchema = z.object({
  code: z
    .string()
    .overwrite((text) => compact(text).replaceAll('-', '').toUpperCase())
    .min(1, 'required')
    .regex(new RegExp(`^[A-Z0-9]{${INVITATION_CODE_LENGTH}}$`), 'invalid'),
});

/** Ends the caller's own space in favour of the one named by `into`. */
export const mergeSchema = z.object({ into: uuid, keepLink: z.boolean() });

export interface Joining {
  id: string;
  /** False while the owner has yet to confirm. */
  admitted: boolean;
}

export interface SpaceReplies {
  'POST /sync': SyncReply;
  'POST /sync/recover': SpaceAnswers;
  'GET /spaces/:id/changes': { items: RecentChange[] };
  'POST /spaces/:id/invitations': Invitation;
  'PUT /spaces/:id/members/:uid': null;
  'DELETE /spaces/:id/members/:uid': null;
  'PUT /spaces/:id/link': null;
  'DELETE /spaces/:id/link': null;
  'POST /spaces/:id/merge': null;
  'GET /invitations/:code': InvitationPreview;
  'POST /invitations/:code/accept': Joining;
  'DELETE /invitations/:code': null;
}
