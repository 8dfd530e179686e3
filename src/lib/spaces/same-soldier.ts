/** Recognising a soldier who was typed in twice: in a backup file, a space or a family link. */
import type { Soldier } from '../service/soldier';

const IDENTITIES = ['id', 'spaceId', 'followedToken'] as const;

type Known = Pick<Soldier, 'nickname' | 'enlistmentDate'> &
  Partial<Pick<Soldier, (typeof IDENTITIES)[number]>>;

/** Whether two records are copies of one, which needs no asking. */
export function isCopyOf(one: Known, other: Known): boolean {
  return IDENTITIES.some((field) => one[field] !== undefined && one[field] === other[field]);
}

const plain = (name: string): string => name.toLowerCase().replace(/\s/g, '');

/** `민준` is like `김민준` and `민준이`. */
function namesAlike(one: string, other: string): boolean {
  return plain(one).includes(plain(other)) || plain(other).includes(plain(one));
}

/** Each member has a name of their own for him, so the entry date counts for more. */
function likeness(one: Known, other: Known): number {
  if (isCopyOf(one, other)) return one.id === other.id ? 5 : 4;
  const sameEntry = one.enlistmentDate === other.enlistmentDate;
  return (sameEntry ? 2 : 0) + (namesAlike(one.nickname, other.nickname) ? 1 : 0);
}

/** The candidate who is most like him. Nobody, when none is like him or two are equally so. */
export function likeliest<Candidate extends Known>(
  him: Known,
  candidates: readonly Candidate[]
): Candidate | undefined {
  const best = Math.max(1, ...candidates.map((each) => likeness(him, each)));
  const found = candidates.filter((each) => likeness(him, each) === best);
  return found.length === 1 ? found[0] : undefined;
}

/** A name alone is only worth a question: both sons may be "아들". */
export const isSurelyHim = (one: Known, other: Known): boolean => likeness(one, other) > 1;

export interface Pair<Row = Soldier> {
  theirs: Row;
  ours: Row;
}

/** Those of two lists who are each other's likeliest. If one is left in each, they are worth a question. */
export function pairSoldiers(theirs: readonly Soldier[], ours: readonly Soldier[]): Pair[] {
  const pairs = theirs.flatMap((him) => {
    const match = likeliest(him, ours);
    return match && likeliest(match, theirs) === him ? [{ theirs: him, ours: match }] : [];
  });
  const [filed, ...moreFiled] = theirs.filter((him) => !pairs.some((pair) => pair.theirs === him));
  const [held, ...moreHeld] = ours.filter((him) => !pairs.some((pair) => pair.ours === him));
  const alone = filed && held && !moreFiled.length && !moreHeld.length;
  return alone ? [...pairs, { theirs: filed, ours: held }] : pairs;
}
