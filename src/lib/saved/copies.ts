/** Copies of the server's answers for reading offline, within a fixed room. */
import * as v from 'valibot';

import { finiteSchema } from '../schemas';

export const MAX_COPIES = 30;
/** At three bytes each, under a third of what Android can read back in one entry. */
export const MAX_COPY_CHARACTERS = 200_000;

const copySchema = v.object({
  name: v.string(),
  /** When it was fetched, in milliseconds. */
  at: finiteSchema,
  data: v.unknown(),
});
export type Copy = v.InferOutput<typeof copySchema>;

/** Newest first. */
export const copiesSchema = v.array(copySchema);

/** Puts `copy` first and drops the oldest that no longer fit. Names with a slash go before others. */
export function withCopy(copies: readonly Copy[], copy: Copy): Copy[] {
  const all = [copy, ...copies.filter(({ name }) => name !== copy.name)];
  const isOneOfMany = ({ name }: Copy): boolean => name.includes('/');
  let room = MAX_COPY_CHARACTERS;
  return [...all.filter((each) => !isOneOfMany(each)), ...all.filter(isOneOfMany)]
    .filter((each) => {
      const size = JSON.stringify(each).length;
      if (size > room) return false;
      room -= size;
      return true;
    })
    .slice(0, MAX_COPIES);
}
