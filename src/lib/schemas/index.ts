/** Parts for schemas, where Valibot's own take more than storage and the server should. */
import * as v from 'valibot';

/** `v.number` alone takes Infinity, which JSON would store as null. */
export const finiteSchema = v.pipe(v.number(), v.finite());

export const integerSchema = v.pipe(v.number(), v.safeInteger());

/** Goes before a `v.object` that has no required field, which would read a list as `{}`. */
export const keyedSchema = v.custom<object>(
  (input) => typeof input === 'object' && input !== null && !Array.isArray(input)
);

/** Refuses a list of over `max` items before it reads any, so that a huge one costs nothing. */
export function boundedList<Input, Output>(
  item: v.GenericSchema<Input, Output>,
  max: number,
  message?: string
): v.GenericSchema<Input[], Output[]> {
  const short = v.custom<Input[]>((input) => !Array.isArray(input) || input.length <= max, message);
  return v.pipe(short, v.array(item));
}

/** Checks every key. `v.record` takes a list, and skips keys such as `constructor` unread. */
export function recordOf<Key extends v.GenericSchema<string>, Value extends v.GenericSchema>(
  key: Key,
  value: Value
): v.GenericSchema<v.InferOutput<v.RecordSchema<Key, Value, undefined>>>;
export function recordOf(key: v.GenericSchema<string>, value: v.GenericSchema): v.GenericSchema {
  return v.pipe(
    keyedSchema,
    v.transform((input) => new Map<string, unknown>(Object.entries(input))),
    v.map(key, value),
    v.transform((map) => Object.fromEntries([...map].filter(([name]) => name !== '__proto__')))
  );
}

/** What `addIssue` takes to show `message` beside a form's field, such as `overrides.discharge`. */
export function problemAt(field: string, message: string): v.RawTransformIssueInfo<unknown> {
  return {
    message,
    path: [{ type: 'unknown', origin: 'value', input: null, key: field, value: null }],
  };
}
