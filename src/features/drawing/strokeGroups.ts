import {projectPoints, type Projection} from 'features/viewport/projection';
import {buildShapePaths, type ShapePaths} from './shapePaths';
import type {Shape} from './types';

export type StrokeGroup = ShapePaths & {
  key: string;
  color: string;
  strokeWidth: number;
};

/** Joins the paths of shapes that share a style, so the native view count does not grow with the shape count. */
export function buildStrokeGroups(
  shapes: readonly Shape[],
  projection: Projection,
  unitScale: number,
): StrokeGroup[] {
  const groups = new Map<string, StrokeGroup>();
  for (const {type, points, color, strokeWidth} of shapes) {
    const key = `${color}/${strokeWidth}`;
    const projectedPoints = projectPoints(points, projection);
    const paths = buildShapePaths(type, projectedPoints, unitScale);
    const group = groups.get(key);
    if (group) {
      group.outline += paths.outline;
      group.detail += paths.detail;
      group.dots += paths.dots;
    } else {
      groups.set(key, {...paths, key, color, strokeWidth});
    }
  }
  return [...groups.values()];
}
