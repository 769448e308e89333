import {toBallEvent} from 'features/auto-capture/ballEvent';
import type {BallReport} from 'features/auto-capture/ballReport';
import {DEFAULT_BALL_REGION} from 'features/ball-detection/ballRegion';
import type {LumaFrame} from 'features/luma/types';
import {startAutoCapture} from 'services/recording/startAutoCapture';
import {createScriptedRecorder} from '../../../dev/fakes/camera/createScriptedRecorder';
import {createDistractionScene} from '../../../dev/fakes/tee-scene/distractionScene';
import {createFrameProcessor, type VisionFrame} from './createFrameProcessor';

const FRAME_INTERVAL_MS = 1000 / 30;
const ROW_PADDING_BYTES = 36;
const scene = createDistractionScene();

/** A frame as Android delivers it: padded rows and a timestamp in nanoseconds. */
function toVisionFrame(
  {width, height, pixels}: LumaFrame,
  timeMs: number,
): VisionFrame {
  const bytesPerRow = width + ROW_PADDING_BYTES;
  const paddedPixels = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y++) {
    paddedPixels.set(
      pixels.subarray(y * width, (y + 1) * width),
      y * bytesPerRow,
    );
  }
  return {
    width,
    height,
    orientation: 'up',
    isMirrored: false,
    timestamp: timeMs * 1e6,
    getPlanes: () => [{bytesPerRow, getPixelBuffer: () => paddedPixels.buffer}],
    dispose: jest.fn(),
  };
}

function processRollIn(): BallReport[] {
  const reports: BallReport[] = [];
  const processFrame = createFrameProcessor(
    DEFAULT_BALL_REGION,
    'nanoseconds',
    report => reports.push(report),
  );
  scene.frames
    .slice(0, 100)
    .forEach((render, index) =>
      processFrame(toVisionFrame(render(), index * FRAME_INTERVAL_MS)),
    );
  return reports;
}

afterEach(() => jest.useRealTimers());

it('saves one clip from three practice swings, a passer-by, a shadow, a waggle and one shot', async () => {
  jest.useFakeTimers({now: 0});
  const impactTimesMs: number[] = [];
  const autoCapture = startAutoCapture({
    recorder: createScriptedRecorder(),
    saveShot: async shot => void impactTimesMs.push(shot.impactAtMs),
    onPhaseChange() {},
    onFailure() {},
  });
  const processFrame = createFrameProcessor(
    DEFAULT_BALL_REGION,
    'nanoseconds',
    report => autoCapture.handleBallEvent(toBallEvent(report, Date.now())),
  );

  for (const [index, render] of scene.frames.entries()) {
    await jest.advanceTimersByTimeAsync(
      Math.round(index * FRAME_INTERVAL_MS) - Date.now(),
    );
    processFrame(toVisionFrame(render(), Date.now()));
  }

  expect(impactTimesMs).toHaveLength(1);
  expect(
    Math.abs(impactTimesMs[0] - scene.departureFrameIndex * FRAME_INTERVAL_MS),
  ).toBeLessThan(200);
});

it('reports changes, not frames', () => {
  const reports = processRollIn();

  expect(reports.at(-1)?.isBallPresent).toBe(true);
  expect(reports.length).toBeLessThan(5);
});

it('gives each processor a detector of its own', () => {
  expect(processRollIn()).toEqual(processRollIn());
});

it('disposes of a frame whose pixels cannot be read', () => {
  const processFrame = createFrameProcessor(
    DEFAULT_BALL_REGION,
    'seconds',
    () => {},
  );
  const frame: VisionFrame = {
    ...toVisionFrame(scene.frames[0](), 0),
    getPlanes() {
      throw new Error('frame is invalid');
    },
  };

  expect(() => processFrame(frame)).toThrow('frame is invalid');
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});
