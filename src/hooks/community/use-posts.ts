/** The feed, and one post with its comments. */
import { type Pages, usePages } from '@/hooks/use-remote';
import { idSchema, type Page } from '@/lib/api/common';
import type { Comment, Post } from '@/lib/api/posts';
import { useFeedInfiniteQuery, useThreadInfiniteQuery } from '@/stores/api/posts';

export function useFeed(): Pages<Page<Post>> & { posts: Post[] } {
  // Opening a post reads the feed too, and must not fetch it again.
  const query = useFeedInfiniteQuery(undefined, { refetchOnMountOrArgChange: false });
  // Whoever asks for a refresh wants the top, however far down they had read.
  const refetch = (): Promise<unknown> => query.refetch({ refetchCachedPages: false });
  const feed = usePages({ ...query, refetch }, 'feed');
  return { ...feed, posts: feed.pages.flatMap(({ items }) => items) };
}

interface OpenThread {
  /** The feed holds the whole post, so it opens at once, and offline. */
  post: Post | undefined;
  comments: Pages<Page<Comment>>;
  /** Deleted, hidden, by someone blocked, or never there. */
  gone: boolean;
}

export function useThread(id: string): OpenThread {
  const skip = !idSchema.safeParse(id).success;
  const query = useThreadInfiniteQuery(id, { skip, refetchOnMountOrArgChange: true });
  const comments = usePages(query, `post/${id}`);
  const { posts } = useFeed();
  return {
    post: comments.data?.post ?? posts.find((post) => post.id === id),
    comments,
    gone: skip || query.error?.code === 'notFound',
  };
}
