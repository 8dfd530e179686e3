/** The entries that iOS shows one after another, each from a Korean midnight. */
import { mapValues } from 'es-toolkit/object/mapValues';

import { type Day, koreanMidnight, plusDays } from '@/lib/dates/day';
import { clamp } from '@/lib/numbers';
import { SQUARE_SIDES } from '@/lib/pictures/purposes';
import { type Widget, widgetOf, type WidgetSource } from '@/lib/widgets/draw';
import { widgetLink } from '@/lib/widgets/link';
import { CANVASES, type Line, PHOTO_SHADE, type Scene } from '@/lib/widgets/scene';
import { soldiersBySlot } from '@/lib/widgets/slots';
import { slotName, WIDGET_STYLES, type WidgetStyle } from '@/lib/widgets/styles';

/** What one timeline may cost. iOS draws all of its entries at once, in an extension that has 30 MB. */
export const BUDGET = {
  days: 60,
  /** The timelines share one UserDefaults file, which the extension loads whole. */
  storedBytes: 2_400_000 / WIDGET_STYLES.length,
  views: 2000,
  /** Each entry decodes its photo afresh, at four bytes a pixel. */
  photoBytes: 8 * 2 ** 20,
};

const PHOTO_DAYS = Math.floor(BUDGET.photoBytes / (4 * SQUARE_SIDES.widget ** 2));
/** The layout's stacks, ground, photo and shade. */
const FRAME_VIEWS = 5;

/** Offsets are from the widget's centre. A negative radius makes an ellipse. */
export type PackedShape = [
  x: number,
  y: number,
  width: number,
  height: number,
  colour: string,
  radius: number,
  turn: number,
];
export type PackedLine = [
  x: number,
  y: number,
  width: number,
  size: number,
  colour: string,
  digits: number,
  align: 'leading' | 'center' | 'trailing',
  text: string,
];

/** Lists as JSON text, which takes far less memory in the extension than dictionaries do. */
interface PackedScene {
  shapes: string;
  lines: string;
}

interface Face extends Record<keyof typeof CANVASES, PackedScene> {
  ground: string;
  spoken: string;
  link: string;
  scale: number;
  /** Absent when there is none, since UserDefaults takes neither `null` nor `undefined`. */
  photo?: { uri: string; width: number; shade: string[] };
}

/** A face for each number in use, by its `slotName`. */
export type EntryProps = Partial<Record<string, Face>>;

const ALIGNMENTS = { left: 'leading', center: 'center', right: 'trailing' } as const;

const round = (value: number): number => Math.round(value * 10) / 10;

function withOpacity(colour: string, opacity = 1): string {
  return opacity === 1
    ? colour
    : colour +
        Math.round(opacity * 255)
          .toString(16)
          .padStart(2, '0');
}

function pack({ shapes, lines, width, height }: Scene): PackedScene {
  const packLine = (line: Line): PackedLine => [
    round(line.x + line.width / 2 - width / 2),
    round(line.y - height / 2),
    round(line.width),
    round(line.size),
    line.colour,
    Number(line.face === 'digits'),
    ALIGNMENTS[line.align],
    line.text,
  ];
  const packed = shapes.map((shape): PackedShape => [
    round(shape.x - width / 2),
    round(shape.y - height / 2),
    round(shape.width),
    round(shape.height),
    withOpacity(shape.colour, shape.opacity),
    round(shape.radius ?? -1),
    round(shape.turn ?? 0),
  ]);
  return { shapes: JSON.stringify(packed), lines: JSON.stringify(lines.map(packLine)) };
}

/**
 * A layout cannot measure its widget, but an iPhone's widgets grow in step with its screen. The
 * margins absorb the few points by which that is off.
 */
export function widgetScale(screenWidth: number): number {
  const onIpad = screenWidth > 500;
  return onIpad ? 0.9 : clamp(screenWidth / 393, 0.86, 1.08);
}

function faceOf(widget: Widget, day: Day | null, scale: number): { face: Face; views: number } {
  const scenes = mapValues(CANVASES, (canvas) => widget.draw(day, canvas));
  const { ground, spoken, photo } = scenes.medium;
  const shade = PHOTO_SHADE.map((opacity) => withOpacity('#000000', opacity));
  const counts = Object.values(scenes).map(({ shapes, lines }) => shapes.length + 2 * lines.length);
  return {
    views: FRAME_VIEWS + Math.max(...counts),
    face: {
      ...mapValues(scenes, pack),
      ground,
      spoken,
      link: widgetLink(widget.soldierId),
      scale,
      ...(photo && { photo: { uri: photo.uri, width: photo.width * scale, shade } }),
    },
  };
}

/**
 * As many days as the budget allows, and then an entry that asks for the app to be opened, so that
 * a stale number is never shown.
 */
export function* timelineOf(
  style: WidgetStyle,
  source: WidgetSource,
  today: Day,
  scale: number
): Generator<{ date: Date; props: EntryProps }> {
  const soldiers = [...soldiersBySlot(style, source)];
  const widgetsOf = (from: WidgetSource): [number, Widget][] =>
    soldiers.map(([slot, soldier]) => [slot, widgetOf(style, soldier, from)]);
  const [withPhotos, plain] = [widgetsOf(source), widgetsOf({ ...source, photoUris: {} })];

  function entryOf(
    widgets: [number, Widget][],
    day: Day | null
  ): { props: EntryProps; bytes: number; views: number } {
    const drawn = widgets.map(([slot, widget]) => ({ slot, ...faceOf(widget, day, scale) }));
    const props = Object.fromEntries(drawn.map(({ slot, face }) => [slotName(slot), face]));
    const bytes = new TextEncoder().encode(JSON.stringify(props)).length;
    return { props, bytes, views: Math.max(...drawn.map(({ views }) => views)) };
  }

  const closing = entryOf(plain.length ? plain : [[1, widgetOf(style, undefined, source)]], null);
  let { bytes, views } = closing;
  let day = today;
  for (let index = 0; index < BUDGET.days && plain.length; index++) {
    const entry = entryOf(index < PHOTO_DAYS ? withPhotos : plain, day);
    bytes += entry.bytes;
    views += entry.views;
    if (bytes > BUDGET.storedBytes || views > BUDGET.views) break;
    yield { date: koreanMidnight(day), props: entry.props };
    day = plusDays(day, 1);
  }
  yield { date: koreanMidnight(day), props: closing.props };
}
