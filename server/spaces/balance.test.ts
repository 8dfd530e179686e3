/** A parent who keeps a space alone has a balance of her own, and never any part of the couple's. */
import { expect, test } from 'vitest';

import { usualGrantId } from '@/lib/leave/usual';
import { grantSaved } from '@/stores/slices/leave';

import { testServer } from '../../test/server/harness';
import { newPhone, syncAll } from '../../test/server/spaces';

const server = testServer();
const LEAVE = { type: 'leave', end: '2025-05-12' };
const COUPLES = /reward|prize/;

/** She started the space with two leaves. His partner joined, and charged one of them to a grant. */
async function chargedByPartner() {
  const [him, her, mum] = await Promise.all([1, 2, 3].map(() => newPhone(server)));
  await mum.start('family');
  await mum.add('first', 'family', { ...LEAVE, draws: { comfort: 3 } });
  await mum.add('trip', 'family', LEAVE);
  await mum.save(grantSaved({ id: 'own', soldierId: 'a', kind: 'comfort', days: 3, title: '' }));
  await mum.bringIn(her, 'partner');
  const soldierId = her.soldier().id;
  await her.save(
    grantSaved({ id: 'prize', soldierId, kind: 'reward', days: 3, title: '' }),
    grantSaved({ id: usualGrantId(soldierId), soldierId, kind: 'regular', days: 9, title: 'prize' })
  );
  await her.edit('trip', { draws: { reward: 3 } });
  await syncAll(her, mum);
  const { id } = mum.space();
  const heardByMum = async () =>
    mum.heard() + (await mum.account.get(`/spaces/${id}/changes`)).bytes;
  return { him, her, mum, id, heardByMum };
}

test('making her own event private does not uncover what the couple charged it to', async () => {
  const { mum, heardByMum } = await chargedByPartner();
  await mum.edit('trip', { audience: 'self' });
  await mum.sync();
  expect(mum.space().records['event:trip']).toMatchObject({ audience: 'self' });
  expect(await heardByMum()).not.toMatch(COUPLES);
});

test('once the couple has gone, she has back what she typed and nothing of theirs', async () => {
  const { him, her, mum, id, heardByMum } = await chargedByPartner();
  await mum.bringIn(him, 'soldier');
  for (const leaver of [her, him]) await leaver.remove(id, leaver.uid);
  await mum.sync();
  expect(mum.event('first').draws).toEqual({ comfort: 3 });
  expect(mum.state().leave).toMatchObject([{ id: 'own' }]);
  expect(await heardByMum()).not.toMatch(COUPLES);
});
