/** Conversations and letters. A suspension concerns the community, so an account is enough. */
import * as v from 'valibot';

import { idParamsSchema } from '../../src/lib/api/common';
import {
  earlierDaySchema,
  heldLettersSchema,
  LETTERS_A_DAY,
  messagesQuerySchema,
  newLetterSchema,
  PHOTOS_A_DAY,
  readMessagesSchema,
  uuidParamsSchema,
} from '../../src/lib/api/letters';
import { reasonSchema } from '../../src/lib/api/moderation';
import { perDay, perMinute } from '../http/limits';
import { route } from '../http/route';
import type { Picture } from '../images/queries';
import { readPicture } from '../images/upload';
import { findWithIds, listConversations } from './conversations';
import { deliverWaiting } from './delivery';
import { listLost, listMessages } from './messages';
import { readPhoto, savePhoto } from './photos';
import { deleteMessage, markMessagesRead, openLetter } from './reading';
import { reportMessage } from './reporting';
import { agreeToEarlier } from './seals';
import { checkOpen, sendLetter, withdrawLetter } from './writing';

const BY_UUID = { access: 'account', params: uuidParamsSchema } as const;
const BY_ID = { access: 'account', params: idParamsSchema } as const;

export const letterRoutes = [
  route('GET /conversations', { access: 'account' }, async (call) => ({
    items: await listConversations(call, call.user.uid),
  })),

  route('GET /conversations/:id', { ...BY_UUID, query: messagesQuerySchema }, async (call) => {
    const { db, user, params, query } = call;
    return listMessages(call, user.uid, await findWithIds(db, user.uid, params.id), query);
  }),

  route('POST /conversations/:id/confirm', BY_UUID, async (call) => {
    const { db, user, params } = call;
    const spaceId = (await findWithIds(db, user.uid, params.id)).at(-1)!;
    await checkOpen(db, user.uid, { spaceId, toUid: params.id });
    await deliverWaiting(call, spaceId, user, params.id);
  }),

  route('POST /conversations/:id/earlier', { ...BY_UUID, body: earlierDaySchema }, async (call) => {
    const { db, user, params, body } = call;
    await agreeToEarlier(call, user.uid, await findWithIds(db, user.uid, params.id), body.day);
  }),

  route(
    'POST /letters',
    { access: 'account', body: newLetterSchema, limit: perDay(LETTERS_A_DAY), repeat: 'rerun' },
    (call) => sendLetter(call, call.user, call.body)
  ),

  route('POST /letters/:id/open', { ...BY_ID, transaction: false }, (call) =>
    openLetter(call, call.user.uid, call.params.id)
  ),

  route(
    'POST /letters/lost',
    { access: 'account', body: heldLettersSchema, transaction: false },
    async ({ db, body }) => ({ ids: await listLost(db, body.letters) })
  ),

  route('DELETE /letters/:id', BY_ID, ({ db, user, params }) =>
    withdrawLetter(db, user.uid, params.id)
  ),

  route(
    'POST /letter-photos',
    {
      access: 'account',
      readBody: readPicture,
      body: v.custom<Picture>(() => true),
      limit: perDay(PHOTOS_A_DAY),
      status: 201,
      repeat: (_, { id }) => ({ id }),
    },
    (call) => savePhoto(call, call.user.uid, call.body)
  ),

  route('GET /letter-photos/:id', BY_UUID, async ({ db, user, params }) => {
    const jpeg = await readPhoto(db, user.uid, params.id);
    return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
  }),

  route(
    'POST /messages/read',
    { access: 'account', body: readMessagesSchema, limit: perMinute(600), transaction: false },
    ({ db, user, body }) => markMessagesRead(db, user.uid, body.ids)
  ),

  route(
    'POST /messages/:id/report',
    { ...BY_ID, body: v.object({ reason: reasonSchema }), limit: perDay(50) },
    (call) => reportMessage(call, call.user.uid, call.params.id, call.body.reason)
  ),

  route('DELETE /messages/:id', BY_ID, ({ db, user, params }) =>
    deleteMessage(db, user.uid, params.id)
  ),
];
