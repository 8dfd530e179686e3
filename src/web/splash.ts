/** Draws the user's own countdown from saved state, before any of the app has loaded. */
import { THEMES } from '../constants/themes';
import type { Appearance } from '../lib/appearance/schema';
import { koreanDay } from '../lib/dates/day';
import { formatDDay, formatDotted } from '../lib/dates/format';
import type { Envelope } from '../lib/saved/format';
import { currentKey } from '../lib/saved/keys';
import type { Settings } from '../lib/saved/settings';
import { countedTo, formatPercent, planService, progressAt, progressOn } from '../lib/service';
import type { Soldier } from '../lib/service/soldier';
import { serviceWords } from '../lib/service/words';
import { languageOf } from '../lib/words/language';

/** The script has no room for migrations: up to these versions, the fields that it reads are alike. */
export const READABLE_VERSIONS = { soldiers: 2, settings: 2, appearance: 2 };

function saved<State>(slice: keyof typeof READABLE_VERSIONS): State | undefined {
  const text = localStorage.getItem(currentKey(Object.keys(localStorage), slice));
  const envelope = JSON.parse(text ?? '{}') as Envelope;
  return envelope.version <= READABLE_VERSIONS[slice] ? (envelope.data as State) : undefined;
}

/** Answers whether there was a countdown to draw. Throws on state that it cannot read. */
export function drawSplash(splash: HTMLElement): boolean {
  const { scheme = 'device', language = 'device' } = saved<Settings>('settings') ?? {};
  const system = matchMedia('(prefers-color-scheme: dark)').matches ? 'night' : 'day';
  const { themeId = 'notebook' } = saved<Appearance>('appearance') ?? {};
  const { palette } = THEMES[themeId][scheme === 'device' ? system : scheme];
  for (const [name, colour] of Object.entries(palette)) {
    splash.style.setProperty(`--${name}`, colour);
  }

  const soldiers = saved<{ list: Soldier[]; activeId: string | null }>('soldiers');
  const soldier = soldiers?.list.find(({ id }) => id === soldiers.activeId) ?? soldiers?.list[0];
  if (!soldier || location.pathname !== '/') return false;

  const now = new Date();
  const plan = planService(soldier);
  const today = koreanDay(now);
  const { countdown } = progressOn(plan, today);
  const words = serviceWords.tables[languageOf(language, navigator.languages)];
  const { event, day } = countedTo(plan, today);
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
