/** The database is restored from an older dump. */
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { spaceCopySchema } from '@/lib/api/spaces';
import { spaceLeft } from '@/stores/spaces/stop-sharing';

import { linkPartners } from '../../test/server/client';
import { testServer } from '../../test/server/harness';
import { aFamily, dumpSpaces, newPhone, syncAll } from '../../test/server/spaces';

const server = testServer();
const partnerOf = async ({ account }) => (await account.get('/me')).body.partnerUid;
const linkStatus = async (token) => (await server.guest.get(`/family/${token}`)).status;
const rowsOf = (phone) => [phone.soldier(), phone.eventIds().map(phone.event)];

test.each(['him her mum', 'mum her him', 'her him mum'])(
  'no device drops or regains a record, in the order %s',
  async (order) => {
    const family = await aFamily(server);
    const { him, her, mum, settle } = family;
    for (const id of ['moved', 'deleted', 'narrowed'])
      await him.add(id, 'family', { type: 'leave' });
    await settle();
    const restore = await dumpSpaces(server);
    await her.edit('moved', { end: '2025-05-11', draws: { reward: 2 }, memo: '기차표' });
    await her.delete('deleted');
    await him.edit('narrowed', { audience: 'self' });
    await mum.add('added', 'family');
    await her.editSoldier({ anniversary: '2023-02-14', dischargeOverride: '2025-09-10' });
    await settle();
    const phones = order.split(' ').map((name) => family[name]);
    const before = phones.map(rowsOf);

    await restore();
    mum.traffic.length = 0;
    for (const phone of [...phones, ...phones]) {
      await phone.sync();
      expect(phones.map(rowsOf)).toEqual(before);
    }
    expect(mum.traffic.map(({ url }) => url)).toContain('/sync/recover');
    expect(mum.heard()).not.toContain('narrowed');
  }
);

test('an older copy undoes neither a newer one nor an edit made since the restore', async () => {
  const { him, her, mum, settle } = await aFamily(server);
  await him.add('leave', 'family');
  await settle();
  const restore = await dumpSpaces(server);
  await him.add('brief', 'family');
  await him.edit('leave', { start: '2025-06-01' });
  await syncAll(him, mum);
  await him.delete('brief');
  await him.edit('leave', { start: '2025-07-01' });
  await him.sync();

  await restore();
  await her.edit('leave', { title: '부산' });
  await syncAll(her, him, mum);
  expect(mum.state().events).toMatchObject([{ start: '2025-07-01', title: '부산' }]);
});

test('removals, unlinks and revocations hold again before anything newer is seen', async () => {
  const { him, her, mum, id, settle } = await aFamily(server);
  const token = await him.makeLink();
  const { code } = (await him.invite(id, 'family')).data;
  await settle();
  const restore = await dumpSpaces(server);
  await him.account.delete('/partner');
  await him.remove(id, mum.uid);
  await him.revokeLink(id);
  await him.withdrawInvitation(code);
  await him.add('later', 'family');
  await him.sync();

  await restore();
  await syncAll(him, her, mum);
  expect(him.space().roster.members).toHaveLength(1);
  expect(him.space().records['event:later']).toBeDefined();
  expect([await partnerOf(him), await linkStatus(token)]).toEqual([null, 404]);
  expect((await mum.accept(code)).error.code).toBe('unknownInvitation');
  expect(her.heard() + mum.heard()).not.toContain('later');
});

test('someone who left, and a pair with no space who unlinked, stay so', async () => {
  const { him, mum, id } = await aFamily(server);
  const other = await newPhone(server);
  await linkPartners(mum.account, other.account);
  const restore = await dumpSpaces(server);
  await mum.account.delete('/partner');
  await mum.save(spaceLeft(id));
  await mum.sync();

  await restore();
  await syncAll(mum, him);
  expect(mum.state().spaces.list).toEqual([]);
  expect(him.space().roster.members).toHaveLength(2);
  expect(await partnerOf(other)).toBeNull();
});

test('a space that the dump lacks comes back, with its members, its couple and its link', async () => {
  const restore = await dumpSpaces(server);
  const { him, her, mum, settle } = await aFamily(server);
  await her.add('tryst', 'couple');
  const token = await him.makeLink();
  await settle();

  await restore();
  await mum.add('visit', 'family');
  await syncAll(mum, her, him);
  expect([him.eventIds(), mum.eventIds()]).toEqual([['tryst', 'visit'], ['visit']]);
  expect([await partnerOf(him), await linkStatus(token)]).toEqual([her.uid, 200]);
});

test('a copy that was altered, is someone else’s or is merely old changes nothing', async () => {
  const { him, her, mum, id, settle } = await aFamily(server);
  await him.add('leave', 'family');
  await settle();
  const copy = v.parse(spaceCopySchema, mum.space());
  await him.remove(id, mum.uid);
  const { seq } = him.space();
  for (const [phone, sent] of [
    [mum, copy],
    [mum, { ...copy, seq: seq + 1 }],
    [her, copy],
  ]) {
    expect((await phone.account.post('/sync/recover', sent)).body.updates).toEqual([]);
  }
  await him.sync();
  expect(him.space().seq).toBe(seq);
});
