/** Leaving, being removed, unlinking, deleting and signing out. */
import { describe, expect, test } from 'vitest';

import { usualGrantId } from '@/lib/leave/usual';
import { sendable } from '@/lib/spaces/outbox';
import { ownerOf } from '@/lib/spaces/roster';
import { signedOut } from '@/stores/slices/account';
import { grantSaved } from '@/stores/slices/leave';
import { soldierRemoved, soldierSaved } from '@/stores/slices/soldiers';
import { spaceMatched } from '@/stores/spaces/match';
import { spaceStarted } from '@/stores/spaces/start';
import { copiesKept, spaceLeft, spacesForgotten } from '@/stores/spaces/stop-sharing';

import { aSoldier } from '../../test/helpers/soldiers';
import { linkPartners } from '../../test/server/client';
import { everythingStored, waitingForLocks } from '../../test/server/database';
import { eventually, testServer } from '../../test/server/harness';
import { aFamily, newPhone, phoneOf, syncAll } from '../../test/server/spaces';
import { deleteUser } from '../account/queries';

const server = testServer();

const WAYS_OUT = {
  leaves: ({ her, id }) => her.save(spaceLeft(id)).then(her.sync),
  'is removed': ({ him, her, id }) => him.remove(id, her.uid),
  'is unlinked': ({ him }) => him.account.delete('/partner'),
  'deletes her account': ({ her }) =>
    her.account.delete('/account').then(() => her.save(copiesKept(her.uid))),
};

test.each(Object.keys(WAYS_OUT))(
  'she %s: access ends, she keeps a copy, and the rest keep their dates',
  async (way) => {
    const family = await aFamily(server);
    const { him, her, mum, id, settle } = family;
    await her.add('visit', 'family', { title: '서연이 면회', memo: '도시락' });
    await her.add('tryst', 'couple');
    await her.add('gift', 'self');
    await him.add('leave', 'family');
    await settle();
    await her.edit('leave', { title: '서연이랑 부산' });
    await settle();

    await WAYS_OUT[way](family);
    await him.add('later', 'family');
    await syncAll(him, mum);
    await her.sync();

    expect(her.space()).toBeUndefined();
    expect(her.eventIds()).toEqual(['gift', 'leave', 'tryst', 'visit']);
    expect(her.event('visit')).toMatchObject({ title: '서연이 면회', memo: '도시락' });
    expect(her.heard()).not.toContain('later');
    expect(mum.eventIds()).toEqual(['later', 'leave', 'visit']);
    expect(him.event('tryst')).toMatchObject({ audience: 'self', authorUid: him.uid });
    const changes = await mum.account.get(`/spaces/${id}/changes`);
    expect(JSON.stringify(mum.image()) + changes.bytes).not.toMatch(new RegExp(`서연|${her.uid}`));

    await her.save(soldierRemoved(her.soldier().id));
    expect(her.eventIds()).toEqual([]);
  }
);

describe('when no device of hers has all that she wrote', () => {
  async function afterHerRemoval(way = 'is removed') {
    const family = await aFamily(server);
    const { him, her, settle } = family;
    await him.add('leave', 'family', { title: `words-of-${him.uid.slice(0, 8)}` });
    await settle();
    const drawer = await phoneOf(server, her.account, her.image());
    await her.add('gift', 'self', { memo: `memo-of-${her.uid}` });
    await her.edit('leave', { memo: '기차표' });
    await him.add('surprise', 'self');
    await settle();
    await WAYS_OUT[way](family);
    return { ...family, drawer };
  }
  const isHeld = async ({ uid }) => (await everythingStored(server.db)).includes(`memo-of-${uid}`);

  test.each(['is removed', 'is unlinked'])(
    'and she %s, her next phone gets the private copy, also after a lost reply',
    async (way) => {
      const { her } = await afterHerRemoval(way);
      const next = await phoneOf(server, her.account);
      await next.syncLosingReply();
      await next.sync();
      expect(next.state().spaces.list).toEqual([]);
      expect(next.soldier()).toMatchObject({ enlistmentDate: '2024-03-04', version: 'partner' });
      expect(next.eventIds()).toEqual(['gift', 'leave']);
      expect(next.event('gift')).toMatchObject({ title: 'title-gift', memo: `memo-of-${her.uid}` });
      expect(next.event('leave').memo).toBe('기차표');
      expect(await isHeld(her)).toBe(false);
    }
  );

  test('an old phone gets what it lacks, and keeps its own edits and his titles', async () => {
    const { drawer } = await afterHerRemoval();
    await drawer.add('unsent', 'couple');
    await drawer.sync();
    expect([drawer.space(), drawer.eventIds()]).toEqual([undefined, ['gift', 'leave', 'unsent']]);
    expect(drawer.event('leave')).toMatchObject({
      title: expect.stringContaining('words-of'),
      memo: '기차표',
    });
  });

  test('the copy stands beside a soldier whom she has typed in since', async () => {
    const { her } = await afterHerRemoval();
    const next = await phoneOf(server, her.account);
    await next.save(soldierSaved(aSoldier()));
    await next.sync();
    expect(next.state().soldiers).toMatchObject({ activeId: 'a', list: { length: 2 } });
    expect(next.eventIds()).toEqual(['gift', 'leave']);
  });

  test('the copy outlasts a second membership in which no device of hers synced', async () => {
    const { him, her, id } = await afterHerRemoval();
    const { code } = (await him.invite(id, 'family')).data;
    await her.account.post(`/invitations/${code}/accept`);
    await him.remove(id, her.uid);
    const next = await phoneOf(server, her.account);
    await next.sync();
    expect([next.eventIds(), await isHeld(her)]).toEqual([['gift', 'leave'], false]);
  });

  test('deleting him meanwhile erases the copy, and brings nothing back', async () => {
    const { drawer } = await afterHerRemoval();
    await drawer.save(soldierRemoved(drawer.soldier().id));
    await drawer.sync();
    expect([drawer.soldier(), await isHeld(drawer)]).toEqual([undefined, false]);
  });

  test('the copy holds no trace of his account, and goes with hers', async () => {
    const { him, her } = await afterHerRemoval();
    await him.account.delete('/account');
    expect(await everythingStored(server.db)).not.toContain(him.uid.slice(0, 8));
    expect(await isHeld(her)).toBe(true);
    await her.account.delete('/account');
    expect(await isHeld(her)).toBe(false);
  });
});

test('a deleted account leaves no trace in the database', async () => {
  const { him, her, settle } = await aFamily(server);
  await her.add('a', 'family', { title: 'trace-1', memo: 'trace-2' });
  await her.add('b', 'couple', { title: 'trace-3' });
  await her.add('c', 'family', { title: 'trace-4' });
  await her.editSoldier({ nickname: 'trace-5', anniversary: '2023-02-14' });
  await settle();
  await him.delete('c');
  await settle();
  await her.account.delete('/account');
  expect(await everythingStored(server.db)).not.toMatch(new RegExp(`trace-|${her.uid}`));
});

test('ownership passes to the longest-standing, and the link ends with the last member', async () => {
  const { him, her, mum } = await aFamily(server);
  await him.add('leave', 'family');
  const token = await him.makeLink();
  for (const [phone, heir] of [
    [him, her],
    [her, mum],
  ]) {
    await phone.save(soldierRemoved(phone.soldier().id));
    await syncAll(phone, heir);
    expect(phone.soldier()).toBeUndefined();
    expect(ownerOf(heir.space().roster).uid).toBe(heir.uid);
    expect(heir.space().link.token).toBe(token);
    expect(heir.eventIds()).toEqual(['leave']);
  }
  const { id } = mum.space();
  await mum.save(signedOut(), soldierRemoved(mum.soldier().id));
  expect(mum.state().spaces.partings).toMatchObject([{ told: false }]);
  await mum.signIn(mum.account);
  await mum.sync();
  expect((await server.guest.get(`/family/${token}`)).status).toBe(404);
  expect(await server.db.run('SELECT FROM space_records WHERE space_id = $1', [id])).toBe(0);
});

test('a later partner sees nothing of the earlier couple, not even an edit that was still unsent', async () => {
  const { him, her, settle } = await aFamily(server);
  await her.add('hers-tryst', 'couple');
  await him.add('his-tryst', 'couple');
  await her.editSoldier({ anniversary: '2023-02-14', partnerBirthday: '2004-11-02' });
  await him.save(
    grantSaved({ id: 'prize', soldierId: 'a', kind: 'reward', days: 3, title: 'tryst' }),
    grantSaved({ id: usualGrantId('a'), soldierId: 'a', kind: 'regular', days: 20, title: 'tryst' })
  );
  await settle();
  const drawer = await phoneOf(server, him.account, him.image());
  await drawer.add('unsent-tryst', 'couple');
  await drawer.editSoldier({ partnerBirthday: '2004-11-03' });

  await her.account.delete('/partner');
  const next = await newPhone(server);
  await him.bringIn(next, 'partner');
  await him.editSoldier({ anniversary: '2025-04-01' });
  await syncAll(drawer, him, next);

  expect(him.eventIds()).toEqual(['hers-tryst', 'his-tryst', 'unsent-tryst']);
  expect(next.soldier().anniversary).toBe('2025-04-01');
  expect(next.heard()).not.toMatch(/tryst|2023-02-14|2004-11-0/);
});

test('nor does a later partner see what was meant for one who never joined', async () => {
  const [him, next] = [await newPhone(server), await newPhone(server)];
  await linkPartners(await server.member(), him.account);
  await him.start('soldier');
  await him.add('tryst', 'couple');
  await him.editSoldier({ anniversary: '2023-02-14' });
  await him.sync();
  await him.account.delete('/partner');
  await him.bringIn(next, 'partner');
  await him.add('date', 'couple');
  await syncAll(him, next);
  expect(next.eventIds()).toEqual(['date']);
  expect(next.heard()).not.toMatch(/tryst|2023-02-14/);
});

test('a device that slept through her leaving and rejoining keeps what was hers', async () => {
  const { him, mum, id } = await aFamily(server);
  await mum.add('gift', 'self');
  await mum.sync();
  const tablet = await phoneOf(server, mum.account, mum.image());
  await him.remove(id, mum.uid);
  await him.bringIn(mum, 'family');
  await tablet.sync();
  await tablet.save(spaceMatched(id, { soldierId: tablet.soldier().id }));
  await tablet.sync();
  expect(tablet.state().soldiers.list).toHaveLength(1);
  expect(tablet.space().records['event:gift']).toMatchObject({ audience: 'self' });
});

test('erasing a device touches that device alone', async () => {
  const { him, her, settle } = await aFamily(server);
  await him.add('leave', 'couple');
  await settle();
  await him.store.keeper.wipe();
  await him.signIn(him.account);
  await settle();
  expect([him.eventIds(), her.eventIds()]).toEqual([['leave'], ['leave']]);
  expect(her.space().roster.members).toHaveLength(3);
});

describe('after signing out', () => {
  test('edits wait for that account, and are never sent under another', async () => {
    const { him, her, mum } = await aFamily(server);
    await her.save(signedOut());
    await her.add('tryst', 'couple');
    expect(sendable(her.space()).map(({ key }) => key)).toEqual(['event:tryst']);
    her.traffic.length = 0;
    await her.signIn(mum.account);
    await her.sync();
    expect(her.traffic.map(({ sent }) => sent).join()).not.toMatch(new RegExp(`tryst|${her.uid}`));
    expect((await mum.account.post('/sync', { uid: her.uid, spaces: [] })).code).toBe('forbidden');

    await her.signIn(her.account);
    await syncAll(her, him);
    expect(him.event('tryst').authorUid).toBe(her.uid);
  });

  test('the shared dates can be taken off the device, and come back at the next sign-in', async () => {
    const { her, settle } = await aFamily(server);
    await her.add('tryst', 'couple');
    await settle();
    await her.save(signedOut(), spacesForgotten(her.uid));
    expect(JSON.stringify(her.image())).not.toMatch(/tryst|2024-03-04/);
    await her.signIn(her.account);
    await her.sync();
    expect(her.eventIds()).toEqual(['tryst']);
  });
});

test('starting a space while the account is being deleted is refused, and stores nothing', async () => {
  const her = await newPhone(server);
  await her.save(soldierSaved(aSoldier()));
  await her.save(spaceStarted({ soldierId: 'a', role: 'partner', name: 'too-late' }));
  let syncing;
  await server.db.transaction(async (db) => {
    await deleteUser(db, her.uid);
    syncing = her.sync();
    await eventually(() => waitingForLocks(server.db)).toBe(1);
  });
  expect((await syncing).error.code).toBe('signedOut');
  expect(await everythingStored(server.db)).not.toContain('too-late');
});
