import { expect, test, vi } from 'vitest';

import { fakeDevice } from '../../../test/fakes/device';
import { aPage, signedIn } from '../../../test/helpers/online';
import { raiseNewNotice } from './notice-alerts';

test('the background check raises an unread reply once, without its text', async () => {
  const notice = {
    id: '4',
    kind: 'reply',
    postId: '7',
    commentId: '9',
    text: 'A secret',
    read: false,
  };
  const device = fakeDevice(signedIn({ 'GET /notices': aPage([notice]) }).device);
  const show = vi.spyOn(device.notifications, 'show');
  await raiseNewNotice(device, 'en');
  await raiseNewNotice(device, 'en');
  expect(show.mock.calls).toMatchObject([
    [{ id: 'comments' }, { opens: { path: '/post/7?comment=9' } }],
  ]);
  expect(JSON.stringify(show.mock.calls)).not.toContain('A secret');
});
