/** SQL for the ways into a space: invitations, and the requests that wait for its owner. */
import { addDays } from 'date-fns/addDays';

import {
  type Invitation,
  INVITATION_CODE_LENGTH,
  INVITATION_DAYS,
  type InvitationPreview,
  MAX_LISTED,
} from '../../src/lib/api/spaces';
import type { Applicant, Role } from '../../src/lib/spaces/roster';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { CODE_ALPHABET } from '../partner/codes';
import { randomCode } from '../secrets';

/** Longer than basic training, during which the owner may hardly have his phone. */
const REQUEST_DAYS = 60;

export type InvitationRow = Omit<Invitation, 'url'>;
const INVITATION = 'code, role, to_id IS NOT NULL AS "toPartner", expires_at AS "expiresAt"';

export function withUrl(publicUrl: string, invitation: InvitationRow): Invitation {
  return { ...invitation, url: `${publicUrl}/join?code=${invitation.code}` };
}

export interface Inviting {
  spaceId: string;
  role: Role;
  fromUid: string;
  toUid: string | null;
}

/** A space keeps its newest invitations, and a partner only the last one addressed to her. */
export async function insertInvitation(
  { db, now }: Context,
  inviting: Inviting,
  seq: number
): Promise<InvitationRow> {
  const { spaceId, role, fromUid, toUid } = inviting;
  await db.run(
    `DELETE FROM space_invitations WHERE to_id = $2 OR code = ANY (ARRAY(
       SELECT code FROM space_invitations WHERE space_id = $1
       ORDER BY expires_at DESC OFFSET ${MAX_LISTED - 1}))`,
    [spaceId, toUid]
  );
  const code = randomCode(INVITATION_CODE_LENGTH, CODE_ALPHABET);
  return db.one(
    `INSERT INTO space_invitations (code, space_id, role, from_id, to_id, expires_at, seq)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${INVITATION}`,
    [code, spaceId, role, fromUid, toUid, addDays(now, INVITATION_DAYS), seq]
  );
}

/** The newest first. With no `fromUid`, everyone's. */
export function listInvitations(
  { db, now }: Context,
  spaceId: string,
  fromUid?: string
): Promise<InvitationRow[]> {
  return db.rows(
    `SELECT ${INVITATION} FROM space_invitations
     WHERE space_id = $1 AND from_id = coalesce($2, from_id) AND expires_at > $3
     ORDER BY expires_at DESC`,
    [spaceId, fromUid, now]
  );
}

/** Invitations that user $1 may use at time $2. An addressed one lasts only as long as the link. */
export const USABLE_INVITATIONS = `
  SELECT i.code, i.role, u.display_name AS "inviterName", r.content ->> 'name' AS "soldierName"
  FROM space_invitations i JOIN users u ON u.id = i.from_id
    JOIN space_records r ON r.space_id = i.space_id AND r.key = 'soldier'
  WHERE i.expires_at > $2 AND (i.to_id IS NULL
    OR i.to_id = $1 AND i.from_id = (SELECT partner_id FROM partners WHERE user_id = $1))`;

export function findPreview(
  { db, now }: Context,
  code: string,
  uid?: string
): Promise<InvitationPreview | undefined> {
  return db.first(`${USABLE_INVITATIONS} AND i.code = $3`, [uid, now, code]);
}

export function findInviting(db: Db, code: string): Promise<Inviting | undefined> {
  return db.first(
    `SELECT space_id AS "spaceId", role, from_id AS "fromUid", to_id AS "toUid"
     FROM space_invitations WHERE code = $1`,
    [code]
  );
}

export async function deleteInvitation(db: Db, code: string): Promise<void> {
  await db.run('DELETE FROM space_invitations WHERE code = $1', [code]);
}

export async function saveJoinRequest(
  { db, now }: Context,
  spaceId: string,
  { uid, role }: Applicant,
  invitedBy?: string
): Promise<void> {
  await db.run(
    `INSERT INTO space_requests (space_id, user_id, role, invited_by, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (space_id, user_id) DO UPDATE SET role = $3, invited_by = $4, expires_at = $5`,
    [spaceId, uid, role, invitedBy, addDays(now, REQUEST_DAYS)]
  );
}

const APPLICANT = 'u.id AS uid, u.display_name AS "displayName", r.role';

export function listJoinRequests({ db, now }: Context, spaceId: string): Promise<Applicant[]> {
  return db.rows(
    `SELECT ${APPLICANT} FROM space_requests r JOIN users u ON u.id = r.user_id
     WHERE r.space_id = $1 AND r.expires_at > $2 ORDER BY r.expires_at DESC LIMIT ${MAX_LISTED}`,
    [spaceId, now]
  );
}

export function takeJoinRequest(
  { db, now }: Context,
  spaceId: string,
  uid: string
): Promise<(Applicant & { invitedBy: string | null }) | undefined> {
  return db.first(
    `DELETE FROM space_requests r USING users u
     WHERE r.space_id = $1 AND r.user_id = $2 AND u.id = r.user_id AND r.expires_at > $3
     RETURNING ${APPLICANT}, r.invited_by AS "invitedBy"`,
    [spaceId, uid, now]
  );
}
