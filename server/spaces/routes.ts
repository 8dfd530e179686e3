/** Spaces. A suspension concerns the community, so every call here needs only an account. */
import * as v from 'valibot';

import {
  invitationRefSchema,
  inviteSchema,
  memberRefSchema,
  mergeSchema,
  spaceCopySchema,
  spaceRefSchema,
  SYNC_MAX_BYTES,
  syncSchema,
} from '../../src/lib/api/spaces';
import { ApiError } from '../http/errors';
import { bodyReader } from '../http/input';
import { perHour, perMinute } from '../http/limits';
import { route } from '../http/route';
import { listChanges } from './history';
import { findPreview, listInvitations, withUrl } from './invitations';
import { acceptInvitation, admit, invite, remove, withdrawInvitation } from './joining';
import { asMember, mergeSpaces, setLink } from './managing';
import { listSpaceIds } from './queries';
import { recover } from './recovery';
import { inTransaction, sync } from './sync';
import { allOf } from './sync-answers';

const SYNC = {
  access: 'account',
  readBody: bodyReader('json', SYNC_MAX_BYTES),
  transaction: false,
} as const;
const SPACE = { access: 'account', params: spaceRefSchema } as const;
const MEMBER = { access: 'account', params: memberRefSchema } as const;
const INVITATION = { access: 'account', params: invitationRefSchema } as const;

export const spaceRoutes = [
  route('POST /sync', { ...SYNC, body: syncSchema, limit: perMinute(600) }, (call) =>
    sync(call, call.body)
  ),

  route(
    'POST /sync/recover',
    // A copy's lists have no limit, so naming every fault in them would be slow.
    { ...SYNC, body: v.config(spaceCopySchema, { abortEarly: true }), limit: perHour(60) },
    async (call) => allOf([await inTransaction(call, (context) => recover(context, call.body))])
  ),

  route('GET /spaces/:id/changes', { ...SPACE, limit: perMinute(120) }, (call) =>
    inTransaction(call, (context) =>
      asMember(context, call.params.id, call.user.uid, async (space) => ({
        items: await listChanges(context, space, call.user.uid),
      }))
    )
  ),

  route(
    'POST /spaces/:id/invitations',
    {
      ...SPACE,
      body: inviteSchema,
      limit: perHour(60),
      status: 201,
      async repeat(call) {
        const { params, user, body, parts } = call;
        const open = await listInvitations(call, params.id, user.uid);
        const same = open.find(
          ({ role, toPartner }) => role === body.role && toPartner === body.toPartner
        );
        return withUrl(
          parts.settings.PUBLIC_URL,
          same ?? (await invite(call, params.id, user.uid, body))
        );
      },
    },
    async (call) =>
      withUrl(
        call.parts.settings.PUBLIC_URL,
        await invite(call, call.params.id, call.user.uid, call.body)
      )
  ),

  route('PUT /spaces/:id/members/:uid', MEMBER, (call) =>
    admit(call, call.params.id, call.user.uid, call.params.uid)
  ),

  route('DELETE /spaces/:id/members/:uid', MEMBER, (call) =>
    remove(call, call.params.id, call.user.uid, call.params.uid)
  ),

  route('PUT /spaces/:id/link', { ...SPACE, limit: perHour(30) }, (call) =>
    setLink(call, call.params.id, call.user.uid, true)
  ),

  route('DELETE /spaces/:id/link', SPACE, (call) =>
    setLink(call, call.params.id, call.user.uid, false)
  ),

  route('POST /spaces/:id/merge', { ...SPACE, body: mergeSchema }, (call) =>
    mergeSpaces(call, call.params.id, call.user.uid, call.body)
  ),

  route(
    'GET /invitations/:code',
    { ...INVITATION, access: 'optional', limit: perHour(1000) },
    async (call) => {
      const preview = await findPreview(call, call.params.code, call.user?.uid);
      if (!preview) throw new ApiError('unknownInvitation');
      return preview;
    }
  ),

  route(
    'POST /invitations/:code/accept',
    {
      ...INVITATION,
      limit: perHour(30),
      repeat: async ({ db, user }, { id }) => ({
        id,
        admitted: (await listSpaceIds(db, user.uid)).includes(id),
      }),
    },
    (call) => acceptInvitation(call, call.params.code, call.user)
  ),

  route('DELETE /invitations/:code', INVITATION, (call) =>
    withdrawInvitation(call, call.params.code, call.user.uid)
  ),
];
