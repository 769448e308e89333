'worklet';

import {createGrid, sampleGrid} from 'features/ball-detection/grid';
import {
  createFrameView,
  type PlaneView,
} from 'features/ball-detection/planeView';
import type {Blob} from 'features/ball-detection/types';
import type {LumaFrame} from 'features/luma/types';

import {findLastSeenIndex, followRestingBlob} from './blobHistory';
import {measureCameraPath} from './cameraPath';

const MAX_REST_STEP_RADII = 0.7;
/** As a share of the difference between the ball and the ground. */
const CORE_TOLERANCE = 0.25;

type SpotContent = 'ball' | 'ground' | 'club';

function classifySpot(view: PlaneView, ball: Blob): SpotContent {
  const core = createGrid(3, 3);
  sampleGrid(core, view, ball, ball.radiusPx);
  const luma =
    core.pixels.reduce((sum, value) => sum + value, 0) / core.pixels.length;
  const tolerance = CORE_TOLERANCE * (ball.luma - ball.groundLuma);
  if (Math.abs(luma - ball.luma) <= tolerance) {
    return 'ball';
  }
  return Math.abs(luma - ball.groundLuma) <= tolerance ? 'ground' : 'club';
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
  const {blob} = sightings[index];
  const contents = views.map(view => classifySpot(view, blob));
  // A bright club that touches the ball hides its outline but not its centre.
  while (contents[index + 1] === 'ball') {
    index++;
  }
  // From behind, the club head hides the ball before it reaches it.
  return contents[index + 2] === 'club' ? index + 1 : index;
}
