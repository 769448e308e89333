import fc from 'fast-check';
import type {Point} from 'features/geometry/types';
import {createShape} from '../../../dev/fakes/drawing/shapes';
import {
  applyShapeDrag,
  isLargeEnough,
  startShapeDrag,
  type DragTargets,
} from './shapeDrag';
import {SHAPE_TYPES, type Shape, type ShapeType} from './types';

const projection = {x: 0, y: 0, width: 400, height: 800, isMirrored: false};
const line = createShape('line', [
  [0.25, 0.25],
  [0.75, 0.5],
]);

function dragShape(
  targets: Partial<DragTargets>,
  from: Point,
  to: Point,
): Shape {
  const drag = startShapeDrag(
    {selectedShape: null, newShape: null, ...targets},
    from,
    projection,
  );
  if (!drag) {
    throw new Error(`no drag starts at (${from.x}, ${from.y})`);
  }
  return applyShapeDrag(drag, to, projection);
}

function drawShape(type: ShapeType, from: Point, to: Point): Shape {
  return dragShape({newShape: createShape(type, [])}, from, to);
}

describe('creating', () => {
  it('stores the points normalised to the picture', () => {
    expect(
      drawShape('rect', {x: 100, y: 200}, {x: 300, y: 400}).points,
    ).toEqual([
      {x: 0.25, y: 0.25},
      {x: 0.75, y: 0.5},
    ]);
  });

  it('gives a protractor a vertical second ray of the same length', () => {
    const {points} = drawShape(
      'protractor',
      {x: 100, y: 400},
      {x: 300, y: 400},
    );

    expect(points[2]).toEqual({x: 0.25, y: 0.25});
  });

  it('points the second ray down from a vertex at the top edge', () => {
    const {points} = drawShape('protractor', {x: 100, y: 0}, {x: 300, y: 0});

    expect(points[2]).toEqual({x: 0.25, y: 0.25});
  });

  it('snaps an almost vertical line', () => {
    const {points} = drawShape('line', {x: 100, y: 200}, {x: 104, y: 400});

    expect(points[1]).toEqual({x: 0.25, y: 0.5});
  });

  it('does not snap the ray of a protractor', () => {
    const {points} = drawShape(
      'protractor',
      {x: 100, y: 200},
      {x: 104, y: 400},
    );

    expect(points[1]).toEqual({x: 0.26, y: 0.5});
  });

  it('treats a 6-point stroke as too small', () => {
    const shape = drawShape('circle', {x: 100, y: 200}, {x: 106, y: 200});

    expect(isLargeEnough(shape, projection)).toBe(false);
  });

  it('starts no drag away from the selection when no tool is active', () => {
    const targets = {selectedShape: line, newShape: null};

    expect(startShapeDrag(targets, {x: 50, y: 700}, projection)).toBeNull();
  });
});

describe('editing', () => {
  it('moves a handle by the drag distance, not to the finger', () => {
    const {points} = dragShape(
      {selectedShape: line},
      {x: 310, y: 400},
      {x: 210, y: 600},
    );

    expect(points).toEqual([
      {x: 0.25, y: 0.25},
      {x: expect.closeTo(0.5), y: 0.75},
    ]);
  });

  it('moves the selected shape by its outline although a tool is active', () => {
    const targets = {selectedShape: line, newShape: createShape('circle', [])};

    expect(
      dragShape(targets, {x: 200, y: 300}, {x: 200, y: 500}).points,
    ).toEqual([
      {x: 0.25, y: 0.5},
      {x: 0.75, y: 0.75},
    ]);
  });

  it('moves a circle by its center', () => {
    const circle = createShape('circle', [
      [0.5, 0.5],
      [0.75, 0.5],
    ]);

    expect(
      dragShape({selectedShape: circle}, {x: 200, y: 400}, {x: 100, y: 400})
        .points,
    ).toEqual([
      {x: 0.25, y: 0.5},
      {x: 0.5, y: 0.5},
    ]);
  });

  it('stops a moved shape at the edge without deforming it', () => {
    const {points} = dragShape(
      {selectedShape: line},
      {x: 200, y: 300},
      {x: 900, y: 300},
    );

    expect(points.map(point => point.x)).toEqual([0.5, 1]);
  });
});

it('keeps every point within 0..1 for any drag', () => {
  const coordinate = fc.integer({min: -500, max: 1300});
  const touches = fc.record({x: coordinate, y: coordinate});

  fc.assert(
    fc.property(
      fc.constantFrom(...SHAPE_TYPES),
      touches,
      touches,
      touches,
      (type, from, to, next) => {
        const created = drawShape(type, from, to);
        const targets = {
          selectedShape: created,
          newShape: createShape(type, []),
        };
        const values = [created, dragShape(targets, to, next)].flatMap(shape =>
          shape.points.flatMap(({x, y}) => [x, y]),
        );

        expect(values.filter(value => !(value >= 0 && value <= 1))).toEqual([]);
      },
    ),
    {seed: 5, numRuns: 500},
  );
});
