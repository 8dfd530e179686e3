/** What the user chose for each widget, and what each version starts with. */
import { z } from 'zod';

import { mediaNameSchema } from '../files/media-name';
import type { Soldier } from '../service/soldier';
import type { Version } from '../words/define';
import { WIDGET_STYLES, type WidgetStyle } from './styles';

export const WIDGET_COLOURS = {
  paper: '#FAF8F1',
  olive: '#3B4A26',
  navy: '#1F3A5F',
  wine: '#8E2F45',
  ink: '#1A1C16',
  blush: '#F6DAD9',
  sky: '#D6E5F0',
  sprout: '#DCE5C3',
  butter: '#F5E3AE',
  lilac: '#E2DAF0',
} as const;

/** In pixels. It fills the largest small widget, and fits the 30 MB that iOS gives a widget. */
export const WIDGET_PHOTO_SIDE = 540;

const setupSchema = z.object({
  style: z.enum(WIDGET_STYLES),
  soldierId: z.string(),
  colour: z.string().regex(/^#[\dA-F]{6}$/),
  /** A square picture's name in the media store. */
  photo: mediaNameSchema.optional(),
});

export const widgetsSchema = z.array(setupSchema).max(WIDGET_STYLES.length);

export type WidgetSetup = z.infer<typeof setupSchema>;

/** In the order in which the setup screen offers them. */
const STARTERS: Record<Version, Record<WidgetStyle, keyof typeof WIDGET_COLOURS>> = {
  partner: { distance: 'paper', photo: 'blush', basic: 'wine', cap: 'paper', clock: 'olive' },
  soldier: { clock: 'olive', cap: 'paper', basic: 'ink', distance: 'sprout', photo: 'navy' },
  parent: { basic: 'paper', photo: 'sky', cap: 'sprout', distance: 'paper', clock: 'navy' },
};

export function stylesFor(version: Version): WidgetStyle[] {
  return Object.keys(STARTERS[version]) as WidgetStyle[];
}

/**
 * A widget that was never set up shows the first soldier, not the one on screen, so that looking
 * at another in the app leaves the home screen alone. Null while there is no soldier.
 */
export function setupOf(
  style: WidgetStyle,
  saved: readonly WidgetSetup[],
  soldiers: readonly Soldier[]
): { setup: WidgetSetup; soldier: Soldier } | null {
  const own = saved.find((each) => each.style === style);
  const soldier = soldiers.find(({ id }) => id === own?.soldierId) ?? soldiers[0];
  if (!soldier) return null;
  const colour = WIDGET_COLOURS[STARTERS[soldier.version][style]];
  return { setup: { style, colour, ...own, soldierId: soldier.id }, soldier };
}
