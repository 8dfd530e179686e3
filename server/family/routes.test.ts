import { createHash, randomUUID } from 'node:crypto';

import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { CATEGORIES } from '../../src/lib/service';
import { aCountdown, HTML_NICKNAME, LEAVE, readCalendar } from '../../test/helpers/family';
import { MID_SERVICE } from '../../test/helpers/soldiers';
import { publishCountdown } from '../../test/server/family-link';
import { testServer } from '../../test/server/harness';

const server = testServer();

async function publish(countdown = aCountdown()) {
  server.clock.set(MID_SERVICE);
  const owner = await server.member();
  let space = await publishCountdown(owner, countdown);
  const {
    id,
    linkUrl,
    link: { token },
  } = space;
  return {
    owner,
    id,
    linkUrl,
    token,
    async edit(key, fields) {
      const from = space.records[key];
      const changes = [{ id: randomUUID(), key, from, to: { ...from, ...fields }, seen: 0 }];
      const spaces = [{ id, seq: space.seq, changes }];
      const [update] = (await owner.post('/sync', { uid: owner.uid, spaces })).body.updates;
      space = { ...update, records: { ...space.records, ...update.records } };
    },
    data: () => server.guest.get(`/family/${token}`),
    page: (query = '?lang=en', headers = {}) => server.guest.get(`/f/${token}${query}`, headers),
    feed: () => server.guest.get(`/f/${token}/calendar.ics?lang=en`),
  };
}

test('a link holds the shared fields alone, and says nothing of its owner', async () => {
  const personal = { birthday: '2004-05-08', anniversary: '2023-01-01', unitLat: 38.1, id: 'a' };
  const event = { ...LEAVE, memo: 'Gate 2', draws: { regular: 5 }, soldierId: 'a' };
  const { linkUrl, data } = await publish(aCountdown(personal, [event]));

  expect(linkUrl).toMatch(/^https:\/\/majung\.example\/f\/[A-Za-z0-9]{22}$/);
  expect((await data()).body).toEqual({
    countdown: aCountdown(),
    revision: expect.any(Number),
    updatedAt: '2025-05-06T03:00:00.000Z',
  });
});

test('the page takes its percentage at the moment of the request, as Home does', async () => {
  const { page } = await publish(aCountdown({ enlistmentDate: '2026-03-09' }));
  server.clock.set('2026-04-01T08:00:00+09:00');
  expect((await page()).body).toContain('<dd>4.25%</dd>');
});

test('the page counts by the Korean day, in the language of the reader or of the address', async () => {
  const { page } = await publish();
  const count = ({ body }) => /elementtiming="countdown">(.*?)</.exec(body)[1];
  const korean = await page('', { 'Accept-Language': 'ko-KR,en;q=0.5' });
  expect(count(korean)).toBe('D-120');
  expect(korean.headers.get('Refresh')).toBe(String(12 * 3600));
  for (const text of ['민준 전역까지', '2025년 9월 3일 (수)', '상병', '병장 진급', '4박 5일']) {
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
    await edit('soldier', { category });
    pages[category] = (await page('?lang=ko')).body;
    expect(pages[category]).toMatch(/>D-\d+</);
    expect(pages[category]).not.toMatch(/undefined|NaN|\{\{/);
  }
  expect(pages.social).toContain('민준 소집해제까지');
});

test('the fullest page is one response under 20 kB, unlisted, and leaks its address nowhere', async () => {
  const events = Array.from({ length: 99 }, () => ({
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

  await edit('soldier', { name: 'a\r\nMETHOD:CANCEL' });
  expect((await feed()).body).not.toMatch(/^METHOD/m);
});

test('the calendar has whole days, and a moved event keeps its identity', async () => {
  const { feed, edit } = await publish();
  const { body, headers } = await feed();
  expect(headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
  const days = readCalendar(body);
  expect(days.map(({ summary, first, last }) => [summary.slice(5), first, last])).toEqual([
    ['Enlistment', '2024-03-04', '2024-03-04'],
    ['Graduation', '2024-04-09', '2024-04-09'],
    ['Promotion to Private First Class', '2024-06-01', '2024-06-01'],
    ['Day 100 of service', '2024-06-11', '2024-06-11'],
    ['Promotion to Corporal', '2024-12-01', '2024-12-01'],
    ['Halfway there', '2024-12-03', '2024-12-03'],
    ['100 days to go', '2025-05-26', '2025-05-26'],
    ['Corporal leave', '2025-05-30', '2025-06-03'],
    ['Promotion to Sergeant', '2025-06-01', '2025-06-01'],
    ['Discharge', '2025-09-03', '2025-09-03'],
  ]);
  expect(days[7].status).toBe('TENTATIVE');

  await edit(`event:${LEAVE.id}`, { start: '2025-05-31', confirmed: true });
  expect(readCalendar((await feed()).body)[7]).toEqual({
    ...days[7],
    first: '2025-05-31',
    sequence: expect.toSatisfy((sequence) => sequence > days[7].sequence),
    status: 'CONFIRMED',
  });
});

test('the calendar carries an event’s times, and both it and the page each time of a pass', async () => {
  const pass = {
    id: 'pass',
    type: 'daypass',
    start: '2025-05-10',
    title: 'Town',
    repeat: { weeks: 6 },
  };
  const { feed, page } = await publish(
    aCountdown({}, [{ ...LEAVE, startTime: '08:00', endTime: '21:00' }, pass])
  );
  const { body } = await feed();
  expect(body).toContain('DTSTART:20250529T230000Z\r\nDTEND:20250603T120000Z');
  const passes = readCalendar(body).filter(({ summary }) => summary.endsWith('Town'));
  expect(passes.map(({ first }) => first)).toEqual(['2025-05-10', '2025-06-21', '2025-08-02']);
  expect((await page()).body.match(/Town/g)).toHaveLength(3);
});

test.each(['/spaces/:id/link', '/account'])(
  'DELETE %s ends the data, the page and the calendar',
  async (path) => {
    const other = await publish();
    const { owner, id, data, page, feed } = await publish();
    expect((await owner.delete(path.replace(':id', id))).status).toBe(204);

    expect((await data()).code).toBe('notFound');
    expect(await page()).toMatchObject({ status: 404, body: expect.stringContaining('has ended') });
    const emptied = await feed();
    expect(emptied.status).toBe(200);
    const parts = new ICAL.Component(ICAL.parse(emptied.body)).getAllSubcomponents();
    expect(parts.map(({ name }) => name)).toEqual(['vtimezone']);
    expect(emptied.body).not.toMatch(/민준|202\d/);
    expect((await other.data()).status).toBe(200);
  }
);

test('a late edit does not bring a revoked link back, and nor does the next link', async () => {
  const { owner, id, edit, data } = await publish();
  await owner.put(`/spaces/${id}/link`);
  expect((await data()).status).toBe(200);
  await owner.delete(`/spaces/${id}/link`);
  await edit('soldier', { name: '김민준' });
  expect((await owner.put(`/spaces/${id}/link`)).status).toBe(204);
  expect((await data()).code).toBe('notFound');
});
