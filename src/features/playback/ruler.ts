'worklet';

/** The drag distance, in points, that moves the ruler by one frame. */
export const RULER_FRAME_WIDTH = 8;
const FRAMES_PER_MAJOR_TICK = 5;

/** The ticks follow the finger, so a drag to the left moves forwards. Not rounded. */
export function calculateRulerPosition(
  startFrameIndex: number,
  dragDistance: number,
  lastFrameIndex: number,
): number {
  const position = startFrameIndex - dragDistance / RULER_FRAME_WIDTH;
  return Math.max(0, Math.min(lastFrameIndex, position));
}

/** An SVG path of one tick per visible frame, with `position` at the center. */
export function buildRulerPath(
  position: number,
  lastFrameIndex: number,
  width: number,
  height: number,
): string {
  const halfFrameCount = width / 2 / RULER_FRAME_WIDTH;
  const startIndex = Math.max(0, Math.ceil(position - halfFrameCount));
  const endIndex = Math.min(lastFrameIndex, position + halfFrameCount);
  let path = '';
  for (let index = startIndex; index <= endIndex; index++) {
    const x = width / 2 + (index - position) * RULER_FRAME_WIDTH;
    const length = index % FRAMES_PER_MAJOR_TICK === 0 ? 24 : 12;
    path += `M${x} ${(height - length) / 2}v${length}`;
  }
  return path;
}
