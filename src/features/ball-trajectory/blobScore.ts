'worklet';

import {
  createGround,
  learnGround,
  measureGroundMismatch,
} from 'features/ball-detection/ground';
import type {PlaneView} from 'features/ball-detection/planeView';
import type {Blob} from 'features/ball-detection/types';

import type {Sighting} from './blobHistory';

function average(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * Scales a blob's contrast by how much it behaves like a struck ball: it lies
 * alone, stays in sight up to `lastSeenIndex`, and leaves plain ground. A white
 * shoe that turns away fails the first and the last.
 */
export function scoreDisappearance(
  blob: Blob,
  blobView: PlaneView,
  views: PlaneView[],
  sightings: Sighting[],
  lastSeenIndex: number,
): number {
  const ground = createGround();
  const clutter = learnGround(ground, blobView, blob, 1);
  const agreement = average(
    sightings.map(({isSeen}, index) =>
      Number(isSeen === index <= lastSeenIndex),
    ),
  );
  const mismatches = views
    .map((view, index) => ({view, blob: sightings[index].blob}))
    .slice(lastSeenIndex + 1)
    .map(after => measureGroundMismatch(ground, after.view, after.blob));
  const surroundings = average(mismatches.map(item => item.surroundings));
  const spot = average(mismatches.map(item => item.spot));
  return (
    blob.contrast *
    agreement ** 4 *
    (1 - clutter) ** 2 *
    (1 - surroundings) ** 2 *
    (1 - spot ** 2)
  );
}
