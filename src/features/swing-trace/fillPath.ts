'worklet';

import {MIN_TRACE_CONFIDENCE} from 'features/analysis/videoAnalysis';
import {interpolatePoint} from 'features/geometry/points';

import type {PathPoint} from './types';

/** A keyframe's estimate. `progress` is the change summed since the first sample. */
export type PathKnot = PathPoint & {progress: number; isMarker: boolean};

/** A gap of up to `keyframeCount` is bridged if its ends are this close. */
const BRIDGED_GAPS = [
  {keyframeCount: 1, distancePx: Infinity},
  {keyframeCount: 4, distancePx: 40},
  {keyframeCount: 12, distancePx: 12},
];
/** The user placed a marker to close a gap, so a larger one is bridged there. */
const MARKER_GAP = {keyframeCount: 6, distancePx: 100};

function canBridge(
  knots: PathKnot[],
  startIndex: number,
  endIndex: number,
  movementScale: number,
): boolean {
  const start = knots[startIndex];
  const end = knots[endIndex];
  const distancePx =
    Math.hypot(end.x - start.x, end.y - start.y) / movementScale;
  const isCorrection =
    (start.isMarker || end.isMarker) &&
    knots.filter(knot => knot.isMarker).length > 1;
  return (isCorrection ? [...BRIDGED_GAPS, MARKER_GAP] : BRIDGED_GAPS).some(
    gap =>
      endIndex - startIndex <= gap.keyframeCount && distancePx < gap.distancePx,
  );
}

/**
 * Gives a point for each value of `progresses` (ascending). Interpolating by
 * change instead of time keeps the point still on a repeated frame. In a gap
 * that cannot be bridged, the confidence is 0. `movementScale` multiplies the
 * distances that are bridged.
 */
export function fillPath(
  knots: PathKnot[],
  progresses: number[],
  movementScale: number,
): PathPoint[] {
  const indexes = knots.flatMap((knot, index) =>
    knot.confidence >= MIN_TRACE_CONFIDENCE ? [index] : [],
  );
  let slot = 0;
  return progresses.map(progress => {
    while (
      slot + 1 < indexes.length &&
      knots[indexes[slot + 1]].progress <= progress
    ) {
      slot++;
    }
    const start = knots[indexes[slot]];
    const end: PathKnot | undefined = knots[indexes[slot + 1]];
    if (progress <= start.progress || !end) {
      const isStillAtEnd =
        start === knots[knots.length - 1] && progress > start.progress;
      const isKnown = progress === start.progress || isStillAtEnd;
      return {
        x: start.x,
        y: start.y,
        confidence: isKnown ? start.confidence : 0,
      };
    }
    const fraction =
      (progress - start.progress) / (end.progress - start.progress);
    const confidence = canBridge(
      knots,
      indexes[slot],
      indexes[slot + 1],
      movementScale,
    )
      ? Math.min(start.confidence, end.confidence)
      : 0;
    return {...interpolatePoint(start, end, fraction), confidence};
  });
}
