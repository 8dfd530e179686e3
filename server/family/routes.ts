/** The three ways to read a family link: as data, as a page and as a calendar. */
import type { Request } from 'express';
import * as v from 'valibot';

import { type Language, LANGUAGES } from '../../src/lib/words/define';
import { ApiError } from '../http/errors';
import { route } from '../http/route';
import { calendarOf } from './calendar';
import { countdownPage, endedPage } from './page';
import { findPublished, linkUrl } from './queries';

const READER = { access: 'public', params: v.object({ token: v.string() }) } as const;

function languageOf(request: Request): Language {
  const wanted = [request.query.lang, request.acceptsLanguages(...LANGUAGES)];
  return wanted.find((each): each is Language => LANGUAGES.includes(each as Language)) ?? 'en';
}

export const familyRoutes = [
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
