import {
  findFrameIndexAt,
  type FrameTable,
  getFrameEndMs,
  getFrameMidpointMs,
  getTimestampMs,
} from 'features/timeline/frameTable';

const SEEK_TIMEOUT_MS = 5000;
/** A seek that stays on the displayed frame presents no new one. */
const PRESENTATION_TIMEOUT_MS = 100;
/** How long the target frame stays on screen while playing up to it. */
const APPROACH_FRAME_DURATION_MS = 250;
const MIN_PLAYBACK_RATE = 0.0625;
const MAX_REORDERED_FRAME_COUNT = 16;

const wait = (durationMs: number) =>
  new Promise(resolve => setTimeout(resolve, durationMs));

const waitForPresentation = (element: HTMLVideoElement) =>
  Promise.race([
    new Promise(resolve => element.requestVideoFrameCallback(resolve)),
    wait(PRESENTATION_TIMEOUT_MS),
  ]);

export function readCurrentFrameTimeMs(element: HTMLVideoElement): number {
  const frame = new VideoFrame(element);
  const timeMs = frame.timestamp / 1000;
  frame.close();
  return timeMs;
}

async function seek(element: HTMLVideoElement, timeMs: number) {
  let isPresented = false;
  element.requestVideoFrameCallback(() => (isPresented = true));
  const seeked = new Promise(resolve =>
    element.addEventListener('seeked', resolve, {once: true}),
  );
  element.currentTime = timeMs / 1000;
  await Promise.race([seeked, wait(SEEK_TIMEOUT_MS)]);
  if (!isPresented) {
    await waitForPresentation(element);
  }
}

/**
 * Chromium picks the keyframe for a seek by decode time. In a variable-rate file
 * with B-frames, that can be the keyframe after the target, which is then
 * reachable only by playing up to it from an earlier frame.
 */
export async function showFrame(
  element: HTMLVideoElement,
  table: FrameTable,
  startOffsetMs: number,
  frameIndex: number,
): Promise<void> {
  const compareWithTarget = () =>
    element.readyState >= element.HAVE_CURRENT_DATA
      ? findFrameIndexAt(
          table,
          readCurrentFrameTimeMs(element) - startOffsetMs,
        ) - frameIndex
      : 0;

  await seek(element, startOffsetMs + getFrameMidpointMs(table, frameIndex));
  const isOnLaterKeyframe = () =>
    compareWithTarget() > 0 &&
    table.keyframeIndexes.includes(frameIndex + compareWithTarget());
  if (!element.paused || !isOnLaterKeyframe()) {
    return;
  }

  for (
    let step = 1;
    step <= MAX_REORDERED_FRAME_COUNT && isOnLaterKeyframe();
    step++
  ) {
    await seek(
      element,
      startOffsetMs + getFrameMidpointMs(table, frameIndex - step),
    );
  }
  const frameDurationMs =
    getFrameEndMs(table, frameIndex) - getTimestampMs(table, frameIndex);
  element.playbackRate = Math.min(
    1,
    Math.max(MIN_PLAYBACK_RATE, frameDurationMs / APPROACH_FRAME_DURATION_MS),
  );
  await element.play().catch(() => {});
  while (!element.paused && compareWithTarget() < 0) {
    await waitForPresentation(element);
  }
  element.pause();
}
