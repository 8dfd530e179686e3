/** A value outside the store that screens can watch. */
export interface Watched<Value> {
  get(): Value;
  change(fields: Partial<Value>): void;
  watch(listener: () => void): () => void;
}

export function watched<Value extends object>(initial: Value): Watched<Value> {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    change(fields) {
      value = { ...value, ...fields };
      listeners.forEach((listener) => listener());
    },
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
