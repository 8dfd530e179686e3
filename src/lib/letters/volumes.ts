/** A conversation divided into the volumes of a book, each small enough to hold in memory. */
import type { Message } from '../api/letters';
import { formatDotted } from '../dates/format';
import { dayWritten } from './words';

export const VOLUME_LIMITS = { letters: 250, cheers: 2000, photos: 60 };
export const COUNTED = ['letters', 'cheers', 'photos'] as const;

export interface Volume extends Record<(typeof COUNTED)[number], number> {
  /** From 1. */
  number: number;
  /** The oldest first. */
  messages: Message[];
}

/** Takes the messages newest first. A letter that its reader has not opened is left out. */
export function volumesOf(messages: readonly Message[]): Volume[] {
  const volumes: Volume[] = [];
  for (const message of messages.filter(({ text }) => text !== null).reverse()) {
    const size =
      message.kind === 'letter'
        ? { letters: 1, cheers: 0, photos: message.photos.length }
        : { letters: 0, cheers: 1, photos: 0 };
    const last = volumes.at(-1);
    if (!last || COUNTED.some((what) => last[what] + size[what] > VOLUME_LIMITS[what])) {
      volumes.push({ number: volumes.length + 1, messages: [message], ...size });
      continue;
    }
    last.messages.push(message);
    for (const what of COUNTED) last[what] += size[what];
  }
  return volumes;
}

/** `2026.04.03 – 2027.01.08` */
export function spanOf({ messages }: Volume): string {
  const days = [messages[0]!, messages.at(-1)!].map((each) => formatDotted(dayWritten(each)));
  return [...new Set(days)].join(' – ');
}
