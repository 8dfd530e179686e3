/** Calls for the community's posts and comments. */
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Page } from '@/lib/api/common';
import type { Failure } from '@/lib/api/failure';
import type { Target } from '@/lib/api/moderation';
import type {
  Comment,
  NewComment,
  NewPost,
  OpenedPost,
  Post,
  PostChange,
  PostsFilter,
} from '@/lib/api/posts';
import type { Replies } from '@/lib/api/replies';

import { api, BY_CURSOR, listAt } from './client';

const EARNINGS = ['Me', 'Points'] as const;
const OWN = { type: 'Posts', id: 'own' } as const;
const SAVED = { type: 'Posts', id: 'saved' } as const;

export type ThreadPage = Page<Comment> & { post: OpenedPost };
export type OwnWriting = Replies['GET /me/posts' | 'GET /me/comments']['items'][number];

const listsApi = api.injectEndpoints({
  endpoints: (build) => ({
    feed: build.infiniteQuery<Replies['GET /posts'], PostsFilter, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/posts',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Posts'],
    }),
    ownWriting: build.infiniteQuery<Page<OwnWriting>, Target['kind'], string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: kind, pageParam: cursor }) => ({
        url: `/me/${kind}s`,
        params: { cursor },
      }),
      providesTags: [OWN],
    }),
    savedPosts: build.infiniteQuery<Replies['GET /me/saved'], void, string | null>({
      ...listAt('/me/saved'),
      providesTags: [SAVED],
    }),
  }),
});

type ApiState = Parameters<typeof listsApi.util.selectCachedArgsForQuery>[0];

const fetchedFeeds = (state: unknown): PostsFilter[] =>
  listsApi.util.selectCachedArgsForQuery(state as ApiState, 'feed');

export function selectListedPost(state: unknown, id: string): Post | undefined {
  return fetchedFeeds(state)
    .flatMap(
      (filter) => listsApi.endpoints.feed.select(filter)(state as ApiState).data?.pages ?? []
    )
    .flatMap(({ items }) => items)
    .find((post) => post.id === id);
}

/** Gives every feed the post as its thread has it, or drops it, without fetching their pages again. */
const relisted =
  (id: string, fresh?: Post): ThunkAction<void, unknown, unknown, UnknownAction> =>
  (dispatch, getState) => {
    for (const filter of fetchedFeeds(getState())) {
      const update = listsApi.util.updateQueryData('feed', filter, ({ pages }) => {
        for (const { items } of pages) {
          const at = items.findIndex((post) => post.id === id);
          if (at >= 0) items.splice(at, 1, ...(fresh && !fresh.hidden ? [fresh] : []));
        }
      });
      dispatch(update as ThunkAction<unknown, unknown, unknown, UnknownAction>);
    }
  };

const threadApi = listsApi.injectEndpoints({
  endpoints: (build) => ({
    thread: build.infiniteQuery<ThreadPage, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: id, pageParam: cursor }) => ({ url: `/posts/${id}`, params: { cursor } }),
      transformResponse: ({ post, comments }: Replies['GET /posts/:id']) => ({ post, ...comments }),
      providesTags: (_, __, id) => [{ type: 'Posts', id }],
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => dispatch(relisted(id, data.pages[0]?.post)),
          ({ error }) => void ((error as Failure).code === 'notFound' && dispatch(relisted(id)))
        ),
    }),
  }),
});

const writingApi = threadApi.injectEndpoints({
  endpoints: (build) => ({
    writePost: build.mutation<Replies['POST /posts'], NewPost>({
      query: (data) => ({ method: 'POST', url: '/posts', data }),
      invalidatesTags: (post) => (post ? ['Posts', ...EARNINGS] : []),
    }),
    writeComment: build.mutation<
      Replies['POST /posts/:id/comments'],
      NewComment & { postId: string }
    >({
      query: ({ postId, ...data }) => ({ method: 'POST', url: `/posts/${postId}/comments`, data }),
      invalidatesTags: (comment, error, { postId: id }) =>
        comment || error?.code === 'notFound' ? [{ type: 'Posts', id }, OWN, ...EARNINGS] : [],
    }),
    editWriting: build.mutation<
      Replies['PATCH /posts/:id' | 'PATCH /comments/:id'],
      Target & PostChange
    >({
      query: ({ kind, targetId, ...data }) => ({
        method: 'PATCH',
        url: `/${kind}s/${targetId}`,
        data,
      }),
      invalidatesTags: (edited) => (edited ? ['Posts'] : []),
    }),
    deleteWriting: build.mutation<Replies['DELETE /posts/:id'], Target>({
      query: ({ kind, targetId }) => ({ method: 'DELETE', url: `/${kind}s/${targetId}` }),
      invalidatesTags: ['Posts'],
    }),
    setLiked: build.mutation<
      Replies['PUT /posts/:id/like'],
      Target & { postId: string; liked: boolean }
    >({
      query: ({ kind, targetId, liked }) => ({
        method: liked ? 'PUT' : 'DELETE',
        url: `/${kind}s/${targetId}/like`,
      }),
      async onQueryStarted({ kind, targetId, postId, liked }, { dispatch, queryFulfilled }) {
        const shown = threadApi.util.updateQueryData('thread', postId, ({ pages }) => {
          const comments = pages.flatMap(({ items }) => items);
          const writing =
            kind === 'post' ? pages[0]?.post : comments.find(({ id }) => id === targetId);
          if (!writing || writing.liked === liked) return;
          writing.liked = liked;
          writing.likeCount += liked ? 1 : -1;
        });
        await queryFulfilled.catch(dispatch(shown).undo);
      },
      invalidatesTags: (_, error, { postId: id }) => (error ? [] : [{ type: 'Posts', id }]),
    }),
    setSaved: build.mutation<Replies['PUT /posts/:id/save'], { id: string; saved: boolean }>({
      query: ({ id, saved }) => ({ method: saved ? 'PUT' : 'DELETE', url: `/posts/${id}/save` }),
      invalidatesTags: (_, error, { id }) => (error ? [] : [{ type: 'Posts', id }, SAVED]),
    }),
    setPinned: build.mutation<Replies['PUT /operator/pins/:id'], { id: string; pinned: boolean }>({
      query: ({ id, pinned }) => ({
        method: pinned ? 'PUT' : 'DELETE',
        url: `/operator/pins/${id}`,
      }),
      invalidatesTags: ['Posts'],
    }),
  }),
});

/** The composer and the feed share this one result, so that the feed can show the new post. */
export const NEW_POST = { fixedCacheKey: 'newPost' };

export const {
  useFeedInfiniteQuery,
  useOwnWritingInfiniteQuery,
  useSavedPostsInfiniteQuery,
  useThreadInfiniteQuery,
  useWritePostMutation,
  useWriteCommentMutation,
  useEditWritingMutation,
  useDeleteWritingMutation,
  useSetLikedMutation,
  useSetSavedMutation,
  useSetPinnedMutation,
} = writingApi;
