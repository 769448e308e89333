import {sleep} from 'features/async/sleep';
import {MediaError} from 'features/media/mediaError';
import {
  createScriptedRecorder,
  type ScriptedRecorder,
} from '../../../dev/fakes/camera/createScriptedRecorder';
import {
  startAutoCapture,
  type AutoCapture,
  type AutoCapturePhase,
} from './startAutoCapture';

let recorder: ScriptedRecorder;
let autoCapture: AutoCapture;
/** For each saved shot: its impact on the clock, and the footage on either side of it. */
let shots: {impactAtMs: number; preRollMs: number; postRollMs: number}[];
let phases: AutoCapturePhase[];
let failures: unknown[];
let saveDurationMs: number;

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  recorder = createScriptedRecorder();
  shots = [];
  phases = [];
  failures = [];
  saveDurationMs = 500;
  autoCapture = startAutoCapture({
    recorder,
    async saveShot({file, impactMs}) {
      const [{startMs, endMs}] = recorder.files.filter(
        candidate => candidate === file,
      );
      const impactAtMs = startMs + impactMs;
      await sleep(saveDurationMs);
      shots.push({
        impactAtMs,
        preRollMs: impactMs,
        postRollMs: endMs - impactAtMs,
      });
      await file.discard();
    },
    onPhaseChange: phase => phases.push(phase),
    onFailure: error => failures.push(error),
  });
});
afterEach(() => jest.useRealTimers());

function advanceTo(timeMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(timeMs - Date.now());
}

async function placeBallAt(
  timeMs: number,
  isRegionStill = false,
): Promise<void> {
  await advanceTo(timeMs);
  autoCapture.handleBallEvent({
    isBallPresent: true,
    isRegionStill,
    impactAtMs: null,
  });
}

async function hitBallAt(
  impactAtMs: number,
  detectorDelayMs = 100,
): Promise<void> {
  await advanceTo(impactAtMs + detectorDelayMs);
  autoCapture.handleBallEvent({
    isBallPresent: false,
    isRegionStill: false,
    impactAtMs,
  });
}

function countStoredFiles(): number {
  return recorder.files.filter(file => !file.isDiscarded).length;
}

it('saves ten shots 8 s apart as ten clips, each around its impact', async () => {
  const impactTimesMs = Array.from(
    {length: 10},
    (_, index) => 13_000 + index * 8000,
  );

  for (const impactAtMs of impactTimesMs) {
    await placeBallAt(impactAtMs - 3500);
    await hitBallAt(impactAtMs);
  }
  await advanceTo(90_000);

  expect(shots.map(shot => shot.impactAtMs)).toEqual(impactTimesMs);
  expect(Math.min(...shots.map(shot => shot.preRollMs))).toBeGreaterThanOrEqual(
    2000,
  );
  expect(
    Math.min(...shots.map(shot => shot.postRollMs)),
  ).toBeGreaterThanOrEqual(1500);
});

it('goes from ready through saving to looking', async () => {
  await placeBallAt(1000);
  await hitBallAt(5000);
  await advanceTo(9000);

  expect(phases).toEqual(['ready', 'saving', 'looking']);
});

it('ignores a departure during the cooldown', async () => {
  await placeBallAt(1000);
  await hitBallAt(5000);
  await placeBallAt(7000);
  await hitBallAt(9000);
  await advanceTo(20_000);

  expect(shots.map(shot => shot.impactAtMs)).toEqual([5000]);
});

it('is ready for a waiting ball only when the cooldown ends', async () => {
  await placeBallAt(1000);
  await hitBallAt(5000);
  await placeBallAt(7000);

  await advanceTo(9400);
  expect(phases.at(-1)).toBe('looking');
  await advanceTo(9600);
  expect(phases.at(-1)).toBe('ready');
});

it('cuts from the previous segment when the departure is confirmed after a change', async () => {
  await placeBallAt(1000, true);
  await hitBallAt(28_000, 4000);
  await advanceTo(40_000);

  expect(shots).toEqual([
    {impactAtMs: 28_000, preRollMs: 27_850, postRollMs: 2150},
  ]);
});

it('stores at most two segments while no one plays', async () => {
  await advanceTo(600_000);

  expect(recorder.files.length).toBeGreaterThan(50);
  expect(countStoredFiles()).toBe(2);
});

it('pauses recording while three shots wait to be saved', async () => {
  saveDurationMs = 600_000;

  for (let impactAtMs = 5000; impactAtMs < 80_000; impactAtMs += 8000) {
    await placeBallAt(impactAtMs - 3000);
    await hitBallAt(impactAtMs);
  }

  expect(countStoredFiles()).toBe(3);
});

it('deletes every segment when it is stopped', async () => {
  await advanceTo(25_000);

  autoCapture.stop();
  await advanceTo(26_000);

  expect(countStoredFiles()).toBe(0);
});

it('records the rest of a shot when it is stopped just after the impact', async () => {
  await placeBallAt(1000);
  await hitBallAt(5000);

  autoCapture.stop();
  await advanceTo(10_000);

  expect(shots).toEqual([
    {impactAtMs: 5000, preRollMs: 4850, postRollMs: 1850},
  ]);
});

it('saves a shot whose post-roll a call cuts short', async () => {
  await placeBallAt(1000);
  await hitBallAt(5000);
  await advanceTo(5500);

  recorder.files[0].end('interrupted');
  await advanceTo(10_000);

  expect(shots).toEqual([{impactAtMs: 5000, preRollMs: 4850, postRollMs: 500}]);
});

it('ends with diskFull when the storage fills', async () => {
  await advanceTo(3000);

  recorder.files[0].end('storageFull');
  await advanceTo(10_000);

  expect(failures).toMatchObject([{code: 'diskFull'}]);
  expect(countStoredFiles()).toBe(0);
});

it('retries a start that failed once', async () => {
  recorder.startError = new Error('camera is busy');
  await advanceTo(500);

  recorder.startError = null;
  await advanceTo(2000);

  expect(recorder.files).toHaveLength(1);
});

it('ends after three failed starts in a row', async () => {
  recorder.startError = new MediaError('processingFailed', 'camera is busy');

  await advanceTo(10_000);

  expect(failures).toEqual([recorder.startError]);
});
