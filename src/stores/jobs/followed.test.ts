import { expect, test } from 'vitest';

import { fakeDevice } from '../../../test/fakes/device';
import { fakeNetwork, refused } from '../../../test/fakes/network';
import { aCountdown, LEAVE } from '../../../test/helpers/family';
import { withSoldier } from '../../../test/helpers/soldiers';
import { slicesReplaced } from '../storage/status';
import { createAppStore } from '../store';
import { refreshFollowed } from './followed';

const RECEIVED = { ...LEAVE, id: `a/${LEAVE.id}`, soldierId: 'a' };
const OWN = { ...LEAVE, id: 'own', soldierId: 'a', memo: '터미널 2번 출구' };

/** Two devices followed one link, one took the soldier over, and their records were joined. */
async function restored(answer, endedTokens = [], memo = undefined) {
  const device = fakeDevice({ network: fakeNetwork({ 'GET /family/token': answer }) });
  const store = createAppStore(device);
  await store.keeper.save([
    slicesReplaced({
      ...withSoldier({ followedToken: 'token', nickname: '자기', anniversary: '2023-02-14' }),
      events: [OWN, { ...RECEIVED, memo }],
      family: { publication: null, endedTokens },
    }),
  ]);
  await refreshFollowed(store, device);
  const { events } = store.getState();
  await refreshFollowed(store, device);
  expect(store.getState().events).toBe(events);
  expect(store.getState().soldiers.list).toMatchObject([
    { nickname: '자기', anniversary: '2023-02-14' },
  ]);
  return { events, calls: device.network.sent('GET /family/token').length };
}

test('a link replaces its own events, and never one that the user wrote', async () => {
  const countdown = aCountdown({}, [{ ...LEAVE, title: '말년 휴가' }]);
  const { events } = await restored({ countdown });
  expect(events).toEqual([OWN, { ...RECEIVED, title: '말년 휴가' }]);
  expect(await restored(refused('notFound'))).toEqual({ events: [OWN], calls: 1 });
});

test('events that a restore brought back from an ended link go again', async () => {
  expect(await restored(refused('notFound'), ['token'])).toEqual({ events: [OWN], calls: 1 });
});

test('a follower’s memo stays on its event, and on its day once the event has gone', async () => {
  const kept = await restored({ countdown: aCountdown({}, [{ ...LEAVE, title: '' }]) }, [], '갈비');
  expect(kept.events[1]).toEqual({ ...RECEIVED, title: '', memo: '갈비' });
  const ended = await restored(refused('notFound'), [], '갈비');
  expect(ended.events[1]).toMatchObject({
    type: 'custom',
    start: LEAVE.start,
    title: '',
    memo: '갈비',
  });
});
