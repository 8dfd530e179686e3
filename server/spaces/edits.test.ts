/** Edits that meet, wait, repeat or come back from the past. */
import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/lib/dates/day';
import { CHECKLIST_ITEMS } from '@/lib/service/checklists';
import { MAX_SPACES } from '@/lib/spaces/limits';
import { announcementsOf } from '@/stores/jobs/space-news';
import { eventSaved } from '@/stores/slices/events';
import { changePutBack } from '@/stores/spaces/record-edits';

import { testServer } from '../../test/server/harness';
import { aFamily, phoneOf, syncAll } from '../../test/server/spaces';

const server = testServer();

async function withLeave() {
  const family = await aFamily(server);
  await family.him.add('leave', 'family', { type: 'leave', end: '2025-05-13' });
  await family.settle();
  return family;
}

describe('two people edit', () => {
  test('different fields, or tick different items: both hold', async () => {
    const { him, her, mum, settle } = await withLeave();
    const [one, other] = CHECKLIST_ITEMS;
    await him.edit('leave', { confirmed: true });
    await her.edit('leave', { title: '부산' });
    await him.editSoldier({ checklist: { [one]: true } });
    await her.editSoldier({ checklist: { [other]: true } });
    await settle();
    expect(mum.event('leave')).toMatchObject({ confirmed: true, title: '부산' });
    expect(mum.soldier().checklist).toEqual({ [one]: true, [other]: true });
    expect(her.questions()).toEqual([]);
  });

  test.each([
    ['mine', { start: '2025-05-10', end: '2025-05-15' }],
    ['theirs', { start: '2025-05-12', end: '2025-05-13' }],
  ])(
    'the same field: the first holds, and the other sees both and picks %s',
    async (choice, dates) => {
      const { him, her, mum, settle } = await withLeave();
      await him.edit('leave', { start: '2025-05-12' });
      await her.edit('leave', { end: '2025-05-14', title: '부산' });
      await her.edit('leave', { end: '2025-05-15' });
      await settle();
      expect(her.event('leave')).toMatchObject({
        start: '2025-05-12',
        end: '2025-05-13',
        title: '부산',
      });
      expect(her.questions()).toMatchObject([
        {
          reason: 'changed',
          mine: { start: '2025-05-10', end: '2025-05-15' },
          theirs: { start: '2025-05-12' },
        },
      ]);
      await her.answer(choice);
      await settle();
      expect(mum.event('leave')).toMatchObject({ ...dates, title: '부산' });
      expect(her.space().outbox).toEqual([]);
    }
  );

  test('fields that are valid only apart: the later is asked', async () => {
    const { him, her, settle } = await aFamily(server);
    await him.editSoldier({ enlistmentDate: '2025-03-03' });
    await her.editSoldier({ dischargeOverride: '2025-01-10' });
    await settle();
    expect(her.questions()).toMatchObject([{ kind: 'soldier', reason: 'changed' }]);
    expect(her.soldier()).toMatchObject({ enlistmentDate: '2025-03-03' });
  });

  test('one deletes what the other edits: whoever comes second is asked', async () => {
    const { him, her, settle } = await withLeave();
    await him.delete('leave');
    await her.edit('leave', { title: '부산' });
    await settle();
    expect(her.eventIds()).toEqual([]);
    expect(her.questions()).toMatchObject([
      { reason: 'gone', mine: { title: '부산' }, theirs: null },
    ]);
    await her.answer('mine');
    await settle();
    expect(him.event('leave')).toMatchObject({ title: '부산', authorUid: him.uid });

    await him.edit('leave', { title: '제주' });
    await her.delete('leave');
    await settle();
    expect(her.questions()).toMatchObject([{ mine: null, theirs: { title: '제주' } }]);
    await her.answer('mine');
    await settle();
    expect(him.eventIds()).toEqual([]);
  });

  test('a memo on an event that is taken away can be kept, as hers alone', async () => {
    const { him, her, mum, settle } = await withLeave();
    await mum.edit('leave', { memo: '갈비 재우기' });
    await settle();
    await him.delete('leave');
    await settle();
    await mum.answer('mine');
    await settle();
    expect(mum.state().events).toMatchObject([{ memo: '갈비 재우기', audience: 'self' }]);
    expect([...him.eventIds(), ...her.eventIds(), ...mum.space().outbox]).toEqual([]);
  });
});

test('a changed date is announced, listed with who and when for 30 days, and can be put back', async () => {
  const { him, her, id, settle } = await withLeave();
  const before = him.state().spaces.list;
  server.clock.advance(0);
  await her.edit('leave', { start: '2025-05-12' });
  await settle();
  expect(announcementsOf(before, him.state().spaces.list, 'en')).toEqual([
    { soldierId: 'a', text: '서연 changed “title-leave”' },
  ]);
  const list = async () => (await him.account.get(`/spaces/${id}/changes`)).body.items;
  const [change] = await list();
  expect(change).toMatchObject({
    by: { displayName: '서연' },
    at: server.clock.now().toISOString(),
  });

  await him.edit('leave', { title: '부산' });
  await him.save(changePutBack(id, change));
  await settle();
  expect(her.event('leave')).toMatchObject({ start: '2025-05-10', title: '부산' });
  server.clock.advance(30 * DAY_MS - 1);
  expect(await list()).toHaveLength(3);
  server.clock.advance(1);
  expect(await list()).toEqual([]);
});

describe('an edit that has not gone out', () => {
  test('waits through a restart, and goes once there is a network', async () => {
    const { him, her } = await withLeave();
    him.device.network.setOnline(false);
    await him.edit('leave', { title: '부산' });
    expect((await him.sync()).error.code).toBe('offline');
    await syncAll(await phoneOf(server, him.account, him.image()), her);
    expect(her.event('leave').title).toBe('부산');
  });

  test('counts once when its reply is lost', async () => {
    const { him, her, settle } = await withLeave();
    await him.edit('leave', { title: '부산' });
    await him.add('pass', 'couple');
    await him.syncLosingReply();
    await her.sync();
    await her.edit('leave', { title: 'title-leave' });
    await her.delete('pass');
    await her.sync();
    await settle();
    expect(him.state().events).toMatchObject([{ title: 'title-leave' }]);
    expect(him.space().outbox).toEqual([]);
  });

  test('is kept when the space is full, blocks nothing, and all that fits fits a device', async () => {
    const { him, her, settle } = await withLeave();
    const many = (audience) =>
      Array.from({ length: 480 }, () =>
        eventSaved({
          ...him.event('leave'),
          id: crypto.randomUUID(),
          title: '가'.repeat(40),
          audience,
        })
      );
    await him.save(...many('family'), ...many('self'));
    await him.editSoldier({ enlistmentDate: '2024-03-11' });
    await settle();
    const refused = him.questions();
    expect(new Set(refused.map(({ reason }) => reason))).toEqual(new Set(['full']));
    expect(him.eventIds()).toHaveLength(961);
    expect(her.soldier().enlistmentDate).toBe('2024-03-11');

    const next = await phoneOf(server, him.account);
    await next.sync();
    expect(next.eventIds()).toHaveLength(961 - refused.length);
    for (const entry of Object.values(next.image())) {
      expect(Buffer.byteLength(entry) * MAX_SPACES).toBeLessThan(1_900_000);
    }

    await him.delete(next.state().events.find(({ audience }) => audience === 'self').id);
    await him.answer('mine');
    await him.sync();
    expect(him.questions()).toHaveLength(refused.length - 1);
  });
});

describe('the past returns', () => {
  async function afterAWeek() {
    const family = await withLeave();
    const { him, settle } = family;
    await him.add('deleted', 'family');
    await him.add('hidden', 'family');
    const [image, { soldiers, events }] = [him.image(), him.state()];
    await settle();
    await him.edit('leave', { end: '2025-05-20' });
    await him.edit('hidden', { audience: 'self' });
    await him.delete('deleted');
    await him.editSoldier({ dischargeOverride: '2025-09-10' });
    await settle();
    return { ...family, image, backup: { soldiers, events } };
  }

  async function expectNothingUndone(phone, mum) {
    await syncAll(phone, mum);
    expect(phone.eventIds()).toEqual(['hidden', 'leave']);
    expect(mum.eventIds()).toEqual(['leave']);
    for (const each of [phone, mum]) {
      expect(each.state().soldiers.list).toMatchObject([{ dischargeOverride: '2025-09-10' }]);
      expect(each.event('leave').end).toBe('2025-05-20');
    }
  }

  test('as an old phone, outbox and all', async () => {
    const { him, mum, image } = await afterAWeek();
    await expectNothingUndone(await phoneOf(server, him.account, image), mum);
  });

  test('as a backup on a new phone, whose lone event comes back only if picked, and private', async () => {
    const { him, mum, backup } = await afterAWeek();
    const next = await phoneOf(server, him.account);
    const lone = { ...backup.events[0], id: 'lone', memo: '기차표' };
    await next.store.keeper.restore(() => ({ ...backup, events: [...backup.events, lone] }));
    await expectNothingUndone(next, mum);

    expect(next.questions()).toMatchObject([{ reason: 'missing', key: 'event:lone' }]);
    await next.answer('mine');
    await syncAll(next, him, mum);
    expect(him.state().events.at(-1)).toMatchObject({ memo: '기차표', audience: 'self' });
    expect(mum.eventIds()).toEqual(['leave']);
  });

  test.each(['events', 'soldiers'])('as a damaged %s entry that is set aside', async (name) => {
    const { him, mum } = await afterAWeek();
    const broken = await phoneOf(server, him.account, {
      ...him.image(),
      [`majung:${name}`]: '{"ver',
    });
    expect((await broken.sync()).error).toBeDefined();
    await broken.store.keeper.setAside(name);
    await expectNothingUndone(broken, mum);
  });

  test('and while the outbox cannot be read, an edit is refused instead of being lost', async () => {
    const { him } = await withLeave();
    const held = await phoneOf(server, him.account, {
      ...him.image(),
      'majung:spaces': '{"version":99}',
    });
    await expect(held.edit('leave', { title: '부산' })).rejects.toThrow('held');
  });
});

test('a sync with nothing new is one request under 1 kB, and writes nothing', async () => {
  const { him } = await withLeave();
  const { spaces } = him.state();
  him.traffic.length = 0;
  await him.sync();
  expect(him.traffic).toHaveLength(1);
  expect(him.traffic[0].sent.length + him.heard().length).toBeLessThan(400);
  expect(him.state().spaces).toBe(spaces);
});

test('a change that the rules cannot count is refused alone, and unknown fields are dropped', async () => {
  const { him, her, id } = await withLeave();
  const event = { type: 'visit', start: '2025-05-10', title: '', audience: 'family' };
  const { soldier } = him.space().records;
  const tried = [
    ['soldier', { ...soldier, enlistmentDate: '2024-02-30' }],
    ['soldier', { ...soldier, name: 'a\0' }],
    ['soldier', null],
    ['event:a', { ...event, end: '2025-05-09' }],
    ['event:a\r\nb', event],
    [`own@${her.uid}`, { nickname: 'x', version: 'parent' }],
    ['event:good', { ...event, memo: 'stray', authorUid: her.uid }],
  ];
  const changes = tried.map(([key, to], n) => ({
    id: `change-${n}`,
    key,
    from: null,
    to,
    seen: 0,
  }));
  const { body } = await him.account.post('/sync', {
    uid: him.uid,
    spaces: [{ id, seq: him.space().seq, changes }],
  });
  expect(body.updates[0].setbacks.map(({ reason }) => reason).join()).toBe(
    'invalid,invalid,invalid,invalid,taken,taken'
  );
  expect(body.updates[0].records).toEqual({ 'event:good': { ...event, authorUid: him.uid } });
});
