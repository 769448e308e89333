import {findBallAtPoint} from 'features/ball-trajectory/findBall';
import type {Ball as DetectedBall} from 'features/ball-trajectory/types';
import type {Point} from 'features/geometry/types';
import {analyzeSwing} from 'features/key-positions/analyzeSwing';
import type {FrameSource} from 'features/luma/frameSource';

import {mapKeyPositions, toFrameIndexes} from './keyPositions';
import {
  EMPTY_ANALYSIS,
  type Ball,
  type FrameTime,
  type KeyPositions,
  type VideoAnalysis,
} from './videoAnalysis';

function toFrameTime(
  {timestampsMs}: FrameSource,
  frameIndex: number,
): FrameTime {
  return {frameIndex, timestampMs: timestampsMs[frameIndex]};
}

function toStoredBall(source: FrameSource, ball: DetectedBall): Ball {
  return {
    x: ball.x,
    y: ball.y,
    radius: ball.radius,
    departure: toFrameTime(source, ball.departureFrameIndex),
    flightPoints: ball.flightPoints.map(({x, y, frameIndex}) => ({
      x,
      y,
      ...toFrameTime(source, frameIndex),
    })),
    landingPoint: null,
  };
}

/** The analysis that needs no input from the user: key positions and ball. */
export async function detectSwing(source: FrameSource): Promise<VideoAnalysis> {
  const {keyPositions, golfer, ball} = await analyzeSwing(source);
  return {
    ...EMPTY_ANALYSIS,
    keyPositions:
      keyPositions &&
      mapKeyPositions(name => toFrameTime(source, keyPositions[name])),
    golfer,
    ball: ball && toStoredBall(source, ball),
  };
}

/** Looks for a ball that rests at `point` and then leaves. */
export async function detectBallAt(
  source: FrameSource,
  point: Point,
  keyPositions: KeyPositions | null,
): Promise<Ball | null> {
  const ball = await findBallAtPoint(
    source,
    point,
    keyPositions && toFrameIndexes(keyPositions),
  );
  return ball && toStoredBall(source, ball);
}
