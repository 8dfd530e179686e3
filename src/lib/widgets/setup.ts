/** What the user chose for each widget, and what each version starts with. */
import * as v from 'valibot';

import { daySchema } from '../dates/schema';
import { mediaNameSchema } from '../files/media-name';
import type { Soldier } from '../service/soldier';
import { storedText } from '../text/fields';
import type { Version } from '../words/define';
import { SLOTS, WIDGET_STYLES, type WidgetStyle } from './styles';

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

const TARGET_KINDS = ['discharge', 'meeting', 'promotion', 'couple', 'date'] as const;
export type TargetKind = (typeof TARGET_KINDS)[number];

export const MAX_DATE_TITLE = 20;

const setupSchema = v.object({
  style: v.picklist(WIDGET_STYLES),
  soldierId: v.string(),
  colour: v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/)),
  /** A square picture's name in the media store. */
  photo: v.optional(mediaNameSchema),
  /** Discharge when it is left out. */
  target: v.optional(v.picklist(TARGET_KINDS)),
  date: v.optional(v.object({ day: daySchema, title: storedText(MAX_DATE_TITLE) })),
  /** See slots.ts. Left out when others hold every number. */
  slot: v.optional(v.picklist(SLOTS)),
});

/** A soldier has at most one setup of each style. */
export const widgetsSchema = v.array(setupSchema);

export type WidgetSetup = v.InferOutput<typeof setupSchema>;

/** The soldier chosen for one widget on an Android home screen, by the system's id for it. */
export const placedWidgetSchema = v.object({ id: v.string(), soldierId: v.string() });
export type PlacedWidget = v.InferOutput<typeof placedWidgetSchema>;

const setupKey = ({ style, soldierId }: Pick<WidgetSetup, 'style' | 'soldierId'>): string =>
  `${style}:${soldierId}`;

/** In the order in which the setup screen offers them. */
// prettier-ignore
const STARTERS: Record<Version, Record<WidgetStyle, keyof typeof WIDGET_COLOURS>> = {
  partner: { distance: 'paper', photo: 'blush', bear: 'butter', basic: 'wine', cap: 'paper', clock: 'olive' },
  soldier: { clock: 'olive', cap: 'paper', basic: 'ink', distance: 'sprout', bear: 'sky', photo: 'navy' },
  parent: { basic: 'paper', photo: 'sky', cap: 'sprout', bear: 'butter', distance: 'paper', clock: 'navy' },
};

export function stylesFor(version: Version): WidgetStyle[] {
  return Object.keys(STARTERS[version]) as WidgetStyle[];
}

/** The distance widget's metres always mean the days left to serve. */
export const takesTarget = (style: WidgetStyle): boolean => style !== 'distance';

export function targetsFor(version: Version): TargetKind[] {
  return TARGET_KINDS.filter((kind) => kind !== 'couple' || version !== 'parent');
}

/** His saved setup of a style, or else the one that his version starts with. */
export function setupOf(
  style: WidgetStyle,
  soldier: Soldier,
  saved: readonly WidgetSetup[]
): WidgetSetup {
  const starter = {
    style,
    soldierId: soldier.id,
    colour: WIDGET_COLOURS[STARTERS[soldier.version][style]],
  };
  return saved.find((setup) => setupKey(setup) === setupKey(starter)) ?? starter;
}

export const photoNames = (setups: readonly WidgetSetup[]): string[] =>
  setups.flatMap(({ photo }) => photo ?? []);

/** `saved` with each of `changed` in the place of its earlier self. */
export function withSetups(
  saved: readonly WidgetSetup[],
  changed: readonly WidgetSetup[]
): WidgetSetup[] {
  return [...new Map([...saved, ...changed].map((setup) => [setupKey(setup), setup])).values()];
}
