import {
  SHAPE_TYPES,
  type FrameDrawing,
  type Shape,
  type ShapeType,
} from 'features/drawing/types';

/** `coordinates` are normalised [x, y] pairs. */
export function createShape(
  type: ShapeType,
  coordinates: [number, number][],
  overrides: Partial<Shape> = {},
): Shape {
  return {
    id: type,
    type,
    points: coordinates.map(([x, y]) => ({x, y})),
    color: '#C0E048',
    strokeWidth: 3,
    ...overrides,
  };
}

/** A drawing on a 25 fps video. */
export function createDrawing(
  frameIndex: number,
  shapes: Shape[],
): FrameDrawing {
  return {frameIndex, timestampMs: frameIndex * 40, shapes};
}

/** Equal numbers of each shape type, spread over the picture. */
export function createShapeGrid(countPerType: number): Shape[] {
  return SHAPE_TYPES.flatMap((type, column) =>
    Array.from({length: countPerType}, (_, row) => {
      const x = 0.1 + column * 0.17;
      const y = 0.1 + (row / countPerType) * 0.8;
      const coordinates: [number, number][] = [
        [x, y],
        [x + 0.08, y + 0.03],
      ];
      if (type === 'protractor') {
        coordinates.push([x, y - 0.05]);
      }
      return createShape(type, coordinates, {id: `${type}-${row}`});
    }),
  );
}
