import type {AppStore, RootState} from './types';

/** Calls `listener` each time the selected value changes. Returns the unsubscribe function. */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value, previous: Value) => void,
): () => void {
  let value = select(store.getState());
  return store.subscribe(() => {
    const previous = value;
    value = select(store.getState());
    if (value !== previous) {
      listener(value, previous);
    }
  });
}
