'worklet';

import type {Point} from 'features/geometry/types';

import {getAreaMean, getCellIndex} from './areaSums';
import {ACTIVITY_SIDE_PX, type Body} from './body';
import {STRENGTH_UNIT, type Motion} from './motion';

export type Peak = Point & {response: number};

const MAX_PEAK_COUNT = 18;
const SUPPRESSION_RADIUS_PX = 6;
const MIN_PIXEL_STRENGTH = 10;
const OUTWARD_DISTANCE_PX = 8;
const SURROUND_WEIGHT = 1.5;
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
  const dx = x - body.center.x;
  const dy = y - body.center.y;
  const outward = OUTWARD_DISTANCE_PX / Math.sqrt(dx * dx + dy * dy + 1);
  return (
    (getAreaMean(moving, x, y, 2) + 2 * getAreaMean(moving, x, y, 6)) / 2.5 -
    SURROUND_WEIGHT * getAreaMean(moving, x, y, 22) -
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

/** Finds the places that look most like a club head, best first. */
export function findPeaks(motion: Motion, body: Body): Peak[] {
  const {strengths, moving} = motion;
  const {width} = motion.frame;
  const isCellVisited = new Uint8Array(moving.sums.length);
  const cells: Peak[] = [];
  for (const index of motion.movingIndexes) {
    const column = index % width;
    const row = (index - column) / width;
    const cell = getCellIndex(moving, column, row);
    if (!isCellVisited[cell] && strengths[index] >= MIN_PIXEL_STRENGTH) {
      isCellVisited[cell] = 1;
      const x = (column & ~1) + 0.5;
      const y = (row & ~1) + 0.5;
      cells.push({x, y, response: calculateResponse(motion, body, x, y)});
    }
  }
  cells.sort((a, b) => b.response - a.response);

  const peaks: Peak[] = [];
  for (
    let rank = 0;
    rank < cells.length && peaks.length < MAX_PEAK_COUNT;
    rank++
  ) {
    const {x, y} = cells[rank];
    if (
      peaks.every(
        peak => Math.hypot(peak.x - x, peak.y - y) > SUPPRESSION_RADIUS_PX,
      )
    ) {
      peaks.push(cells[rank]);
    }
  }
  return peaks.map(peak => {
    const {x, y} = measureBlob(motion, peak, CENTROID_RADIUS_PX);
    return {x, y, response: peak.response};
  });
}
