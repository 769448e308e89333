'worklet';

import {createFollowGrid, followBall} from 'features/ball-detection/followBall';
import type {Grid} from 'features/ball-detection/grid';
import type {PlaneView} from 'features/ball-detection/planeView';
import type {Blob} from 'features/ball-detection/types';
import type {Point} from 'features/geometry/types';

/** A blob's resting position on one frame, and whether it was seen there. */
export type Sighting = {blob: Blob; isSeen: boolean};

function findNear(
  grid: Grid,
  view: PlaneView,
  expected: Blob,
  maxStepRadii: number,
): Blob | null {
  const seen = followBall(grid, view, expected);
  const isNear =
    seen !== null &&
    Math.hypot(seen.x - expected.x, seen.y - expected.y) <=
      maxStepRadii * expected.radiusPx;
  return isNear ? {...expected, x: seen.x, y: seen.y} : null;
}

/**
 * Follows a resting blob from the first of `views`, where it is at `start`. A
 * blob that moves more than `maxStepRadii` in one step is no longer at rest.
 */
export function followRestingBlob(
  views: PlaneView[],
  cameraPath: Point[],
  start: Blob,
  maxStepRadii: number,
): Sighting[] {
  const grid = createFollowGrid();
  const sightings = [{blob: start, isSeen: true}];
  let lastSeen = start;
  for (let index = 1; index < views.length; index++) {
    const previous = sightings[index - 1].blob;
    const expected = {
      ...previous,
      x: previous.x + cameraPath[index].x - cameraPath[index - 1].x,
      y: previous.y + cameraPath[index].y - cameraPath[index - 1].y,
    };
    // On plain ground the golfer's legs can be mistaken for camera movement.
    const seen =
      findNear(grid, views[index], expected, maxStepRadii) ??
      findNear(grid, views[index], lastSeen, maxStepRadii);
    lastSeen = seen ?? lastSeen;
    sightings.push({blob: seen ?? expected, isSeen: seen !== null});
  }
  return sightings;
}

/**
 * The index that best divides the sightings into seen and then not seen, so
 * that neither a passing shaft nor a glimpse of the tee moves it.
 */
export function findLastSeenIndex(sightings: Sighting[]): number {
  let balance = 0;
  let bestBalance = 0;
  let bestIndex = 0;
  sightings.forEach((sighting, index) => {
    balance += sighting.isSeen ? 1 : -1;
    if (balance >= bestBalance) {
      bestBalance = balance;
      bestIndex = index;
    }
  });
  return bestIndex;
}
