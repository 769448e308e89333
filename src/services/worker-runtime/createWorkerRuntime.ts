import {
  deleteSessionState,
  getSessionState,
  storeSessionState,
} from './sessionStates';
import type {WorkerRuntime, WorkerSession} from './WorkerRuntime';

type RunWorklet = WorkerRuntime['run'];

let nextSessionId = 0;

function createSessionHandle<State>(
  run: RunWorklet,
  sessionId: number,
): WorkerSession<State> {
  return {
    run: (worklet, ...args) =>
      run(copiedArgs => {
        'worklet';
        return worklet(getSessionState(sessionId) as State, ...copiedArgs);
      }, args),
    dispose: () => run(deleteSessionState, sessionId),
  };
}

/** Adds sessions to a function that runs one worklet on the worker. */
export function createWorkerRuntime(run: RunWorklet): WorkerRuntime {
  return {
    run,
    async createSession(createState, ...args) {
      const sessionId = nextSessionId++;
      await run(copiedArgs => {
        'worklet';
        storeSessionState(sessionId, createState(...copiedArgs));
      }, args);
      return createSessionHandle(run, sessionId);
    },
  };
}
