/** Reading a family link. */
import * as v from 'valibot';

import { type Countdown, countdownSchema, type Published } from '@/lib/api/family';

import { callApi, type ApiServices, type Outcome } from './call';
import { api } from './client';

/** A newer app may publish what this one cannot count, which reads as a call to update. */
export async function fetchCountdown(
  services: ApiServices,
  token: string
): Promise<Outcome<Countdown>> {
  const url = `/family/${encodeURIComponent(token)}`;
  const { data, error } = await callApi(services, { url, anonymous: true });
  if (error) return { error };
  const read = v.safeParse(countdownSchema, (data as Published | null)?.countdown, {
    abortEarly: true,
  });
  return read.success ? { data: read.output } : { error: { code: 'malformed' } };
}

const familyApi = api.injectEndpoints({
  endpoints: (build) => ({
    countdown: build.query<Countdown, string>({
      queryFn: (token, { extra }) => fetchCountdown(extra as ApiServices, token),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useCountdownQuery } = familyApi;
