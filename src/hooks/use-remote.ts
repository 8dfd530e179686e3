/** Joins a query to its saved copy, so that a screen has something to show offline. */
import { useEffect, useMemo } from 'react';

import { copyDropped, copyKept, selectCopy } from '@/stores/slices/cache';

import type { CallError } from './use-online';
import { useAppDispatch, useAppSelector } from './use-store';

interface Query<Data> {
  currentData?: Data;
  error?: CallError;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

export interface Remote<Data> {
  /** The latest answer, or else the saved copy. */
  data: Data | undefined;
  /** When `data` was fetched, in milliseconds. */
  fetchedAt: number | undefined;
  error: CallError | undefined;
  fetching: boolean;
  refetch(): Promise<unknown>;
}

/** After these answers, what was fetched earlier may no longer be shown. */
const WITHDRAWN: unknown[] = ['notFound', 'forbidden'];

/**
 * With a `name`, each answer is saved under it, unencrypted. A name with a slash (`post/12`) is
 * one of many, and is the first to go when room is short.
 */
export function useRemote<Data>(query: Query<Data>, name?: string): Remote<Data> {
  const dispatch = useAppDispatch();
  const copy = useAppSelector((state) => selectCopy(state, name));
  const { currentData: fresh, fulfilledTimeStamp: at, error } = query;
  const withdrawn = WITHDRAWN.includes(error?.code);

  useEffect(() => {
    if (!name) return;
    if (withdrawn) dispatch(copyDropped(name));
    else if (fresh !== undefined && at) dispatch(copyKept({ name, at, data: fresh }));
  }, [dispatch, name, fresh, at, withdrawn]);

  return {
    data: withdrawn ? undefined : (fresh ?? (copy?.data as Data | undefined)),
    fetchedAt: fresh === undefined ? copy?.at : at,
    error: query.isFetching ? undefined : error,
    fetching: query.isFetching,
    refetch: async () => query.isUninitialized || query.refetch(),
  };
}

interface PagedQuery<Answer> extends Query<{ pages: Answer[] }> {
  hasNextPage: boolean;
  fetchNextPage(): PromiseLike<unknown>;
}

export interface Pages<Answer> extends Remote<Answer> {
  /** Every page so far. `data` is the first, and the only one that is saved. */
  pages: Answer[];
  /** Absent on the last page. */
  loadMore?: () => Promise<unknown>;
}

/** `useRemote` for an infinite query. */
export function usePages<Answer>(query: PagedQuery<Answer>, name?: string): Pages<Answer> {
  const fetched = query.currentData?.pages;
  const remote = useRemote<Answer>({ ...query, currentData: fetched?.[0] }, name);
  const { data } = remote;
  const pages = useMemo(() => (data === undefined ? [] : (fetched ?? [data])), [fetched, data]);
  const loadMore = async (): Promise<unknown> => query.isFetching || query.fetchNextPage();
  return { ...remote, pages, loadMore: query.hasNextPage ? loadMore : undefined };
}
