'worklet';

import type {Blob} from 'features/ball-detection/types';
import {createGrid, sampleGrid} from 'features/ball-detection/grid';
import {
  createFrameView,
  type PlaneView,
} from 'features/ball-detection/planeView';
import type {LumaFrame} from 'features/luma/types';

import {findLastSeenIndex, followRestingBlob} from './blobHistory';
import {measureCameraPath} from './cameraPath';

const MAX_REST_STEP_RADII = 0.7;
/** As a share of the difference between the ball and the ground. */
const CORE_TOLERANCE = 0.25;

function isCoreUnchanged(view: PlaneView, ball: Blob): boolean {
  const core = createGrid(3, 3);
  sampleGrid(core, view, ball, ball.radiusPx);
  const luma =
    core.pixels.reduce((sum, value) => sum + value, 0) / core.pixels.length;
  return (
    Math.abs(luma - ball.luma) <= CORE_TOLERANCE * (ball.luma - ball.groundLuma)
  );
}

/**
 * Returns the last of the consecutive `frames` on which the ball is at rest.
 * `ball` is its position on the first.
 */
export function findLastRestIndex(frames: LumaFrame[], ball: Blob): number {
  const views = frames.map(frame => createFrameView(frame));
  const sightings = followRestingBlob(
    views,
    measureCameraPath(frames),
    ball,
    MAX_REST_STEP_RADII,
  );
  let index = findLastSeenIndex(sightings);
  // A bright club that touches the ball hides its outline but not its centre.
  const {blob} = sightings[index];
  while (index + 1 < views.length && isCoreUnchanged(views[index + 1], blob)) {
    index++;
  }
  return index;
}
