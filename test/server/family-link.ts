import { randomUUID } from 'node:crypto';

import type { Account } from './client';

/** What a sync sends to start a space that holds a countdown. */
export function startOf({ soldier: { nickname: name, ...terms }, events }) {
  const records = [
    ['soldier', { ...terms, name }],
    ...events.map(({ id, ...event }) => [`event:${id}`, { ...event, audience: 'family' }]),
  ];
  const changes = records.map(([key, to]) => ({ id: randomUUID(), key, from: null, to, seen: 0 }));
  return { id: randomUUID(), seq: 0, startAs: 'soldier', changes };
}

/** Starts that space and makes its family link. Gives the space as its owner sees it. */
export async function publishCountdown(owner: Account, countdown) {
  const start = startOf(countdown);
  const sync = (spaces) => owner.post('/sync', { uid: owner.uid, spaces });
  await sync([start]);
  await owner.put(`/spaces/${start.id}/link`);
  return (await sync([])).body.updates.find(({ id }) => id === start.id);
}
