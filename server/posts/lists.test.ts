import { beforeAll, describe, expect, test } from 'vitest';

import { idsOf, listed, post, textsOf, thread } from '../../test/server/community';
import { testServer } from '../../test/server/harness';

const server = testServer();

async function everyPage(path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await server.guest.get(path + (cursor && `&cursor=${cursor}`));
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

test('a board lists its own posts, and "all" every post', async () => {
  const author = await server.member();
  const boards = [undefined, 'partners', 'questions', 'army-2026-03', 'army-2026-04'];
  for (const board of boards) await post(author, `On ${board}`, { board });
  for (const board of boards.slice(1)) {
    expect(await listed(author, `/posts?board=${board}`)).toMatchObject([
      { text: `On ${board}`, board },
    ]);
  }
  expect(await listed(author)).toHaveLength(5);
  for (const board of ['3사단', 'army-2026-13', 'army-2026-03-09']) {
    expect((await author.post('/posts', { text: 'Hi', board })).code).toBe('invalid');
    expect((await author.get(`/posts?board=${board}`)).code).toBe('invalid');
  }
});

test('인기 ranks the last seven Korean days by likes, page after page', async () => {
  server.clock.set('2030-01-08T00:30:00+09:00');
  await server.db.run(
    `INSERT INTO posts (text, like_count, hidden, created_at)
     SELECT 'Liked', n % 4, false, timestamptz '2030-01-02 00:00+09' + n * interval '3 hours'
     FROM generate_series(0, 47) n
     UNION ALL VALUES ('Too old', 9, false, timestamptz '2030-01-01 23:59+09'),
       ('Just in', 8, false, '2030-01-02 00:00+09'), ('Hidden', 9, true, '2030-01-05')`
  );
  const popular = await everyPage('/posts?view=popular');
  expect(textsOf(popular)).toEqual(['Just in', ...Array(36).fill('Liked')]);
  expect(popular).toEqual(popular.toSorted((a, b) => b.likeCount - a.likeCount || b.id - a.id));
});

test('saved posts are one’s own, the last saved first', async () => {
  const [author, reader] = await server.members(2);
  const [first, second] = [await post(author), await post(author)];
  for (const { id } of [second, first, first]) await reader.put(`/posts/${id}/save`);
  expect(idsOf(await listed(reader, '/me/saved'))).toEqual(idsOf([first, second]));
  expect(await listed(author, '/me/saved')).toEqual([]);
  expect((await thread(reader, first)).post.saved).toBe(true);

  await reader.delete(`/posts/${first.id}/save`);
  await author.delete(`/posts/${second.id}`);
  expect(await listed(reader, '/me/saved')).toEqual([]);
  expect((await reader.put(`/posts/${second.id}/save`)).status).toBe(404);
});

test('an operator pins a notice, but not a member’s post', async () => {
  const operator = await server.member({ operator: true });
  const [notice, other] = [await post(operator), await post(await server.member())];
  await operator.put(`/operator/pins/${notice.id}`);
  expect((await operator.put(`/operator/pins/${other.id}`)).code).toBe('forbidden');
  expect(idsOf(await listed(server.guest, '/posts?view=pinned'))).toEqual([notice.id]);
  await operator.delete(`/operator/pins/${notice.id}`);
  expect(await listed(server.guest, '/posts?view=pinned')).toEqual([]);
});

describe('search', () => {
  const TEXTS = {
    leave: '첫휴가때 뭐 할까요?',
    apart: '연휴 가는 길',
    latin: 'ＰＸ에서 산 CAFÉ\nПривет ㅠㅠ',
    marks: `100% it's a\\b (x|y) & !z:* ❤️`,
    split: '가나다 나다라',
  };
  const found = async (q, user = server.guest) =>
    textsOf(await listed(user, `/posts?q=${encodeURIComponent(q)}`));
  beforeAll(async () => {
    const author = await server.member();
    for (const text of Object.values(TEXTS)) await post(author, text);
  });

  test.each([
    ...['휴가', '휴가'.normalize('NFD'), '가때', '첫휴가때', '첫', ' 할까  첫휴가 '].map((q) => [
      q,
      'leave',
    ]),
    ...['px', 'Px에서', 'café', 'привет', 'ㅠㅠ'].map((q) => [q, 'latin']),
    ...['%', `it's`, 'a\\b', '(x|y) & !z:*', '❤'].map((q) => [q, 'marks']),
  ])('for %j finds the one post that has it', async (q, name) => {
    expect(await found(q)).toEqual([TEXTS[name]]);
  });

  test.each(['면회', '휴가 면회', '가나다라', '_', `' OR 1=1 --`])(
    'for %j finds none',
    async (q) => {
      expect(await found(q)).toEqual([]);
    }
  );

  test('follows edits, and leaves out what is hidden or blocked', async () => {
    const [author, blocker] = await server.members(2);
    const { id } = await post(author, '도시락 추천');
    await author.patch(`/posts/${id}`, { text: '간식 추천' });
    await blocker.put(`/blocks/${author.uid}`);
    expect([await found('도시락'), await found('간식'), await found('간식', blocker)]).toEqual([
      [],
      ['간식 추천'],
      [],
    ]);
    await server.db.run('UPDATE posts SET hidden = true WHERE id = $1', [id]);
    expect(await found('간식')).toEqual([]);
  });

  test('pages newest first, however far apart the matches are', async () => {
    const stored = await server.db.rows(
      `INSERT INTO posts (id, text, created_at) OVERRIDING SYSTEM VALUE
       SELECT 1000 + n * 37 % 50 * 1500, '수료식 날', now() FROM generate_series(1, 50) n RETURNING id`
    );
    expect(idsOf(await everyPage('/posts?q=수료'))).toEqual(idsOf(stored).sort((a, b) => b - a));
  });

  test('has a length and a rate limit, which the feed does not share', async () => {
    const user = await server.member();
    expect((await user.get(`/posts?q=${'가'.repeat(41)}`)).body.error.fields).toEqual({
      q: 'tooLong:40',
    });
    for (const query of ['q=', 'q=%00', 'q=a&q=b', 'q=a&view=popular']) {
      expect((await user.get(`/posts?${query}`)).code).toBe('invalid');
    }
    const answers = await Promise.all(Array.from({ length: 61 }, () => user.get('/posts?q=휴가')));
    expect(answers.filter(({ code }) => code === 'rateLimited')).toHaveLength(1);
    expect((await user.get('/posts')).status).toBe(200);
  });
});
