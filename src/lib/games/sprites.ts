/** What to draw for a board of 2048, and for the move that led to it. */
import type { Journey } from './merge';

export interface Sprite extends Journey {
  /** The same for whatever rests in a cell, so that a tile that stays put is not drawn anew. */
  key: string;
  entrance: 'slides' | 'merged' | 'new';
}

/** From back to front: a merged tile covers the two that slide under it. */
export function spritesOf(cells: number[], journeys: Journey[] = []): Sprite[] {
  const absorbed: Sprite[] = [];
  const resting = cells.flatMap((level, to): Sprite[] => {
    if (!level) return [];
    const arrivals = journeys.filter((journey) => journey.to === to);
    const key = `in ${to}`;
    if (arrivals.length === 1) return [{ ...arrivals[0]!, key, entrance: 'slides' }];
    for (const journey of arrivals) {
      absorbed.push({ ...journey, key: `from ${journey.from}`, entrance: 'slides' });
    }
    return [{ from: to, to, level, key, entrance: arrivals.length ? 'merged' : 'new' }];
  });
  return [...absorbed, ...resting];
}
