/** Calls for the community's posts and comments. */
import type { Page } from '@/lib/api/common';
import type { Target } from '@/lib/api/moderation';
import type { Comment, NewPost, Post } from '@/lib/api/posts';
import type { Replies } from '@/lib/api/replies';

import { api, BY_CURSOR, listAt } from './client';

const EARNINGS = ['Me', 'Points'] as const;

const postsApi = api.injectEndpoints({
  endpoints: (build) => ({
    feed: build.infiniteQuery<Replies['GET /posts'], void, string | null>({
      ...listAt('/posts'),
      providesTags: ['Posts'],
    }),
    thread: build.infiniteQuery<Page<Comment> & { post: Post }, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: id, pageParam: cursor }) => ({ url: `/posts/${id}`, params: { cursor } }),
      transformResponse: ({ post, comments }: Replies['GET /posts/:id']) => ({ post, ...comments }),
      providesTags: (_, __, id) => [{ type: 'Posts', id }],
      // The feed takes the post from here, so that a comment does not fetch all its pages again.
      async onQueryStarted(id, { dispatch, queryFulfilled }): Promise<void> {
        const fresh = (await queryFulfilled.catch(() => undefined))?.data.pages[0]?.post;
        if (!fresh) return;
        dispatch(
          postsApi.util.updateQueryData('feed', undefined, ({ pages }) => {
            const listed = pages.flatMap(({ items }) => items).find((post) => post.id === id);
            if (listed) Object.assign(listed, fresh);
          })
        );
      },
    }),
    writePost: build.mutation<Replies['POST /posts'], NewPost & { key: string }>({
      query: ({ key, ...data }) => ({ method: 'POST', url: '/posts', data, key }),
      invalidatesTags: (post) => (post ? ['Posts', ...EARNINGS] : []),
    }),
    writeComment: build.mutation<
      Replies['POST /posts/:id/comments'],
      { postId: string; text: string }
    >({
      query: ({ postId, text }) => ({
        method: 'POST',
        url: `/posts/${postId}/comments`,
        data: { text },
      }),
      invalidatesTags: (comment, _, { postId: id }) =>
        comment ? [{ type: 'Posts', id }, ...EARNINGS] : [],
    }),
    deleteWriting: build.mutation<Replies['DELETE /posts/:id'], Target>({
      query: ({ kind, targetId }) => ({ method: 'DELETE', url: `/${kind}s/${targetId}` }),
      invalidatesTags: ['Posts'],
    }),
  }),
});

export const {
  useFeedInfiniteQuery,
  useThreadInfiniteQuery,
  useWritePostMutation,
  useWriteCommentMutation,
  useDeleteWritingMutation,
} = postsApi;
