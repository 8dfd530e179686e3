/** What Home says today about the soldier on screen. */
import { useEvents } from '@/hooks/schedule/use-events';
import { useSoldier } from '@/hooks/use-soldier';
import { useLocalToday, useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import { quoteOn } from '@/lib/quotes';
import type { Serving } from '@/lib/schedule/entry';
import type { Occurrence } from '@/lib/schedule/occurrences';
import { scheduleWords } from '@/lib/schedule/words';
import { progressOn } from '@/lib/service';
import { type Lead, leadOn, type Situation, situationOn } from '@/lib/today/lead';
import { daysTogether } from '@/lib/today/occasion';
import { homeWords } from '@/locales/home';

export interface HomeDay {
  serving: Serving;
  events: readonly Occurrence[];
  today: Day;
  /** Today is discharge day. */
  lastDay: boolean;
  lead: Lead;
  /** The lead itself, unless an occasion has taken its place. */
  situation: Situation;
  eyebrow: string;
  title: string;
  quote: string;
}

export function useHomeDay(): HomeDay {
  const t = useWords(homeWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const today = useToday();
  const abroad = useLocalToday() !== today;
  const serving = useSoldier();
  const events = useEvents(serving);
  const { soldier, plan } = serving;

  const date = formatDay(today, language, today);
  const count = daysTogether(soldier, today);
  const lastDay = today === plan.dischargeDate;
  const stage = lastDay ? 'lastDay' : progressOn(plan, today).state;
  const situation = situationOn(serving, events, today);
  return {
    serving,
    events,
    today,
    lastDay,
    situation,
    lead: leadOn(serving, events, today),
    eyebrow: [abroad ? t('inKorea', { date }) : date, count && schedule('together', { count })]
      .filter(Boolean)
      .join(' · '),
    title: t(`title.${stage}`, { name: soldier.nickname }),
    quote: quoteOn(plan, today, soldier.version, language, situation.kind),
  };
}
