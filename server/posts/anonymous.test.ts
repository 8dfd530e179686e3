import { expect, test } from 'vitest';

import {
  ANONYMOUS,
  comment,
  idsOf,
  listed,
  post,
  textsOf,
  thread,
} from '../../test/server/community';
import { eventually, testServer } from '../../test/server/harness';
import { uploadPicture } from '../../test/server/images';
import { listen } from '../../test/server/push';
import { routes } from '../routes';

const server = testServer();

test('no reply that another member can get holds an anonymous author’s id or name', async () => {
  const author = await server.member({ displayName: '비밀서연' });
  const reader = await server.member();
  const pushed = await listen(server.url, { token: reader.token });
  const draftId = crypto.randomUUID();
  const secretly = { ...ANONYMOUS, badge: 'partner.corporal', draftId };

  const image = await uploadPicture(author);
  const asked = await post(author, '말 못 할 고민', {
    ...secretly,
    board: 'questions',
    imageId: image.id,
  });
  const answer = (await comment(reader, asked)).body;
  const own = await post(reader);
  const reply = (await comment(author, asked, '고민 끝', { ...secretly, parentId: answer.id }))
    .body;
  await comment(author, own, '저도 고민이에요', secretly);
  await eventually(() => pushed.messages.length).toBe(3);

  const heard = [];
  async function ask(client, method, path, body?) {
    const { headers, bytes } = await client.call(method, path, body);
    heard.push(JSON.stringify([...headers]), String(bytes));
  }
  async function readEverything() {
    const paths = routes
      .filter(({ method }) => method === 'get')
      .flatMap(({ path }) => [asked.id, own.id, image.id].map((id) => path.replace(/:\w+/g, id)))
      .concat(['q=고민', 'board=questions', 'view=popular'].map((query) => `/posts?${query}`));
    for (const path of new Set(paths)) {
      await Promise.all([reader, server.guest].map((client) => ask(client, 'GET', path)));
    }
  }

  for (const [kind, { id }] of Object.entries({ post: asked, comment: reply })) {
    await ask(reader, 'PUT', `/${kind}s/${id}/like`);
    await ask(reader, 'PATCH', `/${kind}s/${id}`, { text: 'Mine now' });
    await ask(reader, 'DELETE', `/${kind}s/${id}`);
    await ask(reader, 'POST', '/reports', { kind, targetId: id, reason: 'other' });
  }
  await ask(reader, 'PUT', `/posts/${asked.id}/save`);
  await ask(reader, 'POST', `/posts/${asked.id}/comments`, { text: 'Hi', parentId: reply.id });
  await readEverything();
  await ask(reader, 'PUT', `/posts/${asked.id}/blocks/0`);
  await ask(reader, 'PUT', `/posts/${own.id}/blocks/1`);
  await readEverything();

  const everything = [...heard, JSON.stringify(pushed.messages)].join();
  for (const text of ['말 못 할 고민', '고민 끝', '저도 고민이에요'])
    expect(everything).toContain(text);
  expect(await listed(reader, '/blocks')).toHaveLength(2);
  for (const secret of [author.uid, '비밀서연', author.email, draftId]) {
    expect(everything.includes(secret), secret).toBe(false);
  }
  pushed.socket.close();

  const operator = await server.member({ operator: true });
  expect((await thread(operator, asked)).post.authorUid).toBeNull();
  expect(await listed(operator, '/operator/reports')).toMatchObject(
    Array(2).fill({ anonymous: true, authorUid: author.uid })
  );
});

test('people are numbered in each thread alone, and a name is never joined to a number', async () => {
  const [asker, first, second] = await server.members(3);
  const [veiled, named] = [await post(asker, 'A question', ANONYMOUS), await post(asker)];
  const aliasOf = async (user, subject, how = ANONYMOUS) =>
    (await comment(user, subject, 'Hi', how)).body.alias;

  const gone = (await comment(first, veiled, 'Hi', ANONYMOUS)).body;
  await first.delete(`/comments/${gone.id}`);
  expect(await aliasOf(second, veiled)).toBe(2);
  expect(await aliasOf(first, veiled)).toBe(1);
  expect(await aliasOf(asker, veiled)).toBe(0);
  expect(await aliasOf(asker, veiled, {})).toBeNull();
  expect(await aliasOf(second, named)).toBe(1);
  expect(await aliasOf(asker, named)).toBe(2);
  expect((await thread(asker, veiled)).post).toMatchObject({ mine: true, authorUid: null });

  const before = await thread(server.guest, veiled);
  await second.delete('/account');
  expect(await thread(server.guest, veiled)).toEqual(before);
});

test('blocking a named person changes nothing about anonymous writing, for either of them', async () => {
  const [blocker, suspect] = await server.members(2);
  const [named, veiled] = [await post(blocker), await post(blocker, 'Mine', ANONYMOUS)];
  const theirs = await post(suspect, '수상한 글', ANONYMOUS);
  await comment(suspect, named, 'Guess who', ANONYMOUS);
  await suspect.put(`/posts/${theirs.id}/like`);
  const paths = [
    '/posts',
    '/posts?q=수상한',
    '/posts?view=popular',
    '/notices',
    `/posts/${named.id}`,
  ];
  const seen = () => Promise.all(paths.map(async (path) => (await blocker.get(path)).body));

  const before = await seen();
  await blocker.put(`/blocks/${suspect.uid}`);
  expect(await seen()).toEqual(before);

  expect((await comment(suspect, named, 'Again', ANONYMOUS)).status).toBe(201);
  expect((await comment(suspect, veiled, 'By name')).status).toBe(201);
  expect(textsOf(await listed(blocker, '/notices'))).toEqual(['Again', 'Guess who']);
});

test('blocking an anonymous author covers that alias in that thread alone', async () => {
  const [blocker, writer] = await server.members(2);
  const own = await post(blocker);
  const [first, second] = [
    await post(writer, 'One', ANONYMOUS),
    await post(writer, 'Two', ANONYMOUS),
  ];
  const named = await post(writer);
  await comment(writer, own, 'Veiled', ANONYMOUS);
  await comment(writer, own, 'Named');

  await blocker.put(`/posts/${first.id}/blocks/0`);
  await blocker.put(`/posts/${own.id}/blocks/1`);
  await comment(writer, own, 'Veiled again', ANONYMOUS);
  expect(idsOf(await listed(blocker)).slice(0, 3)).toEqual(idsOf([named, second, own]));
  expect(await thread(blocker, own)).toMatchObject({
    post: { commentCount: 1 },
    comments: { items: [{ text: 'Named' }] },
  });
  expect(textsOf(await listed(blocker, '/notices'))).toEqual(['Named']);

  await blocker.delete(`/posts/${own.id}/blocks/1`);
  expect((await thread(blocker, own)).post.commentCount).toBe(3);
  expect(await listed(blocker, '/blocks')).toMatchObject([{ uid: null, postExcerpt: 'One' }]);
  for (const alias of [0, 2])
    expect((await blocker.put(`/posts/${own.id}/blocks/${alias}`)).status).toBe(404);
});

test('a named try at a draft that arrives after the anonymous one does not put the name on it', async () => {
  const author = await server.member();
  async function sendTwice(path) {
    const draft = { text: '물어봐도 될까요', draftId: crypto.randomUUID() };
    await author.post(path, { ...draft, ...ANONYMOUS });
    return (await author.post(path, draft)).body;
  }
  const { id } = await sendTwice('/posts');
  await sendTwice(`/posts/${id}/comments`);
  const nameless = { anonymous: true, authorUid: null };
  expect((await server.guest.get(`/posts/${id}`)).body).toMatchObject({
    post: nameless,
    comments: { items: [nameless] },
  });
});
