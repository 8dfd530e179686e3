/** Letters between real browsers, against the real server and database. */
import { plainImage } from '../server/images';
import { admitTo, correspondents, messagesWith, startSpace } from '../server/letters';
import { openSignedIn } from './account';
import { expect, field, goTo, press, test } from './app';
import { button, shown } from './online';
import { createAccount } from './server-helpers';

/** As on a new phone, whose soldier comes from the account. */
async function openHome(page, account) {
  await openSignedIn(page, account, '/', { saved: {}, now: null });
  await page
    .getByRole('button', { name: /cheer|letter|messages/ })
    .first()
    .waitFor();
}

const keptLetters = (page) =>
  page.evaluate(`new Promise((resolve) => {
    indexedDB.open('majung-letters').onsuccess = ({ target }) => {
      const all = target.result.transaction('files').objectStore('files').getAll();
      all.onsuccess = () => resolve(all.result.join());
    };
  })`);

const TEXT = '보고 싶어 <b>많이</b>\n</p><script>alert(1)</script>';

test('letters: a couple write, seal, read offline and print a book, and signing out erases it', async ({
  page: hers,
  browser,
}) => {
  const { him, her } = await correspondents(createAccount);
  await openHome(hers, her);

  await test.step('her draft outlives a reload, and goes with its photo', async () => {
    await press(hers, 'Send a cheer');
    await press(hers, 'Write a letter');
    await field(hers, 'Your letter').fill(TEXT);
    const chooser = hers.waitForEvent('filechooser');
    await press(hers, 'Add a photo');
    const buffer = await plainImage().png().toBuffer();
    await (await chooser).setFiles({ name: 'us.png', mimeType: 'image/png', buffer });
    await hers.waitForFunction(() => localStorage.getItem('majung:letters').includes('.jpg'));
    await hers.reload();
    await expect(field(hers, 'Your letter')).toHaveValue(TEXT);
    await expect(hers.getByTestId('outlook')).toHaveText(/phone/i);
    await press(hers, 'Send letter');
    await expect(hers.getByTestId('letter')).toHaveText(/Letter 1 · 1 photo.*Unread/);
  });

  await test.step('she seals another until his discharge', async () => {
    await press(hers, 'Write a letter');
    await field(hers, 'Your letter').fill('전역 축하해');
    await press(hers, 'Discharge', 'radio');
    await press(hers, 'Seal and send');
    await expect(hers.getByTestId('letter')).toHaveCount(2);
  });

  const his = await (await browser.newContext()).newPage();
  await test.step('only what he has had on screen is read', async () => {
    for (let count = 0; count < 8; count++) await her.post('/cheers', { stickerId: 'star' });
    await openHome(his, him);
    await expect(his.getByTestId('gathered')).toHaveText(/1 new letter.*8 new cheers/);
    await press(his, 'Read 9 new messages');
    await expect(hers.getByTestId('cheer').first()).toHaveText(/Read/);
    expect((await messagesWith(her, him.uid))[7]).toMatchObject({ kind: 'cheer', read: false });

    await press(his, 'Sealed 1', 'radio');
    await expect(his.getByTestId('letter')).toHaveText(/Letter 2.*Opens on.*D-\d+/);
    await press(his, 'Unread letters 1', 'radio');
    await shown(his, 'Tap to open').click();
    await expect(his.getByRole('img', { name: 'Photo 1 in the letter' })).toBeAttached();
    await expect.poll(async () => (await messagesWith(her, him.uid))[9].read).toBe(true);
  });

  await test.step('with no server, he reads it again and prints the book', async () => {
    await his
      .context()
      .route(/\/(conversations|letters\/|letter-photos)/, (route) => route.abort());
    await his.reload();
    await expect(his.getByTestId('letter-text')).toHaveText(TEXT);
    await goTo(his, `/book?with=${her.uid}`);
    await press(his, 'Save as PDF');
    const book = his.frameLocator('iframe');
    await expect(book.locator('.cover')).toHaveText(/민준 · 서연.*1 letter · 8 cheers · 1 photo/s);
    await expect(book.locator('header')).toHaveText(/Letter 1.*D-\d+/s);
    await expect(book.locator('.text')).toHaveText(TEXT);
    await expect(book.locator('img')).toHaveJSProperty('naturalWidth', 40);
  });

  expect(await keptLetters(his)).toContain('보고 싶어');
  expect(await keptLetters(his)).not.toContain('전역 축하해');
  await goTo(his, '/account');
  await press(his, 'Sign out');
  await his.getByRole('dialog').waitFor();
  await press(his, 'Sign out');
  await expect.poll(() => keptLetters(his)).toBe('');
  await his.context().close();
});

test('letters: a parent writes before he has joined, and delivers once she has confirmed him', async ({
  page,
}) => {
  const [him, dad, mum] = await Promise.all(
    ['Minjun', 'Dad', 'Mum'].map((displayName) => createAccount({ displayName }))
  );
  const id = await startSpace(dad, 'family');
  await admitTo(id, dad, mum, 'family');
  await openHome(page, mum);
  await press(page, 'Write a letter');
  await expect(shown(page, /Letters wait until 민준 has joined/)).toBeVisible();
  await press(page, 'Write a letter');
  await field(page, 'Your letter').fill('밥 잘 챙겨 먹어라');
  await press(page, 'Send letter');
  await expect(page.getByTestId('letter')).toHaveText(/Letter 1.*Waiting/);

  await admitTo(id, dad, him, 'soldier');
  await press(page, 'Deliver');
  expect(await messagesWith(him, mum.uid)).toEqual([]);
  await button(page.getByRole('dialog'), 'Deliver').click();
  await expect(page.getByTestId('letter')).toHaveText(/Unread/);

  const [letter] = await messagesWith(him, mum.uid);
  expect((await him.post(`/letters/${letter.id}/open`)).body.text).toBe('밥 잘 챙겨 먹어라');
  await him.post('/messages/read', { ids: [letter.id] });
  await expect(page.getByTestId('letter')).toHaveText(/Read/);
});
