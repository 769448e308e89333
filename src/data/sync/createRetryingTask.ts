import {toFailure} from 'data/api/apiError';
import {getBackoffDelayMs} from 'features/sync/backoff';

export type RetryingTask = {
  /** Resets the backoff and runs the task now, or right after the current run. */
  trigger(): void;
  stop(): void;
};

/** Runs `task` on demand, and repeats it with backoff until it resolves. */
export function createRetryingTask(task: () => Promise<void>): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isTriggered = false;
  let isStopped = false;

  async function run() {
    clearTimeout(timer);
    isRunning = true;
    isTriggered = false;
    let delayMs: number | undefined;
    try {
      await task();
    } catch (error) {
      const retryAfterMs = toFailure(error).retryAfterMs ?? 0;
      delayMs = Math.max(getBackoffDelayMs(++failureCount), retryAfterMs);
    }
    isRunning = false;
    if (isStopped) {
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
      if (!isRunning && !isStopped) {
        run();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
