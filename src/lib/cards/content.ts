/** Decides what the cards say on a day. What the user leaves out never reaches a card. */
import { type Day, plusDays } from '../dates/day';
import { formatDotted } from '../dates/format';
import type { Milestone, Serving } from '../schedule/entry';
import type { Occurrence } from '../schedule/occurrences';
import { covered, touches } from '../schedule/span';
import { scheduleWords } from '../schedule/words';
import { progressOn } from '../service';
import { leadText } from '../today/describe';
import type { LookBack } from '../today/look-back';
import { occasionOn } from '../today/occasion';
import { meetingOn } from '../today/whereabouts';
import { type WidgetContent, widgetContent } from '../widgets/content';
import type { Fact } from '../widgets/lines';
import type { TargetKind } from '../widgets/setup';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import { cardFaceWords } from './words';

export interface Shown {
  name: boolean;
  dates: boolean;
}

export interface CardSource extends Serving {
  /** His occurrences, in order. */
  events: readonly Occurrence[];
  lookBack: LookBack;
  today: Day;
  language: Language;
}

export type NumberKind = 'service' | 'meeting' | 'together' | 'share';
export type GridDay = 'served' | 'together' | 'ahead';

export interface CardContent {
  /** `민준이를 기다리며` */
  heading: string;
  /** `전역일 2027.09.08` */
  dateLine?: string;
  /** From 0 to 1. */
  share: number;
  /** The big numbers that there are to choose from. */
  numbers: { service: Fact } & Partial<Record<NumberKind, Fact>>;
  grid: { title: string; days: GridDay[]; key: { day: GridDay; label: string }[] };
  occasion?: { milestone: Milestone; title: string; line: string; date?: string };
  /** From discharge day on. */
  lookBack?: { title: string; span?: string; totals: Fact[] };
}

const GRID_DAYS: GridDay[] = ['served', 'together', 'ahead'];

function occasionOf(source: CardSource, shown: Shown): CardContent['occasion'] {
  const { today, language } = source;
  const milestone = occasionOn(source, today);
  if (!milestone) return undefined;
  const { headline, detail } = leadText(
    { kind: 'occasion', occasions: [milestone] },
    source,
    today,
    language
  );
  const namesHim = milestone.type === 'birthday' && !shown.name;
  return {
    milestone,
    title: namesHim ? translator(scheduleWords, language)('birthday') : headline,
    line: detail,
    date: shown.dates ? formatDotted(today) : undefined,
  };
}

export function cardContent(source: CardSource, shown: Shown): CardContent {
  const { soldier, plan, today, language } = source;
  const t = translator(cardFaceWords, language, soldier.version);
  // An event's own title may well hold his name or a date.
  const events =
    shown.name && shown.dates
      ? source.events
      : source.events.map((event) => ({ ...event, title: '' }));
  const countTo = (target: TargetKind): WidgetContent =>
    widgetContent({ style: 'basic', target }, soldier, events, language)(today);
  const [own, meeting, couple] = [countTo('discharge'), countTo('meeting'), countTo('couple')];
  const { state, servedDays } = progressOn(plan, today);

  const met = events.filter((event) => meetingOn([event], event.start));
  const together = covered(met, plan.enlistmentDate, today);
  const days = Array.from({ length: plan.totalDays }, (_, index): GridDay => {
    if (index >= servedDays) return 'ahead';
    const day = plusDays(plan.enlistmentDate, index);
    return together.some((span) => touches(span, day)) ? 'together' : 'served';
  });

  const { meetings, daysTogether, calls, callSeconds } = source.lookBack;
  const totals = { meetings, daysTogether, calls, callHours: Math.floor(callSeconds / 3600) };

  return {
    heading: t(`${own.home ? 'home' : 'waiting'}${shown.name ? '' : '.nameless'}`, {
      name: soldier.nickname,
    }),
    dateLine: shown.dates ? `${own.end.label} ${own.end.value}` : undefined,
    share: own.fraction,
    numbers: {
      service: own.countdown,
      ...(meeting.aimed && { meeting: meeting.countdown }),
      ...(couple.aimed && { together: couple.progress }),
      ...(state === 'serving' && { share: own.progress }),
    },
    grid: {
      title: t('grid', { total: plan.totalDays, served: servedDays }),
      days,
      key: GRID_DAYS.filter((day) => days.includes(day)).map((day) => ({
        day,
        label: t(`grid.${day}`),
      })),
    },
    occasion: occasionOf(source, shown),
    lookBack: own.home
      ? {
          title: t('lookBack', { count: plan.totalDays }),
          span: shown.dates ? `${formatDotted(plan.enlistmentDate)} – ${own.end.value}` : undefined,
          totals: (Object.keys(totals) as (keyof typeof totals)[])
            .filter((name) => totals[name] > 0)
            .map((name) => ({
              value: t(`${name}.figure`, { figure: totals[name] }),
              label: t(name, { count: totals[name] }),
            })),
        }
      : undefined,
  };
}
