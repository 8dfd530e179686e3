/** A soldier's people, each in a browser of their own. The server's clock runs, so theirs do too. */
import { koreanDay, plusDays } from '../../src/lib/dates/day';
import { aCountdown } from '../helpers/family';
import { publishCountdown } from '../server/family-link';
import { openSignedIn } from './account';
import { test as base, expect, field, press } from './app';
import { createAccount, lastCode } from './server-helpers';

export const inDays = (days) => plusDays(koreanDay(new Date()), days);
export const SERVICE = { enlistmentDate: inDays(-300), dischargeOverride: inDays(200) };
export const HOME_LEAVE = {
  id: 'leave',
  type: 'leave',
  title: 'Home leave',
  start: inDays(3),
  end: inDays(7),
};

/** `newPage()` gives another person's browser, which must not throw either. */
export const test = base.extend({
  newPage: async ({ browser }, run) => {
    const [pages, thrown] = [[], []];
    await run(async () => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', (error) => thrown.push(error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(thrown).toEqual([]);
  },
});

export async function bringIn(owner, spaceId, account, role) {
  const { code } = (await owner.post(`/spaces/${spaceId}/invitations`, { role })).body;
  const { admitted } = (await account.post(`/invitations/${code}/accept`)).body;
  if (!admitted) await owner.put(`/spaces/${spaceId}/members/${account.uid}`);
}

/** He owns a space that has a leave, his linked partner and his mother in it. */
export async function aSharedSoldier(names = ['Minjun', 'Seoyeon', 'Mum'], events = [HOME_LEAVE]) {
  const [him, her, mum] = await Promise.all(
    names.map((displayName) => createAccount({ displayName }))
  );
  const { id } = await publishCountdown(
    him,
    aCountdown({ ...SERVICE, nickname: names[0] }, events)
  );
  await bringIn(him, id, her, 'partner');
  await bringIn(him, id, mum, 'family');
  return { id, him, her, mum };
}

export const openTab = (page, name) => page.getByRole('tab', { name }).last().click();

/** For each account, a browser that held nothing but a session until its soldier arrived. */
export const openTimelines = (newPage, ...accounts) =>
  Promise.all(
    accounts.map(async (account) => {
      const page = await newPage();
      await openSignedIn(page, account, '/', { saved: {}, now: null });
      await openTab(page, /Timeline|Dates/);
      return page;
    })
  );

/** The rows of the timeline that hold `text`. */
export const rows = (page, text) =>
  page
    .getByTestId('entry')
    .filter({ hasText: text })
    .filter({ hasText: /Only me|Us two|Family too/ });

export async function addVisit(page, title, audience, day = inDays(1)) {
  await press(page, /^Add/);
  await press(page, 'Visit', 'radio');
  await field(page, 'Date').fill(day);
  await field(page, 'Title').fill(title);
  if (audience) await press(page, audience, 'radio');
  await press(page, 'Save');
}

export async function retitle(page, title, next) {
  await rows(page, title).click();
  await field(page, 'Title').fill(next);
  await press(page, 'Save');
}

export async function enterMailedCode(page, email) {
  await field(page, 'Email').fill(email);
  await press(page, 'Send me a code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(await lastCode(email));
}
