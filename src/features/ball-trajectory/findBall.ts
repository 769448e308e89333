import type {Point} from 'features/geometry/types';
import type {
  KeyPositionFrameIndexes,
  SwingEstimate,
} from 'features/key-positions/types';
import type {FrameSource} from 'features/luma/frameSource';
import {
  calculateFrameIntervalMs,
  createFullSampling,
  splitSampling,
  toFrameIndex,
} from 'features/luma/sampling';
import {
  createViewport,
  toFramePoint,
  type Viewport,
} from 'features/luma/viewport';

import {searchBall, type SwingTiming} from './searchBall';
import type {Ball} from './types';
import {findFirstDepartureIndex} from './watchSpot';

/** The ground that is searched, in golfer heights from the golfer's centre. */
const AREA_HALF_WIDTH = 0.95;
const AREA_TOP = 0.2;
const AREA_BOTTOM = 1.25;
const BALL_GOLFER_HEIGHT_PX = 210;
const MIN_BALL_SCORE = 16;

/** Around the user's point, as a fraction of the picture's shorter side. */
const SPOT_HALF_SIDE = 0.09;
const SPOT_SHORTER_SIDE_PX = 270;
const SPOT_REGION_SIDE_PX = 38;
const MIN_POINTED_BALL_SCORE = 4;
const WATCH_INTERVAL_MS = 66;
const WATCH_BATCH_FRAME_COUNT = 900;
const WATCH_OVERLAP_FRAME_COUNT = 60;
const ASSUMED_DOWNSWING_SAMPLE_COUNT = 5;

/** Finds the ball that a swing strikes, on the ground around the golfer. */
export function findBall(
  source: FrameSource,
  swing: SwingEstimate,
): Promise<Ball | null> {
  const {golferCenterPx: center, golferHeightPx: height} = swing;
  const viewport = createViewport(
    {
      left: center.x - AREA_HALF_WIDTH * height,
      right: center.x + AREA_HALF_WIDTH * height,
      top: center.y + AREA_TOP * height,
      bottom: center.y + AREA_BOTTOM * height,
    },
    source.size,
    BALL_GOLFER_HEIGHT_PX / height,
  );
  return searchBall(source, viewport, swing, MIN_BALL_SCORE);
}

function createSpotViewport({size}: FrameSource, point: Point): Viewport {
  const shorterSidePx = Math.min(size.width, size.height);
  const reachPx = SPOT_HALF_SIDE * shorterSidePx;
  const x = point.x * size.width;
  const y = point.y * size.height;
  return createViewport(
    {
      left: x - reachPx,
      right: x + reachPx,
      top: y - reachPx,
      bottom: y + reachPx,
    },
    size,
    SPOT_SHORTER_SIDE_PX / shorterSidePx,
  );
}

/** Watches the spot through the whole video for the moment that a ball leaves. */
async function estimateTimingFromSpot(
  source: FrameSource,
  viewport: Viewport,
  point: Point,
): Promise<SwingTiming | null> {
  const {width, height} = viewport.size;
  const center = toFramePoint(point, viewport);
  const region = {
    center: {x: center.x / width, y: center.y / height},
    size: SPOT_REGION_SIDE_PX / Math.min(width, height),
  };
  const sampling = createFullSampling(source, WATCH_INTERVAL_MS);
  const intervalMs = sampling.stride * calculateFrameIntervalMs(source);
  for (const batch of splitSampling(
    sampling,
    WATCH_BATCH_FRAME_COUNT,
    WATCH_OVERLAP_FRAME_COUNT,
  )) {
    const frames = await source.readFrames({...batch, ...viewport});
    const index = await source.runTask(
      findFirstDepartureIndex,
      frames,
      intervalMs,
      region,
    );
    if (index !== null) {
      const topIndex = Math.max(0, index - ASSUMED_DOWNSWING_SAMPLE_COUNT);
      return {
        topFrameIndex: toFrameIndex(topIndex, batch),
        downswingFrameCount: (index - topIndex) * batch.stride,
      };
    }
  }
  return null;
}

/**
 * Finds the ball near a point that the user gives. It needs no key positions,
 * so it also serves a putt, and a video whose key positions are wrong.
 */
export async function findBallAtPoint(
  source: FrameSource,
  point: Point,
  keyPositions: KeyPositionFrameIndexes | null,
): Promise<Ball | null> {
  const viewport = createSpotViewport(source, point);
  const searchAt = async (timing: SwingTiming | null): Promise<Ball | null> =>
    timing && timing.downswingFrameCount > 0
      ? searchBall(source, viewport, timing, MIN_POINTED_BALL_SCORE)
      : null;
  const swingTiming = keyPositions && {
    topFrameIndex: keyPositions.top,
    downswingFrameCount: keyPositions.impact - keyPositions.top,
  };
  return (
    (await searchAt(swingTiming)) ??
    searchAt(await estimateTimingFromSpot(source, viewport, point))
  );
}
