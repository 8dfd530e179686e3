/** Where each style puts things. Android's cells vary, so positions are measured from the edges. */
import { bear } from './bear';
import { cap } from './cap';
import type { WidgetContent } from './content';
import { bar, confetti, dial, emptyFrame, heart } from './figures';
import type { Inks } from './inks';
import { type Column, digits, noteOf, spread, stacked, words } from './lines';
import { type Canvas, CANVASES, type Drawing, type Shape } from './scene';
import type { WidgetStyle } from './styles';

export const MARGIN = 16;
const SQUARE = CANVASES.small.width;
const DASH_STEP = 11;

interface Sheet extends Canvas {
  content: WidgetContent;
  inks: Inks;
  /** The whole width between the margins. */
  page: Column;
  photoUri?: string;
}

type Layout = (sheet: Sheet) => Drawing;

const from = (x: number, { width }: Canvas): Column => ({ x, width: width - MARGIN - x });

/** Name, D-day and bar, down the whole height of a column. */
function countdown({ content, inks, height }: Sheet, column: Column, top = column): Drawing {
  const { main, progress, fraction } = content;
  return {
    shapes: bar(fraction, inks, { ...column, y: height - 21 }),
    lines: [
      words(main.label, inks.faint, top, 25, 13),
      ...noteOf(main, inks, top, 41),
      digits(main.value, inks.accent, top, height / 2 - (main.note ? 3 : 10), 56),
      ...spread(progress, inks, column, height - 37),
    ],
  };
}

/** The cap on its way to the heart. */
function road({ content, inks, page }: Sheet, y: number, capWidth: number): Shape[] {
  const heartWidth = capWidth * 0.54;
  const end = page.x + page.width - heartWidth - 2;
  const x = page.x + capWidth / 2 + (end - page.x - capWidth) * content.fraction;
  const stroke = { y: y + 2, radius: 0, colour: inks.accent };
  const dashes = Array.from(
    { length: Math.floor((end - x - capWidth / 5) / DASH_STEP) },
    (_, index) => ({
      ...stroke,
      x: end - 5 - index * DASH_STEP,
      width: 6,
      height: 2,
      opacity: 0.35,
    })
  );
  return [
    { ...stroke, x: (page.x + x) / 2, width: content.fraction && x - page.x, height: 3.5 },
    ...dashes,
    ...heart(inks.love, { x: end + 2 + heartWidth / 2, y: y + 2, width: heartWidth }),
    ...cap(content, inks.cloth, { x, y, width: capWidth }),
  ];
}

function capOnShow({ content, inks }: Sheet, x: number, y: number, width: number): Shape[] {
  const at = { x, y, width };
  return [...(content.home ? confetti(inks, at) : []), ...cap(content, inks.cloth, at)];
}

function bearOnShow({ content, inks }: Sheet, x: number, y: number, width: number): Shape[] {
  const thrown = content.home
    ? confetti(inks, { x: x + width / 16, y: y - width / 12, width })
    : [];
  return [...thrown, ...bear(content.character, { x, y, width })];
}

/** A picture over the countdown. */
function above({ content, inks, page, height }: Sheet, picture: Shape[], drop = 0): Drawing {
  const centred: Column = { ...page, align: 'center' };
  return {
    shapes: picture,
    lines: stacked(content.countdown, inks, centred, height / 2 + 22 + drop, 30 - drop / 2),
  };
}

/** A picture in the left square, and the countdown beside it. */
function beside(sheet: Sheet, picture: Shape[], gap = 6): Drawing {
  const { shapes, lines } = countdown(sheet, from(SQUARE + gap, sheet));
  return { shapes: [...picture, ...shapes], lines };
}

const SMALL: Record<WidgetStyle, Layout> = {
  basic: (sheet) => countdown(sheet, sheet.page),

  cap: (sheet) => above(sheet, capOnShow(sheet, sheet.width / 2, sheet.height / 2 - 28, 96)),

  bear: (sheet) => above(sheet, bearOnShow(sheet, sheet.width / 2, sheet.height / 2 - 26, 84), 7),

  clock: ({ content, inks, page, width, height }) => ({
    shapes: dial(content.clockFraction, inks, { x: width - 34, y: height - 34, width: 38 }),
    lines: [
      ...stacked(content.main, inks, page, 25, 40),
      ...stacked(content.countdown, inks, { ...page, width: page.width - 40 }, height - 47, 22),
    ],
  }),

  photo({ content, inks, page, width, height, photoUri: uri }) {
    const over: Inks = uri ? { ...inks, text: '#FFFFFF', faint: '#FFFFFF' } : inks;
    return {
      photo: uri ? { uri, width, shaded: true } : undefined,
      shapes: uri ? [] : emptyFrame({ x: width - 58, y: 54, width: 68 }),
      lines: stacked(content.countdown, over, page, height - 46, 26),
    };
  },

  distance(sheet) {
    const { content, inks, page, height } = sheet;
    return {
      shapes: road(sheet, height - 56, 36),
      lines: [
        ...stacked(content.main, inks, page, 25, 40),
        ...spread(content.countdown, inks, page, height - 23),
      ],
    };
  },
};

const MEDIUM: Record<WidgetStyle, Layout> = {
  basic(sheet) {
    const { content, inks, page, width, height } = sheet;
    const side: Column = { ...from(width - MARGIN - 118, sheet), align: 'right' };
    const { shapes, lines } = countdown(sheet, page, { ...page, width: page.width - 128 });
    const facts = [content.end, content.next].flatMap((fact, index) =>
      fact ? stacked(fact, inks, side, 25 + index * (height / 2 - 34), 14) : []
    );
    return { shapes, lines: [...lines, ...facts] };
  },

  cap: (sheet) => beside(sheet, capOnShow(sheet, SQUARE / 2 + 3, sheet.height / 2, 120)),

  bear: (sheet) => beside(sheet, bearOnShow(sheet, SQUARE / 2 + 3, sheet.height / 2, 128)),

  clock(sheet) {
    const { content, inks, height } = sheet;
    const column = from(SQUARE + 6, sheet);
    return {
      shapes: dial(content.clockFraction, inks, { x: SQUARE / 2, y: height / 2, width: 124 }),
      lines: [
        ...stacked(content.main, inks, column, height / 2 - 54, 50),
        words(content.who, inks.text, column, height / 2 + 36, 13),
        ...spread(content.countdown, inks, column, height / 2 + 55, 14),
      ],
    };
  },

  photo(sheet) {
    const { height, photoUri: uri } = sheet;
    const frame = uri ? [] : emptyFrame({ x: SQUARE / 2, y: height / 2, width: 108 });
    const photo = uri ? { uri, width: SQUARE, shaded: false } : undefined;
    return { ...beside(sheet, frame, MARGIN), photo };
  },

  distance(sheet) {
    const { content, inks, page, width, height } = sheet;
    const left = { ...page, width: page.width / 2 };
    return {
      shapes: road(sheet, height - 62, 48),
      lines: [
        words(content.main.label, inks.text, left, 27, 14),
        words(content.who, inks.faint, left, 46),
        digits(
          content.main.value,
          inks.text,
          { ...from(width / 2, sheet), align: 'right' },
          36,
          42
        ),
        ...spread(content.countdown, inks, page, height - 23),
      ],
    };
  },
};

/** The lock screen has room for one figure, whatever the style. */
const lock: Layout = ({ content, inks, width }) => {
  const { main, countdown: goal, fraction } = content;
  const column = { x: 0, width };
  return {
    shapes: bar(fraction, inks, { ...column, y: 56 }, 4),
    lines: stacked(main.value === goal.value ? goal : main, inks, column, 9, 28),
  };
};

export function layOut(style: WidgetStyle, sheet: Sheet): Drawing {
  return { small: SMALL[style], medium: MEDIUM[style], lock }[sheet.form](sheet);
}
