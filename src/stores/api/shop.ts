/** Calls for the reward shop, one's points, and the deals. */
import type { Replies } from '@/lib/api/replies';
import type { Attempt } from '@/lib/shop/attempts';

import { api, listAt } from './client';

export const shopApi = api
  .enhanceEndpoints({ addTagTypes: ['Items', 'Redemptions', 'Deals'] })
  .injectEndpoints({
    endpoints: (build) => ({
      shopItems: build.infiniteQuery<Replies['GET /shop/items'], void, string | null>({
        ...listAt('/shop/items'),
        providesTags: ['Items'],
      }),
      redemptions: build.infiniteQuery<Replies['GET /shop/redemptions'], void, string | null>({
        ...listAt('/shop/redemptions'),
        providesTags: ['Redemptions'],
      }),
      points: build.infiniteQuery<Replies['GET /points'], void, string | null>({
        ...listAt('/points'),
        providesTags: ['Points'],
      }),
      redeem: build.mutation<Replies['POST /shop/redeem'], Attempt>({
        query: ({ key, ...data }) => ({ method: 'POST', url: '/shop/redeem', data, key }),
        // After a refusal too: it means that the balance, stock or price on screen may be old.
        invalidatesTags: ['Items', 'Redemptions', 'Points', 'Me'],
      }),
      deals: build.infiniteQuery<Replies['GET /deals'], void, string | null>({
        ...listAt('/deals'),
        providesTags: ['Deals'],
      }),
    }),
  });

export const {
  useShopItemsInfiniteQuery,
  useRedemptionsInfiniteQuery,
  usePointsInfiniteQuery,
  useRedeemMutation,
  useDealsInfiniteQuery,
} = shopApi;
