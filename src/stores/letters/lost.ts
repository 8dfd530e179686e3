/** A letter that a restored database lacks was deleted by nobody, so the device keeps it. */
import { chunk } from 'es-toolkit/array/chunk';

import { type Letter, type Message, MOST_ASKED } from '@/lib/api/letters';

import type { Outcome } from '../api/call';
import { type Call, type Copy, isReadable } from './copy';

// Such a letter keeps its place in the order, under an id that the server will never issue.
const SUFFIX = '.5';

export const isLost = ({ id }: Message): boolean => id.endsWith(SUFFIX);

/** One that was never opened is back with its writer. Neither counts towards the server's mark. */
const asLost = (letter: Letter): Letter => ({
  ...letter,
  id: letter.id + SUFFIX,
  mark: 0,
  read: true,
  state: letter.state === 'opened' ? 'opened' : 'returned',
});

/** Those to keep among the messages that the server no longer lists. */
export async function findLost(
  copy: Copy,
  call: Call,
  vanished: Message[]
): Promise<Outcome<Letter[]>> {
  const lost: Letter[] = [];
  for (const part of chunk(vanished.filter(isReadable), MOST_ASKED)) {
    const { data, error } = await call<'POST /letters/lost'>({
      method: 'POST',
      url: '/letters/lost',
      data: { letters: part.map(({ id, createdAt }) => ({ id, createdAt })) },
    });
    if (error) return { error };
    const letters = await Promise.all(data.ids.map(copy.letter));
    lost.push(...letters.flatMap((letter) => (letter ? asLost(letter) : [])));
  }
  return { data: lost };
}
