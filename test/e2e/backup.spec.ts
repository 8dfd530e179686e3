import { truncate, writeFile } from 'node:fs/promises';

import {
  aCall,
  backupOf,
  badBackups,
  MEDIA,
  PASSPHRASE,
  RECORDS,
  SEALED,
  withByte,
} from '../helpers/backups';
import { digests } from '../helpers/bytes';
import { aCountdown } from '../helpers/family';
import { withSoldier } from '../helpers/soldiers';
import { publishCountdown } from '../server/family-link';
import { openSignedIn } from './account';
import { expect, goTo, openApp, press, test } from './app';
import { chooseFile, keptMedia } from './files';
import { createAccount, guest } from './server-helpers';
import { HOME_LEAVE, inDays, SERVICE } from './together';

const CAUSES = {
  notBackup: 'not a Majung backup',
  packed: 'compressed archive',
  cutShort: 'cut short',
  damaged: 'damaged',
  newer: 'newer version',
};

const choose = (page, file) => chooseFile(page, /^Choose a/, file);
const secret = (page, label = 'Passphrase') => page.getByLabel(label, { exact: true });
const told = (page, text) =>
  expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
const stored = (page) => page.evaluate(() => ({ ...localStorage }));

async function records(page) {
  const entries = await stored(page);
  const read = (name) => JSON.parse(entries[`majung:${name}`] ?? '{}').data;
  return Object.fromEntries(Object.keys(RECORDS).map((name) => [name, read(name)]));
}

async function unlock(page, passphrase = PASSPHRASE) {
  await secret(page).fill(passphrase);
  await secret(page).press('Enter');
}

test('backup: everything moves to a fresh browser, media byte for byte', async ({
  page,
  browser,
}) => {
  const old = await browser.newPage();
  await openApp(old, '/restore', { saved: {} });
  await choose(old, await backupOf({ ...RECORDS, ...SEALED }, { media: MEDIA }));
  await press(old, 'Restore');
  await told(old, 'Restored');
  await old.goto('/backup');
  await expect(old.getByTestId('part-cycle')).toContainText('Protected');
  await secret(old).fill(PASSPHRASE);
  await secret(old, 'Repeat the passphrase').fill(PASSPHRASE);
  await press(old, 'Make a backup file');
  const [download] = await Promise.all([old.waitForEvent('download'), press(old, 'Save the file')]);
  expect(download.suggestedFilename()).toMatch(/^majung-2025-05-06-\d{6}\.majung$/);

  await openApp(page, '/', { saved: {} });
  await press(page, 'Restore a backup');
  await choose(page, await download.path());
  await unlock(page, 'not the passphrase');
  await told(page, 'That passphrase is wrong');
  await unlock(page);
  await expect(page.getByTestId('part-soldiers')).toContainText('민준');
  await expect(page.getByTestId('part-recordings')).toContainText('2.2 MB');
  await expect(page.getByTestId('part-places')).toBeVisible();
  expect(await records(page)).toEqual({});
  await press(page, 'Restore');
  await press(page, 'Continue');
  await expect(page.getByTestId('discharge')).toContainText('2025.09.03');

  await page.goto('/notes?tab=cycle');
  await expect(page.getByTestId('next-period')).toHaveText('2025.05.21');
  expect(await records(page)).toEqual(RECORDS);
  expect(await keptMedia(page)).toEqual(digests(Object.entries(MEDIA)));
  await old.close();
});

test('backup: each bad file is named, and changes nothing', async ({ page }) => {
  await openApp(page, '/restore');
  const before = await stored(page);
  const good = await backupOf(RECORDS, { media: MEDIA });
  const bad = await badBackups();
  for (const [problem, words] of Object.entries(CAUSES)) {
    const [, , file] = bad.findLast(([, each]) => each === problem);
    await choose(page, file);
    await told(page, words);
  }

  await choose(
    page,
    withByte(good, good.length - 1, (byte) => byte ^ 1)
  );
  await press(page, 'Restore');
  await told(page, 'damaged');
  expect(await stored(page)).toEqual(before);
  expect(await keptMedia(page)).toEqual({});
});

test('fault: a backup past the stated size is refused unread', async ({ page }, info) => {
  const path = info.outputPath('huge.majung');
  await writeFile(path, await backupOf(RECORDS));
  // A sparse file: it takes no disk, and no browser could hold it in memory.
  await truncate(path, 50_000_000_000);
  await openApp(page, '/restore');
  await choose(page, path);
  await told(page, 'never more than 2 GB');
  await truncate(path);
});

test('backup: a restore knows him again, asks before replacing, and keeps the rest', async ({
  page,
}) => {
  const calls = [aCall({ memo: '고친 메모' }), aCall({ id: 'later' })];
  await openApp(page, '/more', { saved: { ...withSoldier(), calls } });
  await press(page, /Backup and restore/);
  await press(page, 'Restore a file');
  const filed = { ...withSoldier({ id: 'old' }), calls: [aCall({ soldierId: 'old' })] };
  await choose(page, await backupOf(filed));
  await expect(page.getByRole('checkbox', { name: /민준 in the file is 민준/ })).toBeChecked();
  await expect(page.getByText('Call note: 1')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Keep this device’s' })).toBeChecked();
  await press(page, 'Use the file’s', 'radio');
  await press(page, 'Restore');
  await press(page, 'Cancel');
  expect((await records(page)).calls).toEqual(calls);

  await press(page, 'Restore');
  await press(page, 'Replace');
  await press(page, 'Continue');
  await expect(page.getByTestId('discharge')).toBeVisible();
  expect(await records(page)).toMatchObject({ ...withSoldier(), calls: [aCall(), calls[1]] });
});

test('backup: an old file shares nothing, and rolls no shared date back', async ({ page }) => {
  const account = await createAccount();
  const { link } = await publishCountdown(account, aCountdown(SERVICE, [HOME_LEAVE]));
  const published = async () => (await guest.get(`/family/${link.token}`)).body.countdown;
  const before = await published();
  await openSignedIn(page, account, '/restore', { saved: {}, now: null });

  const old = { ...HOME_LEAVE, soldierId: 'a', audience: 'family', end: inDays(4) };
  const events = [old, { ...old, id: 'private', type: 'custom', title: 'Clinic' }];
  const soldier = withSoldier({ enlistmentDate: SERVICE.enlistmentDate });
  await choose(page, await backupOf({ ...soldier, events }));
  await expect(page.getByText(/The shared dates stay as they are/)).toBeVisible();
  await press(page, 'Restore');
  await press(page, 'Continue');
  await expect(page.getByTestId('total-days')).toHaveText('501');

  await press(page, 'View');
  await press(page, 'Bring back for only me');
  await goTo(page, '/together');
  await expect(page.getByTestId('sync-standing')).toHaveText('Up to date');
  expect((await records(page)).events).toMatchObject([
    HOME_LEAVE,
    { title: 'Clinic', audience: 'self' },
  ]);
  expect(await published()).toEqual(before);
});

test('backup: a restore leads out of unreadable data, which is kept', async ({ page }) => {
  await openApp(page, '/', { saved: { soldiers: 'not a list', events: 'nor this' } });
  const before = await stored(page);
  await press(page, 'Restore from a backup file');
  await choose(page, await backupOf(withSoldier()));
  await expect(page.getByText(/\(Service details\) is set aside/)).toBeVisible();
  await press(page, 'Restore');
  await press(page, 'Continue');

  await press(page, 'Restore from a backup file');
  await choose(page, await backupOf({ events: RECORDS.events }));
  await press(page, 'Restore');
  await press(page, 'Continue');
  await expect(page.getByTestId('discharge')).toContainText('2025.09.03');
  expect(await stored(page)).toMatchObject(before);
});
