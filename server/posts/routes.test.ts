import { expect, test } from 'vitest';

import { allPages } from '../../test/server/client';
import { testServer } from '../../test/server/harness';

const server = testServer();

const post = async (user, text = 'A post') => (await user.post('/posts', { text })).body;
const comment = (user, { id }, text = 'A comment') => user.post(`/posts/${id}/comments`, { text });
const thread = async (user, { id }) => (await user.get(`/posts/${id}`)).body;
const idsOf = (items) => items.map(({ id }) => id);

test('anyone reads the feed newest first, and a new post shifts no later page', async () => {
  const author = await server.member({ displayName: '곰신' });
  const posts = [];
  for (let count = 0; count < 23; count++) posts.unshift(await post(author, `Post ${count}`));

  const first = (await server.guest.get('/posts')).body;
  expect(first.items[0]).toEqual({
    id: posts[0].id,
    authorUid: author.uid,
    authorName: '곰신',
    text: 'Post 22',
    imageUrl: null,
    imageRatio: null,
    commentCount: 0,
    hidden: false,
    createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
  });
  await post(author);
  const second = (await server.guest.get(`/posts?cursor=${first.nextCursor}`)).body;
  expect(idsOf([...first.items, ...second.items.slice(0, 3)])).toEqual(idsOf(posts));
});

test('comments written at once are all counted, and page oldest first', async () => {
  const users = await server.members(4);
  const subject = await post(users[0]);
  const answers = await Promise.all(
    Array.from({ length: 40 }, (_, index) => comment(users[index % 4], subject))
  );

  const pages = await allPages(server.guest, `/posts/${subject.id}`, (body) => body.comments);
  expect(pages.map((page) => page.length)).toEqual([20, 20]);
  expect(idsOf(pages.flat())).toEqual(answers.map(({ body }) => body.id).sort((a, b) => a - b));
  expect((await thread(server.guest, subject)).post.commentCount).toBe(40);
});

test('writing needs the terms accepted', async () => {
  const subject = await post(await server.member());
  const newcomer = await server.signIn();
  expect((await post(newcomer)).error.code).toBe('termsRequired');
  expect((await comment(newcomer, subject)).code).toBe('termsRequired');
  await newcomer.patch('/me', { termsAccepted: true });
  expect((await comment(newcomer, subject)).status).toBe(201);
});

test.each([
  ['markup and SQL', `<script>alert(1)</script> '); DROP TABLE posts; -- $1 \\`],
  ['1,000 emoji', '🫡'.repeat(1000)],
  ['several lines', '첫 줄\n\n셋째 줄'],
])('a post of %s comes back as it was written', async (_, text) => {
  const written = await post(await server.member(), text);
  expect((await thread(server.guest, written)).post.text).toBe(text);
});

test.each([
  ['a NUL', 'before\0after', 'badCharacter'],
  ['half an emoji', 'cut \ud83d', 'badCharacter'],
  ['only spaces', ' \n ', 'required'],
  ['1,001 characters', '가'.repeat(1001), 'tooLong:1000'],
])('fault: a post with %s gets a 400 that names the cause', async (_, text, problem) => {
  const answer = await (await server.member()).post('/posts', { text });
  expect(answer).toMatchObject({ status: 400, body: { error: { fields: { text: problem } } } });
});

test('only its author or an operator deletes a post or a comment', async () => {
  const [author, commenter] = await server.members(2);
  const operator = await server.member({ operator: true });
  const subject = await post(author);
  const [first, second] = [await comment(commenter, subject), await comment(commenter, subject)];

  expect((await commenter.delete(`/posts/${subject.id}`)).code).toBe('forbidden');
  expect((await author.delete(`/comments/${first.body.id}`)).code).toBe('forbidden');
  expect((await thread(author, subject)).post.commentCount).toBe(2);

  await commenter.delete(`/comments/${first.body.id}`);
  await operator.delete(`/comments/${second.body.id}`);
  expect(await thread(author, subject)).toMatchObject({
    post: { commentCount: 0 },
    comments: { items: [] },
  });

  expect((await author.delete(`/posts/${subject.id}`)).status).toBe(204);
  expect((await author.get(`/posts/${subject.id}`)).status).toBe(404);
  expect((await comment(commenter, subject)).status).toBe(404);
});

test("a block hides someone's writing from the blocker alone, and keeps them off the blocker's posts", async () => {
  const [blocker, blocked, other] = await server.members(3);
  const [own, theirs] = [await post(blocker), await post(blocked)];
  await comment(blocked, own);
  await blocker.put(`/blocks/${blocked.uid}`);
  await blocked.delete(`/blocks/${blocked.uid}`);
  await blocked.delete(`/blocks/${blocker.uid}`);

  const newest = async (user) => (await user.get('/posts')).body.items[0].id;
  expect([await newest(blocker), await newest(other)]).toEqual([own.id, theirs.id]);
  expect((await blocker.get(`/posts/${theirs.id}`)).status).toBe(404);
  expect((await thread(blocker, own)).comments.items).toEqual([]);
  expect((await comment(blocked, own)).code).toBe('forbidden');
  expect((await blocker.get('/blocks')).body.items).toMatchObject([{ uid: blocked.uid }]);
  expect((await blocked.get('/blocks')).body.items).toEqual([]);

  await blocker.delete(`/blocks/${blocked.uid}`);
  expect(await newest(blocker)).toBe(theirs.id);
  expect((await blocker.put(`/blocks/${blocker.uid.toUpperCase()}`)).code).toBe('forbidden');
});

test('a write repeated under its idempotency key happens once and gives the same answer', async () => {
  const [user, other] = await server.members(2);
  const send = (who, text) => who.post('/posts', { text }, { 'Idempotency-Key': 'the-same-key' });
  const answers = await Promise.all(Array.from({ length: 5 }, () => send(user, 'Once')));
  for (const answer of answers)
    expect(answer).toMatchObject({ status: 201, body: answers[0].body });
  expect((await user.get('/me')).body.points).toBe(5);

  expect((await send(user, 'Something else')).code).toBe('keyReused');
  expect((await send(other, 'Once')).body.authorUid).toBe(other.uid);
});

test('a refused write can be sent again under its key, and a repeated deletion still succeeds', async () => {
  const user = await server.signIn();
  const send = () => user.post('/posts', { text: 'Hello' }, { 'Idempotency-Key': 'first-post' });
  expect((await send()).code).toBe('termsRequired');
  await user.patch('/me', { termsAccepted: true });
  const { id } = (await send()).body;

  const remove = () => user.delete(`/posts/${id}`, undefined, { 'Idempotency-Key': 'deletion' });
  expect([(await remove()).status, (await remove()).status]).toEqual([204, 204]);
});
