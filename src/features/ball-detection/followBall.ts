'worklet';

import {findBlobs, RING_RADIUS_CELLS} from './blobs';
import {createGrid, type Grid} from './grid';
import type {PlaneView} from './planeView';
import type {Blob} from './types';

/** How far camera shake can move a ball between frames: 1.5 radii. */
const SEARCH_RADIUS_CELLS = 3;
const MIN_FOLLOWED_CONTRAST = 8;
const MIN_CONTRAST_SHARE = 0.55;

export function createFollowGrid(): Grid {
  const sideCells = 2 * (SEARCH_RADIUS_CELLS + RING_RADIUS_CELLS) + 1;
  return createGrid(sideCells, sideCells);
}

/** A shadow scales luma and contrast alike, so their ratios are compared. */
export function calculateContrastShare(blob: Blob, reference: Blob): number {
  return blob.contrast / blob.luma / (reference.contrast / reference.luma);
}

/** Finds `ball` again near its last position, or null if it is not visible. */
export function followBall(
  grid: Grid,
  view: PlaneView,
  ball: Blob,
): Blob | null {
  const blobs = findBlobs(
    grid,
    view,
    ball,
    ball.radiusPx,
    MIN_FOLLOWED_CONTRAST,
  );
  let best: Blob | null = null;
  for (let index = 0; index < blobs.length; index++) {
    const blob = blobs[index];
    if (
      calculateContrastShare(blob, ball) >= MIN_CONTRAST_SHARE &&
      (!best || blob.contrast > best.contrast)
    ) {
      best = blob;
    }
  }
  return best;
}
