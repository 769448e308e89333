import fc from 'fast-check';

import type {Point} from 'features/geometry/types';

import {createTraceCurve, formatCurve} from './traceCurve';

const SIZE = {width: 300, height: 600};

function createCurve(points: Point[], frameStep = 1) {
  const tracePoints = points.map((point, index) => ({
    ...point,
    frameIndex: index * frameStep,
    timestampMs: 0,
    confidence: 1,
  }));
  return createTraceCurve(tracePoints, SIZE);
}

const line = [
  {x: 0, y: 0},
  {x: 1, y: 0},
];

it('draws nothing on its first frame', () => {
  expect(formatCurve(createCurve(line), 0)).toBe('');
});

it('grows in proportion between two points', () => {
  expect(formatCurve(createCurve(line, 10), 5)).toBe(
    'M0.0,0.0C50.0,0.0 100.0,0.0 150.0,0.0',
  );
});

it('ends at the last point with finite coordinates, even where points repeat', () => {
  const coordinate = fc.integer({min: 0, max: 4}).map(value => value / 4);
  fc.assert(
    fc.property(
      fc.array(fc.record({x: coordinate, y: coordinate}), {minLength: 2}),
      points => {
        const {x, y} = points[points.length - 1];

        const path = formatCurve(createCurve(points), Infinity);

        expect(path).not.toMatch(/NaN|Infinity/);
        expect(
          path.endsWith(
            `${(x * SIZE.width).toFixed(1)},${(y * SIZE.height).toFixed(1)}`,
          ),
        ).toBe(true);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
