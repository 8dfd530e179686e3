/** The API client. Each subject adds its calls with `api.injectEndpoints`, in a file of its own. */
import type { Middleware } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { AccountState } from '@/lib/account/state';
import type { Page } from '@/lib/api/common';
import type { Failure } from '@/lib/api/failure';

import { selectUid, signedOut } from '../slices/account';
import { type ApiRequest, callApi, type ApiServices } from './call';

const FRESH_SECONDS = 30;

/** These refusals mean that the account is no longer as this device last heard of it. */
const ACCOUNT_CHANGED: unknown[] = ['suspended', 'termsRequired'];

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  request,
  { extra, dispatch }
) => {
  const outcome = await callApi(extra as ApiServices, request, () => dispatch(signedOut()));
  if (ACCOUNT_CHANGED.includes(outcome.error?.code)) dispatch(api.util.invalidateTags(['Me']));
  return outcome;
};

export const api = createApi({
  baseQuery,
  tagTypes: ['Me', 'Points', 'Posts', 'Partner', 'Cheers', 'Blocks'],
  // By default one slow call would hold back every refresh after a write.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnFocus: FRESH_SECONDS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list that pages by cursor. */
export const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** The request and paging of a list that takes nothing but its cursor. */
export function listAt(url: string): {
  infiniteQueryOptions: typeof BY_CURSOR;
  query: (page: { pageParam: string | null }) => ApiRequest;
} {
  return {
    infiniteQueryOptions: BY_CURSOR,
    query: ({ pageParam: cursor }) => ({ url, params: { cursor } }),
  };
}

/** Whatever was fetched belongs to one account, however that changes: another window can do it too. */
export const forgetOnAccountChange: Middleware<object, { account: AccountState }> =
  ({ getState, dispatch }) =>
  (next) =>
  (action) => {
    const before = selectUid(getState());
    const result = next(action);
    if (selectUid(getState()) !== before) dispatch(api.util.resetApiState());
    return result;
  };
