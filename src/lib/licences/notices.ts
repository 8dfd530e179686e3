/** Licence notices, packed so that a paragraph which many of them share is held once. */
export interface Notice<Paragraph = string> {
  name: string;
  /** An SPDX expression. */
  licence: string;
  text: Paragraph[];
}

export interface PackedNotices {
  paragraphs: string[];
  fonts: Notice<number>[];
  libraries: Notice<number>[];
}

/** Undoes a licence file's line wrapping and rules, which would not fit a phone. */
export function paragraphsOf(file: string): string[] {
  return file
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

export function packNotices(fonts: Notice[], libraries: Notice[]): PackedNotices {
  const places = new Map<string, number>();
  function placeOf(paragraph: string): number {
    if (!places.has(paragraph)) places.set(paragraph, places.size);
    return places.get(paragraph)!;
  }
  const pack = (notice: Notice): Notice<number> => ({ ...notice, text: notice.text.map(placeOf) });
  return { fonts: fonts.map(pack), libraries: libraries.map(pack), paragraphs: [...places.keys()] };
}
