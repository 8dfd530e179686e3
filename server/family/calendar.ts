/** A family link as an iCalendar feed. */
import ical, { type ICalEventData, ICalEventStatus, ICalEventTransparency } from 'ical-generator';

import type { Published } from '../../src/lib/api/family';
import { type Day, DAY_MS, koreanDay, plusDays } from '../../src/lib/dates/day';
import { openCountdown } from '../../src/lib/family/countdown';
import { entryName } from '../../src/lib/schedule/describe';
import { type Entry, isEvent } from '../../src/lib/schedule/entry';
import { isTentative } from '../../src/lib/schedule/event';
import { allEntries } from '../../src/lib/schedule/milestones';
import { lastDay } from '../../src/lib/schedule/span';
import type { Language } from '../../src/lib/words/define';
import { translator } from '../../src/lib/words/translate';
import { Content } from '../http/route';
import { UNLISTED } from './frame';
import { pageWords } from './words';

const REFRESH_SECONDS = 3600;

interface Feed {
  /** Sets this link's events apart from another's, without giving its token to a forwarded event. */
  feedId: string;
  language: Language;
  now: Date;
}

/** The library writes a calendar's name unescaped, where a line break would start a property. */
const oneLine = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

const inKorea = (day: Day, time = '00:00'): Date => new Date(`${day}T${time}:00+09:00`);

/** With only one of its times, an event runs from or to midnight in Korea. */
function whenOf(entry: Entry): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  const last = lastDay(entry);
  if (isEvent(entry) && (entry.startTime || entry.endTime)) {
    const start = inKorea(entry.start, entry.startTime);
    const end = entry.endTime ? inKorea(last, entry.endTime) : inKorea(plusDays(last, 1));
    if (start < end) return { start, end };
  }
  // Both are midnights in UTC, and the end is the first day that the event leaves out.
  return { allDay: true, start: new Date(entry.start), end: new Date(Date.parse(last) + DAY_MS) };
}

/** A calendar must hold a component (RFC 5545, 3.6), and this one shows nothing. */
const ZONE_ALONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Asia/Seoul',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0900',
  'TZOFFSETTO:+0900',
  'END:STANDARD',
  'END:VTIMEZONE',
].join('\r\n');

/** An ended link is a calendar with no events: after an error, subscribers would keep their last copy. */
export function calendarOf(published: Published | undefined, feed: Feed): Content {
  const t = translator(pageWords, feed.language);
  const calendar = ical({
    name: t('name'),
    prodId: { company: 'Majung', product: 'Family link', language: feed.language },
    ttl: REFRESH_SECONDS,
  });

  if (published) {
    const today = koreanDay(feed.now);
    const { serving, events } = openCountdown(published.countdown);
    const name = serving.soldier.nickname;
    calendar.name(oneLine(t('calendarName', { name })));
    for (const entry of allEntries(serving, events, today)) {
      const planned = entry.type === 'leave' && isTentative(entry, today);
      calendar.createEvent({
        id: `${entry.id}@${feed.feedId}.majung`,
        sequence: published.revision,
        stamp: new Date(published.updatedAt),
        summary: oneLine(`${name} · ${entryName(entry, serving, feed.language)}`),
        ...whenOf(entry),
        status: planned ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
        transparency: ICalEventTransparency.TRANSPARENT,
      });
    }
  }
  const text = calendar.toString();
  const whole = published ? text : text.replace('END:VCALENDAR', `${ZONE_ALONE}\r\n$&`);
  return new Content('text/calendar', `${whole}\r\n`, { headers: UNLISTED });
}
