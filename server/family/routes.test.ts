import { createHash, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { MAX_SHARED_EVENTS } from '../../src/lib/api/family';
import { CATEGORIES } from '../../src/lib/service';
import { aCountdown, HTML_NICKNAME, LEAVE, readCalendar } from '../../test/helpers/family';
import { MID_SERVICE } from '../../test/helpers/soldiers';
import { testServer } from '../../test/server/harness';

const server = testServer();

async function publish(countdown = aCountdown()) {
  server.clock.set(MID_SERVICE);
  const owner = await server.member();
  const writerId = randomUUID();
  const { link } = (await owner.post('/family', { writerId, countdown })).body;
  const token = link.url.split('/').pop();
  return {
    owner,
    link,
    token,
    edit: (next) => owner.put('/family', { writerId, countdown: next }),
    data: () => server.guest.get(`/family/${token}`),
    page: (query = '?lang=en', headers = {}) => server.guest.get(`/f/${token}${query}`, headers),
    feed: () => server.guest.get(`/f/${token}/calendar.ics?lang=en`),
  };
}

test('a link holds the shared fields alone, and says nothing of its owner', async () => {
  const personal = { birthday: '2004-05-08', anniversary: '2023-01-01', unitLat: 38.1, id: 'a' };
  const event = { ...LEAVE, memo: 'Gate 2', draws: { regular: 5 }, soldierId: 'a' };
  const { owner, link, data } = await publish(aCountdown(personal, [event]));

  expect(link.url).toMatch(/^https:\/\/majung\.example\/f\/[A-Za-z0-9]{22}$/);
  expect((await data()).body).toEqual({
    countdown: aCountdown(),
    revision: 0,
    updatedAt: '2025-05-06T03:00:00.000Z',
  });
  expect((await owner.get('/family')).body).toEqual({ link });
  expect((await (await server.member()).get('/family')).body).toEqual({ link: null });
});

test('only the writer can edit, and another device takes over at the same address', async () => {
  const { owner, link, edit, data } = await publish();
  const emptied = { writerId: link.writerId, countdown: aCountdown({}, []) };
  const stranger = await server.member();
  expect((await stranger.put('/family', emptied)).code).toBe('notFound');
  await stranger.delete('/family');
  expect((await owner.put('/family', { ...emptied, writerId: randomUUID() })).code).toBe(
    'notFound'
  );
  expect((await data()).body.countdown.events).toEqual([LEAVE]);

  const taken = await owner.post('/family', { ...emptied, writerId: randomUUID() });
  expect(taken.body.link.url).toBe(link.url);
  expect((await edit(aCountdown())).code).toBe('notFound');
  expect((await data()).body.countdown.events).toEqual([]);
});

test('a writer that was replaced cannot end the link by deleting its soldier', async () => {
  const { owner, link, data } = await publish();
  const writerId = randomUUID();
  await owner.post('/family', { writerId, countdown: aCountdown() });
  expect((await owner.delete(`/family?writerId=${link.writerId}`)).code).toBe('notFound');
  expect((await data()).status).toBe(200);
  await owner.delete(`/family?writerId=${writerId}`);
  expect((await data()).status).toBe(404);
});

test('a countdown that the rules cannot count is refused', async () => {
  const { edit } = await publish();
  const tooMany = Array.from({ length: MAX_SHARED_EVENTS + 1 }, (_, n) => ({
    ...LEAVE,
    id: `${n}`,
  }));
  for (const countdown of [
    aCountdown({ enlistmentDate: '2024-02-30' }),
    aCountdown({ dischargeOverride: '2024-03-04' }),
    aCountdown({ nickname: 'a\0' }),
    aCountdown({}, [{ ...LEAVE, end: '2025-05-29' }]),
    aCountdown({}, [{ ...LEAVE, id: 'a\r\nb' }]),
    aCountdown({}, [LEAVE, LEAVE]),
    aCountdown({}, tooMany),
  ]) {
    expect((await edit(countdown)).code).toBe('invalid');
  }
});

test('the page counts by the Korean day, in the language of the reader or of the address', async () => {
  const { page } = await publish();
  const count = ({ body }) => /elementtiming="countdown">(.*?)</.exec(body)[1];
  const korean = await page('', { 'Accept-Language': 'ko-KR,en;q=0.5' });
  expect(count(korean)).toBe('D-120');
  expect(korean.headers.get('Refresh')).toBe(String(12 * 3600));
  for (const text of ['민준 전역까지', '2025년 9월 3일 수요일', '상병', '병장 진급', '4박 5일']) {
    expect(korean.body).toContain(text);
  }
  expect((await page('', { 'Accept-Language': 'fr' })).body).toContain('Until 민준’s discharge');
  expect((await page('?lang=en', { 'Accept-Language': 'ko' })).body).toContain('lang="en">');

  server.clock.set('2025-05-06T15:00:00Z');
  expect(count(await page())).toBe('D-119');
  server.clock.set('2024-03-01T00:00:00Z');
  expect((await page()).body).toMatch(/Until 민준’s enlistment.*>D-3</s);
  server.clock.set('2025-09-04T00:00:00Z');
  expect((await page()).body).toMatch(/민준: Discharged.*>D\+1<.*100\.00%/s);
});

test('every category has a page in its own words', async () => {
  const { edit, page } = await publish();
  const pages = {};
  for (const category of CATEGORIES) {
    await edit(aCountdown({ category }));
    pages[category] = (await page('?lang=ko')).body;
    expect(pages[category]).toMatch(/>D-\d+</);
    expect(pages[category]).not.toMatch(/undefined|NaN|\{\{/);
  }
  expect(pages.social).toContain('민준 소집해제까지');
});

test('the fullest page is one response under 20 kB, unlisted, and leaks its address nowhere', async () => {
  const events = Array.from({ length: MAX_SHARED_EVENTS }, () => ({
    ...LEAVE,
    id: randomUUID(),
    title: '<'.repeat(40),
  }));
  const { page, feed, data, token } = await publish(
    aCountdown({ nickname: '&'.repeat(20) }, events)
  );
  const { bytes, body, headers } = await page('?lang=ko');

  expect(bytes.length).toBeLessThan(20_000);
  expect(body).not.toMatch(/<script|<img|stylesheet|url\(|@import/);
  const style = createHash('sha256').update(/<style>(.*)<\/style>/s.exec(body)[1]);
  expect(headers.get('Content-Security-Policy')).toContain(
    `default-src 'none';style-src 'sha256-${style.digest('base64')}'`
  );
  expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  for (const answer of [await page(), await feed()]) {
    expect(answer.headers.get('X-Robots-Tag')).toContain('noindex');
    expect(answer.headers.get('Cache-Control')).toBe('no-store');
  }
  await data();
  expect((await feed()).body).not.toContain(token);
  expect(server.logs.join()).toContain('/f/:token');
  expect(server.logs.join()).not.toContain(token);
});

test('names and titles stay text on the page and in the calendar', async () => {
  const title = '</b>;a,b\\\r\nEND:VEVENT';
  const { page, feed, edit } = await publish(
    aCountdown({ nickname: HTML_NICKNAME }, [{ ...LEAVE, title }])
  );
  expect((await page()).body).not.toMatch(/<img|<\/b>;/);
  expect(readCalendar((await feed()).body).map(({ summary }) => summary)).toContain(
    `${HTML_NICKNAME} · </b>;a,b\\ END:VEVENT`
  );

  await edit(aCountdown({ nickname: 'a\r\nMETHOD:CANCEL' }));
  expect((await feed()).body).not.toMatch(/^METHOD/m);
});

test('the calendar has whole days, and a moved event keeps its identity', async () => {
  const { feed, edit } = await publish();
  const { body, headers } = await feed();
  expect(headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
  const days = readCalendar(body);
  expect(days.map(({ summary, first, last }) => [summary.slice(5), first, last])).toEqual([
    ['Enlistment', '2024-03-04', '2024-03-04'],
    ['Promotion to Private First Class', '2024-06-01', '2024-06-01'],
    ['Day 100 of service', '2024-06-11', '2024-06-11'],
    ['Promotion to Corporal', '2024-12-01', '2024-12-01'],
    ['Halfway there', '2024-12-03', '2024-12-03'],
    ['100 days to go', '2025-05-26', '2025-05-26'],
    ['Corporal leave', '2025-05-30', '2025-06-03'],
    ['Promotion to Sergeant', '2025-06-01', '2025-06-01'],
    ['Discharge', '2025-09-03', '2025-09-03'],
  ]);
  expect(days[6].status).toBe('TENTATIVE');

  await edit(aCountdown({}, [{ ...LEAVE, start: '2025-05-31', confirmed: true }]));
  expect(readCalendar((await feed()).body)[6]).toEqual({
    ...days[6],
    first: '2025-05-31',
    sequence: 1,
    status: 'CONFIRMED',
  });
});

test.each(['/family', '/account'])(
  'DELETE %s ends the data, the page and the calendar',
  async (path) => {
    const other = await publish();
    const { owner, data, page, feed } = await publish();
    expect((await owner.delete(path)).status).toBe(204);

    expect((await data()).code).toBe('notFound');
    expect(await page()).toMatchObject({ status: 404, body: expect.stringContaining('has ended') });
    const emptied = await feed();
    expect(emptied.status).toBe(200);
    expect(readCalendar(emptied.body)).toEqual([]);
    expect(emptied.body).not.toContain('민준');
    expect((await other.data()).status).toBe(200);
  }
);

test('a late edit does not bring a revoked link back, and the next link has a new address', async () => {
  const { owner, link, edit, data } = await publish();
  await owner.delete('/family');
  expect((await edit(aCountdown())).code).toBe('notFound');
  expect((await owner.post('/family', link)).body.link.url).not.toBe(link.url);
  expect((await data()).code).toBe('notFound');
});
