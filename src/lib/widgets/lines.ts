/** Sets a widget's text, shrinking a line that would not fit its width. */
import type { Hex } from '../colour';
import type { Inks } from './inks';
import type { Line } from './scene';

export interface Fact {
  label: string;
  value: string;
  /** What qualifies the value: `빨라도` */
  note?: string;
}

/** A strip of the widget that lines are set in. */
export interface Column {
  x: number;
  width: number;
  align?: Line['align'];
}

/** In ems. SF Mono, which iOS uses, is a little wider than IBM Plex Mono. */
const DIGIT_WIDTH = 0.62;
const LETTER_WIDTH = 0.52;
const SMALLEST_WORDS = 10;
const NOTE_ROOM = 12;

/** An estimate, in ems: each system has its own font. */
function textWidth(text: string, letterWidth: number): number {
  const narrow = text.match(/[ -\u2e7f]/g)?.length ?? 0;
  return narrow * letterWidth + (text.length - narrow) * 0.95;
}

/** `size`, or less where one line of `text` would be wider than `width`. */
export function fittedSize(text: string, face: Line['face'], width: number, size: number): number {
  return Math.min(size, width / textWidth(text, face === 'digits' ? DIGIT_WIDTH : LETTER_WIDTH));
}

export function words(text: string, colour: Hex, column: Column, y: number, size = 12): Line {
  const fitted = Math.max(SMALLEST_WORDS, fittedSize(text, 'words', column.width, size));
  return { align: 'left', ...column, text, colour, y, size: fitted, face: 'words' };
}

export function digits(text: string, colour: Hex, column: Column, y: number, size: number): Line {
  const fitted = fittedSize(text, 'digits', column.width, size);
  return { align: 'left', ...column, text, colour, y, size: fitted, face: 'digits' };
}

/** A note has a line of its own, so that a long label never cuts it off. */
export function noteOf({ note }: Fact, inks: Inks, column: Column, y: number): Line[] {
  return note ? [words(note, inks.faint, column, y, SMALLEST_WORDS)] : [];
}

/** A label at `y`, over its value. A large value shrinks to make room for a note between them. */
export function stacked(fact: Fact, inks: Inks, column: Column, y: number, size: number): Line[] {
  const room = fact.note ? NOTE_ROOM : 0;
  const fitted = Math.max(size - room / 2, Math.min(size, 18));
  return [
    words(fact.label, inks.faint, column, y),
    ...noteOf(fact, inks, column, y + 14),
    digits(fact.value, inks.text, column, y + 10 + room + fitted / 2, fitted),
  ];
}

/** A label at the left of a column, and its value at the right. */
export function spread(fact: Fact, inks: Inks, { x, width }: Column, y: number, size = 12): Line[] {
  const taken = textWidth(fact.value, DIGIT_WIDTH) * size;
  const right: Column = { x: x + width - taken, width: taken, align: 'right' };
  return [
    words(fact.label, inks.faint, { x, width: width - taken - 4 }, y),
    digits(fact.value, inks.text, right, y, size),
  ];
}
