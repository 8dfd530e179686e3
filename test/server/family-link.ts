import { randomUUID } from 'node:crypto';

import type { Account } from './client';

/** Starts a space that holds a countdown, and makes its family link. */
export async function publishCountdown(owner: Account, { soldier, events }) {
  const id = randomUUID();
  const { nickname: name, ...terms } = soldier;
  const records = [
    ['soldier', { ...terms, name }],
    ...events.map(({ id: eventId, ...event }) => [
      `event:${eventId}`,
      { ...event, audience: 'family' },
    ]),
  ];
  const changes = records.map(([key, to]) => ({ id: randomUUID(), key, from: null, to, seen: 0 }));
  const sync = (spaces) => owner.post('/sync', { uid: owner.uid, spaces });
  await sync([{ id, seq: 0, startAs: 'soldier', changes }]);
  await owner.put(`/spaces/${id}/link`);
  return (await sync([])).body.updates.find((update) => update.id === id);
}
