import {useCallback, useEffect, useState} from 'react';

export type AsyncValue<Value> = {
  /** Stays while the same `load` runs again. */
  value?: Value;
  error?: unknown;
  isLoading: boolean;
  reload(): void;
};

type Outcome<Value> = {
  load: unknown;
  attemptCount: number;
  value?: Value;
  error?: unknown;
};

/** Runs `load`, which must be memoised, whenever it changes. Null loads nothing. */
export function useAsyncValue<Value>(
  load: (() => Promise<Value>) | null,
): AsyncValue<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    let isCurrent = true;
    load?.().then(
      value => isCurrent && setOutcome({load, attemptCount, value}),
      error => isCurrent && setOutcome({load, attemptCount, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, load]);

  const reload = useCallback(() => setAttemptCount(count => count + 1), []);
  const ownOutcome = outcome?.load === load ? outcome : undefined;
  const isLoading = load !== null && ownOutcome?.attemptCount !== attemptCount;
  return {
    value: ownOutcome?.value,
    error: isLoading ? undefined : ownOutcome?.error,
    isLoading,
    reload,
  };
}
