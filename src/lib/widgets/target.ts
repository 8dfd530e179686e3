/** What a widget counts to. Once a date has passed it takes the next of its kind, and then discharge. */
import { type Day, daysBetween, plusDays } from '../dates/day';
import { formatDDay } from '../dates/format';
import { entryName } from '../schedule/describe';
import type { Entry, Serving } from '../schedule/entry';
import { isTentative, type ScheduleEvent } from '../schedule/event';
import { milestonesBetween } from '../schedule/milestones';
import { occurrences } from '../schedule/occurrences';
import { byStart, lastDay } from '../schedule/span';
import { scheduleWords } from '../schedule/words';
import { promotionName, serviceWords } from '../service/words';
import { situationOn } from '../today/lead';
import { isMeeting } from '../today/whereabouts';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import type { Fact } from './lines';
import type { WidgetSetup } from './setup';
import { faceWords } from './words';

/** A couple has a day to mark at least this often. */
const COUPLE_STEP = 100;

/** Gives no count on a day when the widget shows the service's own. */
export function targetCount(
  { target = 'discharge', date }: Pick<WidgetSetup, 'target' | 'date'>,
  serving: Serving,
  allEvents: readonly ScheduleEvent[],
  language: Language
): (day: Day) => Fact | undefined {
  if (target === 'discharge') return () => undefined;
  const { soldier, plan } = serving;
  const t = translator(faceWords, language, soldier.version);
  const service = translator(serviceWords, language);
  const schedule = translator(scheduleWords, language);
  const events = occurrences(
    allEvents.filter(({ soldierId }) => soldierId === soldier.id),
    plan
  );
  const inService = (day: Day): boolean => day >= plan.enlistmentDate && day < plan.dischargeDate;

  const count = (event: string, to: Day, day: Day, note?: string | false): Fact => ({
    label: t(to === day ? 'lastDay' : 'until', { event }),
    value: formatDDay(daysBetween(day, to)),
    note: note || undefined,
  });
  const countTo = (entry: Entry, day: Day): Fact =>
    count(
      entryName(entry, serving, language),
      entry.start,
      day,
      entry.type === 'leave' && isTentative(entry, day) && t('planned')
    );

  const counts: Record<typeof target, (day: Day) => Fact | undefined> = {
    meeting(day) {
      if (!inService(day)) return undefined;
      const now = situationOn(serving, events, day);
      if (now.kind === 'meeting') {
        if (now.meeting.start === day) return countTo(now.meeting, day);
        const back = lastDay(now.last);
        return inService(back)
          ? count(t('return'), back, day, schedule(`${now.meeting.type}Now`))
          : undefined;
      }
      const next = events.find((event) => isMeeting(event) && event.start > day);
      const { training } = plan;
      if (training && day <= training.end && !(next && next.start < training.end)) {
        return count(
          service('graduation'),
          training.end,
          day,
          !training.adjusted && service('expected')
        );
      }
      return next && inService(next.start) ? countTo(next, day) : undefined;
    },

    promotion(day) {
      const next = inService(day) && plan.promotions.find((promotion) => promotion.date >= day);
      if (!next) return undefined;
      return count(
        promotionName(service, next.rank),
        next.date,
        day,
        next.earliest && service('earliest')
      );
    },

    couple(day) {
      const [next] = milestonesBetween(serving, day, plusDays(day, COUPLE_STEP))
        .filter(({ type }) => type === 'together' || type === 'anniversary')
        .sort(byStart);
      return next && countTo(next, day);
    },

    date: (day) => (date && date.day >= day ? count(date.title, date.day, day) : undefined),
  };
  return counts[target];
}
