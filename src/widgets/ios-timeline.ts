/** The entries that iOS shows one after another, each from a Korean midnight. */
import { type Day, koreanMidnight, plusDays } from '@/lib/dates/day';
import { clamp } from '@/lib/numbers';
import { widgetOf, type WidgetSource } from '@/lib/widgets/draw';
import { widgetLink } from '@/lib/widgets/link';
import { CANVASES, type Line, PHOTO_SHADE, type Scene } from '@/lib/widgets/scene';
import type { WidgetStyle } from '@/lib/widgets/styles';

export const TIMELINE_DAYS = 200;
/** iOS loads the photo anew for each entry and drops a timeline that grows too large. */
export const PHOTO_DAYS = 45;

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

/** Lists as JSON text: all five timelines share one UserDefaults file, which holds 4 MB. */
interface PackedScene {
  shapes: string;
  lines: string;
}

export interface EntryProps extends Record<keyof typeof CANVASES, PackedScene> {
  ground: string;
  spoken: string;
  link: string;
  scale: number;
  /** Absent when there is none, since UserDefaults takes neither `null` nor `undefined`. */
  photo?: { uri: string; width: number; shade: string[] };
}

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

/** Ends on an entry that asks for the app to be opened, so that a stale number is never shown. */
export function* timelineOf(
  style: WidgetStyle,
  source: WidgetSource,
  today: Day,
  scale: number
): Generator<{ date: Date; props: EntryProps }> {
  const early = widgetOf(style, source);
  const late = widgetOf(style, { ...source, photoUri: undefined });
  const link = widgetLink(early.soldierId);
  const shade = PHOTO_SHADE.map((opacity) => withOpacity('#000000', opacity));
  const days = early.soldierId ? TIMELINE_DAYS : 0;

  for (let index = 0; index <= days; index++) {
    const widget = index < PHOTO_DAYS ? early : late;
    const day = plusDays(today, index);
    const shown = index < days ? day : null;
    const medium = widget.draw(shown, CANVASES.medium);
    const { ground, spoken, photo } = medium;
    yield {
      date: koreanMidnight(day),
      props: {
        small: pack(widget.draw(shown, CANVASES.small)),
        medium: pack(medium),
        lock: pack(widget.draw(shown, CANVASES.lock)),
        ground,
        spoken,
        link,
        scale,
        ...(photo && { photo: { uri: photo.uri, width: photo.width * scale, shade } }),
      },
    };
  }
}
