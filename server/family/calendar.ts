/** A family link as an iCalendar feed of whole days. */
import ical, { ICalEventStatus, ICalEventTransparency } from 'ical-generator';

import type { Published } from '../../src/lib/api/family';
import { DAY_MS, koreanDay } from '../../src/lib/dates/day';
import { openCountdown } from '../../src/lib/family/share';
import { entryName } from '../../src/lib/schedule/describe';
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

/** An ended link is an empty calendar: after an error, subscribers would keep their last copy. */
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
        allDay: true,
        // Both are midnights in UTC, and the end is the first day that the event leaves out.
        start: new Date(entry.start),
        end: new Date(Date.parse(lastDay(entry)) + DAY_MS),
        status: planned ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
        transparency: ICalEventTransparency.TRANSPARENT,
      });
    }
  }
  return new Content('text/calendar', `${calendar.toString()}\r\n`, { headers: UNLISTED });
}
