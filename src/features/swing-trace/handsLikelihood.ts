'worklet';

import type {Point} from 'features/geometry/types';

import {getAreaMean} from './areaSums';
import {ARM_LENGTH_PX, BLOB_SIDE_PX, createClubScorer} from './handsClubScore';
import {
  getGridOrigin,
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_STEP_PX,
  type Grid,
} from './handsGrid';
import type {Motion} from './motion';
import {sampleLuma} from './sampleLuma';
import type {ClubEstimate, HandsModel} from './types';

const AREA_SIDE_PX = 14;
const SURROUND_SIDE_PX = 22;
const BEYOND_DISTANCE_PX = 9;
/** In arm lengths from the body's centre. */
const MAX_REACH = 1.4;
const LUMA_SCALE = 60;
/** With less foreground around it, a position is empty and is not scored. */
const MIN_FOREGROUND = 0.015;
/** Neighbouring keyframes repeat their errors. At full weight, a wrong path looks certain. */
const EVIDENCE_SHARE = 0.7;
const MARKER_SIGMA_PX = 3.5;
/** Keeps the grid valid for a marker that lies outside it. */
const MARKER_FLOOR = 1e-20;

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
  const reach = radius / ARM_LENGTH_PX;
  const lumaChange =
    (Math.abs(sampleLuma(motion.frame, x, y) - model.markerLuma) * model.gain) /
    LUMA_SCALE;
  const score =
    weights.reach * (reach < MAX_REACH ? reach : MAX_REACH) +
    weights.overreach * (reach > MAX_REACH ? reach - MAX_REACH : 0) +
    weights.lumaChange * (lumaChange < 1.5 ? lumaChange : 1.5) +
    weights.foregroundBlob * getAreaMean(foreground, x, y, BLOB_SIDE_PX) +
    weights.foregroundArea * getAreaMean(foreground, x, y, SURROUND_SIDE_PX);
  const movingArea = getAreaMean(moving, x, y, AREA_SIDE_PX);
  if (movingArea === 0) {
    return score;
  }
  const outward = BEYOND_DISTANCE_PX / radius;
  return (
    score +
    weights.fastBlob * getAreaMean(fast, x, y, BLOB_SIDE_PX) +
    weights.fastArea * getAreaMean(fast, x, y, AREA_SIDE_PX) +
    weights.movingBlob * getAreaMean(moving, x, y, BLOB_SIDE_PX) +
    weights.movingArea * movingArea +
    weights.movingBeyond *
      getAreaMean(moving, x + dx * outward, y + dy * outward, BLOB_SIDE_PX)
  );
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
  pace: number,
  model: HandsModel,
): Grid {
  const scoreAgainstClub = createClubScorer(motion, club, pace, model);
  const emptyLikelihood = Math.exp(EVIDENCE_SHARE * model.weights.empty);
  return fillGrid(model.bodyCenter, (x, y) =>
    getAreaMean(motion.foreground, x, y, AREA_SIDE_PX) < MIN_FOREGROUND
      ? emptyLikelihood
      : Math.exp(
          EVIDENCE_SHARE *
            (scoreAppearance(motion, model, x, y) + scoreAgainstClub(x, y)),
        ),
  );
}

export function createMarkerLikelihood(marker: Point, bodyCenter: Point): Grid {
  return fillGrid(bodyCenter, (x, y) => {
    const squaredDistance = (x - marker.x) ** 2 + (y - marker.y) ** 2;
    return (
      Math.exp(-squaredDistance / (2 * MARKER_SIGMA_PX ** 2)) + MARKER_FLOOR
    );
  });
}
