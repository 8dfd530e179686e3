import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { allPages } from '../../test/server/client';
import { eventually, testServer } from '../../test/server/harness';
import {
  admitTo,
  conversationWith,
  correspondents,
  messagesWith,
  uploadPhoto,
  write,
} from '../../test/server/letters';
import { listen } from '../../test/server/push';

const server = testServer();
const SECRET = '둘만 아는 이야기';

test('a conversation holds numbered letters and cheers both ways, with read marks', async () => {
  const { him, her, mum, id } = await correspondents(server.member);
  const first = (await write(her, id, him)).body;
  const cheer = (await her.post('/cheers', { stickerId: 'moon' })).body;
  await her.post('/cheers', { stickerId: 'heart' });
  await write(him, id, her);
  await write(her, id, him);
  await write(mum, id, him);
  expect(await conversationWith(him, her.uid)).toMatchObject({ unreadLetters: 2, unreadCheers: 2 });

  await him.post('/messages/read', { ids: [first.id] });
  expect((await him.post(`/letters/${first.id}/open`)).body).toMatchObject({ read: false });
  await him.post('/messages/read', { ids: [first.id, cheer.id] });
  expect(await messagesWith(her, him.uid)).toMatchObject([
    { number: 2, mine: true, read: false, state: 'delivered' },
    { number: 1, mine: false, text: null },
    { stickerId: 'heart', mine: true, read: false },
    { stickerId: 'moon', read: true },
    { number: 1, mine: true, read: true, text: '보고 싶어' },
  ]);
  expect(await messagesWith(mum, him.uid)).toMatchObject([{ number: 1 }]);
  expect((await write(mum, id, her)).code).toBe('conversationClosed');
  expect((await write(him, id, him)).code).toBe('conversationClosed');
});

test('a third member, a later partner, an operator and a guest get no letter or photo', async () => {
  const { him, her, mum, id } = await correspondents(server.member);
  const [later, operator] = [await server.member(), await server.member({ operator: true })];
  const photo = await uploadPhoto(her);
  const letter = (await write(her, id, him, { text: SECRET, photoIds: [photo] })).body;
  await him.post(`/letters/${letter.id}/open`);
  await him.delete('/partner');
  await admitTo(id, him, later, 'partner');

  for (const other of [mum, later, operator, server.guest]) {
    const refused = [
      await other.post(`/letters/${letter.id}/open`),
      await other.get(`/letter-photos/${photo}`),
      await other.post(`/messages/${letter.id}/report`, { reason: 'abuse' }),
    ];
    const status = other === server.guest ? 401 : 404;
    expect(refused).toMatchObject([{ status }, { status }, { status }]);
    expect((await other.get(`/images/${photo}`)).status).toBe(404);
    await other.delete(`/letters/${letter.id}`);
    await other.delete(`/messages/${letter.id}`);
    const lists = [him.uid, her.uid, id].map((each) => `/conversations/${each}?whole=true`);
    for (const path of [...lists, '/conversations', '/operator/reports']) {
      expect(String((await other.get(path)).bytes)).not.toMatch(new RegExp(`${SECRET}|${photo}`));
    }
  }
  expect((await write(later, id, him, { photoIds: [photo] })).code).toBe('imageExpired');
  for (const own of [him, her]) {
    expect((await own.post(`/letters/${letter.id}/open`)).body.text).toBe(SECRET);
    const { body, headers } = await own.get(`/letter-photos/${photo}`);
    expect(body.uri).toMatch(/^data:image\/jpeg/);
    expect(headers.get('Cache-Control')).toBe('no-store');
  }
});

test('the socket and the log carry none of a letter’s text', async () => {
  const { him, her, id } = await correspondents(server.member);
  const { messages, socket } = await listen(server.url, { token: him.token });
  await write(her, id, him, { text: SECRET });
  await eventually(() => messages.find(({ type }) => type === 'letter')).toMatchObject({
    letter: { conversationId: her.uid, name: '서연' },
  });
  expect(JSON.stringify([messages, server.logs])).not.toContain(SECRET);
  socket.close();
});

test('a draft is one letter however often it is sent, and can change until it is opened', async () => {
  const { him, her, id } = await correspondents(server.member);
  const [kept, dropped] = [await uploadPhoto(her), await uploadPhoto(her)];
  const draft = { draftId: randomUUID(), photoIds: [dropped, kept] };
  await Promise.all([write(her, id, him, draft), write(her, id, him, draft)]);
  const edit = { ...draft, text: '고쳐 썼어', photoIds: [kept] };
  const letter = (await write(her, id, him, edit)).body;
  expect((await her.get(`/letter-photos/${dropped}`)).status).toBe(404);
  await her.delete(`/letters/${(await write(her, id, him)).body.id}`);

  await him.post(`/letters/${letter.id}/open`);
  expect((await write(her, id, him, edit)).body.id).toBe(letter.id);
  expect((await write(her, id, him, { ...edit, text: '또' })).code).toBe('letterOpened');
  expect((await her.delete(`/letters/${letter.id}`)).code).toBe('letterOpened');
  expect(await messagesWith(him, her.uid)).toMatchObject([
    { number: 1, text: '고쳐 썼어', photos: [{ id: kept }] },
  ]);
});

test('a refusal names the limit that was passed', async () => {
  const { him, her, id } = await correspondents(server.member);
  const fields = async (own) => (await write(her, id, him, own)).body.error?.fields;
  expect(await fields({ text: '💌'.repeat(5000) })).toBeUndefined();
  expect(await fields({ text: '가'.repeat(5001) })).toEqual({ text: 'tooLong:5000' });
  expect(await fields({ photoIds: [1, 2, 3, 4].map(() => randomUUID()) })).toEqual({
    photoIds: 'tooManyPhotos:3',
  });
  await server.db.run(
    `INSERT INTO letters (id, writer_id, draft_id, reader_id, space_id, number, paper, text,
                          discharge_on, created_at)
     SELECT nextval('cheers_id_seq'), $1, gen_random_uuid(), $2, $3, n, 'moon', 'x', now(), now()
     FROM generate_series(2, 5000) n`,
    [her.uid, him.uid, id]
  );
  expect((await write(her, id, him)).code).toBe('tooManyLetters');
});

test('the marks of all pages add up to the conversation’s, and move with an old message', async () => {
  const { him, her, id } = await correspondents(server.member);
  const oldest = (await write(her, id, him)).body;
  for (let count = 0; count < 21; count++) await him.post('/cheers', { stickerId: 'star' });
  const before = (await conversationWith(her, him.uid)).mark;
  await him.post(`/letters/${oldest.id}/open`);
  const messages = (await allPages(her, `/conversations/${him.uid}`)).flat();
  const { mark } = await conversationWith(her, him.uid);
  expect(messages).toHaveLength(22);
  expect(messages.reduce((sum, each) => sum + each.mark, 0)).toBe(mark);
  expect(mark).not.toBe(before);
});

test('each deletes their own side, and the second deletes it from the server', async () => {
  const { him, her, id } = await correspondents(server.member);
  const letter = (await write(her, id, him, { photoIds: [await uploadPhoto(her)] })).body;
  const cheer = (await her.post('/cheers', { stickerId: 'moon' })).body;
  await him.post(`/letters/${letter.id}/open`);
  for (const each of [letter, cheer, letter]) await him.delete(`/messages/${each.id}`);
  expect(await messagesWith(him, her.uid)).toEqual([]);
  expect((await him.get('/cheers')).body).toMatchObject({ items: [], unread: 0 });
  expect(await messagesWith(her, him.uid)).toHaveLength(2);

  for (const each of [letter, cheer]) await her.delete(`/messages/${each.id}`);
  const left = `SELECT FROM letter_photos WHERE uploader_id = $1
    UNION ALL SELECT FROM cheers WHERE from_id = $1`;
  expect(await server.db.run(left, [her.uid])).toBe(0);
});

test('an operator sees a letter or a cheer once its reader reports it', async () => {
  const { him, her, mum, id } = await correspondents(server.member);
  const operator = await server.member({ operator: true });
  const photoIds = [await uploadPhoto(her), await uploadPhoto(her)];
  const letter = (await write(her, id, him, { text: '나쁜 말', photoIds })).body;
  const cheer = (await her.post('/cheers', { stickerId: 'moon', text: '또' })).body;
  const report = (by, message) => by.post(`/messages/${message.id}/report`, { reason: 'abuse' });
  expect((await report(him, letter)).status).toBe(404);
  await him.post(`/letters/${letter.id}/open`);
  expect((await report(her, letter)).status).toBe(404);
  for (const each of [letter, letter, cheer]) await report(him, each);

  const { items } = (await operator.get('/operator/reports')).body;
  expect(items).toMatchObject([
    { kind: 'cheer', text: '또' },
    { kind: 'letter', text: '나쁜 말', authorUid: her.uid, imageRatio: 2 },
  ]);
  expect((await operator.get(items[1].imageUrl)).status).toBe(200);
  for (const other of [mum, server.guest]) {
    expect((await other.get(items[1].imageUrl)).status).toBe(404);
  }
});
