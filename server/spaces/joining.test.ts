/** Joining with a soldier, or a space, of one's own. */
import { expect, test } from 'vitest';

import { CHECKLIST_ITEMS } from '@/lib/service/checklists';
import { refreshFollowed } from '@/stores/jobs/followed';
import { grantSaved } from '@/stores/slices/leave';
import { soldierSaved } from '@/stores/slices/soldiers';
import { candidatesFor, previewOf, spaceMatched } from '@/stores/spaces/match';

import { aSoldier } from '../../test/helpers/soldiers';
import { testServer } from '../../test/server/harness';
import { newPhone, phoneOf, syncAll } from '../../test/server/spaces';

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

const hoursUntil = (to) => ({ workday: { from: '18:00', to }, dayOff: null });
const [HIS_TICK, HER_TICK] = CHECKLIST_ITEMS;
const TYPED = {
  birthday: '2004-02-30',
  birthdayCalendar: 'lunar',
  phoneHours: hoursUntil('21:00'),
  checklist: { [HER_TICK]: true },
} as const;

async function joinedWithFacts(role, choices, his = {}) {
  const [him, her] = await phones(2);
  await him.start('soldier');
  await him.editSoldier({ birthdayCalendar: 'solar', checklist: { [HIS_TICK]: true }, ...his });
  await her.save(soldierSaved(aSoldier(TYPED)));
  await him.bringIn(her, role);
  await her.save(spaceMatched(her.arrival().id, { soldierId: 'a', ...choices }));
  await syncAll(her, him);
  return { him, her };
}

test('what the space lacks of him is added if she chooses, and what it has holds', async () => {
  const his = { phoneHours: hoursUntil('20:00') };
  const { him, her } = await joinedWithFacts('partner', { shareFacts: true }, his);
  const both = { ...TYPED, ...his, checklist: { [HIS_TICK]: true, [HER_TICK]: true } };
  expect([him.soldier(), her.soldier()]).toMatchObject([both, both]);
  expect(her.space().outbox).toEqual([]);
});

test.each([
  ['partner', {}],
  ['family', { shareFacts: true }],
])('what a joining %s does not or may not add stays hers alone', async (role, choices) => {
  const { him, her } = await joinedWithFacts(role, choices);
  const tablet = await phoneOf(server, her.account);
  await syncAll(tablet);
  expect([her.soldier(), tablet.soldier()]).toMatchObject([TYPED, TYPED]);
  expect(her.space().outbox).toEqual([]);
  expect(him.heard()).not.toMatch(new RegExp(`2004-02-30|"21:00"|"${HER_TICK}"`));

  await him.editSoldier({ birthday: '2004-03-20' });
  await syncAll(him, her);
  expect(her.soldier()).toMatchObject({
    ...TYPED,
    birthday: '2004-03-20',
    birthdayCalendar: 'solar',
  });
});

test('a later edit shares only the fact that she edits, and one that she clears goes', async () => {
  const { him, her } = await joinedWithFacts('partner', {});
  await her.editSoldier({ phoneHours: hoursUntil('22:00') });
  await syncAll(her, him);
  expect(him.soldier().phoneHours).toEqual(hoursUntil('22:00'));
  expect([him.soldier().birthday, her.soldier().birthday]).toEqual([undefined, TYPED.birthday]);

  await her.editSoldier({ birthday: undefined, birthdayCalendar: undefined });
  await syncAll(her, him);
  expect(her.soldier().birthday).toBeUndefined();
  expect(her.space().outbox).toEqual([]);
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
