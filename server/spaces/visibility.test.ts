/** Who sees each kind of record. What must stay hidden is searched for in every reply. */
import { expect, test } from 'vitest';

import { usualGrantId } from '@/lib/leave/usual';
import { CHECKLIST_ITEMS } from '@/lib/service/checklists';
import { usualAudience } from '@/lib/spaces/habits';
import { grantSaved } from '@/stores/slices/leave';
import { savingsChosen } from '@/stores/slices/savings';
import { meetingsShared } from '@/stores/spaces/record-edits';
import { slicesReplaced } from '@/stores/storage/status';

import { withSoldier } from '../../test/helpers/soldiers';
import { eventually, testServer } from '../../test/server/harness';
import { listen } from '../../test/server/push';
import { aFamily, newPhone, phoneOf } from '../../test/server/spaces';

const server = testServer();
const linkData = async (token) => (await server.guest.get(`/family/${token}`)).body;

test('his name and service dates reach the link, and his birthday, hours and lists only members', async () => {
  const { him, mum, settle } = await aFamily(server);
  const dates = {
    graduationOverride: '2024-04-10',
    promotionOverrides: { sergeant: '2025-07-01' },
  };
  const details = {
    birthday: '2004-05-08',
    phoneHours: { workday: { from: '18:00', to: '21:00' }, dayOff: null },
    checklist: { [CHECKLIST_ITEMS[0]]: true },
  };
  await him.editSoldier({ ...dates, ...details });
  const token = await him.makeLink();
  await settle();
  expect(mum.soldier()).toMatchObject({ ...dates, ...details, nickname: '김민준' });
  expect((await linkData(token)).countdown.soldier).toEqual({
    ...dates,
    nickname: '김민준',
    category: 'army',
    enlistmentDate: '2024-03-04',
    ruleSet: 'current',
  });
  expect(mum.space().link.open).toBe(true);
  expect(mum.heard()).not.toContain(token);
});

test('an event reaches the audience that its author chose, and training never the link', async () => {
  const { him, her, mum, id, settle } = await aFamily(server);
  await him.add('surprise', 'self');
  await him.add('tryst', 'couple');
  await him.add('visit', 'family');
  await him.add('exercise', 'family', { type: 'training' });
  const token = await him.makeLink();
  await settle();
  expect(her.eventIds()).toEqual(['exercise', 'tryst', 'visit']);
  expect(mum.eventIds()).toEqual(['exercise', 'visit']);
  expect((await linkData(token)).countdown.events.map((event) => event.id)).toEqual(['visit']);
  expect(her.heard()).not.toContain('surprise');
  const changes = await mum.account.get(`/spaces/${id}/changes`);
  expect(mum.heard() + changes.bytes).not.toMatch(/surprise|tryst/);
});

test('only the author changes an audience, and a narrowed event leaves not even its id', async () => {
  const { him, her, mum, id, settle } = await aFamily(server);
  await him.add('tryst', 'couple');
  await him.add('outing', 'family');
  await settle();
  await her.edit('tryst', { audience: 'family' });
  await him.edit('outing', { audience: 'self' });
  mum.traffic.length = 0;
  await settle();
  expect(her.questions()).toMatchObject([{ reason: 'forbidden' }]);
  expect(mum.eventIds()).toEqual([]);
  const changes = await mum.account.get(`/spaces/${id}/changes`);
  expect(mum.heard() + changes.bytes + JSON.stringify(mum.image())).not.toMatch(/outing|tryst/);
});

test('a change stirs only those who can see it: no notice, no new seq and no new revision', async () => {
  const { him, her, mum, settle } = await aFamily(server);
  const token = await him.makeLink();
  await settle();
  const before = { link: await linkData(token), seq: mum.space().seq };
  const [hers, mums] = await Promise.all(
    [her, mum].map(({ account }) => listen(server.url, { token: account.token }))
  );
  await him.add('tryst', 'couple');
  await settle();
  expect({ link: await linkData(token), seq: mum.space().seq }).toEqual(before);

  await him.add('visit', 'family');
  await him.sync();
  const notice = { type: 'space' };
  await eventually(() => hers.messages.slice(1)).toEqual([notice, notice]);
  await eventually(() => mums.messages.slice(1)).toEqual([notice]);
  for (const { socket } of [hers, mums]) socket.close();
});

test('a new event starts with the last choice for its type, on any of the author’s devices', async () => {
  const { him, her, mum, id, settle } = await aFamily(server);
  const usual = (phone) =>
    ['visit', 'leave', 'custom'].map((type) => usualAudience(phone.space(), type));
  expect(usual(mum)).toEqual(['self', 'self', 'self']);
  await mum.save(meetingsShared(id));
  expect(usual(mum)).toEqual(['family', 'family', 'self']);

  await him.add('visit', 'self');
  await settle();
  const desktop = await phoneOf(server, him.account);
  await desktop.sync();
  expect(usual(desktop)).toEqual(['self', 'couple', 'couple']);
  expect(usual(her)).toEqual(['couple', 'couple', 'couple']);
});

test('the anniversary, her birthday, grants and draws are the couple’s', async () => {
  const { him, her, mum, settle } = await aFamily(server);
  const soldierId = him.soldier().id;
  await her.editSoldier({ anniversary: '2023-02-14', partnerBirthday: '2004-11-02' });
  await him.save(
    grantSaved({ id: 'prize', soldierId, kind: 'reward', days: 3, title: '' }),
    grantSaved({ id: usualGrantId(soldierId), soldierId, kind: 'regular', days: 20, title: '' })
  );
  await mum.add('trip', 'family', { type: 'leave', end: '2025-05-12' });
  await settle();
  await him.edit('trip', { draws: { reward: 3 } });
  await settle();
  await mum.edit('trip', { start: '2025-05-11', end: '2025-05-13' });
  await settle();

  expect(him.soldier()).toMatchObject({ anniversary: '2023-02-14', partnerBirthday: '2004-11-02' });
  expect(
    her
      .state()
      .leave.map((grant) => grant.id)
      .sort()
  ).toEqual(['prize', usualGrantId(her.soldier().id)]);
  expect(her.event('trip')).toMatchObject({ start: '2025-05-11', draws: { reward: 3 } });
  expect(mum.questions()).toEqual([]);
  expect(mum.heard()).not.toMatch(/2023-02-14|2004-11-02|grant:|reward/);
});

test('memos, savings, nickname and version reach that member’s own devices, and no one else', async () => {
  const { him, her, mum, settle } = await aFamily(server);
  await him.add('visit', 'family', { memo: 'his-memo' });
  await settle();
  await mum.edit('visit', { memo: 'mums-memo' });
  await mum.editSoldier({ nickname: '우리강아지', version: 'soldier' });
  await mum.save(savingsChosen({ soldierId: mum.soldier().id, deposit: 123_000 }));
  await settle();
  const next = await phoneOf(server, mum.account);
  await next.sync();
  expect(next.event('visit').memo).toBe('mums-memo');
  expect(next.soldier()).toMatchObject({ nickname: '우리강아지', version: 'soldier' });
  expect(next.state().savings).toMatchObject([{ deposit: 123_000 }]);
  expect(him.event('visit').memo).toBe('his-memo');
  expect(him.heard() + her.heard()).not.toMatch(/mums-memo|우리강아지|deposit/);
  expect(her.heard() + mum.heard()).not.toContain('his-memo');
});

test('nothing leaves before a space is started, and calls, periods and pins never do', async () => {
  const her = await newPhone(server);
  await her.save(
    slicesReplaced({
      ...withSoldier(),
      calls: [
        {
          id: 'c',
          soldierId: 'a',
          at: '2025-05-01T10:00',
          durationSec: 60,
          memo: 'whisper',
        },
      ],
      cycle: { ...her.state().cycle, entries: [{ id: 'p', start: '2025-04-17' }] },
      places: { ...her.state().places, units: [{ soldierId: 'a', lat: 38.123, lng: 127.456 }] },
    })
  );
  const sent = () => her.traffic.map((call) => call.sent).join();
  await her.sync();
  expect(sent()).not.toContain('2024-03-04');
  await her.start('partner');
  expect(sent()).toContain('2024-03-04');
  expect(sent()).not.toMatch(/whisper|2025-04-17|38\.123/);
});
