/** What the operator's menu shows of the desks. */
import { useAppDispatch } from '@/hooks/use-store';
import type { Page } from '@/lib/api/common';
import {
  desksRefreshed,
  useCasesInfiniteQuery,
  useOrdersInfiniteQuery,
} from '@/stores/api/operator';

import { LIVE } from './live';

/** The first page of what waits at each desk. */
export function useQueues(): Partial<Record<string, Page<unknown>>> {
  return {
    orders: useOrdersInfiniteQuery('pending', LIVE).data?.pages[0],
    reports: useCasesInfiniteQuery('open', LIVE).data?.pages[0],
  };
}

export function useRefreshDesks(): () => void {
  const dispatch = useAppDispatch();
  return () => void dispatch(desksRefreshed);
}
