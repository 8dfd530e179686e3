/** Sets a widget's text, shrinking a line that would not fit its width. */
import type { Hex } from '../colour';
import type { Fact } from './content';
import type { Inks } from './inks';
import type { Line } from './scene';

/** A strip of the widget that lines are set in. */
export interface Column {
  x: number;
  width: number;
  align?: Line['align'];
}

/** In ems. SF Mono, which iOS uses, is a little wider than IBM Plex Mono. */
const DIGIT_WIDTH = 0.62;
const SMALLEST_WORDS = 10;

/** An estimate, in ems: each system has its own font. */
function wordsWidth(text: string): number {
  const narrow = text.match(/[ -\u2e7f]/g)?.length ?? 0;
  return narrow * 0.52 + (text.length - narrow) * 0.95;
}

export function words(text: string, colour: Hex, column: Column, y: number, size = 12): Line {
  const fitted = Math.max(SMALLEST_WORDS, Math.min(size, column.width / wordsWidth(text)));
  return { align: 'left', ...column, text, colour, y, size: fitted, face: 'words' };
}

export function digits(text: string, colour: Hex, column: Column, y: number, size: number): Line {
  const fitted = Math.min(size, column.width / (text.length * DIGIT_WIDTH));
  return { align: 'left', ...column, text, colour, y, size: fitted, face: 'digits' };
}

/** A label at `y`, over its value. */
export function stacked(fact: Fact, inks: Inks, column: Column, y: number, size: number): Line[] {
  return [
    words(fact.label, inks.faint, column, y),
    digits(fact.value, inks.text, column, y + 10 + size / 2, size),
  ];
}

/** A label at the left of a column, and its value at the right. */
export function spread(fact: Fact, inks: Inks, { x, width }: Column, y: number, size = 12): Line[] {
  const taken = fact.value.length * DIGIT_WIDTH * size;
  const right: Column = { x: x + width - taken, width: taken, align: 'right' };
  return [
    words(fact.label, inks.faint, { x, width: width - taken - 4 }, y),
    digits(fact.value, inks.text, right, y, size),
  ];
}
