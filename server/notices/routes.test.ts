import { expect, test } from 'vitest';

import { ANONYMOUS, comment, listed, post } from '../../test/server/community';
import { eventually, testServer } from '../../test/server/harness';
import { listen } from '../../test/server/push';

const server = testServer();

const noticesOf = async (user) =>
  (await listed(user, '/notices')).map(({ kind, text }) => `${kind}: ${text}`);

test('a comment tells the post’s author and whoever it answers, once, and pushes no text', async () => {
  const [asker, first, second] = await server.members(3);
  const { socket, messages } = await listen(server.url, { token: asker.token });
  const subject = await post(asker, 'A question', ANONYMOUS);
  const top = (await comment(first, subject, 'One', ANONYMOUS)).body;
  const reply = (await comment(second, subject, 'Two', { parentId: top.id })).body;
  const thanks = (await comment(asker, subject, 'Three', { parentId: reply.id })).body;
  await comment(first, subject, 'Four', { parentId: thanks.id });

  expect(await noticesOf(asker)).toEqual(['reply: Four', 'comment: Two', 'comment: One']);
  expect(await noticesOf(first)).toEqual(['reply: Three', 'reply: Two']);
  expect(await noticesOf(second)).toEqual(['reply: Three']);
  await eventually(() => messages[1]).toEqual({
    type: 'notice',
    notice: { id: expect.any(String), kind: 'comment', postId: subject.id, commentId: top.id },
  });
  socket.close();

  await second.delete(`/comments/${reply.id}`);
  expect(await noticesOf(first)).toEqual(['reply: Three']);
});

test('notices are read by thread or all at once, by their owner alone', async () => {
  const [asker, other] = await server.members(2);
  const subjects = [await post(asker), await post(asker)];
  for (const subject of subjects) await comment(other, subject);
  const [{ id: upTo }] = await listed(asker, '/notices');
  await comment(other, subjects[0]);
  async function unreadAfter(user, body) {
    await user.post('/notices/read', body);
    return (await asker.get('/notices')).body.unread;
  }

  expect(await unreadAfter(other, { upTo })).toBe(3);
  expect(await unreadAfter(asker, { upTo, postId: subjects[0].id })).toBe(2);
  expect(await unreadAfter(asker, { upTo })).toBe(1);
});

test('switched off, none are made', async () => {
  const [asker, other] = await server.members(2);
  const subject = await post(asker);
  await asker.put('/notices/settings', { wanted: false });
  await comment(other, subject, 'Unheard');
  expect((await asker.get('/notices')).body).toMatchObject({ items: [], wanted: false });
  await asker.put('/notices/settings', { wanted: true });
  await comment(other, subject, 'Heard');
  expect(await noticesOf(asker)).toEqual(['comment: Heard']);
});
