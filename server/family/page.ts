/** A family link as a page in large type, for someone with neither the app nor an account. */
import type { Published } from '../../src/lib/api/family';
import {
  type Day,
  daysBetween,
  koreanDay,
  koreanMidnight,
  plusDays,
} from '../../src/lib/dates/day';
import { formatDay, formatDDay } from '../../src/lib/dates/format';
import { openCountdown } from '../../src/lib/family/countdown';
import { entryDates, entryName } from '../../src/lib/schedule/describe';
import { type Entry, isEvent, type Serving } from '../../src/lib/schedule/entry';
import { isTentative } from '../../src/lib/schedule/event';
import { allEntries } from '../../src/lib/schedule/milestones';
import { splitAtToday } from '../../src/lib/schedule/timeline';
import { scheduleWords } from '../../src/lib/schedule/words';
import {
  formatPercent,
  isEstimate,
  progressAt,
  progressOn,
  rankOn,
  type ServicePlan,
} from '../../src/lib/service';
import {
  endDateName,
  endKey,
  serviceWords,
  startDateName,
  startKey,
} from '../../src/lib/service/words';
import { type Html, html } from '../../src/lib/text/html';
import type { Language } from '../../src/lib/words/define';
import { translator } from '../../src/lib/words/translate';
import type { Content } from '../http/route';
import { framePage } from './frame';
import { pageWords } from './words';

/** Keeps the page under 20 kB whatever the titles hold. */
const MOST_ROWS = 20;

interface Visit {
  token: string;
  url: string;
  language: Language;
  now: Date;
}

function titleOf({ soldier, plan }: Serving, today: Day, language: Language): string {
  const t = translator(pageWords, language);
  const service = translator(serviceWords, language);
  const { state } = progressOn(plan, today);
  const name = soldier.nickname;
  const end = endKey(plan.category);
  if (state === 'discharged') return t('done', { name, done: service(`${end}Done`) });
  const event = service(state === 'before' ? startKey(plan.category) : end).toLowerCase();
  return t('until', { name, event });
}

function countdownCard(plan: ServicePlan, now: Date, language: Language): Html {
  const t = translator(pageWords, language);
  const service = translator(serviceWords, language);
  const { state, countdown, percent, servedDays, remainingDays } = progressAt(plan, now);
  const rank = rankOn(plan, koreanDay(now));
  const dated = (label: string, day: Day): Html =>
    html`<p>${label} <strong>${formatDay(day, language)}</strong></p>`;
  const totals = [
    [t('progress'), `${formatPercent(percent)}%`],
    [t('served'), servedDays],
    [t('remaining'), remainingDays],
  ];
  return html`<div class="card">
      <small>${service(plan.category)}${rank && ` · ${service(rank)}`}</small>
      <b class="count" elementtiming="countdown">${formatDDay(countdown)}</b>
      ${state === 'before' && dated(startDateName(service, plan.category), plan.enlistmentDate)}
      ${dated(endDateName(service, plan.category), plan.dischargeDate)}
      ${!plan.dischargeAdjusted && isEstimate(plan.term) && html`<mark>${service('estimate')}</mark>`}
      <svg aria-hidden="true"><rect width="${formatPercent(percent)}%" height="100%" /></svg>
    </div>
    <dl>
      ${totals.map(
        ([label, figure]) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${figure}</dd>
          </div>`
      )}
    </dl>`;
}

function entryRow(entry: Entry, serving: Serving, today: Day, language: Language): Html {
  const t = translator(scheduleWords, language);
  const away = daysBetween(today, entry.start);
  const name = entryName(entry, serving, language);
  // A line may break between two dates, and not inside one.
  const dates = entryDates(entry, serving, language, today).split(/(?<=[–·])\s/);
  const planned = entry.type === 'leave' && isTentative(entry, today);
  const kind =
    isEvent(entry) && entry.type !== 'custom' && t(planned ? 'plannedLeave' : entry.type);
  return html`<li>
    <b>${away < 0 ? t('nthDay', { count: 1 - away }) : formatDDay(away)}</b>
    <p>
      ${name} ${kind && kind !== name && html`<mark class="${entry.type}">${kind}</mark>`}
      <small>${dates.map((part) => html`<span>${part}</span> `)}</small>
    </p>
  </li>`;
}

function waysToFollow({ token, url, language }: Visit): Html {
  const t = translator(pageWords, language);
  const feed = `${url}/calendar.ics?lang=${language}`;
  return html`<nav aria-labelledby="keep">
      <h2 id="keep">${t('keep')}</h2>
      <a href="${feed.replace(/^https?/, 'webcal')}">${t('subscribe')}</a>
      <a href="majung://follow?link=${token}">${t('openApp')}</a>
      <a href="/follow?link=${token}">${t('openWeb')}</a>
    </nav>
    <details>
      <summary>${t('address')}</summary>
      ${t('address.text')}<code>${feed}</code>
    </details>`;
}

export function countdownPage({ countdown, updatedAt }: Published, visit: Visit): Content {
  const { language, now } = visit;
  const t = translator(pageWords, language);
  const today = koreanDay(now);
  const dayText = (day: Day): string => formatDay(day, language, today);
  const { serving, events } = openCountdown(countdown);
  const { coming } = splitAtToday(allEntries(serving, events, today), today);
  const rows = coming.slice(0, MOST_ROWS).map((each) => entryRow(each, serving, today, language));
  const more = coming.length - rows.length;

  const body = html`${countdownCard(serving.plan, now, language)}
    ${
      rows.length > 0 &&
      html`<h2>${t('coming')}</h2>
        <ul>
          ${rows}
        </ul>`
    }
    ${more > 0 && html`<small>${t('more', { count: more })}</small>`} ${waysToFollow(visit)}
    <footer>${t('updated', { day: dayText(koreanDay(new Date(updatedAt))) })}</footer>`;
  // A page that is left open loads itself again when the day turns.
  const untilMidnight = koreanMidnight(plusDays(today, 1)).getTime() - now.getTime();
  return framePage(
    { language, title: titleOf(serving, today, language), eyebrow: dayText(today), body },
    { headers: { Refresh: String(Math.ceil(untilMidnight / 1000)) } }
  );
}

/** The same for a link that was revoked and one that never was. */
export function endedPage(language: Language): Content {
  const t = translator(pageWords, language);
  const body = html`<p>${t('ended.text')}</p>`;
  return framePage({ language, title: t('ended'), eyebrow: t('name'), body }, { status: 404 });
}
