/** Lists of posts, and one post with its comments. */
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';

import { type Pages, usePages } from '@/hooks/use-remote';
import { useAppSelector } from '@/hooks/use-store';
import { idSchema, type Page } from '@/lib/api/common';
import type { Target } from '@/lib/api/moderation';
import type { Comment, OpenedPost, Post, PostsFilter } from '@/lib/api/posts';
import {
  type OwnWriting,
  selectListedPost,
  useFeedInfiniteQuery,
  useOwnWritingInfiniteQuery,
  useSavedPostsInfiniteQuery,
  useThreadInfiniteQuery,
} from '@/stores/api/posts';
import type { AppState } from '@/stores/store';

const AFRESH = { refetchOnMountOrArgChange: true };

/** Fetches again when the reader comes back to the screen. Every page stays, and so does their place. */
function useFreshOnReturn({
  refetch,
  isFetching,
}: {
  refetch(): unknown;
  isFetching: boolean;
}): void {
  const navigation = useNavigation();
  const refresh = useEffectEvent(() => isFetching || refetch());
  useEffect(() => navigation.addListener('focus', () => refresh()), [navigation]);
}

/** What was searched for is not saved on the device. */
function copyName({ board, view, q }: PostsFilter): string | undefined {
  return q ? undefined : ['feed', board ?? view ?? []].flat().join('/');
}

export function useFeed(filter: PostsFilter): Pages<Page<Post>> & { posts: Post[] } {
  const query = useFeedInfiniteQuery(filter, AFRESH);
  useFreshOnReturn(query);
  // Whoever asks for a refresh wants the top, however far down they had read.
  const refetch = (): Promise<unknown> => query.refetch({ refetchCachedPages: false });
  const feed = usePages({ ...query, refetch }, copyName(filter));
  return { ...feed, posts: feed.pages.flatMap(({ items }) => items) };
}

export function useOwnWriting(kind: Target['kind']): Pages<Page<OwnWriting>> {
  return usePages(useOwnWritingInfiniteQuery(kind, AFRESH), `own/${kind}`);
}

export function useSavedPosts(): Pages<Page<Post>> {
  return usePages(useSavedPostsInfiniteQuery(undefined, AFRESH), 'feed/saved');
}

function selectSavedCopy({ cache }: AppState, id: string): Post | undefined {
  return cache
    .flatMap(({ name, data }) => (name.startsWith('feed') ? (data as Page<Post>).items : []))
    .find((post) => post.id === id);
}

/** It has the reader's marks once its thread has arrived. */
export type ShownPost = Post & Partial<OpenedPost>;

interface OpenThread {
  /** A feed holds the whole post, so it opens at once, and offline. */
  post: ShownPost | undefined;
  comments: Pages<Page<Comment>>;
  /** Deleted, hidden, by someone blocked, or never there. */
  gone: boolean;
}

/** With a `commentId`, it fetches pages until that comment is among them. */
export function useThread(id: string, commentId?: string): OpenThread {
  const skip = !v.is(idSchema, id);
  const query = useThreadInfiniteQuery(id, { skip, ...AFRESH });
  const comments = usePages(query, `post/${id}`);
  const post = useAppSelector(
    (state) => comments.data?.post ?? selectListedPost(state, id) ?? selectSavedCopy(state, id)
  );
  const { fetchNextPage, hasNextPage, isFetching, isError } = query;
  const missing =
    commentId && !comments.pages.some(({ items }) => items.some((each) => each.id === commentId));
  const seeking = missing && hasNextPage && !isFetching && !isError;
  useEffect(() => void (seeking && fetchNextPage()), [seeking, fetchNextPage]);
  return { post, comments, gone: skip || query.error?.code === 'notFound' };
}
