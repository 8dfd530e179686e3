/** Draws the user's own countdown from saved state, before any of the app has loaded. */
import { PALETTES } from '../constants/tokens';
import { koreanDay } from '../lib/dates/day';
import { formatDDay, formatDotted } from '../lib/dates/format';
import type { Envelope } from '../lib/saved/format';
import { currentKey } from '../lib/saved/keys';
import type { Settings } from '../lib/saved/settings';
import {
  endKey,
  formatPercent,
  planService,
  progressAt,
  progressOn,
  startKey,
} from '../lib/service';
import type { Soldier } from '../lib/service/soldier';
import { serviceWords } from '../lib/service/words';
import { pickLanguage } from '../lib/words/define';

/** The script has no room for migrations, so any other version waits for the app. */
const READABLE_VERSION = 1;

function saved<State>(slice: string): State | undefined {
  const text = localStorage.getItem(currentKey(Object.keys(localStorage), slice));
  const envelope = JSON.parse(text ?? '{}') as Envelope;
  return envelope.version === READABLE_VERSION ? (envelope.data as State) : undefined;
}

/** Answers whether there was a countdown to draw. Throws on state that it cannot read. */
export function drawSplash(splash: HTMLElement): boolean {
  const { scheme = 'device', language = 'device' } = saved<Settings>('settings') ?? {};
  const system = matchMedia('(prefers-color-scheme: dark)').matches ? 'night' : 'day';
  for (const [name, colour] of Object.entries(PALETTES[scheme === 'device' ? system : scheme])) {
    splash.style.setProperty(`--${name}`, colour);
  }

  const soldiers = saved<{ list: Soldier[]; activeId: string | null }>('soldiers');
  const soldier = soldiers?.list.find(({ id }) => id === soldiers.activeId) ?? soldiers?.list[0];
  if (!soldier || location.pathname !== '/') return false;

  const now = new Date();
  const plan = planService(soldier);
  const { state, countdown } = progressOn(plan, koreanDay(now));
  const words =
    serviceWords.tables[language === 'device' ? pickLanguage(navigator.languages) : language];
  const [event, day] =
    state === 'before'
      ? [startKey(plan.category), plan.enlistmentDate]
      : [endKey(plan.category), plan.dischargeDate];
  const lines = [
    soldier.nickname,
    `${words[event]} · ${words[plan.category]}`,
    formatDotted(day),
    formatDDay(countdown),
    `${formatPercent(progressAt(plan, now).percent)}%`,
  ];
  splash.querySelectorAll('p').forEach((line, index) => (line.textContent = lines[index]!));
  splash.className = 'counting';
  return true;
}
