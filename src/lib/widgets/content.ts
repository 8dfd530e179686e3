/** Decides what a widget says on a day. iOS, Android and the preview only draw it. */
import { type Day, daysBetween } from '../dates/day';
import { formatDDay, formatDotted } from '../dates/format';
import { pad } from '../numbers';
import {
  endKey,
  formatPercent,
  nextPromotion,
  planService,
  progressOn,
  type Rank,
  rankOn,
  startKey,
} from '../service';
import type { Soldier } from '../service/soldier';
import { endDateName, promotionName, serviceWords, startDateName } from '../service/words';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import type { WidgetStyle } from './styles';
import { faceWords } from './words';

export interface Fact {
  label: string;
  value: string;
}

export interface WidgetContent {
  /** The large figure under its title: `D-244`, `13:20` or `244m`. */
  main: Fact;
  /** `민준 · 상병` */
  who: string;
  /** `전역까지` and `D-244` */
  countdown: Fact;
  /** `전역일` and `2027.09.08` */
  end: Fact;
  /** The enlistment or the next promotion, while one is to come. */
  next?: Fact;
  /** Goes with the bar: `복무율` and `55.55%`, or the day on which it starts to fill. */
  progress: Fact;
  /** Days served ÷ all days. */
  fraction: number;
  rank: Rank | null;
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

/** Takes the day last, so that a timeline of many days plans and translates only once. */
export function widgetContent(
  style: WidgetStyle,
  soldier: Soldier,
  language: Language
): (day: Day) => WidgetContent {
  const plan = planService(soldier);
  const { category, promotions } = plan;
  const t = translator(faceWords, language, soldier.version);
  const service = translator(serviceWords, language);

  const titles = { clock: t('clock'), distance: t('distance'), served: t('served') };
  const goals = {
    before: t('until', { event: service(startKey(category)) }),
    serving: t('until', { event: service(endKey(category)) }),
    lastDay: t('lastDay', { event: service(endKey(category)) }),
    discharged: service(`${endKey(category)}Done`),
  };
  const start = {
    label: startDateName(service, category),
    value: formatDotted(plan.enlistmentDate),
  };
  const waiting = { label: service(startKey(category)), value: start.value.slice('YYYY.'.length) };
  const end = { label: endDateName(service, category), value: formatDotted(plan.dischargeDate) };
  const ranks = [plan.firstRank ?? [], promotions.map(({ rank }) => rank)].flat();
  const rankNames = new Map(ranks.map((rank) => [rank, service(rank)]));
  const promotionNames = new Map(ranks.map((rank) => [rank, promotionName(service, rank)]));

  return (day) => {
    const { state, servedDays, remainingDays, countdown, percent } = progressOn(plan, day);
    const rank = state === 'serving' ? rankOn(plan, day) : null;
    const who = rank ? `${soldier.nickname} · ${rankNames.get(rank)}` : soldier.nickname;
    const goal = goals[countdown === 0 ? 'lastDay' : state];
    const dDay = formatDDay(countdown);
    const promotion = nextPromotion(plan, day);
    const own: Partial<Record<WidgetStyle, Fact>> = {
      clock: { label: titles.clock, value: serviceClock(servedDays, plan.totalDays) },
      distance: { label: titles.distance, value: `${remainingDays}m` },
    };
    const main = own[style];
    const home = remainingDays === 0;
    const served = home
      ? { label: goal, value: '100%' }
      : { label: titles.served, value: `${formatPercent(percent)}%` };
    return {
      main: main ?? { label: who, value: dDay },
      who,
      countdown: { label: goal, value: dDay },
      end,
      next:
        state === 'before'
          ? start
          : promotion && {
              label: promotionNames.get(promotion.rank)!,
              value: formatDDay(daysBetween(day, promotion.date)),
            },
      progress: state === 'before' ? waiting : served,
      fraction: percent / 100,
      rank,
      home,
      spoken: `${main ? `${main.label} ${main.value}, ` : ''}${who}, ${goal} ${dDay}`,
    };
  };
}
