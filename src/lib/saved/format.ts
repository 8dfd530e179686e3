/** How one slice is stored: `{ version, data }`, migrated forward and validated on every read. */
import * as v from 'valibot';

export interface SavedFormat<State> {
  /** With `v.lazy`, a feature that has stored nothing costs the start-up nothing. */
  schema: v.GenericSchema<unknown, State>;
  /** `migrations[0]` turns version 1 into version 2, and so on. Released steps never change. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export interface Envelope {
  version: number;
  data: unknown;
}

export type Unwrapped<State> = { state: State } | { problem: 'damaged' | 'newer' };

export function wrap<State>(format: SavedFormat<State>, state: State): Envelope {
  return { version: (format.migrations?.length ?? 0) + 1, data: state };
}

export function unwrap<State>(format: SavedFormat<State>, envelope: unknown): Unwrapped<State> {
  const { version, data } = (envelope ?? {}) as Partial<Envelope>;
  if (version === undefined || !Number.isInteger(version) || version < 1) {
    return { problem: 'damaged' };
  }
  const steps = format.migrations ?? [];
  if (version > steps.length + 1) return { problem: 'newer' };
  try {
    const current = steps.slice(version - 1).reduce((older, step) => step(older), data);
    return { state: v.parse(format.schema, current, { abortEarly: true }) };
  } catch {
    return { problem: 'damaged' };
  }
}
