import type {Unsubscribe} from 'services/subscription';

export type Task<Result> = {
  /** Resolves to the first result, after the cleanups have run. */
  result: Promise<Result>;
  finish(result: Result): void;
  isFinished(): boolean;
  /** Runs `cleanup` when the task finishes, or at once if it has. */
  addCleanup(cleanup: Unsubscribe): void;
  /** Returns the function that cancels the timeout. */
  finishAfter(timeoutMs: number, result: Result): () => void;
};

/** Work that any of several events can end. An abort of `signal` ends it with `abortResult`. */
export function createTask<Result>(
  signal: AbortSignal,
  abortResult: Result,
): Task<Result> {
  const cleanups: Unsubscribe[] = [];
  let isFinished = false;
  let resolveResult: (result: Result) => void;
  const result = new Promise<Result>(resolve => {
    resolveResult = resolve;
  });

  function finish(value: Result): void {
    isFinished = true;
    cleanups.splice(0).forEach(cleanup => cleanup());
    resolveResult(value);
  }

  function addCleanup(cleanup: Unsubscribe): void {
    if (isFinished) {
      cleanup();
    } else {
      cleanups.push(cleanup);
    }
  }

  function finishAfter(timeoutMs: number, value: Result): () => void {
    const timer = setTimeout(() => finish(value), timeoutMs);
    const cancelTimeout = () => clearTimeout(timer);
    addCleanup(cancelTimeout);
    return cancelTimeout;
  }

  const handleAbort = () => finish(abortResult);
  signal.addEventListener('abort', handleAbort);
  addCleanup(() => signal.removeEventListener('abort', handleAbort));
  if (signal.aborted) {
    handleAbort();
  }
  return {
    result,
    finish,
    isFinished: () => isFinished,
    addCleanup,
    finishAfter,
  };
}
