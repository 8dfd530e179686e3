/** Calls for the reward shop, one's points, and the deals. */
import type { Page } from '@/lib/api/common';
import type { Deal } from '@/lib/api/deals';
import type { PointsHistory } from '@/lib/api/points';
import type { Redeemed, Redemption, ShopItem } from '@/lib/api/shop';
import type { Attempt } from '@/lib/shop/attempts';

import { api, listAt } from './client';

export const shopApi = api
  .enhanceEndpoints({ addTagTypes: ['Items', 'Redemptions', 'Deals'] })
  .injectEndpoints({
    endpoints: (build) => ({
      shopItems: build.infiniteQuery<Page<ShopItem>, void, string | null>({
        ...listAt('/shop/items'),
        providesTags: ['Items'],
      }),
      redemptions: build.infiniteQuery<Page<Redemption>, void, string | null>({
        ...listAt('/shop/redemptions'),
        providesTags: ['Redemptions'],
      }),
      points: build.infiniteQuery<PointsHistory, void, string | null>({
        ...listAt('/points'),
        providesTags: ['Points'],
      }),
      redeem: build.mutation<Redeemed, Attempt>({
        query: ({ key, ...data }) => ({ method: 'POST', url: '/shop/redeem', data, key }),
        // After a refusal too: it means that the balance, stock or price on screen may be old.
        invalidatesTags: ['Items', 'Redemptions', 'Points', 'Me'],
      }),
      deals: build.infiniteQuery<Page<Deal>, void, string | null>({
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
