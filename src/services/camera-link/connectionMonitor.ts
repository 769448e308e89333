import {sleep} from 'features/async/sleep';

import {MAX_RECONNECT_ATTEMPTS} from './CameraLink';

export type ConnectionTimings = {
  heartbeatIntervalMs: number;
  reconnectDelayMs: number;
};

export const DEFAULT_CONNECTION_TIMINGS: ConnectionTimings = {
  heartbeatIntervalMs: 3000,
  reconnectDelayMs: 1000,
};

type MonitorOptions = ConnectionTimings & {
  /** Rejects if the camera does not answer. */
  sendHeartbeat(): Promise<void>;
  onReconnecting(attempt: number): void;
  onReconnected(): void;
  onLost(): void;
};

export type ConnectionMonitor = {checkNow(): void; stop(): void};

/** Sends heartbeats, and after a failed one makes a fixed number of attempts to reconnect. */
export function monitorConnection(options: MonitorOptions): ConnectionMonitor {
  let isStopped = false;
  let isChecking = false;
  const timer = setInterval(checkNow, options.heartbeatIntervalMs);

  function stop(): void {
    isStopped = true;
    clearInterval(timer);
  }

  async function isCameraAnswering(): Promise<boolean> {
    try {
      await options.sendHeartbeat();
      return true;
    } catch {
      return false;
    }
  }

  async function reconnect(attempt: number): Promise<void> {
    if (attempt > MAX_RECONNECT_ATTEMPTS) {
      stop();
      options.onLost();
      return;
    }
    options.onReconnecting(attempt);
    await sleep(options.reconnectDelayMs);
    const isReconnected = !isStopped && (await isCameraAnswering());
    if (isStopped) {
      return;
    }
    if (isReconnected) {
      options.onReconnected();
    } else {
      await reconnect(attempt + 1);
    }
  }

  async function checkNow(): Promise<void> {
    if (isChecking || isStopped) {
      return;
    }
    isChecking = true;
    if (!(await isCameraAnswering()) && !isStopped) {
      await reconnect(1);
    }
    isChecking = false;
  }

  return {checkNow, stop};
}
