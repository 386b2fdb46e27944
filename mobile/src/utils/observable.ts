export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  /** Returns a function that stops listening. */
  subscribe(listener: () => void): () => void;
}

/** A value that lives outside React, in the shape that `useSyncExternalStore` reads. */
export function observable<Value>(initial: Value): Observable<Value> {
  const listeners = new Set<() => void>();
  let current = initial;

  return {
    get: () => current,
    set(value) {
      current = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
