/** Telling posts from comments, and laying a thread out. */
import type { Target } from '../api/moderation';
import type { Comment, Post } from '../api/posts';

export const isPost = (writing: Post | Comment): writing is Post => !('postId' in writing);

export const postIdOf = (writing: Post | Comment): string =>
  isPost(writing) ? writing.id : writing.postId;

export const targetOf = (writing: Post | Comment): Target => ({
  kind: isPost(writing) ? 'post' : 'comment',
  targetId: writing.id,
});

/** The ids of the first replies under comments that the reader is not shown. */
export function strandedReplies(comments: readonly Comment[]): Set<string> {
  const stranded = comments.filter(({ parentId }, index) => {
    const above = comments[index - 1];
    return parentId && parentId !== (above?.parentId ?? above?.id);
  });
  return new Set(stranded.map(({ id }) => id));
}
