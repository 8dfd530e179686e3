import { aCall } from '../helpers/backups';
import { withSoldier } from '../helpers/soldiers';
import { openSignedIn } from './account';
import { expect, field, goTo, openApp, press, storedText } from './app';
import { createAccount, freshEmail } from './server-helpers';
import {
  addVisit,
  aSharedSoldier,
  bringIn,
  enterMailedCode,
  HOME_LEAVE,
  inDays,
  openTab,
  openTimelines,
  retitle,
  rows,
  SERVICE,
  test,
} from './together';

const everythingIn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
const stored = async (page, slice) => JSON.parse(await storedText(page, slice)).data;
const SURPRISE = { id: 's', soldierId: 'a', type: 'visit', title: 'Surprise', start: inDays(2) };

test('together: she invites him, he is matched to his own entry, and his mother joins', async ({
  page: her,
  newPage,
}) => {
  const hers = {
    ...withSoldier({ ...SERVICE, nickname: 'Darling' }),
    events: [{ ...HOME_LEAVE, soldierId: 'a', memo: 'Bring a cake' }, SURPRISE],
  };
  const account = await createAccount({ displayName: 'Seoyeon' });
  await openSignedIn(her, account, '/together', { saved: hers, now: null });
  await press(her, /^Invite Darling/);
  await expect(her.getByRole('heading', { name: 'What leaves this device' })).toBeVisible();
  await field(her, 'The name everyone sees').fill('Minjun');
  await press(her, /Home leave/, 'checkbox');
  await press(her, 'Create an invitation');
  const code = await her.getByTestId('invitation-code').innerText();

  const him = await newPage();
  const own = { enlistmentDate: SERVICE.enlistmentDate, nickname: 'Me', version: 'soldier' };
  const typed = { ...HOME_LEAVE, id: 'mine', soldierId: 'a', title: 'Out', memo: 'Bus at nine' };
  const his = { ...withSoldier(own), events: [typed], calls: [aCall()] };
  await openSignedIn(him, await createAccount({ displayName: 'Minjun' }), '/join', {
    saved: his,
    now: null,
  });
  await field(him, 'The link or code you were sent').fill(code.toLowerCase());
  await press(him, 'Join');
  await expect(him.getByText(/Your request is sent/)).toBeVisible();
  await expect(her.getByText('Minjun asks to join as the soldier').last()).toBeVisible();
  await press(her, 'Accept');

  await expect(him.getByTestId('comparison')).toContainText('Discharge date');
  await expect(him.getByRole('checkbox', { name: /Home leave.*Yours: Out/ })).toBeChecked();
  await press(him, 'Start sharing');
  await expect(him.getByTestId('total-days')).toHaveText('501');
  expect((await stored(him, 'soldiers')).list).toMatchObject([{ id: 'a', nickname: 'Me' }]);
  expect(await stored(him, 'events')).toMatchObject([{ title: 'Home leave', memo: 'Bus at nine' }]);
  expect(await stored(him, 'calls')).toEqual(his.calls);
  expect(await everythingIn(him)).not.toMatch(/Darling|cake|Surprise/);

  await goTo(him, '/invite?role=family');
  await press(him, 'Create an invitation');
  const link = new URL(await him.getByTestId('invitation-link').innerText());

  const mum = await newPage();
  await openApp(mum, link.pathname + link.search, { saved: {}, now: null });
  await mum.evaluate('window.taps = 1; addEventListener("click", () => taps++, true)');
  await expect(mum.getByText('Minjun invites you to share his dates')).toBeVisible();
  await press(mum, 'Join');
  await enterMailedCode(mum, freshEmail());
  await field(mum, 'Name').fill('Mum');
  await press(mum, 'Continue');
  await expect(mum.getByRole('heading', { name: 'Until Minjun is home' })).toBeVisible();
  expect(await mum.evaluate('taps')).toBeLessThanOrEqual(6);
  expect(await everythingIn(mum)).not.toMatch(/Home leave|Bus at nine|Surprise/);
  await expect(him.getByTestId('members')).toContainText(/Seoyeon.*Partner.*Owner.*Mum.*Family/);
});

test('together: an edit offline says so, and then reaches only its audience', async ({
  newPage,
}) => {
  const space = await aSharedSoldier();
  const [him, her, mum] = await openTimelines(newPage, space.him, space.her, space.mum);
  await expect(rows(her, 'Home leave')).toContainText('Family too · Minjun');

  await her.context().setOffline(true);
  await addVisit(her, 'Picnic');
  await retitle(her, 'Home leave', 'Seaside');
  await expect(rows(her, 'Picnic')).toContainText(/Us two.*Not sent: offline/);
  await expect(rows(him, 'Home leave')).toBeVisible();

  await her.context().setOffline(false);
  await expect(rows(him, 'Picnic')).toContainText('Us two · Seoyeon');
  await expect(rows(mum, 'Seaside')).toBeVisible();
  await expect(rows(her, 'Not sent')).toHaveCount(0);
  expect(await everythingIn(mum)).not.toContain('Picnic');
});

test('together: a conflict shows both, and a change can be put back', async ({ newPage }) => {
  const space = await aSharedSoldier();
  const [him, her, mum] = await openTimelines(newPage, space.him, space.her, space.mum);
  await rows(her, 'Home leave').waitFor();
  await her.context().setOffline(true);
  await retitle(her, 'Home leave', 'Seaside');
  await retitle(him, 'Home leave', 'Mountains');
  await expect(rows(mum, 'Mountains')).toBeVisible();
  await her.context().setOffline(false);
  await expect(rows(her, 'Mountains')).toContainText('Needs your choice');

  await openTab(her, 'Home');
  await her.getByRole('alert').filter({ hasText: 'needs a look' }).getByRole('button').click();
  await expect(her.getByTestId('comparison')).toContainText(/Seaside.*Mountains/);
  await press(her, 'Use mine');
  await expect(rows(mum, 'Seaside')).toBeVisible();

  await goTo(him, '/changes');
  const change = him.getByTestId('change').first();
  await expect(change).toContainText(/Mountains → Seaside.*Seoyeon/);
  await change.getByRole('button').click();
  await expect(rows(mum, 'Mountains')).toBeVisible();
});

test('together: a new phone gets everything back, and signing out can take it off', async ({
  page: old,
  newPage,
}) => {
  const { her } = await aSharedSoldier();
  const saved = {
    ...withSoldier({ ...SERVICE, nickname: 'Darling', anniversary: '2023-01-01' }),
    events: [{ ...SURPRISE, memo: 'Bring a cake' }],
  };
  await openSignedIn(old, her, '/match', { saved, now: null });
  await press(old, 'Start sharing');

  const fresh = await newPage();
  await openApp(fresh, '/', { saved: {}, now: null });
  await press(fresh, 'I have an account');
  await enterMailedCode(fresh, her.email);
  await expect(fresh.getByRole('heading', { name: 'Waiting for Darling' })).toBeVisible();
  expect((await stored(fresh, 'soldiers')).list).toMatchObject([{ anniversary: '2023-01-01' }]);
  expect(await storedText(fresh, 'events')).toContain('Bring a cake');
  await openTab(fresh, 'Timeline');
  await expect(rows(fresh, 'Surprise')).toContainText('Only me');

  await fresh.context().setOffline(true);
  await retitle(fresh, 'Home leave', 'Seaside');
  await openTab(fresh, 'More');
  await press(fresh, /^Account/);
  await press(fresh, 'Sign out');
  await expect(fresh.getByText('Edits that have not reached your account: Seaside')).toBeVisible();
  await press(fresh, 'Take them off', 'radio');
  await press(fresh, 'Sign out');
  await expect.poll(() => everythingIn(fresh)).not.toMatch(/Darling|Seaside|cake/);
  expect(await storedText(old, 'events')).toContain('Home leave');
});

test('together: after a break-up, a new partner sees nothing of the couple before', async ({
  newPage,
}) => {
  const space = await aSharedSoldier();
  const [him, her] = await openTimelines(newPage, space.him, space.her);
  await addVisit(her, 'Picnic');
  await addVisit(him, 'Ring shop', 'Us two', inDays(2));
  await expect(rows(her, 'Ring shop')).toBeVisible();

  await goTo(him, '/account');
  await press(him, 'Unlink');
  await press(him.getByRole('dialog'), 'Unlink');
  await goTo(her, '/together');
  await expect(her.getByText('You two have unlinked')).toBeVisible();
  await expect(her.getByRole('button', { name: 'Delete Minjun' })).toBeVisible();

  const account = await createAccount({ displayName: 'Jiwoo' });
  await bringIn(space.him, space.id, account, 'partner');
  const [next] = await openTimelines(newPage, account);
  await retitle(next, 'Home leave', 'Seaside');
  await expect.poll(() => storedText(him, 'events')).toContain('Seaside');
  expect(await everythingIn(next)).not.toMatch(/Picnic|Ring shop|Seoyeon/);
  expect(await storedText(him, 'events')).toContain('Ring shop');
  expect((await stored(her, 'events')).map(({ title }) => title).sort()).toEqual([
    'Home leave',
    'Picnic',
    'Ring shop',
  ]);
});
