/** How one slice is stored: `{ version, data }`, migrated forward and validated on every read. */
import type { z } from 'zod';

export interface SavedFormat<State> {
  schema: z.ZodType<State>;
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
    return { state: format.schema.parse(current) };
  } catch {
    return { problem: 'damaged' };
  }
}
