'worklet';

import {
  BALL_RADIUS_CELLS,
  createGrid,
  sampleGrid,
} from 'features/ball-detection/grid';
import {createFrameView} from 'features/ball-detection/planeView';
import type {Point} from 'features/geometry/types';
import {
  estimateTranslation,
  selectGradientPoints,
} from 'features/luma/translation';
import type {LumaFrame} from 'features/luma/types';

/** Reducing the frames widens the movement from which the estimate converges. */
const REDUCTION = 3;
const CELL_SIZE_PX = 5;

function reduceFrame(frame: LumaFrame): LumaFrame {
  const {width, height} = frame;
  const grid = createGrid(
    Math.ceil(width / REDUCTION),
    Math.ceil(height / REDUCTION),
  );
  const center = {x: width / 2, y: height / 2};
  sampleGrid(
    grid,
    createFrameView(frame),
    center,
    REDUCTION * BALL_RADIUS_CELLS,
  );
  return grid;
}

/** How far the scene has moved in each frame since the first, in pixels. */
export function measureCameraPath(frames: LumaFrame[]): Point[] {
  const reduced = frames.map(frame => reduceFrame(frame));
  const path = [{x: 0, y: 0}];
  for (let index = 1; index < frames.length; index++) {
    const points = selectGradientPoints(reduced[index - 1], CELL_SIZE_PX);
    const step = estimateTranslation(points, reduced[index], {x: 0, y: 0});
    path.push({
      x: path[index - 1].x + REDUCTION * step.x,
      y: path[index - 1].y + REDUCTION * step.y,
    });
  }
  return path;
}
