/** Who can be in a space, how they get in, and what each role may do. */
import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/lib/dates/day';
import { MAX_SPACES } from '@/lib/spaces/limits';
import { ownerOf } from '@/lib/spaces/roster';
import { canEdit } from '@/lib/spaces/rows';
import { soldierSaved } from '@/stores/slices/soldiers';

import { aSoldier } from '../../test/helpers/soldiers';
import { linkPartners } from '../../test/server/client';
import { testServer } from '../../test/server/harness';
import { aFamily, newPhone, phoneOf, syncAll } from '../../test/server/spaces';

const server = testServer();
const phones = (count) => Promise.all(Array.from({ length: count }, () => newPhone(server)));
const partnerOf = async ({ account }) => (await account.get('/me')).body.partnerUid;

describe('roles', () => {
  test('the soldier and the partner edit all that they can see', async () => {
    const { him, her, mum, settle } = await aFamily(server);
    await mum.add('visit', 'family');
    await settle();
    await him.edit('visit', { start: '2025-05-11' });
    await her.edit('visit', { title: '다 같이' });
    await her.editSoldier({ dischargeOverride: '2025-09-10' });
    await settle();
    expect(mum.event('visit')).toMatchObject({ start: '2025-05-11', title: '다 같이' });
    expect(mum.soldier().dischargeOverride).toBe('2025-09-10');
  });

  test('family adds events and edits its own, and the server refuses the rest', async () => {
    const { him, mum, settle } = await aFamily(server);
    await him.add('his', 'family');
    await mum.add('hers', 'family');
    await settle();
    const subjects = [mum.event('hers'), mum.event('his'), 'service', 'leave'];
    expect(subjects.map((each) => canEdit(mum.soldier(), mum.space(), each))).toEqual([
      true,
      false,
      false,
      false,
    ]);

    await mum.delete('his');
    await mum.editSoldier({ enlistmentDate: '2024-03-11' });
    await mum.edit('hers', { title: '면회' });
    await settle();
    expect(mum.questions().map(({ reason }) => reason)).toEqual(['forbidden', 'forbidden']);
    expect(him.eventIds()).toEqual(['hers', 'his']);
    expect(him.event('hers').title).toBe('면회');
    expect(him.soldier().enlistmentDate).toBe('2024-03-04');
  });

  test('there is room for one soldier, one partner and ten of the family', async () => {
    const { him, id } = await aFamily(server);
    const codes = [];
    for (let n = 0; n < 10; n++) codes.push((await him.invite(id, 'family')).data.code);
    const joins = await Promise.all(
      (await server.members(10)).map((member, n) => member.post(`/invitations/${codes[n]}/accept`))
    );
    expect(joins.map(({ code }) => code).filter(Boolean)).toEqual(['placeTaken']);
    for (const role of ['soldier', 'partner', 'family']) {
      expect((await him.invite(id, role)).error.code).toBe('placeTaken');
    }
  });

  test('the starter owns it until he joins, and only the owner admits, removes and keeps the link', async () => {
    const [mum, dad, him, stranger] = await phones(4);
    await mum.start('family');
    await mum.bringIn(dad, 'family');
    await mum.editSoldier({ enlistmentDate: '2024-03-11' });
    const { id } = mum.space();
    await him.accept((await mum.invite(id, 'soldier')).data.code);
    const tries = (phone) =>
      Promise.all([
        phone.invite(id, 'family'),
        phone.admit(id, him.uid),
        phone.remove(id, him.uid),
        phone.openLink(id),
        phone.revokeLink(id),
      ]).then((outcomes) => [...new Set(outcomes.map(({ error }) => error?.code))]);
    expect(await tries(dad)).toEqual(['forbidden']);
    expect(await tries(stranger)).toEqual(['notFound']);
    expect((await stranger.account.get(`/spaces/${id}/changes`)).code).toBe('notFound');

    await mum.admit(id, him.uid);
    await him.sync();
    expect(him.soldier().enlistmentDate).toBe('2024-03-11');
    expect(ownerOf(mum.space().roster).uid).toBe(him.uid);
    expect(await tries(mum)).toEqual(['forbidden']);
  });

  test('a parent has a space and a link for each son, up to the limit, on a new phone too', async () => {
    const mum = await newPhone(server);
    const tokens = new Set();
    for (let n = 0; n <= MAX_SPACES; n++) {
      await mum.save(soldierSaved(aSoldier({ id: `son${n}`, nickname: `아들${n}` })));
      await mum.add(`visit${n}`);
      await mum.start('family');
      if (mum.space()) tokens.add(await mum.makeLink());
    }
    expect(tokens.size).toBe(MAX_SPACES);
    expect(mum.state().spaces.partings).toMatchObject([{ reason: 'tooMany', soldierId: 'son5' }]);
    expect(mum.eventIds()).toHaveLength(MAX_SPACES + 1);

    const next = await phoneOf(server, mum.account);
    await next.sync();
    expect(next.state().soldiers.list).toHaveLength(MAX_SPACES);
  });
});

describe('invitations', () => {
  test('a family one admits one person at once, and lasts seven days', async () => {
    const [him, mum, dad] = await phones(3);
    await him.start('soldier');
    const invite = async () => (await him.invite(him.space().id, 'family')).data;
    const [{ code, url }, late] = [await invite(), await invite()];
    expect(url).toBe(`https://majung.example/join?code=${code}`);
    expect((await server.guest.get(`/invitations/${code}`)).body).toEqual({
      code,
      role: 'family',
      inviterName: 'Member',
      soldierName: '김민준',
    });

    await him.accept(code);
    const typed = ` ${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase();
    await mum.losingReply(/accept/, () => mum.accept(typed));
    expect((await mum.accept(typed)).data.admitted).toBe(true);
    expect(mum.soldier()).toMatchObject({
      nickname: '김민준',
      version: 'parent',
      category: 'army',
    });
    expect((await dad.accept(code)).error.code).toBe('unknownInvitation');

    server.clock.advance(7 * DAY_MS - 60_000);
    expect((await server.guest.get(`/invitations/${late.code}`)).status).toBe(200);
    server.clock.advance(60_000);
    expect((await dad.accept(late.code)).error.code).toBe('unknownInvitation');
  });

  test('the soldier and the partner get nothing until they are confirmed, which links them', async () => {
    const [her, him, other] = await phones(3);
    await her.start('partner');
    const { id } = her.space();
    for (const phone of [him, other])
      await phone.accept((await her.invite(id, 'soldier')).data.code);
    expect(him.state().spaces).toMatchObject({ list: [], waiting: [{ id, role: 'soldier' }] });

    await her.remove(id, other.uid);
    expect(her.space().requests.map(({ uid }) => uid)).toEqual([him.uid]);
    expect((await her.admit(id, other.uid)).error.code).toBe('noJoinRequest');
    await her.admit(id, him.uid);
    await him.sync();
    expect(him.soldier().version).toBe('soldier');
    expect(await partnerOf(him)).toBe(her.uid);

    await him.remove(id, her.uid);
    expect(await partnerOf(him)).toBeNull();
  });

  test('her records for the two reach him only once they have linked', async () => {
    const [mum, her, him] = await phones(3);
    await mum.start('family');
    await mum.bringIn(her, 'partner');
    await her.add('date', 'couple');
    await her.add('leave', 'family', { type: 'leave', draws: { reward: 1 } });
    await her.editSoldier({ anniversary: '2023-02-14' });
    await her.sync();
    await mum.bringIn(him, 'soldier');
    expect(him.heard()).not.toMatch(/title-date|2023-02-14|reward/);

    await linkPartners(her.account, him.account);
    await him.sync();
    expect(him.eventIds()).toEqual(['date', 'leave']);
    expect(him.event('leave').draws).toEqual({ reward: 1 });
    expect(him.soldier().anniversary).toBe('2023-02-14');
  });

  test('someone whom the owner blocks is removed, and cannot use an invitation', async () => {
    const { him, mum, id } = await aFamily(server);
    await him.account.put(`/blocks/${mum.uid}`);
    const { code } = (await him.invite(id, 'family')).data;
    expect((await mum.accept(code)).error.code).toBe('unknownInvitation');
    expect(mum.space()).toBeUndefined();

    await mum.withdrawInvitation(code);
    await syncAll(him);
    expect(him.space().invitations).toHaveLength(1);
    await him.withdrawInvitation(code);
    expect(him.space().invitations).toEqual([]);
  });
});

test('a suspended member goes on editing, inviting and keeping the link', async () => {
  const { him, her, id, settle } = await aFamily(server);
  const operator = await server.member({ operator: true });
  await operator.put(`/operator/suspensions/${him.uid}`);
  expect((await him.account.get('/me')).body.suspended).toBe(true);
  await him.add('pass', 'family');
  const token = await him.makeLink();
  await settle();
  expect(her.eventIds()).toEqual(['pass']);
  expect((await server.guest.get(`/f/${token}`)).status).toBe(200);
  expect((await him.invite(id, 'family')).error).toBeUndefined();
});
