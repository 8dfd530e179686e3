/** Decides what a widget says on a day. iOS, Android and the preview only draw it. */
import { type Character, characterOn } from '../appearance/character';
import { type Day, daysBetween, koreanMidnight } from '../dates/day';
import { formatDDay, formatDotted } from '../dates/format';
import { pad } from '../numbers';
import type { ScheduleEvent } from '../schedule/event';
import {
  endKey,
  formatPercent,
  isEstimate,
  nextPromotion,
  planService,
  progressAt,
  type Rank,
  rankOn,
  startKey,
} from '../service';
import type { Soldier } from '../service/soldier';
import { endDateName, promotionName, serviceWords, startDateName } from '../service/words';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import type { Fact } from './lines';
import { takesTarget, type WidgetSetup } from './setup';
import type { WidgetStyle } from './styles';
import { targetCount } from './target';
import { faceWords } from './words';

export interface WidgetContent {
  /** The large figure under its title: `D-244`, `13:20` or `244m`. */
  main: Fact;
  /** `민준 · 상병` */
  who: string;
  /** `전역까지` and `D-244`, or `휴가까지` and `D-18` */
  countdown: Fact;
  /** The count is to the setup's own target, and not to enlistment or discharge. */
  aimed: boolean;
  /** `전역일` and `2027.09.08` */
  end: Fact;
  /** The enlistment or the next promotion, while one is to come. */
  next?: Fact;
  /** Goes with the bar: `복무율` and `55.5%`, or the count to discharge where another date leads. */
  progress: Fact;
  /** The share served at the day's first instant, so that it is never ahead of Home. */
  fraction: number;
  /** Days served ÷ all days, which the clock goes by. */
  clockFraction: number;
  rank: Rank | null;
  character: Character;
  /** True from the discharge date on. */
  home: boolean;
  /** One line for a screen reader. */
  spoken: string;
}

/** The whole service as one day: 305 of 549 days is `13:20`, and only the last is `24:00`. */
function serviceClock(servedDays: number, totalDays: number): string {
  const minutes = Math.floor((servedDays * 24 * 60) / totalDays);
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

const aloud = ({ label, note, value }: Fact): string =>
  [label, note, value].filter(Boolean).join(' ');

/** Takes the day last, so that a timeline of many days plans the service only once. */
export function widgetContent(
  setup: Pick<WidgetSetup, 'style' | 'target' | 'date'>,
  soldier: Soldier,
  events: readonly ScheduleEvent[],
  language: Language
): (day: Day) => WidgetContent {
  const plan = planService(soldier);
  const { category } = plan;
  const t = translator(faceWords, language, soldier.version);
  const service = translator(serviceWords, language);
  const [startName, endName] = [service(startKey(category)), service(endKey(category))];
  const estimate =
    !plan.dischargeAdjusted && isEstimate(plan.term) ? service('estimate') : undefined;
  const targetOn = targetCount(
    takesTarget(setup.style) ? setup : {},
    { soldier, plan },
    events,
    language
  );

  const goals = {
    before: t('until', { event: startName }),
    serving: t('until', { event: endName }),
    lastDay: t('lastDay', { event: endName }),
    discharged: service(`${endKey(category)}Done`),
  };
  const start = {
    label: startDateName(service, category),
    value: formatDotted(plan.enlistmentDate),
  };
  const waiting = { label: startName, value: start.value.slice('YYYY.'.length) };
  const end = {
    label: endDateName(service, category),
    value: formatDotted(plan.dischargeDate),
    note: estimate,
  };

  function promotionAfter(day: Day): Fact | undefined {
    const promotion = setup.target === 'promotion' ? undefined : nextPromotion(plan, day);
    return (
      promotion && {
        label: promotionName(service, promotion.rank),
        value: formatDDay(daysBetween(day, promotion.date)),
        note: promotion.earliest ? service('earliest') : undefined,
      }
    );
  }

  /** Under another date's count: the couple's days so far, or else whose service it is. */
  function footing(own: Fact, day: Day): Fact {
    if (setup.target !== 'couple') return { ...own, label: `${soldier.nickname} · ${own.label}` };
    return {
      label: t('together'),
      value: t('days', { count: daysBetween(soldier.anniversary!, day) + 1 }),
    };
  }

  return (day) => {
    const { state, servedDays, remainingDays, countdown, percent } = progressAt(
      plan,
      koreanMidnight(day)
    );
    const rank = state === 'serving' ? rankOn(plan, day) : null;
    const who = rank ? `${soldier.nickname} · ${service(rank)}` : soldier.nickname;
    const own = { label: goals[countdown === 0 ? 'lastDay' : state], value: formatDDay(countdown) };
    const aimed = targetOn(day);
    const figures: Partial<Record<WidgetStyle, Fact>> = {
      clock: { label: t('clock'), value: serviceClock(servedDays, plan.totalDays) },
      distance: { label: t('distance'), value: `${remainingDays}m` },
    };
    const figure = figures[setup.style];
    const home = remainingDays === 0;
    const served = home
      ? { ...own, value: '100%' }
      : { label: t('served'), value: `${formatPercent(percent, 1)}%` };
    return {
      main: figure ?? aimed ?? { ...own, label: who },
      who,
      countdown: aimed ?? own,
      aimed: aimed !== undefined,
      end,
      next: state === 'before' ? start : promotionAfter(day),
      progress: aimed ? footing(own, day) : state === 'before' ? waiting : served,
      fraction: percent / 100,
      clockFraction: servedDays / plan.totalDays,
      rank,
      character: characterOn(plan, day),
      home,
      spoken: [figure && aloud(figure), who, aloud(aimed ?? own)].filter(Boolean).join(', '),
    };
  };
}
