'worklet';

import type {Point} from 'features/geometry/types';

import {getAreaMean} from './areaSums';
import {
  getGridOrigin,
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_STEP_PX,
  type Grid,
} from './handsGrid';
import type {Motion} from './motion';
import {sampleLuma} from './sampleLuma';
import {getShaftPoint} from './shaft';
import type {ClubEstimate, Shaft} from './types';
import type {HandsFeatures} from './weights';

/** What holds for the hands in every keyframe. */
export type HandsModel = {
  bodyCenter: Point;
  clubLengthPx: number;
  markerLuma: number;
  gain: number;
  weights: HandsFeatures;
};

const BLOB_SIDE_PX = 6;
const AREA_SIDE_PX = 14;
const SURROUND_SIDE_PX = 22;
const BEYOND_DISTANCE_PX = 9;
const ARM_LENGTH_PX = 45;
const LUMA_SCALE = 60;
const SHAFT_WIDTH_PX = 5.6;
const MAX_SHAFT_LENGTH_PX = 110;
/** How precisely a distance along the club locates the hands. */
const TOLERANCE_PX = 10;
const HAND_RADIUS_PX = 5;
const FLANK_DISTANCE_PX = 3;
const BARE_FLANK_FOREGROUND = 0.2;
const MARKER_SIGMA_PX = 3.5;
const MARKER_FLOOR = 1e-20;

function calculateBell(distance: number, width: number): number {
  return Math.exp(-((distance / width) ** 2));
}

/** The distance along the shaft at which foreground begins on both sides of it. */
function findThickening({foreground}: Motion, shaft: Shaft): number {
  const sideX = -FLANK_DISTANCE_PX * shaft.direction.y;
  const sideY = FLANK_DISTANCE_PX * shaft.direction.x;
  let sum = 0;
  let bestSum = 0;
  let thickening = 0;
  for (
    let distance = 8;
    distance <= shaft.length + TOLERANCE_PX;
    distance += 2
  ) {
    const {x, y} = getShaftPoint(shaft, distance);
    const flanks =
      getAreaMean(foreground, x + sideX, y + sideY, 2) +
      getAreaMean(foreground, x - sideX, y - sideY, 2);
    sum += BARE_FLANK_FOREGROUND - flanks / 2;
    if (sum > bestSum) {
      bestSum = sum;
      thickening = distance;
    }
  }
  return thickening;
}

function scoreAppearance(
  motion: Motion,
  model: HandsModel,
  x: number,
  y: number,
): number {
  const {fast, moving, foreground} = motion;
  const {weights, bodyCenter} = model;
  const dx = x - bodyCenter.x;
  const dy = y - bodyCenter.y;
  const radius = Math.sqrt(dx * dx + dy * dy + 1);
  const lumaChange =
    Math.abs(sampleLuma(motion.frame, x, y) - model.markerLuma) * model.gain;
  const score =
    weights.radius * Math.min(radius / ARM_LENGTH_PX, 1.5) +
    weights.lumaChange * Math.min(lumaChange / LUMA_SCALE, 1.5) +
    weights.foregroundArea * getAreaMean(foreground, x, y, SURROUND_SIDE_PX);
  const foregroundBlob = getAreaMean(foreground, x, y, BLOB_SIDE_PX);
  if (foregroundBlob === 0) {
    return score;
  }
  const outward = BEYOND_DISTANCE_PX / radius;
  return (
    score +
    weights.foregroundBlob * foregroundBlob +
    weights.fastBlob * getAreaMean(fast, x, y, BLOB_SIDE_PX) +
    weights.fastArea * getAreaMean(fast, x, y, AREA_SIDE_PX) +
    weights.movingBlob * getAreaMean(moving, x, y, BLOB_SIDE_PX) +
    weights.movingArea * getAreaMean(moving, x, y, AREA_SIDE_PX) +
    weights.movingBeyond *
      getAreaMean(moving, x + dx * outward, y + dy * outward, BLOB_SIDE_PX)
  );
}

/** Returns a function that scores a position by where it lies relative to the club. */
function createClubScorer(
  motion: Motion,
  {candidate, confidence}: ClubEstimate,
  {weights, clubLengthPx}: HandsModel,
): (x: number, y: number) => number {
  if (!candidate) {
    return () => 0;
  }
  const {shaft, reliability} = candidate;
  const {origin, direction} = shaft;
  const thickening = findThickening(motion, shaft);
  return (x, y) => {
    const along = (x - origin.x) * direction.x + (y - origin.y) * direction.y;
    const across = (x - origin.x) * direction.y - (y - origin.y) * direction.x;
    const distance = Math.sqrt(along * along + across * across);
    let score =
      weights.atClubHead * calculateBell(distance, TOLERANCE_PX) +
      weights.atClubLength *
        calculateBell(distance - clubLengthPx, TOLERANCE_PX);
    if (
      along > 0 &&
      along < MAX_SHAFT_LENGTH_PX &&
      Math.abs(across) < 2 * SHAFT_WIDTH_PX
    ) {
      score +=
        reliability *
        calculateBell(across, SHAFT_WIDTH_PX) *
        (weights.onShaft +
          weights.onShaftMoving *
            getAreaMean(motion.moving, x, y, BLOB_SIDE_PX) +
          (along < thickening ? weights.onBareShaft : 0) +
          weights.atShaftEnd *
            calculateBell(along - shaft.length, TOLERANCE_PX) +
          weights.atThickening *
            calculateBell(along - thickening - HAND_RADIUS_PX, TOLERANCE_PX));
    }
    return confidence * score;
  };
}

function fillGrid(
  bodyCenter: Point,
  getValue: (x: number, y: number) => number,
): Grid {
  const origin = getGridOrigin(bodyCenter);
  const grid = new Float64Array(GRID_CELL_COUNT);
  for (let cell = 0; cell < GRID_CELL_COUNT; cell++) {
    const column = cell % GRID_COLUMN_COUNT;
    const row = (cell - column) / GRID_COLUMN_COUNT;
    grid[cell] = getValue(
      origin.x + column * GRID_STEP_PX,
      origin.y + row * GRID_STEP_PX,
    );
  }
  return grid;
}

export function measureHandsLikelihood(
  motion: Motion,
  club: ClubEstimate,
  model: HandsModel,
): Grid {
  const scoreAgainstClub = createClubScorer(motion, club, model);
  return fillGrid(model.bodyCenter, (x, y) =>
    Math.exp(scoreAppearance(motion, model, x, y) + scoreAgainstClub(x, y)),
  );
}

export function createMarkerLikelihood(marker: Point, bodyCenter: Point): Grid {
  return fillGrid(
    bodyCenter,
    (x, y) =>
      calculateBell(
        Math.hypot(x - marker.x, y - marker.y),
        Math.SQRT2 * MARKER_SIGMA_PX,
      ) + MARKER_FLOOR,
  );
}
