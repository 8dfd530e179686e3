import { aCall, RECORDS } from '../helpers/backups';
import { digests } from '../helpers/bytes';
import { withSoldier } from '../helpers/soldiers';
import { expect, field, openApp, press, storedText, test } from './app';
import { chooseFile, keptMedia } from './files';

/** Forty seconds of 8-bit mono sound at 8 kHz. */
const WAV = Buffer.concat([
  Buffer.from('RIFF\x24\xe2\x04\0WAVEfmt \x10\0\0\0\x01\0\x01\0', 'latin1'),
  Buffer.from('\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data\0\xe2\x04\0', 'latin1'),
  Buffer.alloc(320_000, 128),
]);

async function logPeriods(page, ...starts) {
  for (const start of starts) {
    await press(page, 'Log by date');
    await field(page, 'First day').fill(start);
    await press(page, 'Save');
  }
}

test('check 12: cycles 28, 30 and 29 days apart predict the last start plus 29', async ({
  page,
}) => {
  await openApp(page, '/notes?tab=cycle', { saved: { ...withSoldier(), events: RECORDS.events } });
  await logPeriods(page, '2025-01-28', '2025-02-25', '2025-03-27', '2025-04-25');
  await expect(page.getByTestId('next-period')).toHaveText('2025.05.24');
  await expect(page).toHaveURL(/notes/);

  await page.reload();
  await expect(page.getByTestId('next-period')).toHaveText('2025.05.24');
  await expect(page.getByText('Estimate', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Expected, Leave or pass, Overlap/ })).toHaveCount(
    3
  );
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('2025-04-25');

  // Gaps of 37, 30 and 29 days have a mean of 32 and a median of 30.
  await page.getByRole('radio', { name: /Today/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('2025.01.28')).toBeVisible({ timeout: 200 });
  }).toPass();
  await press(page, /2025\.01\.28/);
  await field(page, 'First day').fill('2025-01-19');
  await press(page, 'Save');
  await expect(page.getByTestId('next-period')).toHaveText('2025.05.27');
});

test('a period note whose key is gone says so, and blocks and erases nothing', async ({ page }) => {
  await openApp(page, '/notes?tab=cycle');
  await press(page, 'Started today');
  await expect(page.getByTestId('next-period')).toHaveText('2025.06.03');
  const sealed = () => storedText(page, 'cycle');
  const before = await sealed();
  const tools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await tools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });

  await page.reload();
  await expect(page.getByText(/this device has no key that fits/)).toBeVisible();
  await press(page, 'Calls', 'tab');
  await press(page, 'Log a call');
  await field(page, 'Minutes').fill('12');
  await press(page, 'Save');
  await expect(page.getByText('1 call · 12m')).toBeVisible();
  expect(await sealed()).toBe(before);
});

test('a voice memo plays after a restart, and is removed with its call', async ({ page }) => {
  await page.context().grantPermissions(['microphone']);
  await openApp(page, '/notes?tab=calls', { saved: { ...withSoldier(), calls: [aCall()] } });
  await press(page, 'Log a call');
  await field(page, 'Minutes').fill('40');
  await press(page, 'Record a memo');
  await expect(page.getByText(/^0:(0[2-9]|[1-5]\d)$/)).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText('2 calls · 1h 5m')).toBeVisible();
  await expect(page).toHaveURL(/notes/);

  await page.reload();
  await press(page, 'Listen to the recording of Tue, May 6');
  const position = page.getByRole('progressbar', { name: 'Playback position' });
  await expect(position).toHaveAttribute('aria-valuenow', /^[1-9]/);
  expect(Object.keys(await keptMedia(page))).toHaveLength(1);

  await press(page, /^Tue, May 6/);
  await press(page, 'Delete this call');
  await expect(page.getByText('1 call · 25m')).toBeVisible();
  await expect.poll(() => page.clock.fastForward(30_000).then(() => keptMedia(page))).toEqual({});
});

test('with the microphone denied, a file is still attached and the call saved', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openApp(page, '/notes?tab=calls');
  await press(page, 'Log a call');
  await press(page, 'Record a memo');
  await expect(page.getByText(/the microphone is not allowed/)).toBeVisible();
  await chooseFile(page, 'Attach a file', Buffer.from('%PDF-1.7'));
  await expect(page.getByText(/not an audio file/)).toBeVisible();

  await chooseFile(page, 'Attach a file', WAV);
  await expect(page.getByText('0:40')).toBeVisible();
  await press(page, 'Skip 15 seconds');
  await expect(page.getByTestId('played')).toHaveText('0:15');
  await field(page, 'Seconds').fill('40');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Listen to the recording/ })).toBeVisible();
  expect(Object.values(await keptMedia(page))).toEqual([digests([['wav', WAV]]).wav]);
});
