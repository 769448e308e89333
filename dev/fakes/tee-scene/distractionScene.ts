import {execFileSync} from 'node:child_process';
import type {LumaFrame} from 'features/luma/types';
import {getDemoVideoPaths} from '../../seed/videos/catalog';
import labels from '../../seed/videos/tee-face-on.json';

const {width, height, ball, events, teeEvents, frameCount} = labels;
const ballCenter = {
  x: Math.round(ball.x * width),
  y: Math.round(ball.y * height),
};
const BALL_PATCH_RADIUS_PX = Math.ceil(ball.radius * width) + 1;
const WAGGLE_FRAME_COUNT = 6;
const PASSAGE_FRAME_COUNT = 90;

function listIndexes(start: number, end: number): number[] {
  return Array.from({length: end - start}, (_, index) => start + index);
}

function readTeeFrames(): Uint8Array[] {
  const path = getDemoVideoPaths('tee-face-on').video;
  const bytes = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', path, '-pix_fmt', 'gray', '-f', 'rawvideo', 'pipe:1'],
    {
      maxBuffer: Infinity,
    },
  );
  const frameSize = width * height;
  return listIndexes(0, frameCount).map(index =>
    bytes.subarray(index * frameSize, (index + 1) * frameSize),
  );
}

function pasteBall(frame: Uint8Array, frameWithBall: Uint8Array): Uint8Array {
  const pixels = new Uint8Array(frame);
  for (
    let y = ballCenter.y - BALL_PATCH_RADIUS_PX;
    y <= ballCenter.y + BALL_PATCH_RADIUS_PX;
    y++
  ) {
    const start = y * width + ballCenter.x - BALL_PATCH_RADIUS_PX;
    pixels.set(
      frameWithBall.subarray(start, start + 2 * BALL_PATCH_RADIUS_PX + 1),
      start,
    );
  }
  return pixels;
}

/** Changes the luma of a vertical band that crosses the picture as `step` rises. */
function drawPassingBand(
  frame: Uint8Array,
  step: number,
  bandWidthPx: number,
  changeLuma: (luma: number) => number,
): Uint8Array {
  const pixels = new Uint8Array(frame);
  const right = Math.round(
    ((width + bandWidthPx) * step) / PASSAGE_FRAME_COUNT,
  );
  const columns = listIndexes(
    Math.max(0, right - bandWidthPx),
    Math.min(width, right),
  );
  for (let y = height / 2; y < height; y++) {
    for (const x of columns) {
      pixels[y * width + x] = changeLuma(pixels[y * width + x]);
    }
  }
  return pixels;
}

/**
 * The face-on tee footage at 30 fps, edited into a long routine: a ball rolls
 * in, then three practice swings, a waggle, a passer-by, a shadow, and one shot.
 */
export function createDistractionScene(): {
  frames: (() => LumaFrame)[];
  departureFrameIndex: number;
} {
  const tee = readTeeFrames();
  const restingFrame = tee[teeEvents.golferAddresses];
  const play = (start: number, end: number) =>
    listIndexes(start, end).map(index => () => tee[index]);

  const practiceSwing = listIndexes(teeEvents.golferAddresses, frameCount).map(
    index => () =>
      index < ball.departureFrameIndex
        ? tee[index]
        : pasteBall(tee[index], restingFrame),
  );
  const takeaway = play(events.address, events.address + WAGGLE_FRAME_COUNT);
  const waggle = [...takeaway, ...takeaway.toReversed()];
  const steps = listIndexes(0, PASSAGE_FRAME_COUNT);
  const passerBy = steps.map(
    step => () => drawPassingBand(restingFrame, step, 90, () => 45),
  );
  const shadow = steps.map(
    step => () => drawPassingBand(restingFrame, step, 260, luma => luma * 0.55),
  );

  const routine = [
    play(0, teeEvents.golferAddresses),
    practiceSwing,
    practiceSwing,
    practiceSwing,
    passerBy,
    shadow,
    play(teeEvents.golferAddresses, events.address),
    waggle,
    waggle,
    play(events.address, ball.departureFrameIndex),
  ].flat();
  return {
    frames: [...routine, ...play(ball.departureFrameIndex, frameCount)].map(
      render => () => ({
        width,
        height,
        pixels: render(),
      }),
    ),
    departureFrameIndex: routine.length,
  };
}
