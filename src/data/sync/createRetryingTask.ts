import {toFailure} from 'data/api/apiError';
import {getBackoffDelayMs} from 'features/sync/backoff';

export type RetryingTask = {
  /** Resets the backoff and runs the task now, or right after the current run. */
  trigger(): void;
  stop(): void;
};

/** Runs `task` on demand, and repeats it with backoff until it resolves. `stop` aborts `signal`. */
export function createRetryingTask(
  task: (signal: AbortSignal) => Promise<void>,
): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isTriggered = false;
  const controller = new AbortController();
  const {signal} = controller;

  async function run() {
    clearTimeout(timer);
    isRunning = true;
    isTriggered = false;
    let delayMs: number | undefined;
    try {
      await task(signal);
    } catch (error) {
      const retryAfterMs = toFailure(error).retryAfterMs ?? 0;
      delayMs = Math.max(getBackoffDelayMs(++failureCount), retryAfterMs);
    }
    isRunning = false;
    if (signal.aborted) {
      return;
    }
    if (isTriggered) {
      run();
    } else if (delayMs !== undefined) {
      timer = setTimeout(run, delayMs);
    }
  }

  return {
    trigger() {
      failureCount = 0;
      isTriggered = true;
      if (!isRunning && !signal.aborted) {
        run();
      }
    },
    stop() {
      controller.abort();
      clearTimeout(timer);
    },
  };
}
