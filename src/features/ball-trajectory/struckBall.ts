'worklet';

import {
  findBlobs,
  mergeBlob,
  RING_RADIUS_CELLS,
} from 'features/ball-detection/blobs';
import {BALL_RADIUS_CELLS, createGrid} from 'features/ball-detection/grid';
import {
  createFrameView,
  type PlaneView,
} from 'features/ball-detection/planeView';
import type {Blob} from 'features/ball-detection/types';
import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

import {findLastSeenIndex, followRestingBlob} from './blobHistory';
import {scoreDisappearance} from './blobScore';
import {measureCameraPath} from './cameraPath';

/** Times are positions among the frames that are searched. */
export type BallSearch = {
  /** A time at which the club is far from the ball. */
  topTime: number;
  impactTime: number;
  minScore: number;
};

/** `blob` is the ball on the frame `restIndex`, shortly before it leaves. */
export type StruckBall = {blob: Blob; restIndex: number; score: number};

const BALL_RADII_PX = [2, 2.8, 4];
const MIN_BLOB_CONTRAST = 10;
const MAX_BLOB_COUNT = 40;
const MIN_FRAME_COUNT_AFTER = 2;
const MAX_STEP_RADII = 1.2;
/** In downswing durations. */
const IMPACT_TIME_DEVIATION = 0.4;

function listBlobs(view: PlaneView): Blob[] {
  const center = {x: view.width / 2, y: view.height / 2};
  const blobs: Blob[] = [];
  BALL_RADII_PX.forEach(radiusPx => {
    const cellsPerPx = BALL_RADIUS_CELLS / radiusPx;
    const grid = createGrid(
      Math.round(view.width * cellsPerPx) + RING_RADIUS_CELLS,
      Math.round(view.height * cellsPerPx) + RING_RADIUS_CELLS,
    );
    findBlobs(grid, view, center, radiusPx, MIN_BLOB_CONTRAST).forEach(blob =>
      mergeBlob(blobs, blob),
    );
  });
  return blobs.sort((a, b) => b.contrast - a.contrast).slice(0, MAX_BLOB_COUNT);
}

function judgeBlob(
  blob: Blob,
  views: PlaneView[],
  cameraPath: Point[],
  search: BallSearch,
): StruckBall {
  const topIndex = Math.round(search.topTime);
  const earlier = followRestingBlob(
    views.slice(0, topIndex + 1).reverse(),
    cameraPath.slice(0, topIndex + 1).reverse(),
    blob,
    MAX_STEP_RADII,
  );
  const later = followRestingBlob(
    views.slice(topIndex),
    cameraPath.slice(topIndex),
    blob,
    MAX_STEP_RADII,
  );
  const sightings = earlier.slice(1).reverse().concat(later);
  const lastSeenIndex = findLastSeenIndex(sightings);
  // The last sighting may already show the ball starting to move.
  const restIndex = Math.max(lastSeenIndex - 1, 0);
  const timeError =
    (lastSeenIndex + 0.5 - search.impactTime) /
    (search.impactTime - search.topTime) /
    IMPACT_TIME_DEVIATION;
  const hasLeft =
    lastSeenIndex > topIndex &&
    lastSeenIndex < views.length - MIN_FRAME_COUNT_AFTER;
  const score = hasLeft
    ? scoreDisappearance(
        blob,
        views[topIndex],
        views,
        sightings,
        lastSeenIndex,
      ) /
      (1 + timeError * timeError)
    : 0;
  return {blob: sightings[restIndex].blob, restIndex, score};
}

/** Finds the blob that rests through the swing and is gone after impact. */
export function findStruckBall(
  frames: LumaFrame[],
  search: BallSearch,
): StruckBall | null {
  const topIndex = Math.round(search.topTime);
  const views = frames.map(frame => createFrameView(frame));
  const cameraPath = measureCameraPath(frames);
  const balls = listBlobs(views[topIndex])
    .map(blob => judgeBlob(blob, views, cameraPath, search))
    .sort((a, b) => b.score - a.score);
  return balls.length > 0 && balls[0].score >= search.minScore
    ? balls[0]
    : null;
}
