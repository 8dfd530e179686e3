/** Calls that only an operator may make. Their answers are never saved on the device. */
import type { DealChange, NewDeal } from '@/lib/api/deals';
import type { Review } from '@/lib/api/moderation';
import type { Replies } from '@/lib/api/replies';
import type { ItemChange, NewItem, RedemptionStatus } from '@/lib/api/shop';

import { BY_CURSOR, listAt } from './client';
import { shopApi } from './shop';

const operatorApi = shopApi
  .enhanceEndpoints({ addTagTypes: ['Cases', 'Suspensions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      orders: build.infiniteQuery<
        Replies['GET /operator/redemptions'],
        RedemptionStatus,
        string | null
      >({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg: status, pageParam: cursor }) => ({
          url: '/operator/redemptions',
          params: { status, cursor },
        }),
        providesTags: ['Redemptions', 'Suspensions'],
      }),
      sendVoucher: build.mutation<
        Replies['POST /operator/redemptions/:id/send'],
        { id: string; voucher: string }
      >({
        query: ({ id, ...data }) => ({
          method: 'POST',
          url: `/operator/redemptions/${id}/send`,
          data,
        }),
        invalidatesTags: ['Redemptions'],
      }),
      cancelOrder: build.mutation<Replies['POST /operator/redemptions/:id/cancel'], string>({
        query: (id) => ({ method: 'POST', url: `/operator/redemptions/${id}/cancel` }),
        invalidatesTags: ['Redemptions', 'Items', 'Points', 'Me'],
      }),

      allItems: build.infiniteQuery<Replies['GET /operator/items'], void, string | null>({
        ...listAt('/operator/items'),
        providesTags: ['Items'],
      }),
      item: build.query<Replies['GET /operator/items/:id'], string>({
        query: (id) => ({ url: `/operator/items/${encodeURIComponent(id)}` }),
        // A form must start from the item as it is now.
        keepUnusedDataFor: 0,
      }),
      addItem: build.mutation<Replies['POST /operator/items'], NewItem>({
        query: (data) => ({ method: 'POST', url: '/operator/items', data }),
        invalidatesTags: ['Items'],
      }),
      changeItem: build.mutation<Replies['PATCH /operator/items/:id'], ItemChange & { id: string }>(
        {
          query: ({ id, ...data }) => ({ method: 'PATCH', url: `/operator/items/${id}`, data }),
          invalidatesTags: ['Items'],
        }
      ),

      allDeals: build.infiniteQuery<Replies['GET /operator/deals'], void, string | null>({
        ...listAt('/operator/deals'),
        providesTags: ['Deals'],
      }),
      addDeal: build.mutation<Replies['POST /operator/deals'], NewDeal>({
        query: (data) => ({ method: 'POST', url: '/operator/deals', data }),
        invalidatesTags: ['Deals'],
      }),
      deal: build.query<Replies['GET /operator/deals/:id'], string>({
        query: (id) => ({ url: `/operator/deals/${encodeURIComponent(id)}` }),
        keepUnusedDataFor: 0,
      }),
      changeDeal: build.mutation<Replies['PATCH /operator/deals/:id'], DealChange & { id: string }>(
        {
          query: ({ id, ...data }) => ({ method: 'PATCH', url: `/operator/deals/${id}`, data }),
          invalidatesTags: ['Deals'],
        }
      ),
      deleteDeal: build.mutation<Replies['DELETE /operator/deals/:id'], string>({
        query: (id) => ({ method: 'DELETE', url: `/operator/deals/${id}` }),
        invalidatesTags: ['Deals'],
      }),

      cases: build.infiniteQuery<
        Replies['GET /operator/reports'],
        'open' | 'hidden',
        string | null
      >({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg: state, pageParam: cursor }) => ({
          url: '/operator/reports',
          params: { state, cursor },
        }),
        providesTags: ['Cases', 'Suspensions'],
      }),
      review: build.mutation<Replies['POST /operator/reviews'], Review>({
        query: (data) => ({ method: 'POST', url: '/operator/reviews', data }),
        invalidatesTags: ['Cases', 'Posts'],
      }),

      suspended: build.infiniteQuery<Replies['GET /operator/suspensions'], void, string | null>({
        ...listAt('/operator/suspensions'),
        providesTags: ['Suspensions'],
      }),
      setSuspended: build.mutation<
        Replies['PUT /operator/suspensions/:uid'],
        { uid: string; suspended: boolean }
      >({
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
  useDealQuery,
  useChangeDealMutation,
  useDeleteDealMutation,
  useCasesInfiniteQuery,
  useReviewMutation,
  useSuspendedInfiniteQuery,
  useSetSuspendedMutation,
} = operatorApi;
