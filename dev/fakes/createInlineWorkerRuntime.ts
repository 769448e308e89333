import {createWorkerRuntime} from 'services/worker-runtime/createWorkerRuntime';
import type {WorkerRuntime} from 'services/worker-runtime/WorkerRuntime';

/**
 * Runs worklets on the calling thread, for the preview and for Node. Like the
 * phone's runtime, it is asynchronous and copies arguments and results.
 */
export function createInlineWorkerRuntime(): WorkerRuntime {
  return createWorkerRuntime(async (worklet, ...args) => {
    const copiedArgs = structuredClone(args);
    await new Promise(resolve => setTimeout(resolve, 0));
    return structuredClone(worklet(...copiedArgs));
  });
}
