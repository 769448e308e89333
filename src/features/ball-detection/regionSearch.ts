'worklet';

import type {Point} from 'features/geometry/types';

import {findBlobs, RING_RADIUS_CELLS} from './blobs';
import {BALL_RADIUS_CELLS, createGrid, type Grid} from './grid';
import type {PlaneView} from './planeView';
import type {BallRegion, Blob} from './types';

/** Looks for balls in the region, at one ball size per frame. */
export type RegionSearch = {grids: Grid[]; scaleIndex: number};

/** The region in pixels of the upright picture. */
export type RegionBounds = Point & {sidePx: number};

/** Ball radii, as fractions of the region's side. */
const BALL_RADII = [0.052, 0.105, 0.074, 0.15];
/** A shiny club head or a shoe is longer than this. */
const MAX_ELONGATION = 1.8;
/** The offset from the centre, in region sides, at which a score halves. */
const HALF_SCORE_OFFSET = 0.3;
const MAX_CENTRAL_OFFSET = 0.38;

export function createRegionSearch(): RegionSearch {
  const grids = BALL_RADII.map(radius => {
    const sideCells =
      Math.round(BALL_RADIUS_CELLS / radius) + 2 * RING_RADIUS_CELLS;
    return createGrid(sideCells, sideCells);
  });
  return {grids, scaleIndex: 0};
}

export function getRegionBounds(
  region: BallRegion,
  view: PlaneView,
): RegionBounds {
  return {
    x: region.center.x * view.width,
    y: region.center.y * view.height,
    sidePx: region.size * Math.min(view.width, view.height),
  };
}

/** The distance from the region's centre, in region sides. */
export function measureOffset(point: Point, bounds: RegionBounds): number {
  return Math.hypot(point.x - bounds.x, point.y - bounds.y) / bounds.sidePx;
}

/** Whether a blob lies where the user expects the ball. */
export function isCentral(point: Point, bounds: RegionBounds): boolean {
  return measureOffset(point, bounds) <= MAX_CENTRAL_OFFSET;
}

/** Of several balls, the one nearest to the centre is the one to be struck. */
export function scoreBlob(blob: Blob, bounds: RegionBounds): number {
  const offset = measureOffset(blob, bounds) / HALF_SCORE_OFFSET;
  return blob.contrast / (1 + offset * offset);
}

export function searchRegion(
  search: RegionSearch,
  view: PlaneView,
  bounds: RegionBounds,
  minContrast: number,
): Blob[] {
  search.scaleIndex = (search.scaleIndex + 1) % BALL_RADII.length;
  const grid = search.grids[search.scaleIndex];
  const radiusPx = BALL_RADII[search.scaleIndex] * bounds.sidePx;
  return findBlobs(grid, view, bounds, radiusPx, minContrast).filter(
    blob => blob.elongation <= MAX_ELONGATION,
  );
}
