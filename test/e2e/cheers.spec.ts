/** Linking and cheers, against the real server, database and mail. */
import { openSignedIn } from './account';
import { expect, field, openApp, press, test } from './app';
import { askForCode, button, REAL_CLOCK, shown } from './online';
import { createAccount, freshEmail } from './server-helpers';

test('check 9: two people link by code, and a cheer arrives as a push and waits unread', async ({
  page: hers,
  browser,
}) => {
  const soldier = await createAccount({ displayName: 'Minjun' });
  const hisBrowser = await browser.newContext({ permissions: ['notifications'] });
  const his = await hisBrowser.newPage();
  const notified = [];
  await his.exposeFunction('notified', (text) => notified.push(text));
  await his.addInitScript(`window.Notification = class extends Notification {
    constructor(title, options) { super(title, options); notified(title + ': ' + options.body); }
  }`);
  const sockets = [];
  await his.routeWebSocket(/\/push$/, (socket) =>
    socket.connectToServer().onMessage((message) => {
      socket.send(message);
      if (String(message).includes('ready')) sockets.push(socket);
    })
  );
  await openSignedIn(his, soldier, '/account', REAL_CLOCK);

  await test.step('she signs in by mail and takes a name', async () => {
    await openApp(hers, '/account', REAL_CLOCK);
    const code = await askForCode(hers, freshEmail());
    await field(hers, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');
    await expect(shown(hers, /wrong or has expired/)).toBeVisible();
    await field(hers, 'Six-digit code').fill(code);
    await field(hers, 'Name').fill('Seoyeon');
    await press(hers, 'Continue');
  });

  await test.step('she enters his code, and he confirms', async () => {
    await field(hers, 'Their code').fill(await his.getByTestId('link-code').innerText());
    await press(hers, 'Ask to link');
    await expect(shown(his, 'Seoyeon asks to link with you')).toBeVisible();
    await press(his, 'Accept');
    await shown(hers, /^Linked with Minjun/).click();
    await press(his, 'Back');
  });

  await test.step('his connection is cut, and comes back by itself', async () => {
    await sockets.splice(0).at(-1).close();
    await expect.poll(() => sockets.length).toBe(1);
  });

  await press(hers, 'Eat well', 'radio');
  await field(hers, 'A quick cheer').fill('Two more sleeps');
  await press(hers, 'Send');
  await expect.poll(() => notified).toEqual(['Seoyeon sent you a cheer: Two more sleeps']);
  await press(his, 'Read your new cheer');
  await expect(his.getByTestId('cheer')).toHaveText(/Two more sleeps.*Seoyeon.*Unread/);

  await press(his, 'Back');
  await expect(button(his, 'Send a cheer')).toBeVisible();
  expect((await soldier.get('/cheers')).body.unread).toBe(0);
  await hisBrowser.close();
});
