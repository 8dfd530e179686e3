/** From a database and devices as release 1.0 left them: live links, a follower and linked pairs. */
import { randomUUID } from 'node:crypto';

import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { beforeAll, expect, test } from 'vitest';

import { usualAudience } from '@/lib/spaces/habits';
import { refreshFollowed } from '@/stores/jobs/followed';
import { spaceMatched } from '@/stores/spaces/match';

import { aCountdown, LEAVE, readCalendar } from '../../test/helpers/family';
import { withSoldier } from '../../test/helpers/soldiers';
import { testServer } from '../../test/server/harness';
import { phoneOf, syncAll } from '../../test/server/spaces';
import { migrate } from '../db/migrate';

const server = testServer();

const WRITERS = ['live', 'behind', 'deleted', 'replaced'];
const PAIRS = [
  ['him', 'her'],
  ['son', 'mum'],
];
const people = Object.fromEntries(
  [...WRITERS, ...PAIRS.flat()].map((name) => [
    name,
    {
      uid: randomUUID(),
      email: `${name}@example.com`,
      writerId: randomUUID(),
      token: name.padEnd(22, '0'),
    },
  ])
);
const COUNTDOWN = aCountdown({ nickname: '김민준' });

beforeAll(async () => {
  const databaseUrl = server.database.url;
  const db = new Client(databaseUrl);
  await db.connect();
  await db.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  // Release 1.0 had eleven migrations, the last being 0020.
  await runner({
    databaseUrl,
    dir: 'db/migrations',
    migrationsTable: 'migrations',
    direction: 'up',
    count: 11,
    log() {},
  });
  for (const { uid, email } of Object.values(people)) {
    await db.query(`INSERT INTO users (id, email, display_name) VALUES ($1, $2, '마중3532')`, [
      uid,
      email,
    ]);
  }
  for (const { uid, token, writerId } of WRITERS.map((name) => people[name])) {
    await db.query('INSERT INTO family_links VALUES ($1, $2, $3, $4, 7, now())', [
      uid,
      token,
      writerId,
      COUNTDOWN,
    ]);
  }
  for (const pair of PAIRS) {
    await db.query(
      'INSERT INTO partners VALUES ($1, $2), ($2, $1)',
      pair.map((name) => people[name].uid)
    );
  }
  await db.end();
  await migrate(databaseUrl);
});

const EVENTS = [
  { ...LEAVE, soldierId: 'a', memo: 'gate-two', draws: { reward: 5 } },
  { id: 'unpicked', soldierId: 'a', type: 'daypass', start: '2025-06-07', title: '둘이서' },
];

async function oldPhone(name, slices = {}, publication?) {
  const { uid, email, writerId } = people[name];
  const picks = { [LEAVE.id]: true, unpicked: false };
  const choice = { uid, writerId, soldierId: 'a', name: '김민준', picks, newMeetings: true };
  const state = {
    ...withSoldier({ nickname: '울애기', birthday: '2004-05-08', anniversary: '2023-02-14' }),
    events: EVENTS,
    family: { publication: publication ? { ...choice, ...publication } : null, endedTokens: [] },
    ...slices,
  };
  const entries = Object.entries(state).map(([slice, data]) => [
    `majung:${slice}`,
    JSON.stringify({ version: 1, data }),
  ]);
  return phoneOf(server, await server.member({ email }), Object.fromEntries(entries));
}

const linkOf = (name) => server.guest.get(`/family/${people[name].token}`);
const sentBy = (phone) => phone.traffic.map(({ sent }) => sent).join();
const PRIVATE = /울애기|2004-05-08|2023-02-14|gate-two|reward|unpicked/;

test('a link serves on, its follower follows on, and the server gets no more until its owner agrees', async () => {
  const { token } = people.live;
  const uids = async () =>
    readCalendar((await server.guest.get(`/f/${token}/calendar.ics`)).body).map(({ uid }) => uid);
  const leaveUid = `${LEAVE.id}@${server.parts.hash(token).toString('hex', 0, 8)}.majung`;
  expect((await linkOf('live')).body).toMatchObject({ countdown: COUNTDOWN, revision: 7 });
  expect(await uids()).toContain(leaveUid);

  const owner = await oldPhone('live', {}, {});
  await owner.sync();
  expect(owner.state().events).toMatchObject([
    { ...EVENTS[0], audience: 'family' },
    { ...EVENTS[1], audience: 'self' },
  ]);
  expect(usualAudience(owner.space(), 'visit')).toBe('family');
  await owner.edit(LEAVE.id, { title: '부산', memo: 'gate-two!' });
  await owner.edit('unpicked', { title: '영화' });
  await owner.sync();
  expect(sentBy(owner)).not.toMatch(PRIVATE);
  expect((await owner.invite(owner.space().id, 'family')).error.code).toBe('forbidden');

  const follower = await oldPhone('mum', {
    ...withSoldier({ followedToken: token }),
    events: [{ ...LEAVE, id: `a/${LEAVE.id}`, soldierId: 'a' }],
  });
  await follower.add('own');
  await refreshFollowed(follower.store, follower.device);
  expect(follower.state().events).toMatchObject([{ title: '부산' }, { id: 'own' }]);

  await owner.start('partner');
  const desktop = await phoneOf(server, owner.account);
  await desktop.sync();
  expect(desktop.soldier()).toMatchObject({
    nickname: '울애기',
    birthday: '2004-05-08',
    anniversary: '2023-02-14',
  });
  expect(desktop.event(LEAVE.id)).toMatchObject({ memo: 'gate-two!', draws: { reward: 5 } });
  expect(desktop.event('unpicked').audience).toBe('self');
  expect(owner.space().outbox).toEqual([]);
  expect((await linkOf('live')).body.countdown).toEqual({
    ...COUNTDOWN,
    events: [{ ...LEAVE, title: '부산' }],
  });
  expect(await uids()).toContain(leaveUid);
});

test('what the old app had saved and not yet sent goes out: an edit, or the deletion of its soldier', async () => {
  await (await oldPhone('behind', { events: [{ ...EVENTS[0], end: '2025-06-05' }] }, {})).sync();
  expect((await linkOf('behind')).body.countdown.events).toEqual([{ ...LEAVE, end: '2025-06-05' }]);
  await (await oldPhone('behind', {}, {})).sync();
  expect((await linkOf('behind')).body.countdown.events).toEqual([{ ...LEAVE, end: '2025-06-05' }]);

  await (await oldPhone('deleted', {}, { soldierId: null })).sync();
  expect((await linkOf('deleted')).status).toBe(404);
});

test('a device that was no longer the writer keeps one soldier, and changes nothing on the link', async () => {
  const phone = await oldPhone('replaced', {}, { writerId: randomUUID() });
  await phone.sync();
  await phone.save(spaceMatched(phone.arrival().id, { soldierId: 'a' }));
  await phone.sync();
  expect(phone.state().soldiers.list).toHaveLength(1);
  expect(phone.state().events).toMatchObject(EVENTS);
  expect(sentBy(phone)).not.toMatch(PRIVATE);
  expect((await linkOf('replaced')).body).toMatchObject({ countdown: COUNTDOWN, revision: 7 });
});

test.each([
  ['him', 'her', 'partner', 'stay linked'],
  ['son', 'mum', 'family', 'free the partner’s place'],
])(
  'linked accounts (%s, %s) share nothing until both accept, and as %s they %s',
  async (first, second, role) => {
    const [one, other] = [await oldPhone(first), await oldPhone(second, { events: [] })];
    const partnerUid = async () => (await one.account.get('/me')).body.partnerUid;
    await syncAll(one, other);
    expect(sentBy(one)).not.toContain('2024-03-04');
    await one.start('soldier', { audiences: { [LEAVE.id]: 'family' } });
    const { code } = (await one.invite(one.space().id, role, true)).data;
    await other.sync();
    expect(other.state().spaces).toMatchObject({ list: [], offer: { code, role } });
    expect(await partnerUid()).toBe(other.uid);
    expect((await (await server.member()).post(`/invitations/${code}/accept`)).code).toBe(
      'unknownInvitation'
    );

    await other.accept(code);
    await other.save(spaceMatched(other.arrival().id, { soldierId: 'a' }));
    expect(other.eventIds()).toEqual([LEAVE.id]);
    expect(await partnerUid()).toBe(role === 'partner' ? other.uid : null);
  }
);
