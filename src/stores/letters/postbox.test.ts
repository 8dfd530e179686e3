/** The device's copy and its sending, against a real server. */
import { expect, test } from 'vitest';

import { checkDraft } from '@/lib/letters/draft';
import { volumesOf } from '@/lib/letters/volumes';

import { eventually, testServer } from '../../../test/server/harness';
import { plainImage } from '../../../test/server/images';
import {
  correspondents,
  inDays,
  messagesWith,
  uploadPhoto,
  write,
} from '../../../test/server/letters';
import { phoneOf } from '../../../test/server/spaces';
import { eraseDevice } from '../jobs/erase-device';
import { selectConversations, selectLetterDrafts } from '../slices/letters';
import { forgetLetters } from './forget';
import { postboxOf } from './postbox';
import { setVolume } from './printing';
import { openLetter } from './reading';
import { sendDraft } from './sending';

const server = testServer();

async function deviceOf(account, other, files?) {
  const phone = await phoneOf(server, account);
  const { store, device } = phone;
  if (files) device.letterFiles = files;
  const postbox = postboxOf(store, device, account.uid);
  const copy = postbox.copyOf(other.uid);
  const conversation = () => selectConversations(phone.state()).find(({ id }) => id === other.uid);
  const draft = () => selectLetterDrafts(phone.state())[0];
  return {
    ...phone,
    postbox,
    copy,
    conversation,
    draft,
    kept: () => [...device.letterFiles.files.values()].join(),
    async settle() {
      await postbox.refresh();
      await eventually(async () =>
        (await copy.list()).reduce((sum, { mark }) => sum + mark, 0)
      ).toBe(conversation().mark);
    },
    send(fields = {}) {
      const blank = {
        id: 'draft',
        conversationId: other.uid,
        paper: 'moon',
        photos: [],
        seal: null,
      };
      const written = { ...blank, ...draft(), ...fields };
      const { content } = checkDraft(written, inDays(0));
      return sendDraft({ store, media: device.media, postbox }, conversation(), written, content);
    },
  };
}

test('a lost reply doubles no letter, and a new text does not replace the one that arrived', async () => {
  const { him, her } = await correspondents(server.member);
  const hers = await deviceOf(her, him);
  await hers.settle();
  const name = await hers.device.media.keep(await plainImage().png().toBuffer(), 'png');
  const lose = (fields) => hers.losingReply(/^\/letters$/, () => hers.send(fields));

  await lose({ text: '오늘 눈이 많이 왔어', photos: [{ name }] });
  await lose({ text: '오늘 눈이 많이 왔어. 감기 조심해' });
  await hers.send({ text: '시험이 드디어 끝났다' });
  expect(await messagesWith(her, him.uid)).toMatchObject([
    { text: '시험이 드디어 끝났다', photos: [{ ratio: 2 }] },
    { text: '오늘 눈이 많이 왔어. 감기 조심해', photos: [{ ratio: 2 }] },
  ]);
});

test('a draft whose reply was lost goes once its letter turns up', async () => {
  const { him, her } = await correspondents(server.member);
  const hers = await deviceOf(her, him);
  await hers.settle();
  await hers.losingReply(/letters/, () => hers.send({ text: '잘 자' }));
  expect(hers.draft().text).toBe('잘 자');
  await hers.settle();
  await eventually(hers.draft).toBeUndefined();
});

test('a change that comes after he has opened the letter is kept, and can go as a new one', async () => {
  const { him, her, id } = await correspondents(server.member);
  const letter = (await write(her, id, him)).body;
  const hers = await deviceOf(her, him);
  await hers.settle();
  await him.post(`/letters/${letter.id}/open`);
  const edit = { draftId: letter.draftId, edits: 1, text: '많이 보고 싶어' };
  expect(await hers.send(edit)).toMatchObject({ unsent: { code: 'letterOpened' } });
  expect(await hers.send()).toMatchObject({ letter: { number: 2, text: '많이 보고 싶어' } });
});

test('the copy follows a change on any page, and reads whole after a restart offline', async () => {
  const { him, her, id } = await correspondents(server.member);
  const long = '긴 편지 '.repeat(100).trim();
  const withdrawn = (await write(her, id, him, { text: '거둘 편지' })).body;
  const edited = (await write(her, id, him)).body;
  for (let count = 0; count < 21; count++) await her.post('/cheers', { stickerId: 'star' });
  const hers = await deviceOf(her, him);
  await hers.settle();
  expect(hers.kept()).toContain('거둘 편지');

  await her.delete(`/letters/${withdrawn.id}`);
  await write(her, id, him, { draftId: edited.draftId, text: long });
  await hers.settle();
  expect(hers.kept()).not.toContain('거둘 편지');

  await him.post('/cheers', { stickerId: 'moon' });
  hers.traffic.length = 0;
  await hers.settle();
  expect(hers.traffic).toHaveLength(2);

  const restarted = await deviceOf(her, him, hers.device.letterFiles);
  restarted.device.network.setOnline(false);
  expect(await restarted.copy.list()).toHaveLength(23);
  expect((await openLetter(restarted.postbox, him.uid, edited.id)).data.text).toBe(long);
});

test('a deleted account’s letters stay on their reader’s device, and make a book', async () => {
  const { him, her, id } = await correspondents(server.member);
  const text = '<img src=x onerror=alert(1)> & {{name}}';
  const letter = (await write(her, id, him, { text, photoIds: [await uploadPhoto(her)] })).body;
  await him.post(`/letters/${letter.id}/open`);
  const his = await deviceOf(him, her);
  await his.settle();
  await eventually(his.kept).toContain('data:image/jpeg');
  await her.delete('/account', { deletePosts: false });
  await his.settle();
  expect(his.conversation()).toMatchObject({ gone: true, name: '서연', spaceId: null });

  const { postbox, device } = his;
  const names = { ownName: '<i>민준', otherName: '"><u>서연', language: 'ko' };
  const press = { ...names, postbox, printer: device.printer, withId: her.uid };
  const shares = [];
  const [volume] = volumesOf(await his.copy.list());
  const { printout, missing } = await setVolume(press, volume, 1, (share) => shares.push(share));
  expect({ missing, shares }).toEqual({ missing: 0, shares: [1] });
  expect(printout.html).toContain('&#60;img src=x onerror=alert(1)&#62; &#38; {{name}}');
  expect(printout.html).toMatch(/첫 번째 편지.*D-\d+.*data:image\/jpeg/s);
  expect(printout.html).not.toMatch(/<i>|<u>/);
});

test('letters that a restored database lacks stay, even where their ids are issued again', async () => {
  const { him, her, id } = await correspondents(server.member);
  const opened = (await write(him, id, her, { text: '열어 본 편지' })).body;
  await her.post(`/letters/${opened.id}/open`);
  await write(her, id, him, { text: '못 간 편지' });
  const hers = await deviceOf(her, him);
  await hers.settle();

  await server.db.run(`DELETE FROM letters WHERE id >= ${opened.id}; DELETE FROM erased_letters;
    SELECT setval('cheers_id_seq', ${opened.id}, false)`);
  await write(her, id, him, { text: '새 편지' });
  await hers.settle();
  const held = await hers.copy.list();
  expect(await Promise.all(held.map((each) => hers.copy.letter(each.id)))).toMatchObject([
    { text: '못 간 편지', state: 'returned' },
    { text: '열어 본 편지', state: 'opened' },
    { text: '새 편지', id: opened.id },
  ]);
});

test('a device with no room still shows the conversation, and says that it is not kept', async () => {
  const { him, her, id } = await correspondents(server.member);
  const letter = (await write(her, id, him)).body;
  const hers = await deviceOf(her, him);
  hers.device.letterFiles.write = () => Promise.reject(new Error('full'));
  await hers.settle();
  expect(hers.copy.held.get()).toMatchObject({ unsaved: true, messages: [{ id: letter.id }] });
  expect((await openLetter(hers.postbox, him.uid, letter.id)).data.text).toBe('보고 싶어');
});

test.each([
  ['signing out', ({ store, device }) => forgetLetters(store, device)],
  ['erasing the device', ({ store, device }) => eraseDevice(store, device, 'ko')],
  [
    'another account’s sign-in',
    async ({ store, device, signIn }, other) => {
      await signIn(other);
      await postboxOf(store, device, other.uid).refresh();
    },
  ],
])('%s leaves no letter, not even one that was on its way', async (_, end) => {
  const { him, her, mum, id } = await correspondents(server.member);
  const letter = (await write(her, id, him)).body;
  const hers = await deviceOf(her, him);
  await hers.settle();
  await hers.losingReply(/letters/, () => hers.send({ text: '보고 싶어, 또' }));
  const { media } = hers.device;
  const photos = [{ name: await media.keep(await plainImage().png().toBuffer(), 'png') }];
  const { send } = hers.device.network;
  hers.device.network.send = async (request) => {
    const answer = await send(request);
    if (request.url === '/letter-photos') await end(hers, mum);
    return answer;
  };
  await hers.send({ photos });
  await hers.copy.put([letter]);
  expect(hers.kept() + JSON.stringify(hers.state())).not.toContain('보고 싶어');
});
