import { expect, test } from 'vitest';

import { countdownSchema } from '@/lib/api/family';
import { shareCountdown } from '@/lib/family/share';

import { fakeDevice } from '../../../test/fakes/device';
import { fakeNetwork, refused } from '../../../test/fakes/network';
import { aCountdown, LEAVE } from '../../../test/helpers/family';
import { aSoldier, withSoldier } from '../../../test/helpers/soldiers';
import { slicesReplaced } from '../storage/status';
import { createAppStore } from '../store';
import { refreshFollowed } from './followed';

const RECEIVED = { ...LEAVE, id: `a/${LEAVE.id}`, soldierId: 'a' };
const OWN = { ...LEAVE, id: 'own', soldierId: 'a', memo: '터미널 2번 출구' };

/** Two devices followed one link, one took the soldier over, and their records were joined. */
async function restored(answer, endedTokens = []) {
  const device = fakeDevice({ network: fakeNetwork({ 'GET /family/token': answer }) });
  const store = createAppStore(device);
  await store.keeper.save([
    slicesReplaced({
      ...withSoldier({ followedToken: 'token' }),
      events: [OWN, RECEIVED],
      family: { publication: null, endedTokens },
    }),
  ]);
  await refreshFollowed(store, device);
  const { events } = store.getState();
  await refreshFollowed(store, device);
  expect(store.getState().events).toBe(events);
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

test('an event that came through a link can be shared on another', () => {
  const choice = { name: '', picks: {}, newMeetings: true };
  const shared = shareCountdown(aSoldier(), [RECEIVED], choice, '2025-05-06');
  expect(countdownSchema.parse(shared).events).toEqual([LEAVE]);
});
