/** Four phones of three people do seeded random things, on the app's sync code and the real server. */
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { plusDays } from '@/lib/dates/day';
import { refreshSpaceRows } from '@/stores/jobs/space-sync';

import { testServer } from '../../test/server/harness';
import { aFamily, dumpSpaces, phoneOf, syncAll } from '../../test/server/spaces';

const server = testServer();

const WEIGHTS = {
  add: 3,
  retitle: 6,
  move: 4,
  delete: 2,
  audience: 3,
  answer: 3,
  sync: 10,
  loseReply: 3,
  network: 1,
  keepImage: 1,
  restoreImage: 1,
  restoreBackup: 1,
  dump: 1,
  restoreDump: 1,
};
const step = fc.record({
  act: fc.oneof(
    ...Object.entries(WEIGHTS).map(([act, weight]) => ({ arbitrary: fc.constant(act), weight }))
  ),
  who: fc.nat(3),
  which: fc.nat(59),
});

async function play(steps) {
  const { him, her, mum, id, settle } = await aFamily(server);
  await him.add('first', 'family');
  await settle();
  const phones = [him, await phoneOf(server, him.account, him.image()), her, mum];
  const pasts = phones.map((phone) => ({ image: phone.image(), state: phone.state() }));
  let restoreDump = await dumpSpaces(server);
  /** Edits that have been neither stored by the server nor put to their author as a question. */
  let owed = [];
  const chosen = new Map([['first', new Set(['family'])]]);

  const maySee = ({ uid }, { audience, authorUid }) =>
    authorUid === uid || audience === 'family' || (audience === 'couple' && uid !== mum.uid);
  const stored = () =>
    server.db.rows(
      `SELECT substr(key, 7) AS id, content, deleted FROM space_records
       WHERE space_id = $1 AND key LIKE 'event:%'`,
      [id]
    );
  const liveFor = (phone, rows) => rows.filter((row) => !row.deleted && maySee(phone, row.content));
  const holds = ({ field, value }, content) => (field ? content?.[field] === value : !content);

  function watch(phone) {
    const { send } = phone.device.network;
    phone.device.network.send = async (request) => {
      const answer = await send(request);
      const rows = await stored();
      const { status, reply } = phone.traffic.at(-1);
      if (status !== 200) problems.push(reply);
      for (const { id: eventId, content } of rows) {
        const isNamed = JSON.stringify(reply).includes(`:${eventId}"`);
        if (isNamed && !maySee(phone, content)) problems.push(`${eventId} leaked`);
        if (content.audience === 'family' && !chosen.get(eventId)?.has('family'))
          problems.push(`${eventId} widened`);
      }
      const live = liveFor(phone, rows);
      owed = owed.filter(
        (edit) =>
          edit.phone !== phone || !holds(edit, live.find((row) => row.id === edit.id)?.content)
      );
      return answer;
    };
    phone.store.subscribe(() => {
      const asked = (edit) =>
        phone.questions().some(({ key, mine }) => key === `event:${edit.id}` && holds(edit, mine));
      owed = owed.filter((edit) => edit.phone !== phone || !asked(edit));
    });
  }
  const problems = [];
  phones.forEach(watch);

  for (const [n, { act, who, which }] of steps.entries()) {
    const phone = phones[who];
    const isOwn = ({ authorUid = phone.uid }) => authorUid === phone.uid;
    const inReach = phone
      .state()
      .events.filter((each) => isOwn(each) || (who < 3 && act !== 'audience'));
    const event = inReach.toSorted((a, b) => a.title.localeCompare(b.title))[
      which % inReach.length
    ];
    const audience = ['self', 'family', who < 3 ? 'couple' : 'family'][which % 3];
    const choose = (eventId) => chosen.set(eventId, new Set(chosen.get(eventId)).add(audience));
    // A later edit on the same phone takes the place of an earlier one.
    function owe(eventId, field?, value?) {
      owed = owed.filter(
        (edit) => edit.phone !== phone || edit.id !== eventId || (field && edit.field !== field)
      );
      owed.push({ phone, n, id: eventId, field, value });
    }
    function change(field, value) {
      owe(event.id, field, value);
      return phone.edit(event.id, { [field]: value });
    }

    await {
      add() {
        choose(`e${n}`);
        owe(`e${n}`, 'title', `title-e${n}`);
        return phone.add(`e${n}`, audience);
      },
      retitle: () => event && change('title', `title-${n}`),
      move: () => event && change('start', plusDays('2025-06-01', n)),
      audience: () =>
        event && audience !== event.audience && choose(event.id) && change('audience', audience),
      async delete() {
        if (!event) return;
        owe(event.id);
        await phone.delete(event.id);
      },
      answer() {
        const [question] = phone.questions();
        if (which % 2)
          owed = owed.filter(
            (edit) => edit.phone !== phone || question?.key !== `event:${edit.id}`
          );
        return question && phone.answer(which % 2 ? 'mine' : 'theirs');
      },
      sync: phone.sync,
      loseReply: phone.syncLosingReply,
      network: () => phone.device.network.setOnline(!phone.device.network.isOnline()),
      keepImage: () => (pasts[who] = { image: phone.image(), state: phone.state() }),
      async restoreImage() {
        owed = owed.filter((edit) => edit.phone !== phone);
        watch((phones[who] = await phoneOf(server, phone.account, pasts[who].image)));
      },
      async restoreBackup() {
        await phone.store.keeper.restore(() => ({ events: pasts[who].state.events }));
        await refreshSpaceRows(phone.store);
      },
      dump: async () => (restoreDump = await dumpSpaces(server)),
      restoreDump: () => restoreDump(),
    }[act]();
  }

  for (const phone of phones) phone.device.network.setOnline(true);
  await syncAll(...phones);
  expect(problems).toEqual([]);
  expect(owed.map(({ n }) => n)).toEqual([]);
  const rows = await stored();
  for (const phone of phones) {
    const soldierId = phone.soldier().id;
    const expected = liveFor(phone, rows).map((row) => ({ ...row.content, id: row.id, soldierId }));
    expect(new Set(phone.state().events)).toEqual(new Set(expected));
  }
}

test('phones converge, every edit is applied or asked about, and no reply holds a hidden record', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 80, maxLength: 80 }), play), {
    seed: 20270108,
    numRuns: 8,
    endOnFailure: true,
  }));
