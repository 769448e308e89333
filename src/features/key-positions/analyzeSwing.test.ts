import type {FrameSource} from 'features/luma/frameSource';

import {withClipVariant} from '../../../dev/benchmarks/clipVariants';
import {judgeKeyPositions} from '../../../dev/benchmarks/keyPositionAccuracy';
import {readLabelledClips} from '../../../dev/benchmarks/labelledClips';
import {fixtures} from '../../../dev/fixtures/fixtures';
import {withFrameSource} from '../../../dev/node/withFrameSource';
import {withGeneratedVideo} from '../../../dev/node/withGeneratedVideo';
import {getDemoVideoPaths} from '../../../dev/seed/videos/catalog';
import {readLabels} from '../../../dev/seed/videos/readLabels';
import {rebuildWorklet} from '../../../dev/testing/workletSource';
import {analyzeSwing, type SwingAnalysis} from './analyzeSwing';

function analyzeFile(
  videoPath: string,
  adaptSource = (source: FrameSource) => source,
): Promise<SwingAnalysis> {
  return withFrameSource(videoPath, ({source}) =>
    analyzeSwing(adaptSource(source)),
  );
}

function analyzeDemo(
  name: string,
  adaptSource?: (source: FrameSource) => FrameSource,
) {
  return analyzeFile(getDemoVideoPaths(name).video, adaptSource);
}

/** A grey video that is only a table of timestamps, and the reads made of it. */
function createBlankSource(frameCount: number, frameRate: number) {
  const readByteCounts: number[] = [];
  const source: FrameSource = {
    size: {width: 1080, height: 1920},
    timestampsMs: Array.from(
      {length: frameCount},
      (_, index) => (1000 * index) / frameRate,
    ),
    async readFrames({startFrameIndex, endFrameIndex, stride, size}) {
      const length = Math.floor((endFrameIndex - startFrameIndex) / stride) + 1;
      const pixels = new Uint8Array(size.width * size.height).fill(128);
      readByteCounts.push(length * pixels.length);
      return Array.from({length}, () => ({...size, pixels}));
    },
    runTask: async (task, ...args) => task(...args),
  };
  return {source, readByteCounts};
}

describe.each(['driver-face-on', 'iron-over-the-top', 'tee-down-the-line'])(
  '%s',
  name => {
    const labels = readLabels(name);
    let analysis: SwingAnalysis;

    beforeAll(async () => {
      analysis = await analyzeDemo(name);
    });

    it.each([
      ['address', 100],
      ['top', 50],
      ['impact', 35],
      ['finish', 150],
    ] as const)('finds %s within %i ms', (position, toleranceMs) => {
      const errorFrameCount =
        (analysis.keyPositions?.[position] ?? NaN) - labels.events[position];

      expect(
        (1000 * Math.abs(errorFrameCount)) / labels.fps,
      ).toBeLessThanOrEqual(toleranceMs);
    });

    it('finds the resting ball', () => {
      expect(analysis.ball).toMatchObject({
        x: expect.closeTo(labels.ball?.x ?? NaN),
        y: expect.closeTo(labels.ball?.y ?? NaN),
      });
    });
  },
);

it.each(['mirrored', 'shaken', 'darkened', 'dropped'] as const)(
  'finds impact and the ball in a %s copy',
  async variant => {
    const [clip] = readLabelledClips('dev/seed/videos').filter(
      ({name}) => name === 'iron-face-on-finish',
    );

    const outcome = await withClipVariant(clip, variant, copy =>
      withFrameSource(copy.path, opened => judgeKeyPositions(copy, opened)),
    );

    expect(outcome).toMatchObject({impact: true, ball: true});
  },
);

it('detects the flight on the true path', async () => {
  const {ballFlight} = readLabels('driver-down-the-line');

  const flightPoints =
    (await analyzeDemo('driver-down-the-line')).ball?.flightPoints ?? [];

  expect(flightPoints.length).toBeGreaterThanOrEqual(5);
  expect(ballFlight).toEqual(
    expect.arrayContaining(
      flightPoints.map(({frameIndex, x, y}) => ({
        frameIndex,
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      })),
    ),
  );
});

it('finds key positions and no ball in a practice swing', async () => {
  expect(await analyzeDemo('iron-practice-swing')).toMatchObject({
    keyPositions: {impact: expect.any(Number)},
    ball: null,
  });
});

it('finds no swing in a video of something else', async () => {
  expect(await analyzeFile(fixtures.landscape.path)).toEqual({
    keyPositions: null,
    ball: null,
    golfer: null,
  });
});

it('finds no swing while a golfer tees up and takes the stance', async () => {
  const {address} = readLabels('tee-face-on').events;

  const analysis = await analyzeDemo('tee-face-on', source => ({
    ...source,
    timestampsMs: source.timestampsMs.slice(0, address),
  }));

  expect(analysis.keyPositions).toBeNull();
});

it('passes over a practice swing for the shot that follows it', async () => {
  const practice = readLabels('iron-practice-swing');
  const shot = readLabels('iron-sway');
  const inputs = ['iron-practice-swing', 'iron-sway'].flatMap(name => [
    '-i',
    getDemoVideoPaths(name).video,
  ]);

  const {keyPositions} = await withGeneratedVideo(
    [...inputs, '-filter_complex', 'concat'],
    analyzeFile,
  );

  expect(keyPositions?.impact).toBe(practice.frameCount + shot.events.impact);
});

it('gives the same result after the worklets transform', async () => {
  const transformed = await analyzeDemo('iron-down-the-line', source => ({
    ...source,
    runTask: (task, ...args) => source.runTask(rebuildWorklet(task), ...args),
  }));

  expect(transformed).toEqual(await analyzeDemo('iron-down-the-line'));
});

it('scans 60 s at 240 fps in reads of at most 1.5 MB', async () => {
  const {source, readByteCounts} = createBlankSource(14_400, 240);

  await analyzeSwing(source);

  expect(Math.max(...readByteCounts)).toBeLessThanOrEqual(1_500_000);
});

it('finds no swing in a video of one frame', async () => {
  expect(
    (await analyzeSwing(createBlankSource(1, 30).source)).keyPositions,
  ).toBeNull();
});
