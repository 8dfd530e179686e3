/** The weather at a pin. The call carries a coarse position, and no token to tie it to anyone. */
import type { Replies } from '@/lib/api/replies';
import { coarsen, type Point } from '@/lib/map/point';

import { api } from './client';

export const { useWeatherQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    weather: build.query<Replies['GET /weather'], Point>({
      query: (point) => ({ url: '/weather', params: { ...coarsen(point) }, anonymous: true }),
    }),
  }),
});
