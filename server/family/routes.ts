/** Publishing a countdown, and the three ways to read one: as data, as a page and as a calendar. */
import type { Request } from 'express';
import { z } from 'zod';

import { type LinkStatus, linkWriteSchema, revocationSchema } from '../../src/lib/api/family';
import { type Language, LANGUAGES } from '../../src/lib/words/define';
import { ApiError } from '../http/errors';
import { perHour } from '../http/limits';
import { route } from '../http/route';
import type { Parts } from '../parts';
import { calendarOf } from './calendar';
import { countdownPage, endedPage } from './page';
import {
  findOwnLink,
  findPublished,
  type LinkRow,
  publishLink,
  revokeLink,
  updateLink,
} from './queries';

const READER = { access: 'public', params: z.object({ token: z.string() }) } as const;

const linkUrl = ({ settings }: Parts, token: string): string => `${settings.PUBLIC_URL}/f/${token}`;

function statusOf(parts: Parts, row: LinkRow | undefined): LinkStatus {
  if (!row) return { link: null };
  const { token, ...link } = row;
  return { link: { ...link, url: linkUrl(parts, token) } };
}

function languageOf(request: Request): Language {
  const wanted = [request.query.lang, request.acceptsLanguages(...LANGUAGES)];
  return wanted.find((each): each is Language => LANGUAGES.includes(each as Language)) ?? 'en';
}

// Each write is one statement that is safe to repeat. Under an idempotency key its answer would be
// stored, and a copy of the countdown would outlive the link.
const WRITER = { access: 'member', body: linkWriteSchema, transaction: false } as const;

export const familyRoutes = [
  route('GET /family', { access: 'account' }, async ({ db, user, parts }) =>
    statusOf(parts, await findOwnLink(db, user.uid))
  ),

  route(
    'POST /family',
    { ...WRITER, limit: perHour(30), status: 201 },
    async ({ db, user, body, now, parts }) =>
      statusOf(parts, await publishLink(db, user.uid, body, now))
  ),

  route('PUT /family', { ...WRITER, limit: perHour(600) }, async ({ db, user, body, now, parts }) =>
    statusOf(parts, await updateLink(db, user.uid, body, now))
  ),

  route(
    'DELETE /family',
    { access: 'account', query: revocationSchema, transaction: false },
    ({ db, user, query }) => revokeLink(db, user.uid, query.writerId)
  ),

  route('GET /family/:token', READER, async ({ db, params }) => {
    const published = await findPublished(db, params.token);
    if (!published) throw new ApiError('notFound');
    return published;
  }),

  route('GET /f/:token', READER, async ({ db, params: { token }, request, now, parts }) => {
    const published = await findPublished(db, token);
    const language = languageOf(request);
    if (!published) return endedPage(language);
    return countdownPage(published, { token, url: linkUrl(parts, token), language, now });
  }),

  route('GET /f/:token/calendar.ics', READER, async ({ db, params, request, now, parts }) =>
    calendarOf(await findPublished(db, params.token), {
      feedId: parts.hash(params.token).toString('hex', 0, 8),
      language: languageOf(request),
      now,
    })
  ),
];
