import { expect, test } from 'vitest';

import { BLANK_DRAFT, fromFirstFormat, isMending, MAX_DRAFTS, withDraft } from './draft';

test('comments are bounded without pushing a post out, and an emptied draft goes', () => {
  const post = { ...BLANK_DRAFT, id: 'post', text: 'A post' };
  let kept = [post];
  for (let id = 1; id <= 30; id++)
    kept = withDraft(kept, { ...post, id: `${id}`, postId: `${id}` });
  expect(kept).toHaveLength(MAX_DRAFTS + 1);
  expect(kept.slice(0, 2)).toMatchObject([post, { postId: '30' }]);
  expect(withDraft(kept, { ...post, text: '' })).toEqual(kept.slice(1));
});

test.each([
  ['Wel done', 'Well done', true],
  ['감사해여', '감사해요', true],
  [
    '첫 휴가 때 뭐 할까요?',
    '첫 휴가 때 뭐 할까요? 4박 5일이고 서울에서 만나요. 추천해 주세요!',
    true,
  ],
  ['3사단으로 갔어요. 다들 첫 통화는 언제 하셨어요?', '다들 첫 통화는 언제 하셨어요?', true],
  ['오늘 전화가 왔어요. 너무 좋았어요.', '면회 갈 때 도시락은 뭐가 좋았어요?', false],
  ['Well done', 'When is his next leave?', false],
])('from %j to %j is a mending: %s', (before, after, mending) => {
  expect(isMending(before, after)).toBe(mending);
});

test('the first format opens whole', () => {
  const photo = { name: 'a.jpg', uploadedId: 'up' };
  const comments = [{ postId: '7', text: 'A comment' }];
  expect(
    fromFirstFormat({ text: 'A post', photo, tried: { key: 'k' }, comments }).unsent
  ).toMatchObject([{ postId: null, text: 'A post', photo, key: 'k' }, ...comments]);
  expect(fromFirstFormat({ text: '', photo: null, tried: null, comments: [] }).unsent).toEqual([]);
});
