import type {WorkerRuntime} from './worker-runtime/WorkerRuntime';

export type AnalysisServices = {workerRuntime: WorkerRuntime};
