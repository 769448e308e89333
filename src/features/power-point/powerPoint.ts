import type {Ball, FramePoint} from 'features/ball-trajectory/types';
import type {Point, Size} from 'features/geometry/types';

export type TimedPoint = FramePoint & {timestampMs: number};

export type PowerPointInput = {
  ball: Pick<Ball, 'x' | 'y' | 'departureFrameIndex' | 'flightPoints'>;
  topFrameIndex: number | null;
  /** The confident points of the club head's trace, in frame order. */
  clubHeadPoints: readonly TimedPoint[];
  pictureSize: Size;
};

/** Positions in the picture, not a measured force. */
export type PowerPoint = {
  frameIndex: number;
  strikePoint: Point;
  /** The club's direction of travel, as a unit vector in pixel space. */
  direction: Point | null;
  /** Where the club head gains speed fastest on the downswing. */
  peakAcceleration: FramePoint | null;
};

/** Speeds are taken over this share of the downswing, to average out jitter. */
const WINDOW_SHARE = 1 / 8;
/** A trace point farther from impact says nothing about the strike. */
const MAX_STRIKE_GAP_SHARE = 1 / 4;

function measureOffsetPx(from: Point, to: Point, {width, height}: Size): Point {
  return {x: (to.x - from.x) * width, y: (to.y - from.y) * height};
}

function calculateDirection(
  from: Point,
  to: Point,
  pictureSize: Size,
): Point | null {
  const {x, y} = measureOffsetPx(from, to, pictureSize);
  const length = Math.hypot(x, y);
  return length > 0 ? {x: x / length, y: y / length} : null;
}

function calculateSpeed(
  from: TimedPoint,
  to: TimedPoint,
  pictureSize: Size,
): number {
  const {x, y} = measureOffsetPx(from, to, pictureSize);
  return Math.hypot(x, y) / (to.timestampMs - from.timestampMs);
}

/** The chord across impact, or the ball's launch if the trace has a gap there. */
function findStrikeDirection(
  input: PowerPointInput,
  downswingFrameCount: number,
): Point | null {
  const {ball, clubHeadPoints, pictureSize} = input;
  const maxGap = Math.max(2, MAX_STRIKE_GAP_SHARE * downswingFrameCount);
  const nearby = clubHeadPoints.filter(
    point =>
      Math.abs(point.frameIndex + 0.5 - ball.departureFrameIndex) <= maxGap,
  );
  const before = nearby
    .filter(point => point.frameIndex < ball.departureFrameIndex)
    .at(-1);
  const clubDirection = nearby
    .filter(point => point.frameIndex >= ball.departureFrameIndex)
    .map(after => before && calculateDirection(before, after, pictureSize))
    .find(Boolean);
  const launch = ball.flightPoints.at(0);
  return (
    clubDirection ??
    (launch ? calculateDirection(ball, launch, pictureSize) : null)
  );
}

function findPeakAcceleration(
  downswing: TimedPoint[],
  pictureSize: Size,
): FramePoint | null {
  const window = Math.max(1, Math.round(WINDOW_SHARE * downswing.length));
  let peak: FramePoint | null = null;
  let peakAcceleration = 0;
  for (let index = window; index < downswing.length - window; index++) {
    const before = downswing[index - window];
    const point = downswing[index];
    const after = downswing[index + window];
    const acceleration =
      (calculateSpeed(point, after, pictureSize) -
        calculateSpeed(before, point, pictureSize)) /
      (after.timestampMs - before.timestampMs);
    if (acceleration > peakAcceleration) {
      peakAcceleration = acceleration;
      peak = {frameIndex: point.frameIndex, x: point.x, y: point.y};
    }
  }
  return peak;
}

export function calculatePowerPoint(input: PowerPointInput): PowerPoint {
  const {ball, clubHeadPoints, pictureSize} = input;
  const frameIndex = ball.departureFrameIndex;
  const topFrameIndex = input.topFrameIndex ?? frameIndex;
  const downswing = clubHeadPoints.filter(
    point =>
      point.frameIndex >= topFrameIndex && point.frameIndex <= frameIndex,
  );
  return {
    frameIndex,
    strikePoint: {x: ball.x, y: ball.y},
    direction: findStrikeDirection(input, frameIndex - topFrameIndex),
    peakAcceleration: findPeakAcceleration(downswing, pictureSize),
  };
}
