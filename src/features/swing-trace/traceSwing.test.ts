import {detectSwing} from 'features/analysis/detectSwing';
import {getFrameTime} from 'features/analysis/keyPositions';
import {isConfident} from 'features/analysis/traceLine';
import {
  EMPTY_ANALYSIS,
  TRACE_TARGETS,
  videoAnalysisSchema,
} from 'features/analysis/videoAnalysis';
import type {WorkerRuntime} from 'services/worker-runtime/WorkerRuntime';

import {withClipVariant} from '../../../dev/benchmarks/clipVariants';
import {readLabelledClips} from '../../../dev/benchmarks/labelledClips';
import {
  calculateShare,
  judgeTraces,
} from '../../../dev/benchmarks/traceAccuracy';
import {createInlineWorkerRuntime} from '../../../dev/fakes/createInlineWorkerRuntime';
import {fixtures} from '../../../dev/fixtures/fixtures';
import {
  withFrameSource,
  type OpenedVideo,
} from '../../../dev/node/withFrameSource';
import {rebuildWorklet} from '../../../dev/testing/workletSource';
import {traceSwing, type TraceRequest} from './traceSwing';

const clips = readLabelledClips('dev/seed/videos');
const findClip = (name: string) => clips.filter(clip => clip.name === name)[0];
const faceOn = findClip('driver-face-on');

/** Traces the face-on demo video from the label at `labelIndex`. */
async function traceFaceOn(
  {source, video}: OpenedVideo,
  labelIndex: number,
  overrides: Partial<TraceRequest> = {},
  worker: WorkerRuntime = createInlineWorkerRuntime(),
) {
  const target = overrides.target ?? 'clubHead';
  const label = faceOn[target][labelIndex];
  const markers = [
    {...label, ...getFrameTime(video.frameTable, label.frameIndex)},
  ];
  const knownSwing = overrides.knownSwing ?? (await detectSwing(source));
  return traceSwing(source, worker, {
    target,
    markers,
    knownSwing,
    ...overrides,
  });
}

function expectNearLabel(
  points: {frameIndex: number; x: number; y: number}[],
  labelIndex: number,
) {
  const label = faceOn.clubHead[labelIndex];
  const [point] = points.filter(
    ({frameIndex}) => frameIndex === label.frameIndex,
  );
  expect(Math.hypot(point.x - label.x, point.y - label.y)).toBeLessThan(0.02);
}

it.each([
  ['driver-face-on', 'original'],
  ['driver-face-on', 'shaken'],
  ['iron-down-the-line', 'mirrored'],
  ['driver-down-the-line-dusk', 'dropped'],
] as const)('follows the true positions in %s, %s', async (name, variant) => {
  const outcomes = await withClipVariant(findClip(name), variant, clip =>
    withFrameSource(clip.path, opened => judgeTraces(clip, opened)),
  );

  // The labels include frames in which the body hides the club or the hands.
  expect(calculateShare(outcomes.clubHead, 'hit')).toBeGreaterThan(0.75);
  expect(calculateShare(outcomes.clubHead, 'wrong')).toBeLessThan(0.07);
  expect(calculateShare(outcomes.hands, 'hit')).toBeGreaterThan(0.6);
});

it('traces backwards from a marker in the follow-through', async () => {
  const points = await withFrameSource(faceOn.path, opened =>
    traceFaceOn(opened, 75),
  );

  expectNearLabel(points.filter(isConfident), 25);
});

it('finds the swing again when the analysis has no key positions', async () => {
  const points = await withFrameSource(faceOn.path, opened =>
    traceFaceOn(opened, 0, {knownSwing: EMPTY_ANALYSIS}),
  );

  expectNearLabel(points.filter(isConfident), 25);
});

it.each(TRACE_TARGETS)(
  'gives the same %s trace from the source that the worklets plugin keeps',
  async target => {
    const inline = createInlineWorkerRuntime();
    const rebuilding: WorkerRuntime = {
      run: (worklet, ...args) => inline.run(rebuildWorklet(worklet), ...args),
      async createSession(createState, ...args) {
        const session = await inline.createSession(
          rebuildWorklet(createState),
          ...args,
        );
        return {
          ...session,
          run: (worklet, ...rest) =>
            session.run(rebuildWorklet(worklet), ...rest),
        };
      },
    };

    await withFrameSource(faceOn.path, async opened => {
      const request = {target, knownSwing: await detectSwing(opened.source)};

      expect(await traceFaceOn(opened, 0, request, rebuilding)).toEqual(
        await traceFaceOn(opened, 0, request),
      );
    });
  },
);

it('stops at the progress report in which it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const trace = withFrameSource(faceOn.path, opened =>
    traceFaceOn(opened, 0, {signal: controller.signal, onProgress}),
  );

  await expect(trace).rejects.toMatchObject({code: 'cancelled'});
  expect(onProgress).toHaveBeenCalledTimes(1);
});

it.each(TRACE_TARGETS)(
  'gives a storable %s trace from a corner of a video with no golfer',
  async target => {
    const markers = [{x: 1, y: 0, frameIndex: 0, timestampMs: 0}];

    const points = await withFrameSource(
      fixtures.audioAndLocation.path,
      ({source}) =>
        traceSwing(source, createInlineWorkerRuntime(), {
          target,
          markers,
          knownSwing: EMPTY_ANALYSIS,
        }),
    );

    const traces = {...EMPTY_ANALYSIS.traces, [target]: {markers, points}};
    expect(
      videoAnalysisSchema.safeParse({...EMPTY_ANALYSIS, traces}).error,
    ).toBeUndefined();
  },
);
