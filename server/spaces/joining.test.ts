/** Joining with a soldier, or a space, of one's own. */
import { expect, test } from 'vitest';

import { refreshFollowed } from '@/stores/jobs/followed';
import { grantSaved } from '@/stores/slices/leave';
import { soldierSaved } from '@/stores/slices/soldiers';
import { candidatesFor, previewOf, spaceMatched } from '@/stores/spaces/match';

import { aSoldier } from '../../test/helpers/soldiers';
import { testServer } from '../../test/server/harness';
import { newPhone, syncAll } from '../../test/server/spaces';

const server = testServer();
const phones = (count) => Promise.all(Array.from({ length: count }, () => newPhone(server)));

test('a joiner who has typed him in keeps one soldier, and shares only what she picks', async () => {
  const [him, her] = await phones(2);
  const prize = { kind: 'reward', days: 3, title: '' };
  await him.start('soldier');
  await him.add('leave', 'couple');
  await him.save(grantSaved({ ...prize, id: 'his', soldierId: 'a' }));
  await her.save(
    soldierSaved(
      aSoldier({
        id: 'mine',
        nickname: '자기',
        enlistmentDate: '2024-03-05',
        anniversary: '2023-02-14',
      })
    ),
    grantSaved({ ...prize, id: 'hers', soldierId: 'mine' })
  );
  await her.add('twin', undefined, { memo: '기차표' });
  await her.add('gift', 'family');
  await her.add('visit');
  await him.bringIn(her, 'partner');

  expect(candidatesFor(her.state(), her.arrival())).toMatchObject([
    { enlistmentDate: '2024-03-05' },
  ]);
  expect(previewOf(her.arrival()).soldier.enlistmentDate).toBe('2024-03-04');
  expect(her.traffic.map(({ sent }) => sent).join()).not.toContain('gift');
  await her.save(
    spaceMatched(her.arrival().id, {
      soldierId: 'mine',
      audiences: { visit: 'couple' },
      same: { twin: 'leave' },
    })
  );
  await syncAll(her, him);

  expect(her.state().soldiers.list).toMatchObject([
    { id: 'mine', nickname: '자기', enlistmentDate: '2024-03-04' },
  ]);
  expect(her.eventIds()).toEqual(['gift', 'leave', 'visit']);
  expect(her.event('leave').memo).toBe('기차표');
  expect(her.state().leave).toMatchObject([{ id: 'his' }]);
  expect(her.space().outbox).toEqual([]);
  expect(him.eventIds()).toEqual(['leave', 'visit']);
  expect(him.soldier()).toMatchObject({ nickname: '민준', anniversary: '2023-02-14' });
});

test('a follower who joins keeps her own dates and memos, and has each of his once', async () => {
  const [him, mum] = await phones(2);
  await him.start('soldier');
  await him.add('leave', 'family');
  await him.add('pass', 'family');
  await mum.save(soldierSaved(aSoldier({ followedToken: await him.makeLink() })));
  await refreshFollowed(mum.store, mum.device);
  await mum.add('own');
  await mum.edit('a/leave', { memo: '갈비' });
  await him.bringIn(mum, 'family');
  await mum.save(spaceMatched(mum.arrival().id, { soldierId: 'a' }));
  await syncAll(mum, him);
  expect(mum.soldier().followedToken).toBeUndefined();
  expect(mum.eventIds()).toEqual(['a/leave', 'own', 'pass']);
  expect(mum.event('a/leave')).toMatchObject({ memo: '갈비', authorUid: him.uid });
  expect(him.eventIds()).toEqual(['leave', 'pass']);
});

test.each([
  ['carries over when his has none', false, 200],
  ['ends when his has one', true, 404],
])(
  'both have a space: his stays, her members ask to join, and her link %s',
  async (_, hasLink, status) => {
    const [him, mum, dad] = await phones(3);
    await him.start('soldier', { name: '민준이' });
    if (hasLink) await him.makeLink();
    await mum.start('family');
    await mum.add('visit', 'family');
    await mum.bringIn(dad, 'family');
    const token = await mum.makeLink();
    const [his, hers] = [him.space().id, mum.space().id];
    await him.bringIn(mum, 'family');

    expect((await dad.merge(hers, his, true)).error.code).toBe('notFound');
    await mum.merge(hers, his, true);
    await mum.save(spaceMatched(his, { soldierId: 'a' }));
    await syncAll(mum, dad, him);

    expect(mum.state().spaces).toMatchObject({ list: [{ id: his, soldierId: 'a' }] });
    expect(him.eventIds()).toEqual([]);
    expect(him.space().requests).toMatchObject([{ uid: dad.uid, role: 'family' }]);
    expect(dad.state().spaces).toMatchObject({
      list: [],
      waiting: [{ id: his }],
      partings: [{ reason: 'merged' }],
    });
    expect([mum.eventIds(), dad.eventIds()]).toEqual([['visit'], ['visit']]);
    const link = await server.guest.get(`/family/${token}`);
    expect(link.status).toBe(status);
    if (!hasLink) expect(link.body.countdown.soldier.nickname).toBe('민준이');
  }
);
