import { expect, test } from 'vitest';

import { listed, post } from '../../test/server/community';
import { everythingStored } from '../../test/server/database';
import { eventually, testServer } from '../../test/server/harness';
import { uploadPicture } from '../../test/server/images';
import { spawnScript } from '../../test/server/process';
import { listen } from '../../test/server/push';
import { sweepExpired } from '../db/sweep';

const server = testServer();

const DAY_MS = 86_400_000;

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
    path: `/${kind}s/${target.targetId}`,
    report: (user, reason = 'spam') => user.post('/reports', { ...target, reason }),
    review: (hidden, rest = {}) =>
      operator.post('/operator/reviews', { ...target, hidden, ...rest }),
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
    server.clock.advance(4 * DAY_MS);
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

test('fault: aliases of one mailbox and new accounts hide nothing, and the operator sees who they are', async () => {
  const { report, caseIn, isShown } = await written('post');
  const aliases = await Promise.all(
    [1, 2, 3].map((n) => server.member({ email: `kim+${n}@example.com` }))
  );
  const newcomers = await server.members(3);
  for (const user of newcomers) await report(user);
  expect(await isShown()).toBe(true);

  const later = await written('post');
  server.clock.advance(4 * DAY_MS);
  for (const user of aliases) await later.report(user);
  expect(await later.isShown()).toBe(true);
  const sharing = ({ reporters }) =>
    Object.fromEntries(reporters.map((each) => [each.uid, each.sharesMailbox]));
  expect(sharing(await later.caseIn('open'))).toEqual(
    Object.fromEntries(aliases.map(({ uid }) => [uid, true]))
  );
  expect(Object.values(sharing(await caseIn('open')))).toEqual([false, false, false]);
});

test('fault: what an operator restored stays, whoever reports it next', async () => {
  const { report, review, caseIn, isShown } = await written('post');
  const reporters = await server.members(3);
  server.clock.advance(4 * DAY_MS);
  await review(true);
  await review(false);
  for (const user of reporters) await report(user);
  expect(await isShown()).toBe(true);
  expect(await caseIn('open')).toMatchObject({ reasons: { spam: 3 } });
});

test('fault: Hide and then Undo leave the case open, with its reports still counting', async () => {
  const { report, review, caseIn, isShown } = await written('post');
  const [first, ...others] = await server.members(3);
  server.clock.advance(4 * DAY_MS);
  await report(first);
  await review(true);
  await review(false, { open: true });
  expect(await caseIn('open')).toMatchObject({ hidden: false, reasons: { spam: 1 } });
  for (const user of others) await report(user);
  expect(await isShown()).toBe(false);
});

test.each(['post', 'comment'])(
  'fault: a case keeps the %s as reported, through an edit and a deletion',
  async (kind) => {
    const { author, path, report, review, caseIn } = await written(kind);
    const reporter = await server.member();
    await report(reporter);
    await review(false);
    await author.patch(path, { text: `Worse ${kind}` });
    await report(reporter);
    await author.patch(path, { text: 'Harmless' });
    const asReported = {
      text: `A ${kind}`,
      authorUid: author.uid,
      reporters: [{ editedText: `Worse ${kind}` }],
    };
    expect(await caseIn('open')).toMatchObject({ ...asReported, currentText: 'Harmless' });

    const { id } = await caseIn('open');
    const operator = await server.member({ operator: true });
    const stillOpen = async () =>
      (await listed(operator, '/operator/reports')).find((each) => each.id === id);
    await author.delete(path);
    expect(await stillOpen()).toMatchObject({ ...asReported, currentText: null });

    await review(false);
    expect(await stillOpen()).toBeUndefined();
    await sweepExpired(server.db, new Date(Date.now() + 31 * DAY_MS));
    expect(await everythingStored(server.db)).not.toContain(`Worse ${kind}`);
  }
);

test('fault: the photo of a hidden post is for its author and operators, and of a deleted one for the case', async () => {
  const [author, other] = await server.members(2);
  const operator = await server.member({ operator: true });
  const { id, imageUrl } = await post(author, 'Reported photo', {
    imageId: (await uploadPicture(author)).id,
  });
  const target = { kind: 'post', targetId: id };
  const statuses = (path = imageUrl) =>
    Promise.all(
      [server.guest, other, author, operator].map(async (user) => (await user.get(path)).status)
    );
  const caching = async () => (await author.get(imageUrl)).headers.get('Cache-Control');
  expect(await caching()).toBe('private, max-age=300');

  await operator.post('/operator/reviews', { ...target, hidden: true, open: true });
  expect(await statuses()).toEqual([404, 404, 200, 200]);
  expect(await statuses(`${imageUrl}/inline`)).toEqual([404, 404, 200, 200]);
  expect(await caching()).toBe('no-store');

  await author.delete(`/posts/${id}`);
  expect(await statuses()).toEqual([404, 404, 404, 200]);
  await author.delete('/account');
  expect((await operator.get(imageUrl)).status).toBe(404);
  expect(await everythingStored(server.db)).not.toContain('Reported photo');
});

test.each(['post', 'comment'])(
  'the author of a hidden %s is told why, and can delete it',
  async (kind) => {
    const { author, path, report, review } = await written(kind);
    const reporters = await server.members(3);
    server.clock.advance(4 * DAY_MS);
    const hiding = async () => (await listed(author, `/me/${kind}s`))[0]?.hiding;
    expect(await hiding()).toBeNull();
    for (const user of reporters) await report(user);
    expect(await hiding()).toEqual({ by: 'reports', reasons: ['spam'] });
    await review(true, { reason: 'security' });
    expect(await hiding()).toEqual({ by: 'operator', reasons: ['security'] });
    await author.delete(path);
    expect(await hiding()).toBeUndefined();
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

  const { socket, messages } = await listen(server.url, { token: user.token });
  await operator.delete(suspension);
  await eventually(() => messages).toContainEqual({ type: 'account' });
  socket.close();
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
