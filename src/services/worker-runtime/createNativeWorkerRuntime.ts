import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import {createWorkerRuntime} from './createWorkerRuntime';
import type {WorkerRuntime} from './WorkerRuntime';

export function createNativeWorkerRuntime(): WorkerRuntime {
  // Created on first use: a Hermes runtime and its thread would delay launch.
  let runtime: WorkletRuntime | undefined;

  return createWorkerRuntime((worklet, ...args) => {
    runtime ??= createWorkletRuntime({
      name: 'video-analysis',
      enableNetworking: false,
    });
    return runOnRuntimeAsync(runtime, worklet, ...args);
  });
}
