/** Calls for one's own family link, and for reading someone else's. */
import { type Countdown, countdownSchema, type LinkWrite, type Published } from '@/lib/api/family';
import type { Replies } from '@/lib/api/replies';

import { type ApiRequest, callApi, type ApiServices, type Outcome } from './call';
import { api } from './client';

/** A newer app may publish what this one cannot count, which reads as a call to update. */
export async function fetchCountdown(
  services: ApiServices,
  token: string
): Promise<Outcome<Countdown>> {
  const url = `/family/${encodeURIComponent(token)}`;
  const { data, error } = await callApi(services, { url, anonymous: true });
  if (error) return { error };
  const read = countdownSchema.safeParse((data as Published | null)?.countdown);
  return read.success ? { data: read.data } : { error: { code: 'malformed' } };
}

/** `POST` makes the link or takes it over, `PUT` sends an edit, and `DELETE` revokes it. */
type LinkChange =
  { method: 'POST' | 'PUT'; data: LinkWrite } | { method: 'DELETE'; params?: { writerId: string } };

const familyApi = api.injectEndpoints({
  endpoints: (build) => ({
    ownLink: build.query<Replies['GET /family'], void>({ query: () => ({ url: '/family' }) }),
    changeLink: build.mutation<Replies[`${LinkChange['method']} /family`], LinkChange>({
      query: (change): ApiRequest => ({ ...change, url: '/family' }),
      async onQueryStarted(_, { dispatch, queryFulfilled }): Promise<void> {
        const answer = await queryFulfilled.catch(() => undefined);
        if (!answer) return;
        const { getRunningQueryThunk, updateQueryData } = familyApi.util;
        // A read that began before the write would put the old link back.
        await dispatch(getRunningQueryThunk('ownLink', undefined));
        dispatch(updateQueryData('ownLink', undefined, () => answer.data ?? { link: null }));
      },
    }),
    countdown: build.query<Countdown, string>({
      queryFn: (token, { extra }) => fetchCountdown(extra as ApiServices, token),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useOwnLinkQuery, useChangeLinkMutation, useCountdownQuery } = familyApi;
