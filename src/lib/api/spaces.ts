/** Spaces: syncing their records, and the calls that change who is in one. */
import * as v from 'valibot';

import { boundedList, integerSchema } from '../schemas';
import { contentSchema, contentsSchema } from '../spaces/records';
import { applicantSchema, ROLES, rosterSchema } from '../spaces/roster';
import { compact } from './account';

export const INVITATION_DAYS = 7;
export const INVITATION_CODE_LENGTH = 10;
export const MAX_CHANGES_PER_CALL = 100;
export const SYNC_MAX_BYTES = 1024 * 1024;
export const MAX_LISTED = 20;

const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const role = v.picklist(ROLES);
/** Rises with every change to a space. */
const seq = v.pipe(integerSchema, v.minValue(0));

export const spaceRefSchema = v.object({ id: uuid });
export const memberRefSchema = v.object({ ...spaceRefSchema.entries, uid: uuid });

/** One edit, as the record before and after it. Only the fields that differ are applied. */
export const changeSchema = v.object({
  /** Made by the device, so that a change that is sent twice counts once. */
  id: v.pipe(v.string(), v.regex(/^[\w-]{8,64}$/)),
  key: v.pipe(v.string(), v.maxCodePoints(300)),
  from: v.nullable(contentSchema),
  to: v.nullable(contentSchema),
  /** The `seq` that the device had seen when the edit was made. */
  seen: seq,
});
export type RecordChange = v.InferOutput<typeof changeSchema>;

export const CONFLICTS = ['changed', 'gone'] as const;
export const REFUSALS = ['forbidden', 'invalid', 'full'] as const;

/** Why a change was not applied in full. `taken`: its id cannot be used in this space. */
const setbackSchema = v.object({
  id: v.string(),
  reason: v.picklist([...CONFLICTS, ...REFUSALS, 'taken']),
  /** With `changed`: the fields that were not applied. */
  fields: v.optional(v.array(v.string())),
});
export type Setback = v.InferOutput<typeof setbackSchema>;

export const ENDINGS = ['left', 'removed', 'unlinked', 'merged', 'tooMany'] as const;
export type Ending = (typeof ENDINGS)[number];

const spaceSyncSchema = v.object({
  ...spaceRefSchema.entries,
  seq,
  /** Makes the space, or turns a link from release 1.0 into one, with the caller in this role. */
  startAs: v.optional(role),
  changes: v.optional(boundedList(changeSchema, MAX_CHANGES_PER_CALL), []),
});
export type SpaceSync = v.InferOutput<typeof spaceSyncSchema>;

/** Ends the membership that began at `since` or earlier; with null, whichever there is. */
export const partingSchema = v.object({
  ...spaceRefSchema.entries,
  since: v.nullable(seq),
  reason: v.picklist(ENDINGS),
});

export const syncSchema = v.object({
  /** Whose data this is. The call is refused under any other account. */
  uid: uuid,
  spaces: boundedList(spaceSyncSchema, MAX_LISTED),
  partings: v.optional(boundedList(partingSchema, MAX_LISTED), []),
  /** Partner links that the device has seen end, in case a restored database has them back. */
  unlinked: v.optional(boundedList(uuid, MAX_LISTED), []),
});
export type SyncRequest = v.InferOutput<typeof syncSchema>;

/** A space as one member saw it at `seq`. The seal lets a restored database trust it. */
export const spaceCopySchema = v.object({
  ...spaceRefSchema.entries,
  seq,
  roster: rosterSchema,
  /** Only the owner is given the link's `token`. `seq` is when it was last made or revoked. */
  link: v.object({ open: v.boolean(), token: v.nullable(v.string()), seq }),
  records: contentsSchema,
  /** The keys of records that were lately deleted. */
  deleted: v.array(v.string()),
  seal: v.string(),
});
export type SpaceCopy = v.InferOutput<typeof spaceCopySchema>;

const invitationSchema = v.object({
  code: v.string(),
  url: v.string(),
  role,
  toPartner: v.boolean(),
  expiresAt: v.string(),
});
export type Invitation = v.InferOutput<typeof invitationSchema>;

const recentChangeSchema = v.object({
  id: v.string(),
  key: v.string(),
  at: v.string(),
  /** Null once that person has gone. */
  by: v.nullable(v.omit(applicantSchema, ['role'])),
  before: v.nullable(contentSchema),
  after: v.nullable(contentSchema),
});
export type RecentChange = v.InferOutput<typeof recentChangeSchema>;

export const spaceViewSchema = v.object({
  ...spaceCopySchema.entries,
  /** For the owner. */
  linkUrl: v.nullable(v.string()),
  /** For the owner. */
  requests: v.array(applicantSchema),
  /** Unused ones: all of them for the owner, and otherwise one's own. */
  invitations: v.array(invitationSchema),
  /** Other people's changes, the newest first. */
  news: v.array(recentChangeSchema),
});

/** `records` and `news` hold only what is newer than the device's; `keys` names all that it may see. */
const spaceUpdateSchema = v.object({
  ...spaceViewSchema.entries,
  keys: v.array(v.string()),
  setbacks: v.array(setbackSchema),
  /** The membership has ended. The next sync says so, once the device has this copy. */
  last: v.optional(v.boolean()),
});
export type SpaceUpdate = v.InferOutput<typeof spaceUpdateSchema>;

const previewSchema = v.object({
  code: v.string(),
  role,
  inviterName: v.string(),
  soldierName: v.string(),
});
export type InvitationPreview = v.InferOutput<typeof previewSchema>;

/** What concerns the account outside its spaces. */
export const pendingJoinsSchema = v.object({
  /** An invitation that the linked partner addressed to this account. */
  offer: v.nullable(previewSchema),
  /** The account's requests that wait for an owner. */
  waiting: v.array(v.object({ ...spaceRefSchema.entries, role })),
});

export const spaceAnswersSchema = v.object({
  updates: v.array(spaceUpdateSchema),
  /** The caller is not in these. With no reason, there is nothing to tell the user. */
  ended: v.array(v.object({ ...spaceRefSchema.entries, reason: v.nullable(v.picklist(ENDINGS)) })),
  /** The database is older than the device's copy of these, which is wanted back. */
  lost: v.array(v.string()),
});
export type SpaceAnswers = v.InferOutput<typeof spaceAnswersSchema>;

export const syncReplySchema = v.object({
  ...spaceAnswersSchema.entries,
  ...pendingJoinsSchema.entries,
  /** The account's last partner link to have ended. */
  unlinked: v.nullable(v.string()),
});
export type SyncReply = v.InferOutput<typeof syncReplySchema>;

/** With `toPartner`, only the linked partner can use it, and finds it as an `offer`. */
export const inviteSchema = v.object({ role, toPartner: v.optional(v.boolean(), false) });

export const invitationRefSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform((text) => compact(text).replaceAll('-', '').toUpperCase()),
    v.nonEmpty('required'),
    v.regex(new RegExp(`^[A-Z0-9]{${INVITATION_CODE_LENGTH}}$`), 'invalid')
  ),
});

/** Ends the caller's own space in favour of the one named by `into`. */
export const mergeSchema = v.object({ into: uuid, keepLink: v.boolean() });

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
