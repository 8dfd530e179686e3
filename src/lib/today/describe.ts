/** A day's lead in words. */
import { type Day, daysBetween, weekdayOf } from '../dates/day';
import { formatDay, formatDDay } from '../dates/format';
import { entryDates, entryName } from '../schedule/describe';
import type { Milestone, Serving } from '../schedule/entry';
import { lastDay } from '../schedule/span';
import { scheduleWords } from '../schedule/words';
import { endKey, placeOf, rankOn, reserveOn, type ServicePlan, startKey } from '../service';
import { serviceWords } from '../service/words';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import type { Lead } from './lead';
import { livesInBarracks } from './whereabouts';
import { todayWords } from './words';

export interface LeadText {
  headline: string;
  detail: string;
}

/** The warm line under an occasion's name. */
export function occasionLine(
  occasion: Milestone,
  { soldier }: Serving,
  language: Language
): string {
  const unsure = occasion.type === 'promotion' && occasion.promotion.earliest;
  return translator(
    todayWords,
    language,
    soldier.version
  )(`line.${unsure ? 'earliest' : occasion.type}`);
}

/** The Sundays from `day` to the eve of discharge. */
function weekendsLeft({ dischargeDate }: ServicePlan, day: Day): number {
  return Math.floor((daysBetween(day, dischargeDate) + ((weekdayOf(day) + 6) % 7)) / 7);
}

/** `훈련병 3주차 · 수료식 D-21`, `휴가 중 · 복귀 D-1` or `예비역 병장`, each with a line of detail. */
export function leadText(lead: Lead, serving: Serving, today: Day, language: Language): LeadText {
  const { soldier, plan } = serving;
  const t = translator(todayWords, language, soldier.version);
  const service = translator(serviceWords, language);
  const to = (day: Day): { dDay: string } => ({ dDay: formatDDay(daysBetween(today, day)) });
  const dated = (day: Day): string => formatDay(day, language, today);
  const end = service(endKey(plan.category));

  switch (lead.kind) {
    case 'occasion': {
      const [first] = lead.occasions;
      const names = lead.occasions.map((each) => entryName(each, serving, language)).join(' · ');
      return {
        headline: first.type === 'discharge' ? t('congratulations', { event: end }) : names,
        detail: occasionLine(first, serving, language),
      };
    }
    case 'before': {
      const count = daysBetween(today, plan.enlistmentDate);
      const event = service(startKey(plan.category)).toLowerCase();
      return {
        headline: t(count > 1 ? 'before' : 'before.eve', { event, count }),
        detail: dated(plan.enlistmentDate),
      };
    }
    case 'recruit':
      return {
        headline: t('recruit', { week: lead.week, ...to(lead.graduation) }),
        detail: t(plan.training?.adjusted ? 'recruit.set' : 'recruit.expected', {
          day: dated(lead.graduation),
        }),
      };
    case 'exercise':
      return {
        headline: t('exercise', to(lead.contact)),
        detail: t('exercise.until', {
          name: entryName(lead.exercise, serving, language),
          day: dated(lastDay(lead.exercise)),
        }),
      };
    case 'meeting': {
      const { meeting } = lead;
      const now = translator(scheduleWords, language)(`${meeting.type}Now`);
      const back = lastDay(lead.last);
      const until =
        back >= plan.dischargeDate
          ? t('next', { name: end, ...to(plan.dischargeDate) })
          : t(back === today ? 'return.today' : 'return', to(back));
      const staysOut = meeting.type === 'leave' || meeting.type === 'overnight';
      return {
        headline: staysOut ? `${now} · ${until}` : now,
        detail: entryDates(meeting, serving, language, today),
      };
    }
    case 'waiting': {
      const { next } = lead;
      if (next) {
        return {
          headline: t('next', { name: entryName(next, serving, language), ...to(next.start) }),
          detail: entryDates(next, serving, language, today),
        };
      }
      const count = weekendsLeft(plan, today);
      return {
        headline: t(livesInBarracks(plan, today) ? 'home' : 'next', {
          name: end,
          ...to(plan.dischargeDate),
        }),
        detail: t(count ? 'weekendsLeft' : 'lastWeek', { count }),
      };
    }
    case 'after': {
      const rank = rankOn(plan, today);
      const year = reserveOn(plan, today)?.year;
      const keepsRank = rank && ['soldier', 'nco', 'officer'].includes(placeOf(rank).ladder);
      const title = keepsRank
        ? t('reservist', { rank: service(rank) })
        : service(`${endKey(plan.category)}Done`);
      return {
        headline: year ? `${title} · ${t('reserveYear', { year })}` : title,
        detail: t('since', {
          event: end.toLowerCase(),
          count: daysBetween(plan.dischargeDate, today),
        }),
      };
    }
  }
}
