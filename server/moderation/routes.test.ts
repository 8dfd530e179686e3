import { expect, test } from 'vitest';

import { testServer } from '../../test/server/harness';
import { spawnScript } from '../../test/server/process';

const server = testServer();

/** A post or a comment, and ways to report and review it. */
async function written(kind) {
  const [author, operator] = [await server.member(), await server.member({ operator: true })];
  const postId = (await author.post('/posts', { text: 'A post' })).body.id;
  const commentId = (await author.post(`/posts/${postId}/comments`, { text: 'A comment' })).body.id;
  const target = { kind, targetId: kind === 'post' ? postId : commentId };
  return {
    author,
    operator,
    postId,
    report: (user, reason = 'spam') => user.post('/reports', { ...target, reason }),
    review: (hidden) => operator.post('/operator/reviews', { ...target, hidden }),
    async caseIn(state) {
      const { items } = (await operator.get(`/operator/reports?state=${state}`)).body;
      return items.find((each) => each.postId === postId);
    },
    async isShown() {
      const inFeed = (await server.guest.get('/posts')).body.items.find(({ id }) => id === postId);
      const comments = (await server.guest.get(`/posts/${postId}`)).body.comments?.items;
      expect(inFeed?.commentCount).toBe(comments?.length);
      return kind === 'post' ? inFeed !== undefined : comments.length === 1;
    },
  };
}

test.each(['post', 'comment'])(
  'a %s that three people report is hidden until reviewed',
  async (kind) => {
    const { author, report, review, caseIn, isShown } = await written(kind);
    const [first, second, third, fourth] = await server.members(4);
    expect((await report(author)).code).toBe('forbidden');
    for (let count = 0; count < 3; count++) expect((await report(first)).status).toBe(204);
    expect(await isShown()).toBe(true);

    await Promise.all([report(second), report(third, 'security')]);
    expect(await isShown()).toBe(false);
    expect(await caseIn('open')).toMatchObject({
      kind,
      text: `A ${kind}`,
      hidden: true,
      authorUid: author.uid,
      reasons: { spam: 2, security: 1 },
    });

    await review(false);
    for (const user of [first, second, third]) await report(user);
    expect(await caseIn('open')).toBeUndefined();
    await report(fourth);
    expect(await isShown()).toBe(true);
    expect(await caseIn('open')).toMatchObject({ hidden: false });
  }
);

test.each(['post', 'comment'])('an operator hides a %s and later restores it', async (kind) => {
  const { report, review, caseIn, isShown } = await written(kind);
  await review(true);
  await review(true);
  await report(await server.member());
  expect(await isShown()).toBe(false);
  expect(await caseIn('hidden')).toMatchObject({ kind, hidden: true });

  await review(false);
  expect(await isShown()).toBe(true);
  expect(await caseIn('hidden')).toBeUndefined();
});

test('a hidden post opens only for its author and operators, and takes no comments', async () => {
  const { author, operator, postId, review } = await written('post');
  await review(true);
  for (const user of [author, operator])
    expect((await user.get(`/posts/${postId}`)).body.post.hidden).toBe(true);
  expect((await (await server.member()).get(`/posts/${postId}`)).status).toBe(404);
  expect((await author.post(`/posts/${postId}/comments`, { text: 'More' })).code).toBe('forbidden');
});

test('a suspended account reads and can leave, but does not write', async () => {
  const [user, operator] = [await server.member(), await server.member({ operator: true })];
  const suspension = `/operator/suspensions/${user.uid}`;
  await operator.put(suspension);
  expect((await operator.get('/operator/suspensions')).body.items).toMatchObject([
    { uid: user.uid },
  ]);
  expect((await user.get('/me')).body.suspended).toBe(true);
  expect((await user.get('/posts')).status).toBe(200);
  expect((await user.post('/posts', { text: 'Hello' })).code).toBe('suspended');

  await operator.delete(suspension);
  expect((await user.post('/posts', { text: 'Hello' })).status).toBe(201);

  await operator.put(suspension);
  expect((await user.delete('/account')).status).toBe(204);
  expect((await operator.put(`/operator/suspensions/${operator.uid}`)).code).toBe('forbidden');
});

test('the operator command takes effect on the next call of a session that is already open', async () => {
  const user = await server.member();
  const command = (...args) =>
    spawnScript('server/operator.ts', { DATABASE_URL: server.database.url }, args).exited;

  expect((await command('grant', user.email.toUpperCase())).status).toBe(0);
  expect((await user.get('/operator/reports')).status).toBe(200);

  const [, unknown] = await Promise.all([
    command('revoke', user.email),
    command('grant', 'nobody@example.com'),
  ]);
  expect((await user.get('/operator/reports')).code).toBe('forbidden');
  expect(unknown).toMatchObject({
    status: 1,
    errors: expect.stringContaining('No account has the address'),
  });
});
