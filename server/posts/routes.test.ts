import { expect, test } from 'vitest';

import { allPages } from '../../test/server/client';
import {
  ANONYMOUS,
  comment,
  idsOf,
  listed,
  post,
  textsOf,
  thread,
} from '../../test/server/community';
import { testServer } from '../../test/server/harness';
import { uploadPicture } from '../../test/server/images';

const server = testServer();

test('anyone reads the feed newest first, and a new post shifts no later page', async () => {
  const author = await server.member({ displayName: '곰신' });
  const posts = [];
  for (let count = 0; count < 23; count++) posts.unshift(await post(author, `Post ${count}`));

  const first = (await server.guest.get('/posts')).body;
  expect(first.items[0]).toEqual({
    id: posts[0].id,
    authorUid: author.uid,
    authorName: '곰신',
    anonymous: false,
    alias: null,
    badge: null,
    mine: false,
    board: null,
    text: 'Post 22',
    edited: false,
    likeCount: 0,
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
  ['only a zero-width space', '\u200b', 'required'],
  ['only Hangul fillers', '\u3164\u3164', 'required'],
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
  expect(await thread(blocker, own)).toMatchObject({
    post: { commentCount: 0 },
    comments: { items: [] },
  });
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

test('fault: a draft that is mended between its tries is stored once and paid once', async () => {
  const [user, other] = await server.members(2);
  const draftId = crypto.randomUUID();
  const [first, second] = [await uploadPicture(user), await uploadPicture(user)];
  const send = (text, rest, key) =>
    user.post('/posts', { text, draftId, ...rest }, { 'Idempotency-Key': `draft-try-${key}` });
  await Promise.all([1, 2].map((key) => send('Helo', { imageId: first.id }, key)));
  await send('Hello', { ...ANONYMOUS, imageId: second.id, board: 'questions' }, 3);
  expect(await listed(user, '/me/posts')).toMatchObject([
    { text: 'Hello', anonymous: true, imageUrl: second.url, board: 'questions', draftId },
  ]);
  expect((await user.get(first.url)).status).toBe(404);

  for (const key of [4, 5, 4]) await send(`Text ${key}`, {}, key);
  expect(textsOf(await listed(user, '/me/posts'))).toEqual(['Text 4']);

  const subject = await post(other, 'Theirs', { draftId });
  for (const text of ['Wel done', 'Well done']) await comment(user, subject, text, { draftId });
  expect(await thread(user, subject)).toMatchObject({
    post: { text: 'Theirs', commentCount: 1 },
    comments: { items: [{ text: 'Well done' }] },
  });
  expect(await listed(other, '/notices')).toHaveLength(1);
  expect((await user.get('/me')).body.points).toBe(6);
});

test('replies stand one level under their comment, across pages, and outlive it', async () => {
  const user = await server.member();
  const subject = await post(user);
  const say = async (text, parent?) =>
    (await comment(user, subject, text, { parentId: parent?.id })).body;
  const [top, last] = [await say('Top'), await say('Last')];
  const replies = [await say('Reply', top)];
  while (replies.length < 21) replies.push(await say('Reply', replies.at(-1)));

  const read = async () =>
    (await allPages(user, `/posts/${subject.id}`, (body) => body.comments)).flat();
  expect(idsOf(await read())).toEqual(idsOf([top, ...replies, last]));
  await user.delete(`/comments/${top.id}`);
  expect((await read()).map(({ parentId }) => parentId)).toEqual([...Array(21).fill(top.id), null]);
  expect((await comment(user, await post(user), 'Astray', { parentId: last.id })).status).toBe(404);
});

test.each(['post', 'comment'])(
  'only its author edits a %s, which is marked and earns nothing',
  async (kind) => {
    const [author, operator] = [await server.member(), await server.member({ operator: true })];
    const subject = await post(author, 'Same', { board: 'partners' });
    const { id } = kind === 'post' ? subject : (await comment(author, subject, 'Same')).body;
    const edit = (user, text) => user.patch(`/${kind}s/${id}`, { text });
    const { points } = (await author.get('/me')).body;

    expect((await edit(operator, 'Theirs')).code).toBe('forbidden');
    expect((await edit(author, '\u200b')).code).toBe('invalid');
    expect((await edit(author, 'Same')).body.edited).toBe(false);
    expect((await edit(author, 'Mended')).body).toMatchObject({ text: 'Mended', edited: true });
    expect((await thread(author, subject)).post.board).toBe('partners');
    expect((await author.get('/me')).body.points).toBe(points);
  }
);

test.each(['post', 'comment'])(
  'each member likes a %s once, for as long as their account lasts',
  async (kind) => {
    const [author, first, second] = await server.members(3);
    const subject = await post(author);
    const { id } = kind === 'post' ? subject : (await comment(author, subject)).body;
    const path = `/${kind}s/${id}/like`;
    async function seenBy(user) {
      const read = await thread(user, subject);
      return read.comments.items[0] ?? read.post;
    }

    await Promise.all([first, first, second].map((user) => user.put(path)));
    await author.delete(path);
    expect(await seenBy(first)).toMatchObject({ likeCount: 2, liked: true });
    await first.delete(path);
    await second.delete('/account');
    expect(await seenBy(first)).toMatchObject({ likeCount: 0, liked: false });

    await server.db.run('UPDATE posts SET hidden = true WHERE id = $1', [subject.id]);
    expect((await first.put(path)).status).toBe(404);
  }
);

test('the count of a long thread leaves out blocked people too', async () => {
  const [reader, blocked] = await server.members(2);
  const subject = await post(reader);
  await server.db.run(
    `INSERT INTO comments (post_id, author_id, alias, text, created_at)
     SELECT $1, $2, nullif(n % 2, 0), 'Hi', now() FROM generate_series(1, 120) n`,
    [subject.id, blocked.uid]
  );
  await reader.put(`/blocks/${blocked.uid}`);
  expect((await listed(reader))[0].commentCount).toBe(60);
  expect((await listed(server.guest))[0].commentCount).toBe(120);
});
