import { expect, test } from 'vitest';

import { MAX_DRAFT_CHARACTERS, MAX_UNSENT_COMMENTS, withComment } from './draft';

test('unsent comments are one to a post, bounded, and gone when emptied', () => {
  const typed = Array.from({ length: 60 }, (_, index) => ({
    postId: String(index >> 1),
    text: 'a'.repeat(index * 1000),
  }));
  const kept = typed.reduce(withComment, []);
  expect(new Set(kept.map(({ postId }) => postId)).size).toBe(MAX_UNSENT_COMMENTS);
  expect(kept[0]).toEqual({ postId: '29', text: 'a'.repeat(MAX_DRAFT_CHARACTERS) });
  expect(withComment(kept, { postId: '29', text: '' })).toEqual(kept.slice(1));
});
