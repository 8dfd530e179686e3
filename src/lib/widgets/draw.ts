/** From what is saved to the picture of one widget on one day. */
import { memoize } from 'es-toolkit/function/memoize';

import type { Hex } from '../colour';
import type { Day } from '../dates/day';
import type { ScheduleEvent } from '../schedule/event';
import type { Soldier } from '../service/soldier';
import type { Language } from '../words/define';
import { translator } from '../words/translate';
import { widgetContent } from './content';
import { heart } from './figures';
import { type Inks, inksOn } from './inks';
import { layOut, MARGIN } from './layouts';
import { type Column, words } from './lines';
import type { Canvas, Scene } from './scene';
import { setupOf, WIDGET_COLOURS, type PlacedWidget, type WidgetSetup } from './setup';
import type { WidgetStyle } from './styles';
import { faceWords } from './words';

/** All that the widgets depend on, besides the day. */
export interface WidgetSource {
  soldiers: readonly Soldier[];
  setups: readonly WidgetSetup[];
  language: Language;
  events?: readonly ScheduleEvent[];
  /** Where each setup's photo can be read from, by its name. */
  photoUris?: Record<string, string>;
  /** On Android, the soldier chosen for each placed widget. */
  placed?: readonly PlacedWidget[];
}

export interface Widget {
  soldierId?: string;
  /** With no day, or no soldier, the widget asks for the app to be opened. */
  draw(day: Day | null, canvas: Canvas): Scene;
}

/** iOS turns a lock-screen widget's brightness into opacity. */
const LOCK_INKS: Inks = { ...inksOn('#000000'), text: '#FFFFFF', accent: '#FFFFFF' };

export function widgetOf(
  style: WidgetStyle,
  soldier: Soldier | undefined,
  source: WidgetSource
): Widget {
  const { setups, language, events = [], photoUris = {} } = source;
  const setup = soldier && setupOf(style, soldier, setups);
  const contentOn = setup && memoize(widgetContent(setup, soldier, events, language));
  const photoUri = setup?.photo && photoUris[setup.photo];
  const homeInks = inksOn((setup?.colour ?? WIDGET_COLOURS.paper) as Hex);

  return {
    soldierId: soldier?.id,
    draw(day, canvas) {
      const inks = canvas.form === 'lock' ? LOCK_INKS : homeInks;
      if (!day || !contentOn) return askToOpen(canvas, inks, language);
      const content = contentOn(day);
      const page = { x: MARGIN, width: canvas.width - 2 * MARGIN };
      const drawing = layOut(style, { ...canvas, content, inks, page, photoUri });
      return { ...canvas, ...drawing, ground: inks.ground, spoken: content.spoken };
    },
  };
}

function askToOpen(canvas: Canvas, inks: Inks, language: Language): Scene {
  const t = translator(faceWords, language);
  const { form, width, height } = canvas;
  const column: Column = { x: 8, width: width - 16, align: 'center' };
  const y = height / 2 + (form === 'lock' ? -10 : 16);
  return {
    ...canvas,
    ground: inks.ground,
    spoken: `${t('appName')}, ${t('open')}`,
    shapes: form === 'lock' ? [] : heart(inks.love, { x: width / 2, y: y - 38, width: 34 }),
    lines: [
      words(t('open'), inks.text, column, y, 14),
      words(t('openWhy'), inks.faint, column, y + 20),
    ],
  };
}
