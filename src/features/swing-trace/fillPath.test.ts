import {fillPath, type PathKnot} from './fillPath';

/** Keyframes ten units of progress apart. Null is a keyframe with no confidence. */
function createKnots(xs: (number | null)[], markerIndexes = [0]): PathKnot[] {
  return xs.map((x, index) => ({
    x: x ?? 0,
    y: 0,
    confidence: x === null ? 0 : 1,
    progress: 10 * index,
    isMarker: markerIndexes.includes(index),
  }));
}

it('interpolates by change, so a repeated frame barely moves', () => {
  const points = fillPath(createKnots([0, 100]), [0, 0.1, 10], 1);

  expect(points.map(point => point.x)).toEqual([0, 1, 100]);
});

it('bridges a missed keyframe between close points', () => {
  expect(fillPath(createKnots([0, null, 20]), [10], 1)).toEqual([
    {x: 10, y: 0, confidence: 1},
  ]);
});

it('breaks at a missed keyframe between distant points', () => {
  expect(fillPath(createKnots([0, null, 80]), [10], 1)[0].confidence).toBe(0);
});

it('bridges the same gap once the user has put a second marker at its end', () => {
  expect(
    fillPath(createKnots([0, null, 80], [0, 2]), [10], 1)[0].confidence,
  ).toBe(1);
});

it('has no confidence after the last confident keyframe', () => {
  expect(fillPath(createKnots([0, 5, null]), [15], 1)[0].confidence).toBe(0);
});

it('bridges only a shorter distance for a target that moves less', () => {
  expect(fillPath(createKnots([0, null, 20]), [10], 0.4)[0].confidence).toBe(0);
});
