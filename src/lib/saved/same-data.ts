import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqualWith } from 'es-toolkit/predicate/isEqualWith';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

const hasUndefined = (value: unknown): value is Record<string, unknown> =>
  isPlainObject(value) && Object.values(value).includes(undefined);

const stored = (value: unknown): unknown =>
  hasUndefined(value) ? omitBy(value, (field) => field === undefined) : value;

/** Deep equality as storage and the network see it: an undefined field is one left out. */
export function sameData(one: unknown, other: unknown): boolean {
  return isEqualWith(one, other, (a: unknown, b: unknown) =>
    hasUndefined(a) || hasUndefined(b) ? sameData(stored(a), stored(b)) : undefined
  );
}
