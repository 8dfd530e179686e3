/** What is left in the whole database of an account that used everything. */
import { expect, test } from 'vitest';

import { DAY_MS } from '@/lib/dates/day';
import { grantSaved } from '@/stores/slices/leave';

import { everythingStored } from '../../test/server/database';
import { testServer } from '../../test/server/harness';
import { uploadPicture } from '../../test/server/images';
import { inDays, uploadPhoto, write } from '../../test/server/letters';
import { aFamily } from '../../test/server/spaces';
import { sweepExpired } from '../db/sweep';

const server = testServer();

async function done(call) {
  const { code, body } = await call;
  expect(code).toBeUndefined();
  return body;
}

async function shareDates({ him, her, settle }) {
  await him.add('leave', 'family');
  await settle();
  await her.edit('leave', { title: 'trace-retitled' });
  await settle();
  // Her own change has left the list of recent ones by the time he moves the event.
  await sweepExpired(server.db, new Date(Date.now() + 31 * DAY_MS));
  await him.edit('leave', { start: '2025-05-11' });
  await her.add('visit', 'couple', { title: 'trace-title', memo: 'trace-memo' });
  const soldierId = her.soldier().id;
  await her.save(grantSaved({ id: 'g', soldierId, kind: 'reward', days: 1, title: 'trace-grant' }));
  await settle();
}

async function writeLetters(him, her, id) {
  const photoIds = [await uploadPhoto(her)];
  const hers = await done(write(her, id, him, { text: 'trace-letter', photoIds }));
  await done(
    write(her, id, him, { text: 'trace-sealed', seal: { until: 'date', day: inDays(9) } })
  );
  const his = await done(write(him, id, her));
  for (const [reader, letter] of [
    [him, hers],
    [her, his],
  ]) {
    await done(reader.post(`/letters/${letter.id}/open`));
    await done(reader.post(`/messages/${letter.id}/report`, { reason: 'other' }));
    await done(reader.delete(`/messages/${letter.id}`));
  }
  const cheer = await done(her.post('/cheers', { stickerId: 'heart', text: 'trace-cheer' }));
  await done(him.post(`/messages/${cheer.id}/report`, { reason: 'other' }));
}

async function post(other, her) {
  const imageId = (await uploadPicture(her)).id;
  const hers = await done(her.post('/posts', { text: 'trace-post', anonymous: true, imageId }));
  const theirs = await done(other.post('/posts', { text: 'A question', anonymous: true }));
  for (const [reader, { id }] of [
    [other, hers],
    [her, theirs],
  ]) {
    await done(reader.post(`/posts/${id}/comments`, { text: 'An answer', anonymous: true }));
    await done(reader.put(`/posts/${id}/like`));
    await done(reader.put(`/posts/${id}/save`));
    await done(reader.post('/reports', { kind: 'post', targetId: id, reason: 'other' }));
  }
  await done(her.patch(`/posts/${hers.id}`, { text: 'trace-edit' }));
  await done(other.post('/reports', { kind: 'post', targetId: hers.id, reason: 'other' }));
  await done(her.patch(`/posts/${hers.id}`, { text: 'What she leaves' }));
  await done(her.put(`/posts/${theirs.id}/blocks/0`));
  await done(other.put(`/blocks/${her.uid}`));
  return theirs;
}

test('nothing is left of one that had a space, letters, likes, notices and reports', async () => {
  const family = await aFamily(server);
  const [him, her, other] = [family.him.account, family.her.account, await server.member()];
  await done(her.patch('/me', { displayName: 'trace-name' }));
  await shareDates(family);
  await writeLetters(him, her, family.id);
  const liked = await post(other, her);

  await done(her.delete('/account', { deletePosts: false }));

  const traces = new RegExp(`trace-\\w+|${her.uid}|${her.email}`, 'g');
  expect((await everythingStored(server.db)).match(traces)).toBeNull();
  expect(await server.db.run('SELECT FROM images UNION ALL SELECT FROM letter_photos')).toBe(0);
  expect((await other.get(`/posts/${liked.id}`)).body.post.likeCount).toBe(0);
  const operator = await server.member({ operator: true });
  expect((await operator.get('/operator/reports?state=open')).body.items).toContainEqual(
    expect.objectContaining({ text: 'What she leaves', authorUid: null })
  );
});
