/** Phones that run the app's own store and sync against a real server. */
import { questionsOf } from '@/lib/spaces/outbox';
import { accountRead } from '@/stores/slices/account';
import { eventRemoved, eventSaved } from '@/stores/slices/events';
import { selectActiveSoldier, soldierSaved } from '@/stores/slices/soldiers';
import { selectOwnSpaces, selectSpaceOf } from '@/stores/slices/spaces';
import { spaceCalls } from '@/stores/spaces/calls';
import { questionAnswered } from '@/stores/spaces/record-edits';
import { spaceStarted } from '@/stores/spaces/start';
import { createAppStore } from '@/stores/store';

import { fakeDevice } from '../fakes/device';
import { fakeStorage } from '../fakes/storage';
import { aSoldier } from '../helpers/soldiers';
import { apiClient } from './client';

/** `entries` is what its storage starts with, such as another phone's `image()`. */
export async function phoneOf(server, account, entries = {}) {
  const device = fakeDevice({ storage: fakeStorage(entries) });
  const store = createAppStore(device);
  const traffic = [];
  let losing: RegExp | undefined;
  device.network.send = async ({ method, url, params = {}, data, headers }) => {
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
    const sent = data instanceof ArrayBuffer ? Buffer.from(data) : data;
    const { status, body } = await apiClient(server.url).call(
      method,
      `${url}?${query}`,
      sent,
      headers
    );
    traffic.push({ url, sent: JSON.stringify(data), status, reply: body });
    if (losing?.test(url)) return { problem: 'timeout' };
    return { status, data: body };
  };

  const phone = {
    ...spaceCalls(store, device),
    account,
    uid: account.uid,
    device,
    store,
    traffic,
    state: store.getState,
    heard: () => JSON.stringify(traffic.map(({ reply }) => reply)),
    image: () => Object.fromEntries(device.storage.entries),
    soldier: () => selectActiveSoldier(store.getState()),
    space: () => selectSpaceOf(store.getState(), phone.soldier()?.id),
    arrival: () => selectOwnSpaces(store.getState()).find(({ soldierId }) => !soldierId),
    event: (id) => store.getState().events.find((event) => event.id === id),
    eventIds: () =>
      store
        .getState()
        .events.map(({ id }) => id)
        .sort(),
    questions: () => questionsOf(phone.space()),

    async save(...changes) {
      const { problem } = await store.keeper.save(changes);
      if (problem) throw new Error(`Not saved: ${problem}`);
    },
    add: (id, audience, own = {}) =>
      phone.save(
        eventSaved({
          id,
          soldierId: phone.soldier().id,
          type: 'visit',
          start: '2025-05-10',
          title: `title-${id}`,
          audience,
          ...own,
        })
      ),
    edit: (id, fields) => phone.save(eventSaved({ ...phone.event(id), ...fields })),
    delete: (id) => phone.save(eventRemoved(id)),
    editSoldier: (fields) => phone.save(soldierSaved({ ...phone.soldier(), ...fields })),
    answer: (choice) =>
      phone.save(questionAnswered(phone.space().id, phone.questions()[0].id, choice)),

    async signIn(as) {
      await device.session.write(as.token);
      await phone.save(accountRead((await as.get('/me')).body));
    },
    async losingReply(to: RegExp, call) {
      losing = to;
      await call();
      losing = undefined;
    },
    syncLosingReply: () => phone.losingReply(/sync/, phone.sync),
    async start(role, choices = {}) {
      if (!phone.soldier()) await phone.save(soldierSaved(aSoldier()));
      await phone.save(
        spaceStarted({ soldierId: phone.soldier().id, role, name: '김민준', ...choices })
      );
      await phone.sync();
    },
    /** Invites another phone's account, and confirms it where that is needed. */
    async bringIn(other, role) {
      const { id } = phone.space();
      const { code } = succeeded(await phone.invite(id, role));
      if (!succeeded(await other.accept(code)).admitted)
        succeeded(await phone.admit(id, other.uid));
      await syncAll(phone, other);
    },
    async makeLink() {
      succeeded(await phone.openLink(phone.space().id));
      return phone.space().link.token;
    },
  };
  await phone.signIn(account);
  return phone;
}

function succeeded({ data, error }) {
  if (error) throw new Error(`Refused: ${JSON.stringify(error)}`);
  return data;
}

export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) succeeded(await phone.sync());
}

export const newPhone = async (server, displayName = 'Member') =>
  phoneOf(server, await server.member({ displayName }));

/** He owns a space with his linked partner and his mother in it. */
export async function aFamily(server) {
  const [him, her, mum] = await Promise.all(
    ['민준', '서연', '엄마'].map((name) => newPhone(server, name))
  );
  await him.start('soldier');
  await him.bringIn(her, 'partner');
  await him.bringIn(mum, 'family');
  await her.sync();
  return { him, her, mum, id: him.space().id, settle: () => syncAll(him, her, mum) };
}

const DUMPED = [
  'spaces',
  ...[
    'members',
    'departures',
    'records',
    'steps',
    'receipts',
    'changes',
    'invitations',
    'requests',
  ].map((name) => `space_${name}`),
  'partners',
  'unlinks',
];

/** Takes a dump of every space and partner link, and gives the function that restores it. */
export async function dumpSpaces({ db }) {
  const dump = {};
  for (const table of DUMPED) {
    dump[table] = (await db.one(`SELECT json_agg(t)::text AS rows FROM ${table} t`)).rows;
  }
  return () =>
    db.transaction(async (tx) => {
      for (const table of DUMPED.toReversed()) await tx.run(`DELETE FROM ${table}`);
      for (const table of DUMPED) {
        await tx.run(
          `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
          [dump[table]]
        );
      }
    });
}
