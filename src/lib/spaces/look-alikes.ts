/** Recognising a record that two people, or one person on two devices, both typed in. */
import type { SharedEvent } from '../schedule/event';
import { lastDay } from '../schedule/span';
import type { Pair } from './same-soldier';

type Test<Row> = (theirs: Row, ours: Row) => boolean;

/** Pairs rows off one to one, by the first test for as long as it finds any, and then by the next. */
export function pairRows<Row>(
  theirs: readonly Row[],
  ours: readonly Row[],
  ...tests: Test<NoInfer<Row>>[]
): Pair<Row>[] {
  const [lone, free] = [new Set(theirs), new Set(ours)];
  const pairs: Pair<Row>[] = [];
  for (const alike of tests) {
    for (const row of lone) {
      const match = [...free].find((each) => alike(row, each));
      if (!match) continue;
      lone.delete(row);
      free.delete(match);
      pairs.push({ theirs: row, ours: match });
    }
  }
  return pairs;
}

/** An event of the user's own kind has only its title to say what it is. One pass is no series. */
const sameKind: Test<SharedEvent> = (one, other) =>
  one.type === other.type &&
  one.repeat?.weeks === other.repeat?.weeks &&
  (one.type !== 'custom' || one.title === other.title);

export const onSameDays: Test<SharedEvent> = (one, other) =>
  sameKind(one, other) && one.start === other.start && lastDay(one) === lastDay(other);

/** One of the two may have heard of the leave before it moved by a day. */
export const onOverlappingDays: Test<SharedEvent> = (one, other) =>
  sameKind(one, other) && one.start <= lastDay(other) && other.start <= lastDay(one);
