/** Calls that only an operator may make. Their answers are never saved on the device. */
import type { Page } from '@/lib/api/common';
import type { Deal, NewDeal } from '@/lib/api/deals';
import type { ListedPerson, ReportCase, Review } from '@/lib/api/moderation';
import type {
  ItemChange,
  NewItem,
  Order,
  Redemption,
  RedemptionStatus,
  ShopItem,
} from '@/lib/api/shop';

import { BY_CURSOR, listAt } from './client';
import { shopApi } from './shop';

const operatorApi = shopApi
  .enhanceEndpoints({ addTagTypes: ['Cases', 'Suspensions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      orders: build.infiniteQuery<Page<Order>, RedemptionStatus, string | null>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg: status, pageParam: cursor }) => ({
          url: '/operator/redemptions',
          params: { status, cursor },
        }),
        providesTags: ['Redemptions', 'Suspensions'],
      }),
      sendVoucher: build.mutation<Redemption, { id: string; voucher: string }>({
        query: ({ id, ...data }) => ({
          method: 'POST',
          url: `/operator/redemptions/${id}/send`,
          data,
        }),
        invalidatesTags: ['Redemptions'],
      }),
      cancelOrder: build.mutation<Redemption, string>({
        query: (id) => ({ method: 'POST', url: `/operator/redemptions/${id}/cancel` }),
        invalidatesTags: ['Redemptions', 'Items', 'Points', 'Me'],
      }),

      allItems: build.infiniteQuery<Page<ShopItem>, void, string | null>({
        ...listAt('/operator/items'),
        providesTags: ['Items'],
      }),
      item: build.query<ShopItem, string>({
        query: (id) => ({ url: `/operator/items/${encodeURIComponent(id)}` }),
        // A form must start from the item as it is now.
        keepUnusedDataFor: 0,
      }),
      addItem: build.mutation<ShopItem, NewItem>({
        query: (data) => ({ method: 'POST', url: '/operator/items', data }),
        invalidatesTags: ['Items'],
      }),
      changeItem: build.mutation<ShopItem, ItemChange & { id: string }>({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/operator/items/${id}`, data }),
        invalidatesTags: ['Items'],
      }),

      allDeals: build.infiniteQuery<Page<Deal>, void, string | null>({
        ...listAt('/operator/deals'),
        providesTags: ['Deals'],
      }),
      addDeal: build.mutation<Deal, NewDeal>({
        query: (data) => ({ method: 'POST', url: '/operator/deals', data }),
        invalidatesTags: ['Deals'],
      }),
      deleteDeal: build.mutation<null, string>({
        query: (id) => ({ method: 'DELETE', url: `/operator/deals/${id}` }),
        invalidatesTags: ['Deals'],
      }),

      cases: build.infiniteQuery<Page<ReportCase>, 'open' | 'hidden', string | null>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg: state, pageParam: cursor }) => ({
          url: '/operator/reports',
          params: { state, cursor },
        }),
        providesTags: ['Cases', 'Suspensions'],
      }),
      review: build.mutation<null, Review>({
        query: (data) => ({ method: 'POST', url: '/operator/reviews', data }),
        invalidatesTags: ['Cases', 'Posts'],
      }),

      suspended: build.infiniteQuery<Page<ListedPerson>, void, string | null>({
        ...listAt('/operator/suspensions'),
        providesTags: ['Suspensions'],
      }),
      setSuspended: build.mutation<null, { uid: string; suspended: boolean }>({
        query: ({ uid, suspended }) => ({
          method: suspended ? 'PUT' : 'DELETE',
          url: `/operator/suspensions/${uid}`,
        }),
        invalidatesTags: ['Suspensions'],
      }),
    }),
  });

export const desksRefreshed = operatorApi.util.invalidateTags([
  'Redemptions',
  'Cases',
  'Items',
  'Deals',
  'Suspensions',
]);

export const {
  useOrdersInfiniteQuery,
  useSendVoucherMutation,
  useCancelOrderMutation,
  useAllItemsInfiniteQuery,
  useItemQuery,
  useAddItemMutation,
  useChangeItemMutation,
  useAllDealsInfiniteQuery,
  useAddDealMutation,
  useDeleteDealMutation,
  useCasesInfiniteQuery,
  useReviewMutation,
  useSuspendedInfiniteQuery,
  useSetSuspendedMutation,
} = operatorApi;
