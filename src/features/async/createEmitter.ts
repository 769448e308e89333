export type Emitter<Value> = {
  emit(value: Value): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void;
  waitForNext(): Promise<Value>;
};

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();

  function subscribe(listener: (value: Value) => void): () => void {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe,
    waitForNext: () =>
      new Promise(resolve => {
        const unsubscribe = subscribe(value => {
          unsubscribe();
          resolve(value);
        });
      }),
  };
}
