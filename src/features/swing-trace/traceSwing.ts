import type {
  TimedPoint,
  TracePoint,
  TraceTarget,
} from 'features/analysis/videoAnalysis';
import type {FrameSource} from 'features/luma/frameSource';
import {splitSampling} from 'features/luma/sampling';
import {throwIfAborted} from 'features/media/mediaError';
import {getStageOptions, type TaskOptions} from 'features/media/taskOptions';
import type {
  WorkerRuntime,
  WorkerSession,
} from 'services/worker-runtime/WorkerRuntime';

import {planTrace, type KnownSwing, type TracePlan} from './planTrace';
import {solveTrace} from './solveTrace';
import {
  addFrames,
  createTraceJob,
  runKeyframeStep,
  type KeyframeStep,
  type TraceJob,
} from './traceJob';
import {countSamples, toSampleMarker, toTracePoints} from './tracePoints';

export type TraceRequest = TaskOptions & {
  target: TraceTarget;
  /** At least one. */
  markers: TimedPoint[];
  knownSwing: KnownSwing;
};

/** Each read starts the decoder again, and holds this many frames in memory. */
const READ_SAMPLE_COUNT = 130;
/** Frames per worker call: the interval of progress reports and cancellation. */
const CALL_FRAME_COUNT = 8;
/** The progress at the start and at the end of each stage. */
const READ_PROGRESS = [0, 0.3] as const;
const STEP_PROGRESS: [KeyframeStep, number, number][] = [
  ['measure', 0.3, 0.6],
  ['search', 0.6, 0.9],
];

/** Returns the number of keyframes. */
async function selectKeyframes(
  session: WorkerSession<TraceJob>,
  source: FrameSource,
  plan: TracePlan,
  {signal, onProgress}: TaskOptions,
): Promise<number> {
  const sampleCount = countSamples(plan);
  let keyframeCount = 0;
  let addedCount = 0;
  for (const batch of splitSampling(plan.sampling, READ_SAMPLE_COUNT, 0)) {
    const frames = await source.readFrames({...batch, ...plan.viewport});
    while (frames.length > 0) {
      const callFrames = frames.splice(0, CALL_FRAME_COUNT);
      throwIfAborted(signal);
      keyframeCount = await session.run(addFrames, callFrames);
      addedCount += callFrames.length;
      onProgress?.(addedCount / sampleCount);
    }
  }
  return keyframeCount;
}

async function runStep(
  session: WorkerSession<TraceJob>,
  step: KeyframeStep,
  keyframeCount: number,
  {signal, onProgress}: TaskOptions,
): Promise<void> {
  for (let start = 0; start < keyframeCount; start += CALL_FRAME_COUNT) {
    const end = Math.min(start + CALL_FRAME_COUNT, keyframeCount);
    throwIfAborted(signal);
    await session.run(runKeyframeStep, step, start, end);
    onProgress?.(end / keyframeCount);
  }
}

/** Traces the club head or the hands through the swing, both ways from the markers. */
export async function traceSwing(
  source: FrameSource,
  worker: WorkerRuntime,
  request: TraceRequest,
): Promise<TracePoint[]> {
  const {target, markers, knownSwing} = request;
  const plan = await planTrace(source, markers, knownSwing);
  const sampleMarkers = markers.map(marker => toSampleMarker(marker, plan));
  const session = await worker.createSession(
    createTraceJob,
    sampleMarkers.map(marker => marker.sampleIndex),
  );
  try {
    const keyframeCount = await selectKeyframes(
      session,
      source,
      plan,
      getStageOptions(request, ...READ_PROGRESS),
    );
    for (const [step, start, end] of STEP_PROGRESS) {
      await runStep(
        session,
        step,
        keyframeCount,
        getStageOptions(request, start, end),
      );
    }
    const path = await session.run(solveTrace, target, sampleMarkers);
    throwIfAborted(request.signal);
    return toTracePoints(path, plan, markers, source.timestampsMs);
  } finally {
    await session.dispose();
  }
}
