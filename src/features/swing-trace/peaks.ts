'worklet';

import type {Point} from 'features/geometry/types';

import {getAreaMean} from './areaSums';
import {STRENGTH_UNIT} from './background';
import {ACTIVITY_SIDE_PX, type Body} from './body';
import type {Motion} from './motion';

const MAX_PEAK_COUNT = 12;
const SUPPRESSION_RADIUS_PX = 6;
const MIN_PIXEL_STRENGTH = 10;
const OUTWARD_DISTANCE_PX = 8;
const SURROUND_WEIGHT = 1.5;
const MIN_ISOLATION = 0.06;
const ACTIVITY_WEIGHT = 0.2;
const CENTROID_RADIUS_PX = 3;

/** High on a small moving blob with nothing moving further from the body. */
function calculateResponse(
  motion: Motion,
  body: Body,
  x: number,
  y: number,
): number {
  const {moving} = motion;
  const isolation =
    (getAreaMean(moving, x, y, 2) + 2 * getAreaMean(moving, x, y, 6)) / 2.5 -
    SURROUND_WEIGHT * getAreaMean(moving, x, y, 22);
  if (isolation < MIN_ISOLATION) {
    return -Infinity;
  }
  const dx = x - body.center.x;
  const dy = y - body.center.y;
  const outward = OUTWARD_DISTANCE_PX / Math.sqrt(dx * dx + dy * dy + 1);
  return (
    isolation -
    getAreaMean(moving, x + dx * outward, y + dy * outward, 6) -
    getAreaMean(body.activity, x, y, 2) -
    (ACTIVITY_WEIGHT * getAreaMean(body.activity, x, y, ACTIVITY_SIDE_PX)) /
      body.peakActivity
  );
}

/** The centroid and the mean strength of the moving pixels around a point. */
export function measureBlob(
  {frame, strengths}: Motion,
  point: Point,
  radius: number,
): Point & {mean: number} {
  const left = Math.max(Math.round(point.x) - radius, 0);
  const top = Math.max(Math.round(point.y) - radius, 0);
  const right = Math.min(Math.round(point.x) + radius, frame.width - 1);
  const bottom = Math.min(Math.round(point.y) + radius, frame.height - 1);
  let sum = 1;
  let xSum = point.x;
  let ySum = point.y;
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const strength = strengths[y * frame.width + x];
      sum += strength;
      xSum += strength * x;
      ySum += strength * y;
    }
  }
  const mean = sum / ((2 * radius + 1) ** 2 * STRENGTH_UNIT);
  return {x: xSum / sum, y: ySum / sum, mean};
}

function listCells(motion: Motion, body: Body): (Point & {response: number})[] {
  const {strengths, movingIndexes} = motion;
  const {width} = motion.frame;
  const isCellVisited = new Uint8Array(strengths.length);
  const cells = [];
  for (let slot = 0, count = movingIndexes.length; slot < count; slot++) {
    const index = movingIndexes[slot];
    const left = (index % width) & ~1;
    const top = (index / width) & ~1;
    if (
      strengths[index] >= MIN_PIXEL_STRENGTH &&
      !isCellVisited[top * width + left]
    ) {
      isCellVisited[top * width + left] = 1;
      const response = calculateResponse(motion, body, left + 0.5, top + 0.5);
      if (response > -Infinity) {
        cells.push({x: left + 0.5, y: top + 0.5, response});
      }
    }
  }
  return cells;
}

/** Finds the positions that look most like a club head, best first. */
export function findPeaks(motion: Motion, body: Body): Point[] {
  const peaks: Point[] = [];
  for (const cell of listCells(motion, body).sort(
    (a, b) => b.response - a.response,
  )) {
    const isSeparate = peaks.every(
      ({x, y}) =>
        (x - cell.x) ** 2 + (y - cell.y) ** 2 > SUPPRESSION_RADIUS_PX ** 2,
    );
    if (isSeparate && peaks.push(cell) === MAX_PEAK_COUNT) {
      break;
    }
  }
  return peaks.map(peak => measureBlob(motion, peak, CENTROID_RADIUS_PX));
}
