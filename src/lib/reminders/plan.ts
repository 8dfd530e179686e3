/** Plans the reminders for every soldier at once: at most one a day, the soonest first. */
import { type Day, DAY_MS, koreanDay, koreanMidnight, plusDays } from '../dates/day';
import { entryDates, entryName } from '../schedule/describe';
import { type Entry, isEvent, type Serving } from '../schedule/entry';
import type { ScheduleEvent } from '../schedule/event';
import { allEntries } from '../schedule/milestones';
import { planService } from '../service';
import type { Soldier } from '../service/soldier';
import { contactDay } from '../today/phone';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import { adviceFor } from './advice';
import type { ReminderChoices, Topic } from './choices';
import { reminderWords } from './words';

/** iOS keeps no more than this many waiting notifications for an app. */
const MAX_REMINDERS = 64;
const MAX_LINES = 4;

/** Their names say whose they are. */
const NAMED: readonly Entry['type'][] = ['birthday', 'partnerBirthday'];

const TOPIC_OF: Record<Entry['type'], Topic> = {
  leave: 'leave',
  visit: 'visit',
  overnight: 'visit',
  daypass: 'visit',
  training: 'custom',
  custom: 'custom',
  promotion: 'promotion',
  birthday: 'special',
  partnerBirthday: 'special',
  together: 'special',
  anniversary: 'special',
  enlistment: 'service',
  graduation: 'service',
  served: 'service',
  halfway: 'service',
  left: 'service',
  discharge: 'service',
};

export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
  /** Whose date comes first in it. */
  soldierId: string;
}

export interface ReminderSources {
  soldiers: readonly Soldier[];
  events: readonly ScheduleEvent[];
  choices: ReminderChoices;
  language: Language;
}

interface Mention {
  entry: Entry;
  serving: Serving;
  lead: number;
}

function addTo<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

/** When the phone's clock shows `hour` during that day in Korea, so "tomorrow" is D-1 anywhere. */
function ringsAt(day: Day, hour: number): Date {
  const midnight = koreanMidnight(day);
  const hourAfter = (days: number): number =>
    new Date(
      midnight.getFullYear(),
      midnight.getMonth(),
      midnight.getDate() + days,
      hour
    ).getTime();
  const time = hourAfter(0) < midnight.getTime() ? hourAfter(1) : hourAfter(0);
  // Where the clocks go back, that hour can miss the Korean day altogether.
  return new Date(Math.min(time, midnight.getTime() + DAY_MS - 60_000));
}

/** The day on which he can be reached again after each training, as an entry of its own. */
function contactEntries(serving: Serving, entries: Entry[], language: Language): Entry[] {
  const events = entries.filter(isEvent);
  const title = translator(reminderWords, language)('contact');
  const byDay = new Map<Day, Entry>();
  for (const { id, soldierId, type, start: began } of events) {
    if (type !== 'training') continue;
    const start = contactDay(serving, events, began);
    if (start > began) byDay.set(start, { id, soldierId, type, start, title });
  }
  return [...byDay.values()];
}

function mentionsByDay(
  { soldiers, events, choices, language }: ReminderSources,
  today: Day
): Map<Day, Mention[]> {
  const eventsOf = new Map<string, ScheduleEvent[]>();
  for (const event of events) addTo(eventsOf, event.soldierId, event);

  const days = new Map<Day, Mention[]>();
  for (const soldier of soldiers) {
    const serving = { soldier, plan: planService(soldier) };
    const mention = (entry: Entry, leads: readonly number[]): void => {
      if (entry.start < today || !choices.topics.includes(TOPIC_OF[entry.type])) return;
      for (const lead of leads) addTo(days, plusDays(entry.start, -lead), { entry, serving, lead });
    };
    const entries = allEntries(serving, eventsOf.get(soldier.id) ?? [], today);
    for (const entry of entries) mention(entry, choices.leadDays);
    // Any earlier, the training may not even have begun.
    const lastMinute = choices.leadDays.filter((lead) => lead <= 1);
    for (const entry of contactEntries(serving, entries, language)) mention(entry, lastMinute);
  }
  return days;
}

function compose(
  mentions: Mention[],
  day: Day,
  { soldiers, language }: ReminderSources
): Omit<Reminder, 'id' | 'at'> {
  const t = translator(reminderWords, language);
  const line = ({ entry, serving, lead }: Mention): string => {
    const when = t((['today', 'tomorrow'] as const)[lead] ?? 'inDays', { count: lead });
    const whose = soldiers.length > 1 && !NAMED.includes(entry.type) && serving.soldier.nickname;
    return [when, whose, entryName(entry, serving, language)].filter(Boolean).join(' · ');
  };
  const [first, ...rest] = mentions.sort((a, b) => a.lead - b.lead) as [Mention, ...Mention[]];
  const { entry, serving } = first;
  const details = rest.length
    ? rest.slice(0, MAX_LINES).map(line)
    : [entryDates(entry, serving, language, day)];
  const advice = isEvent(entry) ? undefined : adviceFor(entry, serving, day, language);
  return {
    soldierId: serving.soldier.id,
    title: rest.length ? t('andMore', { first: line(first), count: rest.length }) : line(first),
    body: details.concat(advice ?? []).join('\n'),
  };
}

export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  if (!sources.choices.enabled) return [];
  return [...mentionsByDay(sources, koreanDay(now))]
    .map(([day, mentions]) => ({ day, mentions, at: ringsAt(day, sources.choices.hour) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS)
    .map(({ day, mentions, at }) => ({
      id: `reminder:${day}`,
      at,
      ...compose(mentions, day, sources),
    }));
}
